/** Xiaomi's scales broadcast their weight. They use the SIG's service numbers, but not its layouts. */
import { KG_PER_LB, roundTo } from '@asthma-diary/core/readings/measures';
import { sigUuid } from '../bluetooth';
import type { BroadcastDriver } from '../driver';
import { type Fields, hasBit } from '../protocol/fields';
import { wholePackets } from '../protocol/wholePackets';

/** Kilograms for each step of the raw weight. A jin is half a kilogram, and counted in hundredths. */
const STEP = { kg: 1 / 200, jin: 0.5 / 100, lb: KG_PER_LB / 100 };

interface Weighing {
  status: number;
  kg: number;
  clock?: number;
}

function miScale(
  id: string,
  service: number,
  size: number,
  names: RegExp,
  read: (fields: Fields) => Weighing,
): BroadcastDriver {
  const broadcast = sigUuid(service);
  return {
    id,
    kind: 'scale',
    broadcast,
    recognises: ({ name, serviceData }) => names.test(name) || serviceData[broadcast]?.length === size,
    createDecoder: wholePackets((fields) => {
      if (fields.left() !== size) return undefined;
      const { status, kg, clock } = read(fields);
      // After "stepped off" the scale goes on repeating its last weighing, however old.
      const [isStable, steppedOff] = [hasBit(status, 5), hasBit(status, 7)];
      if (!isStable || steppedOff) return undefined;
      return { event: 'value', type: 'weight', value: roundTo(kg, 3), clock, origin: 'live' };
    }),
  };
}

export const miScaleV1 = miScale('mi-scale-v1', 0x181d, 10, /^MISCA/, (fields) => {
  const status = fields.uint(1);
  const step = hasBit(status, 0) ? STEP.lb : hasBit(status, 4) ? STEP.jin : STEP.kg;
  return { status, kg: fields.uint(2) * step, clock: fields.dateTime() };
});

export const miScaleV2 = miScale('mi-scale-v2', 0x181b, 13, /^MIB[CF]S/, (fields) => {
  const [unit = 0, status = 0] = fields.bytes(2);
  const clock = fields.dateTime();
  fields.bytes(2); // impedance
  const step = unit === 0x03 ? STEP.lb : hasBit(status, 6) ? STEP.jin : STEP.kg;
  return { status, kg: fields.uint(2) * step, clock };
});
