import { describeEntry } from '@asthma-diary/core/history/describe';
import { occurrences } from '@asthma-diary/core/medicines/occurrences';
import { momentOn } from '@asthma-diary/core/time/moment';
import { createWording } from '@asthma-diary/core/wording/wording';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadEntries, loadEntryContext } from '../diary/entries';
import { phoneAt, slot, travelTo } from '../testing/medicines';
import { loadAccounts, loadHistory } from './loadMedicines';
import { saveMedicine } from './saveMedicine';

// 1 March 2027 is a Monday.
describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'in %s',
  (zone) => {
    async function withDoseAt(time: string, added = '2027-03-01T06:00') {
      travelTo(zone);
      const phone = await phoneAt(added);
      const dose = slot(time);
      return { phone, dose, inhaler: await phone.add({ slots: [dose] }, 60) };
    }

    test('a dose is due at its time, and missed once more than two hours have passed', async () => {
      const { phone, inhaler } = await withDoseAt('08:00');
      for (const [time, state] of [
        ['07:59', 'upcoming'],
        ['08:00', 'due'],
        ['10:00', 'due'],
        ['10:01', 'missed'],
      ]) {
        phone.setTime(`2027-03-01T${time}`);
        expect(await inhaler.states()).toEqual([`03-01 08:00 ${state}`]);
      }
    });

    test('a medicine added at 15:00 has no missed dose at 08:00', async () => {
      const { inhaler } = await withDoseAt('08:00', '2027-03-01T15:00');
      expect(await inhaler.status()).toMatchObject({ doses: [], next: { date: '2027-03-02' } });
    });

    test('scenario 5: moving or renaming a taken dose makes no second one', async () => {
      const { phone, dose, inhaler } = await withDoseAt('08:00');
      phone.setTime('2027-03-01T08:10');
      await inhaler.answer('2027-03-01', dose);
      const { regimen } = await inhaler.status();
      await saveMedicine(phone.store, {
        medicine: { ...inhaler.medicine, name: 'New' },
        regimen: { slots: [{ ...dose, time: '09:00' }] },
        regimenBefore: regimen,
      });
      expect(await inhaler.states()).toEqual(['03-01 09:00 taken']);
      expect(await inhaler.answer('2027-03-01', dose)).toBeUndefined();
    });

    test('a dose moved to a time already past is still due that day', async () => {
      const { phone, dose, inhaler } = await withDoseAt('20:00');
      phone.setTime('2027-03-01T10:00');
      await inhaler.setRegimen({ slots: [{ ...dose, time: '07:00' }] });
      expect(await inhaler.status()).toMatchObject({
        doses: [{ time: '20:00', state: 'upcoming' }],
        next: { time: '07:00' },
      });
    });

    test('scenario 6: Monday’s 23:00 dose confirmed at 00:20 is Monday’s', async () => {
      const { phone, dose, inhaler } = await withDoseAt('23:00');
      phone.setTime('2027-03-02T00:20');
      expect(await inhaler.states()).toEqual(['03-01 23:00 due', '03-02 23:00 upcoming']);
      expect(await inhaler.answer('2027-03-01', dose)).toMatchObject({ dueDate: '2027-03-01' });
      expect(await inhaler.states()).toEqual(['03-02 23:00 upcoming']);
    });
  },
);

test('scenario 2: Berlin to New York and back gives one dose a day, none falsely missed', async () => {
  const phone = await phoneAt('2027-05-03T06:00');
  const evening = slot('20:00');
  const inhaler = await phone.add({ slots: [evening] }, 60);
  phone.setTime('2027-05-03T20:00');
  await inhaler.answer('2027-05-03', evening);

  travelTo('America/New_York');
  phone.setTime('2027-05-03T21:00');
  expect(await inhaler.states()).toEqual(['05-03 20:00 taken']);
  phone.setTime('2027-05-04T17:00');
  expect(await inhaler.status()).toMatchObject({
    doses: [{ state: 'upcoming' }],
    takenAbroadAt: Date.parse('2027-05-03T20:00+02:00'),
  });
  phone.setTime('2027-05-04T20:00');
  await inhaler.answer('2027-05-04', evening);

  // 23:00 in Berlin is 21 hours after that dose.
  travelTo('Europe/Berlin');
  phone.setTime('2027-05-05T23:00');
  expect(await inhaler.states()).toEqual(['05-05 20:00 due']);
  await inhaler.answer('2027-05-05', evening);
  expect((await inhaler.stock()).total).toBe(54);
});

