import { type Danger, dangersAt } from '@asthma-diary/core/emergency/danger';
import type { EntryContext } from '@asthma-diary/core/history/describe';
import type { Entry } from '@asthma-diary/core/history/entry';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { addDays } from '@asthma-diary/core/time/dates';
import { dateOf, todayAt } from '@asthma-diary/core/time/moment';
import { loadRelievers, type Reliever } from '../doses/relief';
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

export async function loadToday(store: Store, personId: string): Promise<Today> {
  const now = store.now();
  const today = todayAt(now);
  // 24 hours ago can be two dates back for an entry made in another time zone.
  const recent = await loadEntries(store, personId, { from: addDays(today, -2) });
  const context = await loadEntryContext(store, personId);
  const dismissed = (await store.note<string[]>(dismissalsOf(personId))) ?? [];
  const [lastPeakFlow] = await store.list('reading', { personId, where: { type: 'pef' }, newest: 1 });
  return {
    entries: recent.filter((entry) => dateOf(entry) >= today),
    context,
    dangers: dangersAt(now, recent, context.zones).filter(({ key }) => !dismissed.includes(key)),
    lastPeakFlow,
    relievers: await loadRelievers(store, personId),
    hasReadings: Boolean(lastPeakFlow) || (await store.list('reading', { personId, newest: 1 })).length > 0,
  };
}

/** Far more than a day brings. Older dismissals have expired with their entries. */
const DISMISSALS_KEPT = 200;

export const dismissDangers = (store: Store, personId: string, dangers: Danger[]): Promise<void> =>
  store.transact(async (transaction) => {
    const earlier = (await transaction.note<string[]>(dismissalsOf(personId))) ?? [];
    const keys = [...earlier, ...dangers.map(({ key }) => key)];
    await transaction.setNote(dismissalsOf(personId), keys.slice(-DISMISSALS_KEPT));
  });
