import { ApiError } from '@asthma-diary/core/api/errors';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { type Database, withUser } from '../db/database';
import { throttle } from './throttle';
import { newToken } from './tokens';

const common = new Set<string>(dictionary['passwords-common']);

/** Keyboards spell "é" in two ways. */
const normalised = (password: string): string => password.normalize('NFKC');

/** A listed password, also with digits or signs after it, or anything short said over and over. */
function isCommon(password: string): boolean {
  const lower = password.toLowerCase();
  return (
    common.has(lower) ||
    common.has(lower.replace(/[^a-z]+$/, '')) ||
    /^(.{1,10})\1+$/.test(lower) ||
    '01234567890123456789'.includes(lower)
  );
}

/** The library's defaults are Argon2id at OWASP's minimum: 19 MiB, two passes. */
export async function hashNewPassword(password: string): Promise<string> {
  if (isCommon(password)) throw new ApiError('passwordTooCommon', 'This password is too common.');
  return hash(normalised(password));
}

const noOnesHash = hash(newToken());

/** Takes as long for an unknown account as for a known one. */
export const matchesPassword = async (stored: string | undefined, password: string): Promise<boolean> =>
  verify(stored ?? (await noOnesHash), normalised(password));

/** For what a stolen token alone must not be able to do. */
export async function confirmPassword(db: Database, userId: string, password: string): Promise<void> {
  await throttle(db, 'confirmPassword', userId);
  const [account] = await withUser(db, userId, (query) =>
    query<{ password_hash: string }>('SELECT password_hash FROM accounts'),
  );
  if (!(await matchesPassword(account?.password_hash, password)))
    throw new ApiError('wrongPassword', 'The password is wrong.');
}
