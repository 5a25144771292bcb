import { fingerprintOf } from '@asthma-diary/core/readings/deviceValues';
import type { Decoder, DeviceEvent } from '../driver';
import { type Fields, parse } from './fields';

/** The decoder of a protocol with one result a packet. A value that comes again is passed on once. */
export const wholePackets = (read: (fields: Fields) => DeviceEvent | undefined) => (): Decoder => {
  const seen = new Set<string>();
  return {
    push(packet) {
      const event = parse(packet, read);
      const fingerprint = event?.event === 'value' && fingerprintOf(event);
      if (!event || (fingerprint && seen.has(fingerprint))) return [];
      if (fingerprint) seen.add(fingerprint);
      return [event];
    },
  };
};
