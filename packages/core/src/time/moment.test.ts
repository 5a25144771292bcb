import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWording } from '../wording/wording';
import { addDays, datesIn, daysBetween, weekdayOf, yearsBetween } from './dates';
import { clockTimeOf, dateOf, momentAt, partOfDay } from './moment';
import { effectiveFrom, momentProblem, resolveMoment, typedMomentOf } from './typedMoment';

// The tests run in Europe/Berlin.
const now = Date.parse('2027-04-10T10:00:00+02:00');
const inNewYork = { at: Date.parse('2027-04-08T22:30:00-04:00'), offset: -240 };

test('an entry made at 22:30 in New York still reads 22:30 at home', () => {
  expect([dateOf(inNewYork), clockTimeOf(inNewYork), partOfDay(inNewYork)]).toEqual([
    '2027-04-08',
    '22:30',
    'evening',
  ]);
  expect(createWording({ language: 'de', weightUnit: 'kg' }).format.time(inNewYork)).toBe('22:30');
  expect(createWording({ language: 'en', region: 'US', weightUnit: 'lb' }).format.time(inNewYork)).toMatch(
    /^10:30\sPM$/,
  );
});

test('correcting its time keeps it in New York', () => {
  expect(resolveMoment({ date: '2027-04-08', time: '21:30' }, inNewYork, now)).toEqual({
    at: inNewYork.at - 3_600_000,
    offset: -240,
  });
});

test('an entry from home that is moved across a clock change takes that day’s offset', () => {
  expect(resolveMoment({ date: '2027-03-27', time: '08:00' }, momentAt(now), now)).toEqual({
    at: Date.parse('2027-03-27T07:00Z'),
    offset: 60,
  });
});

test('untouched fields mean now, or the entry’s own time', () => {
  expect(resolveMoment(null, undefined, now)).toEqual({ at: now, offset: 120 });
  expect(resolveMoment(null, inNewYork, now)).toEqual(inNewYork);
});

test('an entry that knows only its morning stays so, until a time is typed', () => {
  const morning = { at: Date.parse('2027-04-01T06:00Z'), offset: 120, precision: 'morning' } as const;
  expect(typedMomentOf(morning)).toEqual({ date: '2027-04-01', time: '' });
  const moved = resolveMoment({ date: '2027-04-02', time: '' }, morning, now);
  expect([dateOf(moved), moved.precision]).toEqual(['2027-04-02', 'morning']);
  expect(
    { ...morning, ...resolveMoment({ date: '2027-04-01', time: '07:15' }, morning, now) }.precision,
  ).toBeUndefined();
});

test.each([
  ['2027-04-10', '10:00', undefined],
  ['2027-04-10', '10:01', 'future'],
  ['', '10:00', 'dateAndTime'],
  ['2027-04-10', '', 'dateAndTime'],
  ['0027-04-10', '10:00', 'dateAndTime'],
])('typing "%s" "%s" gives the problem %s', (date, time, problem) => {
  expect(momentProblem({ date, time }, undefined, now)).toBe(problem);
});

test('a personal best dated today begins now, and one dated earlier at midnight', () => {
  expect(effectiveFrom('2027-04-10', undefined, now).at).toBe(now);
  expect(effectiveFrom('2027-04-01', undefined, now).at).toBe(Date.parse('2027-04-01T00:00+02:00'));
});

test('days count the same across clock changes and leap days', () => {
  expect(datesIn({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect([weekdayOf('2027-03-28'), weekdayOf('2027-03-29')]).toEqual([7, 1]);
  expect([yearsBetween('2015-04-11', '2027-04-10'), yearsBetween('2015-04-10', '2027-04-10')]).toEqual([
    11, 12,
  ]);
  fc.assert(
    fc.property(
      fc.integer({ min: -20_000, max: 20_000 }),
      (days) => daysBetween('2027-03-27', addDays('2027-03-27', days)) === days,
    ),
  );
});
