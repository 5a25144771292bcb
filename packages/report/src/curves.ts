import { drawFlowVolume, flowAxisFor } from '@asthma-diary/core/chart/flowVolume';
import type { Reading } from '@asthma-diary/core/readings/reading';
import type { ReportCurves } from '@asthma-diary/core/report/curves';
import { traceOf } from '@asthma-diary/core/spirometry/curve';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { drawScene } from './drawScene';
import { lineHeightOf, type Sheet, textStyles } from './sheet';

const GRID = { columns: 3, gap: 14, height: 122, fontSize: 7 };
const ROW_HEIGHT = 3 * lineHeightOf(textStyles.table) + GRID.height + 8;

function captionOf(readings: Reading[], { t, format }: Wording): string[] {
  const [first] = readings;
  if (!first) return [];
  const circumstances = [
    first.reliever && t(`readings.reliever.${first.reliever}`),
    t(`readings.source.${first.source}`),
  ];
  return [
    `${format.date(dateOf(first))}, ${format.time(first)}`,
    readings
      .map(({ type, value }) => `${type === 'fev1' ? 'FEV1 ' : ''}${format.measurement(type, value)}`)
      .join(' · '),
    circumstances.filter(Boolean).join(' · '),
  ];
}

/** All on the same axes, so that they can be compared at a glance. */
export function writeCurves(sheet: Sheet, { printed, total }: ReportCurves, wording: Wording): void {
  if (printed.length === 0) return;
  const { t } = wording;
  const width = (sheet.width - (GRID.columns - 1) * GRID.gap) / GRID.columns;
  const frame = { ...GRID, width, maxFlow: flowAxisFor(printed.map(({ curve }) => traceOf(curve))) };
  sheet.heading(t('devices.curve.titles'), ROW_HEIGHT + 14);
  if (total > printed.length)
    sheet.paragraph(t('devices.curve.selection', { count: printed.length, total }), textStyles.small);

  let top = sheet.y;
  for (const [index, { curve, readings }] of printed.entries()) {
    const column = index % GRID.columns;
    if (column === 0) {
      sheet.y += 8;
      sheet.makeRoom(ROW_HEIGHT);
      top = sheet.y;
    }
    const left = sheet.left + column * (width + GRID.gap);
    sheet.y = top + sheet.writeLines(captionOf(readings, wording), left, top, textStyles.table);
    drawScene(sheet, drawFlowVolume([{ trace: traceOf(curve), ink: 'accent' }], frame, wording), left);
  }
}
