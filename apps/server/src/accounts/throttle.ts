import { ApiError } from '@asthma-diary/core/api/errors';
import type { Database } from '../db/database';
import { digestOf } from './tokens';

const WINDOW_MINUTES = 15;

/** Tries in one window. A stranger's guesses use up their own address's allowance long before the account's. */
const LIMITS = {
  perAddress: 100,
  signInFromAddress: 10,
  signInPerAccount: 100,
  confirmPassword: 10,
  resetMail: 3,
  newPollenPlace: 30,
  receipts: 30,
};

/** Counted in the database, so that it holds across instances. No refusal outlasts its window. */
export async function throttle(db: Database, limit: keyof typeof LIMITS, subject: string): Promise<void> {
  await db.query(
    'DELETE FROM throttles WHERE key IN (SELECT key FROM throttles WHERE resets_at < now() FOR UPDATE SKIP LOCKED)',
  );
  const [counted] = await db.query<{ tries: number; seconds: number }>(
    `INSERT INTO throttles VALUES ($1, 1, now() + make_interval(mins => $2))
     ON CONFLICT (key) DO UPDATE SET tries = throttles.tries + 1
     RETURNING tries, ceil(extract(epoch FROM resets_at - now()))::integer AS seconds`,
    [digestOf(`${limit} ${subject}`), WINDOW_MINUTES],
  );
  if (counted && counted.tries > LIMITS[limit])
    throw new ApiError('tooManyRequests', 'Too many tries. Wait, and try again.', counted.seconds);
}
