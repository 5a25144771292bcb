/** What happened, on the same time axis as the values. */
import { type Attack, attackTypes, spanOf } from '../attacks/attack';
import { DAY, type DateRange, startOfDate } from '../time/dates';
import type { Panel, Plot } from './chart';
import { box, path, type Shape, segment } from './scene';

function spanPanel(captionOf: (plot: Plot) => string, spans: DateRange[]): Panel[] {
  function draw(plot: Plot): { shapes: Shape[] } {
    const { x, left, right, top, bottom, fontSize } = plot;
    const bars = spans.map(({ from, to }) => {
      const start = Math.max(left, x(startOfDate(from)));
      // One day in a year would be too thin to see.
      const end = Math.max(start + fontSize * 0.3, Math.min(right, x(startOfDate(to) + DAY)));
      return box(start, bottom - fontSize * 0.6, end, bottom);
    });
    return {
      shapes: [
        {
          kind: 'label',
          text: captionOf(plot),
          x: left,
          y: top + fontSize * 1.3,
          anchor: 'start',
          ink: 'text',
        },
        ...path([segment(left, bottom, right, bottom)], { stroke: 'divider', width: fontSize / 13 }),
        ...path(bars, { fill: 'text' }),
      ],
    };
  }
  return spans.length > 0 ? [{ lines: 2.3, draw }] : [];
}

/** A strip for each type of attack that there was. */
export const attackPanels = (attacks: Attack[]): Panel[] =>
  attackTypes.flatMap((type) =>
    spanPanel(
      ({ wording }) => wording.t(`attacks.type.${type}`),
      attacks.filter((attack) => attack.type === type).map(spanOf),
    ),
  );

export const medicineChangePanels = (dates: string[]): Panel[] =>
  spanPanel(
    ({ wording }) => wording.t('report.medicineChanges'),
    dates.map((date) => ({ from: date, to: date })),
  );
