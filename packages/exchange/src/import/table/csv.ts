import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder as LegacyDecoder } from '@kayahr/text-encoding/no-encodings';
import { greatest, sum } from 'd3-array';
import Papa from 'papaparse';
import { limits, Refusal } from '../../problems';
import { readDate } from '../times';
import { HEADER_ROWS, headerScore, type Sheet, tidyCell } from './sheet';

const DELIMITERS = [';', '\t', ',', '|'];
/** A spreadsheet may save all of its rows, empty as they are. */
const SPREADSHEET_ROWS = 2 ** 20 + 1;

/** Excel writes UTF-8, UTF-16 with a mark, or, as its plain "CSV", Windows-1252. */
function decode(bytes: Uint8Array): string {
  const utf16 = { '255,254': 'utf-16le', '254,255': 'utf-16be' }[bytes.subarray(0, 2).join()];
  try {
    return (utf16 ? new LegacyDecoder(utf16) : new TextDecoder('utf-8', { fatal: true })).decode(bytes);
  } catch {
    return new LegacyDecoder('windows-1252').decode(bytes);
  }
}

/** The right one sets the headings and the dates apart. Papa's own guess is misled by titles and decimal commas. */
function delimiterOf(text: string): string | undefined {
  const head = text.slice(0, 64 * 1024);
  return greatest(DELIMITERS, (delimiter) => {
    const parsed = Papa.parse<string[]>(head, { delimiter, newline: '\n', preview: HEADER_ROWS }).data;
    const rows = parsed.filter((row) => row.length > 1).map((row) => row.map(tidyCell));
    const dated = sum(rows, (row) => Number(row.some((cell) => readDate(cell))));
    return dated + Math.max(0, ...rows.map(headerScore));
  });
}

export function readCsv(bytes: Uint8Array): Sheet {
  const text = decode(bytes).replace(/\r+\n?/g, '\n');
  if (text.trim() === '') throw new Refusal({ cause: 'empty' });
  if (/^(%PDF|\s*[<{])|\0.*\0/s.test(text.slice(0, 1024))) throw new Refusal({ cause: 'unsupported' });

  const delimiter = delimiterOf(text);
  const rows: string[][] = [];
  let count = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      count++;
      // A stray quote swallows the rows below it. Within one line it does no harm.
      if (errors.length > 0 && data.some((cell) => cell.trim().includes('\n')))
        throw new Refusal({ cause: 'openQuote', row: count });
      const width = data.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (width > limits.columns) throw new Refusal({ cause: 'tooManyColumns', max: limits.columns });
      if (width === 0 && count <= SPREADSHEET_ROWS) return;
      if (count > limits.entries) throw new Refusal({ cause: 'tooManyRows', max: limits.entries });
      while (rows.length < count - 1) rows.push([]);
      rows.push(data.slice(0, limits.columns).map(tidyCell));
    },
  });
  return { rows, isSplitAtCommas: delimiter === ',' };
}
