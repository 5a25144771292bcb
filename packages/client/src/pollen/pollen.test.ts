import { outlookDates } from '@asthma-diary/core/pollen/outlook';
import { DAY, HOUR } from '@asthma-diary/core/time/dates';
import { dateOf, momentOn } from '@asthma-diary/core/time/moment';
import { createWording } from '@asthma-diary/core/wording/wording';
import { expect, test } from 'vitest';
import { localAuth } from '../account/auth';
import { beginDiary } from '../diary/beginDiary';
import { loadPlan } from '../reminders/loadPlan';
import { openTestStore } from '../testing/sqlite';
import { loadKeptDays } from './keptDays';
import { planLocalAlerts } from './localAlerts';
import { loadOutlook, refreshOutlook } from './outlook';
import { registerForPush } from './push';

const BERLIN = { lat: 52.5, lon: 13.4, region: '50', country: 'DE', postcode: '10115' };
const wording = createWording({ language: 'en', weightUnit: 'kg' });

async function setUp(date, time) {
  const world = { now: momentOn(date, time).at, online: true, sent: [] };
  const store = await openTestStore({ now: () => world.now });
  const id = await beginDiary(store, { pollenPlace: BERLIN, allergens: ['grass'] });
  const auth = {
    signIn: () => ({}),
    async call(_endpoint, body) {
      if (!world.online) throw new Error('offline');
      world.sent.push(body);
      if (!body.today) return { pushes: true };
      return {
        days: outlookDates(body.today).map((day, birch) => ({ date: day, source: 'dwd', levels: { birch } })),
      };
    },
  };
  async function alerts(isPushed = false) {
    await planLocalAlerts(store, await store.get('person', id), isPushed);
    return (await loadPlan(store, { wording, nameMedicines: false })).wanted;
  }
  return { world, store, id, auth, alerts };
}

test('offline, cached days keep their dates, and are stale after 24 h', async () => {
  const { world, store, id, auth } = await setUp('2027-04-10', '09:00');
  await refreshOutlook(store, auth, id, BERLIN);
  await refreshOutlook(store, auth, id, BERLIN);
  expect(world.sent).toEqual([{ spot: { lat: 52.5, lon: 13.4, region: '50' }, today: '2027-04-10' }]);
  const fetchedAt = world.now;
  world.online = false;
  world.now += DAY;
  expect((await loadOutlook(store, id, BERLIN)).isStale).toBe(false);
  world.now += 6 * HOUR;
  expect(await refreshOutlook(store, auth, id, BERLIN)).toBe(false);
  expect(await loadOutlook(store, id, BERLIN)).toMatchObject({
    isStale: true,
    fetchedAt,
    days: [
      { date: '2027-04-11', levels: { birch: 1 } },
      { source: 'dwd' },
      { source: 'dwd' },
      { source: 'calendar' },
    ],
  });
  expect((await loadOutlook(store, id, { ...BERLIN, region: '41' })).fetchedAt).toBeUndefined();
});

test('the days on which the app stayed closed are kept too, and nothing is written twice', async () => {
  const { world, store, id, auth } = await setUp('2027-04-10', '09:00');
  await refreshOutlook(store, auth, id, BERLIN);
  world.now += 5 * DAY;
  await refreshOutlook(store, auth, id, BERLIN);
  const kept = await loadKeptDays(store, id, { from: '2027-04-01', to: '2027-04-30' });
  expect(kept.map((day) => `${dateOf(day).slice(8)} ${day.source}`)).toEqual([
    '10 dwd',
    '11 dwd',
    '12 dwd',
    '13 dwd',
    '14 calendar',
    '15 dwd',
  ]);
  const writes = [];
  store.subscribe((changed) => writes.push(changed));
  await refreshOutlook(store, auth, id, BERLIN);
  expect(writes).toEqual([]);
});

test('without an account, a rise at night is notified in the morning, once', async () => {
  const { world, store, id, alerts } = await setUp('2027-06-10', '23:00');
  expect(await refreshOutlook(store, localAuth, id, BERLIN)).toBe(true);
  expect(await alerts()).toMatchObject([
    {
      at: momentOn('2027-06-11', '08:00').at,
      body: expect.stringMatching(/^Seasonal estimate/),
      target: { path: '/pollen' },
    },
  ]);
  world.now += 10 * HOUR;
  expect(await alerts()).toEqual([]);
  world.now += 8 * DAY;
  expect(await alerts()).toEqual([]);
});

test('a phone that gets pushes plans no alert of its own, offline either', async () => {
  const { world, store, auth, alerts } = await setUp('2027-06-10', '12:00');
  const device = async () => ({ token: 'ExpoPushToken[a]' });
  expect(await alerts()).toHaveLength(1);
  expect(await registerForPush(store, auth, device)).toBe(true);
  world.online = false;
  expect(await alerts(await registerForPush(store, auth, device))).toEqual([]);
});
