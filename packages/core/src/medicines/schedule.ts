/** How a medicine is taken from a moment on. Every change is a new version, which leaves the past as it was. */
import { sum } from 'd3-array';
import { z } from 'zod';
import { amountSchema } from '../doses/dose';
import { idSchema } from '../records/fields';
import { daysBetween, type LocalDate, weekdayOf } from '../time/dates';
import { clockTimeSchema, localDateSchema, momentFields, weekdaysSchema } from '../time/moment';

export const MAX_SLOTS = 12;
export const MAX_STEPS = 12;
export const INTERVAL_DAYS = { min: 2, max: 84 };

export const scheduleSchema = z.object({
  ...momentFields,
  medicineId: idSchema,
  /** A slot keeps its id when its time changes, so that a dose once taken stays taken. */
  slots: z.array(z.looseObject({ id: idSchema, time: clockTimeSchema, amount: amountSchema })).max(MAX_SLOTS),
  /** With neither this nor `everyDays`: daily. */
  weekdays: weekdaysSchema.optional(),
  /** Counted from `start`. */
  everyDays: z.int().min(INTERVAL_DAYS.min).max(INTERVAL_DAYS.max).optional(),
  start: localDateSchema.optional(),
  end: localDateSchema.optional(),
  /** A taper: from each date on, every slot has this amount. In date order. */
  steps: z
    .array(z.looseObject({ from: localDateSchema, amount: amountSchema }))
    .max(MAX_STEPS)
    .optional(),
  /** Set if it is taken as needed: the amount that one tap records. */
  asNeeded: amountSchema.optional(),
  /** Its as-needed doses count as reliever use. */
  reliever: z.boolean().optional(),
  stopped: z.boolean().optional(),
  /** The versions that were current when this one was written. */
  replaces: z.array(idSchema).max(50),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type Slot = Pick<Schedule['slots'][number], 'id' | 'time' | 'amount'>;

/** A schedule without what places it among the versions. */
export type Regimen = Omit<Schedule, 'at' | 'offset' | 'precision' | 'medicineId' | 'replaces'>;

export function regimenOf({
  slots,
  weekdays,
  everyDays,
  start,
  end,
  steps,
  asNeeded,
  reliever,
  stopped,
}: Regimen): Regimen {
  return {
    slots: slots.map(({ id, time, amount }) => ({ id, time, amount })),
    weekdays,
    everyDays,
    start,
    end,
    steps,
    asNeeded,
    reliever,
    stopped,
  };
}

export const isSameRegimen = (a: Regimen, b: Regimen): boolean =>
  JSON.stringify(regimenOf(a)) === JSON.stringify(regimenOf(b));

/** The slots with the amounts that hold on that date, whether or not it is a dose day. */
function steppedSlots({ slots, steps }: Regimen, date: LocalDate): Slot[] {
  const step = steps?.findLast(({ from }) => from <= date);
  return step ? slots.map((slot) => ({ ...slot, amount: step.amount })) : slots;
}

export const hasEnded = ({ stopped, end }: Regimen, date: LocalDate): boolean =>
  Boolean(stopped) || (end !== undefined && date > end);

export function slotsOn(regimen: Regimen, date: LocalDate): Slot[] {
  const { start = date, weekdays, everyDays = 1 } = regimen;
  if (hasEnded(regimen, date) || date < start) return [];
  const isDoseDay = weekdays
    ? weekdays.includes(weekdayOf(date))
    : daysBetween(start, date) % everyDays === 0;
  return isDoseDay ? steppedSlots(regimen, date) : [];
}

/** Days from one dose day to the next, on average. */
export const intervalOf = ({ weekdays, everyDays = 1 }: Regimen): number =>
  weekdays ? 7 / weekdays.length : everyDays;

export const scheduledDailyUse = (regimen: Regimen, date: LocalDate): number =>
  hasEnded(regimen, date)
    ? 0
    : sum(steppedSlots(regimen, date), ({ amount }) => amount) / intervalOf(regimen);
