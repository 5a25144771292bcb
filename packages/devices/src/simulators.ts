/** The simulated devices. The app reaches them only through its sandbox, which no release holds. */
import type { Bluetooth } from './bluetooth';
import { flowMeter } from './simulators/flowMeter';
import { spotOximeter, streamingOximeter } from './simulators/oximeters';
import { bluetoothOf, type SimulatedDevice, type Surroundings } from './simulators/peripheral';
import { broadcastScale, consentScale, unsetScale } from './simulators/scales';
import { spirometer } from './simulators/spirometer';

const devices: SimulatedDevice[] = [
  spirometer('Sim Spirometer', ['good', 'cough', 'good']),
  flowMeter('LUNG_SIM', ['good', 'flagged', 'damagedOnce']),
  consentScale,
  broadcastScale,
  spotOximeter,
  streamingOximeter,
  spirometer('Sim Spirometer (drops the link)', ['good', 'dropLink']),
  flowMeter('LUNG_SIM (silent)', []),
  { name: 'LUNG_SIM (out of reach)' },
  unsetScale,
];

export const createSimulatedBluetooth = (surroundings: Surroundings): Bluetooth =>
  bluetoothOf(devices, surroundings);
