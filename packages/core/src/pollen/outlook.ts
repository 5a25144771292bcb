/** Today and three days. Each day says where its values come from. */
import { mean } from 'd3-array';
import { z } from 'zod';
import { addDays, datesIn, daysBetween, type LocalDate } from '../time/dates';
import { localDateSchema } from '../time/moment';
import { allSpecies, bySpecies, type Levels, levelSchema, nearestLevel, roundLevels } from './scale';
import { meansOn, type Seasons } from './seasons';

export const feeds = ['dwd', 'openMeteo'] as const;
/** A blend carries a feed past its last day. Like the calendar, it is an estimate. */
export const sources = [...feeds, 'blend', 'calendar'] as const;
export type Source = (typeof sources)[number];

export const isForecast = (source: Source): boolean => source === 'dwd' || source === 'openMeteo';

export const pollenDaySchema = z.object({
  date: localDateSchema,
  source: z.enum(sources),
  levels: z.partialRecord(z.enum(allSpecies), levelSchema),
  /** On a forecast day: the species that the feed lacks, and that come from the calendar. */
  estimated: z.array(z.enum(allSpecies)).optional(),
});

export type PollenDay = z.infer<typeof pollenDaySchema>;

export interface Feed {
  source: (typeof feeds)[number];
  /** In order, and each with at least one value. */
  days: { date: LocalDate; levels: Levels }[];
}

export const outlookDates = (today: LocalDate): LocalDate[] =>
  datesIn({ from: today, to: addDays(today, 3) });

// Both weights were chosen on the DWD archive before 24 March 2021. docs/pollen.md has the scores after it.
/** A dip on the feed's last day is often rain, and this share of it is gone a day later. */
const REBOUND = 0.4;
/** The calendar's share for each day past the feed. */
const CALENDAR_WEIGHT = 0.1;
const LONGEST_BLEND_DAYS = 2;

function blend({ days }: Feed, seasons: Seasons, date: LocalDate, daysPast: number): Levels {
  const typical = meansOn(seasons, date);
  return bySpecies((species) => {
    const last = days.at(-1)?.levels[species];
    if (last === undefined) return roundLevels(typical)[species];
    const before = mean(days.slice(-3, -1), ({ levels }) => levels[species]) ?? last;
    const carried = last + REBOUND * Math.max(0, before - last);
    return nearestLevel(carried + CALENDAR_WEIGHT * daysPast * ((typical[species] ?? carried) - carried));
  });
}

/** The best that the feed, if any, and the calendar can say about a day. */
export function dayFrom(feed: Feed | undefined, seasons: Seasons, date: LocalDate): PollenDay {
  const typical = roundLevels(meansOn(seasons, date));
  const last = feed?.days.at(-1);
  if (!feed || !last) return { date, source: 'calendar', levels: typical };

  const forecast = feed.days.find((day) => day.date === date)?.levels;
  if (forecast) {
    const estimated = allSpecies.filter((species) => species in typical && !(species in forecast));
    const levels = { ...typical, ...forecast };
    return { date, source: feed.source, levels, ...(estimated.length > 0 && { estimated }) };
  }
  const daysPast = daysBetween(last.date, date);
  return daysPast >= 1 && daysPast <= LONGEST_BLEND_DAYS
    ? { date, source: 'blend', levels: blend(feed, seasons, date, daysPast) }
    : { date, source: 'calendar', levels: typical };
}
