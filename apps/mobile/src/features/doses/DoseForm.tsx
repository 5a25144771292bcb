import { doseFor, findOccurrence } from '@asthma-diary/client/doses/answerDose';
import { parseDecimal } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { doseRefsIn } from '@asthma-diary/core/reminders/notification';
import { momentAt } from '@asthma-diary/core/time/moment';
import { resolveMoment } from '@asthma-diary/core/time/typedMoment';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { FormMoment } from '@/ui/form/FormMoment';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormChoice, FormNote } from '@/ui/form/fields';
import { Loaded } from '@/ui/Loaded';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary, useSnapshot } from '../diary/useDiary';
import { useEntryDeletion } from '../history/useEntryDeletion';
import { AmountField } from './AmountField';

function DoseForm({ dose, isNew }: { dose: DiaryRecord<'dose'>; isNew?: boolean }) {
  const { t, format } = useWording();
  const { store } = useDiary();
  const { medicineId = '', status, purpose, dueDate, dueTime } = dose;
  const medicine = useSnapshot(
    ['medicine-record', medicineId],
    async () => (await store.get('medicine', medicineId)) ?? null,
  ).data;
  const form = useForm({
    defaultValues: { status, purpose, amount: format.number(dose.amount), when: null, note: dose.note ?? '' },
  });

  return (
    <FormScreen
      title={medicine?.name ?? t(medicineId ? 'medicines.dose.title' : 'symptoms.reliever')}
      subtitle={
        dueDate &&
        dueTime &&
        t('medicines.dose.dueFor', {
          when: `${format.date(dueDate, 'weekday')}, ${format.clockTime(dueTime)}`,
        })
      }
      form={form}
      onSave={({ amount, when, note, ...choices }) =>
        store.save([
          {
            ...dose,
            ...choices,
            ...resolveMoment(when, dose, store.now()),
            amount: parseDecimal(amount) ?? dose.amount,
            note: optionalText(note),
          },
        ])
      }
      deletion={useEntryDeletion(isNew ? undefined : dose)}
    >
      {purpose === 'scheduled' && (
        <FormChoice
          name="status"
          label={t('medicines.dose.status')}
          options={(['taken', 'skipped'] as const).map((value) => ({
            value,
            label: t(`medicines.dose.${value}`),
          }))}
        />
      )}
      {(purpose === 'relief' || purpose === 'beforeExercise') && (
        <FormChoice
          name="purpose"
          label={t('medicines.dose.why')}
          options={(['relief', 'beforeExercise'] as const).map((value) => ({
            value,
            label: t(`medicines.dose.purpose.${value}`),
          }))}
        />
      )}
      <AmountField name="amount" label={t('medicines.dose.amount')} form={medicine?.form ?? 'inhaler'} />
      <FormMoment original={dose} />
      <FormNote />
    </FormScreen>
  );
}

/** A scheduled dose without an answer. Its time starts at when it was due, or now if that is still to come. */
function UnansweredDose() {
  const [ref] = doseRefsIn(useLocalSearchParams<{ due?: string }>().due);
  const query = useSnapshot(['unanswered', ref], async ({ store, personId }) => {
    const occurrence = ref && (await findOccurrence(store, ref, store.now()));
    return occurrence
      ? doseFor(occurrence, personId, 'taken', momentAt(Math.min(occurrence.dueAt, store.now())))
      : null;
  });
  return (
    <Loaded query={query}>{(dose) => (dose ? <DoseForm dose={dose} isNew /> : <Redirect href="/" />)}</Loaded>
  );
}

export const DoseEditor = () => (
  <RecordEditor kind="dose">{(dose) => (dose ? <DoseForm dose={dose} /> : <UnansweredDose />)}</RecordEditor>
);
