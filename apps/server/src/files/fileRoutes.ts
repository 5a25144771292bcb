import { Readable } from 'node:stream';
import { ApiError } from '@asthma-diary/core/api/errors';
import { filesApi } from '@asthma-diary/core/api/files';
import { idSchema } from '@asthma-diary/core/records/fields';
import { FileStream, route } from '../http/route';
import { factsOfFile } from './checks';
import { decrypt } from './encryption';
import { uploadRoute } from './upload';

export const fileRoutes = [
  route(filesApi.list, async ({ caller, files }) => ({
    // A file manager may have left files of its own in the folder.
    ids: (await files.storage.list(caller.userId))
      .map(({ id }) => id)
      .filter((id) => idSchema.safeParse(id).success),
  })),

  uploadRoute,

  // The record decides, so a file is out of reach from the moment of its deletion.
  route(filesApi.download, async ({ body: { id }, caller: { userId }, db, files }) => {
    const facts = await factsOfFile(db, userId, id);
    const stored = facts && (await files.storage.get(userId, id));
    if (!stored) throw new ApiError('notFound', 'There is no such file.');
    const plain = Readable.from(decrypt({ ...files, userId, id }, stored), { objectMode: false });
    return new FileStream(
      plain.once('close', () => stored.destroy()),
      facts,
    );
  }),
];
