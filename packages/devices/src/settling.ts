import type { DeviceValue } from '@asthma-diary/core/readings/deviceValues';
import { extent } from 'd3-array';

/** An oximeter's stream counts once it has stayed within this many points for a whole window. */
const STEADY = { spread: 2, windowMs: 3000, gapMs: 2500 };

/** Takes a stream of samples, and gives the median one at the end of each steady window. */
export function createSettling() {
  let window: { sample: DeviceValue; at: number }[] = [];

  return (sample: DeviceValue, at: number): DeviceValue | undefined => {
    if (at - (window.at(-1)?.at ?? at) > STEADY.gapMs) window = [];
    window.push({ sample, at });
    if (at - (window[0]?.at ?? at) < STEADY.windowMs) return undefined;
    const samples = window
      .splice(0)
      .map(({ sample }) => sample)
      .sort((a, b) => a.value - b.value);
    // A damaged frame passes for a good one, so the outermost tenth on each side has no say.
    const trimmed = Math.floor(samples.length / 10);
    const [lowest = 0, highest = 0] = extent(
      samples.slice(trimmed, samples.length - trimmed),
      ({ value }) => value,
    );
    return highest - lowest <= STEADY.spread ? samples[Math.floor((samples.length - 1) / 2)] : undefined;
  };
}
