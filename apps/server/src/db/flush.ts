import { open } from 'node:fs/promises';

/** Forces a file, or a folder's list of files, to the disk. */
export async function flushPath(path: string, isFolder: boolean): Promise<void> {
  // Windows cannot open a folder, and journals its entries anyway.
  if (isFolder && process.platform === 'win32') return;
  const handle = await open(path, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}
