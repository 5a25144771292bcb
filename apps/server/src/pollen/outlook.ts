/** The pollen table, and the answer for a place. */
import { seasonsOf } from '@asthma-diary/core/pollen/calendar';
import { dayFrom, type Feed, outlookDates, type PollenDay } from '@asthma-diary/core/pollen/outlook';
import { isDwdRegion, regions, type Spot, spotKey } from '@asthma-diary/core/pollen/place';
import { addDays, datesIn, HOUR, type LocalDate, MINUTE } from '@asthma-diary/core/time/dates';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../http/route';
import { fetchDwd, fetchOpenMeteo } from './feeds';

export interface PollenContext extends Pick<Services, 'db' | 'settings'> {
  log: Pick<FastifyBaseLogger, 'warn'>;
  now: number;
}

const CACHE_MS = 3 * HOUR;
/** An answer for which the feed failed. */
const FALLBACK_CACHE_MS = 10 * MINUTE;

export function clockIn(timeZone: string, now: number): { date: LocalDate; hour: number } {
  // Swedish writes dates and times as ISO 8601 does.
  const text = new Date(now).toLocaleString('sv-SE', { timeZone });
  return { date: text.slice(0, 10), hour: Number(text.slice(11, 13)) };
}

/** A feed that ends before today is too old to carry on from. */
const ifCurrent = (feed: Feed | undefined, today: LocalDate) =>
  feed?.days.some(({ date }) => date >= today) ? feed : undefined;

export async function fillPollenTable({ db, settings, log, now }: PollenContext): Promise<void> {
  const today = clockIn('Europe/Berlin', now).date;
  const feeds = settings.dwdUrl
    ? await fetchDwd(settings.dwdUrl).catch((err) => void log.warn({ err }, 'The DWD’s pollen feed failed'))
    : undefined;
  const current = (region: string) => ifCurrent(feeds?.get(region), today);
  if (feeds && !regions.some(current)) log.warn('The DWD’s pollen feed is out of date');

  // Phones in other time zones are a day behind or ahead.
  const range = { from: addDays(today, -1), to: addDays(today, 4) };
  const rows = regions.flatMap((region) =>
    datesIn(range).map((date) => ({ region, date, day: dayFrom(current(region), seasonsOf(region), date) })),
  );
  // The calendar never replaces what an earlier download said of a day. What has changed leaves the cache.
  await db.query(
    `WITH changed AS (
       INSERT INTO pollen_days SELECT * FROM jsonb_populate_recordset(null::pollen_days, $1::text::jsonb)
       ON CONFLICT (region, date) DO UPDATE SET day = excluded.day
       WHERE pollen_days.day <> excluded.day
         AND (excluded.day ->> 'source' <> 'calendar' OR pollen_days.day ->> 'source' = 'calendar')
       RETURNING region)
     DELETE FROM pollen_cache WHERE spot IN (SELECT region FROM changed) OR expires_at <= $2`,
    [JSON.stringify(rows), new Date(now)],
  );
  await db.query('DELETE FROM pollen_days WHERE date < $1', [range.from]);
}

async function workOut({ db, settings, log }: PollenContext, spot: Spot, today: LocalDate) {
  const seasons = seasonsOf(spot.region);
  const service = isDwdRegion(spot.region) ? undefined : settings.openMeteo;
  const reply =
    service &&
    (await fetchOpenMeteo(service, spot).catch((err) => void log.warn({ err }, 'Open-Meteo’s feed failed')));
  const feed = ifCurrent(reply, today);
  const stored = feed
    ? []
    : await db.query<{ day: PollenDay }>('SELECT day FROM pollen_days WHERE region = $1', [
        spot.region ?? '',
      ]);
  return {
    days: outlookDates(today).map(
      (date) => stored.find(({ day }) => day.date === date)?.day ?? dayFrom(feed, seasons, date),
    ),
    cacheMs: service && !reply ? FALLBACK_CACHE_MS : CACHE_MS,
  };
}

/** `beforeMiss` may refuse, by throwing, to work out an answer that is not cached. */
export async function outlookAt(
  context: PollenContext,
  spot: Spot,
  today: LocalDate,
  beforeMiss?: () => Promise<void>,
): Promise<PollenDay[]> {
  const { db, now } = context;
  const [cached] = await db.query<{ days: PollenDay[] }>(
    'SELECT days FROM pollen_cache WHERE spot = $1 AND today = $2 AND expires_at > $3',
    [spotKey(spot), today, new Date(now)],
  );
  if (cached) return cached.days;
  await beforeMiss?.();
  const { days, cacheMs } = await workOut(context, spot, today);
  await db.query(
    `INSERT INTO pollen_cache VALUES ($1, $2, $3::text::jsonb, $4)
     ON CONFLICT (spot, today) DO UPDATE SET days = excluded.days, expires_at = excluded.expires_at`,
    [spotKey(spot), today, JSON.stringify(days), new Date(now + cacheMs)],
  );
  return days;
}
