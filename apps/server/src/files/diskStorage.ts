import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { flushPath } from '../db/flush';
import type { Storage } from './storage';

export const unlessMissing = <T>(work: Promise<T>): Promise<T | undefined> =>
  work.catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });

export const diskStorage = (root: string): Storage => ({
  async put(userId, id, path) {
    const folder = join(root, userId);
    if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushPath(root, true);
    await flushPath(path, false);
    await rename(path, join(folder, id));
    await flushPath(folder, true);
  },

  get: async (userId, id) => (await unlessMissing(open(join(root, userId, id))))?.createReadStream(),

  async list(userId) {
    const files = [];
    for (const id of (await unlessMissing(readdir(join(root, userId)))) ?? []) {
      const file = await unlessMissing(stat(join(root, userId, id)));
      if (file) files.push({ id, size: file.size });
    }
    return files;
  },

  async remove(userId, id) {
    await rm(join(root, userId, id), { force: true });
    await unlessMissing(flushPath(join(root, userId), true));
  },

  async removeAll(userId) {
    await rm(join(root, userId), { recursive: true, force: true, maxRetries: 3 });
    await unlessMissing(flushPath(root, true));
  },
});
