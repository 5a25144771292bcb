import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWording } from '../wording/wording';
import { bundledByCode, bundledRows } from './bundled';
import { typedCode } from './productCode';
import { searchBundled } from './search';

const wording = createWording({ language: 'de', weightUnit: 'kg' });
const found = (query: string) =>
  searchBundled(query, wording).map(({ name, strength }) => `${name} ${strength}`);

test('the table has at least 150 products, and each code passes its check digit and names one of them', () => {
  expect(new Set(bundledRows.map(({ name, strength }) => name + strength)).size).toBeGreaterThanOrEqual(150);
  const codes = bundledRows.flatMap((row) => row.codes);
  expect(codes.filter((code) => typedCode(code.slice(2))?.country !== code.slice(0, 2))).toEqual([]);
  expect(new Set(codes).size).toBe(codes.length);
});

test.each([
  ['FOSTER 100', 'Foster 100/6 µg'],
  ['symbicort 160/4,5', 'Symbicort Turbohaler 160/4,5 µg'],
  ['simbicort', 'Symbicort Turbohaler 160/4,5 µg'],
  ['salbutamoll', 'Sultanol Dosier-Aerosol 100 µg'],
  ['móntelucast', 'Singulair 10 mg'],
  ['gräserpollen', 'Grazax 75000 SQ-T'],
  ['graeserpollen', 'Grazax 75000 SQ-T'],
  ['mepolizumab', 'Nucala 100 mg'],
])('"%s" finds %s', (query, product) => expect(found(query)).toContain(product));

test('a strength is never guessed at', () => expect(found('foster 300')).toEqual([]));

test('a code belongs to its country', () => {
  expect(bundledByCode({ country: 'DE', code: '00013474' }, wording)?.name).toBe('Serevent Diskus');
  expect(bundledByCode({ country: 'AT', code: '0013474' }, wording)).toBeUndefined();
});

test('every product is found by its name, and no query throws', () => {
  expect(bundledRows.filter(({ name }) => !found(name).some((product) => product.startsWith(name)))).toEqual(
    [],
  );
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (query) => Array.isArray(found(query))),
  );
});
