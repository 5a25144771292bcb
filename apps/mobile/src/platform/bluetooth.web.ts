/// <reference types="web-bluetooth" />
import {
  type Characteristic,
  DeviceError,
  type Bluetooth as Port,
  type Sought,
} from '@asthma-diary/devices/bluetooth';

/** A browser forgets on reloading which devices were picked, and then asks again. */
const picked = new Map<string, BluetoothDevice>();

/** Undefined if the person closes the browser's list. */
async function pick({
  services,
  namePrefixes,
  furtherServices,
}: Sought): Promise<BluetoothDevice | undefined> {
  try {
    return await navigator.bluetooth.requestDevice({
      filters: [
        ...services.map((service) => ({ services: [service] })),
        ...namePrefixes.map((namePrefix) => ({ namePrefix })),
      ],
      optionalServices: [...services, ...furtherServices],
    });
  } catch (error) {
    const { name, message } = error as DOMException;
    // Chromium reports a closed list and a denied permission under one name.
    if (name === 'NotFoundError' && !/denied|disabled|blocked/i.test(message)) return undefined;
    throw new DeviceError('denied');
  }
}

async function servicesOf(device: BluetoothDevice | undefined): Promise<BluetoothRemoteGATTService[]> {
  const server = await device?.gatt?.connect().catch(() => undefined);
  if (!server) throw new DeviceError('notFound');
  return server.getPrimaryServices();
}

export const bluetooth: Port = {
  async prepare() {
    // Not every browser knows this permission by name.
    const permission = await navigator.permissions
      .query({ name: 'bluetooth' as PermissionName })
      .catch(() => undefined);
    if (permission?.state === 'denied') throw new DeviceError('denied');
    if (!navigator.bluetooth) throw new DeviceError('unsupported');
    if (!(await navigator.bluetooth.getAvailability())) throw new DeviceError('off');
  },

  /** The browser does not say what the device advertised, so its services are asked for. */
  async scan(sought, onHeard) {
    const device = await pick(sought);
    if (!device) return;
    picked.set(device.id, device);
    const services = await servicesOf(device).finally(() => device.gatt?.disconnect());
    onHeard({
      id: device.id,
      name: device.name ?? '',
      services: services.map(({ uuid }) => uuid),
      serviceData: {},
    });
  },

  /** Browsers keep advertisements behind an experimental flag. */
  listen: () => Promise.reject(new DeviceError('unsupported')),

  async connect(id, sought, onLost, signal) {
    const device = picked.get(id) ?? (await pick(sought));
    if (!device || signal.aborted) throw new DeviceError('notFound');
    signal.addEventListener('abort', () => device.gatt?.disconnect());
    const offered: BluetoothRemoteGATTCharacteristic[] = [];
    // Asking a service that has no characteristics fails.
    for (const service of await servicesOf(device))
      offered.push(...(await service.getCharacteristics().catch(() => [])));
    picked.set(id, device);
    device.addEventListener('gattserverdisconnected', onLost, { signal });
    const find = ({ service, uuid }: Characteristic) =>
      offered.find((own) => own.service.uuid === service && own.uuid === uuid);

    // A browser refuses an operation while another is under way.
    let queue: Promise<unknown> = Promise.resolve();
    function inTurn(
      wanted: Characteristic,
      work: (found: BluetoothRemoteGATTCharacteristic) => Promise<unknown>,
    ) {
      const found = find(wanted);
      const done = queue.then(() => (found ? work(found) : Promise.reject(new DeviceError('notFound'))));
      queue = done.catch(() => {});
      return done.then(() => {});
    }

    return {
      has: (wanted) => find(wanted) !== undefined,
      subscribe: (wanted, onPacket) =>
        inTurn(wanted, (found) => {
          const pass = () =>
            found.value &&
            onPacket(new Uint8Array(found.value.buffer, found.value.byteOffset, found.value.byteLength));
          found.addEventListener('characteristicvaluechanged', pass, { signal });
          return found.startNotifications();
        }),
      write: (wanted, bytes) =>
        inTurn(wanted, (found) =>
          found.properties.write
            ? found.writeValueWithResponse(bytes.slice())
            : found.writeValueWithoutResponse(bytes.slice()),
        ),
    };
  },
};

/** A page cannot open the browser's settings. */
export const openBluetoothSettings = undefined;
