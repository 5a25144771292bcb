import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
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

export function s3Storage(settings: S3Settings): Storage {
  const client = s3ClientFor(settings);
  const Bucket = settings.bucket;
  const object = (userId: string, id: string) => ({ Bucket, Key: prefixOf(userId) + id });

  const storage: Storage = {
    async put(userId, id, path) {
      const file = await open(path);
      try {
        const ContentLength = (await file.stat()).size;
        await client.send(
          new PutObjectCommand({ ...object(userId, id), ContentLength, Body: file.createReadStream() }),
        );
      } finally {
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

    async list(userId) {
      const Prefix = prefixOf(userId);
      const files = [];
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix }))
        for (const { Key = '', Size = 0 } of Contents)
          files.push({ id: Key.slice(Prefix.length), size: Size });
      return files;
    },

    async remove(userId, id) {
      await client.send(new DeleteObjectCommand(object(userId, id)));
    },

    async removeAll(userId) {
      for (const { id } of await storage.list(userId)) await storage.remove(userId, id);
    },
  };
  return storage;
}
