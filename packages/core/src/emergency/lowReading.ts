import { z } from 'zod';
import { measures, type ReadingType } from '../readings/measures';
import { entryFields } from '../records/fields';

/** A value under the accepted range that the person says was real. It stays out of charts and figures. */
export const lowReadingSchema = z.object({
  ...entryFields,
  type: z.enum(['pef', 'spo2']),
  value: z.number().min(0).max(Math.max(measures.pef.min, measures.spo2.min)),
});

export const canBeDangerouslyLow = (type: ReadingType): type is 'pef' | 'spo2' =>
  lowReadingSchema.shape.type.safeParse(type).success;
