/** Numbers and their units, as people and apps write them. */
import { DOSE_AMOUNT } from '@asthma-diary/core/doses/dose';
import {
  displayUnitOf,
  KG_PER_LB,
  measures,
  type ReadingType,
  rangeOf,
  roundTo,
} from '@asthma-diary/core/readings/measures';
import { parseDecimal } from '@asthma-diary/core/readings/typedValue';
import type { Fault } from './outcome';

export type Quantity = ReadingType | 'puffs';

/** How much of the stored unit each one is. The first is the stored one. */
const factors: Record<Quantity, Record<string, number>> = {
  pef: { 'L/min': 1, 'L/s': 60, 'mL/s': 0.06 },
  fev1: { L: 1, mL: 0.001 },
  weight: { kg: 1, lb: KG_PER_LB, st: 14 * KG_PER_LB, g: 0.001 },
  spo2: { '%': 1 },
  puffs: { puffs: 1 },
};

const spellings: Record<string, RegExp> = {
  'L/min': /^(l|lit(er|re)s?)(\/|per|pro|\.)?min(ute)?$|^l\/?p?m$/,
  'L/s': /^(l|lit(er|re)s?)(\/|per|pro)s(e[ck])?$/,
  'mL/s': /^ml\/s$/,
  L: /^(l|lit(er|re)s?)$/,
  mL: /^ml$/,
  kg: /^(kgs?|kilo(gramm?)?s?)$/,
  lb: /^(lbs?|pounds?)$/,
  st: /^(st|stones?)$/,
  g: /^(g|gramm?s?)$/,
  '%': /^(%|percent|prozent)$/,
  puffs: /^(puffs?|hub|hübe|count|x|×)$/,
};

export const isQuantity = (name: string): name is Quantity => Object.hasOwn(factors, name);

export const unitsOf = (quantity: Quantity): string[] => Object.keys(factors[quantity]);

export function unitNamed(quantity: Quantity, text: string): string | undefined {
  const plain = text.toLowerCase().replace(/\s|\.$/g, '');
  return unitsOf(quantity).find((unit) => spellings[unit]?.test(plain));
}

/** What people put in a cell that has no value. None of them is 0. */
const isBlank = (text: string): boolean =>
  /^([-–—_/?.]*|#?n\.?\/?[av]\.?|k\.? ?a\.?|nan|null|nil)$/i.test(text);

/** Only a note is longer. The cut keeps the patterns here quick, and its mark keeps the rest from passing for a value. */
const MAX_CELL_LENGTH = 150;

/** Empty for a blank cell. */
export function contentOfCell(cell = ''): string {
  if (cell.length > MAX_CELL_LENGTH) return `${cell.slice(0, MAX_CELL_LENGTH)}…`;
  return cell && isBlank(cell) ? '' : cell;
}

/** Writes out "4.2E+02" and "7.0", and the full-width digits of Asian keyboards. Other text stays as it is. */
export function plainNumber(text: string): string {
  const ascii = /[０-９]/.test(text) ? text.normalize('NFKC') : text;
  return /^\d+([.,]\d+)?e[+-]?\d\d?$|^\d+[.,]00?$/i.test(ascii)
    ? String(Number(ascii.replace(',', '.')))
    : ascii;
}

/** The leading number of a text, and what follows it. */
export function splitNumber(text: string): { digits: string; rest: string } {
  const [, digits = '', rest = text] =
    /^\+?(\d{1,3}[ \u00a0\u202f'’]\d{3}\b|[\d.,]+)\s*(.*)$/s.exec(plainNumber(text)) ?? [];
  return { digits, rest };
}

const STONES_AND_POUNDS = /^(\d+) ?st(?:one)? ?([\d.]+) ?(?:lbs?)?$/i;

function amountOf(quantity: Quantity, text: string, columnUnit?: string) {
  const stones = quantity === 'weight' && STONES_AND_POUNDS.exec(text);
  if (stones) return { number: Number(stones[1]) * 14 + Number(stones[2]), unit: 'lb' };
  const { digits, rest } = splitNumber(text);
  const unit = rest ? unitNamed(quantity, rest) : (columnUnit ?? unitsOf(quantity)[0]);
  // Nobody measures thousandths of a millilitre or a gram, so there the mark groups thousands.
  const isGrouped = /^(mL|g)/.test(unit ?? '') && /^\d{1,3}\D\d{3}$/.test(digits);
  return { number: parseDecimal(isGrouped ? digits.replace(/\D/, '') : digits), unit };
}

/** In the stored unit, rounded as a typed value is. A unit beside the number beats the column's. */
export function readValue(quantity: Quantity, text: string, columnUnit?: string): number | Fault {
  const { number, unit } = amountOf(quantity, text, columnUnit);
  if (number === undefined || !unit || Number.isNaN(number)) return { reason: 'notANumber', text };
  if (quantity === 'puffs') return number;
  if (unit === 'lb') return displayUnitOf('weight', 'lb').toStored(number);
  // HealthKit, and a cell formatted as a percentage, hold 96 % as 0.96.
  const factor = quantity === 'spo2' && number <= 1 ? 100 : (factors[quantity][unit] ?? 1);
  return roundTo(number * factor, measures[quantity].decimals);
}

export function rangeFault(
  quantity: Quantity,
  value: number,
  text: string,
  isChild: boolean,
): Fault | undefined {
  const isPuffs = quantity === 'puffs';
  const range = isPuffs ? DOSE_AMOUNT : rangeOf(quantity, isChild);
  if (value < range.min || value > range.max)
    return { reason: 'outOfRange', text, range, unit: isPuffs ? '' : measures[quantity].unit };
  return isPuffs && !Number.isInteger(value * 2) ? { reason: 'notANumber', text } : undefined;
}

/** "380/400/390" in one cell. */
export const splitBlows = (text: string): string[] => text.split(/(?<=\d) ?(?:[/|;]|, ) ?(?=\d)/, 10);
