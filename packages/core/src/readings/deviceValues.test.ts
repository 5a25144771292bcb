import { expect, test } from 'vitest';
import { type DeviceValue, isInDoubt, withValue } from './deviceValues';

const now = Date.parse('2027-01-06T12:00+01:00');
const weight = (value: number, time: string, origin?: DeviceValue['origin']) =>
  ({ type: 'weight', value, clock: Date.parse(`${time}Z`), origin }) as const;
const dated = (...values: DeviceValue[]) =>
  values
    .reduce((all, value) => withValue(all, value, now), [])
    .map(({ value, moment }) => [value, moment.at]);

test.each([
  ['2026-08-22T08:42', Date.parse('2026-08-22T08:42+02:00')],
  ['2027-01-06T12:03', now],
  ['2027-01-07T12:00', now],
  ['2017-01-01T01:34', now],
  ['1970-01-01T10:26', now],
])('a clock that says %s', (time, at) => expect(dated(weight(70, time))).toEqual([[70, at]]));

test('of a memory under a wrong clock, only the last value is taken for the live one', () =>
  expect(dated(weight(70, '2000-01-01T08:00'), weight(71, '2000-01-02T08:00'))).toEqual([[71, now]]));

test('a value from before the clock was set gives way to the live one', () =>
  expect(dated(weight(70, '2000-01-01T08:00'), weight(71, '2027-01-06T11:59'))).toEqual([
    [71, now - 60_000],
  ]));

test("a value known to be from memory is never given the phone's time, and a live one always", () =>
  expect(dated(weight(71, '2027-01-06T11:00', 'live'), weight(70, '2000-01-01T08:00', 'memory'))).toEqual([
    [71, now],
  ]));

const [adult, child] = [{ id: 'adult' }, { id: 'child', birthDate: '2022-03-01' }];

test.each([
  [73.5, [adult], 70, false],
  [73.6, [adult], 70, true],
  [90, [adult], undefined, false],
  [90, [adult, child], undefined, true],
  [17, [adult], undefined, true],
])('%s kg among %j after %s kg is in doubt: %s', (kg, people, lastWeight, doubt) => {
  const [value] = withValue([], { type: 'weight', value: kg }, now);
  expect(isInDoubt(value, { people, personId: 'adult', lastWeight })).toBe(doubt);
});
