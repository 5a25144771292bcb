/** A calendar holds each species' mean index for each day of the year. */
import { daysBetween, type LocalDate } from '../time/dates';
import { type BySpecies, bySpecies } from './scale';

export const DAYS_IN_CALENDAR = 365;

/** A mean is one base-36 digit, in sevenths of a level: 5 is `z`, and no digit lies halfway between two levels. */
const PARTS = 7;

/** Its first day above 0, and one digit for each day from then on. */
export type Season = [firstDay: number, digits: string];
export type Seasons = BySpecies<Season>;

/** From 0. The 29th of February counts as the 28th. */
export const dayOfYear = (date: LocalDate): number =>
  daysBetween('2001-01-01', `2001-${date.slice(5).replace('02-29', '02-28')}`);

export function packSeason(means: number[]): Season {
  const digits = means.map((mean) => Math.round(mean * PARTS).toString(36)).join('');
  return [Math.max(0, digits.search(/[^0]/)), digits.replace(/^0+|0+$/g, '')];
}

export const meansOn = (seasons: Seasons, date: LocalDate): BySpecies<number> => {
  const day = dayOfYear(date);
  return bySpecies((species) => {
    const season = seasons[species];
    return season && Number.parseInt(season[1][day - season[0]] ?? '0', 36) / PARTS;
  });
};
