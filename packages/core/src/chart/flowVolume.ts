/** The flow-volume curve, for the live screen, a stored reading and the PDF. */
import { max, range } from 'd3-array';
import { type Trace, volumesOf } from '../spirometry/trace';
import type { Wording } from '../wording/wording';
import { type Ink, type Label, path, type Scene, segment } from './scene';

export interface CurveFrame {
  width: number;
  height: number;
  fontSize: number;
  /** The top of the flow axis in L/s. The volume axis follows from it. */
  maxFlow: number;
}

const LITRES_PER_FLOW = 0.625;
const FLOW_STEP = 2;

/** An axis with room for these traces and for a peak flow in L/min. */
export function flowAxisFor(traces: Trace[], pef = 0): number {
  const needs = traces.flatMap((trace) => [
    max(trace.flows) ?? 0,
    (max(volumesOf(trace)) ?? 0) / LITRES_PER_FLOW,
  ]);
  return FLOW_STEP * Math.ceil(Math.max(2 * FLOW_STEP, pef / 60, ...needs) / FLOW_STEP);
}

function scalesOf({ width, height, fontSize, maxFlow }: CurveFrame) {
  const [left, right, top, bottom] = [fontSize * 1.9, width - 2, fontSize * 2, height - fontSize * 3];
  const maxVolume = maxFlow * LITRES_PER_FLOW;
  const within = (share: number) => Math.min(Math.max(share, 0), 1);
  return {
    maxVolume,
    x: (volume: number) => left + within(volume / maxVolume) * (right - left),
    y: (flow: number) => bottom - within(flow / maxFlow) * (bottom - top),
  };
}

/** SVG path data. Points that would not show are left out, so a blow's long tail costs nothing to draw. */
export function tracePath(trace: Trace, frame: CurveFrame): string {
  const { x, y } = scalesOf(frame);
  let d = '';
  let last = { x: -1, y: -1 };
  for (const [index, volume] of volumesOf(trace).entries()) {
    const point = { x: x(volume), y: y(trace.flows[index] ?? 0) };
    if (Math.abs(point.x - last.x) + Math.abs(point.y - last.y) < 1.5) continue;
    d += `${d ? 'L' : 'M'}${point.x.toFixed(1)},${point.y.toFixed(1)}`;
    last = point;
  }
  return d;
}

/** Later lines lie on top. */
export function drawFlowVolume(
  lines: { trace: Trace; ink: Ink }[],
  frame: CurveFrame,
  { t }: Wording,
): Scene {
  const { width, height, fontSize, maxFlow } = frame;
  const { x, y, maxVolume } = scalesOf(frame);
  const flows = range(0, maxFlow + 1, FLOW_STEP);
  const volumes = range(0, maxVolume - 0.2);
  const label = (text: string | number, x: number, y: number, anchor: Label['anchor']): Label => ({
    kind: 'label',
    text: String(text),
    x,
    y,
    anchor,
    ink: 'muted',
  });
  const across = (flow: number) => segment(x(0), y(flow), x(maxVolume), y(flow));
  const upright = (volume: number) => segment(x(volume), y(0), x(volume), y(maxFlow));
  const shapes = [
    ...path([...flows.map(across), ...volumes.map(upright)], { stroke: 'divider', width: fontSize / 16 }),
    ...path([across(0), upright(0)], { stroke: 'border', width: fontSize / 13 }),
    ...flows.map((flow) => label(flow, x(0) - fontSize / 2, y(flow) + fontSize / 3, 'end')),
    ...volumes.map((volume) => label(volume, x(volume), y(0) + fontSize * 1.3, 'middle')),
    label(t('devices.curve.flow'), 0, fontSize, 'start'),
    label(t('devices.curve.volume'), x(maxVolume), height - fontSize / 3, 'end'),
    ...lines.flatMap(({ trace, ink }) =>
      path([tracePath(trace, frame)].filter(Boolean), { stroke: ink, width: fontSize / 6 }),
    ),
  ];
  return { width, height, fontSize, shapes, spots: [] };
}
