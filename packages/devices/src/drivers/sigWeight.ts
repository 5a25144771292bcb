/** The Bluetooth SIG's Weight Scale service, with the consent that Beurer and Sanitas scales ask for. */
import { KG_PER_LB, roundTo } from '@asthma-diary/core/readings/measures';
import { DeviceError, type Link, sigCharacteristic, sigUuid } from '../bluetooth';
import type { ConnectedDriver, DeviceEvent, DriverContext } from '../driver';
import { openControlPoint } from '../protocol/controlPoint';
import { dateTimeBytes, type Fields, hasBit, uintBytes } from '../protocol/fields';
import { wholePackets } from '../protocol/wholePackets';

export const SCALE = {
  weight: sigCharacteristic(0x181d, 0x2a9d),
  dateTime: sigCharacteristic(0x181d, 0x2a08),
  composition: sigCharacteristic(0x181b, 0x2a9c),
  currentTime: sigCharacteristic(0x1805, 0x2a2b),
  users: sigCharacteristic(0x181c, 0x2a9f),
  birthDate: sigCharacteristic(0x181c, 0x2a85),
  height: sigCharacteristic(0x181c, 0x2a8e),
  changeCounter: sigCharacteristic(0x181c, 0x2a99),
};

/** Writing 00 here has the scale weigh the person who has consented. */
const TRIGGERS = [
  { models: /BF ?(105|720|950|1000)|SBF ?7[67]/i, trigger: sigCharacteristic(0xffff, 0x0006) },
  { models: /BF ?(600|850)/i, trigger: sigCharacteristic(0xfff0, 0xfff4) },
  { models: /BF ?500/i, trigger: sigCharacteristic(0xffff, 0xfff4) },
];
const triggerOf = (name: string) => TRIGGERS.find(({ models }) => models.test(name))?.trigger;

export const USER = {
  register: 0x01,
  consent: 0x02,
  reply: 0x20,
  success: 0x01,
  unknown: 0xff,
  codes: 10_000,
};
const FAILED = 0xffff;
const AND_PREFIX = 'A&D_UC-352BLE';

function readWeight(fields: Fields): DeviceEvent {
  const flags = fields.uint(1);
  const raw = fields.uint(2);
  const clock = hasBit(flags, 1) ? fields.dateTime() : undefined;
  const user = hasBit(flags, 2) ? fields.uint(1) : USER.unknown;
  if (hasBit(flags, 3)) fields.bytes(4); // BMI and height
  if (raw === FAILED) return { event: 'unreadable' };
  const value = roundTo(raw * (hasBit(flags, 0) ? 0.01 * KG_PER_LB : 0.005), 3);
  return { event: 'value', type: 'weight', value, clock, user: user === USER.unknown ? undefined : user };
}

/** The scale asks for a sex too. The diary holds none, and only body fat would depend on it. */
async function describePerson(link: Link, { person: { birthDate, heightCm } }: DriverContext): Promise<void> {
  const [year = 0, ...monthAndDay] = birthDate?.split('-').map(Number) ?? [];
  for (const [characteristic, bytes] of [
    [SCALE.birthDate, birthDate && [...uintBytes(year, 2), ...monthAndDay]],
    [SCALE.height, heightCm && uintBytes(heightCm, 2)],
    [SCALE.changeCounter, uintBytes(1, 4)],
  ] as const) {
    if (bytes && link.has(characteristic)) await link.write(characteristic, Uint8Array.from(bytes));
  }
}

async function signIn(link: Link, context: DriverContext): Promise<void> {
  const request = await openControlPoint(link, SCALE.users);
  async function ask(operation: number, ...parameters: number[]): Promise<number> {
    const [reply, answered, result, user = USER.unknown] = await request(operation, ...parameters);
    if (reply !== USER.reply || answered !== operation || result !== USER.success)
      throw new DeviceError('refused');
    return user;
  }

  let { consent } = context;
  const isNew = !consent;
  if (!consent) {
    const code = Math.floor(context.random() * USER.codes);
    consent = { user: await ask(USER.register, ...uintBytes(code, 2)), code };
    await context.keepConsent(consent);
  }
  await ask(USER.consent, consent.user, ...uintBytes(consent.code, 2));
  if (isNew) await describePerson(link, context);
}

export const sigWeight: ConnectedDriver = {
  id: 'sig-weight',
  kind: 'scale',
  sought: {
    services: [SCALE.weight.service],
    namePrefixes: [AND_PREFIX, 'BF', 'SBF', 'Beurer'],
    furtherServices: [0x181b, 0x181c, 0x1805, 0xffff, 0xfff0].map(sigUuid),
  },
  recognises: ({ name, services }) =>
    services.includes(SCALE.weight.service) || name.startsWith(AND_PREFIX) || triggerOf(name) !== undefined,
  source: SCALE.weight,
  createDecoder: wholePackets(readWeight),

  async start(link, context) {
    const now = context.now();
    if (link.has(SCALE.dateTime)) await link.write(SCALE.dateTime, Uint8Array.from(dateTimeBytes(now)));
    await link.subscribe(SCALE.weight, context.receive);
    // Part of the order that Beurer's scales are known to answer. Its packets hold no weight.
    if (link.has(SCALE.composition)) await link.subscribe(SCALE.composition, () => {});
    if (link.has(SCALE.currentTime)) {
      const weekday = new Date(now).getDay() || 7;
      // The standard lets a scale refuse this, and a wrong clock is noticed anyway.
      await link
        .write(SCALE.currentTime, Uint8Array.of(...dateTimeBytes(now), weekday, 0, 0))
        .catch(() => {});
    }
    if (link.has(SCALE.users)) await signIn(link, context);
    const trigger = triggerOf(context.name);
    if (trigger && link.has(trigger)) await link.write(trigger, Uint8Array.of(0));
  },
};
