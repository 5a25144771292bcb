/** What goes into the doctor's PDF. */

import type { Attack } from '../attacks/attack';
import type { EntryContext } from '../history/describe';
import type { Entry } from '../history/entry';
import type { MedicineAccount } from '../medicines/adherence';
import type { Person } from '../people/person';
import type { KeptDay } from '../pollen/keptDay';
import { readingTypes } from '../readings/measures';
import { addDays, type DateRange, dayCount, type LocalDate, lastDays, yearsBetween } from '../time/dates';
import type { ReportCurves } from './curves';

export const reportTopics = [...readingTypes, 'symptoms', 'medicines', 'attacks', 'pollen'] as const;
export type ReportTopic = (typeof reportTopics)[number];

export interface ReportChoice {
  range: DateRange;
  topics: ReportTopic[];
}

export interface ReportContent extends ReportChoice {
  person: Person;
  context: EntryContext;
  /** Oldest first, and only of the chosen topics: what was left out is in no figure either. */
  entries: Entry[];
  /** The same, for the period of equal length before. */
  entriesBefore: Entry[];
  /** Empty if medicines were left out. */
  medicines: MedicineAccount[];
  attacks: Attack[];
  pollen?: KeptDay[];
  curves?: ReportCurves;
  madeOn: LocalDate;
  isSample?: boolean;
}

export function topicOf(entry: Entry): ReportTopic {
  if (entry.kind === 'symptoms') return 'symptoms';
  if (entry.kind === 'attack') return 'attacks';
  return entry.kind === 'dose' || entry.kind === 'stockChange' ? 'medicines' : entry.type;
}

export const periodBefore = (range: DateRange): DateRange =>
  lastDays(dayCount(range), addDays(range.from, -1));

/** A range may run from a date to the same date a year later. */
export function rangeProblem({ from, to }: DateRange): 'reversed' | 'tooLong' | undefined {
  if (to < from) return 'reversed';
  return yearsBetween(from, addDays(to, -1)) >= 1 ? 'tooLong' : undefined;
}

/** The last 90 days. A younger diary gets its own length, at least a week, so that its chart fills the page. */
export function suggestedRange(today: LocalDate, firstDay?: LocalDate): DateRange {
  const kept = firstDay ? dayCount({ from: firstDay, to: today }) : Number.POSITIVE_INFINITY;
  return lastDays(Math.max(7, Math.min(90, kept)), today);
}
