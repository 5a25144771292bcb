/** Writes Generic Health Sensor observations, in the layout that docs/devices.md asks of a maker. */
import { MDC, UNIT } from '../drivers/sigGhs';
import { uintBytes } from '../protocol/fields';
import { CLASS, SEGMENT } from '../protocol/observations';
import { inPieces, PACKET_SIZE } from './peripheral';

const float = (value: number, decimals: number): number[] => [
  ...uintBytes(Math.round(value * 10 ** decimals), 3),
  -decimals & 0xff,
];

export function body(
  valueClass: number,
  head: { type?: number; status?: number },
  value: number[],
): number[] {
  const type = head.type === undefined ? [] : uintBytes(head.type, 4);
  const status = head.status === undefined ? [] : uintBytes(head.status, 2);
  const flags = (type.length > 0 ? 0x01 : 0) | (status.length > 0 ? 0x08 : 0);
  const rest = [...uintBytes(flags, 2), ...type, ...status, ...value];
  return [valueClass, ...uintBytes(rest.length + 3, 2), ...rest];
}

export const numeric = (type: number, unit: number, value: number, status?: number): number[] =>
  body(CLASS.numeric, { type, status }, [...uintBytes(unit, 2), ...float(value, 2)]);

export const bundle = (members: number[][]): number[] =>
  body(CLASS.bundle, {}, [members.length, ...members.flat()]);

export const readingStatus = (codes: number[]): number[] =>
  body(CLASS.events, { type: MDC.readingStatus }, [
    codes.length,
    ...codes.flatMap((code) => uintBytes(code, 4)),
  ]);

/** Unsigned samples of two bytes, in steps of 1 mL/s from −20 L/s. */
export const flowSamples = (flows: number[], interval: number): number[] =>
  body(CLASS.samples, { type: MDC.flow }, [
    ...uintBytes(UNIT.litresPerSecond, 2),
    ...[float(0.001, 3), float(-20, 0), float(interval, 4)].flat(),
    ...[1, 2, ...uintBytes(flows.length, 4)],
    ...flows.flatMap((flow) => uintBytes(Math.round((flow + 20) * 1000), 2)),
  ]);

/** Cuts bodies into numbered segments. */
export function createSegmenter(packetSize = PACKET_SIZE) {
  let counter = 0;
  return (observation: number[]): number[][] =>
    inPieces(observation, packetSize - 1).map((piece, index, all) => {
      const place = (index === 0 ? SEGMENT.first : 0) | (index === all.length - 1 ? SEGMENT.last : 0);
      return [((counter++ % SEGMENT.counterWraps) << 2) | place, ...piece];
    });
}
