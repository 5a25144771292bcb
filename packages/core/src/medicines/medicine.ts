import { z } from 'zod';
import { nameSchema } from '../records/fields';
import { packCodeSchema } from '../scanning/packCode';

/** The form names the unit: puffs, tablets, injections. */
export const medicineForms = ['inhaler', 'tablet', 'injection', 'nasalSpray', 'nebuliser', 'other'] as const;
export type MedicineForm = (typeof medicineForms)[number];

export const STOCK_UNITS = { min: 0, max: 9999 };
export const MAX_CODES = 20;
export const LOW_STOCK_DAYS = { min: 0, max: 180 };

/** What the medicine is. How it is taken stands in its schedules, so that editing one never reverts the other. */
export const medicineSchema = z.object({
  name: nameSchema.min(1),
  strength: nameSchema.optional(),
  substance: nameSchema.optional(),
  form: z.enum(medicineForms),
  /** The product codes of its packs. */
  codes: z.array(packCodeSchema).max(MAX_CODES).optional(),
  lowStockDays: z.int().min(LOW_STOCK_DAYS.min).max(LOW_STOCK_DAYS.max).optional(),
  /** For a medicine that is taken as needed. */
  lowStockUnits: z.int().min(STOCK_UNITS.min).max(STOCK_UNITS.max).optional(),
});

export type Medicine = z.infer<typeof medicineSchema>;

export const lowStockLimitsOf = ({
  form,
  lowStockDays,
  lowStockUnits,
}: Pick<Medicine, 'form' | 'lowStockDays' | 'lowStockUnits'>) => ({
  days: lowStockDays ?? 14,
  units:
    lowStockUnits ?? { inhaler: 40, nasalSpray: 20, tablet: 5, nebuliser: 5, injection: 0, other: 5 }[form],
});
