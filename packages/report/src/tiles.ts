import type { Statement } from '@asthma-diary/core/figures/statements';
import { inks, lineHeightOf, type Sheet, textStyles } from './sheet';

const PER_ROW = 4;
const PADDING = 3.5;

/** Figures in rows of four, each with its label above and its basis below. */
export function writeTiles(sheet: Sheet, tiles: Statement[]): void {
  const width = sheet.width / PER_ROW;
  for (let start = 0; start < tiles.length; start += PER_ROW) {
    const row = tiles.slice(start, start + PER_ROW).map(({ label, value, note }) =>
      (
        [
          [label, textStyles.small],
          [value, textStyles.figure],
          [note, textStyles.small],
        ] as const
      ).map(([text, style]) => ({
        lines: text ? sheet.wrap(text, width - 8, style) : [],
        style,
      })),
    );
    const heights = row.map((parts) =>
      parts.reduce((sum, { lines, style }) => sum + lines.length * lineHeightOf(style), 0),
    );
    const height = Math.max(...heights) + 2 * PADDING;
    sheet.makeRoom(height);
    sheet.rule(inks.divider);
    for (const [column, parts] of row.entries()) {
      let y = sheet.y + PADDING;
      for (const { lines, style } of parts)
        y += sheet.writeLines(lines, sheet.left + column * width, y, style);
    }
    sheet.y += height;
  }
}
