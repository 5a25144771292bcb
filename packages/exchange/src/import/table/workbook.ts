/**
 * The cells of an Excel workbook (ECMA-376), as the text that a CSV file would hold. The libraries for this
 * unpack without a limit, and in workers, which phones lack.
 */
import { DAY } from '@asthma-diary/core/time/dates';
import { sum } from 'd3-array';
import { type Attributes, decodeXml, readXml, type XmlHandlers } from '../../bytes/xml';
import { bytesOf, type Member } from '../../bytes/zip';
import { limits, Refusal } from '../../problems';
import { EXCEL_EPOCH } from '../times';
import { type Sheet, tidyCell } from './sheet';

export const isWorkbook = (members: Member[]): boolean =>
  members.some(({ name }) => name === 'xl/workbook.xml');

type Look = 'date' | 'time' | 'number';

function lookOf(formatId: number, code = ''): Look {
  const letters = code.replace(/"[^"]*"|\\.|\[(?![hms]+\])[^\]]*\]|general/gi, '');
  if (/[dy]/i.test(letters) || (formatId >= 14 && formatId <= 17) || formatId === 22) return 'date';
  const isBuiltInTime = (formatId >= 18 && formatId <= 21) || (formatId >= 45 && formatId <= 47);
  return /[hs]/i.test(letters) || isBuiltInTime ? 'time' : 'number';
}

function numberText(number: number, look: Look, epoch: number): string {
  // Excel shows 15 digits, and stores 3.05 as 3.0499999999999998.
  if (look === 'number' || !(number >= 0 && number < 200_000)) return String(Number(number.toPrecision(15)));
  const written = new Date(epoch + Math.round((number * DAY) / 1000) * 1000).toISOString().slice(0, 19);
  return number < 1 ? written.slice(11) : written.replace('T00:00:00', '');
}

const columnOf = (reference: string): number =>
  [...reference.replace(/[^A-Z]/g, '')].reduce(
    (column, letter) => column * 26 + letter.charCodeAt(0) - 64,
    0,
  ) - 1;

/** Gathers the text of cells and shared strings. Formulas and phonetic guides are not part of it. */
function textGatherer() {
  let text = '';
  let isText = false;
  let isGuide = false;
  return {
    open(name: string): void {
      isGuide ||= name === 'rPh';
      isText = !isGuide && (name === 't' || name === 'v');
    },
    close(name: string): void {
      isText = false;
      isGuide &&= name !== 'rPh';
    },
    text(piece: string): void {
      if (isText) text += piece;
    },
    take(): string {
      const whole = text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(Number(`0x${code}`)));
      text = '';
      return tidyCell(whole.replace(/\r+\n?/g, '\n'));
    },
  };
}

type ReadPart = (name: string, handlers: XmlHandlers) => Promise<void>;

async function readStrings(read: ReadPart): Promise<string[]> {
  const strings: string[] = [];
  const gatherer = textGatherer();
  await read('xl/sharedStrings.xml', {
    ...gatherer,
    close: (name) => (name === 'si' ? strings.push(gatherer.take()) : gatherer.close(name)),
  });
  return strings;
}

async function readLooks(read: ReadPart): Promise<Look[]> {
  const codes = new Map<string | undefined, string>();
  const looks: Look[] = [];
  let inCellStyles = false;
  await read('xl/styles.xml', {
    open(name, attributes) {
      const { numFmtId, formatCode = '' } = attributes();
      inCellStyles ||= name === 'cellXfs';
      if (name === 'numFmt') codes.set(numFmtId, decodeXml(formatCode));
      if (name === 'xf' && inCellStyles) looks.push(lookOf(Number(numFmtId), codes.get(numFmtId)));
    },
    close: (name) => (inCellStyles &&= name !== 'cellXfs'),
  });
  return looks;
}

async function readRows(read: ReadPart, part: string, textOf: (raw: string, cell: Attributes) => string) {
  const rows: string[][] = [];
  const gatherer = textGatherer();
  let [row, column] = [-1, -1];
  let cell: Attributes = {};
  await read(part, {
    text: gatherer.text,
    open(name, attributes) {
      gatherer.open(name);
      if (name === 'row') [row, column] = [(Number(attributes().r) || row + 2) - 1, -1];
      if (name !== 'c') return;
      cell = attributes();
      column = cell.r ? columnOf(cell.r) : column + 1;
    },
    close(name) {
      gatherer.close(name);
      const raw = name === 'c' && gatherer.take();
      if (!raw) return;
      if (row >= limits.entries) throw new Refusal({ cause: 'tooManyRows', max: limits.entries });
      if (column >= limits.columns) throw new Refusal({ cause: 'tooManyColumns', max: limits.columns });
      while (rows.length <= row) rows.push([]);
      const cells = rows[row] ?? [];
      while (cells.length < column) cells.push('');
      cells[column] = textOf(raw, cell);
    },
  });
  return rows;
}

export async function readWorkbook(members: Member[]): Promise<Sheet[]> {
  const maxBytes = limits.unpackedWorkbookBytes;
  if (sum(members, ({ size }) => size) > maxBytes) throw new Refusal({ cause: 'unpacksTooLarge', maxBytes });
  const unread = new Map(members.map((member) => [member.name, member]));
  const read: ReadPart = async (part, handlers) => {
    const member = unread.get(part);
    unread.delete(part);
    if (member && !readXml(new TextDecoder().decode(await bytesOf(member, maxBytes)), handlers))
      throw new Refusal({ cause: 'damaged' });
  };

  const parts = new Map<string | undefined, string>();
  await read('xl/_rels/workbook.xml.rels', {
    open: (_, attributes) => parts.set(attributes().Id, `xl/${attributes().Target?.replace(/^\/xl\//, '')}`),
  });
  const listed: Attributes[] = [];
  let epoch = EXCEL_EPOCH;
  await read('xl/workbook.xml', {
    open(name, attributes) {
      if (name === 'sheet' && (attributes().state ?? 'visible') === 'visible') listed.push(attributes());
      if (name === 'workbookPr' && /^(1|true)$/.test(attributes().date1904 ?? ''))
        epoch = Date.UTC(1904, 0, 1);
    },
  });
  const strings = await readStrings(read);
  const looks = await readLooks(read);

  function textOf(raw: string, { t: type = 'n', s: style = '0' }: Attributes): string {
    if (type === 's') return strings[Number(raw)] ?? '';
    return type === 'n' ? numberText(Number(raw), looks[Number(style)] ?? 'number', epoch) : raw;
  }

  const sheets: Sheet[] = [];
  for (const sheet of listed) {
    const id = Object.entries(sheet).find(([name]) => name.endsWith(':id'))?.[1];
    const rows = await readRows(read, parts.get(id) ?? '', textOf);
    if (rows.length > 0) sheets.push({ name: decodeXml(sheet.name ?? ''), rows });
  }
  if (sheets.length === 0) throw new Refusal({ cause: 'empty' });
  return sheets;
}
