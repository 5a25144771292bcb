/** The medicine form's fields, and how they map to a medicine and its regimen. */
import type { CatalogProduct } from '@asthma-diary/core/catalog/product';
import { lowStockLimitsOf, type Medicine, type MedicineForm } from '@asthma-diary/core/medicines/medicine';
import type { Regimen } from '@asthma-diary/core/medicines/schedule';
import { parseDecimal } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import type { Format } from '@asthma-diary/core/wording/format';

export interface Values {
  name: string;
  strength: string;
  form: MedicineForm;
  use: 'regular' | 'asNeeded' | 'both';
  /** `slotId`, because the form library keeps its own `id`. */
  slots: { slotId: string; time: string; amount: string }[];
  asNeeded: string;
  reliever: boolean;
  stock: string;
  expiry: string;
  rhythm: 'daily' | 'weekdays' | 'interval';
  weekdays: number[];
  everyDays: string;
  start: string;
  end: string;
  steps: { from: string; amount: string }[];
  lowStockDays: string;
  lowStockUnits: string;
}

/** A starting point that the person changes: two puffs morning and evening, or one of anything else. */
export function usualRegimen(form: MedicineForm, role: CatalogProduct['role'], newId: () => string): Regimen {
  const amount = form === 'inhaler' ? 2 : 1;
  if (role === 'reliever') return { slots: [], asNeeded: amount, reliever: true };
  return {
    slots: (form === 'inhaler' ? ['08:00', '20:00'] : ['08:00']).map((time) => ({
      id: newId(),
      time,
      amount,
    })),
  };
}

export const slotValuesOf = ({ slots }: Regimen, format: Format): Values['slots'] =>
  slots.map(({ id, time, amount }) => ({ slotId: id, time, amount: format.number(amount) }));

export function valuesOf(medicine: Medicine, regimen: Regimen, format: Format): Values {
  const { slots, asNeeded, weekdays, everyDays } = regimen;
  return {
    name: medicine.name,
    strength: medicine.strength ?? '',
    form: medicine.form,
    use: asNeeded ? (slots.length > 0 ? 'both' : 'asNeeded') : 'regular',
    slots: slotValuesOf(regimen, format),
    asNeeded: format.number(asNeeded ?? slots[0]?.amount ?? 1),
    reliever: asNeeded ? Boolean(regimen.reliever) : true,
    stock: '',
    expiry: '',
    rhythm: weekdays ? 'weekdays' : everyDays ? 'interval' : 'daily',
    weekdays: weekdays ?? [],
    everyDays: String(everyDays ?? ''),
    start: regimen.start ?? '',
    end: regimen.end ?? '',
    steps: (regimen.steps ?? []).map(({ from, amount }) => ({ from, amount: format.number(amount) })),
    lowStockDays: String(lowStockLimitsOf(medicine).days),
    lowStockUnits: String(medicine.lowStockUnits ?? ''),
  };
}

/** For a field that has passed its check. */
const numberIn = (typed: string): number => parseDecimal(typed) ?? Number.NaN;

export const canRelieve = (form: MedicineForm): boolean => form === 'inhaler' || form === 'nebuliser';

export const medicineOf = (values: Values): Medicine => ({
  name: values.name.trim(),
  strength: optionalText(values.strength),
  form: values.form,
  lowStockDays: values.use === 'asNeeded' ? undefined : Math.round(numberIn(values.lowStockDays)),
  lowStockUnits:
    values.use === 'regular' || !values.lowStockUnits.trim()
      ? undefined
      : Math.round(numberIn(values.lowStockUnits)),
});

export function regimenFrom(values: Values, today: LocalDate): Regimen {
  const { use, rhythm, steps } = values;
  const asNeeded =
    use === 'regular'
      ? {}
      : {
          asNeeded: numberIn(values.asNeeded),
          reliever: (values.reliever && canRelieve(values.form)) || undefined,
        };
  if (use === 'asNeeded') return { slots: [], ...asNeeded };
  return {
    slots: values.slots
      .map(({ slotId, time, amount }) => ({ id: slotId, time, amount: numberIn(amount) }))
      .sort((a, b) => a.time.localeCompare(b.time)),
    weekdays: rhythm === 'weekdays' ? values.weekdays : undefined,
    everyDays: rhythm === 'interval' ? Math.round(numberIn(values.everyDays)) : undefined,
    start: values.start || (rhythm === 'interval' ? today : undefined),
    end: optionalText(values.end),
    steps:
      steps.length > 0 ? steps.map(({ from, amount }) => ({ from, amount: numberIn(amount) })) : undefined,
    ...asNeeded,
  };
}
