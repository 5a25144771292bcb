import { isChildOn } from '@asthma-diary/core/people/person';
import { rangeOf } from '@asthma-diary/core/readings/measures';
import { typedNumber } from '@asthma-diary/core/readings/typedValue';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { dateOf } from '@asthma-diary/core/time/moment';
import { effectiveFrom } from '@asthma-diary/core/time/typedMoment';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useToday } from '@/ui/clock';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormDate, FormNumber } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';

function PersonalBestForm({ best }: { best?: DiaryRecord<'personalBest'> }) {
  const { t, format } = useWording();
  const { store, person, personId } = useDiary();
  const suggested = useLocalSearchParams<{ value?: string }>().value ?? '';
  const today = useToday();
  const unit = format.unitOf('pef');
  const form = useForm({
    defaultValues: best
      ? { value: format.value('pef', best.value), from: dateOf(best) }
      : { value: suggested, from: today },
  });

  return (
    <FormScreen
      title={t(best ? 'settings.best.correct' : 'settings.best.add')}
      form={form}
      onSave={({ value, from }) =>
        store.save([
          {
            kind: 'personalBest',
            id: best?.id ?? store.newId(),
            personId,
            ...effectiveFrom(from, best, store.now()),
            value: typedNumber(value, unit) ?? Number.NaN,
          },
        ])
      }
      deletion={
        best && {
          title: t('settings.best.delete'),
          body: t('settings.deleteVersionBody'),
          remove: () => store.remove([best.id]),
        }
      }
    >
      <FormNumber
        name="value"
        label={t('readings.personalBest')}
        range={rangeOf('pef', isChildOn(person, best ? dateOf(best) : today))}
        unit={unit}
        hero
        autoFocus
      />
      <FormDate name="from" label={t('settings.appliesFrom')} notInFuture />
    </FormScreen>
  );
}

export const PersonalBestEditor = () => (
  <RecordEditor kind="personalBest">{(best) => <PersonalBestForm best={best} />}</RecordEditor>
);
