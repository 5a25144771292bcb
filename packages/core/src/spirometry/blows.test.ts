import { expect, test } from 'vitest';
import { bestTrace, bestValues, blowsDisagree, judgeBlow } from './blows';
import { curveOf, curveSchema, traceOf } from './curve';
import { modelBlow } from './modelBlow';

test('peak flow and FEV1 are each the best of the good blows', () => {
  const [small, large] = [3, 4].map((fvc) => modelBlow({ pef: 400, fvc, seconds: 5 }));
  const blows = [
    { pef: 430, fev1: 3, trace: small },
    { pef: 600, fev1: 4, trace: small, fault: 'cough' as const },
    { pef: 410, fev1: 3.1, trace: large },
  ];
  expect(bestValues(blows)).toEqual([
    { type: 'pef', value: 430, blows: [430, 410] },
    { type: 'fev1', value: 3.1, blows: [3.1, 3] },
  ]);
  expect(bestTrace(blows)).toBe(large);
  expect(blowsDisagree(blows)).toBe(false);
});

test.each([
  [{ pef: 440, fev1: 3.15 }, false],
  [{ pef: 441, fev1: 3 }, true],
  [{ pef: 400, fev1: 3.16 }, true],
])('%j beside 400 and 3.00 disagrees: %s', (other, disagrees) =>
  expect(blowsDisagree([{ pef: 400, fev1: 3 }, other])).toBe(disagrees),
);

test.each([
  [{ pef: 40, fev1: 0.5 }, false, { fault: 'tooLow' }],
  [{ pef: 40, fev1: 0.5 }, true, { pef: 40, fev1: 0.5 }],
  [{ pef: 60, fev1: 0.25 }, false, { pef: 60, fev1: undefined }],
  [{ pef: 950, fev1: 4 }, false, { fault: 'tooHigh' }],
  [{ fev1: 9 }, false, { fault: 'tooHigh' }],
  [{}, false, { fault: 'incomplete' }],
])('%j, child: %s, gives %j', (reported, isChild, blow) =>
  expect(judgeBlow(reported, isChild)).toMatchObject(blow),
);

test('a curve is stored at 100 Hz at most, and comes back within 0.005 L/s', () => {
  const trace = modelBlow({ pef: 400, fvc: 3, seconds: 5 });
  const { flows } = traceOf(curveOf(trace));
  expect(flows).toHaveLength(500);
  expect(Math.max(...flows.map((flow, index) => Math.abs(flow - trace.flows[index])))).toBeLessThanOrEqual(
    0.005,
  );
  const fast = curveOf({ interval: 0.001, flows: Array(25_000).fill(1) });
  expect(curveSchema.omit({ readingId: true }).parse(fast).samples).toHaveLength(2000);
});
