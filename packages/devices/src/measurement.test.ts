import { fingerprintOf } from '@asthma-diary/core/readings/deviceValues';
import { bestValues } from '@asthma-diary/core/spirometry/blows';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DeviceError } from './bluetooth';
import { type Device, discover } from './discovery';
import { TERMINAL } from './drivers/vitalograph4000';
import { createMeasurement } from './measurement';
import { createSimulatedBluetooth } from './simulators';
import { flowMeter } from './simulators/flowMeter';
import { bluetoothOf } from './simulators/peripheral';

const START = Date.parse('2026-05-12T18:53:43+02:00');
beforeEach(() => void vi.useFakeTimers({ now: START }));
afterEach(() => void vi.useRealTimers());

const surroundings = { now: () => Date.now(), random: () => 0.4942 };
const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

async function measure(
  name: string,
  { bluetooth = createSimulatedBluetooth(surroundings), ...options } = {},
) {
  let device: Device;
  await discover(
    bluetooth,
    (found) => (device = found.find((each) => each.name === name)),
    new AbortController().signal,
  );
  const written: string[] = [];
  const keepConsent = vi.fn(async () => {});
  async function connect(...parameters) {
    const link = await bluetooth.connect(...parameters);
    const write = (to, bytes) => {
      written.push(`${to.uuid.slice(4, 8)} ${Buffer.from(bytes).toString('hex')}`);
      return link.write(to, bytes);
    };
    return { ...link, write };
  }
  const measurement = createMeasurement({
    ...surroundings,
    bluetooth: { ...bluetooth, connect },
    device,
    person: {},
    seen: [],
    keepConsent,
    ...options,
  });
  void measurement.connect();
  await pass(0);
  return { ...measurement, state: measurement.state.getState, written, keepConsent };
}

test('a spirometer draws each blow live, and the cough in the second does not count', async () => {
  const { state } = await measure('Sim Spirometer');
  await pass(2.5);
  expect(state().live.flows).toHaveLength(52);
  await pass(30);
  expect(state()).toMatchObject({ link: 'closed', problem: undefined, live: undefined });
  expect(state().blows.map(({ fault, trace }) => [fault, trace.flows.length])).toEqual([
    [undefined, 500],
    ['cough', 500],
    [undefined, 500],
  ]);
  expect(bestValues(state().blows)[0]).toEqual({ type: 'pef', value: 442, blows: [442, 442] });
});

test('a meter gets credits, and a reply to each frame; a damaged frame is not a blow', async () => {
  const { state, written } = await measure('LUNG_SIM');
  await pass(10);
  expect(written).toEqual(['0003 40', '0001 06', '0001 06', '0001 15', '0001 06']);
  expect(state().blows.map(({ pef, fault }) => fault ?? pef)).toEqual([435, 'flagged', 435]);
});

test("a meter's credits are granted again on silence, and topped up when 16 remain", async () => {
  const chatty = {
    ...flowMeter('LUNG_1234', []),
    async run({ wait, notify }) {
      await wait(2500);
      for (let packet = 0; packet < 48; packet++) notify(TERMINAL.fromMeter, [0]);
    },
  };
  const { written } = await measure('LUNG_1234', { bluetooth: bluetoothOf([chatty], surroundings) });
  await pass(3);
  expect(written).toEqual(['0003 40', '0003 40', '0003 30']);
});

test('a link lost in mid-blow keeps the good blow, and measuring goes on after reconnecting', async () => {
  const { state, connect } = await measure('Sim Spirometer (drops the link)');
  await pass(12);
  expect(state()).toMatchObject({ problem: 'lost', live: undefined, blows: [{ pef: 442 }] });
  await connect();
  await pass(8);
  expect(state()).toMatchObject({ problem: undefined, blows: [{ pef: 442 }, { pef: 442 }] });
});

test('30 s without a result is said, and the link stays open', async () => {
  const { state } = await measure('LUNG_SIM (silent)');
  await pass(29);
  expect(state().problem).toBeUndefined();
  await pass(1);
  expect(state()).toMatchObject({ link: 'ready', problem: 'timeout' });
});

test('a device that is out of reach, or never answers, is not found', async () => {
  expect((await measure('LUNG_SIM (out of reach)')).state().problem).toBe('notFound');
  const bluetooth = { ...createSimulatedBluetooth(surroundings), connect: () => new Promise(() => {}) };
  const { state } = await measure('LUNG_SIM', { bluetooth });
  await pass(30);
  expect(state().problem).toBe('notFound');
});

test.each(['off', 'denied'] as const)('Bluetooth that is %s is named', async (problem) => {
  const bluetooth = {
    ...createSimulatedBluetooth(surroundings),
    prepare: () => Promise.reject(new DeviceError(problem)),
  };
  expect((await measure('LUNG_SIM', { bluetooth })).state().problem).toBe(problem);
});

test('a first access that fails while the system asks for a bond is tried again', async () => {
  const real = createSimulatedBluetooth(surroundings);
  const connect = vi.fn(real.connect).mockRejectedValueOnce(new Error('insufficient authentication'));
  expect((await measure('LUNG_SIM', { bluetooth: { ...real, connect } })).state().link).toBe('ready');
});

test("a scale has its clock set and a user registered; its memory keeps its dates, and another user's is left out", async () => {
  const person = { birthDate: '1988-04-17', heightCm: 172 };
  const { state, written, keepConsent } = await measure('BF720 Sim', { person });
  await pass(3);
  expect(written).toEqual([
    '2a2b ea07050c12352b020000',
    '2a9f 014e13',
    '2a9f 02074e13',
    '2a85 c4070411',
    '2a8e ac00',
    '2a99 01000000',
    '0006 00',
  ]);
  expect(keepConsent).toHaveBeenCalledWith({ user: 7, code: 4942 });
  expect(state().values.map(({ value, moment }) => [value, moment.at])).toEqual([
    [68.9, Date.parse('2026-05-11T07:30+02:00')],
    [68.7, START + 2000],
  ]);

  const again = await measure('BF720 Sim', {
    consent: { user: 7, code: 4942 },
    seen: state().values.map(fingerprintOf),
  });
  await pass(3);
  expect(again.written.slice(1)).toEqual(['2a9f 02074e13', '0006 00']);
  expect(again.state().values).toMatchObject([{ value: 68.7, moment: { at: START + 5000 } }]);
});

test('a scale that refuses the consent says so', async () =>
  expect((await measure('BF720 Sim', { consent: { user: 2, code: 4942 } })).state().problem).toBe('refused'));

test("scenario 19: a scale whose clock says 2000 sends a live weight, and the phone's time is used", async () => {
  const { state } = await measure('Sim Scale (clock unset)');
  await pass(60);
  expect(state()).toMatchObject({
    problem: undefined,
    values: [{ value: 72.5, moment: { at: START + 2000, offset: 120 } }],
  });
});

test.each([
  ['MIBFS Sim', 31.2],
  ['Sim Oximeter', 97],
  ['BerryMed Sim', 98],
])('%s gives one value', async (name, value) => {
  const { state } = await measure(name);
  await pass(40);
  expect(state()).toMatchObject({ problem: undefined, values: [{ value }] });
});
