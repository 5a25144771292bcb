/** The Bluetooth SIG's Pulse Oximeter service. A device offers spot checks, a continuous stream, or both. */
import { sigCharacteristic } from '../bluetooth';
import type { ConnectedDriver, DeviceEvent } from '../driver';
import { type Fields, hasBit, maskOf } from '../protocol/fields';
import { wholePackets } from '../protocol/wholePackets';

/** Early estimate, demo, test, calibrating, unavailable, questionable, invalid. Real results carry "ongoing". */
const BAD_MEASUREMENT = maskOf(6, 10, 11, 12, 13, 14, 15);
/** All but "display update delayed" and "low perfusion", which a real device sets on a good result. */
const BAD_DEVICE = 0xffff & ~maskOf(0, 5);
const FROM_STORAGE = 9;

/** Both characteristics end alike; `firstBit` is the flag of the first of these fields. */
function readStatus(fields: Fields, flags: number, firstBit: number) {
  const measurement = hasBit(flags, firstBit) ? fields.uint(2) : 0;
  const device = hasBit(flags, firstBit + 1) ? fields.uint(3) : 0;
  if (hasBit(flags, firstBit + 2)) fields.bytes(2); // pulse amplitude
  return {
    isGood: !(measurement & BAD_MEASUREMENT) && !(device & BAD_DEVICE),
    isStored: hasBit(measurement, FROM_STORAGE),
  };
}

const readValues = (fields: Fields) =>
  ({ type: 'spo2', value: fields.shortFloat(), pulse: fields.shortFloat() || undefined }) as const;

function readSpotCheck(fields: Fields): DeviceEvent {
  const flags = fields.uint(1);
  const values = readValues(fields);
  const clock = hasBit(flags, 0) ? fields.dateTime() : undefined;
  const { isGood, isStored } = readStatus(fields, flags, 1);
  if (!isGood || Number.isNaN(values.value)) return { event: 'unreadable' };
  const clockIsUnset = hasBit(flags, 4);
  if (isStored)
    return { event: 'value', ...values, clock: clockIsUnset ? undefined : clock, origin: 'memory' };
  return { event: 'value', ...values, clock, origin: 'live' };
}

function readContinuous(fields: Fields): DeviceEvent | undefined {
  const flags = fields.uint(1);
  const values = readValues(fields);
  for (const bit of [0, 1]) if (hasBit(flags, bit)) fields.bytes(4); // the fast and the slow estimate
  const { isGood } = readStatus(fields, flags, 2);
  return isGood && !Number.isNaN(values.value) ? { event: 'sample', ...values } : undefined;
}

function oximeter(
  id: string,
  uuid: number,
  read: (fields: Fields) => DeviceEvent | undefined,
): ConnectedDriver {
  const source = sigCharacteristic(0x1822, uuid);
  return {
    id,
    kind: 'oximeter',
    sought: { services: [source.service] },
    recognises: ({ services }) => services.includes(source.service),
    source,
    createDecoder: wholePackets(read),
  };
}

export const sigPlxSpot = oximeter('sig-plx-spot', 0x2a5e, readSpotCheck);
export const sigPlxContinuous = oximeter('sig-plx-continuous', 0x2a5f, readContinuous);
