/** Which of a file's entries the person wants. */

import type { Entry } from '@asthma-diary/core/history/entry';
import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import { type ReportTopic, topicOf } from '@asthma-diary/core/report/content';
import { dateOf } from '@asthma-diary/core/time/moment';
import { groups, least } from 'd3-array';

/** A topic follows from kind and type alone, so the entry needs no id yet. */
export const topicOfImported = (entry: ImportedEntry): ReportTopic => topicOf(entry as Entry);

/** More than anyone measures by hand, even on a bad day. */
const MANY_A_DAY = 12;

const oxygenByDay = (entries: ImportedEntry[]) =>
  groups(
    entries.flatMap((entry) => (entry.kind === 'reading' && entry.type === 'spo2' ? entry : [])),
    dateOf,
  ).map(([, readings]) => readings);

export const hasOxygenFromWatch = (entries: ImportedEntry[]): boolean =>
  oxygenByDay(entries).some((day) => day.length > MANY_A_DAY);

/** A watch's samples would bury the other entries in the history and the PDF. */
export function withLowestOxygen(entries: ImportedEntry[]): ImportedEntry[] {
  const lowest = new Set(oxygenByDay(entries).map((day) => least(day, ({ value }) => value)));
  return entries.filter((entry) => entry.kind !== 'reading' || entry.type !== 'spo2' || lowest.has(entry));
}
