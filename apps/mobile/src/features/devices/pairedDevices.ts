/** Bluetooth ids hold on one phone only, so paired devices are notes, which are not synced. */
import type { Reader } from '@asthma-diary/client/store/reader';
import type { Store } from '@asthma-diary/client/store/store';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type { Device } from '@asthma-diary/devices/discovery';
import type { DeviceKind } from '@asthma-diary/devices/driver';
import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import { bluetooth } from '@/platform/bluetooth';
import { loadSandbox } from '@/platform/sandbox';
import type { IconShape } from '@/ui/Icon';

export interface PairedDevice extends Device {
  isSimulated: boolean;
  lastUsedAt?: number;
}

const NOTE = 'pairedDevices';

export const consentNote = (deviceId: string, personId: string): string =>
  `scaleConsent ${deviceId} ${personId}`;

export const loadPaired = async (reader: Reader): Promise<PairedDevice[]> =>
  (await reader.note<PairedDevice[]>(NOTE)) ?? [];

const othersThan = async (reader: Reader, id: string) =>
  (await loadPaired(reader)).filter((device) => device.id !== id);

/** Adds or updates it, at the top of the list. */
export const keepDevice = (store: Store, device: PairedDevice): Promise<void> =>
  store.transact(async (transaction) =>
    transaction.setNote(NOTE, [device, ...(await othersThan(transaction, device.id))]),
  );

export const forgetDevice = (store: Store, { id }: PairedDevice): Promise<void> =>
  store.transact(async (transaction) => {
    await transaction.setNote(NOTE, await othersThan(transaction, id));
    for (const person of await transaction.list('person'))
      await transaction.setNote(consentNote(id, person.id), undefined);
  });

/** There is no simulated port in a release. */
export const portFor = async ({ isSimulated }: Pick<PairedDevice, 'isSimulated'>) =>
  isSimulated
    ? (await loadSandbox())?.createSimulatedBluetooth({ now: () => Date.now(), random: Math.random })
    : bluetooth;

export const kindIcons: Record<DeviceKind, IconShape> = {
  flowMeter: Gauge,
  spirometer: Wind,
  scale: Weight,
  oximeter: Activity,
};

export const nameOf = ({ name, kind }: Device, { t }: Wording): string => name || t(`devices.kind.${kind}`);

export const describeDevice = ({ kind, isSimulated }: PairedDevice, { t }: Wording): string =>
  [t(`devices.kind.${kind}`), isSimulated && t('readings.source.simulated')].filter(Boolean).join(' · ');
