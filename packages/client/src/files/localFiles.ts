/**
 * Files lie in the diary's own database. So they are encrypted and erased with it, and a record and its
 * file are stored together or not at all. A trigger removes a file when its record is deleted.
 */
import type { Bytes, FileRecord } from '@asthma-diary/core/files/file';
import type { Sql } from '../store/database';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

/** What a store's listeners are told when a file has arrived or has been sent. */
export const FILES_CHANGED = 'files';

/** Bounds what one statement carries to and from the database. */
const PART_BYTES = 512 * 1024;

export type UploadState = 'waiting' | 'sent' | 'storageFull' | 'refused';

/** Does nothing if the file is here already, or its record has been deleted. */
export async function putFile(
  { sql, announce }: Transaction,
  id: string,
  bytes: Bytes,
  upload: UploadState = 'waiting',
): Promise<void> {
  const added = await sql(
    'INSERT OR IGNORE INTO files SELECT id, ? FROM records WHERE id = ? AND body IS NOT NULL RETURNING id',
    [upload, id],
  );
  if (added.length === 0) return;
  for (let start = 0; start < bytes.length; start += PART_BYTES)
    await sql('INSERT INTO file_parts VALUES (?, ?, ?)', [id, start, bytes.slice(start, start + PART_BYTES)]);
  announce(FILES_CHANGED);
}

export async function readFile(
  sql: Sql,
  { id, sizeBytes }: Pick<FileRecord, 'id' | 'sizeBytes'>,
): Promise<Bytes | undefined> {
  const bytes = new Uint8Array(sizeBytes);
  for (let start = 0; start < sizeBytes; start += PART_BYTES) {
    const [part] = await sql<{ bytes: Bytes }>('SELECT bytes FROM file_parts WHERE id = ? AND start = ?', [
      id,
      start,
    ]);
    if (!part) return undefined;
    bytes.set(part.bytes, start);
  }
  return bytes;
}

/** The files on this device. */
export async function uploadStates(store: Store): Promise<Map<string, UploadState>> {
  const files = await store.query<{ id: string; upload: UploadState }>('SELECT id, upload FROM files', []);
  return new Map(files.map(({ id, upload }) => [id, upload]));
}

export const countUnsentFiles = async (store: Store): Promise<number> =>
  [...(await uploadStates(store)).values()].filter((upload) => upload !== 'sent').length;

export const setUploadState = (store: Store, ids: string[], upload: UploadState): Promise<void> =>
  store.transact(async ({ sql, announce }) => {
    const changed = await sql(
      'UPDATE files SET upload = ? WHERE upload <> ? AND id IN (SELECT value FROM json_each(?)) RETURNING id',
      [upload, upload, JSON.stringify(ids)],
    );
    if (changed.length > 0) announce(FILES_CHANGED);
  });

/** For a diary that moves: its records are in the target already. */
export async function copyFiles(source: Store, target: Transaction): Promise<void> {
  const files = await source.query<{ id: string; sizeBytes: number }>(
    `SELECT id, body ->> 'sizeBytes' AS sizeBytes FROM files CROSS JOIN records USING (id)`,
    [],
  );
  for (const file of files) {
    const bytes = await readFile(source.query, file);
    if (bytes) await putFile(target, file.id, bytes);
  }
}
