import { analyseBlow } from '@asthma-diary/core/spirometry/analyse';
import { modelBlow } from '@asthma-diary/core/spirometry/modelBlow';
import type { Trace } from '@asthma-diary/core/spirometry/trace';
import { GHS, MDC, UNIT } from '../drivers/sigGhs';
import { bundle, createSegmenter, flowSamples, numeric } from './observations';
import { inPieces, type Peripheral, type SimulatedDevice } from './peripheral';

const REST_MS = 2000;
const SAMPLES_PER_OBSERVATION = 2;
const SUCCESS = 0x80;

type Effort = 'good' | 'cough' | 'dropLink';

function traceOf(effort: Effort, random: () => number): Trace {
  const { interval, flows } = modelBlow({ pef: 430 + random() * 25, fvc: 3.6 + random() * 0.1, seconds: 5 });
  const bump = (index: number, centre: number) =>
    effort === 'cough' ? Math.exp(-(((index * interval - centre) / 0.04) ** 2)) : 0;
  const noise = () => (random() - 0.5) * 0.04;
  return {
    interval,
    flows: flows.map((flow, index) => flow * (1 - bump(index, 0.45)) + 2 * bump(index, 0.56) + noise()),
  };
}

/** It sends its own values but no quality flag, which leaves judging the curve to the app. */
async function blow(
  peripheral: Peripheral,
  effort: Effort,
  send: (observation: number[]) => void,
): Promise<void> {
  const trace = traceOf(effort, peripheral.random);
  const sent = effort === 'dropLink' ? trace.flows.slice(0, 60) : trace.flows;
  // All are timed from the start, so that a busy phone does not slow the blow down.
  await Promise.all(
    inPieces(sent, SAMPLES_PER_OBSERVATION).map(async (flows, index) => {
      await peripheral.wait(index * SAMPLES_PER_OBSERVATION * trace.interval * 1000);
      send(flowSamples(flows, trace.interval));
    }),
  );
  if (effort === 'dropLink') return peripheral.dropLink();
  const { pef = 0, fev1 = 0 } = analyseBlow(trace) ?? {};
  send(bundle([numeric(MDC.pef, UNIT.litresPerMinute, pef), numeric(MDC.fev1, UNIT.litres, fev1)]));
}

export const spirometer = (name: string, efforts: Effort[]): SimulatedDevice => ({
  name,
  services: [GHS.live.service],
  characteristics: [GHS.live, GHS.control],
  async run(peripheral) {
    const segments = createSegmenter();
    await peripheral.written(GHS.control);
    peripheral.notify(GHS.control, [SUCCESS]);
    for (const effort of efforts) {
      await peripheral.wait(REST_MS);
      await blow(peripheral, effort, (observation) => {
        for (const packet of segments(observation)) peripheral.notify(GHS.live, packet);
      });
    }
  },
});
