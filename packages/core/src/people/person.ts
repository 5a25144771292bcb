import { z } from 'zod';
import { placeSchema } from '../pollen/place';
import { allergens } from '../pollen/scale';
import { plainUnit } from '../readings/typedValue';
import { nameSchema } from '../records/fields';
import { type LocalDate, yearsBetween } from '../time/dates';
import { localDateSchema, momentFields } from '../time/moment';

export const HEIGHT_CM = { min: 40, max: 250 };
export const HEIGHT_UNIT = plainUnit('cm');

export const MAX_QUESTIONS_LENGTH = 500;

export const personSchema = z.object({
  name: nameSchema.optional(),
  birthDate: localDateSchema.optional(),
  heightCm: z.int().min(HEIGHT_CM.min).max(HEIGHT_CM.max).optional(),
  /** The first person has none. */
  addedAt: momentFields.at.optional(),
  /** Nothing asks this person to measure. */
  symptomsOnly: z.boolean().optional(),
  /** When a carer last said that a child's personal best still holds. */
  bestReviewedAt: momentFields.at.optional(),
  pollenPlace: placeSchema.optional(),
  allergens: z.array(z.enum(allergens)).max(allergens.length).optional(),
  pollenAlerts: z.boolean().optional(),
  /** For the next visit. They stand on the PDF's first page. */
  questions: z.string().max(MAX_QUESTIONS_LENGTH).optional(),
});

export type Person = z.infer<typeof personSchema>;

/** Under 12, lower readings are accepted. Without a birth date the person counts as an adult. */
export const isChildOn = (person: Person, date: LocalDate): boolean =>
  person.birthDate !== undefined && yearsBetween(person.birthDate, date) < 12;
