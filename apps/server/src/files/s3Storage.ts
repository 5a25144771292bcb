import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  PutObjectCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Settings } from './settings';
import type { Storage } from './storage';

export const s3ClientFor = ({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings) =>
  new S3Client({
    // Left open, credentials, region and the "auto" defaults mode would each ask the machine's metadata service.
    credentials: { accessKeyId, secretAccessKey },
    region,
    defaultsMode: 'standard',
    endpoint,
    forcePathStyle: true,
    // Many S3 services refuse the SDK's trailing checksums, and a file carries its own authentication tag.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 60_000 },
  });

// Without the slash, one user's prefix could match another's.
const prefixOf = (userId: string) => `files/${userId}/`;

const LEDGER = 'deleted-accounts/';
/** Signing in asks the ledger, and must not hang with a store that does. */
const LEDGER_WAIT_MS = 3000;

export function s3Storage(settings: S3Settings): Storage {
  const client = s3ClientFor(settings);
  const Bucket = settings.bucket;
  const object = (userId: string, id: string) => ({ Bucket, Key: prefixOf(userId) + id });

  async function listUnder(Prefix: string) {
    const files = [];
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix }))
      for (const { Key = '', Size = 0 } of Contents) files.push({ id: Key.slice(Prefix.length), size: Size });
    return files;
  }

  const storage: Storage = {
    deletedAccounts: {
      async add(name) {
        await client.send(new PutObjectCommand({ Bucket, Key: LEDGER + name, Body: '', ContentLength: 0 }));
      },
      async has(name) {
        try {
          const abortSignal = AbortSignal.timeout(LEDGER_WAIT_MS);
          await client.send(new HeadObjectCommand({ Bucket, Key: LEDGER + name }), { abortSignal });
          return true;
        } catch (error) {
          if (error instanceof NotFound) return false;
          throw error;
        }
      },
      list: async () => (await listUnder(LEDGER)).map(({ id }) => id),
    },

    async put(userId, id, path) {
      const file = await open(path);
      const request = new AbortController();
      try {
        const ContentLength = (await file.stat()).size;
        await client.send(
          new PutObjectCommand({ ...object(userId, id), ContentLength, Body: file.createReadStream() }),
          { abortSignal: request.signal },
        );
      } finally {
        // The answer can come before the body's stream has ended, and would leave one of the SDK's 50 sockets taken.
        request.abort();
        await file.close();
      }
    },

    async get(userId, id) {
      try {
        return (await client.send(new GetObjectCommand(object(userId, id)))).Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },

    list: (userId) => listUnder(prefixOf(userId)),

    async remove(userId, id) {
      await client.send(new DeleteObjectCommand(object(userId, id)));
    },

    async removeAll(userId) {
      for (const { id } of await storage.list(userId)) await storage.remove(userId, id);
    },
  };
  return storage;
}
