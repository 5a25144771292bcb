import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packCodeSchema } from './packCode';
import { readScan } from './readScan';
import samples from './testing/barcodes.json';

const GS = '\x1d';
const GTIN = '0104150138327077';

test.each(samples)('reads $country $code (%#)', ({ raw, country, code, expiry }) => {
  const pack = { code: { country, code }, expiry: expiry === '2021-06' ? '2021-06-30' : expiry };
  for (const prefix of ['', ']d2', GS]) expect(readScan(prefix + raw)).toEqual(pack);
});

test('fields come in any order, in brackets too', () => {
  for (const text of [
    `17280200${GTIN}10AB`,
    `10AB${GS}17280200${GTIN}`,
    '(01)04150138327077(10)AB(17)280200',
  ])
    expect(readScan(text)).toEqual({ code: { country: 'DE', code: '13832707' }, expiry: '2028-02-29' });
});

test('a maker’s own GTIN is kept as it is, and other codes are none of ours', () => {
  expect(readScan('4006381333931')).toEqual({ code: { gtin: '04006381333931' } });
  for (const text of ['', 'https://example.org', '09303630', `${GTIN}${'1'.repeat(999)}`])
    expect(readScan(text)).toBeUndefined();
});

test('an EAN is the same code without its leading zero', () => {
  for (const text of ['0036000291452', '036000291452'])
    expect(readScan(text)).toEqual({ code: { gtin: '00036000291452' } });
});

test('an impossible or uncertain expiry is left out', () => {
  for (const rest of ['17270231', '17271301', '21A1727013110B1728010110C', `21A172701311099${GS}`])
    expect(readScan(GTIN + rest)).toEqual({ code: { country: 'DE', code: '13832707' } });
});

test('one misread digit never gives a code', () => {
  const codes = ['-09303630', '9088882444236', GTIN, '[)>\x1e06\x1d9N110375286414'];
  fc.assert(
    fc.property(
      fc.constantFrom(...codes),
      fc.integer({ min: 1, max: 8 }),
      fc.integer({ min: 1, max: 9 }),
      (text, back, step) => {
        const at = text.length - back;
        expect(
          readScan(text.slice(0, at) + ((Number(text[at]) + step) % 10) + text.slice(at + 1)),
        ).toBeUndefined();
      },
    ),
  );
});

test('with its separators lost, a code gives its true expiry or none', () => {
  const varying = fc.stringMatching(/^[0127]{1,20}$/);
  fc.assert(
    fc.property(
      varying,
      varying,
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      (batch, serial, order) => {
        const fields = [`10${batch}`, `21${serial}`, '17271120'];
        const pack = readScan(GTIN + order.map((index) => fields[index]).join(''));
        expect(pack.code).toEqual({ country: 'DE', code: '13832707' });
        expect(pack.expiry ?? '2027-11-20').toBe('2027-11-20');
      },
    ),
  );
});

test('any text gives a valid code or nothing', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom(GS, GTIN, '[)>', '9N', '8P', '17', '710', '10', '-'),
    fc.nat().map(String),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(packCodeSchema.optional().safeParse(readScan(pieces.join(''))?.code).success).toBe(true);
    }),
  );
});
