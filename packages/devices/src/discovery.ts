import { MAX_NAME_LENGTH } from '@asthma-diary/core/records/fields';
import type { Advertisement, Bluetooth } from './bluetooth';
import type { DeviceKind } from './driver';
import { driversFor, sought } from './drivers';

export interface Device {
  id: string;
  /** May be empty. */
  name: string;
  kind: DeviceKind;
  /** The ids of the drivers that recognised it, best first. */
  drivers: string[];
}

/** Reports the list of supported devices each time it changes. */
export function discover(
  bluetooth: Bluetooth,
  onChange: (devices: Device[]) => void,
  signal: AbortSignal,
): Promise<void> {
  const heard = new Map<string, Advertisement>();
  const found = new Map<string, Device>();

  function hear({ id, ...report }: Advertisement): void {
    // A device's name and its services may come in separate reports, and the name padded with zero bytes.
    const earlier = heard.get(id);
    const name = report.name.replaceAll('\0', '').trim().slice(0, MAX_NAME_LENGTH) || (earlier?.name ?? '');
    const services = [...new Set([...(earlier?.services ?? []), ...report.services])];
    const advertisement = {
      id,
      name,
      services,
      serviceData: { ...earlier?.serviceData, ...report.serviceData },
    };
    heard.set(id, advertisement);

    const drivers = driversFor(advertisement);
    if (!drivers[0]) return;
    const device = { id, name, kind: drivers[0].kind, drivers: drivers.map((driver) => driver.id) };
    if (JSON.stringify(device) === JSON.stringify(found.get(id))) return;
    found.set(id, device);
    onChange([...found.values()]);
  }

  return bluetooth.scan(sought, hear, signal);
}
