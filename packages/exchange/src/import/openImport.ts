/** The one importer. It tells a file's kind by its content, never by its name. */
import { MEGABYTE } from '@asthma-diary/core/files/file';
import { greatest } from 'd3-array';
import { isBackup } from '../backup/format';
import { type OnProgress, type Pieces, piecesOf, type Source } from '../bytes/source';
import { bytesOf, isZip, type Member, membersOf } from '../bytes/zip';
import { limits, Refusal } from '../problems';
import { readApple } from './apple/readApple';
import { HEAD_BYTES, isAppleExport } from './apple/scan';
import type { ImportContext } from './outcome';
import { readCsv } from './table/csv';
import { type Choices, type Preview, readTables } from './table/readTables';
import { type Sheet, tablesIn } from './table/sheet';
import { isWorkbook, readWorkbook } from './table/workbook';

/** The file has been read. Nothing is stored. */
export type OpenedImport = (choices?: Choices) => Preview;

/** Begins a binary Office file, and also a workbook that has a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0].join();

function checkSize(size: number, maxBytes: number, cause: 'tooLarge' | 'unpacksTooLarge' = 'tooLarge'): void {
  if (size > maxBytes) throw new Refusal({ cause, maxBytes });
}

async function openApple(pieces: Pieces, context: ImportContext): Promise<OpenedImport> {
  const outcome = await readApple(pieces, context);
  return () => ({ ...outcome, questions: [], columns: [] });
}

function openSheets(sheets: Sheet[], context: ImportContext): OpenedImport {
  const tables = sheets.flatMap((sheet) =>
    tablesIn(sheets.length > 1 ? sheet : { ...sheet, name: undefined }),
  );
  if (tables.every(({ rows }) => rows.length === 0)) throw new Refusal({ cause: 'empty' });
  return (choices = {}) => readTables(tables, choices, context);
}

async function openZip(
  source: Source,
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<OpenedImport> {
  const members = await membersOf(source);
  const named = (pattern: RegExp): Member[] => members.filter(({ name }) => pattern.test(name));
  if (isBackup(members)) throw new Refusal({ cause: 'isBackup' });
  if (isWorkbook(members)) {
    checkSize(source.size, limits.tableBytes);
    return openSheets(await readWorkbook(members), context);
  }
  if (named(/^mimetype$|\.iwa$|workbook\.bin$/).length > 0) throw new Refusal({ cause: 'otherSpreadsheet' });

  // Phones translate the export's name, but not that of the clinical document beside it.
  const xml = greatest(
    named(/^([^/]+\/)?[^/]+\.xml$/i).filter(({ name }) => !/cda\.xml$/i.test(name)),
    ({ size }) => size,
  );
  if (xml) {
    checkSize(xml.size, limits.appleBytes, 'unpacksTooLarge');
    return openApple(xml.pieces(onProgress), context);
  }
  // Withings sends a zip of many tables.
  const tables = named(/\.csv$/i);
  const [table] = tables.length === 1 ? tables : named(/(^|\/)weight\.csv$/i);
  if (!table) throw new Refusal({ cause: 'otherZip' });
  return openSheets([readCsv(await bytesOf(table, limits.tableBytes))], context);
}

/** Throws a `Refusal` for a file that it cannot take at all. */
export async function openImport(
  source: Source,
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<OpenedImport> {
  if (source.size === 0) throw new Refusal({ cause: 'empty' });
  const head = await source.read(0, HEAD_BYTES);
  if (isZip(head)) return openZip(source, context, onProgress);
  if (head.subarray(0, 4).join() === COMPOUND_FILE) throw new Refusal({ cause: 'otherSpreadsheet' });
  if (isAppleExport(head)) {
    checkSize(source.size, limits.appleBytes);
    return openApple(piecesOf(source, MEGABYTE, onProgress), context);
  }
  checkSize(source.size, limits.tableBytes);
  return openSheets([readCsv(await source.read(0, source.size))], context);
}
