import type { Bytes } from '@asthma-diary/core/files/file';

/** A file that is read piece by piece. Each platform has its own. */
export interface Source {
  size: number;
  /** Shorter at the end of the file. */
  read(start: number, length: number): Promise<Bytes>;
}

/** Awaited after each piece, with the share that is done. To cancel, throw. */
export type OnProgress = (share: number) => void | Promise<void>;

/** Hands on the pieces of a file, in order. */
export type Pieces = (take: (piece: Uint8Array) => void) => Promise<void>;

export const partOf = (source: Source, from: number, size: number): Source => ({
  size,
  read: (start, length) => source.read(from + start, Math.min(length, size - start)),
});

export const piecesOf =
  (source: Source, pieceBytes: number, onProgress?: OnProgress): Pieces =>
  async (take) => {
    for (let start = 0; start < source.size; start += pieceBytes) {
      take(await source.read(start, pieceBytes));
      await onProgress?.(Math.min(1, (start + pieceBytes) / source.size));
    }
  };
