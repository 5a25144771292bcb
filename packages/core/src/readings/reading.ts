import { z } from 'zod';
import { entryFields, nameSchema } from '../records/fields';
import { type ReadingType, rangeOf, readingTypes } from './measures';

export const MAX_BLOWS = 3;

function inWidestRange(type: ReadingType, value: number): boolean {
  const { min, max } = rangeOf(type, true);
  return value >= min && value <= max;
}

export const readingSchema = z
  .object({
    ...entryFields,
    type: z.enum(readingTypes),
    /** In the measure's stored unit. With several blows, the best of them. */
    value: z.number(),
    blows: z.array(z.number()).max(MAX_BLOWS).optional(),
    reliever: z.enum(['before', 'after']).optional(),
    source: z.enum(['manual', 'device', 'simulated', 'import']),
    deviceName: nameSchema.optional(),
  })
  .refine(({ type, value }) => inWidestRange(type, value), { path: ['value'], error: 'out of range' });

export type Reading = z.infer<typeof readingSchema>;

/** Peak flow and FEV1 are blown: they can have several tries, and a reliever changes them. */
export const isBlown = (type: ReadingType): boolean => type === 'pef' || type === 'fev1';

export const isFromDevice = ({ source }: Reading): boolean => source === 'device' || source === 'simulated';

export const bestOfBlows = (blows: number[]): Pick<Reading, 'value' | 'blows'> => ({
  value: Math.max(...blows),
  blows: blows.length > 1 ? blows : undefined,
});
