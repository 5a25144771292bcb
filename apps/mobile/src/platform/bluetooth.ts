import {
  type Advertisement,
  type Bluetooth,
  type Characteristic,
  DeviceError,
  type Problem,
} from '@asthma-diary/devices/bluetooth';
import { fromByteArray, toByteArray } from 'base64-js';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { type BleError, BleErrorCode, BleManager, type Device, ScanMode, State } from 'react-native-ble-plx';

/** Subscribing returns before the device knows of it, and a write straight after could overtake it. */
const SUBSCRIBING_MS = 300;
const ANDROID_12 = 31;
/** Half of a measurement's patience. A device that is not heard may still be reached, if it is bonded. */
const HEARING_MS = 15_000;

/** The library keeps one instance. It is made late, because on iOS making it asks for the permission. */
const manager = () => new BleManager();

const pause = () => new Promise<void>((resolve) => setTimeout(resolve, SUBSCRIBING_MS));

const PROBLEMS: Partial<Record<State | BleErrorCode, Problem>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const refusal = ({ errorCode }: BleError) => new DeviceError(PROBLEMS[errorCode] ?? 'notFound');

async function askAndroid(): Promise<void> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed =
    Number(Platform.Version) >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (needed.some((name) => answers[name] !== PermissionsAndroid.RESULTS.GRANTED))
    throw new DeviceError('denied');
}

/** On iOS the state is unknown until the person has answered the system's question. */
const knownState = () =>
  new Promise<State>((resolve) => {
    const subscription = manager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });

const advertisementOf = ({ id, name, localName, serviceUUIDs, serviceData }: Device): Advertisement => ({
  id,
  name: localName ?? name ?? '',
  services: serviceUUIDs ?? [],
  serviceData: Object.fromEntries(
    Object.entries(serviceData ?? {}).map(([uuid, data]) => [uuid, toByteArray(data)]),
  ),
});

/** Unfiltered, since some devices advertise no service, and with repeats, which carry a scale's weight. */
const scan = (onHeard: (advertisement: Advertisement) => void, signal: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    if (signal.aborted) return resolve();
    signal.addEventListener('abort', () => manager().stopDeviceScan().then(resolve, resolve));
    manager()
      .startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) reject(refusal(error));
        else if (device) onHeard(advertisementOf(device));
      })
      .catch((error) => reject(refusal(error)));
  });

/**
 * Android forgets whether an address is public or random when Bluetooth restarts, and then cannot reach a device
 * with a random one until a scan has heard it.
 */
async function waitToHear(id: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  const hearing = new AbortController();
  const stop = () => hearing.abort();
  const timer = setTimeout(stop, HEARING_MS);
  signal.addEventListener('abort', stop);
  // Connecting may work where scanning does not, and names its own problem.
  await scan((heard) => heard.id === id && stop(), hearing.signal).catch(stop);
  clearTimeout(timer);
}

/** A device cannot be connected again until its last connection has ended. */
let disconnecting: Promise<unknown> | undefined;

export const bluetooth: Bluetooth = {
  async prepare() {
    if (Platform.OS === 'android') await askAndroid();
    const problem = PROBLEMS[await knownState()];
    if (problem) throw new DeviceError(problem);
  },

  scan: (_sought, onHeard, signal) => scan(onHeard, signal),

  listen: (id, onHeard, signal) =>
    Promise.race([scan((heard) => heard.id === id && onHeard(heard), signal), pause()]),

  async connect(id, _sought, onLost, signal) {
    await disconnecting;
    if (Platform.OS === 'android') await waitToHear(id, signal);
    if (signal.aborted) throw new DeviceError('notFound');
    signal.addEventListener('abort', () => {
      // This also gives up an attempt to connect. It fails if there is nothing to end.
      disconnecting = manager()
        .cancelDeviceConnection(id)
        .catch(() => {});
    });
    const device = await manager()
      .connectToDevice(id)
      .catch((error) => Promise.reject(refusal(error)));
    const watching = device.onDisconnected(onLost);
    signal.addEventListener('abort', () => watching.remove());
    await device.discoverAllServicesAndCharacteristics();
    const offered = (
      await Promise.all((await device.services()).map((service) => service.characteristics()))
    ).flat();
    const find = ({ service, uuid }: Characteristic) =>
      offered.find((own) => own.serviceUUID === service && own.uuid === uuid);
    const need = (wanted: Characteristic) => find(wanted) ?? Promise.reject(new DeviceError('notFound'));

    return {
      has: (wanted) => find(wanted) !== undefined,
      async subscribe(wanted, onPacket) {
        const characteristic = await need(wanted);
        const failure = new Promise<void>((_, reject) => {
          // It ends with the connection.
          characteristic.monitor((error, changed) => {
            if (error) {
              reject(error);
              // A failure within the pause has ended this session by then, and is tried again. A later one is a loss.
              setTimeout(onLost, 0);
            } else if (changed?.value) onPacket(toByteArray(changed.value));
          });
        });
        await Promise.race([failure, pause()]);
      },
      async write(wanted, bytes) {
        const characteristic = await need(wanted);
        const value = fromByteArray(bytes);
        await (characteristic.isWritableWithResponse
          ? characteristic.writeWithResponse(value)
          : characteristic.writeWithoutResponse(value));
      },
    };
  },
};

export const openBluetoothSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();
