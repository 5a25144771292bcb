/** Where a medicine stands now: what Home, the list and the medicine's page show. */
import { currentVersions } from '../records/heads';
import type { DiaryRecord } from '../records/registry';
import { type Outlook, outlookOf } from '../stock/outlook';
import type { Pack } from '../stock/stock';
import { addDays, type DateRange, type LocalDate } from '../time/dates';
import { isAbroad, todayAt } from '../time/moment';
import { isAnswered, type MedicineHistory, type Occurrence, occurrences } from './occurrences';
import { hasEnded, intervalOf, isSameRegimen, type Regimen } from './schedule';

export interface MedicineRecords extends MedicineHistory {
  medicine: DiaryRecord<'medicine'>;
  schedules: DiaryRecord<'schedule'>[];
  /** Undefined if no stock was ever recorded. */
  packs?: Pack[];
  /** As-needed units a day, lately. */
  recentUse: number;
}

export interface MedicineStatus {
  medicine: DiaryRecord<'medicine'>;
  regimen: Regimen;
  /** Other devices' versions that say something else, and that nobody has seen beside this one. */
  rivals: DiaryRecord<'schedule'>[];
  /** Stopped, or a course that is over. */
  archived: boolean;
  /** Today's doses, after any from before that still wait for an answer. */
  doses: Occurrence[];
  /** The first unanswered dose after today. */
  next?: Occurrence;
  /** Set if the phone has changed its time zone since that dose. */
  takenAbroadAt?: number;
  stock?: Outlook;
}

/** A medicine can arrive by sync a page before its schedule. */
const NO_REGIMEN: Regimen = { slots: [] };

export const regimenIn = (schedules: DiaryRecord<'schedule'>[]): Regimen =>
  currentVersions(schedules).at(-1) ?? NO_REGIMEN;

const RARE_DAYS = 7;

/** From the dose day before today's to the one after it. */
export function statusRange(regimen: Regimen, today: LocalDate): DateRange {
  const reach = regimen.weekdays ? 7 : intervalOf(regimen);
  const { start = today } = regimen;
  return { from: addDays(today, -reach), to: addDays(start > today ? start : today, reach) };
}

export function statusOf(records: MedicineRecords, now: number): MedicineStatus {
  const { medicine, schedules, packs, lastTaken } = records;
  const today = todayAt(now);
  const regimen = regimenIn(schedules);
  const all = occurrences(records, statusRange(regimen, today), now);
  const todays = all.filter(({ date }) => date === today);
  const earlier = all.filter(({ date }) => date < today);
  // A weekly or rarer dose waits until it is answered or the next one comes; any other until it is missed.
  const waitsLong = intervalOf(regimen) >= RARE_DAYS && !regimen.stopped && todays.length === 0;
  const waiting = earlier.filter((dose) =>
    waitsLong ? dose.date === earlier.at(-1)?.date && !isAnswered(dose) : dose.state === 'due',
  );

  return {
    medicine,
    regimen,
    rivals: currentVersions(schedules).filter((version) => !isSameRegimen(version, regimen)),
    archived: Boolean(regimen.stopped) || (hasEnded(regimen, today) && !regimen.asNeeded),
    doses: [...waiting, ...todays],
    next: all.find((dose) => dose.date > today && !isAnswered(dose)),
    takenAbroadAt: lastTaken && isAbroad(lastTaken) ? lastTaken.at : undefined,
    stock: packs && outlookOf({ ...records, packs, regimen, todays }, today),
  };
}
