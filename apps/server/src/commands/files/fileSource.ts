import { open, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Source } from '@asthma-diary/exchange/bytes/source';

/** `npm run` changes to the checkout's root, and keeps where it was called from here. */
export const pathAsTyped = (file: string): string =>
  resolve(process.env.npm_lifecycle_event === 'cli' ? (process.env.INIT_CWD ?? '') : '', file);

export async function withFile<T>(file: string, work: (source: Source) => Promise<T>): Promise<T> {
  const path = pathAsTyped(file);
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw new Error(`There is no file at ${path}.`);
  const handle = await open(path);
  try {
    return await work({
      size: found.size,
      async read(start, length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, (await handle.read(bytes, 0, length, start)).bytesRead);
      },
    });
  } finally {
    await handle.close();
  }
}
