/** Each day's level at the person's place, as it is kept with the diary. */
import { greatest, groups as groupBy } from 'd3-array';
import { v5 } from 'uuid';
import { z } from 'zod';
import { DAY, startOfDate } from '../time/dates';
import { dateOf, momentFields } from '../time/moment';
import { isForecast, type PollenDay, sources } from './outlook';
import { HIGHEST_LEVEL, levelOf } from './scale';

const level = z.int().min(0).max(HIGHEST_LEVEL).optional();

export const keptDaySchema = z.object({
  at: momentFields.at,
  offset: momentFields.offset,
  source: z.enum(sources),
  tree: level,
  grass: level,
  weed: level,
});

export type KeptDay = z.infer<typeof keptDaySchema>;

/** Devices agree on the id. An estimate has one of its own, so an offline device never overwrites a forecast. */
export const keptDayOf = (personId: string, { date, source, levels }: PollenDay) => ({
  kind: 'pollenDay' as const,
  id: v5(`pollen ${date} ${isForecast(source) ? 'forecast' : 'estimate'}`, personId),
  personId,
  at: startOfDate(date) + DAY / 2,
  offset: 0,
  source,
  tree: levelOf(levels, 'tree'),
  grass: levelOf(levels, 'grass'),
  weed: levelOf(levels, 'weed'),
});

/** One for each day: its forecast, if it has one. */
export const bestKeptDays = <Day extends KeptDay>(days: Day[]): Day[] =>
  groupBy(days, dateOf).flatMap(
    ([, same]) => greatest(same, ({ source }) => Number(isForecast(source))) ?? [],
  );
