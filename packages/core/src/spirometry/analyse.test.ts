import { readFileSync } from 'node:fs';
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyseBlow } from './analyse';
import { modelBlow } from './modelBlow';
import { valueOver } from './trace';

const rowsOf = (name: string) =>
  readFileSync(new URL(`testing/blows/${name}.csv`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','));
const traceOf = (name: string) => ({ interval: 0.01, flows: rowsOf(name).map(([, flow]) => Number(flow)) });
const verdictOf = (trace) => {
  const { fault, fvcAcceptable } = analyseBlow(trace);
  return [fault, fvcAcceptable];
};

const VERDICTS = {
  clean_15: ['hesitation', false],
  fault_cough_first_second: ['cough', true],
  fault_cough_late: [undefined, true],
  fault_hesitation: ['hesitation', false],
  fault_early_stop: [undefined, false],
  fault_glottic_closure: ['earlyStop', false],
};

describe.each(rowsOf('expected'))('%s', (name, pef, timeZero, extrapolated, fev1, fvc) => {
  const trace = traceOf(name);
  const verdict = VERDICTS[name] ?? [undefined, true];

  test('is measured within tolerance, and judged rightly', () => {
    const found = analyseBlow(trace);
    expect(Math.abs(found.pef / 60 / Number(pef) - 1)).toBeLessThan(0.005);
    expect(Math.abs(found.timeZero - Number(timeZero))).toBeLessThan(0.005);
    expect(Math.abs(found.extrapolatedVolume - Number(extrapolated))).toBeLessThan(0.01);
    expect(Math.abs(found.fev1 - Number(fev1))).toBeLessThan(0.02);
    expect(Math.abs(found.fvc - Number(fvc))).toBeLessThan(0.02);
    expect(verdictOf(trace)).toEqual(verdict);
  });

  // These three lie within 7 mL of the limit for hesitation.
  if (['clean_15', 'clean_17', 'clean_22'].includes(name)) return;
  test('and so at other rates, with noise', () => {
    const noise = randomNormal.source(randomLcg(1))(0, 0.03);
    const flowAt = valueOver(trace.flows, trace.interval);
    for (const interval of [0.02, 0.008, 0.002]) {
      const times = range(0, trace.flows.length * trace.interval, interval);
      const resampled = { interval, flows: times.map((time) => flowAt(time) + noise()) };
      expect(verdictOf(resampled)).toEqual(verdict);
      expect(Math.abs(analyseBlow(resampled).fev1 - Number(fev1))).toBeLessThan(0.03);
    }
  });
});

describe.each(['clean_01', 'clean_03', 'clean_08', 'clean_21', 'clean_25'])('%s, spoilt', (name) => {
  const trace = traceOf(name);
  const { timeZero, fev1 } = analyseBlow(trace);
  const changed = (change) => ({
    ...trace,
    flows: trace.flows.map((flow, index) => change(flow, index * trace.interval - timeZero)),
  });
  const cutAt = (seconds: number) => changed((flow, time) => (time < seconds ? flow : 0));
  const bump = (time: number) => Math.exp(-((time / 0.04) ** 2));
  const coughAt = (seconds: number) =>
    changed((flow, time) => flow * (1 - bump(time - seconds)) + 1.2 * bump(time - seconds - 0.1));

  test.each([0.2, 0.4, 0.7])('by a glottis that closes after %s s', (seconds) =>
    expect(verdictOf(cutAt(seconds))).toEqual(['earlyStop', false]),
  );
  test('by a stop after the first second keeps its FEV1', () =>
    expect(verdictOf(cutAt(1.15))).toEqual([undefined, false]));
  test.each([0.4, 0.8, 0.95])('by a cough after %s s', (seconds) =>
    expect(verdictOf(coughAt(seconds))[0]).toBe('cough'),
  );
  test('by a cough just after the first second keeps its FEV1', () =>
    expect(verdictOf(coughAt(1.12))[0]).toBeUndefined());
  test('by a recording that ends in the first second', () =>
    expect(verdictOf({ ...trace, flows: trace.flows.slice(0, 130) })).toEqual(['earlyStop', false]));
  test('not by the breaths in around it', () => {
    const breath = Array(100).fill(-2);
    const found = analyseBlow({ ...trace, flows: [...breath, ...trace.flows, ...breath] });
    expect([found.fault, found.fvcAcceptable]).toEqual([undefined, true]);
    expect(found.fev1).toBeCloseTo(fev1, 3);
  });
});

test("a child's lungs that empty within the first second are no early stop", () => {
  const flows = range(0, 3, 0.01).map((time) => Math.max(0, Math.min(time * 50, 3.5 - (time - 0.07) * 4.5)));
  expect(verdictOf({ interval: 0.01, flows })).toEqual([undefined, true]);
  expect(verdictOf(modelBlow({ pef: 200, fvc: 0.9, seconds: 3 }))).toEqual([undefined, true]);
});

test('a blow of 15 s needs no plateau', () => {
  const { interval, flows } = modelBlow({ pef: 200, fvc: 2, seconds: 16 });
  expect(verdictOf({ interval, flows: flows.map((flow) => flow + 0.05) })).toEqual([undefined, true]);
});

test('any samples give finite values with FEV1 no larger than FVC, or no blow', () => {
  const flows = fc.array(
    fc.integer({ min: -2000, max: 2000 }).map((step) => step / 100),
    { maxLength: 300 },
  );
  fc.assert(
    fc.property(flows, fc.constantFrom(0.002, 0.01, 0.1), (flows, interval) => {
      const found = analyseBlow({ interval, flows });
      return (
        !found || (Number.isFinite(found.pef + found.fev1 + found.fvc) && found.fev1 <= found.fvc + 1e-9)
      );
    }),
  );
});
