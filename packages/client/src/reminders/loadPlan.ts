/** Gathers what core needs to plan a diary's notifications, for everyone in it. */

import { describeAmount } from '@asthma-diary/core/medicines/describe';
import { isAnswered, occurrences } from '@asthma-diary/core/medicines/occurrences';
import type { MedicineStatus } from '@asthma-diary/core/medicines/status';
import { namesOf } from '@asthma-diary/core/people/family';
import { openMeasurements } from '@asthma-diary/core/reminders/measurements';
import {
  type Notice,
  PLANNED_DAYS,
  type Plan,
  type Prompt,
  planNotifications,
  type Snoozes,
} from '@asthma-diary/core/reminders/plan';
import { addDays, type DateRange, type LocalDate } from '@asthma-diary/core/time/dates';
import { todayAt } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { loadHistory, loadMedicines } from '../medicines/loadMedicines';
import { listPeople } from '../people/people';
import { pollenNotices } from '../pollen/localAlerts';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';
import { measureAgainAt } from './measureAgain';

export const SNOOZES_NOTE = 'reminders/snoozes';
export const TEST_NOTE = 'reminders/test';
const LOW_STOCK_NOTE = 'reminders/low-stock';

/** Long enough to undo the dose that crossed the limit. */
const LOW_STOCK_DELAY = 20_000;

export interface PlanOptions {
  wording: Wording;
  nameMedicines: boolean;
}

export async function loadOpenMeasurements(reader: Reader, personId: string, from: LocalDate, to: LocalDate) {
  const [reminders, person, readings] = await Promise.all([
    reader.list('measureReminder', { personId }),
    reader.get('person', personId),
    reader.list('reading', { personId, range: { from: addDays(from, -1) } }),
  ]);
  return person?.symptomsOnly ? [] : openMeasurements(reminders, readings, { from, to });
}

async function dosePrompts(
  store: Store,
  medicines: MedicineStatus[],
  range: DateRange,
  { wording, nameMedicines }: PlanOptions,
): Promise<Prompt[]> {
  const silenced = (await store.list('medicineReminder'))
    .filter(({ enabled }) => !enabled)
    .map(({ medicineId }) => medicineId);
  const prompts = medicines
    .filter(({ medicine, archived }) => !archived && !silenced.includes(medicine.id))
    .map(async ({ medicine: { id, personId, name, form } }) =>
      occurrences(await loadHistory(store, id, range), range, store.now())
        .filter((occurrence) => !isAnswered(occurrence))
        .map(
          ({ dueAt, medicineId, date, slotId, amount }): Prompt => ({
            at: dueAt,
            target: { type: 'doses', personId, doses: [{ medicineId, date, slotId }] },
            label: nameMedicines ? `${name}: ${describeAmount(amount, form, wording)}` : undefined,
          }),
        ),
    );
  return (await Promise.all(prompts)).flat();
}

/** Remembers when each medicine became low, and forgets it once it no longer is: one notification a crossing. */
async function lowStockNotices(
  store: Store,
  medicines: MedicineStatus[],
  { wording: { t }, nameMedicines }: PlanOptions,
): Promise<Notice[]> {
  const known = (await store.note<Record<string, number>>(LOW_STOCK_NOTE)) ?? {};
  const low = medicines
    .filter(({ stock }) => stock?.isLow)
    .map(({ medicine }) => ({ ...medicine, at: known[medicine.id] ?? store.now() + LOW_STOCK_DELAY }));
  const crossings = Object.fromEntries(low.map(({ id, at }) => [id, at]));
  if (JSON.stringify(crossings) !== JSON.stringify(known)) await store.setNote(LOW_STOCK_NOTE, crossings);
  return low.map(({ id, personId, name, at }) => ({
    id: `low/${id}`,
    at,
    title: nameMedicines ? t('reminders.notify.lowStockNamed', { name }) : t('reminders.notify.lowStock'),
    body: t('reminders.notify.lowStockBody'),
    target: { type: 'screen', personId, path: `/medicine?id=${id}` },
  }));
}

export async function loadPlan(store: Store, options: PlanOptions): Promise<Plan> {
  const { wording } = options;
  const today = todayAt(store.now());
  const range = { from: addDays(today, -1), to: addDays(today, PLANNED_DAYS) };
  const medicines = await loadMedicines(store);
  const prompts = await dosePrompts(store, medicines, range, options);
  const notices = await lowStockNotices(store, medicines, options);
  const people = await listPeople(store);
  for (const { id: personId } of people) {
    const againAt = await measureAgainAt(store, personId);
    if (againAt) {
      notices.push({
        id: `again/${personId}`,
        at: againAt,
        title: wording.t('reminders.measure.pef'),
        body: wording.t('plan.yellow.again'),
        target: { type: 'screen', personId, path: '/reading?type=pef' },
      });
    }
    for (const { reminder, date, at } of await loadOpenMeasurements(store, personId, range.from, range.to)) {
      prompts.push({
        at,
        target: {
          type: 'measure',
          personId,
          readingType: reminder.readingType,
          reminderId: reminder.id,
          date,
        },
      });
    }
  }

  notices.push(...(await pollenNotices(store, wording)));
  const testAt = await store.note<number>(TEST_NOTE);
  if (testAt) {
    notices.push({
      id: 'test',
      at: testAt,
      title: wording.t('reminders.notify.test'),
      body: wording.t('reminders.notify.testBody'),
      target: { type: 'screen', path: '/reminders' },
    });
  }
  return planNotifications({
    now: store.now(),
    prompts,
    notices,
    names: namesOf(people, wording.t),
    snoozes: (await store.note<Snoozes>(SNOOZES_NOTE)) ?? {},
    wording,
  });
}
