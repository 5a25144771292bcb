/**
 * Reads a zip by its directory (PKWARE APPNOTE 4.3), so sizes are known before anything is unpacked and
 * unwanted members cost nothing. fflate's own readers need the whole file in memory, or read all of it.
 */
import { type Bytes, MEGABYTE } from '@asthma-diary/core/files/file';
import { Inflate, strFromU8 } from 'fflate';
import { Refusal } from '../problems';
import { type OnProgress, type Pieces, partOf, piecesOf, type Source } from './source';

export interface Member {
  name: string;
  /** Unpacked. Reading fails as soon as the member turns out longer. */
  size: number;
  pieces(onProgress?: OnProgress): Pieces;
}

const SIGNATURE = { local: 0x04034b50, member: 0x02014b50, end: 0x06054b50, end64Locator: 0x07064b50 };
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * MEGABYTE;
/** In place of a size or an offset that stands in the Zip64 field. */
const SEE_ZIP64 = 0xffffffff;
const STORED = 0;
/** Deflate expands at most about a thousandfold, so one piece never unpacks to more than 34 MB. */
const PACKED_PIECE_BYTES = 32 * 1024;

const damaged = () => new Refusal({ cause: 'damaged' });

export const isZip = (head: Uint8Array): boolean => strFromU8(head.subarray(0, 4), true) === 'PK\x03\x04';

/** Little-endian numbers of any width. */
function numberAt(bytes: Uint8Array, at: number, width: number): number {
  if (at < 0 || at + width > bytes.length) throw damaged();
  return bytes.subarray(at, at + width).reduceRight((number, byte) => number * 256 + byte, 0);
}

async function readWithin(source: Source, start: number, length: number): Promise<Bytes> {
  if (length > MAX_DIRECTORY_BYTES || start + length > source.size) throw damaged();
  return source.read(start, length);
}

async function readDirectory(source: Source): Promise<Bytes> {
  const tailBytes = Math.min(source.size, END_BYTES + MAX_COMMENT_BYTES);
  const tail = await source.read(source.size - tailBytes, tailBytes);
  let end = tail.length - END_BYTES;
  while (numberAt(tail, end, 4) !== SIGNATURE.end) end--;
  if (end < 20 || numberAt(tail, end - 20, 4) !== SIGNATURE.end64Locator)
    return readWithin(source, numberAt(tail, end + 16, 4), numberAt(tail, end + 12, 4));
  const end64 = await readWithin(source, numberAt(tail, end - 12, 8), 56);
  return readWithin(source, numberAt(end64, 48, 8), numberAt(end64, 40, 8));
}

function widened(numbers: number[], extra: Uint8Array): number[] {
  if (!numbers.includes(SEE_ZIP64)) return numbers;
  let field = 0;
  while (numberAt(extra, field, 2) !== 1) field += 4 + numberAt(extra, field + 2, 2);
  let index = 0;
  return numbers.map((number) =>
    number === SEE_ZIP64 ? numberAt(extra, field + 4 + 8 * index++, 8) : number,
  );
}

interface Placement {
  method: number;
  size: number;
  packedSize: number;
  headerAt: number;
}

async function unpack(
  source: Source,
  { method, size, packedSize, headerAt }: Placement,
  take: (piece: Uint8Array) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const header = await readWithin(source, headerAt, 30);
  const start = headerAt + 30 + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  if (numberAt(header, 0, 4) !== SIGNATURE.local || start + packedSize > source.size) throw damaged();
  const packed = partOf(source, start, packedSize);

  let unpacked = 0;
  function count(piece: Uint8Array): void {
    unpacked += piece.length;
    if (unpacked > size) throw damaged();
    take(piece);
  }

  if (method === STORED) await piecesOf(packed, MEGABYTE, onProgress)(count);
  else {
    const inflated: Uint8Array[] = [];
    const inflate = new Inflate((piece) => inflated.push(piece));
    const pieces = piecesOf(packed, PACKED_PIECE_BYTES, onProgress);
    await pieces((piece) => {
      try {
        inflate.push(piece);
      } catch {
        throw damaged();
      }
      for (const each of inflated.splice(0)) count(each);
    });
  }
  if (unpacked !== size) throw damaged();
}

export async function membersOf(source: Source): Promise<Member[]> {
  const directory = await readDirectory(source);
  const members: Member[] = [];
  for (let at = 0; at < directory.length; ) {
    const field = (offset: number, width: number) => numberAt(directory, at + offset, width);
    if (field(0, 4) !== SIGNATURE.member) throw damaged();
    const nameEnd = at + 46 + field(28, 2);
    const extra = directory.subarray(nameEnd, nameEnd + field(30, 2));
    const [size = 0, packedSize = 0, headerAt = 0] = widened(
      [field(24, 4), field(20, 4), field(42, 4)],
      extra,
    );
    const placement = { method: field(10, 2), size, packedSize, headerAt };
    members.push({
      name: strFromU8(directory.subarray(at + 46, nameEnd), true),
      size,
      pieces: (onProgress) => (take) => unpack(source, placement, take, onProgress),
    });
    at = nameEnd + extra.length + field(32, 2);
  }
  // A Mac adds a twin for each file that it packs.
  return members.filter(({ name }) => !name.startsWith('__MACOSX/'));
}

export async function bytesOf(member: Member, maxBytes: number): Promise<Bytes> {
  if (member.size > maxBytes) throw new Refusal({ cause: 'unpacksTooLarge', maxBytes });
  const bytes = new Uint8Array(member.size);
  let filled = 0;
  await member.pieces()((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  return bytes;
}
