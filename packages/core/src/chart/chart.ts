/** Stacks panels on one time axis. */
import { groups } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import {
  addDays,
  DAY,
  type DateRange,
  datesIn,
  dayCount,
  daysBetween,
  type LocalDate,
  startOfDate,
} from '../time/dates';
import { dateOf, type Moment } from '../time/moment';
import type { Wording } from '../wording/wording';
import { type Label, path, type Scene, type Shape, type Spot, segment } from './scene';

export type Grain = 'reading' | 'day' | 'week';

export function grainOf(range: DateRange): Grain {
  const days = dayCount(range);
  return days <= 31 ? 'reading' : days <= 122 ? 'day' : 'week';
}

export interface Period<T> extends DateRange {
  items: T[];
  left: number;
  right: number;
  centre: number;
}

/** The part of the chart that one panel draws in. */
export interface Plot {
  range: DateRange;
  wording: Wording;
  fontSize: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  x(wallTime: number): number;
  /** Groups by day, or by week over a long range. Periods without an item are left out. */
  periods<T extends Moment>(items: T[]): Period<T>[];
}

export interface Panel {
  /** In lines of text, so that a chart grows with the text size. */
  lines: number;
  /** The longest text that it writes to the right of the plot. */
  rightLabel?: string;
  draw(plot: Plot): { shapes: Shape[]; spots?: Spot[] };
}

export interface Frame {
  range: DateRange;
  width: number;
  fontSize: number;
  wording: Wording;
}

/** Core cannot measure text. No font that we use is wider than this on average. */
const widthOf = (text: string, fontSize: number): number => text.length * fontSize * 0.6;

export const describePeriod = ({ from, to }: DateRange, { format }: Wording): string =>
  from === to ? format.date(from, 'weekday') : `${format.date(from, 'short')} – ${format.date(to, 'short')}`;

/** Counted back from the last day, so that today ends a whole week. */
function periodOf(date: LocalDate, range: DateRange): DateRange {
  if (grainOf(range) !== 'week') return { from: date, to: date };
  const to = addDays(date, daysBetween(date, range.to) % 7);
  return { from: addDays(to, -Math.min(6, daysBetween(range.from, to))), to };
}

function timeAxis({ range, fontSize, wording, width }: Frame, x: Plot['x'], y: number): Shape[] {
  const days = dayCount(range);
  const style = days <= 7 ? 'day' : days <= 122 ? 'short' : 'month';
  const candidates = datesIn(range).filter((date) =>
    style === 'month' ? date.endsWith('-01') : style === 'day' || daysBetween(date, range.to) % 7 === 0,
  );
  const room = (x(DAY) - x(0)) * { day: 1, short: 7, month: 30 }[style];
  const needed = widthOf(wording.format.date(range.to, style), fontSize) + fontSize * 0.8;
  const every = Math.ceil(needed / room);
  const ticks = candidates
    .filter((_, index) => (candidates.length - 1 - index) % every === 0)
    .map((date) => ({ date, at: x(startOfDate(date) + DAY / 2) }));
  return [
    ...path(
      ticks.map(({ at }) => segment(at, y, at, y + fontSize * 0.3)),
      { stroke: 'border', width: fontSize / 13 },
    ),
    ...ticks.map(({ date, at }): Label => {
      const text = wording.format.date(date, style);
      return {
        kind: 'label',
        text,
        x: Math.min(at, width - widthOf(text, fontSize) / 2),
        y: y + fontSize * 1.45,
        anchor: 'middle',
        ink: 'muted',
      };
    }),
  ];
}

export function drawChart(frame: Frame, panels: Panel[]): Scene {
  const { range, width, fontSize, wording } = frame;
  const left = fontSize * 3;
  const right =
    width - fontSize * 0.5 - Math.max(...panels.map(({ rightLabel = '' }) => widthOf(rightLabel, fontSize)));
  const x = scaleLinear([startOfDate(range.from), startOfDate(range.to) + DAY], [left, right]);

  const periods: Plot['periods'] = (items) =>
    groups(items, (item) => periodOf(dateOf(item), range).to).map(([last, inPeriod]) => {
      const period = periodOf(last, range);
      const [start, end] = [x(startOfDate(period.from)), x(startOfDate(period.to) + DAY)];
      return { ...period, items: inPeriod, left: start, right: end, centre: (start + end) / 2 };
    });

  let bottom = fontSize * 0.5;
  const drawn = panels.map((panel) => {
    const top = bottom;
    bottom += panel.lines * fontSize;
    return panel.draw({ range, wording, fontSize, left, right, top, bottom, x, periods });
  });
  return {
    width,
    height: bottom + fontSize * 2,
    fontSize,
    shapes: [...drawn.flatMap(({ shapes }) => shapes), ...timeAxis(frame, x, bottom)],
    spots: drawn.flatMap(({ spots = [] }) => spots).sort((a, b) => a.x - b.x),
  };
}
