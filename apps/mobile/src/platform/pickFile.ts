import type { PickedFile, Redrawing } from '@asthma-diary/client/files/prepareFile';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { readUri, releaseUri, sizeOfUri } from './shownFiles';

export type FileSource = 'chooseFile' | 'choosePhoto' | 'takePhoto';

export class CameraDenied extends Error {}

async function redraw(uri: string, { mime, longestSide }: Redrawing) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > longestSide)
    image = await context
      .resize(image.width > image.height ? { width: longestSide } : { height: longestSide })
      .renderAsync();
  const saved = await image.saveAsync({
    format: mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.85,
  });
  return readUri(saved.uri).finally(() => releaseUri(saved.uri));
}

const pickedAt = (uri: string, statedSize = 0, name?: string): PickedFile => ({
  name,
  sizeBytes: sizeOfUri(uri) ?? statedSize,
  read: () => readUri(uri),
  redraw: (as) => redraw(uri, as),
  discard: () => releaseUri(uri),
});

/** Undefined if the person picked nothing. */
export async function pickFile(source: FileSource): Promise<PickedFile | undefined> {
  if (source === 'chooseFile') {
    const type = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];
    const file = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    return file && pickedAt(file.uri, file.size, file.name);
  }
  if (source === 'takePhoto' && !(await requestCameraPermissionsAsync()).granted) throw new CameraDenied();
  const launch = source === 'takePhoto' ? launchCameraAsync : launchImageLibraryAsync;
  // Below full quality the picker compresses, which keeps a large sensor's photo within the limit.
  const photo = (await launch({ quality: 0.9 })).assets?.[0];
  return photo && pickedAt(photo.uri, photo.fileSize);
}
