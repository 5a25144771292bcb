import { createWording } from '@asthma-diary/core/wording/wording';
import { expect, test } from 'vitest';
import { moveDiary } from '../account/moveDiary';
import { beginDiary } from '../diary/beginDiary';
import { loadPlan } from '../reminders/loadPlan';
import { phoneAt, slot } from '../testing/medicines';
import { openTestStore } from '../testing/sqlite';
import { countRecords, listPeople, loadBestToReview } from './people';

const wording = createWording({ language: 'en', weightUnit: 'kg' });

test('everyone’s reminders ring, each with its name, but none asks a symptoms-only person to measure', async () => {
  const phone = await phoneAt('2027-03-01T07:00');
  const { store } = phone;
  const titles = async () =>
    (await loadPlan(store, { wording, nameMedicines: false })).wanted.map(({ title }) => title);
  await phone.add({ slots: [slot('08:00')] });
  expect((await titles())[0]).toBe('Your 08:00 dose');

  await store.save([{ ...(await store.get('person', phone.personId)), name: 'Kim' }]);
  for (const person of [{ name: 'Mia' }, { name: 'Ben', symptomsOnly: true }]) {
    const personId = await beginDiary(store, person);
    const reminder = {
      readingType: 'pef',
      time: '09:00',
      days: [1, 2, 3, 4, 5, 6, 7],
      enabled: true,
      since: store.now(),
    };
    await store.save([{ kind: 'measureReminder', id: store.newId(), personId, ...reminder }]);
  }
  const all = await titles();
  expect(all.slice(0, 3)).toEqual(['Kim: Your 08:00 dose', 'Mia: Measure peak flow', 'Kim: Your 08:00 dose']);
  expect(all.filter((title) => !/^(Kim|Mia|Kim, Mia): /.test(title))).toEqual([]);
});

test('a child’s best is due for review after half a year, and an adult’s is not', async () => {
  const phone = await phoneAt('2027-01-01T12:00');
  const { store } = phone;
  const child = await store.get('person', await beginDiary(store, { birthDate: '2018-05-01' }, 200));
  phone.setTime('2027-06-30T12:00');
  expect(await loadBestToReview(store, child)).toBeNull();
  phone.setTime('2027-07-05T12:00');
  expect(await loadBestToReview(store, child)).toMatchObject({ value: 200 });
  for (const change of [{ birthDate: '2009-05-01' }, { bestReviewedAt: store.now() }, { symptomsOnly: true }])
    expect(await loadBestToReview(store, { ...child, ...change })).toBeNull();
});

async function diaryOf(...names: (string | undefined)[]) {
  const store = await openTestStore();
  for (const [index, name] of names.entries())
    await beginDiary(store, { name, addedAt: index || undefined }, 300);
  return store;
}

test.each([
  [[undefined], [undefined], [[undefined, 2]]],
  [[undefined], ['Kim'], [['Kim', 2]]],
  [
    ['Mia'],
    ['Kim'],
    [
      ['Kim', 1],
      ['Mia', 1],
    ],
  ],
  [
    ['Kim', 'Mia'],
    [],
    [
      ['Kim', 1],
      ['Mia', 1],
    ],
  ],
  [
    ['mia ', 'Ben'],
    ['Kim', 'Mia'],
    [
      ['Kim', 1],
      ['Mia', 2],
      ['Ben', 1],
    ],
  ],
  [
    [undefined],
    ['Kim', 'Mia'],
    [
      ['Kim', 1],
      ['Mia', 1],
      [undefined, 1],
    ],
  ],
])('joining %j to %j mixes nobody, also when it is done twice', async (from, to, expected) => {
  const [source, target] = [await diaryOf(...from), await diaryOf(...to)];
  const accountId = target.newId();
  await moveDiary(source, target, accountId);
  await moveDiary(source, target, accountId);
  const people = await listPeople(target);
  const bests = people.map(async ({ id, name }) => [name, (await countRecords(target, id)).personalBest]);
  expect(await Promise.all(bests)).toEqual(expected);
});

test('a diary can begin again after the person with the account’s id was removed', async () => {
  const store = await openTestStore();
  const accountId = await beginDiary(store, {});
  await store.remove([accountId]);
  expect(await beginDiary(store, {}, undefined, accountId)).not.toBe(accountId);
});
