/** Turns what someone typed into a value, or names what is wrong with it. */
import type { Wording } from '../wording/wording';
import { type DisplayUnit, roundTo, type ValueRange } from './measures';

/** Point and comma both mark decimals, in every language. Undefined for anything but a plain number. */
export function parseDecimal(typed: string): number | undefined {
  const text = typed.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : undefined;
}

export type ValueProblem =
  | { problem: 'empty' | 'notANumber' }
  /** `range` is in the display unit; `value` in the stored one. */
  | { problem: 'tooLow' | 'tooHigh'; value: number; range: ValueRange };

export type TypedValue = { problem?: undefined; value: number } | ValueProblem;

/** The widest range in the display unit whose ends are still accepted. */
function displayedRange({ min, max }: ValueRange, unit: DisplayUnit): ValueRange {
  const step = 10 ** -unit.decimals;
  const low = unit.fromStored(min);
  const high = unit.fromStored(max);
  return {
    min: unit.toStored(low) < min ? roundTo(low + step, unit.decimals) : low,
    max: unit.toStored(high) > max ? roundTo(high - step, unit.decimals) : high,
  };
}

/** For numbers that are typed as they are stored: a height, a percentage, a count. */
export const plainUnit = (symbol: string, decimals = 0): DisplayUnit => ({
  symbol,
  decimals,
  fromStored: (value) => value,
  toStored: (value) => roundTo(value, decimals),
});

export function readTypedValue(typed: string, accepted: ValueRange, unit: DisplayUnit): TypedValue {
  if (typed.trim() === '') return { problem: 'empty' };
  const number = parseDecimal(typed);
  if (number === undefined) return { problem: 'notANumber' };
  const range = displayedRange(accepted, unit);
  const value = unit.toStored(number);
  if (number < range.min) return { problem: 'tooLow', value, range };
  if (number > range.max) return { problem: 'tooHigh', value, range };
  return { value };
}

/** The stored value of a field that has passed its check. Undefined if it was left empty. */
export function typedNumber(typed: string, unit: DisplayUnit): number | undefined {
  const number = parseDecimal(typed);
  return number === undefined ? undefined : unit.toStored(number);
}

export function describeValueProblem(read: ValueProblem, unit: DisplayUnit, { t, format }: Wording): string {
  if (!('range' in read)) return t(`common.problem.${read.problem}`);
  const max = format.withUnit(format.number(read.range.max), unit.symbol).trim();
  return t('common.problem.range', { min: format.number(read.range.min), max });
}
