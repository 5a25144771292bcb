import { type ReadingType, rangeOf } from '@asthma-diary/core/readings/measures';
import { bestValues, judgeBlow } from '@asthma-diary/core/spirometry/blows';
import type { DeviceEvent, Driver } from './driver';

export function decodeAll(driver: Driver, packets: Uint8Array[]): DeviceEvent[] {
  const decoder = driver.createDecoder();
  return [...packets.flatMap((packet) => decoder.push(packet)), ...(decoder.flush?.() ?? [])];
}

/** The measurements in those packets that the diary would accept, blow by blow and value by value. */
export const replay = (driver: Driver, packets: Uint8Array[], isChild = false) =>
  decodeAll(driver, packets).flatMap((event): { type: ReadingType; value: number }[] => {
    if (event.event === 'blow')
      return bestValues([judgeBlow(event, isChild)]).map(({ type, value }) => ({ type, value }));
    if (event.event !== 'value' && event.event !== 'sample') return [];
    const { type, value } = event;
    const { min, max } = rangeOf(type, isChild);
    return value >= min && value <= max ? [{ type, value }] : [];
  });
