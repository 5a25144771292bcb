/** The page being written: text in any of the fonts, wrapping, and a cursor that moves down. Sizes are points. */
import PDFDocument from 'pdfkit';
import type { Fonts, Run } from './fonts';

export const inks = { text: '#000000', muted: '#4A5D6B', border: '#6F818E', divider: '#C9D3DA' };

export interface TextStyle {
  size: number;
  strong?: boolean;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
}

export const textStyles = {
  title: { size: 17, strong: true },
  heading: { size: 11.5, strong: true },
  figure: { size: 12, strong: true },
  body: { size: 10 },
  table: { size: 8.5 },
  small: { size: 8, color: inks.muted },
} satisfies Record<string, TextStyle>;

export const lineHeightOf = ({ size }: TextStyle): number => size * 1.35;

const MARGIN = { side: 44, top: 50, bottom: 46 };

export function createSheet(fonts: Fonts, options: PDFKit.PDFDocumentOptions) {
  // No default font: Helvetica's metrics are not in the build for phones and browsers.
  const doc = new PDFDocument({ ...options, font: '', margin: 0, bufferPages: true });
  // pdfkit takes a parsed font too, which its type definitions do not say.
  for (const [name, face] of fonts.faces) doc.registerFont(name, face as unknown as Uint8Array);

  const runsOf = (text: string, style: TextStyle) => fonts.runsOf(text, style.strong ? 'bold' : 'regular');
  // With `features`, pdfkit shapes a run as a whole rather than word by word, which Arabic needs.
  const shaping = (run: Run) => (run.font === 'arabic' ? { features: [] } : {});
  const widthOfRun = (run: Run, size: number) =>
    doc.font(run.font, size).widthOfString(run.text, shaping(run));
  const widthOf = (text: string, style: TextStyle) =>
    runsOf(text, style).reduce((sum, run) => sum + widthOfRun(run, style.size), 0);

  /** One line, on the baseline `y`. */
  function write(text: string, x: number, y: number, style: TextStyle): void {
    const { size, color, anchor = 'start' } = style;
    let pen = anchor === 'start' ? x : x - widthOf(text, style) / (anchor === 'end' ? 1 : 2);
    // A page starts out black, which spares thousands of table cells from setting it.
    if (color) doc.save().fillColor(color);
    const runs = runsOf(text, style);
    for (const run of runs) {
      doc
        .font(run.font, size)
        .text(run.text, pen, y, { lineBreak: false, baseline: 'alphabetic', ...shaping(run) });
      if (run !== runs.at(-1)) pen += widthOfRun(run, size);
    }
    if (color) doc.restore();
  }

  function wrapParagraph(paragraph: string, width: number, style: TextStyle): string[] {
    if (widthOf(paragraph, style) <= width) return [paragraph];
    // Words keep the space after them, as in pdfkit's own cache of shaped words. An overlong one breaks anywhere.
    const pieces = (paragraph.match(/[^ ]* |[^ ]+/g) ?? []).flatMap((word) =>
      widthOf(word, style) > width ? [...word] : word,
    );
    const lines = [''];
    let used = 0;
    for (const piece of pieces) {
      const pieceWidth = widthOf(piece, style);
      used += pieceWidth;
      if (used <= width) lines[lines.length - 1] += piece;
      else {
        lines.push(piece);
        used = pieceWidth;
      }
    }
    return lines;
  }

  const wrap = (text: string, width: number, style: TextStyle): string[] =>
    text
      .split(/\r\n?|\n/)
      .flatMap((paragraph) => wrapParagraph(paragraph.replace(/\p{Cc}/gu, ' '), width, style));

  const sheet = {
    doc,
    left: MARGIN.side,
    right: doc.page.width - MARGIN.side,
    width: doc.page.width - 2 * MARGIN.side,
    top: MARGIN.top,
    bottom: doc.page.height - MARGIN.bottom,
    /** The top of what is written next. */
    y: MARGIN.top,
    write,
    wrap,

    /** Starts a new page unless `height` still fits on this one, and says whether it did. */
    makeRoom(height: number): boolean {
      if (sheet.y + height <= sheet.bottom) return false;
      doc.addPage();
      sheet.y = sheet.top;
      return true;
    },

    /** Lines under each other from `top`. Returns their height. */
    writeLines(lines: string[], x: number, top: number, style: TextStyle): number {
      for (const [index, line] of lines.entries())
        write(line, x, top + index * lineHeightOf(style) + style.size, style);
      return lines.length * lineHeightOf(style);
    },

    paragraph(text: string, style: TextStyle): void {
      for (const line of wrap(text, sheet.width, style)) {
        sheet.makeRoom(lineHeightOf(style));
        sheet.y += sheet.writeLines([line], sheet.left, sheet.y, style);
      }
    },

    rule(color = inks.divider): void {
      doc.moveTo(sheet.left, sheet.y).lineTo(sheet.right, sheet.y).lineWidth(0.5).stroke(color);
    },

    /** Stays on one page with the `following` points of what it heads. */
    heading(text: string, following: number): void {
      if (!sheet.makeRoom(26 + following) && sheet.y > sheet.top) sheet.y += 7;
      sheet.paragraph(text, textStyles.heading);
      sheet.y += 3;
    },
  };
  return sheet;
}

export type Sheet = ReturnType<typeof createSheet>;
