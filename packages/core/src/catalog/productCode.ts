/** Germany and Austria assign their PZNs independently, so a code means nothing without its country. */
import { z } from 'zod';

export const countries = ['DE', 'AT'] as const;
export type Country = (typeof countries)[number];

export const CODE_LENGTH: Record<Country, number> = { DE: 8, AT: 7 };

/** The digits weighted 1 to 7, modulo 11. Seven-digit codes are checked as if they began with a 0. */
export function isValidCode(country: Country, code: string): boolean {
  if (code.length !== CODE_LENGTH[country] || !/^\d+$/.test(code)) return false;
  const digits = [...code.padStart(8, '0')].map(Number);
  const checkDigit = digits.pop();
  return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % 11 === checkDigit;
}

export const productCodeSchema = z
  .object({ country: z.enum(countries), code: z.string().max(CODE_LENGTH.DE) })
  .refine(({ country, code }) => isValidCode(country, code), { path: ['code'], error: 'not a valid PZN' });

export type ProductCode = z.infer<typeof productCodeSchema>;

/** The code that a query such as "PZN 01417699" spells, if any. Its length tells the country. */
export function typedCode(query: string): ProductCode | undefined {
  const code = query.replace(/pzn|[\s:-]/gi, '');
  const country = countries.find((each) => isValidCode(each, code));
  return country && { country, code };
}
