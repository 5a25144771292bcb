/**
 * That an account was deleted is written down in the file store, as a hash of its id. A restored backup of the
 * database therefore cannot bring the account back, and its devices still hear of it, from any instance.
 */
import type { FastifyBaseLogger } from 'fastify';
import { withUser } from '../db/database';
import type { Services } from '../http/route';
import { digestOf } from './tokens';

type Keeper = Pick<Services, 'db' | 'files'>;

async function removeRows({ db, files }: Keeper, userId: string): Promise<void> {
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

export async function deleteAccount(keeper: Keeper, userId: string): Promise<void> {
  await keeper.files.storage.deletedAccounts.add(digestOf(userId));
  await removeRows(keeper, userId);
}

/**
 * Whether the account was deleted; if so, whatever is left of it goes. Undefined while the file store is
 * down, which must not keep anyone's entries from syncing.
 */
export async function finishIfDeleted(
  keeper: Keeper,
  userId: string,
  log: FastifyBaseLogger,
): Promise<boolean | undefined> {
  const isDeleted = await keeper.files.storage.deletedAccounts
    .has(digestOf(userId))
    .catch((err) => void log.error({ err }, 'the file store did not answer'));
  if (isDeleted && (await keeper.db.query('SELECT FROM accounts WHERE user_id = $1', [userId])).length > 0)
    await removeRows(keeper, userId);
  return isDeleted;
}

/** At start: removes what a restore brought back, or a crash left half done. */
export async function finishDeletions(keeper: Keeper): Promise<void> {
  const digests = await keeper.files.storage.deletedAccounts.list().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The file store cannot be used: ${error.message || error.code}`);
  });
  if (digests.length === 0) return;
  const revived = await keeper.db.query<{ user_id: string }>(
    `SELECT user_id FROM accounts WHERE encode(sha256(user_id::text::bytea), 'hex') IN (SELECT unnest($1::text[]))`,
    [digests],
  );
  for (const { user_id } of revived) await removeRows(keeper, user_id);
}
