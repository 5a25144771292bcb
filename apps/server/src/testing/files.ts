import { createHash, randomBytes } from 'node:crypto';
import { reading } from './records';

export const SECRET = 'salbutamol twice';
export const pdfOf = (size: number) =>
  Buffer.concat([Buffer.from(`%PDF-1.4 ${SECRET}`), randomBytes(size)], size);

export const documentOf = (bytes: Buffer) =>
  reading(
    {},
    {
      kind: 'document',
      body: {
        at: 0,
        offset: 0,
        category: 'finding',
        title: 'Finding',
        mime: 'application/pdf',
        sizeBytes: bytes.length,
        sha256: createHash('sha256').update(bytes).digest('hex'),
      },
    },
  );

export const post = (url: string, { accessToken }, headers: object, body) =>
  fetch(url, {
    method: 'POST',
    body,
    duplex: 'half',
    headers: { authorization: `Bearer ${accessToken}`, ...headers },
  });

export const upload = (server, user, id: string, body) =>
  post(
    `${server.url}/api/files/upload`,
    user.tokens,
    { 'content-type': 'application/octet-stream', 'file-id': id },
    body,
  );

export const download = (server, user, id: string) =>
  post(
    `${server.url}/api/files/download`,
    user.tokens,
    { 'content-type': 'application/json' },
    JSON.stringify({ id }),
  );
