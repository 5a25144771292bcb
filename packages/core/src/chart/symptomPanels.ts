/** Symptoms and reliever as bars. A dot is an answer of "none"; a day without an answer stays blank. */
import { max } from 'd3-array';
import { isReliefTaken, reliefPuffs } from '../doses/dose';
import { describePuffs, describeSeverity } from '../history/describe';
import type { Entry } from '../history/entry';
import { type Severity, type SymptomScale, symptomScales } from '../symptoms/symptoms';
import { describePeriod, grainOf, type Panel, type Period, type Plot } from './chart';
import { box, circle, path, type Shape, segment } from './scene';

export function bars(
  plot: Plot,
  caption: string,
  periods: Period<unknown>[],
  values: (number | undefined)[],
  highest: number,
  /** Which values are estimates, drawn in grey. */
  estimates: boolean[] = [],
): Shape[] {
  const { left, right, top, bottom, fontSize, wording } = plot;
  const ceiling = top + fontSize * 1.9;
  const [drawn, grey, dots]: [string[], string[], string[]] = [[], [], []];
  for (const [index, period] of periods.entries()) {
    const value = values[index];
    const half = Math.min(fontSize * 0.7, (period.right - period.left) * 0.38);
    const dot = Math.min(half, fontSize * 0.11);
    if (value)
      (estimates[index] ? grey : drawn).push(
        box(
          period.centre - half,
          bottom - ((bottom - ceiling) * value) / highest,
          period.centre + half,
          bottom,
        ),
      );
    else if (value === 0) dots.push(circle(period.centre, bottom - fontSize * 0.2, dot));
  }
  return [
    { kind: 'label', text: caption, x: left, y: top + fontSize * 1.45, anchor: 'start', ink: 'text' },
    {
      kind: 'label',
      text: wording.format.number(highest),
      x: left - fontSize * 0.5,
      y: ceiling + fontSize * 0.35,
      anchor: 'end',
      ink: 'muted',
    },
    ...path([segment(left, ceiling, right, ceiling)], {
      stroke: 'divider',
      width: fontSize / 13,
      dashed: true,
    }),
    ...path([segment(left, bottom, right, bottom)], { stroke: 'divider', width: fontSize / 13 }),
    ...path(drawn, { fill: 'accent' }),
    ...path(grey, { fill: 'border' }),
    ...path(dots, { fill: 'muted' }),
  ];
}

const worstIn = ({ items }: Period<Entry>, scale: SymptomScale) =>
  max(items, (entry): Severity | undefined => {
    if (entry.kind !== 'symptoms') return undefined;
    return scale === 'breathless' && entry.tooBreathless ? 3 : entry[scale];
  });

const puffsIn = ({ items }: Period<Entry>) => reliefPuffs(items.filter((entry) => entry.kind === 'dose'));

export const isSymptomOrRelief = (entry: Entry): boolean =>
  entry.kind === 'symptoms' || (entry.kind === 'dose' && isReliefTaken(entry));

function describeSymptoms(period: Period<Entry>, { wording }: Plot): string {
  const { t } = wording;
  const present = symptomScales.flatMap((scale) => {
    const worst = worstIn(period, scale);
    return worst
      ? `${t(`symptoms.scale.${scale}`)}: ${describeSeverity(scale, worst, wording).toLowerCase()}`
      : [];
  });
  const puffs = puffsIn(period);
  return [
    describePeriod(period, wording),
    ...(symptomScales.every((scale) => worstIn(period, scale) === 0) ? [t('symptoms.none')] : present),
    ...(puffs > 0 ? [`${t('symptoms.reliever')}: ${describePuffs(puffs, wording)}`] : []),
  ].join(' · ');
}

/** One strip for each scale, with the worst answer of each day or week. */
export const symptomPanels = (entries: Entry[], lines: number): Panel[] =>
  symptomScales.map((scale) => ({
    lines,
    draw(plot) {
      const periods = plot.periods(entries.filter(({ kind }) => kind === 'symptoms'));
      return {
        shapes: bars(
          plot,
          plot.wording.t(`symptoms.scale.${scale}`),
          periods,
          periods.map((period) => worstIn(period, scale)),
          3,
        ),
      };
    },
  }));

/** Touching it tells the day's symptoms too. */
export const reliefPanel = (entries: Entry[], lines: number): Panel => ({
  lines,
  draw(plot) {
    const periods = plot.periods(entries.filter(isSymptomOrRelief));
    const puffs = periods.map(puffsIn);
    const caption = plot.wording.t(
      grainOf(plot.range) === 'week' ? 'trends.puffsPerWeek' : 'trends.puffsPerDay',
    );
    return {
      shapes: bars(plot, caption, periods, puffs, Math.max(4, ...puffs)),
      spots: periods.map((period) => ({ x: period.centre, describe: () => describeSymptoms(period, plot) })),
    };
  },
});
