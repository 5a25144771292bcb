import { type Characteristic, DeviceError, type Link } from '../bluetooth';

const SILENCE_MS = 3000;
const TRIES = 2;

/**
 * Subscribes to a control point, and gives a function that writes a request and waits for its reply.
 * A write can overtake the subscription, so silence gets a second try.
 */
export async function openControlPoint(link: Link, point: Characteristic) {
  let onReply: ((reply?: Uint8Array) => void) | undefined;
  await link.subscribe(point, (reply) => onReply?.(reply));

  return async (...request: number[]): Promise<Uint8Array> => {
    for (let tries = 0; tries < TRIES; tries++) {
      const reply = new Promise<Uint8Array | undefined>((resolve) => {
        onReply = resolve;
      });
      await link.write(point, Uint8Array.from(request));
      const silence = setTimeout(() => onReply?.(), SILENCE_MS);
      const received = await reply;
      clearTimeout(silence);
      if (received) return received;
    }
    throw new DeviceError('lost');
  };
}
