import { drawChart, grainOf, type Panel } from '@asthma-diary/core/chart/chart';
import { attackPanels, medicineChangePanels } from '@asthma-diary/core/chart/eventPanels';
import { pollenPanels } from '@asthma-diary/core/chart/pollenPanel';
import { readingPanel } from '@asthma-diary/core/chart/readingPanel';
import { reliefPanel, symptomPanels } from '@asthma-diary/core/chart/symptomPanels';
import { isReliefTaken } from '@asthma-diary/core/doses/dose';
import { summariseReadings } from '@asthma-diary/core/figures/summaries';
import type { ReportContent } from '@asthma-diary/core/report/content';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { drawScene } from './drawScene';
import { type Sheet, textStyles } from './sheet';
import { readingsOf } from './summary';

const FONT_SIZE = 7.5;

function writeChart(
  sheet: Sheet,
  title: string,
  panels: Panel[],
  { range }: ReportContent,
  wording: Wording,
): void {
  const scene = drawChart({ range, width: sheet.width, fontSize: FONT_SIZE, wording }, panels);
  sheet.heading(title, scene.height);
  drawScene(sheet, scene);
}

/** Peak flow, symptoms and reliever on one time axis. */
export function writeCourse(sheet: Sheet, content: ReportContent, wording: Wording): void {
  const { entries, context, range } = content;
  const { t } = wording;
  const readings = readingsOf(entries, 'pef');
  const has = {
    flow: readings.length > 0,
    symptoms: entries.some(({ kind }) => kind === 'symptoms'),
    doses: entries.some((entry) => entry.kind === 'dose' && isReliefTaken(entry)),
  };
  // The chart takes the room on the first page that nothing else needs.
  const room = !has.flow ? 1.8 : content.medicines.length + content.attacks.length > 2 ? 1 : 1.3;
  const panels = [
    ...(has.flow
      ? [readingPanel({ type: 'pef', readings, zones: context.zones, markEvenings: true }, 15 * room)]
      : []),
    ...(has.symptoms ? symptomPanels(entries, 2.9 * room) : []),
    ...(has.doses ? [reliefPanel(entries, 3.4 * room)] : []),
    ...attackPanels(content.attacks),
    ...medicineChangePanels(
      content.medicines.flatMap(({ versions }) => versions.map(dateOf)).filter((date) => date > range.from),
    ),
  ];
  if (panels.length === 0) return;
  writeChart(
    sheet,
    has.flow ? `${t('readings.type.pef')} (L/min)` : t('report.course'),
    panels,
    content,
    wording,
  );
  const legend = [
    has.flow && `${t(`trends.legend.${grainOf(range)}`)} ${t('report.evenings')}`,
    has.flow && context.zones.bests.length > 0 && t('trends.legend.best'),
    has.symptoms && t('trends.legend.symptoms'),
  ];
  sheet.paragraph(legend.filter(Boolean).join(' '), textStyles.small);
  sheet.y += 3;
}

export function writePollen(sheet: Sheet, content: ReportContent, wording: Wording): void {
  const pollen = pollenPanels(content.pollen ?? [], 3.6);
  if (pollen.length === 0) return;
  const { t } = wording;
  const readings = readingsOf(content.entries, 'pef');
  const flow =
    readings.length > 0 ? [readingPanel({ type: 'pef', readings, zones: content.context.zones }, 10)] : [];
  const title = t(flow.length > 0 ? 'pollen.layer.withPeakFlow' : 'pollen.title');
  writeChart(sheet, title, [...flow, ...pollen], content, wording);
  sheet.paragraph(t('pollen.layer.legend'), textStyles.small);
}

export function writeOtherCharts(sheet: Sheet, content: ReportContent, wording: Wording): void {
  const { zones } = content.context;
  for (const type of ['fev1', 'spo2', 'weight'] as const) {
    const readings = readingsOf(content.entries, type);
    if (readings.length === 0) continue;
    const title = `${wording.t(`readings.type.${type}`)} – ${summariseReadings(type, readings, zones, wording)}`;
    writeChart(sheet, title, [readingPanel({ type, readings, zones }, 13)], content, wording);
  }
}
