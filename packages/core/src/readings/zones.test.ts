import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestHigherBest } from './higherBest';
import { rateReading, type ZoneHistory } from './zones';

const best = (value: number, at = 0) => ({ value, at, offset: 0 });
const rate = (value: number, history: Partial<ZoneHistory>, at = 1000) =>
  rateReading({ type: 'pef', value, at }, { bests: [], limits: [], ...history });

test.each([
  [420, 'green', 84],
  [400, 'green', 80],
  [398, 'yellow', 79],
  [250, 'yellow', 50],
  [249, 'red', 49],
])('with a best of 500, %i is %s at %i %%', (value, zone, percent) => {
  expect(rate(value, { bests: [best(500)] })).toEqual({ zone, percent });
});

test('there is no zone without a personal best, or for another measure', () => {
  expect(rate(420, {})).toBeUndefined();
  expect(rateReading({ type: 'spo2', value: 97, at: 0 }, { bests: [best(500)], limits: [] })).toBeUndefined();
});

test('a new best does not recolour the past, and the first applies backwards', () => {
  const bests = [best(600, 2000), best(500, 500)];
  expect([100, 1000, 2000].map((at) => rate(420, { bests }, at)?.percent)).toEqual([84, 84, 70]);
});

test('limits from the doctor apply from their date only', () => {
  const history = { bests: [best(500)], limits: [{ green: 85, yellow: 60, at: 2000, offset: 0 }] };
  expect([420, 290].map((value) => rate(value, history, 1000)?.zone)).toEqual(['green', 'yellow']);
  expect([420, 290].map((value) => rate(value, history, 3000)?.zone)).toEqual(['yellow', 'red']);
});

test('the percentage shown never contradicts the zone', () => {
  const flow = fc.integer({ min: 30, max: 900 });
  fc.assert(
    fc.property(
      flow,
      flow,
      fc.integer({ min: 61, max: 95 }),
      fc.integer({ min: 20, max: 60 }),
      (value, top, green, yellow) => {
        const { zone, percent } =
          rate(value, { bests: [best(top)], limits: [{ green, yellow, at: 0, offset: 0 }] }) ?? {};
        expect(zone).toBe(Number(percent) >= green ? 'green' : Number(percent) >= yellow ? 'yellow' : 'red');
      },
    ),
    { numRuns: 2000 },
  );
});

test('a higher best is suggested only once it was reached on three days', () => {
  const on = (day: number, value: number) =>
    ({ type: 'pef', source: 'manual', value, at: day * 86_400_000, offset: 0 }) as const;
  expect(suggestHigherBest([on(1, 640), on(1, 520), on(2, 530)], 500)).toBeUndefined();
  expect(suggestHigherBest([on(1, 640), on(2, 530), on(3, 520), on(4, 480)], 500)).toBe(520);
});
