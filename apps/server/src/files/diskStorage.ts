import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flushPath } from '../db/flush';
import type { Ledger, Storage } from './storage';

export const unlessMissing = <T>(work: Promise<T>): Promise<T | undefined> =>
  work.catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });

const ledgerIn = (folder: string): Ledger => ({
  async add(name) {
    if (await mkdir(folder, { recursive: true })) await flushPath(dirname(folder), true);
    await writeFile(join(folder, name), '');
    await flushPath(folder, true);
  },
  has: async (name) => (await unlessMissing(stat(join(folder, name)))) !== undefined,
  list: async () => (await unlessMissing(readdir(folder))) ?? [],
});

export const diskStorage = (root: string): Storage => ({
  deletedAccounts: ledgerIn(join(dirname(root), 'deleted-accounts')),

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
