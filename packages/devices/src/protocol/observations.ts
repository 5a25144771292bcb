/** The observations of the SIG's Generic Health Sensor service: their segments, and their bodies. */
import { type Fields, hasBit, parse, readFields } from './fields';

export const CLASS = {
  numeric: 1,
  discrete: 2,
  text: 3,
  samples: 4,
  events: 5,
  states: 6,
  compound: 7,
  bundle: 255,
};
export const SEGMENT = { first: 0x01, last: 0x02, counterWraps: 64 };
const LONGEST_BODY = 0xffff;

/** Values are of the observation's `unit`, an IEEE 11073 term. */
export interface Observation {
  /** An IEEE 11073 (MDC) code. */
  type?: number;
  status?: number;
  numeric?: { unit: number; value: number };
  samples?: { unit: number; interval: number; values: number[] };
  events?: number[];
  /** Of a bundle or a compound. */
  members?: Observation[];
}

const list = <T>(count: number, read: () => T): T[] => Array.from({ length: count }, read);

function readSamples(fields: Fields): Observation['samples'] {
  const unit = fields.uint(2);
  const [scale, offset, period] = [fields.float(), fields.float(), fields.float()];
  const [perPeriod, size, count] = [fields.uint(1), fields.uint(1), fields.uint(4)];
  if (size < 1 || size > 4) throw new RangeError('No such size of sample');
  const raw = readFields(fields.bytes(size * count));
  return { unit, interval: period / perPeriod, values: list(count, () => scale * raw.uint(size) + offset) };
}

function readSimpleValue(fields: Fields, valueClass: number): Observation {
  switch (valueClass) {
    case CLASS.numeric:
      return { numeric: { unit: fields.uint(2), value: fields.float() } };
    case CLASS.discrete:
      return { events: [fields.uint(4)] };
    case CLASS.samples:
      return { samples: readSamples(fields) };
    case CLASS.events:
      return { events: list(fields.uint(1), () => fields.uint(4)) };
    case CLASS.text:
      fields.bytes(fields.uint(2));
      return {};
    case CLASS.states:
      fields.bytes(3 * fields.uint(1));
      return {};
    default:
      return {};
  }
}

/** The flagged fields in the order of their bits. Only the type and the status are of use. */
function readHead(fields: Fields): Observation {
  const flags = fields.uint(2);
  const has = (bit: number) => hasBit(flags, bit);
  const type = has(0) ? fields.uint(4) : undefined;
  fields.bytes((has(1) ? 9 : 0) + (has(2) ? 4 : 0)); // time stamp, duration
  const status = has(3) ? fields.uint(2) : undefined;
  fields.bytes((has(4) ? 4 : 0) + (has(5) ? 1 : 0)); // id, patient
  for (const bit of [6, 7, 8]) if (has(bit)) fields.bytes(4 * fields.uint(1)); // codes and references
  for (let left = has(9) ? fields.uint(1) : 0; left > 0; left--) {
    fields.bytes(4); // a TLV's type; its length leaves out the byte for its format
    fields.bytes(fields.uint(2) + 1);
  }
  return { type, status };
}

function readBody(outer: Fields, inBundle = false): Observation {
  const valueClass = outer.uint(1);
  // The length counts the class and itself.
  const fields = readFields(outer.bytes(outer.uint(2) - 3));
  const head = readHead(fields);
  if (valueClass === CLASS.bundle && !inBundle)
    return { ...head, members: list(fields.uint(1), () => readBody(fields, true)) };
  if (valueClass !== CLASS.compound) return { ...head, ...readSimpleValue(fields, valueClass) };
  const component = () => ({ type: fields.uint(4), ...readSimpleValue(fields, fields.uint(1)) });
  return { ...head, members: list(fields.uint(1), component) };
}

/** Joins packets into observations. `missed` says that something was lost just before or in this packet. */
export function createObservationReader() {
  let body: number[] | undefined;
  let expected: number | undefined;

  return (packet: Uint8Array): { observation?: Observation; missed: boolean } => {
    const [header, ...piece] = packet;
    if (header === undefined) return { missed: false };
    const counter = header >> 2;
    const missed = expected !== undefined && counter !== expected;
    expected = (counter + 1) % SEGMENT.counterWraps;
    if (header & SEGMENT.first) body = [];
    else if (missed || (body?.length ?? 0) > LONGEST_BODY) body = undefined;
    body?.push(...piece);
    if (!body || !(header & SEGMENT.last)) return { missed };

    const observation = parse(Uint8Array.from(body), (fields) => {
      const read = readBody(fields);
      return fields.left() === 0 ? read : undefined;
    });
    body = undefined;
    return { observation, missed: missed || !observation };
  };
}
