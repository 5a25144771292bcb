/** When an alert is due and what it says, the same for a push and for a local notification. */
import { max } from 'd3-array';
import type { Person } from '../people/person';
import { addDays, type LocalDate } from '../time/dates';
import type { Wording } from '../wording/wording';
import { isForecast, type PollenDay } from './outlook';
import { ALERT_LEVEL, type Allergen, type Level, levelOf } from './scale';

/** By the phone's clock: from 08:00 until just before 21:00. */
export const ALERT_HOURS = { from: 8, until: 21 };

/** The last day on which each allergen was at the alert level. */
export type LastHigh = Partial<Record<Allergen, LocalDate>>;

export interface Rise {
  level: Level;
  isForecast: boolean;
}

/** Alerts are on until they are switched off. */
export const alertedAllergens = (person: Person): Allergen[] =>
  person.pollenPlace && person.pollenAlerts !== false ? (person.allergens ?? []) : [];

/** A rise is a high day that follows a day that was not, so a forecast that wavers within a day alerts once. */
export function watchDay(day: PollenDay, followed: Allergen[], lastHigh: LastHigh) {
  const levelFor = (allergen: Allergen) => levelOf(day.levels, allergen) ?? 0;
  const high = followed.filter((allergen) => levelFor(allergen) >= ALERT_LEVEL);
  const risen = high.filter((allergen) => (lastHigh[allergen] ?? '') < addDays(day.date, -1));
  const measured = { ...day.levels, ...Object.fromEntries((day.estimated ?? []).map((each) => [each, 0])) };
  const level = max(risen, levelFor);
  const rise: Rise | undefined = level
    ? {
        level,
        isForecast:
          isForecast(day.source) && risen.some((each) => (levelOf(measured, each) ?? 0) >= ALERT_LEVEL),
      }
    : undefined;
  const after: LastHigh = { ...lastHigh, ...Object.fromEntries(high.map((each) => [each, day.date])) };
  return { rise, lastHigh: after };
}

/** It names neither person, place nor allergen: it shows on a lock screen, and a push passes through others' servers. */
export const describeRise = ({ level, isForecast }: Rise, { t }: Wording) => ({
  title: t('pollen.alert.title', { level: t(`pollen.level.${level}`) }),
  body: t(isForecast ? 'pollen.alert.forecast' : 'pollen.alert.estimate'),
});

export const POLLEN_PATH = '/pollen';
