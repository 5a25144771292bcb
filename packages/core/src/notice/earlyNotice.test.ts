import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/dates';
import { createWording } from '../wording/wording';
import { describeComparison } from './describe';
import { earlyNotice } from './earlyNotice';

const today = '2027-01-31';
const quiet = { reliefPuffs: 0, daytime: 0, woke: false, limited: false };
const day = (daysAgo: number, { flow = 0, ...fields }) => ({
  date: addDays(today, -daysAgo),
  ...quiet,
  peakFlows: flow ? [{ value: flow }] : [],
  ...fields,
});
/** Four usual weeks, then the given days up to today. */
const diary = (usual, recent) => [
  ...Array.from({ length: 28 }, (_, index) => day(recent.length + index, usual)),
  ...recent.map((fields, index) => day(recent.length - 1 - index, fields)),
];
const thrice = (fields) => [fields, fields, fields];

function facts(days) {
  const notice = earlyNotice(days, today);
  const wording = createWording({ language: 'en', weightUnit: 'kg' });
  return notice.state === 'worse'
    ? notice.facts.map((fact) => describeComparison(fact, wording))
    : notice.state;
}

test('two signs together raise it for someone who never measures', () => {
  expect(facts(diary({}, [{}, { daytime: 1, woke: true }, { daytime: 2, woke: true }]))).toEqual([
    'Woken on 2 of 3 nights; before, on 0 of 28',
    'Symptoms on 2 of 3 days; before, on 0 of 28',
  ]);
});

test('the reliever alone raises it, and so does a fall in peak flow by a fifth', () => {
  expect(facts(diary({}, thrice({ reliefPuffs: 2 })))).toEqual(['Reliever: 2 puffs a day; usually 0']);
  expect(facts(diary({ flow: 450 }, thrice({ flow: 350 })))).toEqual([
    'Lowest peak flow about 350\u00a0L/min a day; usually 450',
  ]);
  expect(facts(diary({ flow: 450 }, thrice({ flow: 400 })))).toBe('nothingToSay');
});

test('a cough alone, or one rough day, does not', () => {
  expect(facts(diary({}, thrice({ daytime: 1 })))).toBe('nothingToSay');
  expect(facts(diary({}, [{}, {}, { daytime: 1, woke: true, reliefPuffs: 2 }]))).toBe('nothingToSay');
});

test('it does not vanish on a morning that has only just begun', () => {
  expect(facts(diary({}, [...thrice({ reliefPuffs: 2 }), { daytime: undefined }]))).toEqual([
    'Reliever: 2 puffs a day; usually 0',
  ]);
});

test('it says when it has too little to go on, and takes no gap for a good day', () => {
  expect(facts(diary({}, thrice({ reliefPuffs: 8 })).filter(({ date }) => date > addDays(today, -8)))).toBe(
    'tooLittle',
  );
  expect(facts(diary({}, thrice({})).filter(({ date }) => date < addDays(today, -3)))).toBe('tooLittle');
});

const anyDay = fc.record({
  reliefPuffs: fc.nat(12),
  daytime: fc.nat(3),
  woke: fc.boolean(),
  limited: fc.boolean(),
  flow: fc.integer({ min: 100, max: 700 }),
});

test('days like the usual ones never raise it, however bad those are', () => {
  fc.assert(fc.property(anyDay, (usual) => facts(diary(usual, thrice(usual))) === 'nothingToSay'));
});

test('making today worse never takes a notice away', () => {
  fc.assert(
    fc.property(anyDay, anyDay, anyDay, anyDay, (usual, first, second, last) => {
      fc.pre(Array.isArray(facts(diary(usual, [first, second, last]))));
      const worse = { ...last, reliefPuffs: last.reliefPuffs + 4, woke: true, flow: last.flow - 50 };
      expect(facts(diary(usual, [first, second, worse]))).toBeInstanceOf(Array);
    }),
  );
});
