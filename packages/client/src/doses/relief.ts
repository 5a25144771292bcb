import { reliefPuffs } from '@asthma-diary/core/doses/dose';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { type Moment, momentOf } from '@asthma-diary/core/time/moment';
import type { Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';

export interface Relief {
  id: string;
  personId: string;
  moment: Moment;
  puffs: number;
}

/** Rescue puffs are recorded once, as a dose, whether they come from Home or from the symptom form. */
export async function recordRelief(
  transaction: Transaction,
  { id, personId, moment, puffs }: Relief,
): Promise<DiaryRecord<'dose'>> {
  const dose: DiaryRecord<'dose'> = {
    kind: 'dose',
    id,
    personId,
    ...momentOf(moment),
    purpose: 'relief',
    status: 'taken',
    amount: puffs,
  };
  await transaction.save([dose]);
  return dose;
}

export const reliefPuffsOn = async (reader: Reader, personId: string, date: LocalDate): Promise<number> =>
  reliefPuffs(await reader.list('dose', { personId, range: { from: date, to: date } }));
