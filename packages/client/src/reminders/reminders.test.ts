import { randomUUID } from 'node:crypto';
import { MAX_PENDING } from '@asthma-diary/core/reminders/plan';
import { clockTimeOf, dateOf, momentAt } from '@asthma-diary/core/time/moment';
import { createWording } from '@asthma-diary/core/wording/wording';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { phoneAt, slot, travelTo } from '../testing/medicines';
import { loadPlan } from './loadPlan';
import { respond } from './respond';

const wording = createWording({ language: 'en', weightUnit: 'kg' });
const wanted = async (phone, nameMedicines = false) =>
  (await loadPlan(phone.store, { wording, nameMedicines })).wanted;
const timesOn = async (phone, date: string) =>
  (await wanted(phone))
    .map(({ at }) => momentAt(at))
    .filter((moment) => dateOf(moment) === date)
    .map(clockTimeOf);

const remindToMeasure = (phone, time: string) =>
  phone.store.save([
    {
      kind: 'measureReminder',
      id: randomUUID(),
      personId: phone.personId,
      readingType: 'pef',
      time,
      days: [1, 2, 3, 4, 5, 6, 7],
      enabled: true,
      since: phone.store.now(),
    },
  ]);

test.each([
  ['Europe/Berlin', '2027-03-26', ['2027-03-27', '2027-03-28', '2027-03-29'], ['02:30', '03:30', '02:30']],
  ['Europe/Berlin', '2027-10-29', ['2027-10-30', '2027-10-31', '2027-11-01'], ['02:30', '02:30', '02:30']],
  ['America/New_York', '2027-03-12', ['2027-03-13', '2027-03-14', '2027-03-15'], ['02:30', '03:30', '02:30']],
  ['Australia/Sydney', '2027-04-02', ['2027-04-03', '2027-04-04', '2027-04-05'], ['02:30', '02:30', '02:30']],
])(
  'scenario 1: in %s from %s, each time rings once a day across the clock change',
  async (zone, planned, dates, early) => {
    travelTo(zone);
    const phone = await phoneAt(`${planned}T12:00`);
    await phone.add({ slots: [slot('08:00')] });
    await remindToMeasure(phone, '02:30');
    for (const [index, date] of dates.entries())
      expect(await timesOn(phone, date)).toEqual([early[index], '08:00']);
  },
);

test('scenario 2: after a flight, reminders follow the new wall clock', async () => {
  const phone = await phoneAt('2027-05-03T06:00');
  await phone.add({ slots: [slot('20:00')] });
  travelTo('America/New_York');
  expect((await wanted(phone))[0].at).toBe(Date.parse('2027-05-03T20:00-04:00'));
});

test('scenario 3: with ten times a day at most 64 are pending, and day 14 asks to check, not to take', async () => {
  const phone = await phoneAt('2027-03-01T05:00');
  await phone.add({ slots: Array.from({ length: 10 }, (_, index) => slot(`${10 + index}:00`)) });
  const pending = await wanted(phone);
  expect(pending.length).toBeLessThanOrEqual(64);
  expect(pending.filter(({ at }) => dateOf(momentAt(at)) === '2027-03-15')).toMatchObject([
    { title: 'Check your doses', target: { type: 'screen' } },
  ]);
});

test('scenario 5: a dose taken early has no reminder, also after its time is moved', async () => {
  const phone = await phoneAt('2027-03-01T07:00');
  const dose = slot('08:00');
  const inhaler = await phone.add({ slots: [dose] });
  await inhaler.answer('2027-03-01', dose);
  await inhaler.setRegimen({ slots: [{ ...dose, time: '09:00' }] });
  expect([await timesOn(phone, '2027-03-01'), await timesOn(phone, '2027-03-02')]).toEqual([[], ['09:00']]);
});

