/** Calendar days as `YYYY-MM-DD`. They belong to no time zone, so the arithmetic runs in UTC. */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type LocalDate = string;

/** Includes both days. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Wall time: what a clock on the wall shows, as milliseconds, read as if it were UTC. */
export const startOfDate = (date: LocalDate): number => Date.parse(date);

export const dateOfWallTime = (wallTime: number): LocalDate => new Date(wallTime).toISOString().slice(0, 10);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  dateOfWallTime(startOfDate(date) + days * DAY);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  (startOfDate(to) - startOfDate(from)) / DAY;

export const dayCount = (range: DateRange): number => daysBetween(range.from, range.to) + 1;

export const lastDays = (days: number, to: LocalDate): DateRange => ({ from: addDays(to, 1 - days), to });

export const datesIn = (range: DateRange): LocalDate[] =>
  Array.from({ length: dayCount(range) }, (_, day) => addDays(range.from, day));

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

/** Completed years. Someone born on 29 February turns a year older on 1 March. */
export function yearsBetween(from: LocalDate, to: LocalDate): number {
  const years = Number(to.slice(0, 4)) - Number(from.slice(0, 4));
  return to.slice(5) < from.slice(5) ? years - 1 : years;
}
