import { inks, lineHeightOf, type Sheet, type TextStyle, textStyles } from './sheet';

export interface Column {
  title: string;
  /** Without one, the column takes the rest of the line. */
  width?: number;
}

export interface TableRow {
  /** A cell runs on through the empty or missing cells after it. */
  cells: string[];
  /** The first cell is printed, under a rule, only when it changes or a page begins. */
  grouped?: boolean;
  strong?: boolean;
}

const PADDING = 2;
const GAP = 5;
const HEADER: TextStyle = { ...textStyles.small, strong: true };

/** A row stays on one page, unless it is longer than a page. `onPage` hears how many rows are done. */
export async function writeTable(
  sheet: Sheet,
  columns: Column[],
  rows: TableRow[],
  onPage?: (rowsDone: number) => Promise<void>,
): Promise<void> {
  const fixed = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const widths = columns.map(({ width }) => width ?? sheet.width - fixed);
  const lefts = widths.map((_, index) =>
    widths.slice(0, index).reduce((sum, width) => sum + width, sheet.left),
  );
  const lineHeight = lineHeightOf(textStyles.table);
  const linesPerPage = Math.floor((sheet.bottom - sheet.top - 30) / lineHeight);
  const wrapped = (cells: string[], style: TextStyle) =>
    cells.map((cell, index) => {
      if (!cell) return [];
      const nextFilled = cells.findIndex((other, at) => at > index && other);
      return sheet.wrap(cell, (lefts[nextFilled] ?? sheet.right) - (lefts[index] ?? 0) - GAP, style);
    });

  function writeCells(cells: string[][], style: TextStyle): void {
    const heights = cells.map((lines, index) =>
      sheet.writeLines(lines, lefts[index] ?? 0, sheet.y + PADDING, style),
    );
    sheet.y += Math.max(...heights) + 2 * PADDING;
  }
  const writeHeader = () =>
    writeCells(
      wrapped(
        columns.map(({ title }) => title),
        HEADER,
      ),
      HEADER,
    );

  writeHeader();
  let group: string | undefined;
  for (const [index, { cells, grouped, strong }] of rows.entries()) {
    const style = { ...textStyles.table, strong };
    const lines = wrapped(cells, style);
    const lineCount = Math.max(...lines.map(({ length }) => length));
    for (let first = 0; first < lineCount; first += linesPerPage) {
      if (sheet.makeRoom(Math.min(linesPerPage, lineCount - first) * lineHeight + 2 * PADDING)) {
        writeHeader();
        group = undefined;
        await onPage?.(index);
      }
      const continues = grouped && cells[0] === group;
      if (!continues) sheet.rule(inks.divider);
      writeCells(
        lines.map((cell, column) =>
          continues && column === 0 ? [] : cell.slice(first, first + linesPerPage),
        ),
        style,
      );
      group = cells[0];
    }
  }
}
