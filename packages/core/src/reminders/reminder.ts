import { v5 } from 'uuid';
import { z } from 'zod';
import { readingTypes } from '../readings/measures';
import { idSchema } from '../records/fields';
import { clockTimeSchema, instantSchema, weekdaysSchema } from '../time/moment';

export const measureReminderSchema = z.object({
  readingType: z.enum(readingTypes),
  time: clockTimeSchema,
  days: weekdaysSchema,
  enabled: z.boolean(),
  /** When it was last set. Earlier times are not due, and earlier readings do not answer it. */
  since: instantSchema,
});

export type MeasureReminder = z.infer<typeof measureReminderSchema>;

/** Only a switch: dose times live in the schedule. A medicine without this record reminds. */
export const medicineReminderSchema = z.object({ medicineId: idSchema, enabled: z.boolean() });

/** The same on every device, so that two of them never make two switches. */
export const medicineReminderId = (medicineId: string): string => v5('reminder', medicineId);
