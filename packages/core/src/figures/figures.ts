/** Every figure that Trends and the PDF state. Too few values give no statistic rather than a shaky one. */

import { least, mean, median } from 'd3-array';
import type { DiaryDay } from '../history/days';
import type { Entry } from '../history/entry';
import type { Reading } from '../readings/reading';
import { rateReading, type Zone, type ZoneHistory } from '../readings/zones';
import { type Trigger, triggers } from '../symptoms/symptoms';
import { dateOf, partOfDay } from '../time/moment';

export const FEWEST_FOR_A_STATISTIC = 5;

/** On how many of the days on which it was answered. */
export interface DayCount {
  days: number;
  answered: number;
}

export const controlItems = ['symptoms', 'woken', 'reliever', 'limited'] as const;
export type ControlItem = (typeof controlItems)[number];

const answerOf: Record<ControlItem, (day: DiaryDay) => boolean | number | undefined> = {
  symptoms: (day) => day.daytime,
  woken: (day) => day.woke,
  reliever: (day) => day.reliefPuffs,
  limited: (day) => day.limited,
};

export function countDays(days: DiaryDay[], item: ControlItem): DayCount {
  // No puffs is an answer only from someone who records puffs or symptoms at all.
  const neverAsked =
    item === 'reliever' && days.every((day) => day.reliefPuffs === 0 && day.daytime === undefined);
  const answers = (neverAsked ? [] : days).map(answerOf[item]).filter((answer) => answer !== undefined);
  return { days: answers.filter(Boolean).length, answered: answers.length };
}

export const medianOf = (readings: Reading[]): number | undefined =>
  readings.length >= FEWEST_FOR_A_STATISTIC ? median(readings, ({ value }) => value) : undefined;

export function countZones(readings: Reading[], history: ZoneHistory): Record<Zone, number> {
  const counts = { green: 0, yellow: 0, red: 0 };
  for (const reading of readings) {
    const rating = rateReading(reading, history);
    if (rating) counts[rating.zone] += 1;
  }
  return counts;
}

export const lowestMorning = (days: DiaryDay[]): Reading | undefined =>
  least(
    days.flatMap(({ peakFlows }) => peakFlows).filter((reading) => partOfDay(reading) === 'morning'),
    ({ value }) => value,
  );

/** GINA's measure: each day's range over its midpoint, averaged. A day with one reading gives no value. */
export function dailyVariability(days: DiaryDay[]): { percent?: number; days: number } {
  const percents = days
    .filter(({ peakFlows }) => peakFlows.length >= 2)
    .map(({ peakFlows }) => {
      const values = peakFlows.map(({ value }) => value);
      const [low, high] = [Math.min(...values), Math.max(...values)];
      return ((high - low) / ((high + low) / 2)) * 100;
    });
  return {
    percent: percents.length >= FEWEST_FOR_A_STATISTIC ? mean(percents) : undefined,
    days: percents.length,
  };
}

const TRIGGERS_NAMED = 3;

/** By the number of days on which each was ticked. */
export function frequentTriggers(entries: Entry[]): { trigger: Trigger; days: number }[] {
  const symptoms = entries.filter((entry) => entry.kind === 'symptoms');
  return triggers
    .map((trigger) => ({
      trigger,
      days: new Set(symptoms.filter((entry) => entry.triggers?.includes(trigger)).map(dateOf)).size,
    }))
    .filter(({ days }) => days > 0)
    .sort((a, b) => b.days - a.days)
    .slice(0, TRIGGERS_NAMED);
}
