import { DAY, HOUR } from '@asthma-diary/core/time/dates';
import { sigCharacteristic } from '../bluetooth';
import { miScaleV2 } from '../drivers/miScale';
import { SCALE, USER } from '../drivers/sigWeight';
import { dateTimeBytes, uintBytes } from '../protocol/fields';
import type { SimulatedDevice } from './peripheral';

const WEIGHING_MS = 2000;
const TRIGGER = sigCharacteristic(0xffff, 0x0006);
const NOT_AUTHORISED = 0x05;

const weightBytes = (kg: number): number[] => uintBytes(Math.round(kg * 10) * 20, 2);

/** The code alone decides the user's number, so the scale needs no memory to know a person again. */
const userOf = (codeLow = 0): number => (codeLow % 8) + 1;

/** Asks for consent, then sends yesterday's weight, someone else's, and the live one. */
export const consentScale: SimulatedDevice = {
  name: 'BF720 Sim',
  services: [SCALE.weight.service],
  characteristics: [
    SCALE.weight,
    SCALE.currentTime,
    SCALE.users,
    SCALE.birthDate,
    SCALE.height,
    SCALE.changeCounter,
    TRIGGER,
  ],
  async run({ written, notify, wait, now, random }) {
    let [operation, user, codeLow] = await written(SCALE.users);
    if (operation === USER.register) {
      notify(SCALE.users, [USER.reply, USER.register, USER.success, userOf(user)]);
      [operation, user, codeLow] = await written(SCALE.users);
    }
    const isKnown = user === userOf(codeLow);
    notify(SCALE.users, [USER.reply, USER.consent, isKnown ? USER.success : NOT_AUTHORISED]);
    if (!isKnown) return;
    const send = (kg: number, at: number, whose: number) =>
      notify(SCALE.weight, [0x06, ...weightBytes(kg), ...dateTimeBytes(at), whose]);
    const yesterday = new Date(now() - DAY).setHours(7, 30, 0, 0);
    send(68.9, yesterday, userOf(codeLow));
    send(91.4, yesterday + HOUR, userOf(codeLow) + 1);
    await written(TRIGGER);
    await wait(WEIGHING_MS);
    send(68.4 + random() * 0.6, now(), userOf(codeLow));
  },
};

/** Sends one weight, dated by a clock that was never set, and switches off. */
export const unsetScale: SimulatedDevice = {
  name: 'Sim Scale (clock unset)',
  services: [SCALE.weight.service],
  characteristics: [SCALE.weight],
  async run({ notify, wait, now, dropLink }) {
    await wait(WEIGHING_MS);
    notify(SCALE.weight, [0x02, ...weightBytes(72.5), ...dateTimeBytes(new Date(now()).setFullYear(2000))]);
    dropLink();
  },
};

/** Repeats an old weighing, settles on a new one, and repeats that. */
export const broadcastScale: SimulatedDevice = {
  name: 'MIBFS Sim',
  async run({ advertise, wait, now }) {
    const clock = dateTimeBytes(new Date(now()).setFullYear(1970));
    const [moving, stable, steppedOff] = [0x04, 0x24, 0xa4];
    for (const [status, kg] of [
      [steppedOff, 80],
      [moving, 12.3],
      [moving, 33],
      [stable, 31.2],
      [stable, 31.2],
      [steppedOff, 31.2],
    ] as const) {
      await wait(WEIGHING_MS / 4);
      advertise(miScaleV2.broadcast, [0x02, status, ...clock, 0, 0, ...weightBytes(kg)]);
    }
  },
};
