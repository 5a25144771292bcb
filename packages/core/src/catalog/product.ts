import { z } from 'zod';
import { medicineForms } from '../medicines/medicine';
import { productCodeSchema } from './productCode';

/** A suggestion for the medicine form. The person confirms it against their pack. */
export const catalogProductSchema = z.object({
  name: z.string(),
  strength: z.string(),
  substance: z.string(),
  form: z.enum(medicineForms),
  /** The official lists do not say. */
  role: z.enum(['controller', 'reliever', 'other']).optional(),
  /** Units in one inhaler or box, where that is known. */
  packSizes: z.array(z.number()),
  code: productCodeSchema.optional(),
});

export type CatalogProduct = z.infer<typeof catalogProductSchema>;
