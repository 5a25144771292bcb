import { type Danger, dangersAt } from '@asthma-diary/core/emergency/danger';
import type { EntryContext } from '@asthma-diary/core/history/describe';
import type { Entry } from '@asthma-diary/core/history/entry';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { addDays } from '@asthma-diary/core/time/dates';
import { dateOf, todayAt } from '@asthma-diary/core/time/moment';
import { loadRelievers, type Reliever } from '../doses/relief';
import { type Reader, readerOn } from '../store/reader';
import type { Store } from '../store/store';
import { loadEntries, loadEntryContext } from './entries';

export interface Today {
  /** Oldest first. */
  entries: Entry[];
  context: EntryContext;
  dangers: Danger[];
  /** From any day. */
  lastPeakFlow?: DiaryRecord<'reading'>;
  hasReadings: boolean;
  relievers: Reliever[];
}

/** Dismissing is done on each device by itself, so that one carer cannot hide the card from another. */
const dismissalsOf = (personId: string) => `dismissed-dangers/${personId}`;

async function readToday(reader: Reader, personId: string, now: number): Promise<Today> {
  const today = todayAt(now);
  // 24 hours ago can be two dates back for an entry made in another time zone.
  const recent = await loadEntries(reader, personId, { from: addDays(today, -2) });
  const context = await loadEntryContext(reader, personId);
  const dismissed = (await reader.note<string[]>(dismissalsOf(personId))) ?? [];
  const [lastPeakFlow] = await reader.list('reading', { personId, where: { type: 'pef' }, newest: 1 });
  return {
    entries: recent.filter((entry) => dateOf(entry) >= today),
    context,
    dangers: dangersAt(now, recent, context.zones).filter(({ key }) => !dismissed.includes(key)),
    lastPeakFlow,
    relievers: await loadRelievers(reader, personId),
    hasReadings: Boolean(lastPeakFlow) || (await reader.list('reading', { personId, newest: 1 })).length > 0,
  };
}

/** In one turn of the queue, so that what was just saved shows before the rest of Home is read. */
export const loadToday = (store: Store, personId: string): Promise<Today> =>
  store.snapshot((sql) => readToday(readerOn(sql), personId, store.now()));

/** Far more than a day brings. Older dismissals have expired with their entries. */
const DISMISSALS_KEPT = 200;

export const dismissDangers = (store: Store, personId: string, dangers: Danger[]): Promise<void> =>
  store.transact(async (transaction) => {
    const earlier = (await transaction.note<string[]>(dismissalsOf(personId))) ?? [];
    const keys = [...earlier, ...dangers.map(({ key }) => key)];
    await transaction.setNote(dismissalsOf(personId), keys.slice(-DISMISSALS_KEPT));
  });
