/** Gives a file to the share sheet, or a PDF to the printer. */
import type { Bytes } from '@asthma-diary/core/files/file';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type Destination = 'share' | 'print' | 'download';

export const destinations: Destination[] = ['share', 'print'];

const folder = () => new Directory(Paths.cache, 'handed-over');

/** Not done straight after sharing: on Android the other app may read the file only later. */
export function removeHandedOverFiles(): void {
  if (folder().exists) folder().delete();
}

function createFile(name: string): File {
  removeHandedOverFiles();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  return file;
}

const uniformTypes = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'application/zip': 'public.zip-archive',
};

/** `fill` writes it piece by piece, so it is never in memory as a whole. Nothing is shared if that fails. */
export async function handOverFile<T>(
  name: string,
  mimeType: keyof typeof uniformTypes,
  fill: (write: (piece: Bytes) => void) => Promise<T>,
): Promise<T> {
  const file = createFile(name);
  const handle = file.open();
  try {
    const result = await fill((piece) => handle.writeBytes(piece)).finally(() => handle.close());
    await shareAsync(file.uri, { mimeType, UTI: uniformTypes[mimeType] });
    return result;
  } catch (error) {
    removeHandedOverFiles();
    throw error;
  }
}

export async function handOverPdf(
  destination: Destination,
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = createFile(name);
  file.write(bytes);
  if (destination === 'share')
    return shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  await printAsync({ uri: file.uri }).catch((error: { code?: string }) => {
    // This is how iOS reports that the person closed the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
