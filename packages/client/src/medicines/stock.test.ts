import { randomUUID } from 'node:crypto';
import { packsAfter, totalOf } from '@asthma-diary/core/stock/stock';
import { DAY } from '@asthma-diary/core/time/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadRelievers } from '../doses/relief';
import { phoneAt, slot } from '../testing/medicines';
import { loadPacks } from './stock';

const MONDAY = '2027-03-01';
const RELIEVER = { asNeeded: 2, reliever: true };
const morning = slot('08:00');

async function withStock(units: number, regimen: object = { slots: [morning] }, fields = {}) {
  const phone = await phoneAt(`${MONDAY}T06:00`);
  const medicine = await phone.add(regimen, units, fields);
  phone.setTime(`${MONDAY}T08:00`);
  return { phone, medicine, total: async () => (await medicine.stock()).total };
}

test('scenario 8: taken, skipped, taken, undone gives 58, 60, 58, 60', async () => {
  const { phone, medicine, total } = await withStock(60);
  const totals = [];
  for (const status of ['taken', 'skipped', 'taken'])
    totals.push(await medicine.answer(MONDAY, morning, status).then(total));
  totals.push(await phone.undo((await phone.store.list('dose'))[0]).then(total));
  expect(totals).toEqual([58, 60, 58, 60]);
});

test('scenario 9: with one left a dose of two gives 0 and asks about a new pack; undone, 1', async () => {
  const { phone, medicine, total } = await withStock(1);
  const dose = await medicine.answer(MONDAY, morning);
  expect(await medicine.status()).toMatchObject({
    stock: { total: 0, warning: 'empty' },
    doses: [{ state: 'taken' }],
  });
  expect(await phone.undo(dose).then(total)).toBe(1);
});

test('scenario 10: two offline phones confirm the same dose, and one more each', async () => {
  const [noon, evening] = [slot('12:00'), slot('20:00')];
  const { phone, medicine, total } = await withStock(60, { slots: [morning, noon, evening] });
  const other = await phoneAt(`${MONDAY}T08:01`);
  await other.receiveFrom(phone);
  for (const dose of [morning, noon]) await medicine.answer(MONDAY, dose);
  for (const dose of [morning, evening]) await other.handleOf(medicine.medicine).answer(MONDAY, dose);
  await phone.receiveFrom(other);
  expect(await total()).toBe(54);
});

test('scenario 11: one tablet on three days a week, 12 in stock, lasts 28 days', async () => {
  const { medicine } = await withStock(
    12,
    { slots: [slot('08:00', 1)], weekdays: [1, 3, 5] },
    { form: 'tablet' },
  );
  expect(await medicine.stock()).toMatchObject({ daysLeft: 28, runsOutOn: '2027-03-29', warning: undefined });
});

test('scenario 12: of two relievers, puffs come off the one that was used', async () => {
  const { phone, medicine, total } = await withStock(40, RELIEVER, { name: 'Bag' });
  const spare = await phone.add(RELIEVER, 120, { name: 'Home' });
  expect((await loadRelievers(phone.store, phone.personId)).map(({ name }) => name)).toEqual(['Bag', 'Home']);
  await medicine.puff(2);
  expect([await total(), (await spare.stock()).total]).toEqual([38, 120]);
});

test('a counter speaks for the inhaler in use, and a spare hides nothing', async () => {
  const { phone, medicine } = await withStock(200, RELIEVER);
  await medicine.change('pack', 200, '2027-03-20');
  await medicine.change('counter', 43);
  expect(await medicine.stock()).toMatchObject({ total: 243, warning: 'expiring' });
  phone.setTime(`${MONDAY}T09:00`);
  await medicine.puff(4);
  expect(await medicine.stock()).toMatchObject({ total: 239, available: 39, warning: 'fewUnits' });
  await medicine.change('nextPack', 0);
  phone.setTime('2027-03-21T09:00');
  expect(await medicine.stock()).toMatchObject({ total: 200, warning: 'expired' });
});

const NOW = Date.parse(`${MONDAY}T12:00Z`);
const events = fc.array(
  fc.record({
    at: fc.integer({ min: 0, max: 30 }).map((days) => NOW - days * DAY),
    what: fc.constantFrom('dose', 'dose', 'dose', 'pack', 'counter', 'total', 'nextPack'),
    units: fc.integer({ min: 1, max: 30 }),
    id: fc.uuid(),
  }),
  { minLength: 1, maxLength: 25 },
);
const recordOf = ({ what, units, ...event }, medicineId = '') =>
  what === 'dose'
    ? { kind: 'dose', ...event, offset: 0, medicineId, purpose: 'relief', status: 'taken', amount: units }
    : { kind: 'stockChange', ...event, offset: 0, medicineId, change: what, units };

test('no pack ever holds less than nothing, and a count is what it says', () => {
  fc.assert(
    fc.property(events, fc.nat(200), (generated, units) => {
      const records = generated.map((event) => recordOf(event));
      expect((packsAfter(records) ?? []).filter(({ left }) => left < 0)).toEqual([]);
      expect(totalOf(packsAfter([...records, recordOf({ what: 'total', units, at: NOW + 1, id: '' })]))).toBe(
        units,
      );
    }),
  );
});

test('any order of arrival gives the same stock, and undoing restores it, whatever was read in between', async () => {
  await fc.assert(
    fc.asyncProperty(events, async (generated) => {
      const phone = await phoneAt(`${MONDAY}T13:00`);
      const { store, personId } = phone;
      const { id } = (await phone.add(RELIEVER)).medicine;
      const records = generated.map((event) => ({ ...recordOf(event, id), id: randomUUID(), personId }));
      const check = async (stored) =>
        expect((await loadPacks(store, store, id))?.map(({ left }) => left)).toEqual(
          packsAfter([...stored].reverse())?.map(({ left }) => left),
        );
      for (const [index, record] of records.entries())
        await store.save([record]).then(() => check(records.slice(0, index + 1)));
      for (const [index, record] of records.entries())
        await phone.undo(record).then(() => check(records.slice(index + 1)));
    }),
    { numRuns: 40 },
  );
});
