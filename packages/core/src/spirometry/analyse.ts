/** Measures and judges one forced expiration, after ATS/ERS 2019. docs/devices.md has the rules. */
import { max, maxIndex, minIndex, range } from 'd3-array';
import { type Trace, valueOver, volumesOf } from './trace';

/** What spoils FEV1, and with it the peak flow. */
export type TraceFault = 'hesitation' | 'cough' | 'earlyStop';

export interface Analysis {
  /** L/min. */
  pef: number;
  /** Seconds from the first sample. */
  timeZero: number;
  /** Litres, as are the next two: what had escaped by time zero. */
  extrapolatedVolume: number;
  fev1: number;
  fvc: number;
  fault?: TraceFault;
  fvcAcceptable: boolean;
}

const EXTRAPOLATED_LIMIT = { litres: 0.1, shareOfFvc: 0.05 };
const PLATEAU_LITRES = 0.025;
const LONG_ENOUGH_SECONDS = 15;

/** The standard gives no numbers for a cough or a closing glottis. These are ours, in L/s and seconds. */
const COUGH = { shareOfPeak: 0.2, leastRebound: 0.5, sureRebound: 1, smoothing: 0.03, reboundWithin: 0.2 };
const CUT = { window: 0.1, fall: 0.05, leastFlow: 0.1, sureFlow: 1.2, leftOver: 0.15, resumedLitres: 0.1 };

/** The checks look at the blow on this grid, so they judge alike at any sample rate. */
const STEP = 0.01;

type VolumeAt = (seconds: number) => number;

const meanFlow = (volumeAt: VolumeAt, from: number, length: number): number =>
  (volumeAt(from + length) - volumeAt(from)) / length;

/** Flow dips between the peak and `until`, and then climbs again. */
function hasCough(volumeAt: VolumeAt, peak: { time: number; flow: number }, until: number): boolean {
  const limit = Math.min(COUGH.sureRebound, Math.max(COUGH.leastRebound, COUGH.shareOfPeak * peak.flow));
  let trough = peak.flow;
  return range(peak.time, until + COUGH.reboundWithin, STEP).some((time) => {
    const flow = meanFlow(volumeAt, time, COUGH.smoothing);
    const rebound = flow - trough;
    if (time + COUGH.smoothing <= until) trough = Math.min(trough, flow);
    // Only what a dip in the first second gives back counts, not a later cough's own burst.
    return rebound > limit && (time <= until || trough < meanFlow(volumeAt, until - 0.4, 0.2) / 2);
  });
}

/** When flow stopped for good, and far more sharply than it had been fading. */
function timeOfCut(volumeAt: VolumeAt, from: number, to: number, fullVolume: number): number | undefined {
  const start = range(from, to - CUT.fall - CUT.window, STEP).find((time) => {
    const earlier = meanFlow(volumeAt, time - 2 * CUT.window, CUT.window);
    const before = meanFlow(volumeAt, time - CUT.window, CUT.window);
    const after = meanFlow(volumeAt, time + CUT.fall, 2 * CUT.window);
    return (
      before >= CUT.leastFlow &&
      after < CUT.leftOver * before &&
      (before >= CUT.sureFlow || before - after > 2 * (earlier - before)) &&
      fullVolume - volumeAt(time + CUT.fall) < CUT.resumedLitres
    );
  });
  return start === undefined ? undefined : start + CUT.fall;
}

/** Undefined if no air was breathed out. */
export function analyseBlow(trace: Trace): Analysis | undefined {
  const { interval, flows } = trace;
  const peakIndex = maxIndex(flows);
  const peak = { time: peakIndex * interval, flow: flows[peakIndex] ?? 0 };
  const sums = volumesOf(trace);
  // Volume counts from the fullest lungs, so the breath in may be part of the recording.
  const startIndex = minIndex(sums.slice(0, peakIndex + 1));
  const volumes = sums.map((sum, index) => (index < startIndex ? 0 : sum - (sums[startIndex] ?? 0)));
  const fvc = max(volumes) ?? 0;
  if (peak.flow <= 0 || fvc <= 0) return undefined;

  const volumeAt = valueOver(volumes, interval);
  const timeZero = peak.time - volumeAt(peak.time) / peak.flow;
  const firstSecondEnds = timeZero + 1;
  const extrapolatedVolume = volumeAt(timeZero);
  // The blow ends with the recording, or with the next breath in.
  const end = volumes.findLastIndex((volume) => volume >= fvc - PLATEAU_LITRES) * interval;
  const cut = timeOfCut(volumeAt, peak.time, (flows.length - 1) * interval, fvc);

  const hesitated =
    extrapolatedVolume > Math.max(EXTRAPOLATED_LIMIT.litres, EXTRAPOLATED_LIMIT.shareOfFvc * fvc);
  const finished = fvc - volumeAt(end - 1) <= PLATEAU_LITRES && cut === undefined;
  const faults: [TraceFault, boolean][] = [
    ['earlyStop', Math.min(end, cut ?? end) < firstSecondEnds],
    ['hesitation', hesitated],
    ['cough', hasCough(volumeAt, peak, firstSecondEnds)],
  ];
  return {
    pef: peak.flow * 60,
    timeZero,
    extrapolatedVolume,
    fev1: volumeAt(firstSecondEnds),
    fvc,
    fault: faults.find(([, found]) => found)?.[0],
    fvcAcceptable: !hesitated && (finished || end - timeZero >= LONG_ENOUGH_SECONDS),
  };
}
