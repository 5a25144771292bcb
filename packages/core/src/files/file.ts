/** A record that describes a file. The file has the record's id, never changes, and goes when the record does. */
import { z } from 'zod';
import type { DiaryRecord, Kind } from '../records/registry';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * MEGABYTE;

export const fileFields = {
  mime: z.enum(['application/pdf', 'image/jpeg', 'image/png']),
  sizeBytes: z.int().min(1).max(MAX_FILE_BYTES),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
};

export type FileFacts = z.infer<z.ZodObject<typeof fileFields>>;
export type Mime = FileFacts['mime'];
export type Bytes = Uint8Array<ArrayBuffer>;

export const fileKinds = ['document', 'medicinePhoto'] as const satisfies Kind[];
export type FileRecord = DiaryRecord<(typeof fileKinds)[number]>;
