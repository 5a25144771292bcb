import type { Wording } from '../wording/wording';
import type { PollenDay } from './outlook';
import type { Place } from './place';
import { type Allergen, groups, type Level } from './scale';

export function describePlace(
  { lat, lon, region, country, postcode }: Place,
  { t, format }: Wording,
): string {
  const position = [
    `${format.number(Math.abs(lat), 1)}° ${t(lat < 0 ? 'pollen.compass.south' : 'pollen.compass.north')}`,
    `${format.number(Math.abs(lon), 1)}° ${t(lon < 0 ? 'pollen.compass.west' : 'pollen.compass.east')}`,
  ].join(', ');
  const area = region ? t(`pollen.region.${region}`) : country ? t(`pollen.country.${country}`) : position;
  return postcode ? `${postcode} · ${area}` : area;
}

export const describeLevel = (level: Level | undefined, { t }: Wording): string =>
  level === undefined ? t('pollen.noData') : t(`pollen.level.${level}`);

export const hasValues = ({ levels }: PollenDay): boolean => Object.keys(levels).length > 0;

export const describeSource = (day: PollenDay, { t }: Wording): string =>
  hasValues(day) ? t(`pollen.source.${day.source}`) : t('pollen.noData');

/** The person's own allergens, then the groups that are not among them. */
export const allergensInOrder = (followed: Allergen[]): Allergen[] => [
  ...followed,
  ...groups.filter((group) => !followed.includes(group)),
];

/** The credits that the values on screen call for. */
export function creditsFor({ region }: Place, days: PollenDay[], { t }: Wording): string[] {
  const used = (source: string) => days.some((day) => day.source === source);
  const calendar =
    region === 'basel' || region === 'zurich' ? 'swiss' : region === 'austria' ? 'austria' : 'german';
  return [
    ...(used('dwd') ? [t('pollen.credit.dwd')] : []),
    ...(used('openMeteo') ? [t('pollen.credit.openMeteo')] : []),
    ...(region ? [t(`pollen.credit.${calendar}`)] : []),
  ];
}
