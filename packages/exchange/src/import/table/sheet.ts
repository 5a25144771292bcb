/** Finds the table in a sheet, below any titles and with headings of one or two rows. */
import { greatestIndex, max, range } from 'd3-array';
import { limits } from '../../problems';
import { readDate } from '../times';
import { meaningOf, plainWords } from './headings';

export interface Sheet {
  name?: string;
  /** As the spreadsheet numbers them, empty ones included. */
  rows: string[][];
  /** Then cells beyond the headings come from a comma that was not quoted. Elsewhere they are columns. */
  isSplitAtCommas?: boolean;
}

export interface Table {
  sheet?: string;
  /** Its rows were the sheet's columns. */
  isTurned?: boolean;
  /** Empty where the file has none. */
  headings: string[];
  rows: { number: number; cells: string[] }[];
}

/** How far down the headings are looked for. */
export const HEADER_ROWS = 50;

/** A file with a space after each separator leaves the quotes on its cells. */
export const tidyCell = (cell: string): string =>
  cell
    .replace(/^(?: +|=)"(.*)"\s*$/s, '$1')
    .replace(/[\0\u200b\ufeff]/g, '')
    .trim();

const isData = (row: string[]) =>
  row.some((cell) => readDate(cell) || /^\d{2,}([.,]\d+)?$|^\d[.,]\d/.test(cell));

export const headerScore = (row: string[]): number =>
  isData(row) ? 0 : row.filter((cell) => meaningOf(cell)).length;

/** A heading above several others stands in the first of its columns. */
function joinHeadings(upper: string[], lower: string[]): string[] {
  let above = '';
  return range(Math.max(upper.length, lower.length)).map((column) => {
    const [own = '', below = ''] = [upper[column], lower[column]];
    const meaning = meaningOf(below);
    const standsAlone = !below || (meaning && /date|note|ignore/.test(meaning.role));
    above = own || (standsAlone ? '' : above);
    return `${above} ${below}`.trim();
  });
}

function findHeadings(rows: string[][]): { headings: string[]; firstRow: number } {
  const scores = rows.slice(0, HEADER_ROWS).map(headerScore);
  const best = greatestIndex(scores) ?? 0;
  const [above = [], own = [], below = []] = [rows[best - 1], rows[best], rows[best + 1]];
  const isRowOfHeadings = (index: number) => (rows[index] ?? []).filter(Boolean).length > 1;
  // A lone known word is a title, or a note in a file without headings.
  if (!scores[best] || !isRowOfHeadings(best)) return { headings: [], firstRow: 0 };

  // A title, or "Name:" and a name, begins in the first column and says nothing of the others.
  const groups = above.slice(1).filter(Boolean);
  const isGrouping = groups.some((cell) => meaningOf(cell)) && !isData(above);
  if (isGrouping && (!above[0] || meaningOf(above[0])?.role === 'date'))
    return { headings: joinHeadings(above, own), firstRow: best + 1 };
  const isUnits = below.some((cell) => /^[([]?(l\/\w+|m?l|kg|lbs?|%)[)\]]?$/i.test(cell));
  if (!isData(below) && (isUnits || (scores[best + 1] && !below[0])))
    return { headings: joinHeadings(own, below), firstRow: best + 2 };
  return { headings: own, firstRow: best + 1 };
}

function tableIn({ name, rows, isSplitAtCommas }: Sheet): Table {
  const { headings, firstRow } = findHeadings(rows);
  const spelled = (cells: string[]) => cells.map(plainWords).join();
  const headRows = rows.slice(0, firstRow);
  // A diary that was kept month by month repeats its headings.
  const isRepeat = (cells: string[]) =>
    headRows.some((head) => head[0] === cells[0] && head[1] === cells[1] && spelled(head) === spelled(cells));
  const body = rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ number, cells }) => number > firstRow && cells.length > 0 && !isRepeat(cells));
  const widest = max(body, ({ cells }) => cells.length) ?? 0;
  const width = (isSplitAtCommas && headings.length) || Math.max(headings.length, widest);
  return { sheet: name, headings: range(width).map((column) => headings[column] ?? ''), rows: body };
}

const datesIn = (cells: string[]) => cells.filter((cell) => readDate(cell)).length;

/** Paper forms have the days side by side, a line for each measure, and one such block for each week. */
function turnedTables({ name, rows }: Sheet): Table[] {
  const isRowOfDays = (cells: string[], least: number) =>
    !readDate(cells[0] ?? '') && datesIn(cells) >= least;
  const first = rows.slice(0, HEADER_ROWS).findIndex((cells) => isRowOfDays(cells, 2));
  const below = rows[first + 1] ?? [];
  if (
    first < 0 ||
    datesIn(below) > 0 ||
    headerScore(below) > 1 ||
    !rows.slice(first + 1, first + 4).some((cells) => isData(cells) && meaningOf(cells[0] ?? ''))
  )
    return [];
  const starts = range(first, rows.length).filter((index) => isRowOfDays(rows[index] ?? [], 1));
  return starts.map((start, block) => {
    const lines = rows
      .slice(start, starts[block + 1])
      .filter((cells) => cells.length > 0)
      .slice(0, limits.columns);
    const days = range(1, max(lines, (cells) => cells.length) ?? 0).map((number) => ({
      number,
      cells: lines.map((cells) => cells[number] ?? ''),
    }));
    const headings = lines.map(([label = '']) => label);
    return { sheet: name, isTurned: true, headings, rows: days.filter(({ cells }) => cells.some(Boolean)) };
  });
}

export function tablesIn(sheet: Sheet): Table[] {
  const turned = turnedTables(sheet);
  return turned.length > 0 ? turned : [tableIn(sheet)];
}
