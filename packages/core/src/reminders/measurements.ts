import type { Reading } from '../readings/reading';
import type { DiaryRecord } from '../records/registry';
import { type DateRange, datesIn, HOUR, type LocalDate, weekdayOf } from '../time/dates';
import { momentOn } from '../time/moment';

/** A reading made up to this long before its reminder answers it. */
const EARLY_READING = HOUR;

export interface OpenMeasurement {
  reminder: DiaryRecord<'measureReminder'>;
  date: LocalDate;
  at: number;
}

/** The measurements that one person's reminders ask for on those days and no reading answers, in time order. */
export function openMeasurements(
  reminders: DiaryRecord<'measureReminder'>[],
  readings: Pick<Reading, 'type' | 'at'>[],
  range: DateRange,
): OpenMeasurement[] {
  const dates = datesIn(range);
  const isAnswered = ({ reminder, at }: OpenMeasurement) =>
    readings.some(
      (reading) =>
        reading.type === reminder.readingType && reading.at >= Math.max(at - EARLY_READING, reminder.since),
    );
  return reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) =>
      dates
        .filter((date) => reminder.days.includes(weekdayOf(date)))
        .map((date) => ({ reminder, date, at: momentOn(date, reminder.time).at })),
    )
    .filter((measurement) => measurement.at > measurement.reminder.since && !isAnswered(measurement))
    .sort((a, b) => a.at - b.at);
}
