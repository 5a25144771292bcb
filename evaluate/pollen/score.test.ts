import { addDays } from '@asthma-diary/core/time/dates';
import { expect, test } from 'vitest';
import { scoreArchive } from './score';

/** Birch alone, with a feed that is always right. */
const archiveOf = (from: string, days: number, birchOn: (day: number) => number) =>
  Array.from({ length: days }, (_, day) => ({
    date: addDays(from, day),
    region: '50',
    levels: { birch: birchOn(day) },
    feed: {
      source: 'dwd',
      days: [day, day + 1, day + 2].map((each) => ({
        date: addDays(from, each),
        levels: { birch: birchOn(each) },
      })),
    },
  }));

test('the calendar that is scored has not seen the scored year', () => {
  const { scored, baselines } = scoreArchive(archiveOf('2018-01-01', 730, (day) => (day < 365 ? 1 : 5)));
  expect(scored).toMatchObject({ from: '2019-01-01', cases: 365 });
  expect(baselines.calendar).toEqual({ meanError: 4, highDaysCaught: 0 });
  expect(baselines.lastDay).toEqual({ meanError: 0.011, highDaysCaught: 0.9973 });
});

test('later days are scored with the bundled calendar, and days that it has seen are marked', () => {
  expect(scoreArchive(archiveOf('2023-04-01', 30, () => 4)).scored.calendar).toBe('bundled');
  expect(scoreArchive(archiveOf('2021-04-01', 30, () => 4)).scored.calendar).toMatch(/has seen/);
});
