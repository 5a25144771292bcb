/** What a signed-in user can do with their account. Row-level security confines each statement to it. */
import { accountsApi } from '@asthma-diary/core/api/accounts';
import { type Database, withUser } from '../db/database';
import { route } from '../http/route';
import { deleteAccount } from './deletion';
import { confirmPassword, hashNewPassword } from './passwords';
import { IS_ALIVE } from './signIns';

async function endSignIn(db: Database, userId: string, signInId: string) {
  await withUser(db, userId, (query) => query('DELETE FROM sign_ins WHERE id = $1', [signInId]));
  await db.flush();
  return {};
}

export const accountRoutes = [
  route(accountsApi.signOut, ({ caller, db }) => endSignIn(db, caller.userId, caller.signInId)),

  route(accountsApi.endSignIn, ({ body, caller, db }) => endSignIn(db, caller.userId, body.id)),

  route(accountsApi.listSignIns, async ({ caller, db }) => ({
    signIns: await withUser(db, caller.userId, (query) =>
      query<{ id: string; device: string; lastUsedAt: number; current: boolean }>(
        `SELECT id, device, round(extract(epoch FROM refreshed_at) * 1000)::float8 AS "lastUsedAt", id = $1 AS current
         FROM sign_ins WHERE ${IS_ALIVE} ORDER BY current DESC, refreshed_at DESC`,
        [caller.signInId],
      ),
    ),
  })),

  route(accountsApi.changePassword, async ({ body, caller, db }) => {
    await confirmPassword(db, caller.userId, body.current);
    const passwordHash = await hashNewPassword(body.password);
    await withUser(db, caller.userId, async (query) => {
      await query('UPDATE accounts SET password_hash = $1', [passwordHash]);
      await query('DELETE FROM sign_ins WHERE id <> $1', [caller.signInId]);
      await query('DELETE FROM password_resets');
    });
    await db.flush();
    return {};
  }),

  route(accountsApi.deleteAccount, async ({ body, caller, db, files }) => {
    await confirmPassword(db, caller.userId, body.password);
    await deleteAccount({ db, files }, caller.userId);
    return {};
  }),
];
