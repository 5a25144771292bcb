import { z } from 'zod';
import { fileFields } from '../files/file';
import { withoutEnding } from '../files/fileType';
import { MAX_NAME_LENGTH, nameSchema } from '../records/fields';
import { momentFields } from '../time/moment';

/** In the order in which they are listed. */
export const documentCategories = ['emergencyPlan', 'therapy', 'finding', 'other'] as const;
export type DocumentCategory = (typeof documentCategories)[number];

/** Its moment is when it was added. */
export const documentSchema = z.object({
  ...momentFields,
  category: z.enum(documentCategories),
  title: nameSchema,
  ...fileFields,
});

export const titleFromFileName = (name: string): string =>
  withoutEnding(name.normalize()).replaceAll('_', ' ').trim().slice(0, MAX_NAME_LENGTH);

/** Any system takes it as a file name: 60 letters stay under 255 bytes. */
export const pdfNameOf = (title: string): string =>
  `${[...title.replace(/[^\p{L}\p{N}-]+/gu, ' ').trim()].slice(0, 60).join('') || 'document'}.pdf`;
