/** A sign-in holds a short-lived access token and a refresh token that changes each time it is used. */
import type { Tokens } from '@asthma-diary/core/api/accounts';
import { ApiError } from '@asthma-diary/core/api/errors';
import { type Database, type Query, withUser } from '../db/database';
import type { Caller } from '../http/route';
import { digestOf, newToken } from './tokens';

const ACCESS_LIFE = "interval '15 minutes'";
export const IS_ALIVE = "refreshed_at > now() - interval '180 days'";

function newTokens() {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  return { tokens, hashes: [digestOf(tokens.accessToken), digestOf(tokens.refreshToken)] };
}

export async function beginSignIn(query: Query, device: string): Promise<Tokens> {
  const { tokens, hashes } = newTokens();
  await query(`DELETE FROM sign_ins WHERE NOT ${IS_ALIVE}`);
  await query(
    'INSERT INTO sign_ins (user_id, access_hash, refresh_hash, device) VALUES (current_user_id(), $1, $2, $3)',
    [...hashes, device],
  );
  return tokens;
}

export async function rotateTokens(query: Query, refreshToken: string): Promise<Tokens | undefined> {
  const { tokens, hashes } = newTokens();
  const rotated = await query(
    `UPDATE sign_ins SET access_hash = $1, refresh_hash = $2, previous_refresh_hash = $3, refreshed_at = now()
     WHERE $3 IN (refresh_hash, previous_refresh_hash) AND ${IS_ALIVE} RETURNING id`,
    [...hashes, digestOf(refreshToken)],
  );
  return rotated.length > 0 ? tokens : undefined;
}

export async function authenticate(db: Database, authorization = ''): Promise<Caller> {
  const accessHash = digestOf(authorization.replace(/^Bearer /i, ''));
  const [signIn] = await db.query<Caller & { firstUse: boolean }>(
    `SELECT user_id AS "userId", id AS "signInId", previous_refresh_hash IS NOT NULL AS "firstUse"
     FROM sign_ins WHERE access_hash = $1 AND refreshed_at > now() - ${ACCESS_LIFE}`,
    [accessHash],
  );
  if (!signIn) throw new ApiError('tokenExpired', 'The access token is missing, unknown or expired.');
  // The device has the new tokens, so the one that they replaced can go.
  if (signIn.firstUse) {
    await withUser(db, signIn.userId, (query) =>
      query('UPDATE sign_ins SET previous_refresh_hash = NULL WHERE access_hash = $1', [accessHash]),
    );
  }
  return signIn;
}
