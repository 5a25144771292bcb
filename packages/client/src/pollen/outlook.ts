/** The last answer is a note in the diary's own database: it outlasts a restart, and goes with the diary. */
import { pollenApi } from '@asthma-diary/core/api/pollen';
import { hasValues } from '@asthma-diary/core/pollen/describe';
import { keptDayOf } from '@asthma-diary/core/pollen/keptDay';
import { outlookDates, type PollenDay } from '@asthma-diary/core/pollen/outlook';
import { type Place, spotKey, spotOf } from '@asthma-diary/core/pollen/place';
import { addDays, DAY, datesIn, HOUR, type LocalDate } from '@asthma-diary/core/time/dates';
import { dateOf, todayAt } from '@asthma-diary/core/time/moment';
import type { Auth } from '../account/auth';
import type { Store } from '../store/store';

export const loadCalendar = () => import('@asthma-diary/core/pollen/calendar');

interface Cache {
  spot: string;
  fetchedAt: number;
  days: PollenDay[];
}

export interface Outlook {
  /** Today and three more. */
  days: PollenDay[];
  /** Absent if all comes from the calendar on the device. */
  fetchedAt?: number;
  isStale: boolean;
}

const STALE_AFTER = DAY;
const FRESH_FOR = HOUR;
const LONGEST_GAP_DAYS = 365;

const cacheNote = (personId: string) => `pollen/cache/${personId}`;

async function readCache(store: Store, personId: string, place: Place): Promise<Cache | undefined> {
  const cache = await store.note<Cache>(cacheNote(personId));
  return cache?.spot === spotKey(place) ? cache : undefined;
}

/** A cached day keeps its own date, and the calendar fills the others. */
async function daysOn(dates: LocalDate[], place: Place, cache?: Cache): Promise<PollenDay[]> {
  return Promise.all(
    dates.map(
      async (date) =>
        cache?.days.find((day) => day.date === date) ?? (await loadCalendar()).estimateOn(place.region, date),
    ),
  );
}

/** Never waits for the network. */
export async function loadOutlook(store: Store, personId: string, place: Place): Promise<Outlook> {
  const cache = await readCache(store, personId, place);
  return {
    days: await daysOn(outlookDates(todayAt(store.now())), place, cache),
    fetchedAt: cache?.fetchedAt,
    isStale: cache !== undefined && store.now() - cache.fetchedAt > STALE_AFTER,
  };
}

/** Keeps today's level with the diary, and those of the days since the app was last open. */
async function keepDays(store: Store, personId: string, place: Place, cache?: Cache): Promise<void> {
  const today = todayAt(store.now());
  const range = { from: addDays(today, -LONGEST_GAP_DAYS), to: today };
  const [newest] = await store.list('pollenDay', { personId, range, newest: 1 });
  const from = newest && dateOf(newest) < today ? addDays(dateOf(newest), 1) : today;
  const days = (await daysOn(datesIn({ from, to: today }), place, cache)).filter(hasValues);
  const kept = await store.list('pollenDay', { personId, range: { from, to: today } });
  const changed = days
    .map((day) => keptDayOf(personId, day))
    .filter(
      (day) =>
        !kept.some((held) =>
          Object.entries(day).every(([field, value]) => Reflect.get(held, field) === value),
        ),
    );
  if (changed.length > 0) await store.save(changed);
}

/** With an account, asks the server unless its last answer is fresh. Resolves with false if that failed. */
export async function refreshOutlook(
  store: Store,
  auth: Auth,
  personId: string,
  place: Place,
  force = false,
) {
  const now = store.now();
  const today = todayAt(now);
  let cache = await readCache(store, personId, place);
  const isFresh = cache?.days[0]?.date === today && Math.abs(now - cache.fetchedAt) < FRESH_FOR;
  let reached = true;
  if (auth.signIn() && (force || !isFresh)) {
    const reply = await auth.call(pollenApi.outlook, { spot: spotOf(place), today }).catch(() => undefined);
    reached = reply !== undefined;
    // A slow answer for a place that has since been left must not replace the new place's.
    const present = (await store.get('person', personId))?.pollenPlace;
    if (!present || spotKey(present) !== spotKey(place)) return reached;
    if (reply) {
      // The earlier answer still has the forecasts for the days in between.
      const missed = cache?.days.filter(({ date }) => date < today) ?? [];
      const fetched = { spot: spotKey(place), fetchedAt: now, days: reply.days };
      await store.setNote(cacheNote(personId), fetched);
      cache = { ...fetched, days: [...missed, ...reply.days] };
    }
  }
  await keepDays(store, personId, place, cache);
  return reached;
}

/** The outlook, carried on with the calendar for a diary that has no other source. */
export async function loadDaysAhead(store: Store, personId: string, place: Place, days: number) {
  const today = todayAt(store.now());
  const cache = await readCache(store, personId, place);
  const dates = cache ? outlookDates(today) : datesIn({ from: today, to: addDays(today, days) });
  return daysOn(dates, place, cache);
}
