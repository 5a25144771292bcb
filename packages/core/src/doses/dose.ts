import { sum } from 'd3-array';
import { z } from 'zod';
import { entryFields, idSchema } from '../records/fields';
import { clockTimeSchema, localDateSchema } from '../time/moment';

export const DOSE_AMOUNT = { min: 0.5, max: 99 };
export const USUAL_RELIEVER_PUFFS = 2;

/** Halves are allowed. */
export const amountSchema = z.number().min(DOSE_AMOUNT.min).max(DOSE_AMOUNT.max).multipleOf(0.5);

/** Its time is when it was taken. */
export const doseSchema = z.object({
  ...entryFields,
  /** Absent for reliever puffs of someone who has not set up a reliever. They still count. */
  medicineId: idSchema.optional(),
  /** `asNeeded` is for medicines that are no reliever, such as an antihistamine. */
  purpose: z.enum(['scheduled', 'relief', 'beforeExercise', 'asNeeded']),
  /** Undoing is a status, not a deletion, so that the same dose can be taken after all. */
  status: z.enum(['taken', 'skipped', 'undone']),
  amount: amountSchema,
  /** Which scheduled dose it answers. */
  dueDate: localDateSchema.optional(),
  dueTime: clockTimeSchema.optional(),
  slotId: idSchema.optional(),
});

export type Dose = z.infer<typeof doseSchema>;

export const isReliefTaken = (dose: Dose): boolean => dose.purpose === 'relief' && dose.status === 'taken';

export const reliefPuffs = (doses: Dose[]): number =>
  sum(doses, (dose) => (isReliefTaken(dose) ? dose.amount : 0));
