/** An upload is checked and encrypted as it streams by, and is stored only if it is the file that its record describes. */
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '@asthma-diary/core/api/errors';
import { FILE_ID_HEADER, filesApi } from '@asthma-diary/core/api/files';
import { type FileFacts, MAX_FILE_BYTES } from '@asthma-diary/core/files/file';
import { HEAD_BYTES, typeOfContent } from '@asthma-diary/core/files/fileType';
import { idSchema } from '@asthma-diary/core/records/fields';
import { withUser } from '../db/database';
import { route, type Services } from '../http/route';
import { factsOfFile, runCheck, UPLOAD_MINUTES } from './checks';
import { encrypt } from './encryption';

async function* matching({ mime, sizeBytes, sha256 }: FileFacts, body: AsyncIterable<Buffer>) {
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > sizeBytes)
      throw new ApiError('tooLarge', `The body is over the ${sizeBytes} bytes that its record states.`);
    if (head.length < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
    hash.update(chunk);
    yield chunk;
  }
  if (size === 0) throw new ApiError('invalidRequest', 'The body is empty.');
  if (size < sizeBytes || hash.digest('hex') !== sha256)
    throw new ApiError(
      'invalidRequest',
      'The body does not have the size and checksum that its record states.',
    );
  if (typeOfContent(head) !== mime) throw new ApiError('unsupportedMediaType', `The content is not ${mime}.`);
}

async function checkRoom({ db, files, settings }: Services, userId: string, id: string): Promise<void> {
  // Uploads first: one that ends in between is then counted twice rather than not at all.
  const incoming = await withUser(db, userId, (query) =>
    query<{ size: number }>('SELECT max(incoming_bytes) AS size FROM file_checks GROUP BY file_id'),
  );
  const stored = (await files.storage.list(userId)).filter((file) => file.id !== id);
  if ([...incoming, ...stored].reduce((sum, { size }) => sum + size, 0) > settings.bytesPerUser)
    throw new ApiError('storageFull', `An account holds at most ${settings.bytesPerUser} bytes of files.`);
}

export const uploadRoute = route(filesApi.upload, async ({ caller: { userId }, request, ...services }) => {
  const { db, files } = services;
  const id = idSchema.safeParse(request.headers[FILE_ID_HEADER]).data;
  if (!id) throw new ApiError('invalidRequest', `The header ${FILE_ID_HEADER} must be a record's id.`);
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES)
    throw new ApiError('tooLarge', `The body is over ${MAX_FILE_BYTES} bytes.`);
  const facts = await factsOfFile(db, userId, id);
  if (!facts) throw new ApiError('notFound', 'No such record has a file. Sync the record first.');

  const check = { id: randomUUID(), fileId: id };
  await withUser(db, userId, (query) =>
    query(
      `INSERT INTO file_checks VALUES (current_user_id(), $1, $2, now() + interval '${UPLOAD_MINUTES} minutes', $3)`,
      [check.id, id, facts.sizeBytes],
    ),
  );
  try {
    await checkRoom(services, userId, id);
    const path = join(files.incomingFolder, check.id);
    // A refusal must leave the connection open, or the device would never hear it.
    const body = matching(facts, request.raw.iterator({ destroyOnReturn: false }));
    await pipeline(encrypt({ ...files, userId, id }, body), createWriteStream(path, { mode: 0o600 }));
    await files.storage.put(userId, id, path);
  } catch (error) {
    if (request.raw.readableAborted) throw new ApiError('invalidRequest', 'The upload was cut off.');
    throw error;
  } finally {
    request.raw.resume();
    // The record or the account may have been deleted meanwhile.
    await runCheck(services, userId, check);
  }
  return { id };
});
