/** Screens and notification buttons answer a scheduled dose through this alone. */
import {
  type DoseRef,
  doseIdOf,
  isAnswered,
  type Occurrence,
  occurrences,
} from '@asthma-diary/core/medicines/occurrences';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { type Moment, momentAt } from '@asthma-diary/core/time/moment';
import { loadHistory } from '../medicines/loadMedicines';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

export async function findOccurrence(
  reader: Reader,
  { medicineId, date, slotId }: DoseRef,
  now: number,
): Promise<Occurrence | undefined> {
  const day = { from: date, to: date };
  return occurrences(await loadHistory(reader, medicineId, day), day, now).find(
    (occurrence) => occurrence.slotId === slotId,
  );
}

export function doseFor(
  occurrence: Occurrence,
  personId: string,
  status: 'taken' | 'skipped',
  moment: Moment,
): DiaryRecord<'dose'> {
  const { medicineId, date, time, slotId, amount } = occurrence;
  return {
    kind: 'dose',
    id: doseIdOf(occurrence),
    personId,
    medicineId,
    ...moment,
    purpose: 'scheduled',
    status,
    amount,
    dueDate: date,
    dueTime: time,
    slotId,
  };
}

/** Returns the dose, or nothing if it already had that answer or is no longer in the schedule. */
export const answerDose = (
  store: Store,
  ref: DoseRef,
  status: 'taken' | 'skipped',
): Promise<DiaryRecord<'dose'> | undefined> =>
  store.transact(async (transaction) => {
    const occurrence = await findOccurrence(transaction, ref, store.now());
    const medicine = await transaction.get('medicine', ref.medicineId);
    if (!occurrence || !medicine || (isAnswered(occurrence) && occurrence.state === status)) return undefined;
    const dose = doseFor(occurrence, medicine.personId, status, momentAt(store.now()));
    await transaction.save([dose]);
    return dose;
  });
