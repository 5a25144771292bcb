import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { inflateSync } from 'node:zlib';
import { getDocumentProxy } from 'unpdf';
import type { LoadFont } from '../fonts';

const FILES = {
  regular: 'inter/400Regular/Inter_400Regular.ttf',
  bold: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  emoji: 'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
};

export const loadFont: LoadFont = (name) =>
  readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${FILES[name]}`));

/** Reads a PDF with pdf.js: each page's text on one line, and how many closed figures are drawn. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    // Normalising would turn the micro sign into a Greek letter.
    const { items } = await (await pdf.getPage(number)).getTextContent({ disableNormalization: true });
    pages.push(
      items
        .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
        .join('')
        .replace(/\s+/g, ' '),
    );
  }
  const first = await pdf.getPage(1);
  const streams = Buffer.from(bytes)
    .toString('latin1')
    .matchAll(/\/FlateDecode\s+>>\s+stream\n(.*?)\nendstream/gs);
  const contents = Array.from(streams, ([, stream = '']) =>
    inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'),
  );
  const figures = contents.join('').match(/^h$/gm)?.length ?? 0;
  return { pages, text: pages.join(' '), figures, width: first.view[2] };
}
