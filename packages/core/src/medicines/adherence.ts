import { sum } from 'd3-array';
import { inOrder } from '../records/heads';
import type { DiaryRecord } from '../records/registry';
import type { DateRange } from '../time/dates';
import { dateOf, wallTimeOf } from '../time/moment';
import { type MedicineHistory, occurrences } from './occurrences';
import type { Schedule } from './schedule';

/** One medicine over a period, for the doctor. */
export interface MedicineAccount {
  medicine: DiaryRecord<'medicine'>;
  /** The version in force when the period began, and each change within it. */
  versions: Schedule[];
  taken: number;
  skipped: number;
  /** Its time has passed without an answer. That is not the same as not taken. */
  notRecorded: number;
  asNeededUnits: number;
}

/** `history.doses` holds those due in the range, and the as-needed ones taken in it. */
export function accountOf(
  medicine: DiaryRecord<'medicine'>,
  history: MedicineHistory,
  range: DateRange,
  now: number,
): MedicineAccount {
  const versions = inOrder(history.schedules).filter((version) => dateOf(version) <= range.to);
  const firstInForce = versions.findLastIndex((version) => wallTimeOf(version) <= Date.parse(range.from));
  const scheduled = history.doses.filter(({ purpose }) => purpose === 'scheduled');
  return {
    medicine,
    versions: versions.slice(Math.max(0, firstInForce)),
    taken: scheduled.filter(({ status }) => status === 'taken').length,
    skipped: scheduled.filter(({ status }) => status === 'skipped').length,
    notRecorded: occurrences(history, range, now).filter(({ state }) => state === 'missed').length,
    asNeededUnits: sum(history.doses, ({ purpose, status, amount }) =>
      purpose !== 'scheduled' && status === 'taken' ? amount : 0,
    ),
  };
}

/** False for one that was over before the period, or began after it. */
export function wasInUse(
  { versions, taken, skipped, notRecorded, asNeededUnits }: MedicineAccount,
  range: DateRange,
): boolean {
  const applies = ({ stopped, start = range.from, end = range.to }: Schedule) =>
    !stopped && start <= range.to && end >= range.from;
  return taken + skipped + notRecorded + asNeededUnits > 0 || versions.some(applies);
}
