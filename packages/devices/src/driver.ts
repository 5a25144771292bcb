/** What a driver is. Its decoder turns packets into events and does no I/O; `start` does the talking. */
import type { Person } from '@asthma-diary/core/people/person';
import type { DeviceValue } from '@asthma-diary/core/readings/deviceValues';
import type { ReportedBlow } from '@asthma-diary/core/spirometry/blows';
import type { Trace } from '@asthma-diary/core/spirometry/trace';
import type { Advertisement, Characteristic, Link, Sought } from './bluetooth';

export type DeviceKind = 'flowMeter' | 'spirometer' | 'scale' | 'oximeter';

export type DeviceEvent =
  /** The blow so far. */
  | { event: 'flow'; trace: Trace }
  | ({ event: 'blow' } & ReportedBlow)
  /** `user` is the scale's own number for the person. */
  | ({ event: 'value'; user?: number } & DeviceValue)
  /** One of a stream of values, which have yet to settle. */
  | ({ event: 'sample' } & DeviceValue)
  /** A result that the device gave up on, or that came damaged. */
  | { event: 'unreadable' };

export interface Decoder {
  /** Never throws, whatever the bytes. */
  push(packet: Uint8Array): DeviceEvent[];
  /** The device has fallen silent: what was waiting for more is complete. */
  flush?(): DeviceEvent[];
}

/** A person's place on a scale, and the code that opens it. */
export interface Consent {
  user: number;
  code: number;
}

export interface DriverContext {
  name: string;
  person: Person;
  consent?: Consent;
  keepConsent(consent: Consent): Promise<void>;
  now(): number;
  random(): number;
  /** Decodes a packet from the driver's `source`, and passes its events on. */
  receive(packet: Uint8Array): DeviceEvent[];
}

interface Common {
  id: string;
  kind: DeviceKind;
  recognises(advertisement: Advertisement): boolean;
  createDecoder(): Decoder;
}

export interface ConnectedDriver extends Common {
  sought: Partial<Sought>;
  source: Characteristic;
  /** Without it, subscribing to `source` is all that the device needs. */
  start?(link: Link, context: DriverContext): Promise<void>;
}

export interface BroadcastDriver extends Common {
  /** The service whose data in the advertisements holds the packets. */
  broadcast: string;
}

export type Driver = ConnectedDriver | BroadcastDriver;

export const isBlownInto = (kind: DeviceKind): boolean => kind === 'flowMeter' || kind === 'spirometer';
