import { sampleDiary } from '@asthma-diary/core/sample/sampleDiary';
import { HOUR } from '@asthma-diary/core/time/dates';
import { momentAt } from '@asthma-diary/core/time/moment';
import { expect, test } from 'vitest';
import { reliefPuffsOn } from '../doses/relief';
import { recordSymptoms } from '../symptoms/recordSymptoms';
import { openTestStore } from '../testing/sqlite';
import { beginDiary } from './beginDiary';
import { loadEntries, loadHistoryPage } from './entries';
import { dismissDangers, loadToday } from './today';

const now = Date.parse('2027-01-06T08:00+01:00');

async function diary() {
  const store = await openTestStore({ now: () => now });
  const personId = await beginDiary(store, {}, 500);
  const entry = (hoursAgo: number) => ({ id: store.newId(), personId, ...momentAt(now - hoursAgo * HOUR) });
  const peakFlow = (value: number, hoursAgo: number) =>
    store.save([{ kind: 'reading', ...entry(hoursAgo), type: 'pef', value, source: 'manual' }]);
  return { store, personId, entry, peakFlow, today: () => loadToday(store, personId) };
}

test('last night’s red reading is not today’s, but its card still shows', async () => {
  const { peakFlow, today } = await diary();
  await peakFlow(200, 10);
  expect(await today()).toMatchObject({
    entries: [],
    lastPeakFlow: { value: 200 },
    dangers: [{ reason: 'redZone' }],
  });
});

test('a dismissed card returns with the next red reading', async () => {
  const { store, personId, peakFlow, today } = await diary();
  await peakFlow(200, 2);
  await dismissDangers(store, personId, (await today()).dangers);
  expect((await today()).dangers).toEqual([]);
  await peakFlow(210, 1);
  expect((await today()).dangers).toMatchObject([{ entry: { value: 210 } }]);
});

test('puffs from the symptom form are a dose, and alone make no symptom entry', async () => {
  const { store, personId, entry } = await diary();
  await recordSymptoms(store, { kind: 'symptoms', ...entry(2), cough: 1 }, { puffs: 2 });
  await recordSymptoms(store, { kind: 'symptoms', ...entry(1) }, { puffs: 1 });
  expect(await store.list('symptoms')).toHaveLength(1);
  expect(await reliefPuffsOn(store, personId, '2027-01-06')).toBe(3);
});

test('the history’s pages hold every entry once, newest first', async () => {
  const store = await openTestStore();
  const records = sampleDiary({ now, days: 150, language: 'en' });
  await store.save(records);
  const personId = String(records[0]?.personId);
  const pages = [await loadHistoryPage(store, personId)];
  for (let next = pages[0]?.continuesAt; next; next = pages.at(-1)?.continuesAt)
    pages.push(await loadHistoryPage(store, personId, next));
  expect(pages.length).toBeGreaterThan(3);
  expect(pages.flatMap(({ entries }) => entries)).toEqual((await loadEntries(store, personId, {})).reverse());
});
