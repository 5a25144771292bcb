/** Vitalograph Model 4000 (Lung Monitor BT Smart): one ASCII frame after each blow, over Telit Terminal I/O. */
import { type Characteristic, sigUuid } from '../bluetooth';
import type { ConnectedDriver, Decoder, DeviceEvent } from '../driver';

const SERVICE = sigUuid(0xfefb);
const terminal = (number: number): Characteristic => ({
  service: SERVICE,
  uuid: `0000000${number}-0000-1000-8000-008025000000`,
});
export const TERMINAL = {
  toMeter: terminal(1),
  fromMeter: terminal(2),
  creditsTo: terminal(3),
  creditsFrom: terminal(4),
};

export const [STX, ETX, ACK, NAK] = [0x02, 0x03, 0x06, 0x15];
const NAME_PREFIX = 'LUNG_';
const CREDITS = { full: 64, low: 16, silenceMs: 2000 };
const LONGEST_FRAME = 71;

/** By model letter. Model C has fields whose meaning is unknown, so it is refused. */
const LAYOUTS: Record<string, { shape: RegExp; pef?: number; fev1: number; quality: number }> = {
  G: { shape: /^.GTD.{10}\d{51}[01].{4}$/s, pef: 14, fev1: 20, quality: 65 },
  F: { shape: /^.FTD.{10}\d{39}[01].{4}$/s, fev1: 14, quality: 53 },
};

export const checksumOf = (frame: number[]): number => frame.reduce((sum, byte) => sum ^ byte, 0);

/** `frame` runs from STX to ETX. */
function readFrame(frame: string): DeviceEvent[] {
  const layout = LAYOUTS[frame.charAt(1)];
  if (!layout?.shape.test(frame)) return [];
  const field = (offset: number) => Number(frame.slice(offset, offset + 3));
  return [
    {
      event: 'blow',
      pef: layout.pef && field(layout.pef),
      fev1: field(layout.fev1) / 100,
      // The field is called "good test", yet 1 marks a bad one.
      verdict: frame[layout.quality] === '0' ? 'good' : 'flagged',
    },
  ];
}

function createDecoder(): Decoder {
  let frame: number[] = [];
  let previous = '';

  function take(byte: number): DeviceEvent[] {
    if (frame.at(-1) !== ETX) {
      if (byte === STX) frame = [byte];
      else if (frame.length > 0 && frame.length < LONGEST_FRAME) frame.push(byte);
      return [];
    }
    // The byte after ETX is the checksum whatever its value, unless the frame was cut there and a new one begins.
    const text = String.fromCharCode(...frame);
    const isIntact = checksumOf(frame) === byte;
    frame = !isIntact && byte === STX ? [byte] : [];
    if (!isIntact) return [{ event: 'unreadable' }];
    // A frame holds the time of its blow, so the same one again is a repeat.
    if (text === previous) return [];
    previous = text;
    return readFrame(text);
  }

  return { push: (packet) => [...packet].flatMap(take) };
}

export const vitalograph4000: ConnectedDriver = {
  id: 'vitalograph-4000',
  kind: 'flowMeter',
  sought: { namePrefixes: [NAME_PREFIX], furtherServices: [SERVICE] },
  recognises: ({ name }) => name.startsWith(NAME_PREFIX),
  source: TERMINAL.fromMeter,
  createDecoder,

  /** Each packet spends one of the sender's credits, and a meter without any stays silent. */
  async start(link, { receive }) {
    const credits = { meter: CREDITS.full, ours: 0 };
    let heard = false;
    // A failed write means a lost link, which is reported by itself.
    const send = (to: Characteristic, byte: number) => link.write(to, Uint8Array.of(byte)).catch(() => {});

    await link.subscribe(TERMINAL.creditsFrom, ([granted = 0]) => {
      heard = true;
      credits.ours += granted;
    });
    await link.subscribe(TERMINAL.fromMeter, (packet) => {
      heard = true;
      credits.meter--;
      if (credits.meter <= CREDITS.low) {
        void send(TERMINAL.creditsTo, CREDITS.full - credits.meter);
        credits.meter = CREDITS.full;
      }
      for (const { event } of receive(packet)) {
        if (credits.ours === 0) return;
        credits.ours--;
        void send(TERMINAL.toMeter, event === 'unreadable' ? NAK : ACK);
      }
    });
    await link.write(TERMINAL.creditsTo, Uint8Array.of(CREDITS.full));
    setTimeout(() => heard || send(TERMINAL.creditsTo, CREDITS.full), CREDITS.silenceMs);
  },
};
