import { type Dose, reliefPuffs, USUAL_RELIEVER_PUFFS } from '@asthma-diary/core/doses/dose';
import type { MedicineForm } from '@asthma-diary/core/medicines/medicine';
import { regimenIn } from '@asthma-diary/core/medicines/status';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { type Moment, momentOf } from '@asthma-diary/core/time/moment';
import type { Reader } from '../store/reader';

export interface AsNeededDose extends Pick<Dose, 'medicineId' | 'amount'> {
  id: string;
  personId: string;
  moment: Moment;
  purpose: Exclude<Dose['purpose'], 'scheduled'>;
}

/** Rescue puffs are recorded once, as a dose, whether they come from Home or from the symptom form. */
export const asNeededDose = ({ moment, ...dose }: AsNeededDose): DiaryRecord<'dose'> => ({
  kind: 'dose',
  ...dose,
  ...momentOf(moment),
  status: 'taken',
});

export interface Reliever {
  /** Both are absent for someone who has not set one up. */
  medicineId?: string;
  name?: string;
  form: MedicineForm;
  amount: number;
}

/** By name, so that their buttons keep their places. Never empty. */
export async function loadRelievers(reader: Reader, personId: string): Promise<Reliever[]> {
  const [schedules, medicines] = await Promise.all([
    reader.list('schedule', { personId }),
    reader.list('medicine', { personId }),
  ]);
  const relievers = medicines.flatMap(({ id, name, form }) => {
    const { reliever, asNeeded, stopped } = regimenIn(
      schedules.filter(({ medicineId }) => medicineId === id),
    );
    return reliever && asNeeded && !stopped ? { medicineId: id, name, form, amount: asNeeded } : [];
  });
  return relievers.length > 0
    ? relievers.sort((a, b) => a.name.localeCompare(b.name))
    : [{ form: 'inhaler', amount: USUAL_RELIEVER_PUFFS }];
}

export const reliefPuffsOn = async (reader: Reader, personId: string, date: LocalDate): Promise<number> =>
  reliefPuffs(await reader.list('dose', { personId, range: { from: date, to: date } }));
