/** A Bluetooth port whose devices are scripts. They send real bytes, so the real drivers run. */
import { type Advertisement, type Bluetooth, type Characteristic, DeviceError } from '../bluetooth';

/** What a notification holds at the smallest MTU. */
export const PACKET_SIZE = 20;

export interface Surroundings {
  now(): number;
  random(): number;
}

/** The device's side of a connection. Once that has ended, its promises never resolve. */
export interface Peripheral extends Surroundings {
  wait(ms: number): Promise<void>;
  /** The next write to that characteristic that has not been read. */
  written(characteristic: Characteristic): Promise<Uint8Array>;
  /** Lost if nobody has subscribed, as on the air. */
  notify(characteristic: Characteristic, bytes: number[]): void;
  advertise(service: string, bytes: number[]): void;
  dropLink(): void;
}

export interface SimulatedDevice {
  name: string;
  services?: string[];
  characteristics?: Characteristic[];
  /** Without a script the device is seen in a scan, but out of reach afterwards. */
  run?(peripheral: Peripheral): Promise<void>;
}

export const inPieces = <T>(items: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

const advertisementOf = ({ name, services = [] }: SimulatedDevice): Advertisement => ({
  id: `simulated ${name}`,
  name,
  services,
  serviceData: {},
});

export function bluetoothOf(devices: SimulatedDevice[], surroundings: Surroundings): Bluetooth {
  function switchOn(
    id: string,
    signal: AbortSignal,
    onHeard?: (heard: Advertisement) => void,
    onLost?: () => void,
  ) {
    const device = devices.find((device) => advertisementOf(device).id === id);
    if (!device?.run) throw new DeviceError('notFound');
    const subscribers = new Map<string, (packet: Uint8Array) => void>();
    const writes: { uuid: string; bytes: Uint8Array }[] = [];
    let wake = () => {};

    void device.run({
      ...surroundings,
      wait: (ms) => new Promise((resolve) => setTimeout(() => signal.aborted || resolve(), ms)),
      async written(characteristic) {
        for (;;) {
          const index = writes.findIndex(({ uuid }) => uuid === characteristic.uuid);
          const [write] = index < 0 ? [] : writes.splice(index, 1);
          if (write) return write.bytes;
          await new Promise<void>((resolve) => {
            wake = resolve;
          });
        }
      },
      notify: ({ uuid }, bytes) => subscribers.get(uuid)?.(Uint8Array.from(bytes)),
      advertise: (service, bytes) =>
        onHeard?.({ ...advertisementOf(device), serviceData: { [service]: Uint8Array.from(bytes) } }),
      dropLink: () => onLost?.(),
    });

    return {
      has: ({ uuid }: Characteristic) => device.characteristics?.some((own) => own.uuid === uuid) ?? false,
      subscribe: async ({ uuid }: Characteristic, onPacket: (packet: Uint8Array) => void) =>
        void subscribers.set(uuid, onPacket),
      async write({ uuid }: Characteristic, bytes: Uint8Array) {
        writes.push({ uuid, bytes });
        wake();
      },
    };
  }

  return {
    prepare: async () => {},
    scan: async (_sought, onHeard) => devices.map(advertisementOf).forEach(onHeard),
    listen: async (id, onHeard, signal) => void switchOn(id, signal, onHeard),
    connect: async (id, _sought, onLost, signal) => switchOn(id, signal, undefined, onLost),
  };
}
