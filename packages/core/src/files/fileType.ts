/** What a file is, judged by its content, and whether the diary takes it. */
import { MAX_FILE_BYTES, type Mime } from './file';

/** HEIC is taken only to be turned into JPEG. */
export type FileType = Mime | 'image/heic';

/** Enough to tell the type. PDF readers look this far for the header. */
export const HEAD_BYTES = 1024;

// The images come first: their metadata may hold any text.
const SIGNATURES: [FileType, RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/heic', /^.{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)/s],
  // A byte order mark or a mail gateway's lines may come first. Markup or an archive may not.
  ['application/pdf', /^(?!PK)[^<]*%PDF-\d/],
];

export function typeOfContent(bytes: Uint8Array): FileType | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(head))?.[0];
}

/** Its trailer names an encryption dictionary. No trailer is compressed, but one may stand anywhere. */
export function isEncryptedPdf(bytes: Uint8Array): boolean {
  const [slash, capitalE] = [0x2f, 0x45];
  for (let at = bytes.indexOf(slash); at >= 0; at = bytes.indexOf(slash, at + 1)) {
    if (bytes[at + 1] !== capitalE) continue;
    if (/^\/Encrypt[\s<%]/.test(String.fromCharCode(...bytes.subarray(at, at + 9)))) return true;
  }
  return false;
}

const ENDINGS: [FileType, RegExp][] = [
  ['application/pdf', /\.pdf$/i],
  ['image/jpeg', /\.jpe?g$/i],
  ['image/png', /\.png$/i],
  ['image/heic', /\.hei[cf]$/i],
];

const endingOf = (name: string) => ENDINGS.find(([, ending]) => ending.test(name));

export const withoutEnding = (name: string): string => name.replace(endingOf(name)?.[1] ?? '', '');

export type FileProblem =
  | { cause: 'empty' | 'unsupported' | 'notAPicture' }
  | { cause: 'tooLarge'; sizeBytes: number }
  | { cause: 'misnamed'; named: FileType; actual?: FileType }
  | { cause: 'unreadable'; actual: FileType };

export class FileRefused extends Error {
  constructor(readonly problem: FileProblem) {
    super(`The file is refused: ${problem.cause}`);
  }
}

export function checkSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new FileRefused({ cause: 'empty' });
  if (sizeBytes > MAX_FILE_BYTES) throw new FileRefused({ cause: 'tooLarge', sizeBytes });
}

/** Phones convert between these two on sharing, and keep the name. */
const isPhoto = (type?: FileType) => type === 'image/jpeg' || type === 'image/heic';

export function checkType(name: string, bytes: Uint8Array): FileType {
  const actual = typeOfContent(bytes);
  const named = endingOf(name)?.[0];
  if (named && named !== actual && !(isPhoto(named) && isPhoto(actual)))
    throw new FileRefused({ cause: 'misnamed', named, actual });
  if (!actual) throw new FileRefused({ cause: 'unsupported' });
  return actual;
}
