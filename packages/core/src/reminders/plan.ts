/**
 * The notifications that should be pending. Nothing repeats: a repeating notification cannot skip a dose that
 * was taken. The nearest prompts get one each, and later days get a check-in that asks for no dose.
 */
import { groups } from 'd3-array';
import { daysBetween } from '../time/dates';
import { momentAt, todayAt } from '../time/moment';
import type { Wording } from '../wording/wording';
import { type PlannedNotification, promptKeysOf, type Target, type TargetOf } from './notification';

/** iOS drops all but this many. */
export const MAX_PENDING = 64;
/** Longer than the eight weeks between the rarest injections. */
export const PLANNED_DAYS = 90;
export const ID_PREFIX = 'reminder:';

const MAX_NOTICES = 12;
const DAILY_CHECK_INS = 16;
const MAX_CHECK_INS = 24;

/** One dose or measurement that nobody has answered. */
export interface Prompt {
  at: number;
  target: TargetOf<'doses' | 'measure'>;
  /** The medicine and its amount, if the user wants them named. */
  label?: string;
}

/** A one-off with its own words: low stock, the test reminder. */
export interface Notice extends Omit<PlannedNotification, 'followsClock' | 'target'> {
  target: TargetOf<'screen'>;
}

/** Until when, by prompt key. */
export type Snoozes = Record<string, number>;

export interface PlanInput {
  now: number;
  prompts: Prompt[];
  notices: Notice[];
  snoozes: Snoozes;
  /** By person, once there are several. */
  names: Record<string, string>;
  wording: Wording;
}

export interface Plan {
  /** Soonest first. */
  wanted: PlannedNotification[];
  /** Ids of those whose time has come and that still hold: they may stay on screen, or arrive late. */
  standing: string[];
}

export const EMPTY_PLAN: Plan = { wanted: [], standing: [] };

/** Prompts that ring as one notification. */
interface Batch extends Prompt {
  ringsAt: number;
  labels: string[];
}

/** One person's doses at one time ring once, so that hidden names never leave two notifications alike. */
function batchesOf(prompts: Prompt[], snoozes: Snoozes): Batch[] {
  const keyOf = ({ target }: Prompt) => promptKeysOf(target).join();
  const ringTimeOf = (prompt: Prompt) => Math.max(prompt.at, snoozes[keyOf(prompt)] ?? 0);
  const batchKeyOf = (prompt: Prompt) =>
    prompt.target.type === 'doses'
      ? `${prompt.target.personId} ${prompt.at} ${ringTimeOf(prompt)}`
      : keyOf(prompt);

  const batches = groups(prompts, batchKeyOf).map(([, members]): Batch => {
    const first = members[0] as Prompt;
    const doses = members.flatMap(({ target }) => (target.type === 'doses' ? target.doses : []));
    return {
      ...first,
      target: first.target.type === 'doses' ? { ...first.target, doses } : first.target,
      ringsAt: ringTimeOf(first),
      labels: members.flatMap(({ label }) => label ?? []),
    };
  });
  return batches.sort((a, b) => a.ringsAt - b.ringsAt);
}

const idOf = ({ target }: Batch): string => ID_PREFIX + promptKeysOf(target).sort().join();

function textOf({ at, target, labels }: Batch, { t, format }: Wording) {
  const time = format.time(momentAt(at));
  if (target.type === 'measure') {
    return {
      title: t(`reminders.measure.${target.readingType}`),
      body: t('reminders.notify.measure', { time }),
    };
  }
  const count = target.doses.length;
  return {
    title: t('reminders.notify.doseTitle', { count, time }),
    body: labels.length > 0 ? labels.join('\n') : t('reminders.notify.dose', { count }),
  };
}

/** Puts in front whom it is for. */
function titleFor(title: string, about: { target: Target }[], names: PlanInput['names']): string {
  const whom = new Set(about.flatMap(({ target }) => names[target.personId ?? ''] ?? []));
  return whom.size > 0 ? `${[...whom].join(', ')}: ${title}` : title;
}

function single(batch: Batch, { wording, names }: PlanInput): PlannedNotification {
  const { title, body } = textOf(batch, wording);
  return {
    id: idOf(batch),
    at: batch.ringsAt,
    followsClock: batch.ringsAt === batch.at,
    title: titleFor(title, [batch], names),
    body,
    target: batch.target,
  };
}

/** At the first reminder time of each day that has one, and later of one such day a week. */
function checkIns(uncovered: Batch[], { wording: { t }, names }: PlanInput): PlannedNotification[] {
  const chosen: PlannedNotification[] = [];
  let lastDate = '';
  for (const [date, batches] of groups(uncovered, ({ ringsAt }) => todayAt(ringsAt))) {
    if (chosen.length >= DAILY_CHECK_INS && daysBetween(lastDate, date) < 7) continue;
    lastDate = date;
    const hasDoses = batches.some(({ target }) => target.type === 'doses');
    chosen.push({
      id: `${ID_PREFIX}check/${date}`,
      at: (batches[0] as Batch).ringsAt,
      followsClock: true,
      title: titleFor(
        t(hasDoses ? 'reminders.notify.checkDoses' : 'reminders.notify.checkDiary'),
        batches,
        names,
      ),
      body: t('reminders.notify.check'),
      target: { type: 'screen', path: '/' },
    });
  }
  return chosen.slice(0, MAX_CHECK_INS);
}

export function planNotifications(input: PlanInput): Plan {
  const { now, prompts, notices, snoozes, names } = input;
  const batches = batchesOf(prompts, snoozes);
  const upcoming = batches.filter(({ ringsAt }) => ringsAt > now);
  const oneOffs = notices
    .map((notice) => ({
      ...notice,
      id: ID_PREFIX + notice.id,
      title: titleFor(notice.title, [notice], names),
      followsClock: false,
    }))
    .sort((a, b) => a.at - b.at);
  const upcomingOneOffs = oneOffs.filter(({ at }) => at > now).slice(0, MAX_NOTICES);

  const room = MAX_PENDING - upcomingOneOffs.length;
  const singles = upcoming.length <= room ? room : room - MAX_CHECK_INS;
  return {
    wanted: [
      ...upcomingOneOffs,
      ...upcoming.slice(0, singles).map((batch) => single(batch, input)),
      ...checkIns(upcoming.slice(singles), input),
    ].sort((a, b) => a.at - b.at),
    standing: [
      ...batches.filter(({ ringsAt }) => ringsAt <= now).map(idOf),
      ...oneOffs.filter(({ at }) => at <= now).map(({ id }) => id),
    ],
  };
}
