/** From what the person picked to what the diary keeps. */
import type { Bytes, FileFacts } from '@asthma-diary/core/files/file';
import { checkSize, checkType, FileRefused } from '@asthma-diary/core/files/fileType';

export type Checksum = (bytes: Bytes) => Promise<string>;

export interface Redrawing {
  mime: 'image/jpeg' | 'image/png';
  /** Pixels. A smaller picture keeps its size. */
  longestSide: number;
}

export interface PickedFile {
  /** A photo from the camera or the library has none. */
  name?: string;
  sizeBytes: number;
  read(): Promise<Bytes>;
  /** Decodes the picture, turns it upright and encodes it anew, which leaves EXIF data and its place behind. */
  redraw(as: Redrawing): Promise<Bytes>;
  /** Removes the copy that the picker made. */
  discard(): void;
}

export interface PreparedFile {
  bytes: Bytes;
  facts: FileFacts;
}

/** An A4 page at 350 dpi, and the largest square that Safari's canvas takes. */
const PAGE_PIXELS = 4096;

/** Throws `FileRefused`. `picture` sets the form that any picture is given. */
export async function prepareFile(
  picked: PickedFile,
  checksum: Checksum,
  picture?: Redrawing,
): Promise<PreparedFile> {
  try {
    checkSize(picked.sizeBytes);
    let bytes = await picked.read();
    let mime = checkType(picked.name ?? '', bytes);
    if (mime !== 'application/pdf') {
      const actual = mime;
      const form = picture ?? {
        mime: actual === 'image/png' ? actual : 'image/jpeg',
        longestSide: PAGE_PIXELS,
      };
      mime = form.mime;
      bytes = await picked.redraw(form).catch(() => {
        throw new FileRefused({ cause: 'unreadable', actual });
      });
      checkSize(bytes.length);
    }
    return { bytes, facts: { mime, sizeBytes: bytes.length, sha256: await checksum(bytes) } };
  } finally {
    picked.discard();
  }
}
