import { berrymedBci } from '../drivers/berrymedBci';
import { sigPlxSpot } from '../drivers/sigPlx';
import { uintBytes } from '../protocol/fields';
import { inPieces, type SimulatedDevice } from './peripheral';

export const spotOximeter: SimulatedDevice = {
  name: 'Sim Oximeter',
  services: [sigPlxSpot.source.service],
  characteristics: [sigPlxSpot.source],
  async run({ notify, wait }) {
    await wait(2000);
    notify(sigPlxSpot.source, [0x00, ...uintBytes(97, 2), ...uintBytes(72, 2)]);
  },
};

/** Searches for a second, then streams. Its packets end in the middle of frames. */
export const streamingOximeter: SimulatedDevice = {
  name: 'BerryMed Sim',
  characteristics: [berrymedBci.source],
  async run({ notify, wait, random }) {
    for (let second = 0; ; second++) {
      const frame =
        second === 0 ? [0x90, 0, 0x70, 0x7f, 0x7f] : [0x87, 50, 5, 70 + Math.floor(random() * 5), 98];
      for (const packet of inPieces(Array<number[]>(100).fill(frame).flat(), 18)) {
        await wait(36);
        notify(berrymedBci.source, packet);
      }
    }
  },
};
