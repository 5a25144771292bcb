/** A made-up blow, for the sample diary and the simulators: a quick rise, then two exponential decays. */
import { range } from 'd3-array';
import type { Trace } from './trace';

const INTERVAL = 0.01;
const RISE_SECONDS = 0.09;
/** The slow part starts at this share of the peak, and takes this many times as long to fade. */
const SLOW = { share: 0.15, times: 2.2 };

/** `pef` in L/min and `fvc` in litres. */
export function modelBlow({ pef, fvc, seconds }: { pef: number; fvc: number; seconds: number }): Trace {
  const peak = pef / 60;
  const fading = (fvc / peak - RISE_SECONDS / 2) / (1 - SLOW.share + SLOW.share * SLOW.times);
  const flows = range(seconds / INTERVAL).map((index) => {
    const sincePeak = index * INTERVAL - RISE_SECONDS;
    if (sincePeak < 0) return peak * Math.cos((sincePeak / RISE_SECONDS) * (Math.PI / 2)) ** 2;
    const decay = Math.exp(-sincePeak / fading);
    return peak * ((1 - SLOW.share) * decay + SLOW.share * decay ** (1 / SLOW.times));
  });
  return { interval: INTERVAL, flows };
}
