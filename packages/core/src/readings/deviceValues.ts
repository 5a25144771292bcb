/** Rules for what scales and oximeters send. */
import { isChildOn, type Person } from '../people/person';
import { DAY, MINUTE } from '../time/dates';
import { dateOf, type Moment, momentAt } from '../time/moment';
import { rangeOf } from './measures';

export interface DeviceValue {
  type: 'weight' | 'spo2';
  /** In the measure's stored unit. */
  value: number;
  /** Beats a minute. It is shown, not stored. */
  pulse?: number;
  /** Wall time on the device's own clock. */
  clock?: number;
  /** Where the protocol says so: measured just now, or taken from the device's memory. */
  origin?: 'live' | 'memory';
}

export interface DatedValue extends DeviceValue {
  moment: Moment;
  /** The phone's time stands in for the device's. */
  isPhoneTime: boolean;
}

/** A weight this close to another of the same person replaces it. */
export const SAME_WEIGHING = 2 * MINUTE;

const BELIEVED = { ahead: 5 * MINUTE, behind: 365 * DAY };
const FAR_SHARE = 0.05;

/** The same for a value that a device sends again. Without a clock there is no telling. */
export const fingerprintOf = ({ type, value, clock }: DeviceValue): string | undefined =>
  clock === undefined ? undefined : `${type} ${value} ${clock}`;

function believedTime({ clock, origin }: DeviceValue, now: number): number | undefined {
  if (clock === undefined || origin === 'live') return undefined;
  // Without its Z, the text is read in the phone's time zone.
  const at = new Date(new Date(clock).toISOString().slice(0, -1)).getTime();
  return at <= now + BELIEVED.ahead && at >= now - BELIEVED.behind ? Math.min(at, now) : undefined;
}

/**
 * Adds a value to those of this measurement, which stay in order of time. A device sends its memory first,
 * so of the values without a believable time only the last to arrive can be the live one.
 */
export function withValue(values: DatedValue[], added: DeviceValue, now: number): DatedValue[] {
  const at = believedTime(added, now);
  if (at === undefined && added.origin === 'memory') return values;
  const dated = { ...added, moment: momentAt(at ?? now), isPhoneTime: at === undefined };
  const isReplaced = ({ isPhoneTime, moment }: DatedValue) => {
    const apart = Math.abs(moment.at - dated.moment.at);
    return (isPhoneTime && (dated.isPhoneTime || apart <= SAME_WEIGHING)) || apart === 0;
  };
  return [...values.filter((value) => !isReplaced(value)), dated].sort((a, b) => a.moment.at - b.moment.at);
}

/** The people of a diary, the one who is measuring, and that person's last weight. */
export interface Weighers {
  people: (Person & { id: string })[];
  personId: string;
  lastWeight?: number;
}

export const mayWeigh = (person: Person, { value, moment }: DatedValue): boolean =>
  value >= rangeOf('weight', isChildOn(person, dateOf(moment))).min;

/** Someone else may have stood on the scale. */
export function isInDoubt(dated: DatedValue, { people, personId, lastWeight }: Weighers): boolean {
  if (dated.type !== 'weight') return false;
  if (!people.some((person) => person.id === personId && mayWeigh(person, dated))) return true;
  return lastWeight === undefined
    ? people.length > 1
    : Math.abs(dated.value - lastWeight) > FAR_SHARE * lastWeight;
}
