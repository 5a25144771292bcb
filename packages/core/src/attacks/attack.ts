import { z } from 'zod';
import { entryFields } from '../records/fields';
import { addDays, type DateRange } from '../time/dates';
import { dateOf } from '../time/moment';

export const attackTypes = ['steroidCourse', 'urgentVisit', 'admission'] as const;
export type AttackType = (typeof attackTypes)[number];

export const ATTACK_DAYS = { min: 1, max: 90 };

/** What a doctor asks about at every review. It is dated by its first day. */
export const attackSchema = z.object({
  ...entryFields,
  type: z.enum(attackTypes),
  /** How long the course or the stay lasted, if that is known. */
  days: z.int().min(ATTACK_DAYS.min).max(ATTACK_DAYS.max).optional(),
});

export type Attack = z.infer<typeof attackSchema>;

export const spanOf = (attack: Attack): DateRange => ({
  from: dateOf(attack),
  to: addDays(dateOf(attack), (attack.days ?? 1) - 1),
});
