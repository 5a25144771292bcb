import { type ZoneHistory, type ZoneScale, zoneScaleAt, zones } from '../readings/zones';
import { DAY, type DateRange, startOfDate } from '../time/dates';
import { wallTimeOf } from '../time/moment';
import type { Plot } from './chart';
import { box, type Label, path, type Shape, segment } from './scene';

/** A stretch of wall time with one personal best and one pair of limits. */
export interface ZoneSpan {
  start: number;
  end: number;
  scale: ZoneScale;
}

export function zoneSpans(history: ZoneHistory, range: DateRange): ZoneSpan[] {
  const [first, last] = [startOfDate(range.from), startOfDate(range.to) + DAY];
  const changes = [...history.bests, ...history.limits].sort((a, b) => a.at - b.at);
  const starts = [
    { wallTime: first, at: Number.NEGATIVE_INFINITY },
    ...changes.map((change) => ({ wallTime: wallTimeOf(change), at: change.at })),
  ];
  return starts.flatMap(({ wallTime, at }, index) => {
    const scale = zoneScaleAt(history, at);
    const [start, end] = [Math.max(first, wallTime), Math.min(last, starts[index + 1]?.wallTime ?? last)];
    return scale && start < end ? [{ start, end, scale }] : [];
  });
}

/** The bands step where the best or the limits changed. Their names stand beside the latest. */
export function zoneBands(spans: ZoneSpan[], plot: Plot, y: (value: number) => number): Shape[] {
  const { x, top, bottom, right, fontSize, wording } = plot;
  const edgesOf = ({ greenFrom, yellowFrom }: ZoneScale) =>
    ({
      green: [top, y(greenFrom)],
      yellow: [y(greenFrom), y(yellowFrom)],
      red: [y(yellowFrom), bottom],
    }) as const;
  const linesAt = (value: keyof ZoneScale) =>
    spans.map(({ start, end, scale }) => segment(x(start), y(scale[value]), x(end), y(scale[value])));

  const bands = zones.flatMap((zone) =>
    path(
      spans.map(({ start, end, scale }) =>
        box(x(start), edgesOf(scale)[zone][0], x(end), edgesOf(scale)[zone][1]),
      ),
      { fill: `${zone}Band` },
    ),
  );
  const names = spans.slice(-1).flatMap(({ scale }) =>
    zones.map((zone): Label => {
      const [upper, lower] = edgesOf(scale)[zone];
      const text = wording.t(`readings.zoneShort.${zone}`);
      return {
        kind: 'label',
        text,
        x: right + fontSize * 0.5,
        y: (upper + lower) / 2 + fontSize * 0.35,
        anchor: 'start',
        ink: `${zone}Text`,
        strong: true,
      };
    }),
  );
  const width = fontSize / 13;
  return [
    ...bands,
    ...path([...linesAt('greenFrom'), ...linesAt('yellowFrom')], { stroke: 'border', width }),
    ...path(linesAt('best'), { stroke: 'muted', width, dashed: true }),
    ...names,
  ];
}
