import { z } from 'zod';
import { momentFields } from '../time/moment';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 100;

/** In lower case only, so that one id has one spelling on every device. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'must be a UUID in lower case')
  .meta({ format: 'uuid' });
export const nameSchema = z.string().max(MAX_NAME_LENGTH);

/** What every line of the history has. */
export const entryFields = {
  ...momentFields,
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
};

/** A blank field is stored as absent. */
export const optionalText = (typed: string): string | undefined => typed.trim() || undefined;
