/** The date and time fields of a form. */
import {
  type ClockTime,
  clockTimeOf,
  dateOf,
  instantSchema,
  isFuture,
  type Moment,
  momentAt,
  momentOf,
  momentOn,
  moveTo,
} from './moment';

export interface TypedMoment {
  date: string;
  /** Empty for an entry whose clock time is not known. */
  time: ClockTime;
}

export const typedMomentOf = (moment: Moment): TypedMoment => ({
  date: dateOf(moment),
  time: moment.precision ? '' : clockTimeOf(moment),
});

/** Untouched fields (`null`) mean the entry's own time, or now for a new one. */
export function resolveMoment(typed: TypedMoment | null, original: Moment | undefined, now: number): Moment {
  if (!typed) return momentOf(original ?? momentAt(now));
  if (!original) return momentOf(momentOn(typed.date, typed.time));
  if (!typed.time && original.precision) {
    return { ...moveTo(original, typed.date, clockTimeOf(original)), precision: original.precision };
  }
  return momentOf(moveTo(original, typed.date, typed.time));
}

export function momentProblem(
  typed: TypedMoment,
  original: Moment | undefined,
  now: number,
): 'dateAndTime' | 'future' | undefined {
  if (!typed.date || !(typed.time || original?.precision)) return 'dateAndTime';
  const moment = resolveMoment(typed, original, now);
  if (isFuture(moment, now)) return 'future';
  return instantSchema.safeParse(moment.at).success ? undefined : 'dateAndTime';
}

/** When a personal best or limit dated `date` takes effect. Dated today, it spares today's earlier readings. */
export function effectiveFrom(date: string, original: Moment | undefined, now: number): Moment {
  const unchanged = original ?? momentAt(now);
  return momentOf(date === dateOf(unchanged) ? unchanged : momentOn(date, '00:00'));
}
