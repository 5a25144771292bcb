/** Reads the fields of a packet in order. Integers are little-endian. Reading past the end throws a RangeError. */

export const hasBit = (flags: number, bit: number): boolean => ((flags >> bit) & 1) === 1;

export const maskOf = (...bits: number[]): number => bits.reduce((mask, bit) => mask | (1 << bit), 0);

const signed = (value: number, bits: number): number =>
  value >= 2 ** (bits - 1) ? value - 2 ** bits : value;

/** IEEE 11073: mantissa × 10^exponent. The five mantissas around the turn of the sign are no numbers. */
function decimal(mantissa: number, mantissaBits: number, exponent: number): number {
  if (Math.abs(mantissa - 2 ** (mantissaBits - 1)) <= 2) return Number.NaN;
  return Number(`${signed(mantissa, mantissaBits)}e${exponent}`);
}

export function readFields(packet: Uint8Array) {
  let position = 0;

  function bytes(count: number): Uint8Array {
    if (count < 0 || position + count > packet.length) throw new RangeError('The packet is cut short');
    position += count;
    return packet.subarray(position - count, position);
  }
  const uint = (size: number): number => bytes(size).reduceRight((value, byte) => value * 256 + byte, 0);

  return {
    bytes,
    uint,
    left: (): number => packet.length - position,
    float: (): number => decimal(uint(3), 24, signed(uint(1), 8)),
    shortFloat(): number {
      const raw = uint(2);
      return decimal(raw & 0x0fff, 12, signed(raw >> 12, 4));
    },
    /** The SIG's Date Time as wall time. Undefined if the device does not know its date. */
    dateTime(): number | undefined {
      const year = uint(2);
      const [month = 0, day = 0, ...time] = bytes(5);
      return year > 0 && year <= 9999 && month > 0 && day > 0
        ? Date.UTC(year, month - 1, day, ...time)
        : undefined;
    },
  };
}

export type Fields = ReturnType<typeof readFields>;

/** Undefined for a packet that is cut short. */
export function parse<T>(packet: Uint8Array, read: (fields: Fields) => T): T | undefined {
  try {
    return read(readFields(packet));
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

export const uintBytes = (value: number, size: number): number[] =>
  Array.from({ length: size }, (_, index) => Math.floor(value / 256 ** index) & 0xff);

/** The SIG's Date Time for that instant, in the phone's time zone. */
export function dateTimeBytes(at: number): number[] {
  const date = new Date(at);
  const time = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return [...uintBytes(date.getFullYear(), 2), date.getMonth() + 1, date.getDate(), ...time];
}
