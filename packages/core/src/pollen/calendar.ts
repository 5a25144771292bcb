/** The bundled calendar. Import it lazily on the device, so that start-up does not pay for the table. */
import { datesIn, type LocalDate } from '../time/dates';
import type { PollenDay } from './outlook';
import type { Region } from './place';
import { type Allergen, type Level, levelOf, roundLevels } from './scale';
import { meansOn, type Seasons } from './seasons';
import table from './tables/calendar.json';

/** The last day of the DWD archive that went into it. */
export const CALENDAR_UNTIL: LocalDate = table.dwdUntil;

export const seasonsOf = (region?: Region): Seasons => (region ? (table.regions[region] as Seasons) : {});

export const estimateOn = (region: Region | undefined, date: LocalDate): PollenDay => ({
  date,
  source: 'calendar',
  levels: roundLevels(meansOn(seasonsOf(region), date)),
});

/** An allergen's typical level on each day of a year. Undefined if the region has no data for it. */
export function yearOf(region: Region | undefined, allergen: Allergen) {
  const days = datesIn({ from: '2001-01-01', to: '2001-12-31' }).map((date) => ({
    date,
    level: levelOf(estimateOn(region, date).levels, allergen),
  }));
  const known = days.filter((day): day is { date: LocalDate; level: Level } => day.level !== undefined);
  return known.length > 0 ? known : undefined;
}
