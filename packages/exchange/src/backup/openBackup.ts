/** Checks every record and every file of a backup, so that a damaged one is refused before anything changes. */
import { type Bytes, MAX_FILE_BYTES, MEGABYTE } from '@asthma-diary/core/files/file';
import { type Envelope, isKnownKind } from '@asthma-diary/core/records/envelope';
import { idSchema } from '@asthma-diary/core/records/fields';
import { definitionOf } from '@asthma-diary/core/records/registry';
import { versionSchema } from '@asthma-diary/core/records/version';
import { sum } from 'd3-array';
import { z } from 'zod';
import type { OnProgress, Source } from '../bytes/source';
import { bytesOf, isZip, type Member, membersOf } from '../bytes/zip';
import { limits, Refusal } from '../problems';
import {
  BACKUP_VERSION,
  type Checksum,
  filesAmong,
  isBackup,
  MANIFEST,
  manifestSchema,
  pathOfFile,
  RECORDS,
} from './format';

export interface OpenedBackup {
  madeAt: number;
  records: Envelope[];
  /** By the id of their record. Each is read again when it is asked for. */
  files: Map<string, () => Promise<Bytes>>;
}

const MAX_MANIFEST_BYTES = 4 * MEGABYTE;

const envelopeSchema = z.object({
  kind: z.string(),
  id: idSchema,
  personId: idSchema,
  version: versionSchema,
  body: z.looseObject({}),
});

const damaged = () => new Refusal({ cause: 'damagedBackup' });

function parsed<T>(schema: z.ZodType<T>, json: string): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw damaged();
  }
}

function checkRecords(records: Envelope[]): void {
  if (new Set(records.map(({ id }) => id)).size < records.length) throw damaged();
  if (!records.some(({ kind }) => kind === 'person')) throw damaged();
  // The checksum was right, so what does not fit was written by an app that allows more. Unknown kinds are kept.
  if (
    records.some(({ kind, body }) => isKnownKind(kind) && !definitionOf(kind).schema.safeParse(body).success)
  )
    throw new Refusal({ cause: 'newerBackup' });
}

async function check(members: Member[], checksum: Checksum, onProgress?: OnProgress): Promise<OpenedBackup> {
  const byName = new Map(members.map((member) => [member.name, member]));
  async function read(name: string, maxBytes: number, sha256?: string): Promise<Bytes> {
    const member = byName.get(name);
    const bytes = member && (await bytesOf(member, maxBytes));
    if (!bytes || (sha256 !== undefined && (await checksum(bytes)) !== sha256)) throw damaged();
    return bytes;
  }

  const manifestText = new TextDecoder().decode(await read(MANIFEST, MAX_MANIFEST_BYTES));
  if (parsed(z.object({ version: z.int() }), manifestText).version > BACKUP_VERSION)
    throw new Refusal({ cause: 'newerBackup' });
  const manifest = parsed(manifestSchema, manifestText);

  const lines = new TextDecoder().decode(
    await read(RECORDS, limits.backupRecordsBytes, manifest.recordsSha256),
  );
  const records = lines.split('\n').flatMap((line) => (line ? parsed(envelopeSchema, line) : []));
  checkRecords(records);

  const facts = new Map(filesAmong(records).map((file) => [file.id, file]));
  const files: OpenedBackup['files'] = new Map();
  for (const id of manifest.files) {
    const sha256 = facts.get(id)?.sha256;
    if (!sha256)
      throw records.some((record) => record.id === id) ? new Refusal({ cause: 'newerBackup' }) : damaged();
    if (files.has(id)) throw damaged();
    const readChecked = () => read(pathOfFile(id), MAX_FILE_BYTES, sha256);
    await readChecked();
    files.set(id, readChecked);
    await onProgress?.(files.size / manifest.files.length);
  }
  return { madeAt: manifest.madeAt, records, files };
}

export async function openBackup(
  source: Source,
  checksum: Checksum,
  onProgress?: OnProgress,
): Promise<OpenedBackup> {
  try {
    const members = isZip(await source.read(0, 4)) ? await membersOf(source) : [];
    if (!isBackup(members)) throw new Refusal({ cause: 'notBackup' });
    if (sum(members, ({ size }) => size) > limits.backupBytes + MAX_MANIFEST_BYTES)
      throw new Refusal({ cause: 'unpacksTooLarge', maxBytes: limits.backupBytes });
    return await check(members, checksum, onProgress);
  } catch (error) {
    throw error instanceof Refusal && error.problem.cause === 'damaged' ? damaged() : error;
  }
}
