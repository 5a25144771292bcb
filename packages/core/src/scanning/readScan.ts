/** Scans are judged by their text, since scanners misreport the type. Formats: securPharm's coding rules 2.03. */
import { dateOfWallTime, type LocalDate } from '../time/dates';
import { codeOfGtin, codeOfPpn, germanCode, type PackCode } from './packCode';

export interface ScannedPack {
  code: PackCode;
  expiry?: LocalDate;
}

const [GS, RS] = ['\x1d', '\x1e'];

/** A pack's code has under 150 characters. */
const MAX_LENGTH = 250;

/** YYMMDD. Day 00 means the end of the month. */
function expiryOf(digits = ''): LocalDate | undefined {
  const [year, month, day] = (digits.match(/^(\d\d)(0[1-9]|1[0-2])(\d\d)$/) ?? []).slice(1).map(Number);
  if (year === undefined || !month || day === undefined) return undefined;
  const lastDay = new Date(Date.UTC(2000 + year, month, 0)).getUTCDate();
  return day > lastDay ? undefined : dateOfWallTime(Date.UTC(2000 + year, month - 1, day || lastDay));
}

type Fields = Record<string, string | undefined>;

/** GTIN and dates have a fixed length. Batch, serial and national numbers (71x) run up to a separator. */
const GS1_FIELD = /^(?:(01)(\d{14})|(1[1-7])(\d{6})|(10|21|71\d)([!-~]{1,20}))/;
const MANDATORY = ['01', '10', '17', '21'];

/** Stops at the first field that it does not know. */
function separatedFields(text: string): Fields {
  const [whole, ...groups] = text.match(GS1_FIELD) ?? [];
  const [name, value] = groups.filter(Boolean);
  if (!whole || !name) return text.startsWith(GS) ? separatedFields(text.slice(1)) : {};
  return { ...separatedFields(text.slice(whole.length)), [name]: value };
}

/** Every way in which text without separators splits into the fields that an EU pack must have. */
function splittings(text: string, fields: Fields): Fields[] {
  if (!text) return MANDATORY.every((name) => fields[name]) ? [fields] : [];
  const [, ...groups] = text.match(GS1_FIELD) ?? [];
  const [name, longest] = groups.filter(Boolean);
  if (!name || !longest || fields[name] || !(MANDATORY.includes(name) || name === '710')) return [];
  if (name === '17' && !expiryOf(longest)) return [];
  const lengths =
    name === '01' || name === '17' ? [longest.length] : [...longest].map((_, index) => index + 1);
  return lengths.flatMap((length) =>
    splittings(text.slice(name.length + length), { ...fields, [name]: longest.slice(0, length) }),
  );
}

/** Without separators, a field after the first of varying length counts only if every splitting agrees on it. */
function gs1Fields(text: string): Fields {
  if (text.includes(GS)) return separatedFields(text);
  const certain = separatedFields(text.match(/^(01\d{14}|1[1-7]\d{6})*/)?.[0] ?? '');
  const [first, ...others] = splittings(text, {});
  const agreed = Object.entries(first ?? {}).filter(([name, value]) =>
    others.every((other) => other[name] === value),
  );
  return { ...Object.fromEntries(agreed), ...certain };
}

function readGs1(text: string): Partial<ScannedPack> {
  const { '01': gtin, 17: expiry, 710: pzn } = gs1Fields(text);
  const code = gtin ? codeOfGtin(gtin) : undefined;
  // A pack for several markets has a foreign GTIN, and its PZN beside it.
  return { code: code && ((pzn && germanCode(pzn)) || code), expiry: expiryOf(expiry) };
}

function readIfa(text: string): Partial<ScannedPack> {
  const fields = text
    .replace(/^\[\)>\W?06/, '')
    .replaceAll(RS, GS)
    .split(GS);
  const field = (pattern: RegExp) => fields.map((each) => each.match(pattern)?.[1]).find(Boolean);
  const [ppn, gtin] = [field(/^9N(11\d{10})/), field(/^8P(\d{14})/)];
  return {
    code: ppn ? codeOfPpn(ppn) : gtin ? codeOfGtin(gtin) : undefined,
    expiry: expiryOf(field(/^D(\d{6})$/)),
  };
}

function readAny(text: string): Partial<ScannedPack> {
  if (/^-\d{7,8}$/.test(text)) return { code: germanCode(text.slice(1)) };
  // Phones leave out an EAN's leading zero.
  if (/^\d{12,14}$/.test(text)) return { code: codeOfGtin(text) };
  return text.startsWith('[)>') ? readIfa(text) : readGs1(text);
}

/** Undefined for anything else, and where a check digit is wrong. */
export function readScan(scanned: string): ScannedPack | undefined {
  if (scanned.length > MAX_LENGTH) return undefined;
  // Scanners may put the symbol's type and a separator first, or write a field's number in brackets.
  const text = scanned
    .trim()
    .replace(/^\][A-Za-z]\d/, '')
    .replace(/\((\d{2,3})\)/g, `${GS}$1`);
  const { code, expiry } = readAny(text.startsWith(GS) ? text.slice(1) : text);
  return code && { code, expiry };
}
