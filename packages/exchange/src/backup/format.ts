/** A backup is a zip of `records.jsonl`, `files/<id>` and a manifest, which is written last. */
import { type Bytes, type FileFacts, fileKinds } from '@asthma-diary/core/files/file';
import type { Envelope } from '@asthma-diary/core/records/envelope';
import { idSchema } from '@asthma-diary/core/records/fields';
import { instantSchema } from '@asthma-diary/core/time/moment';
import { z } from 'zod';
import type { Member } from '../bytes/zip';

/** Raised when an app that knows only the version before would misread a backup. */
export const BACKUP_VERSION = 1;

export const MANIFEST = 'asthma-diary-backup.json';
export const RECORDS = 'records.jsonl';
export const pathOfFile = (id: string): string => `files/${id}`;

export const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  madeAt: instantSchema,
  /** Each file's own checksum is in its record. */
  recordsSha256: z.string(),
  files: z.array(idSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** SHA-256 in hex. Each platform has a quick one of its own. */
export type Checksum = (bytes: Bytes) => Promise<string>;

export const isBackup = (members: Member[]): boolean =>
  members.some(({ name }) => name === MANIFEST || name === RECORDS);

export const filesAmong = (records: Envelope[]): (FileFacts & { id: string })[] =>
  records
    .filter(({ kind }) => fileKinds.some((each) => each === kind))
    .map(({ id, body }) => ({ ...(body as FileFacts), id }));
