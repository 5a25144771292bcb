import type { Bytes } from '@asthma-diary/core/files/file';
import { MINUTE } from '@asthma-diary/core/time/dates';

export const destinations = ['download'];

export function removeHandedOverFiles(): void {}

export async function handOverFile<T>(
  name: string,
  type: string,
  fill: (write: (piece: Bytes) => void) => Promise<T>,
): Promise<T> {
  // The browser may keep blobs on disk, which it cannot do with arrays.
  const pieces: Blob[] = [];
  const result = await fill((piece) => pieces.push(new Blob([piece])));
  const href = URL.createObjectURL(new Blob(pieces, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return result;
}

export const handOverPdf = (_destination: string, name: string, bytes: Bytes): Promise<void> =>
  handOverFile(name, 'application/pdf', async (write) => write(bytes));
