import { randomUUID } from 'node:crypto';
import { momentAt } from '@asthma-diary/core/time/moment';
import { onTestFinished } from 'vitest';
import { beginDiary } from '../diary/beginDiary';
import { deleteEntry } from '../diary/entries';
import { answerDose } from '../doses/answerDose';
import { asNeededDose } from '../doses/relief';
import { loadStatus } from '../medicines/loadMedicines';
import { saveMedicine, setRegimen } from '../medicines/saveMedicine';
import { stockChange } from '../medicines/stock';
import { keepWinners, selectEnvelopes } from '../store/envelopes';
import { openTestStore } from './sqlite';

export function travelTo(timeZone: string): void {
  process.env.TZ = timeZone;
  onTestFinished(() => {
    process.env.TZ = 'Europe/Berlin';
  });
}

export const slot = (time: string, amount = 2) => ({ id: randomUUID(), time, amount });

/** A diary with a clock of its own. Times are written as the phone shows them: "2027-03-01T08:00". */
export async function phoneAt(time: string) {
  let now = Date.parse(time);
  const store = await openTestStore({ now: () => now });
  const personId = await beginDiary(store, {}, undefined, '00000000-0000-4000-8000-000000000001');

  const handleOf = (medicine) => ({
    medicine,
    status: () => loadStatus(store, medicine),
    stock: async () => (await loadStatus(store, medicine)).stock,
    states: async () =>
      (await loadStatus(store, medicine)).doses.map(
        ({ date, time, state }) => `${date.slice(5)} ${time} ${state}`,
      ),
    answer: (date: string, { id }, status = 'taken') =>
      answerDose(store, { medicineId: medicine.id, date, slotId: id }, status),
    puff: (amount: number) =>
      store.save([
        asNeededDose({
          id: randomUUID(),
          personId,
          moment: momentAt(now),
          medicineId: medicine.id,
          purpose: 'relief',
          amount,
        }),
      ]),
    change: (change: string, units: number, expiry?: string) =>
      store.save([stockChange(store, medicine, { change, units, expiry })]),
    setRegimen: (regimen) => setRegimen(store, medicine, regimen),
  });

  return {
    store,
    personId,
    handleOf,
    setTime(next: string) {
      now = Date.parse(next);
    },
    undo: (dose) => deleteEntry(store, dose),
    async add(regimen, units?: number, fields = {}) {
      const medicine = {
        kind: 'medicine',
        id: randomUUID(),
        personId,
        name: 'Inhaler',
        form: 'inhaler',
        ...fields,
      };
      await saveMedicine(store, {
        medicine,
        regimen: { slots: [], ...regimen },
        firstPack: units === undefined ? undefined : { units },
      });
      return handleOf(medicine);
    },
    /** As a sync would. */
    async receiveFrom(other) {
      const theirs = await selectEnvelopes(other.store.query, '1', []);
      await store.transact(async (transaction) =>
        transaction.put(await keepWinners(transaction.sql, theirs), { dirty: false }),
      );
    },
  };
}
