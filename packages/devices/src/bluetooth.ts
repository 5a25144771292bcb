/** The port: all that drivers and screens know of Bluetooth. UUIDs are 128 bits, in lower case. */

export const sigUuid = (short: number): string =>
  `0000${short.toString(16).padStart(4, '0')}-0000-1000-8000-00805f9b34fb`;

export interface Characteristic {
  service: string;
  uuid: string;
}

export const sigCharacteristic = (service: number, uuid: number): Characteristic => ({
  service: sigUuid(service),
  uuid: sigUuid(uuid),
});

export interface Advertisement {
  /** Holds on this phone only. */
  id: string;
  name: string;
  services: string[];
  serviceData: Record<string, Uint8Array>;
}

/** A browser lets a page see only the devices and services that it names beforehand. */
export interface Sought {
  services: string[];
  namePrefixes: string[];
  /** Used once connected, but no reason to list a device. */
  furtherServices: string[];
}

export interface Link {
  has(characteristic: Characteristic): boolean;
  /** Notifications or indications, whichever the device offers. */
  subscribe(characteristic: Characteristic, onPacket: (packet: Uint8Array) => void): Promise<void>;
  /** With a response, unless the characteristic takes none. */
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
}

export type Problem =
  | 'unsupported'
  | 'off'
  | 'denied'
  | 'locationOff'
  | 'notFound'
  | 'lost'
  | 'refused'
  | 'timeout'
  | 'unreadable';

export class DeviceError extends Error {
  constructor(readonly problem: Problem) {
    super(problem);
  }
}

export const problemOf = (error: unknown, otherwise: Problem): Problem =>
  error instanceof DeviceError ? error.problem : otherwise;

/** Whatever is started here runs until its `signal` aborts. */
export interface Bluetooth {
  /** Asks for permission if need be. Throws a `DeviceError` if Bluetooth cannot be used. */
  prepare(): Promise<void>;
  /** Reports devices, each perhaps often. In a browser it reports the one picked in the browser's own list. */
  scan(sought: Sought, onHeard: (advertisement: Advertisement) => void, signal: AbortSignal): Promise<void>;
  /** Reports one device's advertisements. */
  listen(id: string, onHeard: (advertisement: Advertisement) => void, signal: AbortSignal): Promise<void>;
  connect(id: string, sought: Sought, onLost: () => void, signal: AbortSignal): Promise<Link>;
}
