/** Numbers and times as the person reads them, the same on screen and in the PDF. */

import { displayUnitOf, type ReadingType, type WeightUnit } from '../readings/measures';
import { type DateRange, type LocalDate, startOfDate } from '../time/dates';
import { type ClockTime, type Moment, wallTimeOf } from '../time/moment';
import { once } from './once';
import type { Translate } from './translate';

const dateStyles = {
  /** 6 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 6 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed 6 Jan */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wed 6 Jan 2027 */
  weekdayYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday 6 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Jan */
  month: { month: 'short' },
  /** Wed */
  day: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

/** Keeps a number and its unit on one line. */
export const NO_BREAK_SPACE = '\u00a0';

export function createFormat(t: Translate, locale: string, weightUnit: WeightUnit) {
  // Intl's formatters are slow to make and quick to use.
  // Wall times are formatted as UTC, so the device's present time zone never shifts them.
  const dates = once(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone: 'UTC' }),
  );
  const clock = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
  const numbers = once(
    (decimals: number | undefined) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: decimals ?? 2,
        useGrouping: false,
      }),
  );

  /** Without `decimals`: as many as the value needs, up to two. */
  const number = (value: number, decimals?: number): string => numbers(decimals).format(value);
  const withUnit = (text: string, symbol: string): string => `${text}${NO_BREAK_SPACE}${symbol}`;
  const unitOf = (type: ReadingType) => displayUnitOf(type, weightUnit);
  const date = (day: LocalDate, style: DateStyle = 'medium'): string => dates(style).format(startOfDate(day));

  function value(type: ReadingType, stored: number): string {
    const unit = unitOf(type);
    return number(unit.fromStored(stored), unit.decimals);
  }

  return {
    number,
    withUnit,
    unitOf,
    date,
    value,
    measurement: (type: ReadingType, stored: number): string =>
      withUnit(value(type, stored), unitOf(type).symbol),
    percent: (percent: number): string => withUnit(number(percent), '%'),
    range: ({ from, to }: DateRange): string => `${date(from)} – ${date(to)}`,
    clockTime: (time: ClockTime): string => clock.format(Date.parse(`1970-01-01T${time}:00Z`)),
    /** The clock time, or as much of it as is known. */
    time: (moment: Moment): string =>
      moment.precision ? t(`common.precision.${moment.precision}`) : clock.format(wallTimeOf(moment)),
  };
}

export type Format = ReturnType<typeof createFormat>;
