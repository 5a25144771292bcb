import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/dates';
import { watchDay } from './alerts';
import { estimateOn, seasonsOf } from './calendar';
import { bestKeptDays, keptDayOf } from './keptDay';
import { dayFrom } from './outlook';
import { countries, placeSchema, regions } from './place';
import { placeAt, placeOfPostcode } from './postcodes';
import { DWD_STEPS, levelOf, levelOfCount, levelOfDwdStep } from './scale';
import { meansOn, packSeason } from './seasons';

test('DWD steps and counts map to the index', () => {
  expect(DWD_STEPS.map((_, step) => levelOfDwdStep(step))).toEqual([0, 1, 1, 2, 3, 4, 5]);
  expect([0.9, 1, 10.9, 11, 69, 70, 900].map((count) => levelOfCount('birch', count))).toEqual([
    0, 1, 1, 3, 3, 5, 5,
  ]);
});

test('a group shows its highest species, and no data is not 0', () => {
  expect(levelOf({ birch: 4, ash: 1, rye: 5 }, 'tree')).toBe(4);
  expect(levelOf(estimateOn('zurich', '2027-08-15').levels, 'weed')).toBeUndefined();
  expect(estimateOn(undefined, '2027-06-15').levels).toEqual({});
});

test.each(regions)('the calendar of region %s has grass in June and none in December', (region) => {
  expect(levelOf(estimateOn(region, '2028-06-10').levels, 'grass')).toBeGreaterThanOrEqual(3);
  expect(levelOf(estimateOn(region, '2028-12-31').levels, 'grass')).toBe(0);
  expect(estimateOn(region, '2028-02-29').levels).toEqual(estimateOn(region, '2028-02-28').levels);
});

test('a packed season gives its means back', () => {
  const mean = fc.oneof(fc.constant(0), fc.double({ min: 0, max: 5, noNaN: true }));
  fc.assert(
    fc.property(fc.array(mean, { minLength: 1, maxLength: 20 }), (means) => {
      const seasons = { birch: packSeason(means) };
      for (const [day, value] of means.entries())
        expect(Math.abs(meansOn(seasons, addDays('2027-01-01', day)).birch - value)).toBeLessThan(0.08);
    }),
  );
});

test.each([
  ['DE', ' D-10115 ', { postcode: '10115', region: '50', lat: 52.5, lon: 13.4 }],
  ['DE', '01067', { region: '81' }],
  ['AT', '1010', { region: 'austria', lat: 48.2 }],
  ['CH', '1010', { region: 'basel' }],
  ['CH', 'CH-8001', { region: 'zurich' }],
  ['NL', '1012 ab', { postcode: '1012', region: undefined }],
  ['PL', '31-042', { postcode: '31042' }],
  ['LU', 'L-1234', { postcode: '1234' }],
  ['IE', 'd02 x285', { postcode: 'D02' }],
])('%s %s is found', (country, typed, place) => expect(placeOfPostcode(country, typed)).toMatchObject(place));

test.each(['', '1011', '101150', '00000', '99999', '1011a', 'Berlin'])(
  '"%s" is no German postcode',
  (typed) => expect(placeOfPostcode('DE', typed)).toBeUndefined(),
);

test('whatever is typed gives no place, or one that can be stored', () => {
  const typed = fc.oneof(fc.string(), fc.stringMatching(/^[0-9A-Z]{3,6}$/), fc.stringMatching(/^\d{4,5}$/));
  fc.assert(
    fc.property(fc.constantFrom(...countries), typed, (country, text) => {
      placeSchema.optional().parse(placeOfPostcode(country, text));
    }),
  );
});

test('a position is rounded, and far from every area has no region', () => {
  expect(placeAt(50.93753, 6.96028)).toEqual({ lat: 50.9, lon: 7, region: '41' });
  expect(placeAt(40.7128, -74.006)).toEqual({ lat: 40.7, lon: -74, region: undefined });
  expect(placeSchema.safeParse({ lat: 50.93753, lon: 7 }).success).toBe(false);
});

const feedOf = (source, ...birch) => ({
  source,
  days: birch.map((level, day) => ({ date: addDays('2027-04-10', day), levels: { birch: level } })),
});

test('past a feed’s reach, its last day is blended for two days, and a last-day dip partly returns', () => {
  const on = (date) => dayFrom(feedOf('dwd', 5, 5, 1), seasonsOf('50'), date);
  expect(['12', '13', '14', '15'].map((day) => on(`2027-04-${day}`).source)).toEqual([
    'dwd',
    'blend',
    'blend',
    'calendar',
  ]);
  expect(on('2027-04-13').levels.birch).toBe(3);
});

test('species that a feed lacks come from the calendar, and an alert for one says so', () => {
  const day = dayFrom(feedOf('openMeteo', 0), { ash: packSeason(Array(365).fill(5)) }, '2027-04-10');
  expect(day).toMatchObject({ source: 'openMeteo', levels: { birch: 0, ash: 5 }, estimated: ['ash'] });
  expect(watchDay(day, ['tree'], {}).rise).toEqual({ level: 5, isForecast: false });
});

test('an alert comes once per rise, for a followed allergen alone', () => {
  let lastHigh = {};
  // Day and level. On day 2 the forecast wavers.
  const looks = [
    [0, 3],
    [1, 4],
    [1, 5],
    [2, 3],
    [2, 4],
    [3, 5],
    [4, 2],
    [5, 4],
  ];
  const alerts = looks.filter(([day, birch]) => {
    const watched = watchDay(
      { date: addDays('2027-04-10', day), source: 'dwd', levels: { birch, rye: 5 } },
      ['tree'],
      lastHigh,
    );
    lastHigh = watched.lastHigh;
    return watched.rise;
  });
  expect(alerts).toEqual([
    [1, 4],
    [5, 4],
  ]);
});

test('a day’s forecast outranks another device’s estimate', () => {
  const kept = (source) =>
    keptDayOf('0b0e7c1e-5c1f-4c57-9d0a-0c6a8e1f2a3b', { date: '2027-04-10', source, levels: { birch: 2 } });
  expect(kept('dwd').id).not.toBe(kept('calendar').id);
  expect(bestKeptDays([kept('calendar'), kept('dwd'), kept('blend')])).toEqual([kept('dwd')]);
});
