import { expect, test } from 'vitest';
import { HOUR } from '../time/dates';
import { dangersAt } from './danger';
import { emergencyNumberIn } from './numbers';

const now = Date.UTC(2027, 0, 6, 12);
const withBest = { bests: [{ value: 500, at: 0, offset: 0 }], limits: [] };
const withoutBest = { bests: [], limits: [] };
const entry = (fields, hoursAgo = 1) => ({
  id: 'id',
  personId: 'p',
  at: now - hoursAgo * HOUR,
  offset: 0,
  ...fields,
});
const reading = (type, value, hoursAgo = 1) => entry({ kind: 'reading', type, value }, hoursAgo);
const reasons = (entries, zones = withBest) => dangersAt(now, entries, zones).map(({ reason }) => reason);

test('a red reading raises the card, and a yellow one does not', () => {
  expect(reasons([reading('pef', 249), reading('pef', 250)])).toEqual(['redZone']);
});

test('the other dangers need no personal best', () => {
  const entries = [
    reading('spo2', 92, 1),
    reading('spo2', 93),
    entry({ kind: 'symptoms', breathless: 3 }, 2),
    entry({ kind: 'symptoms', breathless: 2, cough: 3 }),
    entry({ kind: 'symptoms', tooBreathless: true }, 3),
    entry({ kind: 'lowReading', type: 'pef', value: 40 }, 4),
  ];
  expect(reasons(entries, withoutBest)).toEqual([
    'lowSpo2',
    'severeBreathlessness',
    'tooBreathless',
    'belowRange',
  ]);
});

test('the card lasts 24 hours, and a later green value does not hide it', () => {
  expect(reasons([reading('pef', 200, 23.9), reading('pef', 480, 0.1)])).toEqual(['redZone']);
  expect(reasons([reading('pef', 200, 24)])).toEqual([]);
});

test('a dismissal does not cover an entry that is corrected to another alarming value', () => {
  const keyOf = (value: number) => dangersAt(now, [reading('pef', value)], withBest)[0]?.key;
  expect(keyOf(240)).not.toBe(keyOf(140));
});

test.each([
  ['Europe/Berlin', '112'],
  ['Europe/London', '999'],
  ['Europe/Vienna', '144'],
  ['Europe/Zurich', '144'],
  ['America/New_York', '911'],
  ['Australia/Sydney', '000'],
  ['Africa/Nairobi', '112'],
  [null, '112'],
])('in %s the number is %s', (timeZone, number) => expect(emergencyNumberIn(timeZone)).toBe(number));
