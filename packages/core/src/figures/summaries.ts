/** The one sentence above a chart. */
import { extent } from 'd3-array';
import { diaryDays } from '../history/days';
import type { Entry } from '../history/entry';
import type { ReadingType } from '../readings/measures';
import type { Reading } from '../readings/reading';
import type { ZoneHistory } from '../readings/zones';
import type { Wording } from '../wording/wording';
import { countZones } from './figures';

export function summariseReadings(
  type: ReadingType,
  readings: Reading[],
  zones: ZoneHistory,
  { t, format }: Wording,
): string {
  const count = readings.length;
  if (type === 'pef' && zones.bests.length > 0)
    return t('trends.summary.inGreen', { count, green: countZones(readings, zones).green });
  const [low = 0, high = 0] = extent(readings, ({ value }) => value);
  const highest = format.measurement(type, high);
  return format.value(type, low) === format.value(type, high)
    ? t('trends.summary.same', { count, value: highest })
    : t('trends.summary.span', { count, low: format.value(type, low), high: highest });
}

export function summariseSymptoms(entries: Entry[], { t }: Wording): string {
  const days = diaryDays(entries);
  const answered = days.filter(({ daytime, woke }) => daytime !== undefined || woke !== undefined);
  if (answered.length === 0)
    return t('trends.summary.reliever', { count: days.filter((day) => day.reliefPuffs > 0).length });
  return t('trends.summary.symptoms', {
    count: answered.length,
    days: answered.filter(({ daytime, woke }) => daytime || woke).length,
  });
}
