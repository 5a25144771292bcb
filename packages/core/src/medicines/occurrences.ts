/** Dose times for Home, the medicine's page, reminders and the PDF. Due and missed are worked out, never stored. */

import { v5 } from 'uuid';
import { inOrder } from '../records/heads';
import type { DiaryRecord } from '../records/registry';
import { DAY, type DateRange, datesIn, HOUR, type LocalDate, MINUTE } from '../time/dates';
import { type ClockTime, isAbroad, type Moment, momentOn, wallTimeOf, wallTimeOn } from '../time/moment';
import { type Schedule, type Slot, slotsOn } from './schedule';

export const MISSED_AFTER = 2 * HOUR;

export interface DoseRef {
  medicineId: string;
  date: LocalDate;
  slotId: string;
}

export const doseKeyOf = ({ medicineId, date, slotId }: DoseRef): string => `${medicineId}/${date}/${slotId}`;

/** The same on every device, so that two phones that confirm one dose record it once. */
export const doseIdOf = ({ medicineId, date, slotId }: DoseRef): string =>
  v5(`${date}/${slotId}`, medicineId);

export type DoseState = 'upcoming' | 'due' | 'missed' | 'taken' | 'skipped';

export interface Occurrence extends DoseRef {
  time: ClockTime;
  amount: number;
  /** That wall-clock time where the phone is now. */
  dueAt: number;
  state: DoseState;
  dose?: DiaryRecord<'dose'>;
}

export const isAnswered = ({ state }: Occurrence): boolean => state === 'taken' || state === 'skipped';

export interface MedicineHistory {
  medicineId: string;
  schedules: (Schedule & { id: string })[];
  /** At least those due in the range that is asked for. */
  doses: DiaryRecord<'dose'>[];
  lastTaken?: Moment;
}

/**
 * Each version decides the times that lie after it. A slot that is moved to a time already past keeps its old
 * time for that day, so no dose is doubled, lost, or missed before it existed.
 */
function slotsInForce(versions: Schedule[], date: LocalDate): Map<string, Slot> {
  const inForce = new Map<string, Slot>();
  for (const version of versions) {
    const isAhead = ({ time }: Slot) => wallTimeOn(date, time) >= wallTimeOf(version);
    const slots = slotsOn(version, date);
    for (const slot of inForce.values()) {
      if (isAhead(slot) && !slots.some(({ id }) => id === slot.id)) inForce.delete(slot.id);
    }
    for (const slot of slots) {
      const earlier = inForce.get(slot.id);
      if (isAhead(slot)) inForce.set(slot.id, slot);
      else if (earlier && isAhead(earlier)) inForce.set(slot.id, { ...slot, time: earlier.time });
    }
  }
  return inForce;
}

/** Flying east takes hours off the clock. A dose is not missed until it would be where the last one was taken. */
function missedFrom(wallTime: number, dueAt: number, lastTaken?: Moment): number {
  const travelled =
    lastTaken && isAbroad(lastTaken) && dueAt > lastTaken.at && dueAt - lastTaken.at < 1.5 * DAY;
  return Math.max(dueAt, travelled ? wallTime - lastTaken.offset * MINUTE : dueAt) + MISSED_AFTER;
}

/** In time order. */
export function occurrences(
  { medicineId, schedules, doses, lastTaken }: MedicineHistory,
  range: DateRange,
  now: number,
): Occurrence[] {
  const versions = inOrder(schedules);
  const answers = new Map(
    doses.filter(({ status }) => status !== 'undone').map((dose) => [`${dose.dueDate}/${dose.slotId}`, dose]),
  );
  return datesIn(range).flatMap((date) =>
    Array.from(slotsInForce(versions, date).values(), ({ id: slotId, time, amount }): Occurrence => {
      const dueAt = momentOn(date, time).at;
      const dose = answers.get(`${date}/${slotId}`);
      const unanswered =
        now < dueAt
          ? 'upcoming'
          : now <= missedFrom(wallTimeOn(date, time), dueAt, lastTaken)
            ? 'due'
            : 'missed';
      return {
        medicineId,
        date,
        slotId,
        time,
        amount,
        dueAt,
        dose,
        state: dose ? (dose.status as DoseState) : unanswered,
      };
    }).sort((a, b) => a.dueAt - b.dueAt),
  );
}
