/** A blow's curve is a record of its own, so that lists of readings never load samples. */
import { range } from 'd3-array';
import { z } from 'zod';
import { idSchema } from '../records/fields';
import { type Trace, valueOver } from './trace';

export const MAX_BLOW_SECONDS = 20;
/** L/s. No one blows harder. */
export const MAX_FLOW = 20;
/** Seconds. A faster device's curve is thinned to 100 Hz, once its values have been worked out. */
const FINEST_INTERVAL = 0.01;
const STEPS_PER_LITRE = 100;
const MAX_SAMPLES = MAX_BLOW_SECONDS / FINEST_INTERVAL;

export const curveSchema = z.object({
  readingId: idSchema,
  /** Seconds between samples. */
  interval: z.number().min(FINEST_INTERVAL).max(1),
  /** In steps of 0.01 L/s. */
  samples: z
    .array(
      z
        .int()
        .min(-MAX_FLOW * STEPS_PER_LITRE)
        .max(MAX_FLOW * STEPS_PER_LITRE),
    )
    .max(MAX_SAMPLES),
});

export type Curve = Omit<z.infer<typeof curveSchema>, 'readingId'>;

export function curveOf(trace: Trace): Curve {
  const interval = Math.max(trace.interval, FINEST_INTERVAL);
  const count = Math.min(Math.ceil((trace.flows.length * trace.interval) / interval - 1e-6), MAX_SAMPLES);
  const flowAt = valueOver(trace.flows, trace.interval);
  // `|| 0` turns -0 into 0, which is what it becomes once stored.
  return {
    interval,
    samples: range(count).map((n) => Math.round(flowAt(n * interval) * STEPS_PER_LITRE) || 0),
  };
}

export const traceOf = ({ interval, samples }: Curve): Trace => ({
  interval,
  flows: samples.map((sample) => sample / STEPS_PER_LITRE),
});
