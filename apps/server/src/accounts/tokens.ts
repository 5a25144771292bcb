import { createHash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Only hashes are stored. Tokens are random, so a fast hash is enough. */
export const digestOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');
