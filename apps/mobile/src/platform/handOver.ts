/** Gives a PDF to the share sheet or the printer. */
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

export async function handOverPdf(
  destination: Destination,
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  removeHandedOverFiles();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  file.write(bytes);
  if (destination === 'share')
    return shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  await printAsync({ uri: file.uri }).catch((error: { code?: string }) => {
    // This is how iOS reports that the person closed the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
