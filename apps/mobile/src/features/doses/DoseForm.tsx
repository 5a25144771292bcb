import { DOSE_AMOUNT } from '@asthma-diary/core/doses/dose';
import { plainUnit, typedNumber } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { resolveMoment } from '@asthma-diary/core/time/typedMoment';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { FormMoment } from '@/ui/form/FormMoment';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormNote, FormNumber } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { useEntryDeletion } from '../history/useEntryDeletion';

const AMOUNT = plainUnit('', 1);

function DoseForm({ dose }: { dose: DiaryRecord<'dose'> }) {
  const { t, format } = useWording();
  const { store } = useDiary();
  const form = useForm({
    defaultValues: { amount: format.number(dose.amount), when: null, note: dose.note ?? '' },
  });
  return (
    <FormScreen
      title={t('symptoms.reliever')}
      form={form}
      onSave={({ amount, when, note }) =>
        store.save([
          {
            ...dose,
            ...resolveMoment(when, dose, store.now()),
            amount: typedNumber(amount, AMOUNT) ?? dose.amount,
            note: optionalText(note),
          },
        ])
      }
      deletion={useEntryDeletion(dose)}
    >
      <FormNumber name="amount" label={t('symptoms.relieverPuffs')} range={DOSE_AMOUNT} unit={AMOUNT} hero />
      <FormMoment original={dose} />
      <FormNote />
    </FormScreen>
  );
}

export const DoseEditor = () => (
  <RecordEditor kind="dose">
    {(dose) => (dose ? <DoseForm dose={dose} /> : <Redirect href="/" />)}
  </RecordEditor>
);
