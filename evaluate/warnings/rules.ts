import { diaryDays } from '@asthma-diary/core/history/days';
import { earlyNotice } from '@asthma-diary/core/notice/earlyNotice';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Rule } from './score';
import { dateOfDay } from './study';

export const appRule: Rule =
  ({ entries }) =>
  (day) => {
    const today = dateOfDay(day);
    return earlyNotice(diaryDays(entries.filter((entry) => dateOf(entry) <= today)), today).state === 'worse';
  };

/** The day's lowest peak flow is under 80 % of the stated best. */
export const plainRule: Rule =
  ({ entries, best = 0 }) =>
  (day) =>
    entries.some(
      (entry) => entry.kind === 'reading' && dateOf(entry) === dateOfDay(day) && entry.value < best * 0.8,
    );
