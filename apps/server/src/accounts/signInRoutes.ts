import { randomUUID } from 'node:crypto';
import { accountsApi } from '@asthma-diary/core/api/accounts';
import { ApiError } from '@asthma-diary/core/api/errors';
import { withUser } from '../db/database';
import { route } from '../http/route';
import { finishIfDeleted } from './deletion';
import { hashNewPassword, matchesPassword } from './passwords';
import { beginSignIn, rotateTokens } from './signIns';
import { throttle } from './throttle';

const signUp = route(
  accountsApi.signUp,
  async ({ body: { email, password, device, consentVersion }, db, request }) => {
    await throttle(db, 'perAddress', `sign-up ${request.ip}`);
    const passwordHash = await hashNewPassword(password);
    const accountId = randomUUID();
    const tokens = await withUser(db, accountId, async (query) => {
      const created = await query(
        'INSERT INTO accounts (user_id, email, password_hash, consent_version) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING user_id',
        [accountId, email, passwordHash, consentVersion],
      );
      if (created.length === 0) return undefined;
      await query('INSERT INTO sync_heads (user_id) VALUES ($1)', [accountId]);
      return beginSignIn(query, device);
    });
    if (!tokens) throw new ApiError('emailTaken', 'There is already an account with this address.');
    await db.flush();
    return { accountId, email, tokens };
  },
);

const signIn = route(
  accountsApi.signIn,
  async ({ body: { email, password, device }, db, files, request }) => {
    await throttle(db, 'perAddress', `sign-in ${request.ip}`);
    await throttle(db, 'signInFromAddress', `${email} ${request.ip}`);
    await throttle(db, 'signInPerAccount', email);
    const [account] = await db.query<{ user_id: string; password_hash: string }>(
      'SELECT user_id, password_hash FROM accounts WHERE email = $1',
      [email],
    );
    const matches = await matchesPassword(account?.password_hash, password);
    const tokens =
      account &&
      matches &&
      !(await finishIfDeleted({ db, files }, account.user_id, request.log)) &&
      (await withUser(db, account.user_id, async (query) => {
        // A reset that happened while the password was being checked must end this sign-in too.
        const unchanged = await query('SELECT FROM accounts WHERE password_hash = $1 FOR SHARE', [
          account.password_hash,
        ]);
        return unchanged.length > 0 && beginSignIn(query, device);
      }));
    if (!tokens) throw new ApiError('wrongCredentials', 'The e-mail address or the password is wrong.');
    await db.flush();
    return { accountId: account.user_id, email, tokens };
  },
);

const refresh = route(
  accountsApi.refresh,
  async ({ body: { accountId, refreshToken }, db, files, request }) => {
    const tokens = await withUser(db, accountId, (query) => rotateTokens(query, refreshToken));
    // Asked second, so that a deletion in between is never taken for an unknown account.
    const isDeleted = await finishIfDeleted({ db, files }, accountId, request.log);
    if (isDeleted) throw new ApiError('accountDeleted', 'This account has been deleted.');
    if (tokens) {
      await db.flush();
      return tokens;
    }
    if (isDeleted === undefined) throw new Error('The ledger of deleted accounts cannot be read');
    const [account] = await withUser(db, accountId, (query) => query('SELECT user_id FROM accounts'));
    throw account
      ? new ApiError('signedOut', 'This sign-in has ended.')
      : new ApiError('accountUnknown', 'This server does not know the account.');
  },
);

export const signInRoutes = [signUp, signIn, refresh];
