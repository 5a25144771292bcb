import { z } from 'zod';
import { medicineForms } from '../medicines/medicine';
import { packCodeSchema } from '../scanning/packCode';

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
  code: packCodeSchema.optional(),
});

export type CatalogProduct = z.infer<typeof catalogProductSchema>;

export const unknownProduct: CatalogProduct = {
  name: '',
  strength: '',
  substance: '',
  form: 'inhaler',
  packSizes: [],
};

/** For the official lists. The German one's strengths often differ from the box, so they are never filled in. */
export const withoutStrength = (product: CatalogProduct): CatalogProduct => ({ ...product, strength: '' });
