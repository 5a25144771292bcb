/** The doctor's plan in the person's own words. Each save is a new version, so no edit can overwrite another. */
import { z } from 'zod';
import { idSchema, nameSchema } from '../records/fields';
import { momentFields } from '../time/moment';

export const MAX_STEPS_LENGTH = 1200;
export const MAX_CONTACTS = 3;
export const MAX_PHONE_LENGTH = 40;

const stepsSchema = z.string().max(MAX_STEPS_LENGTH).optional();

export const actionPlanSchema = z.object({
  ...momentFields,
  /** What to do in each zone. */
  green: stepsSchema,
  yellow: stepsSchema,
  red: stepsSchema,
  contacts: z
    .array(z.looseObject({ name: nameSchema, phone: z.string().max(MAX_PHONE_LENGTH) }))
    .max(MAX_CONTACTS),
  /** The versions that were current when this one was written. */
  replaces: z.array(idSchema).max(50),
});

export type ActionPlan = z.infer<typeof actionPlanSchema>;

export type PlanText = Pick<ActionPlan, 'green' | 'yellow' | 'red' | 'contacts'>;

export const isBlankPlan = ({ green, yellow, red, contacts }: PlanText): boolean =>
  !green && !yellow && !red && contacts.length === 0;

/** What to dial, or undefined if this is no phone number. In "+49 (0)30 …" the zero is not dialled. */
export function dialledNumber(phone: string): string | undefined {
  const number = phone.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[\s()./–-]/g, '');
  return /^\+?\d{3,20}$/.test(number) ? number : undefined;
}
