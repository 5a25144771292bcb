import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../db/database';
import { flushPath } from '../db/flush';
import type { Settings } from '../settings';
import { diskStorage, unlessMissing } from './diskStorage';
import type { Storage } from './storage';

export interface Files {
  storage: Storage;
  serverKey: Buffer;
  /** Holds uploads, encrypted already, until they are known to be whole and right. */
  incomingFolder: string;
}

/** Made at the first start. Linking never replaces, so instances that start together agree on one. */
async function keyIn(dataDir: string): Promise<string> {
  const path = join(dataDir, 'file-key');
  if (!existsSync(path)) {
    if ((await unlessMissing(readdir(join(dataDir, 'files'))))?.length)
      throw new Error(`There are stored files, but their key is missing. Restore ${path}, or set FILE_KEY.`);
    const draft = `${path}-${randomUUID()}`;
    await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
    await flushPath(dataDir, true);
  }
  return readFile(path, 'utf8');
}

export async function openFiles({ dataDir, fileKey, s3 }: Settings): Promise<Files> {
  const incomingFolder = join(dataDir, 'incoming');
  await mkdir(incomingFolder, { recursive: true, mode: 0o700 });
  const serverKey = Buffer.from(fileKey ?? (await keyIn(dataDir)), 'hex');
  if (serverKey.length !== 32)
    throw new Error(`The file-key in ${dataDir} is damaged. Restore it from a backup.`);
  // The SDK is large, and is loaded only where it is used.
  const storage = s3 ? (await import('./s3Storage')).s3Storage(s3) : diskStorage(join(dataDir, 'files'));
  return { storage, serverKey, incomingFolder };
}

/** Instances with keys of their own would each store files that no other can read, and in folders of their own. */
export async function requireSharedKey(db: Database, { serverKey }: Files): Promise<void> {
  const own = createHmac('sha256', serverKey).update('fingerprint').digest('hex');
  await db.query('INSERT INTO file_key (fingerprint) VALUES ($1) ON CONFLICT DO NOTHING', [own]);
  if ((await db.query('SELECT FROM file_key WHERE fingerprint = $1', [own])).length === 0)
    throw new Error(
      'This database belongs to another file key. Give every instance the same FILE_KEY and S3 bucket, or the same DATA_DIR.\n' +
        'If the key is lost for good, empty the file store and run "DELETE FROM file_key": devices then send their files again.',
    );
}
