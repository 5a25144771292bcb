/** Pickers and viewers work on plain files in the cache. They last only while they are needed. */
import type { Bytes, Mime } from '@asthma-diary/core/files/file';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'shown');

/** For what a killed app left behind. */
export function removeShownFiles(): void {
  if (folder().exists) folder().delete();
}

/** It does not exist yet. */
export function passingFile(ending: string): File {
  folder().create({ idempotent: true });
  return new File(folder(), `${randomUUID()}.${ending}`);
}

export function showFile(bytes: Bytes, mime: Mime): string {
  const file = passingFile(mime.slice(mime.indexOf('/') + 1));
  file.create();
  file.write(bytes);
  return file.uri;
}

export const readUri = (uri: string): Promise<Bytes> => new File(uri).bytes();

export function releaseUri(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Undefined where the picker's own figure is the only one. */
export const sizeOfUri = (uri: string): number | undefined => new File(uri).size;
