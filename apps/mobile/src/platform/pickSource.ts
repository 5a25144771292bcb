/** Lets the person pick a file of any size, which is then read piece by piece. */
import type { Source } from '@asthma-diary/exchange/bytes/source';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { passingFile } from './shownFiles';

export interface PickedSource extends Source {
  name: string;
  /** Removes the picker's copy. Call it once. */
  discard(): void;
}

async function copyOf(uri: string): Promise<File> {
  const copy = passingFile('picked');
  await new File(uri).copy(copy);
  return copy;
}

/** Any type is offered, since apps and cloud drives label CSV files in many ways. */
export async function pickSource(): Promise<PickedSource | undefined> {
  // Android's picker copies on the main thread, and the system ends an app that holds that for 5 seconds.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const picked = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
  if (!picked) return undefined;
  const file = copyToCacheDirectory ? new File(picked.uri) : await copyOf(picked.uri);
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
