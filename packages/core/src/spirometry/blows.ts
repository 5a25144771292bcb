/** From a device's blows to the diary's values. */
import { greatest } from 'd3-array';
import { measures, rangeOf, roundTo } from '../readings/measures';
import { bestOfBlows } from '../readings/reading';
import { analyseBlow, type TraceFault } from './analyse';
import type { Trace } from './trace';

/** `flagged`: the device refused the blow and gave no reason. */
export type BlowFault = TraceFault | 'flagged' | 'tooLow' | 'tooHigh' | 'incomplete';

export const blownTypes = ['pef', 'fev1'] as const;
type BlownType = (typeof blownTypes)[number];

/** What a device says of one blow, in the diary's units. */
export interface ReportedBlow {
  pef?: number;
  fev1?: number;
  /** Absent if the device has no quality flag. */
  verdict?: 'good' | TraceFault | 'flagged';
  trace?: Trace;
}

export interface Blow extends Omit<ReportedBlow, 'verdict'> {
  /** A blow with a fault is listed, but does not count. */
  fault?: BlowFault;
}

/** The device's own result and flag come first. The curve supplies what they leave open. */
export function judgeBlow({ verdict, ...reported }: ReportedBlow, isChild: boolean): Blow {
  const analysis = reported.trace && analyseBlow(reported.trace);
  const [pef, fev1] = blownTypes.map((type) => {
    const value = reported[type] ?? analysis?.[type];
    return value === undefined ? undefined : roundTo(value, measures[type].decimals);
  });
  const blow = { ...reported, pef, fev1 };
  const fault = verdict === undefined || verdict === 'flagged' ? (analysis?.fault ?? verdict) : verdict;
  if (fault && fault !== 'good') return { ...blow, fault };

  const problems = blownTypes.map((type) => {
    const { min, max } = rangeOf(type, isChild);
    const value = blow[type];
    return value === undefined ? 'absent' : value < min ? 'tooLow' : value > max ? 'tooHigh' : 'none';
  });
  const [ofPef, ofFev1] = problems;
  // A peak flow out of range casts doubt on the whole blow. A low one in range must never be lost to its FEV1.
  if (ofPef === 'none') return ofFev1 === 'none' ? blow : { ...blow, fev1: undefined };
  const problem = ofPef === 'absent' ? ofFev1 : ofPef;
  return problem === 'none' ? blow : { ...blow, fault: problem === 'absent' ? 'incomplete' : problem };
}

/** The best first. */
const goodValues = (blows: Blow[], type: BlownType): number[] =>
  blows.flatMap((blow) => (blow.fault ? [] : (blow[type] ?? []))).sort((a, b) => b - a);

/** Peak flow and FEV1 are each the best of the good blows, even from different ones. */
export const bestValues = (blows: Blow[]) =>
  blownTypes.flatMap((type) => {
    const values = goodValues(blows, type);
    return values.length > 0 ? [{ type, ...bestOfBlows(values) }] : [];
  });

/** The good blow with the largest sum of FEV1 and FVC gives the curve that is kept. */
export const bestTrace = (blows: Blow[]): Trace | undefined =>
  greatest(
    blows.filter(({ fault, trace }) => trace && !fault),
    ({ fev1 = 0, trace }) => fev1 + ((trace && analyseBlow(trace)?.fvc) ?? 0),
  )?.trace;

/** ATS/ERS: how far the two best blows may lie apart. */
const REPEATABLE_WITHIN = { pef: 40, fev1: 0.15 };

export const blowsDisagree = (blows: Blow[]): boolean =>
  blownTypes.some((type) => {
    const [best = 0, second = best] = goodValues(blows, type);
    return roundTo(best - second, 3) > REPEATABLE_WITHIN[type];
  });
