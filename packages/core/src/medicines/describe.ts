import type { Outlook } from '../stock/outlook';
import { NO_BREAK_SPACE } from '../wording/format';
import type { Wording } from '../wording/wording';
import type { Medicine, MedicineForm } from './medicine';
import type { Regimen } from './schedule';

export const describeAmount = (count: number, form: MedicineForm, { t, format }: Wording): string =>
  t(`medicines.amount.${form}`, { count, amount: format.number(count) }).replace(' ', NO_BREAK_SPACE);

export const describeMedicine = ({ name, strength }: Pick<Medicine, 'name' | 'strength'>): string =>
  strength ? `${name} ${strength.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`)}` : name;

/** 1 January 2024 was a Monday. */
export const describeWeekday = (weekday: number, { format }: Wording): string =>
  format.date(`2024-01-0${weekday}`, 'day');

export const describeWeekdays = (weekdays: number[], wording: Wording): string =>
  weekdays.length === 7
    ? wording.t('reminders.everyDay')
    : weekdays.map((day) => describeWeekday(day, wording)).join(', ');

/** "2 puffs at 08:00, 20:00 · 2 puffs as needed" */
export function describeRegimen(regimen: Regimen, form: MedicineForm, wording: Wording): string {
  const { t, format } = wording;
  const { slots, weekdays, everyDays, start, end, steps = [], asNeeded, stopped } = regimen;
  if (stopped) return t('medicines.stopped');
  const amount = (count: number) => describeAmount(count, form, wording);
  const at = (count: number, times: string[]) =>
    t('medicines.regimen.at', { amount: amount(count), times: times.map(format.clockTime).join(', ') });
  const [first] = slots;
  const times =
    first && slots.every((slot) => slot.amount === first.amount)
      ? [
          at(
            first.amount,
            slots.map(({ time }) => time),
          ),
        ]
      : slots.map((slot) => at(slot.amount, [slot.time]));
  return [
    ...times,
    weekdays && describeWeekdays(weekdays, wording),
    everyDays &&
      (everyDays % 7 === 0
        ? t('medicines.regimen.everyWeeks', { count: everyDays / 7 })
        : t('medicines.regimen.everyDays', { count: everyDays })),
    start && !everyDays && t('medicines.regimen.from', { date: format.date(start, 'short') }),
    ...steps.map((step) =>
      t('medicines.regimen.step', { amount: amount(step.amount), date: format.date(step.from, 'short') }),
    ),
    end && t('medicines.regimen.until', { date: format.date(end, 'short') }),
    asNeeded && t('medicines.regimen.asNeeded', { amount: amount(asNeeded) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "28 puffs left · 7 days" */
export function describeStock({ total, daysLeft }: Outlook, form: MedicineForm, wording: Wording): string {
  const left = wording.t('stock.left', { amount: describeAmount(total, form, wording) });
  return daysLeft === undefined || total === 0
    ? left
    : `${left} · ${wording.t('stock.days', { count: daysLeft })}`;
}

/** The most pressing thing about the stock, if anything is. */
export function describeWarning(
  { warning, daysLeft = 0, available, expiry = '' }: Outlook,
  form: MedicineForm,
  wording: Wording,
): string | undefined {
  if (!warning) return undefined;
  const date = expiry && wording.format.date(expiry);
  return wording.t(`medicines.warning.${warning}`, {
    count: daysLeft,
    amount: describeAmount(available, form, wording),
    date,
  });
}
