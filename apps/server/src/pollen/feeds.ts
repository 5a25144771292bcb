/** The two live feeds. A reader throws on anything but a usable reply, and its caller falls back. */
import type { Feed } from '@asthma-diary/core/pollen/outlook';
import type { Spot } from '@asthma-diary/core/pollen/place';
import {
  type BySpecies,
  bySpecies,
  DWD_NAMES,
  DWD_STEPS,
  levelOfCount,
  levelOfDwdStep,
} from '@asthma-diary/core/pollen/scale';
import { addDays, dateOfWallTime } from '@asthma-diary/core/time/dates';
import { localDateSchema } from '@asthma-diary/core/time/moment';
import { groups, mean } from 'd3-array';
import { z } from 'zod';

/** Half of what the app waits for, so that a slow feed still leaves time to answer from the calendar. */
const FEED_TIMEOUT_MS = 5000;

async function download(url: URL | string): Promise<unknown> {
  const response = await fetch(url, { signal: AbortSignal.timeout(FEED_TIMEOUT_MS) });
  if (!response.ok) throw Object.assign(new Error('The feed refused'), { code: response.status });
  return response.json();
}

const withValues = (days: Feed['days']) => days.filter(({ levels }) => Object.keys(levels).length > 0);

const dwdSchema = z.object({
  last_update: z.string(),
  content: z.array(
    z.object({
      region_id: z.number(),
      partregion_id: z.number(),
      Pollen: z.record(z.string(), z.record(z.string(), z.string())),
    }),
  ),
});

/** By region. The file's "today" is the day of its last update, and "-1" is no value. */
export function readDwd(reply: unknown): Map<string, Feed> {
  const { last_update, content } = dwdSchema.parse(reply);
  const issuedOn = localDateSchema.parse(last_update.slice(0, 10));
  return new Map(
    content.map(({ region_id, partregion_id, Pollen }) => {
      const days = ['today', 'tomorrow', 'dayafter_to'].map((key, ahead) => ({
        date: addDays(issuedOn, ahead),
        levels: bySpecies((species) =>
          levelOfDwdStep(DWD_STEPS.indexOf(Pollen[DWD_NAMES[species] ?? '']?.[key] ?? '')),
        ),
      }));
      return [
        String(partregion_id === -1 ? region_id : partregion_id),
        { source: 'dwd', days: withValues(days) },
      ];
    }),
  );
}

export const fetchDwd = async (url: string) => readDwd(await download(url));

const OPEN_METEO_NAMES: BySpecies<string> = {
  alder: 'alder_pollen',
  birch: 'birch_pollen',
  olive: 'olive_pollen',
  grasses: 'grass_pollen',
  mugwort: 'mugwort_pollen',
  ragweed: 'ragweed_pollen',
};

const openMeteoSchema = z.object({
  utc_offset_seconds: z.number(),
  hourly: z.object({ time: z.array(z.number()) }).catchall(z.array(z.number().nullable())),
});

/** The forecast ends within a day, and a few night hours would understate that day's mean. */
const FEWEST_HOURS = 18;

export function readOpenMeteo(reply: unknown): Feed {
  const { hourly, utc_offset_seconds } = openMeteoSchema.parse(reply);
  const hours = groups(hourly.time.entries(), ([, time]) =>
    dateOfWallTime((time + utc_offset_seconds) * 1000),
  );
  const days = hours.map(([date, ofDay]) => ({
    date,
    levels: bySpecies((species) => {
      const counts = ofDay.flatMap(([hour]) => hourly[OPEN_METEO_NAMES[species] ?? '']?.[hour] ?? []);
      return counts.length >= FEWEST_HOURS ? levelOfCount(species, mean(counts) ?? 0) : undefined;
    }),
  }));
  return { source: 'openMeteo', days: withValues(days) };
}

export async function fetchOpenMeteo(service: { url: string; key: string }, { lat, lon }: Spot) {
  const url = new URL(service.url);
  url.search = String(
    new URLSearchParams({
      latitude: String(lat),
      longitude: String(lon),
      hourly: Object.values(OPEN_METEO_NAMES).join(),
      timezone: 'auto',
      timeformat: 'unixtime',
      // A phone planning a trip may be a day behind the place.
      past_days: '1',
      forecast_days: '4',
      apikey: service.key,
    }),
  );
  return readOpenMeteo(await download(url));
}
