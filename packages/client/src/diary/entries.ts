import type { EntryContext } from '@asthma-diary/core/history/describe';
import { type Entry, entryKinds, isShown } from '@asthma-diary/core/history/entry';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { addDays, type DateRange, dateOfWallTime, type LocalDate } from '@asthma-diary/core/time/dates';
import { dateOf, wallTimeOf } from '@asthma-diary/core/time/moment';
import { together } from '../store/batch';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

export interface StoredZones {
  bests: DiaryRecord<'personalBest'>[];
  limits: DiaryRecord<'zoneLimits'>[];
}

export const loadZones = (reader: Reader, personId: string): Promise<StoredZones> =>
  together({
    bests: reader.list('personalBest', { personId }),
    limits: reader.list('zoneLimits', { personId }),
  });

export const loadEntryContext = (reader: Reader, personId: string): Promise<EntryContext> =>
  together({ zones: loadZones(reader, personId), medicines: reader.list('medicine', { personId }) });

/** Everything recorded on those days, oldest first. */
export async function loadEntries(
  reader: Reader,
  personId: string,
  range: Partial<DateRange>,
): Promise<Entry[]> {
  const byKind = await Promise.all(entryKinds.map((kind) => reader.list(kind, { personId, range })));
  return (byKind.flat() as Entry[]).filter(isShown).sort((a, b) => wallTimeOf(a) - wallTimeOf(b));
}

/** The day of the person's oldest entry. */
export async function loadFirstDay(reader: Reader, personId: string): Promise<LocalDate | undefined> {
  const oldest =
    'SELECT json_quote(min(time)) FROM records WHERE body IS NOT NULL AND kind = ? AND person_id = ?';
  const times = await Promise.all(
    entryKinds.map((kind) => reader.json<number | null>(oldest, [kind, personId])),
  );
  const known = times.filter((time) => typeof time === 'number');
  return known.length > 0 ? dateOfWallTime(Math.min(...known)) : undefined;
}

export interface HistoryPage {
  /** Newest first. */
  entries: Entry[];
  /** The last day of the next page, if there may be one. */
  continuesAt?: LocalDate;
}

const ENTRIES_PER_PAGE = 60;

/** Whole days, back from `to`, so that a page never splits one and gaps of any length cost nothing. */
export async function loadHistoryPage(
  reader: Reader,
  personId: string,
  to?: LocalDate,
): Promise<HistoryPage> {
  const selection = { personId, range: { to }, newest: ENTRIES_PER_PAGE };
  const newest = (
    await Promise.all(entryKinds.map((kind) => reader.list(kind, selection)))
  ).flat() as Entry[];
  const last = newest.sort((a, b) => wallTimeOf(b) - wallTimeOf(a))[ENTRIES_PER_PAGE - 1];
  const from = last && dateOf(last);
  const entries = await loadEntries(reader, personId, { from, to });
  return { entries: entries.reverse(), continuesAt: from && addDays(from, -1) };
}

/** A dose is undone rather than deleted, so that its slot can still be answered. */
export const deleteEntry = (store: Store, entry: Entry): Promise<void> =>
  entry.kind === 'dose' ? store.save([{ ...entry, status: 'undone' }]) : store.remove([entry.id]);
