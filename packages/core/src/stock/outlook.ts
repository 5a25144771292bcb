import { min, sum } from 'd3-array';
import { lowStockLimitsOf, type Medicine } from '../medicines/medicine';
import { isAnswered, type Occurrence } from '../medicines/occurrences';
import { type Regimen, scheduledDailyUse, slotsOn } from '../medicines/schedule';
import { addDays, datesIn, daysBetween, type LocalDate } from '../time/dates';
import { type Pack, totalOf } from './stock';

/** As-needed use is averaged over this many days. */
export const RECENT_USE_DAYS = 28;
const EXPIRY_NOTICE_DAYS = 30;
/** A longer one is treated as having no end. */
const LONGEST_COURSE_DAYS = 366;

export interface Outlook {
  packs: Pack[];
  total: number;
  /** What is at hand: for an inhaler the pack in use, since a spare in the cupboard is no help on the bus. */
  available: number;
  /** Undefined if nothing is being used. */
  daysLeft?: number;
  runsOutOn?: LocalDate;
  /** The earliest of any pack with something in it. */
  expiry?: LocalDate;
  isLow: boolean;
  warning?: 'empty' | 'expired' | 'fewUnits' | 'fewDays' | 'expiring';
}

interface Facts {
  medicine: Medicine;
  regimen: Regimen;
  packs: Pack[];
  recentUse: number;
  todays: Occurrence[];
}

function coversCourse({ regimen, todays }: Facts, total: number, today: LocalDate): boolean {
  const { end } = regimen;
  if (!end || daysBetween(today, end) > LONGEST_COURSE_DAYS) return false;
  const later = datesIn({ from: addDays(today, 1), to: end }).flatMap((date) => slotsOn(regimen, date));
  return sum([...todays.filter((dose) => !isAnswered(dose)), ...later], ({ amount }) => amount) <= total;
}

export function outlookOf(facts: Facts, today: LocalDate): Outlook {
  const { medicine, regimen, packs, recentUse } = facts;
  const limits = lowStockLimitsOf(medicine);
  const total = totalOf(packs);
  const available = medicine.form === 'inhaler' ? (packs[0]?.left ?? 0) : total;
  const scheduledUse = scheduledDailyUse(regimen, today);
  const dailyUse = scheduledUse + recentUse;
  const covered = coversCourse(facts, total, today);
  // The small addition keeps 12 ÷ (3/7) from being rounded down to 27.
  const daysLeft =
    dailyUse > 0 && !(covered && !regimen.asNeeded) ? Math.floor(total / dailyUse + 1e-9) : undefined;
  const expiry = min(packs, (pack) => (pack.left > 0 ? pack.expiry : undefined));

  const fewDays = scheduledUse > 0 && !covered && (daysLeft ?? 0) <= limits.days;
  const fewUnits = regimen.asNeeded !== undefined && available <= limits.units;
  const isLow = !regimen.stopped && (fewDays || fewUnits);
  const daysToExpiry = expiry && !regimen.stopped ? daysBetween(today, expiry) : Number.POSITIVE_INFINITY;
  const warnings = [
    isLow && total === 0 && 'empty',
    daysToExpiry < 0 && 'expired',
    isLow && (fewUnits ? 'fewUnits' : 'fewDays'),
    daysToExpiry <= EXPIRY_NOTICE_DAYS && 'expiring',
  ] as const;
  return {
    packs,
    total,
    available,
    daysLeft,
    runsOutOn: daysLeft === undefined ? undefined : addDays(today, daysLeft),
    expiry,
    isLow,
    warning: warnings.find((warning) => warning !== false),
  };
}