test('scenario 7: a reminder that is swiped away or opened records nothing; Taken records once; Snooze rings again', async () => {
  const phone = await phoneAt('2027-03-01T07:00');
  await phone.add({ slots: [slot('08:00')] });
  const [reminder] = await wanted(phone);
  phone.setTime('2027-03-01T08:00');
  await respond(phone.store, { ...reminder, action: 'open' });
  await respond(phone.store, { ...reminder, action: 'snooze' });
  expect([await phone.store.list('dose'), await timesOn(phone, '2027-03-01')]).toEqual([[], ['08:15']]);
  await respond(phone.store, { ...reminder, action: 'taken' });
  phone.setTime('2027-03-01T08:05');
  await respond(phone.store, { ...reminder, action: 'taken' });
  expect([(await phone.store.list('dose')).map(clockTimeOf), await timesOn(phone, '2027-03-01')]).toEqual([
    ['08:00'],
    [],
  ]);
});

test('Taken on a notification from hours ago records nothing', async () => {
  const phone = await phoneAt('2027-03-01T07:00');
  await phone.add({ slots: [slot('08:00')] });
  const [reminder] = await wanted(phone);
  phone.setTime('2027-03-01T20:00');
  await respond(phone.store, { ...reminder, action: 'taken' });
  expect(await phone.store.list('dose')).toEqual([]);
});

test('scenario 13: after a course, and for a deleted or silenced medicine, nothing rings', async () => {
  const phone = await phoneAt('2027-03-01T07:00');
  const course = await phone.add({ slots: [slot('08:00')], end: '2027-03-10' });
  const { id: medicineId } = (await phone.add({ slots: [slot('09:00')] })).medicine;
  await phone.store.save([
    { kind: 'medicineReminder', id: randomUUID(), personId: phone.personId, medicineId, enabled: false },
  ]);
  expect(await wanted(phone)).toHaveLength(10);
  await phone.store.remove([course.medicine.id, medicineId]);
  expect([await wanted(phone), await phone.store.list('medicineReminder')]).toEqual([[], []]);
});

test('low stock is told once a crossing, and no medicine is named unless that is chosen', async () => {
  const phone = await phoneAt('2027-03-01T07:00');
  const reliever = await phone.add({ asNeeded: 2, reliever: true }, 42, { name: 'Salbutamol' });
  async function afterPuffs(time: string, puffs: number) {
    phone.setTime(`2027-03-01T${time}`);
    await reliever.puff(puffs);
    return (await wanted(phone)).map(({ title }) => title);
  }
  expect(await afterPuffs('08:00', 2)).toEqual(['A medicine is running low']);
  expect((await wanted(phone, true))[0].title).toBe('Salbutamol is running low');
  expect(await afterPuffs('09:00', 2)).toEqual([]);
  await reliever.change('counter', 50);
  expect(await afterPuffs('10:00', 2)).toEqual([]);
  expect(await afterPuffs('11:00', 10)).toHaveLength(1);
});

test('any diary stays within the limit, has no id twice, and starts with its next open dose', async () => {
  const hours = fc.uniqueArray(fc.integer({ min: 10, max: 23 }), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(hours, { minLength: 1, maxLength: 5 }), async (medicines) => {
      const phone = await phoneAt('2027-03-01T07:00');
      for (const times of medicines)
        await phone.add({ slots: times.map((hour) => slot(`${hour}:00`)) }, 10, { name: 'Secret' });
      const pending = await wanted(phone);
      expect(new Set(pending.map(({ id }) => id)).size).toBe(pending.length);
      expect(pending.length).toBeLessThanOrEqual(MAX_PENDING);
      expect(JSON.stringify(pending)).not.toContain('Secret');
      expect(pending.find(({ target }) => target.type === 'doses')?.at).toBe(
        Date.parse(`2027-03-01T${Math.min(...medicines.flat())}:00`),
      );
      expect(pending.at(-1)?.at).toBeGreaterThan(Date.parse('2027-03-15T00:00'));
    }),
    { numRuns: 25 },
  );
});
