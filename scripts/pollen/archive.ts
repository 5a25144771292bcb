/** Reads the data behind the calendar, and averages it. */
import { readFileSync } from 'node:fs';
import type { Feed } from '@asthma-diary/core/pollen/outlook';
import { bySpecies, DWD_NAMES, type Levels, levelOfDwdStep } from '@asthma-diary/core/pollen/scale';
import { DAYS_IN_CALENDAR, dayOfYear, packSeason, type Seasons } from '@asthma-diary/core/pollen/seasons';
import { addDays, type LocalDate } from '@asthma-diary/core/time/dates';
import { localDateSchema } from '@asthma-diary/core/time/moment';
import { parse } from 'csv-parse/sync';
import { group, mean, range } from 'd3-array';

export const readRows = (path: string): Record<string, string>[] =>
  parse(readFileSync(path), {
    columns: true,
    delimiter: [',', ';', '\t'],
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });

export interface Observation {
  date: LocalDate;
  levels: Levels;
}

/** One region's part of one day's file. Its `levels` are those for the day of issue. */
export interface Issue extends Observation {
  region: string;
  feed: Feed;
}

export function readDwdArchive(path: string): Issue[] {
  return readRows(path).map((row, index) => {
    const refuse = (problem: string): never => {
      throw new Error(`${path}, row ${index + 1}: ${problem}`);
    };
    const cell = (column: string) => row[column] ?? refuse(`there is no column "${column}"`);
    const date = localDateSchema.safeParse(cell('date')).data ?? refuse('the date is not YYYY-MM-DD');
    const days = ['', '_d1', '_d2'].map((suffix, ahead) => ({
      date: addDays(date, ahead),
      levels: bySpecies((species) => {
        const step = DWD_NAMES[species] && cell(DWD_NAMES[species] + suffix);
        if (!step) return undefined;
        return levelOfDwdStep(Number(step)) ?? refuse(`"${step}" is not a step from 0 to 6`);
      }),
    }));
    const issued = days.filter(({ levels }) => Object.keys(levels).length > 0);
    return {
      date,
      region: cell('region'),
      levels: days[0]?.levels ?? {},
      feed: { source: 'dwd', days: issued },
    };
  });
}

const HALF_WINDOW_DAYS = 3;

/** The mean index of each day of the year, over all years and a window of seven days. */
export function averageSeasons(observations: Observation[]): Seasons {
  const byDay = group(observations, ({ date }) => dayOfYear(date));
  const windows = range(DAYS_IN_CALENDAR).map((day) =>
    range(-HALF_WINDOW_DAYS, HALF_WINDOW_DAYS + 1).flatMap(
      (shift) => byDay.get((day + shift + DAYS_IN_CALENDAR) % DAYS_IN_CALENDAR) ?? [],
    ),
  );
  return bySpecies((species) => {
    const means = windows.map((window) => mean(window, ({ levels }) => levels[species]));
    // Stations stop counting in winter, when nothing flies.
    return means.some((value) => value !== undefined)
      ? packSeason(means.map((value) => value ?? 0))
      : undefined;
  });
}
