/** Readings of one type: each by itself over a short range, and as daily or weekly spans over a long one. */
import { extent, group, least, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { describeRating } from '../history/describe';
import type { ReadingType } from '../readings/measures';
import type { Reading } from '../readings/reading';
import { rateReading, type Zone, type ZoneHistory, zones } from '../readings/zones';
import { type DateRange, daysBetween } from '../time/dates';
import { dateOf, partOfDay, wallTimeOf } from '../time/moment';
import type { Wording } from '../wording/wording';
import { describePeriod, grainOf, type Panel, type Plot } from './chart';
import { type Label, path, type Shape, segment, zoneSymbols } from './scene';
import { zoneBands, zoneSpans } from './zoneBands';

export interface ReadingSeries {
  type: ReadingType;
  /** Of that type, oldest first. */
  readings: Reading[];
  zones: ZoneHistory;
  /** Evening readings get an open mark. It needs a legend. */
  markEvenings?: boolean;
}

interface Mark {
  x: number;
  period: DateRange;
  /** The mark always stands at the lowest value, which a doctor must not miss. */
  lowest: Reading;
  highest: number;
  readings: Reading[];
}

const LONGEST_BRIDGED_DAYS = 2;

/** The least height of the axis, so that noise does not look like a trend. In the unit shown. */
const LEAST_SPAN: Record<ReadingType, number> = { pef: 150, fev1: 1, weight: 6, spo2: 10 };

function marksOf(readings: Reading[], plot: Plot): Mark[] {
  const groups =
    grainOf(plot.range) === 'reading'
      ? readings.map((reading) => ({
          centre: plot.x(wallTimeOf(reading)),
          from: dateOf(reading),
          to: dateOf(reading),
          items: [reading],
        }))
      : plot.periods(readings);
  return groups.flatMap(({ centre, from, to, items }) => {
    const lowest = least(items, ({ value }) => value);
    return lowest
      ? {
          x: centre,
          period: { from, to },
          lowest,
          highest: max(items, ({ value }) => value) ?? lowest.value,
          readings: items,
        }
      : [];
  });
}

/** Splits the line where nothing was recorded for more than two days. */
function unbrokenRuns(marks: Mark[]): Mark[][] {
  const runs: Mark[][] = [];
  for (const mark of marks) {
    const [before, next] = [runs.at(-1)?.at(-1)?.readings.at(-1), mark.readings[0]];
    if (before && next && daysBetween(dateOf(before), dateOf(next)) <= LONGEST_BRIDGED_DAYS)
      runs.at(-1)?.push(mark);
    else runs.push([mark]);
  }
  return runs;
}

function domainOf(type: ReadingType, values: number[], bests: number[]): [number, number] {
  const [low = 0, high = 0] = extent(values);
  if (bests.length > 0)
    return [Math.min(Math.min(...bests) * 0.35, low * 0.9), Math.max(Math.max(...bests) * 1.1, high * 1.04)];
  const padding = Math.max((high - low) * 0.1, (LEAST_SPAN[type] - (high - low)) / 2);
  return type === 'spo2'
    ? [Math.min(100 - LEAST_SPAN.spo2, low - 1), 100]
    : [Math.max(0, low - padding), high + padding];
}

function describeMark(
  { lowest, highest, period, readings }: Mark,
  history: ZoneHistory,
  wording: Wording,
): string {
  const { t, format } = wording;
  const rating = rateReading(lowest, history);
  const single = readings.length === 1;
  return [
    single
      ? `${format.date(dateOf(lowest), 'weekday')}, ${format.time(lowest)}`
      : describePeriod(period, wording),
    highest > lowest.value
      ? `${format.value(lowest.type, lowest.value)}–${format.measurement(lowest.type, highest)}`
      : format.measurement(lowest.type, lowest.value),
    rating &&
      (single
        ? describeRating(rating, wording)
        : t('trends.lowestIn', { zone: describeRating(rating, wording) })),
    readings.some(({ source }) => source === 'simulated') && t('readings.source.simulated'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function symbols(marks: Mark[], series: ReadingSeries, plot: Plot, y: (value: number) => number): Shape[] {
  const { fontSize, left, right } = plot;
  const radius = Math.min(fontSize * 0.32, Math.max(fontSize * 0.16, ((right - left) / marks.length) * 0.62));
  const byStyle = group(
    marks,
    ({ lowest }): Zone | undefined => rateReading(lowest, series.zones)?.zone,
    ({ lowest }) => Boolean(series.markEvenings) && partOfDay(lowest) === 'evening',
  );
  // Red comes last, so that nothing is drawn over it.
  return [undefined, ...zones].flatMap((zone) =>
    Array.from(byStyle.get(zone) ?? []).flatMap(([open, styled]) => {
      const ink = zone ? (`${zone}Mark` as const) : 'accent';
      return path(
        styled.map(({ x, lowest }) => zoneSymbols[zone ?? 'green'](x, y(lowest.value), radius)),
        { fill: open ? 'surface' : ink, stroke: zone === 'yellow' ? 'yellowText' : ink, width: radius * 0.3 },
      );
    }),
  );
}

function draw(series: ReadingSeries, plot: Plot) {
  const { type, readings } = series;
  const { left, right, top, bottom, fontSize, wording } = plot;
  const unit = wording.format.unitOf(type);
  const spans = type === 'pef' ? zoneSpans(series.zones, plot.range) : [];
  const latest = spans.at(-1)?.scale;
  const axis = scaleLinear(
    domainOf(
      type,
      readings.map(({ value }) => unit.fromStored(value)),
      spans.map(({ scale }) => scale.best),
    ),
    [bottom, top],
  );
  if (!latest) axis.nice(4);
  const y = (stored: number) => axis(unit.fromStored(stored));
  const ticks = latest
    ? [latest.best, Math.ceil(latest.greenFrom), Math.ceil(latest.yellowFrom)]
    : axis.ticks(4);

  const marks = marksOf(readings, plot);
  const connect = line<Mark>(
    ({ x }) => x,
    ({ lowest }) => y(lowest.value),
  ).digits(1);
  const spreads = marks.filter(({ lowest, highest }) => highest > lowest.value);
  const barWidth = Math.min(fontSize * 0.4, ((right - left) / (marks.length + 1)) * 0.6);
  return {
    shapes: [
      ...(latest
        ? zoneBands(spans, plot, y)
        : path(
            ticks.map((tick) => segment(left, axis(tick), right, axis(tick))),
            { stroke: 'divider', width: fontSize / 13 },
          )),
      ...ticks.map(
        (tick): Label => ({
          kind: 'label',
          text: wording.format.number(tick),
          x: left - fontSize * 0.5,
          y: axis(tick) + fontSize * 0.35,
          anchor: 'end',
          ink: 'muted',
        }),
      ),
      ...path(
        spreads.map(({ x, lowest, highest }) => segment(x, y(lowest.value), x, y(highest))),
        { stroke: 'border', width: barWidth },
      ),
      ...path(
        unbrokenRuns(marks).flatMap((run) => (run.length > 1 ? (connect(run) ?? []) : [])),
        { stroke: 'text', width: fontSize * 0.085 },
      ),
      ...symbols(marks, series, plot, y),
    ],
    spots: marks.map((mark) => ({ x: mark.x, describe: () => describeMark(mark, series.zones, wording) })),
  };
}

export const readingPanel = (series: ReadingSeries, lines: number): Panel => ({
  lines,
  rightLabel: series.type === 'pef' && series.zones.bests.length > 0 ? 'Yellow' : undefined,
  draw: (plot) => draw(series, plot),
});
