/** Lets the person pick a file of any size, which is then read piece by piece. */
import type { Source } from '@asthma-diary/exchange/bytes/source';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export interface PickedSource extends Source {
  name: string;
  /** Removes the picker's copy. Call it once. */
  discard(): void;
}

/** Any type is offered, since apps and cloud drives label CSV files in many ways. */
export async function pickSource(): Promise<PickedSource | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    name: picked.name,
    size: file.size,
    async read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    discard() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}
