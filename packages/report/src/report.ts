/// <reference path="./pdfkit-output.d.ts" />
/** The doctor's PDF. The same code makes it on phones, in browsers and in Node. */

import { diaryDays } from '@asthma-diary/core/history/days';
import { describeMedicine } from '@asthma-diary/core/medicines/describe';
import type { ReportContent } from '@asthma-diary/core/report/content';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { toBytes } from 'pdfkit/output';
import { writeCourse, writeOtherCharts } from './charts';
import { writeEntryTable } from './entryTable';
import { type LoadFont, loadFonts } from './fonts';
import { writeMedicineTable } from './medicineTable';
import { createSheet, type Sheet, textStyles } from './sheet';
import { controlTiles, latestTiles, peakFlowTiles, personTiles } from './summary';
import { writeTiles } from './tiles';

export interface ReportOptions {
  wording: Wording;
  loadFont: LoadFont;
  /** Awaited after each page, with the share that is done, so that the app can draw meanwhile. */
  onProgress?(share: number): Promise<void>;
}

const LETTER_REGIONS = ['US', 'CA', 'MX'];

function writeFirstPage(sheet: Sheet, content: ReportContent, wording: Wording): void {
  const { t } = wording;
  const days = diaryDays(content.entries);
  sheet.paragraph([t('report.title'), content.person.name].filter(Boolean).join(' – '), textStyles.title);
  sheet.paragraph(wording.format.range(content.range), textStyles.body);
  const warning = { ...textStyles.body, strong: true };
  if (content.isSample) sheet.paragraph(t('report.sample'), warning);
  else if (content.entries.some((entry) => entry.kind === 'reading' && entry.source === 'simulated'))
    sheet.paragraph(t('report.simulated'), warning);
  sheet.y += 6;
  writeTiles(sheet, personTiles(content, days, wording), textStyles.body);
  const control = controlTiles(content, days, wording);
  writeTiles(sheet, control);
  if (control.length > 0) sheet.paragraph(t('report.controlNote'), textStyles.small);
  writeCourse(sheet, content, wording);
  writeTiles(sheet, [...peakFlowTiles(content, days, wording), ...latestTiles(content, wording)]);
}

function writeMargins(
  sheet: Sheet,
  { person, range, madeOn, isSample }: ReportContent,
  { t, format }: Wording,
): void {
  const { small } = textStyles;
  const pages = sheet.doc.bufferedPageRange().count;
  const [name = ''] = sheet.wrap(person.name ?? t('report.title'), sheet.width * 0.7, small);
  const footer = `${t(isSample ? 'report.sample' : 'report.footer')} · ${t('report.madeOn', { date: format.date(madeOn) })}`;
  for (let page = 1; page <= pages; page++) {
    sheet.doc.switchToPage(page - 1);
    sheet.write(name, sheet.left, sheet.top - 18, small);
    sheet.write(format.range(range), sheet.right, sheet.top - 18, { ...small, anchor: 'end' });
    sheet.write(footer, sheet.left, sheet.bottom + 22, small);
    sheet.write(t('report.page', { page, pages }), sheet.right, sheet.bottom + 22, {
      ...small,
      anchor: 'end',
    });
  }
}

export async function makeReport(
  content: ReportContent,
  { wording, loadFont, onProgress }: ReportOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const { t, language, region = '' } = wording;
  const usersText = [
    content.person.name,
    ...content.entries.map(({ note }) => note),
    ...content.context.medicines.map(describeMedicine),
  ].join('');
  const fonts = await loadFonts(loadFont, usersText);
  const sheet = createSheet(fonts, {
    size: LETTER_REGIONS.includes(region) ? 'LETTER' : 'A4',
    lang: language,
    info: { Title: t('report.title') },
  });
  const bytes = toBytes(sheet.doc);

  writeFirstPage(sheet, content, wording);
  await writeMedicineTable(sheet, content, wording);
  await onProgress?.(0.1);
  writeOtherCharts(sheet, content, wording);
  await writeEntryTable(sheet, content, wording, async (share) => onProgress?.(0.1 + share * 0.8));
  if (fonts.incomplete) sheet.paragraph(t('report.unprintable'), textStyles.small);
  writeMargins(sheet, content, wording);
  sheet.doc.end();
  return bytes;
}
