import { checksumOf, ETX, NAK, STX, TERMINAL } from '../drivers/vitalograph4000';
import { dateTimeBytes } from '../protocol/fields';
import { inPieces, PACKET_SIZE, type SimulatedDevice } from './peripheral';

const REST_MS = 2500;

type Effort = 'good' | 'flagged' | 'damagedOnce';

export function meterFrame({
  pef,
  fev1,
  isGood,
  at,
}: {
  pef: number;
  fev1: number;
  isGood: boolean;
  at: number;
}): number[] {
  const digits = (length: number) => (value: number) => String(Math.round(value)).padStart(length, '0');
  const values = [pef, fev1 * 88, fev1 * 100, fev1 * 120, 83, 330, 0, 0, 0, 0, 80, 50, 30].map(digits(3));
  const time = [new Date(at).getFullYear() % 100, ...dateTimeBytes(at).slice(2)].map(digits(2));
  const text = `GTD0000000001${values.join('')}${time.join('')}${isGood ? 0 : 1}912`;
  const frame = [STX, ...[...text].map((letter) => letter.charCodeAt(0)), ETX];
  return [...frame, checksumOf(frame)];
}

export const flowMeter = (name: string, efforts: Effort[]): SimulatedDevice => ({
  name,
  characteristics: Object.values(TERMINAL),
  async run({ written, notify, wait, now, random }) {
    const send = (frame: number[]) => {
      for (const piece of inPieces(frame, PACKET_SIZE)) notify(TERMINAL.fromMeter, piece);
    };
    await written(TERMINAL.creditsTo);
    notify(TERMINAL.creditsFrom, [16]);
    for (const effort of efforts) {
      await wait(REST_MS);
      const frame = meterFrame({
        pef: 420 + random() * 30,
        fev1: 3 + random() * 0.1,
        isGood: effort !== 'flagged',
        at: now(),
      });
      // The damage turns a peak flow of 4xx into 6xx.
      send(frame.map((byte, index) => (effort === 'damagedOnce' && index === 14 ? byte ^ 0x02 : byte)));
      const [reply] = await written(TERMINAL.toMeter);
      if (reply !== NAK) continue;
      send(frame);
      await written(TERMINAL.toMeter);
    }
  },
});
