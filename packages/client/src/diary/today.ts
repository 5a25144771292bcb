import { type Danger, dangersAt } from '@asthma-diary/core/emergency/danger';
import { diaryDays } from '@asthma-diary/core/history/days';
import type { EntryContext } from '@asthma-diary/core/history/describe';
import type { Entry } from '@asthma-diary/core/history/entry';
import { type Comparison, earlyNotice, noticeRange } from '@asthma-diary/core/notice/earlyNotice';
import { rateReading } from '@asthma-diary/core/readings/zones';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { DAY } from '@asthma-diary/core/time/dates';
import { dateOf, todayAt } from '@asthma-diary/core/time/moment';
import { loadRelievers, type Reliever } from '../doses/relief';
import { loadPlans } from '../plan/plans';
import { measureAgainAt } from '../reminders/measureAgain';
import { together } from '../store/batch';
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
  /** Set while the early notice has something to say, and has not been put away. */
  noticeFacts?: Comparison[];
  /** Set while today's latest peak flow is yellow. */
  yellow?: { steps?: string; remindingAt?: number };
}

/** Dismissing is done on each device by itself, so that one carer cannot hide the card from another. */
const dismissalsOf = (personId: string) => `dismissed-dangers/${personId}`;

const noticeHiddenOf = (personId: string) => `notice-hidden-until/${personId}`;

export const hideNotice = (store: Store, personId: string): Promise<void> =>
  store.setNote(noticeHiddenOf(personId), store.now() + 7 * DAY);

async function readYellow(reader: Reader, personId: string, now: number): Promise<Today['yellow']> {
  const [[plan], at] = await Promise.all([loadPlans(reader, personId), measureAgainAt(reader, personId)]);
  return { steps: plan?.yellow, remindingAt: at && at > now ? at : undefined };
}

async function readToday(reader: Reader, personId: string, now: number): Promise<Today> {
  const today = todayAt(now);
  const {
    recent,
    context,
    relievers,
    hiddenUntil = 0,
    dismissed = [],
    peakFlows: [lastPeakFlow],
    readings,
  } = await together({
    recent: loadEntries(reader, personId, { from: noticeRange(today).from }),
    context: loadEntryContext(reader, personId),
    relievers: loadRelievers(reader, personId),
    hiddenUntil: reader.note<number>(noticeHiddenOf(personId)),
    dismissed: reader.note<string[]>(dismissalsOf(personId)),
    peakFlows: reader.list('reading', { personId, where: { type: 'pef' }, newest: 1 }),
    readings: reader.list('reading', { personId, newest: 1 }),
  });
  const notice = earlyNotice(diaryDays(recent), today);
  const isYellow =
    lastPeakFlow &&
    dateOf(lastPeakFlow) >= today &&
    rateReading(lastPeakFlow, context.zones)?.zone === 'yellow';
  return {
    entries: recent.filter((entry) => dateOf(entry) >= today),
    context,
    dangers: dangersAt(now, recent, context.zones).filter(({ key }) => !dismissed.includes(key)),
    lastPeakFlow,
    noticeFacts: notice.state === 'worse' && now >= hiddenUntil ? notice.facts : undefined,
    yellow: isYellow ? await readYellow(reader, personId, now) : undefined,
    relievers,
    hasReadings: readings.length > 0,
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
