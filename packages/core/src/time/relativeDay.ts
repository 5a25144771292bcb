import type { Wording } from '../wording/wording';
import { daysBetween, type LocalDate } from './dates';
import { dateOf, type Moment } from './moment';

export function describeDay(date: LocalDate, today: LocalDate, { t, format }: Wording): string {
  const daysAgo = daysBetween(date, today);
  if (daysAgo === 0) return t('common.today');
  if (daysAgo === 1) return t('common.yesterday');
  return format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'weekdayYear');
}

/** "Yesterday, 22:30" */
export const describeMoment = (moment: Moment, today: LocalDate, wording: Wording): string =>
  `${describeDay(dateOf(moment), today, wording)}, ${wording.format.time(moment)}`;
