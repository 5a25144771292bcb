/** An entry keeps its instant and its UTC offset, so it reads the same wherever it is looked at. */
import { z } from 'zod';
import { DAY, dateOfWallTime, HOUR, type LocalDate, MINUTE, startOfDate } from './dates';

export const localDateSchema = z.iso.date();

/** `HH:mm`, 24 hours. */
export type ClockTime = string;
export const clockTimeSchema = z.iso.time({ precision: -1 });

export const instantSchema = z
  .int()
  .min(Date.UTC(1900, 0, 1))
  .max(Date.UTC(2200, 0, 1));

export const momentFields = {
  /** Milliseconds since 1970. */
  at: instantSchema,
  /** Minutes east of UTC. */
  offset: z
    .int()
    .min(-14 * 60)
    .max(14 * 60),
  /** Set when the clock time is not known. `at` then only orders the entry within its day. */
  precision: z.enum(['day', 'morning', 'evening']).optional(),
};

export type Moment = z.infer<z.ZodObject<typeof momentFields>>;

/** The instant in this device's time zone. */
export const momentAt = (at: number): Moment => ({
  at,
  // `|| 0` turns UTC's -0 into 0, which is what it becomes once stored.
  offset: -Math.round(new Date(at).getTimezoneOffset()) || 0,
});

/** That wall-clock time in this device's time zone. A time that a clock change skips moves forward. */
export const momentOn = (date: LocalDate, time: ClockTime): Moment =>
  momentAt(new Date(`${date}T${time}:00`).getTime());

/** Just the time of a record. `precision` is always present, so spreading it clears an older one. */
export const momentOf = ({ at, offset, precision }: Moment): Moment => ({ at, offset, precision });

export const wallTimeOf = (moment: Moment): number => moment.at + moment.offset * MINUTE;

export const dateOf = (moment: Moment): LocalDate => dateOfWallTime(wallTimeOf(moment));

export const clockTimeOf = (moment: Moment): ClockTime =>
  new Date(wallTimeOf(moment)).toISOString().slice(11, 16);

/** The device's date at that instant. */
export const todayAt = (now: number): LocalDate => dateOf(momentAt(now));

/** Morning ends at noon. Undefined when only the day is known. */
export function partOfDay(moment: Moment): 'morning' | 'evening' | undefined {
  if (moment.precision) return moment.precision === 'day' ? undefined : moment.precision;
  return ((wallTimeOf(moment) % DAY) + DAY) % DAY < 12 * HOUR ? 'morning' : 'evening';
}

/** Corrects an entry's wall-clock time. One made abroad stays in the time zone it was made in. */
export function moveTo(moment: Moment, date: LocalDate, time: ClockTime): Moment {
  if (!isAbroad(moment)) return momentOn(date, time);
  return { at: wallTimeOn(date, time) - moment.offset * MINUTE, offset: moment.offset };
}

/** An entry that knows only its day, or a part of it, is in the future only if that day is. */
export const isFuture = (moment: Moment, now: number): boolean =>
  moment.precision ? startOfDate(dateOf(moment)) > now + moment.offset * MINUTE : moment.at > now;

/** Made in another time zone than the one that the phone is in now. */
export const isAbroad = (moment: Moment): boolean => momentAt(moment.at).offset !== moment.offset;

export const wallTimeOn = (date: LocalDate, time: ClockTime): number => Date.parse(`${date}T${time}:00Z`);

/** 1 is Monday. */
export const weekdaysSchema = z.array(z.int().min(1).max(7)).min(1).max(7);