test('scenario 7: on Thursday, Monday’s missed dose is marked taken at 08:15', async () => {
  const phone = await phoneAt('2027-03-01T06:00');
  const morning = slot('08:00');
  const inhaler = await phone.add({ slots: [morning] }, 60);
  phone.setTime('2027-03-04T07:00');
  await phone.store.save([
    { ...(await inhaler.answer('2027-03-01', morning)), ...momentOn('2027-03-01', '08:15') },
  ]);
  await inhaler.answer('2027-03-02', morning, 'skipped');

  const wording = createWording({ language: 'en', weightUnit: 'kg' });
  const [, dose] = await loadEntries(phone.store, phone.personId, { from: '2027-03-01', to: '2027-03-01' });
  expect(wording.format.time(dose)).toBe('08:15');
  expect(describeEntry(dose, await loadEntryContext(phone.store, phone.personId), wording)).toMatchObject({
    title: 'Inhaler',
    details: ['Planned for 08:00'],
  });
  expect(
    await loadAccounts(phone.store, [inhaler.medicine], { from: '2027-03-01', to: '2027-03-04' }),
  ).toMatchObject([{ taken: 1, skipped: 1, notRecorded: 1 }]);
  expect((await inhaler.stock()).total).toBe(58);
});

test('scenario 13: a taper uses 14 tablets, warns of nothing, and day 11 is silent', async () => {
  const phone = await phoneAt('2027-03-01T06:00');
  const morning = slot('08:00');
  const steps = [
    { from: '2027-03-06', amount: 1 },
    { from: '2027-03-09', amount: 0.5 },
  ];
  const tablets = await phone.add({ slots: [morning], start: '2027-03-01', end: '2027-03-10', steps }, 20, {
    form: 'tablet',
  });
  for (let day = 1; day <= 11; day++) {
    const date = `2027-03-${String(day).padStart(2, '0')}`;
    phone.setTime(`${date}T08:00`);
    await tablets.answer(date, morning);
    expect((await tablets.stock()).warning).toBeUndefined();
  }
  expect(await tablets.status()).toMatchObject({
    stock: { total: 6 },
    doses: [],
    next: undefined,
    archived: true,
  });
});

test('a four-weekly injection stays until it is answered, and stopping keeps its history', async () => {
  const phone = await phoneAt('2027-03-01T06:00');
  const shot = slot('18:00', 1);
  const regimen = { slots: [shot], everyDays: 28, start: '2027-03-01' };
  const injection = await phone.add(regimen, 2, { form: 'injection' });
  phone.setTime('2027-03-12T09:00');
  expect(await injection.states()).toEqual(['03-01 18:00 missed']);
  await injection.answer('2027-03-01', shot);
  expect(await injection.status()).toMatchObject({
    doses: [],
    next: { date: '2027-03-29' },
    stock: { daysLeft: 28 },
  });
  await injection.setRegimen({ ...regimen, stopped: true });
  expect(await injection.status()).toMatchObject({ archived: true, next: undefined });
  expect(await phone.store.list('dose')).toHaveLength(1);
});

test('one carer’s rename does not revert another’s dose, and two changes of dose are both shown', async () => {
  const [mum, dad] = [await phoneAt('2027-03-01T06:00'), await phoneAt('2027-03-01T07:00')];
  const morning = slot('08:00');
  const hers = await mum.add({ slots: [morning] });
  await dad.receiveFrom(mum);
  const his = dad.handleOf(hers.medicine);
  const { regimen } = await his.status();
  await hers.setRegimen({ slots: [{ ...morning, amount: 1 }] });
  await saveMedicine(dad.store, {
    medicine: { ...hers.medicine, name: 'Brown one' },
    regimen,
    regimenBefore: regimen,
  });
  await mum.receiveFrom(dad);
  expect(await hers.status()).toMatchObject({ regimen: { slots: [{ amount: 1 }] }, rivals: [] });

  await his.setRegimen({ slots: [{ ...morning, amount: 3 }] });
  await mum.receiveFrom(dad);
  expect(await hers.status()).toMatchObject({
    regimen: { slots: [{ amount: 3 }] },
    rivals: [{ slots: [{ amount: 1 }] }],
  });
  await hers.setRegimen({ slots: [{ ...morning, amount: 1 }] });
  expect(await hers.status()).toMatchObject({ regimen: { slots: [{ amount: 1 }] }, rivals: [] });
});

test('however often a daily time is moved, each day has exactly one dose', async () => {
  const time = fc
    .tuple(fc.nat(23), fc.nat(59))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
  await fc.assert(
    fc.asyncProperty(
      time,
      fc.array(fc.tuple(fc.integer({ min: 26, max: 29 }), time, time), { maxLength: 6 }),
      async (first, edits) => {
        const phone = await phoneAt('2027-03-20T00:00');
        const dose = slot(first);
        const inhaler = await phone.add({ slots: [dose] });
        for (const [day, at, to] of edits.sort()) {
          phone.setTime(`2027-03-${day}T${at}`);
          await inhaler.setRegimen({ slots: [{ ...dose, time: to }] });
        }
        const range = { from: '2027-03-25', to: '2027-03-30' };
        const found = occurrences(await loadHistory(phone.store, inhaler.medicine.id, range), range, 0);
        expect(found.map(({ date }) => Number(date.slice(8)))).toEqual([25, 26, 27, 28, 29, 30]);
      },
    ),
    { numRuns: 60 },
  );
});
