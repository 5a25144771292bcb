import { descending, max, rollup } from 'd3-array';
import { dateOf } from '../time/moment';
import type { Reading } from './reading';

/** How far back a suggestion looks. */
export const HIGHER_BEST_DAYS = 30;
const DAYS_NEEDED = 3;

/** A value above the personal best that was reached on three days, so that one fluke suggests nothing. */
export function suggestHigherBest(readings: Reading[], best: number): number | undefined {
  const above = readings.filter(
    ({ type, value, source }) => type === 'pef' && value > best && source !== 'simulated',
  );
  const dailyHighs = rollup(above, (day) => max(day, ({ value }) => value), dateOf);
  return [...dailyHighs.values()].sort(descending)[DAYS_NEEDED - 1];
}
