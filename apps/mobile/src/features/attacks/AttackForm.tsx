import { ATTACK_DAYS, attackTypes } from '@asthma-diary/core/attacks/attack';
import { plainUnit, typedNumber } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { dateOf, momentOn } from '@asthma-diary/core/time/moment';
import { useForm } from 'react-hook-form';
import { useToday } from '@/ui/clock';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormChoice, FormDate, FormNote, FormNumber } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { useEntryDeletion } from '../history/useEntryDeletion';

function AttackForm({ attack }: { attack?: DiaryRecord<'attack'> }) {
  const { t } = useWording();
  const { store, personId } = useDiary();
  const today = useToday();
  const form = useForm({
    defaultValues: {
      type: attack?.type ?? 'steroidCourse',
      date: attack ? dateOf(attack) : today,
      days: String(attack?.days ?? ''),
      note: attack?.note ?? '',
    },
  });
  const lasts = form.watch('type') !== 'urgentVisit';
  const unit = plainUnit(t('medicines.field.dayUnit'));
  return (
    <FormScreen
      title={t(attack ? 'attacks.edit' : 'attacks.record')}
      form={form}
      onSave={({ type, date, days, note }) =>
        store.save([
          {
            kind: 'attack',
            id: attack?.id ?? store.newId(),
            personId,
            ...momentOn(date, '12:00'),
            precision: 'day',
            type,
            days: lasts ? typedNumber(days, unit) : undefined,
            note: optionalText(note),
          },
        ])
      }
      deletion={useEntryDeletion(attack)}
    >
      <FormChoice
        name="type"
        label={t('attacks.what')}
        hint={t('attacks.explain')}
        options={attackTypes.map((value) => ({ value, label: t(`attacks.type.${value}`) }))}
      />
      <FormDate name="date" label={t(lasts ? 'attacks.firstDay' : 'common.date')} notInFuture />
      {lasts && (
        <FormNumber
          name="days"
          label={t('common.optional', { label: t('attacks.length') })}
          range={ATTACK_DAYS}
          unit={unit}
          optional
        />
      )}
      <FormNote />
    </FormScreen>
  );
}

export const AttackEditor = () => (
  <RecordEditor kind="attack">{(attack) => <AttackForm attack={attack} />}</RecordEditor>
);
