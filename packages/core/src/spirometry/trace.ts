/** Flow against time, and the volume that follows from it. */

export interface Trace {
  /** Seconds between samples. */
  interval: number;
  /** L/s. Breathing out is positive. */
  flows: number[];
}

/** Litres breathed out at each sample: the trapezoid integral of flow. */
export function volumesOf({ interval, flows }: Trace): number[] {
  let volume = 0;
  return flows.map((flow, index) => {
    if (index > 0) volume += ((flow + (flows[index - 1] ?? 0)) / 2) * interval;
    return volume;
  });
}

/** Reads samples at any time: interpolated between them, and held beyond their ends. */
export const valueOver =
  (samples: number[], interval: number) =>
  (seconds: number): number => {
    const position = Math.min(Math.max(seconds / interval, 0), samples.length - 1);
    const before = samples[Math.floor(position)] ?? 0;
    return before + ((samples[Math.ceil(position)] ?? 0) - before) * (position % 1);
  };
