/** Alerts as local notifications, wherever the server does not push them. */
import {
  ALERT_HOURS,
  alertedAllergens,
  describeRise,
  type LastHigh,
  POLLEN_PATH,
  type Rise,
  watchDay,
} from '@asthma-diary/core/pollen/alerts';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import type { Notice } from '@asthma-diary/core/reminders/plan';
import { DAY } from '@asthma-diary/core/time/dates';
import { momentOn } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type { Store } from '../store/store';
import { loadDaysAhead } from './outlook';

/** A high day, with what is known once its time has come. */
interface Step {
  at: number;
  rise?: Rise;
  lastHigh: LastHigh;
}

const PLANNED_DAYS = 45;
/** Long enough for the plan to reach the system before its time has passed. */
const SOON_MS = 20_000;

const stepsNote = (personId: string) => `pollen/alerts/${personId}`;
const atHour = (date: string, hour: number) => momentOn(date, `${String(hour).padStart(2, '0')}:00`).at;

/** Steps whose time has come stand, so planning again never repeats an alert. */
export async function planLocalAlerts(store: Store, person: DiaryRecord<'person'>, isPushed: boolean) {
  const followed = isPushed ? [] : alertedAllergens(person);
  const place = followed.length > 0 && person.pollenPlace;
  const days = place ? await loadDaysAhead(store, person.id, place, PLANNED_DAYS) : [];
  const now = store.now();
  const before = (await store.note<Step[]>(stepsNote(person.id))) ?? [];
  const steps = before.filter(({ at }) => at <= now && at > now - 3 * DAY);
  const soon = before.find(({ at }) => at > now && at <= now + SOON_MS)?.at ?? now + SOON_MS;
  for (const day of days) {
    const at = Math.max(soon, atHour(day.date, ALERT_HOURS.from));
    if (at >= atHour(day.date, ALERT_HOURS.until)) continue;
    const known = steps.at(-1)?.lastHigh ?? {};
    const { rise, lastHigh } = watchDay(day, followed, known);
    if (JSON.stringify(lastHigh) !== JSON.stringify(known)) steps.push({ at, rise, lastHigh });
  }
  if (JSON.stringify(steps) !== JSON.stringify(before)) await store.setNote(stepsNote(person.id), steps);
}

export async function pollenNotices(store: Store, wording: Wording): Promise<Notice[]> {
  const notices: Notice[] = [];
  for (const { id: personId } of await store.list('person')) {
    for (const { at, rise } of (await store.note<Step[]>(stepsNote(personId))) ?? []) {
      if (!rise) continue;
      const target = { type: 'screen', personId, path: POLLEN_PATH } as const;
      notices.push({ id: `pollen/${personId}/${at}`, at, ...describeRise(rise, wording), target });
    }
  }
  return notices;
}
