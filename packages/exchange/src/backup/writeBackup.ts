import type { Bytes, FileFacts } from '@asthma-diary/core/files/file';
import type { Envelope } from '@asthma-diary/core/records/envelope';
import { sum } from 'd3-array';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { OnProgress } from '../bytes/source';
import { limits, Refusal } from '../problems';
import {
  BACKUP_VERSION,
  type Checksum,
  filesAmong,
  MANIFEST,
  type Manifest,
  pathOfFile,
  RECORDS,
} from './format';

export interface BackupContent {
  /** Without deletion marks. */
  records: Envelope[];
  /** Undefined for a file that cannot be had. */
  readFile(file: FileFacts & { id: string }): Promise<Bytes | undefined>;
  madeAt: number;
}

interface Options {
  write(piece: Bytes): void;
  checksum: Checksum;
  onProgress?: OnProgress;
}

/** Holds one file in memory at a time. Resolves to the number of files that are missing from the backup. */
export async function writeBackup(
  { records, readFile, madeAt }: BackupContent,
  { write, checksum, onProgress }: Options,
): Promise<number> {
  const lines = strToU8(records.map((record) => `${JSON.stringify(record)}\n`).join('')) as Bytes;
  const files = filesAmong(records);
  const total = lines.length + sum(files, ({ sizeBytes }) => sizeBytes);
  // Never a backup that could not be restored.
  if (lines.length > limits.backupRecordsBytes)
    throw new Refusal({ cause: 'tooLarge', maxBytes: limits.backupRecordsBytes });
  if (total > limits.backupBytes) throw new Refusal({ cause: 'tooLarge', maxBytes: limits.backupBytes });

  const pieces: Bytes[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece as Bytes);
  });
  // fflate would catch an error thrown by `write`, so that is called outside it.
  const flush = () => pieces.splice(0).forEach(write);
  let done = 0;
  async function add(member: ZipDeflate | ZipPassThrough, bytes: Bytes): Promise<void> {
    zip.add(member);
    member.push(bytes, true);
    flush();
    done += bytes.length;
    await onProgress?.(Math.min(1, done / total));
  }

  const manifest: Manifest = {
    version: BACKUP_VERSION,
    madeAt,
    recordsSha256: await checksum(lines),
    files: [],
  };
  await add(new ZipDeflate(RECORDS, { level: 1 }), lines);
  for (const file of files) {
    const bytes = await readFile(file);
    // One file that has gone bad on this device must not spoil the whole backup.
    if (!bytes || (await checksum(bytes)) !== file.sha256) continue;
    manifest.files.push(file.id);
    await add(new ZipPassThrough(pathOfFile(file.id)), bytes);
  }
  await add(new ZipPassThrough(MANIFEST), strToU8(JSON.stringify(manifest)) as Bytes);
  zip.end();
  flush();
  return files.length - manifest.files.length;
}
