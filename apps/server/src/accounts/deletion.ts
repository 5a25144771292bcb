/**
 * That an account was deleted is written down outside the database, as an empty file named by a hash of its
 * id. A restored backup therefore cannot bring the account back, and its devices still hear of it.
 */
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withUser } from '../db/database';
import { flushPath } from '../db/flush';
import type { Services } from '../http/route';
import { digestOf } from './tokens';

type Storage = Pick<Services, 'db' | 'settings' | 'files'>;

const ledgerOf = ({ settings }: Pick<Services, 'settings'>): string =>
  join(settings.dataDir, 'deleted-accounts');

export const wasDeleted = (storage: Pick<Services, 'db' | 'settings'>, userId: string): boolean =>
  existsSync(join(ledgerOf(storage), digestOf(userId)));

async function removeRows({ db, files }: Storage, userId: string): Promise<void> {
  // While the account's row stands, a start after a crash comes back here.
  await files.storage.removeAll(userId);
  await withUser(db, userId, async (query) => {
    // This takes the user's head along, and so waits for a push that is under way.
    await query('DELETE FROM accounts');
    await query('CALL delete_records($1)', [userId]);
  });
  await db.flush();
  // An upload may have ended in between.
  await files.storage.removeAll(userId);
}

export async function deleteAccount(storage: Storage, userId: string): Promise<void> {
  const ledger = ledgerOf(storage);
  await mkdir(ledger, { recursive: true });
  await writeFile(join(ledger, digestOf(userId)), '');
  await flushPath(ledger, true);
  await removeRows(storage, userId);
}

/** At start: removes what a restore brought back, or a crash left half done. */
export async function finishDeletions(storage: Storage): Promise<void> {
  if (!existsSync(ledgerOf(storage))) return;
  const revived = await storage.db.query<{ user_id: string }>(
    `SELECT user_id FROM accounts WHERE encode(sha256(user_id::text::bytea), 'hex') IN (SELECT unnest($1::text[]))`,
    [await readdir(ledgerOf(storage))],
  );
  for (const { user_id } of revived) await removeRows(storage, user_id);
}
