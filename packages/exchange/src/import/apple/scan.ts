/**
 * Finds the wanted records in Apple Health's export. It searches the bytes, and decodes and parses only
 * those tags: they are a tiny share of the file, phones decode text slowly, and real exports are often
 * not well-formed, which would end a parse of the whole.
 */
import { strFromU8, strToU8 } from 'fflate';
import type { Pieces } from '../../bytes/source';
import { type Attributes, readXml } from '../../bytes/xml';
import { Refusal } from '../../problems';

export const TYPE_PREFIX = 'HKQuantityTypeIdentifier';

const PREFIX = strToU8(TYPE_PREFIX);
const RECORD = strToU8('<Record');
const [DOUBLE_QUOTE, SINGLE_QUOTE, TAG_END] = strToU8(`"'>`);
/** A record's tag has about 600. */
const MAX_TAG_BYTES = 8192;
/** The root element follows a document type of about 10 KB. */
export const HEAD_BYTES = 64 * 1024;

export const isAppleExport = (head: Uint8Array): boolean =>
  /<(!DOCTYPE\s+)?HealthData\b/.test(strFromU8(head.subarray(0, HEAD_BYTES), true));

/** Horspool's search: how far the prefix may move on, by the byte under its last letter. */
const shifts = new Uint8Array(256).fill(PREFIX.length);
for (const [index, byte] of PREFIX.subarray(0, -1).entries()) shifts[byte] = PREFIX.length - 1 - index;

function standsAt(bytes: Uint8Array, at: number, word: Uint8Array): boolean {
  for (let index = word.length - 1; index >= 0; index--) if (bytes[at + index] !== word[index]) return false;
  return true;
}

function endOfTag(bytes: Uint8Array, start: number): number | undefined {
  let quote: number | undefined;
  for (let at = start; at < Math.min(bytes.length, start + MAX_TAG_BYTES); at++) {
    const byte = bytes[at];
    if (byte === quote) quote = undefined;
    else if (quote) continue;
    else if (byte === DOUBLE_QUOTE || byte === SINGLE_QUOTE) quote = byte;
    else if (byte === TAG_END) return at + 1;
  }
  return undefined;
}

/** The attributes of the record whose tag holds `at`. Null if it is in none, as in a workout's statistics. */
function recordAround(bytes: Uint8Array, at: number, previous: number): Attributes | null {
  let start = at;
  while (bytes[start] !== RECORD[0] || !standsAt(bytes, start, RECORD))
    if (--start < Math.max(0, previous, at - MAX_TAG_BYTES)) return null;
  const end = endOfTag(bytes, start);
  if (end !== undefined && end <= at) return null;
  let found: Attributes = {};
  if (end !== undefined)
    readXml(strFromU8(bytes.subarray(start, end), true), { open: (_, attributes) => (found = attributes()) });
  return found;
}

/** Resolves to whether the export is complete. A tag that cannot be read has no attributes. */
export async function scanRecords(
  pieces: Pieces,
  types: string[],
  take: (type: string, attributes: Attributes) => void,
): Promise<boolean> {
  const wanted = types.map((type) => ({ type, word: strToU8(type) }));
  const initials = new Set(wanted.map(({ word }) => word[0]));
  let window = new Uint8Array(0);
  let length = 0;
  let at = 0;
  /** Where the last wanted type stood. The next record begins after it. */
  let previous = 0;
  let isChecked = false;

  function search(upTo: number): void {
    const bytes = window.subarray(0, length);
    isChecked ||= isAppleExport(bytes);
    if (!isChecked) throw new Refusal({ cause: 'unsupported' });
    const last = PREFIX.length - 1;
    let from = at;
    while (from < upTo) {
      const byte = bytes[from + last] ?? 0;
      const name = from + PREFIX.length;
      if (byte === PREFIX[last] && initials.has(bytes[name]) && standsAt(bytes, from, PREFIX)) {
        const type = wanted.find(({ word }) => standsAt(bytes, name, word))?.type;
        const attributes = type && recordAround(bytes, from, previous);
        if (type) previous = from;
        if (attributes) take(type, attributes);
      }
      from += shifts[byte] ?? 1;
    }
    at = from;
  }

  await pieces((piece) => {
    if (length + piece.length > window.length) {
      const wider = new Uint8Array(HEAD_BYTES + 2 * piece.length);
      wider.set(window.subarray(0, length));
      window = wider;
    }
    window.set(piece, length);
    length += piece.length;
    if (length < HEAD_BYTES) return;
    // A whole tag stays in reach on either side of the place that is searched.
    search(length - MAX_TAG_BYTES);
    const done = at - MAX_TAG_BYTES;
    window.copyWithin(0, done, length);
    length -= done;
    at -= done;
    previous -= done;
  });
  search(length);
  return strFromU8(window.subarray(Math.max(0, length - 1024), length), true).includes('</HealthData');
}
