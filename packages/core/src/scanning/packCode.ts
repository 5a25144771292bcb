/** What a pack's code names: a PZN or, where it holds none, the maker's GTIN. Each has its check digit. */
import { z } from 'zod';
import { isValidCode, type ProductCode, productCodeSchema } from '../catalog/productCode';

export const packCodeSchema = z.union([productCodeSchema, z.object({ gtin: z.string().regex(/^\d{14}$/) })]);

export type PackCode = z.infer<typeof packCodeSchema>;

const keyOf = (code: PackCode) => ('gtin' in code ? code.gtin : code.country + code.code);

export const isSameCode = (a: PackCode, b: PackCode): boolean => keyOf(a) === keyOf(b);

/** The retired seven-digit form is the same number with a leading zero. */
export function germanCode(digits: string): ProductCode | undefined {
  const code = digits.padStart(8, '0');
  return isValidCode('DE', code) ? { country: 'DE', code } : undefined;
}

/** Austria's EAN leaves out the PZN's own check digit. */
function austrianCode(firstSix: string): ProductCode | undefined {
  const code = [...'0123456789'].map((digit) => firstSix + digit).find((each) => isValidCode('AT', each));
  return code ? { country: 'AT', code } : undefined;
}

/** Weighted 3, 1, 3, … from the left, all 14 digits sum to a multiple of 10. */
export function codeOfGtin(digits: string): PackCode | undefined {
  const gtin = digits.padStart(14, '0');
  if ([...gtin].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 1 : 3), 0) % 10 !== 0)
    return undefined;
  if (gtin.startsWith('04150')) return germanCode(gtin.slice(5, 13));
  if (gtin.startsWith('0908888')) return austrianCode(gtin.slice(7, 13));
  return { gtin };
}

/** `11`, the PZN, and the first ten characters' ASCII codes weighted 2 to 11, modulo 97. */
export function codeOfPpn(ppn: string): PackCode | undefined {
  const sum = [...ppn.slice(0, 10)].reduce(
    (total, digit, index) => total + digit.charCodeAt(0) * (index + 2),
    0,
  );
  return sum % 97 === Number(ppn.slice(10)) ? germanCode(ppn.slice(2, 10)) : undefined;
}
