import { sigCharacteristic } from '@asthma-diary/devices/bluetooth';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { bluetooth } from './bluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  ...jest.requireActual('react-native-ble-plx/src/BleError'),
  BleManager: jest.fn(),
}));

const manager = {};
beforeEach(() => BleManager.mockReturnValue(manager));
afterEach(() => jest.restoreAllMocks());

const inStates = (...states: string[]) => {
  manager.onStateChange = (listener) => {
    void Promise.resolve().then(() => states.forEach((state) => void listener(state)));
    return { remove() {} };
  };
};

test.each([
  ['Unauthorized', 'denied'],
  ['PoweredOff', 'off'],
  ['Unsupported', 'unsupported'],
])('the state %s, once it is known, is the problem "%s"', async (state, problem) => {
  inStates('Unknown', state);
  await expect(bluetooth.prepare()).rejects.toMatchObject({ problem });
});

test.each([
  [34, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('Android API %s asks for %j, and a refusal is "denied"', async (version, names) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const ask = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [names[0]]: 'never_ask_again' });
  await expect(bluetooth.prepare()).rejects.toMatchObject({ problem: 'denied' });
  expect(ask).toHaveBeenCalledWith(names);
});

test("listening gives one device's service data as bytes, until it is stopped", async () => {
  manager.stopDeviceScan = jest.fn(async () => {});
  manager.startDeviceScan = async (_services, _options, listener) => {
    for (const id of ['other', 'scale'])
      listener(null, { id, name: 'MIBFS', serviceData: { weight: 'AiY=' } });
  };
  const [heard, session] = [jest.fn(), new AbortController()];
  await bluetooth.listen('scale', heard, session.signal);
  expect(heard.mock.calls).toEqual([
    [{ id: 'scale', name: 'MIBFS', services: [], serviceData: { weight: Uint8Array.of(2, 0x26) } }],
  ]);
  session.abort();
  expect(manager.stopDeviceScan).toHaveBeenCalled();
});

test('a link passes bytes both ways, reports its loss, and is closed with its session', async () => {
  const wanted = sigCharacteristic(0x181c, 0x2a9f);
  const characteristic = {
    serviceUUID: wanted.service,
    uuid: wanted.uuid,
    isWritableWithResponse: true,
    writeWithResponse: jest.fn(),
    monitor: (listener) => listener(null, { value: 'IAIB' }),
  };
  const onDisconnected = jest.fn(() => ({ remove() {} }));
  manager.cancelDeviceConnection = jest.fn(async () => {});
  manager.connectToDevice = async () => ({
    onDisconnected,
    discoverAllServicesAndCharacteristics: async () => {},
    services: async () => [{ characteristics: async () => [characteristic] }],
  });
  const [onLost, onPacket, session] = [jest.fn(), jest.fn(), new AbortController()];
  const link = await bluetooth.connect('scale', {}, onLost, session.signal);
  expect([link.has(wanted), link.has(sigCharacteristic(0x181d, 0x2a9f))]).toEqual([true, false]);
  await link.subscribe(wanted, onPacket);
  await link.write(wanted, Uint8Array.of(2, 2, 0x4e, 0x13));
  expect(onPacket).toHaveBeenCalledWith(Uint8Array.of(0x20, 2, 1));
  expect(characteristic.writeWithResponse).toHaveBeenCalledWith('AgJOEw==');
  onDisconnected.mock.lastCall[0]();
  expect(onLost).toHaveBeenCalled();
  session.abort();
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('scale');
});

test.each([
  ['the device is heard', (hear) => hear(null, { id: 'scale' })],
  ['it stays unheard for 15 s', () => jest.advanceTimersByTime(15_000)],
  ['scanning fails', (hear) => hear({ errorCode: 601 })],
])('Android scans first, and connects once %s', async (_, happen) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers();
  manager.startDeviceScan = jest.fn(async () => {});
  manager.stopDeviceScan = jest.fn(async () => {});
  manager.connectToDevice = jest.fn(() => new Promise(() => {}));
  void bluetooth.connect('scale', {}, () => {}, new AbortController().signal);
  await jest.advanceTimersByTimeAsync(0);
  const [, , hear] = manager.startDeviceScan.mock.lastCall;
  hear(null, { id: 'other' });
  await jest.advanceTimersByTimeAsync(0);
  expect(manager.connectToDevice).not.toHaveBeenCalled();

  happen(hear);
  await jest.advanceTimersByTimeAsync(0);
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  expect(manager.connectToDevice).toHaveBeenCalledWith('scale');
  jest.useRealTimers();
});
