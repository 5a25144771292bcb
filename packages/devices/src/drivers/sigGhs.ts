/** A spirometer on the SIG's Generic Health Sensor service. docs/devices.md has the layout that it must send. */
import type { TraceFault } from '@asthma-diary/core/spirometry/analyse';
import type { ReportedBlow } from '@asthma-diary/core/spirometry/blows';
import { MAX_BLOW_SECONDS, MAX_FLOW } from '@asthma-diary/core/spirometry/curve';
import type { Trace } from '@asthma-diary/core/spirometry/trace';
import { sigCharacteristic } from '../bluetooth';
import type { ConnectedDriver, Decoder, DeviceEvent } from '../driver';
import { openControlPoint } from '../protocol/controlPoint';
import { maskOf } from '../protocol/fields';
import { createObservationReader, type Observation } from '../protocol/observations';

export const GHS = {
  live: sigCharacteristic(0x1840, 0x2b8b),
  control: sigCharacteristic(0x1840, 0x2bf4),
  start: 0x01,
};
export const MDC = { pef: 152584, fev1: 152586, flow: 151764, readingStatus: 8419328 };
export const UNIT = {
  litres: 1600,
  millilitres: 1618,
  litresPerSecond: 3040,
  millilitresPerSecond: 3058,
  litresPerMinute: 3072,
};

const IN_LITRES: Record<number, number> = { [UNIT.litres]: 1, [UNIT.millilitres]: 0.001 };
const IN_LITRES_PER_SECOND: Record<number, number> = {
  [UNIT.litresPerSecond]: 1,
  [UNIT.millilitresPerSecond]: 0.001,
  [UNIT.litresPerMinute]: 1 / 60,
};
/** Slow to peak, short effort and cough, each plus 1 for "true". */
const FAULTS: Record<number, TraceFault> = { 217718: 'hesitation', 217721: 'earlyStop', 217724: 'cough' };

/** Invalid, questionable. */
const FLAGGED = maskOf(0, 1);
/** Not available, calibrating, test data, early estimate, typed in, a setting. */
const NO_MEASUREMENT = maskOf(2, 3, 4, 5, 6, 7);

/** A blow begins with this flow in L/s, and keeps this many seconds from before it. */
const ONSET = { flow: 0.3, leadIn: 0.5 };
/** Seconds. Sampled more slowly, a curve misses the peak by over 2.4 %, so it is only drawn. */
const INTERVAL = { least: 0.0005, toMeasure: 0.02, most: 1 };

interface Pending extends Omit<ReportedBlow, 'trace'> {
  stream?: Trace;
  hasBegun?: boolean;
  hasGap?: boolean;
}

function finish({ stream, hasBegun, hasGap, ...result }: Pending): DeviceEvent[] {
  const hasValues = result.pef !== undefined || result.fev1 !== undefined;
  if (!hasValues && !hasBegun && (result.verdict ?? 'good') === 'good') return [];
  const isWhole = hasBegun && !hasGap && stream && (hasValues || stream.interval <= INTERVAL.toMeasure);
  return [{ event: 'blow', ...result, trace: isWhole ? stream : undefined }];
}

function createDecoder(): Decoder {
  const read = createObservationReader();
  let pending: Pending = {};

  function flush(): DeviceEvent[] {
    const events = finish(pending);
    pending = {};
    return events;
  }

  function takeSamples({ unit, interval, values }: NonNullable<Observation['samples']>): DeviceEvent[] {
    const added = values.map((value) => value * (IN_LITRES_PER_SECOND[unit] ?? Number.NaN));
    const isSound =
      interval >= INTERVAL.least &&
      interval <= INTERVAL.most &&
      added.every((flow) => Math.abs(flow) <= MAX_FLOW);
    if (!isSound || (pending.hasBegun && pending.stream?.interval !== interval)) {
      pending.hasGap = pending.hasBegun;
      return [];
    }
    pending.hasBegun ||= added.some((flow) => flow >= ONSET.flow);
    const flows = [...(pending.stream?.flows ?? []), ...added];
    const kept = pending.hasBegun ? flows : flows.slice(-Math.ceil(ONSET.leadIn / interval));
    pending.stream = { interval, flows: kept };
    if (!pending.hasBegun) return [];
    return kept.length * interval < MAX_BLOW_SECONDS ? [{ event: 'flow', trace: pending.stream }] : flush();
  }

  /** Of several verdicts on one blow, a named fault says most, and "good" least. */
  function judge(verdict: Pending['verdict']): void {
    if (!pending.verdict || pending.verdict === 'good' || (verdict !== 'good' && verdict !== 'flagged'))
      pending.verdict = verdict;
  }

  function take({ type, status, numeric, samples, events, members }: Observation): DeviceEvent[] {
    if ((status ?? 0) & NO_MEASUREMENT) return [];
    const isFlagged = Boolean((status ?? 0) & FLAGGED);
    if (samples && type === MDC.flow) {
      if (isFlagged) judge('flagged');
      return takeSamples(samples);
    }
    const field = type === MDC.pef ? 'pef' : type === MDC.fev1 ? 'fev1' : undefined;
    // A second value of one type belongs to the next blow.
    const done = field && pending[field] !== undefined ? flush() : [];
    if (field && numeric) {
      const { unit, value } = numeric;
      const converted =
        value *
        (field === 'pef' ? 60 * (IN_LITRES_PER_SECOND[unit] ?? Number.NaN) : (IN_LITRES[unit] ?? Number.NaN));
      if (Number.isFinite(converted)) pending[field] = converted;
    }
    const fromMembers = members?.flatMap(take) ?? [];
    const isResult = field || members?.some((member) => member.type === MDC.pef || member.type === MDC.fev1);
    if (isFlagged ? isResult || members : isResult && status !== undefined)
      judge(isFlagged ? 'flagged' : 'good');
    const fault = events?.map((code) => FAULTS[code]).find(Boolean);
    if (fault || (events && type === MDC.readingStatus)) judge(fault ?? 'good');
    return [...done, ...fromMembers];
  }

  return {
    flush,
    push(packet) {
      const { observation, missed } = read(packet);
      if (missed && pending.hasBegun) pending.hasGap = true;
      if (!observation) return [];
      const events = take(observation);
      // Results that come one by one wait for the rest. A bundle of them is the blow's last word.
      const isLast = observation.members && (pending.pef !== undefined || pending.fev1 !== undefined);
      return isLast ? [...events, ...flush()] : events;
    },
  };
}

export const sigGhs: ConnectedDriver = {
  id: 'sig-ghs',
  kind: 'spirometer',
  sought: { services: [GHS.live.service] },
  recognises: ({ services }) => services.includes(GHS.live.service),
  source: GHS.live,
  createDecoder,

  async start(link, { receive }) {
    await link.subscribe(GHS.live, receive);
    if (!link.has(GHS.control)) return;
    const request = await openControlPoint(link, GHS.control);
    await request(GHS.start);
  },
};
