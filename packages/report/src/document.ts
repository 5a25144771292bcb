/// <reference path="./pdfkit-output.d.ts" />
import type { Wording } from '@asthma-diary/core/wording/wording';
import { toBytes } from 'pdfkit/output';
import { type LoadFont, loadFonts } from './fonts';
import { createSheet } from './sheet';

export interface ReportOptions {
  wording: Wording;
  loadFont: LoadFont;
  /** Awaited after each page, with the share that is done, so that the app can draw meanwhile. */
  onProgress?(share: number): Promise<void>;
}

const LETTER_REGIONS = ['US', 'CA', 'MX'];

/** `usersText` is all that the person typed, which decides the fonts to load. */
export async function openDocument(
  title: string,
  usersText: string,
  { wording: { language, region = '' }, loadFont }: ReportOptions,
) {
  const fonts = await loadFonts(loadFont, usersText);
  const sheet = createSheet(fonts, {
    size: LETTER_REGIONS.includes(region) ? 'LETTER' : 'A4',
    lang: language,
    info: { Title: title },
  });
  const bytes = toBytes(sheet.doc);
  return {
    sheet,
    fonts,
    finish(): Promise<Uint8Array<ArrayBuffer>> {
      sheet.doc.end();
      return bytes;
    },
  };
}
