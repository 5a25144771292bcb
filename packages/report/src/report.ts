/** The doctor's PDF. The same code makes it on phones, in browsers and in Node. */

import { triggerStatements } from '@asthma-diary/core/figures/statements';
import { diaryDays } from '@asthma-diary/core/history/days';
import { describeMedicine } from '@asthma-diary/core/medicines/describe';
import type { ReportContent } from '@asthma-diary/core/report/content';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { writeCourse, writeOtherCharts, writePollen } from './charts';
import { writeCurves } from './curves';
import { openDocument, type ReportOptions } from './document';
import { writeEntryTable } from './entryTable';
import { writeMedicineTable } from './medicineTable';
import { type Sheet, textStyles } from './sheet';
import { attackFacts, controlTiles, latestTiles, peakFlowTiles, personFacts } from './summary';
import { writeTiles } from './tiles';

function writeFirstPage(sheet: Sheet, content: ReportContent, wording: Wording): void {
  const { t } = wording;
  const days = diaryDays(content.entries);
  sheet.paragraph([t('report.title'), content.person.name].filter(Boolean).join(' – '), textStyles.title);
  for (const line of personFacts(content, days, wording)) sheet.paragraph(line, textStyles.body);
  const warning = { ...textStyles.body, strong: true };
  if (content.isSample) sheet.paragraph(t('report.sample'), warning);
  else if (content.entries.some((entry) => entry.kind === 'reading' && entry.source === 'simulated'))
    sheet.paragraph(t('report.simulated'), warning);
  if (content.topics.includes('attacks'))
    sheet.paragraph(attackFacts(content, wording), {
      ...textStyles.body,
      strong: content.attacks.length > 0,
    });
  sheet.y += 5;
  const control = controlTiles(content, days, wording);
  writeTiles(sheet, control);
  const triggers = triggerStatements(content.entries, wording).map(
    ({ label, value }) => `${label}: ${value}.`,
  );
  if (control.length > 0) sheet.paragraph([t('report.controlNote'), ...triggers].join(' '), textStyles.small);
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
  options: ReportOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const { wording, onProgress } = options;
  const { t } = wording;
  const usersText = [
    content.person.name,
    content.person.questions,
    ...content.entries.map(({ note }) => note),
    ...content.context.medicines.map(describeMedicine),
  ].join('');
  const { sheet, fonts, finish } = await openDocument(t('report.title'), usersText, options);

  writeFirstPage(sheet, content, wording);
  await writeMedicineTable(sheet, content, wording);
  if (content.person.questions) {
    sheet.heading(t('report.questions'), 14);
    sheet.paragraph(content.person.questions, textStyles.body);
  }
  await onProgress?.(0.1);
  writeOtherCharts(sheet, content, wording);
  if (content.curves) writeCurves(sheet, content.curves, wording);
  writePollen(sheet, content, wording);
  await writeEntryTable(sheet, content, wording, async (share) => onProgress?.(0.1 + share * 0.8));
  if (fonts.incomplete) sheet.paragraph(t('report.unprintable'), textStyles.small);
  writeMargins(sheet, content, wording);
  return finish();
}
