/** BerryMed's BCI protocol (the BM1000 family): 100 frames of five bytes a second, with no checksum. */
import type { ConnectedDriver, Decoder, DeviceEvent } from '../driver';
import { hasBit, maskOf } from '../protocol/fields';

const NAME = 'BerryMed';
const SERVICE = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const FRAME_SIZE = 5;
/** In the first byte: no signal, probe unplugged. In the third: no finger, searching. */
const TROUBLE = maskOf(4, 5);
const INVALID = { spo2: 127, pulse: 255 };

function readFrame([signal = 0, , bar = 0, lowPulse = 0, value = 0]: number[]): DeviceEvent[] {
  const pulse = lowPulse + (hasBit(bar, 6) ? 128 : 0);
  if ((signal | bar) & TROUBLE || value === INVALID.spo2) return [];
  return [{ event: 'sample', type: 'spo2', value, pulse: pulse === INVALID.pulse ? undefined : pulse }];
}

function createDecoder(): Decoder {
  let frame: number[] = [];

  function take(byte: number): DeviceEvent[] {
    // Only a frame's first byte has its top bit set.
    if (hasBit(byte, 7)) frame = [byte];
    else if (frame.length > 0) frame.push(byte);
    return frame.length === FRAME_SIZE ? readFrame(frame.splice(0)) : [];
  }

  return { push: (packet) => [...packet].flatMap(take) };
}

export const berrymedBci: ConnectedDriver = {
  id: 'berrymed-bci',
  kind: 'oximeter',
  sought: { namePrefixes: [NAME], furtherServices: [SERVICE] },
  recognises: ({ name }) => name.startsWith(NAME),
  source: { service: SERVICE, uuid: '49535343-1e4d-4bd9-ba61-23c647249616' },
  createDecoder,
};
