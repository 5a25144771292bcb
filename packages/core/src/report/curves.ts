import { greatest, least } from 'd3-array';
import type { Reading } from '../readings/reading';
import type { Curve } from '../spirometry/curve';

/** One page of them. A year of two a day would fill sixty. */
const MAX_PRINTED = 12;

export interface ReportCurves {
  /** Oldest first, each with the readings of its measurement. */
  printed: { curve: Curve; readings: Reading[] }[];
  total: number;
}

/** Of readings in order of time: the highest, the lowest and the latest. */
export function chooseForPrint<R extends Reading>(readings: R[]): R[] {
  const ofLatestType = readings.filter(({ type }) => type === readings.at(-1)?.type);
  const chosen = new Set([
    greatest(ofLatestType, ({ value }) => value),
    least(ofLatestType, ({ value }) => value),
  ]);
  for (const reading of [...readings].reverse()) if (chosen.size < MAX_PRINTED) chosen.add(reading);
  return readings.filter((reading) => chosen.has(reading));
}
