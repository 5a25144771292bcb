/** Peak-flow zones. A reading is judged by the best and the limits that held when it was taken. */
import { greatest, least } from 'd3-array';
import { z } from 'zod';
import { momentFields } from '../time/moment';
import { measures } from './measures';

export const personalBestSchema = z.object({
  ...momentFields,
  /** L/min. */
  value: z.number().min(measures.pef.childMin).max(measures.pef.max),
});

export const LIMIT_PERCENT = { min: 20, max: 95 };
const limitSchema = z.int().min(LIMIT_PERCENT.min).max(LIMIT_PERCENT.max);

/** Each zone starts at its limit, in percent of the personal best. */
export const zoneLimitsSchema = z
  .object({ ...momentFields, green: limitSchema, yellow: limitSchema })
  .refine(({ green, yellow }) => yellow < green, { path: ['yellow'], error: 'must be below green' });

export type PersonalBest = z.infer<typeof personalBestSchema>;
export type ZoneLimits = z.infer<typeof zoneLimitsSchema>;

export const DEFAULT_LIMITS = { green: 80, yellow: 50 };

export const zones = ['green', 'yellow', 'red'] as const;
export type Zone = (typeof zones)[number];

/** All of a person's bests and limits, in any order. */
export interface ZoneHistory {
  bests: PersonalBest[];
  limits: ZoneLimits[];
}

/** What holds at one time. `green` and `yellow` are percentages; the other values are L/min. */
export interface ZoneScale {
  best: number;
  green: number;
  yellow: number;
  greenFrom: number;
  yellowFrom: number;
}

const inForceAt = <T extends { at: number }>(versions: T[], at: number): T | undefined =>
  greatest(
    versions.filter((version) => version.at <= at),
    (version) => version.at,
  );

/** The first personal best also applies to everything before it. */
export const personalBestAt = <T extends PersonalBest>(bests: T[], at: number): T | undefined =>
  inForceAt(bests, at) ?? least(bests, (best) => best.at);

export const limitsAt = (limits: ZoneLimits[], at: number): typeof DEFAULT_LIMITS =>
  inForceAt(limits, at) ?? DEFAULT_LIMITS;

export function zoneScaleAt(history: ZoneHistory, at: number): ZoneScale | undefined {
  const best = personalBestAt(history.bests, at)?.value;
  if (best === undefined) return undefined;
  const { green, yellow } = limitsAt(history.limits, at);
  return { best, green, yellow, greenFrom: (best * green) / 100, yellowFrom: (best * yellow) / 100 };
}

export interface ZoneRating {
  zone: Zone;
  /** Rounded down, so that a yellow reading never shows the green limit's number. */
  percent: number;
}

export function rateOnScale(value: number, scale: ZoneScale): ZoneRating {
  const zone = value >= scale.greenFrom ? 'green' : value >= scale.yellowFrom ? 'yellow' : 'red';
  return { zone, percent: Math.floor((value * 100) / scale.best) };
}

/** Undefined for anything but a peak flow, and while there is no personal best. */
export function rateReading(
  reading: { type: string; value: number; at: number },
  history: ZoneHistory,
): ZoneRating | undefined {
  const scale = reading.type === 'pef' ? zoneScaleAt(history, reading.at) : undefined;
  return scale && rateOnScale(reading.value, scale);
}
