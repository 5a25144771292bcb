/**
 * A stored file is a 12-byte nonce, the AES-256-GCM ciphertext and a 16-byte tag. Each user has a key of
 * their own, derived from the server's. The file's id is authenticated, so no file can stand in for another.
 */
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Seal {
  serverKey: Buffer;
  userId: string;
  id: string;
}

const userKey = ({ serverKey, userId }: Seal) =>
  Buffer.from(hkdfSync('sha256', serverKey, userId, 'files', 32));

export async function* encrypt(seal: Seal, plain: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, userKey(seal), nonce).setAAD(Buffer.from(seal.id));
  yield nonce;
  for await (const chunk of plain) yield cipher.update(chunk);
  yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
}

/** The last bytes come only once the tag is right, so a changed file never arrives whole. */
export async function* decrypt(seal: Seal, stored: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const heldBack = TAG_BYTES + 1;
  let decipher: ReturnType<typeof begin> | undefined;
  let rest = Buffer.alloc(0);
  const begin = () =>
    createDecipheriv(CIPHER, userKey(seal), rest.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    }).setAAD(Buffer.from(seal.id));

  for await (const chunk of stored) {
    rest = Buffer.concat([rest, chunk]);
    if (!decipher && rest.length >= NONCE_BYTES) {
      decipher = begin();
      rest = rest.subarray(NONCE_BYTES);
    }
    if (!decipher || rest.length <= heldBack) continue;
    yield decipher.update(rest.subarray(0, -heldBack));
    rest = rest.subarray(-heldBack);
  }
  if (!decipher) throw new Error('The stored file is cut short');
  decipher.setAuthTag(rest.subarray(-TAG_BYTES));
  yield Buffer.concat([decipher.update(rest.subarray(0, -TAG_BYTES)), decipher.final()]);
}
