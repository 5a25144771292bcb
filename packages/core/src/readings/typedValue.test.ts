import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWording } from '../wording/wording';
import { displayUnitOf, type ReadingType, rangeOf, readingTypes, weightUnits } from './measures';
import { readingSchema } from './reading';
import { describeValueProblem, parseDecimal, readTypedValue } from './typedValue';

const read = (type: ReadingType, typed: string, child = false) =>
  readTypedValue(typed, rangeOf(type, child), displayUnitOf(type, 'kg'));

test.each(['72,5', '72.5', ' 72.5 ', '72,50', '072.5'])('"%s" is 72.5', (typed) => {
  expect(read('weight', typed)).toEqual({ value: 72.5 });
});

test.each(['0,5', '0.5', '.5', ',5'])('"%s" is a half', (typed) => expect(parseDecimal(typed)).toBe(0.5));

test.each(['4 20', '1e2', '0x50', '-420', '1,2,3', '1.000,5', 'Infinity', '.', '42o'])(
  '"%s" is no number',
  (typed) => {
    expect(read('pef', typed)).toEqual({ problem: 'notANumber' });
  },
);

test.each([
  ['pef', '50', '900', '49', '901'],
  ['fev1', '0.3', '8', '0.29', '8.01'],
  ['weight', '20', '300', '19.9', '300.1'],
  ['spo2', '70', '100', '69', '105'],
] as const)('%s is accepted from %s to %s', (type, min, max, below, above) => {
  expect([min, max, below, above].map((typed) => read(type, typed).problem)).toEqual([
    undefined,
    undefined,
    'tooLow',
    'tooHigh',
  ]);
});

test('a child may have lower values', () => {
  expect([read('pef', '30', true), read('fev1', '0,2', true), read('weight', '5', true)]).toEqual([
    { value: 30 },
    { value: 0.2 },
    { value: 5 },
  ]);
  expect(read('pef', '29', true).problem).toBe('tooLow');
});

test('a refusal names the range in the unit and language that was typed in', () => {
  const pounds = displayUnitOf('weight', 'lb');
  const refused = readTypedValue('700', rangeOf('weight', false), pounds);
  const wording = createWording({ language: 'de', weightUnit: 'lb' });
  expect(refused.problem && describeValueProblem(refused, pounds, wording)).toBe(
    'Geben Sie einen Wert zwischen 44,1 und 661,3\u00a0lb ein.',
  );
});

test('whatever a form accepts can be stored, and shows again as it was typed', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...readingTypes),
      fc.constantFrom(...weightUnits),
      fc.boolean(),
      fc.nat(7000),
      (type, weightUnit, child, digits) => {
        const unit = displayUnitOf(type, weightUnit);
        const typed = ((digits % (type === 'weight' ? 7000 : 1000)) / 10 ** unit.decimals).toFixed(
          unit.decimals,
        );
        const result = readTypedValue(typed, rangeOf(type, child), unit);
        fc.pre(!result.problem);
        if (result.problem) return;
        readingSchema.parse({ type, value: result.value, source: 'manual', at: 0, offset: 0 });
        expect(createWording({ language: 'en', weightUnit }).format.value(type, result.value)).toBe(typed);
      },
    ),
  );
});
