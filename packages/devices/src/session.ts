/** One connection to a device: picks its driver, starts it, and passes on what it decodes. */
import { type Bluetooth, DeviceError } from './bluetooth';
import type { Device } from './discovery';
import type { DeviceEvent, Driver, DriverContext } from './driver';
import { drivers, sought } from './drivers';

/** After this much silence a blow is over, even if its device sent no result. */
const SILENCE_MS = 2000;

export interface SessionOptions extends Omit<DriverContext, 'name' | 'receive'> {
  bluetooth: Bluetooth;
  device: Device;
  onEvent(event: DeviceEvent): void;
  onLost(): void;
  signal: AbortSignal;
}

function receiverFor(driver: Driver, { onEvent, signal }: SessionOptions): DriverContext['receive'] {
  const decoder = driver.createDecoder();
  let silence: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(silence));
  return (packet) => {
    if (signal.aborted) return [];
    clearTimeout(silence);
    if (decoder.flush) silence = setTimeout(() => decoder.flush?.().forEach(onEvent), SILENCE_MS);
    const events = decoder.push(packet);
    events.forEach(onEvent);
    return events;
  };
}

/** Resolves once the device is ready to measure. */
export async function openSession(options: SessionOptions): Promise<void> {
  const { bluetooth, device, signal } = options;
  const candidates = drivers.filter(({ id }) => device.drivers.includes(id));
  const [first] = candidates;
  if (first && 'broadcast' in first) {
    const receive = receiverFor(first, options);
    return bluetooth.listen(
      device.id,
      ({ serviceData }) => receive(serviceData[first.broadcast] ?? new Uint8Array()),
      signal,
    );
  }

  const link = await bluetooth.connect(device.id, sought, options.onLost, signal);
  const driver = candidates.filter((driver) => 'source' in driver).find(({ source }) => link.has(source));
  if (!driver) throw new DeviceError('notFound');
  const receive = receiverFor(driver, options);
  if (driver.start) await driver.start(link, { ...options, name: device.name, receive });
  else await link.subscribe(driver.source, receive);
}
