/** Dates and times as people, spreadsheets and apps spell them, in English and German. */
import {
  DAY,
  dateOfWallTime,
  HOUR,
  type LocalDate,
  MINUTE,
  startOfDate,
} from '@asthma-diary/core/time/dates';
import { type Moment, momentAt } from '@asthma-diary/core/time/moment';

export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];

export type DayPart = 'morning' | 'evening';

export interface TimeOfDay {
  /** Milliseconds since midnight, in whole seconds. */
  clock?: number;
  /** Minutes east of UTC. `utc` says nothing of where the person was. */
  offset?: number | 'utc';
  part?: DayPart;
}

export interface WrittenDate {
  /** What it means in each order that makes a date of it. */
  meanings: Partial<Record<DateOrder, LocalDate>>;
  time: TimeOfDay;
}

const MONTHS = 'jan|jän feb mar|mär|mrz|maer apr ma[iy] jun jul aug sep o[ck]t nov de[cz]'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`));

export const monthNamed = (name: string): number =>
  MONTHS.findIndex((month) => month.test(name.toLowerCase())) + 1 || Number(name);

/** Excel counts days from here, if its imaginary 29 February 1900 is allowed for. */
export const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

export function calendarDate(year: number, month: number, day: number): LocalDate | undefined {
  const fullYear = year < 100 ? year + (year < 70 ? 2000 : 1900) : year;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && fullYear > 1900 && fullYear < 2200 ? dateOfWallTime(date.getTime()) : undefined;
}

export function dayPartNamed(text: string): DayPart | undefined {
  if (
    /morning|morgen|\bfr(ü|ue?)h|vormittag|(^|\()a\.?m\b|\ba\.?m\b\.?(?! ?[a-z]{4})/i.test(text) &&
    !/abend/i.test(text)
  )
    return 'morning';
  return /evening|abend|afternoon|nachmittag|bedtime|\bp\.?m\b/i.test(text) ? 'evening' : undefined;
}

export function readOffset(text: string): TimeOfDay['offset'] {
  if (/^(z|utc|gmt)$/i.test(text)) return 'utc';
  const [, sign, hours, minutes = 0] = /^(?:utc|gmt)?([+-])(\d\d?):?([0-5]\d)?$/i.exec(text) ?? [];
  const offset = Number(hours) * 60 + Number(minutes);
  return offset <= 14 * 60 ? (sign === '-' ? -offset : offset) || 0 : undefined;
}

const toSeconds = (time: number) => Math.round(time / 1000) * 1000;

const CLOCK =
  /^(\d\d?)(?:[:.,h]?([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?)?\s*(?:uhr|h|([ap])\.? ?m\.?)?\s*((?:z|utc|gmt|[+-]).*)?$/i;

/** Undefined if it is no time. */
export function readTime(text: string): TimeOfDay | undefined {
  if (text === '') return {};
  // A spreadsheet's share of a day. With two decimals it is a clock time after midnight.
  if (/^0[.,](\d|\d{3,})$/.test(text)) return { clock: toSeconds(Number(text.replace(',', '.')) * DAY) };
  const [, hour, minute = 0, second = 0, half, zone] = CLOCK.exec(text) ?? [];
  if (hour === undefined) {
    const part = dayPartNamed(text);
    if (/\d/.test(text)) return undefined;
    // Noon and night are neither morning nor evening: the day is all that can be kept.
    return part ? { part } : /noon|midday|mittag|night|nacht/i.test(text) ? {} : undefined;
  }
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const clock = hours * HOUR + Number(minute) * MINUTE + Number(second) * 1000;
  const offset = zone ? readOffset(zone) : undefined;
  return clock > DAY || (zone && offset === undefined) ? undefined : { clock, offset };
}

const inAnyOrder = (date?: LocalDate) => (date ? { dmy: date, mdy: date, ymd: date } : {});

function fromWallTime(wallTime: number, offset?: 'utc'): WrittenDate {
  const clock = toSeconds(wallTime % DAY);
  return { meanings: inAnyOrder(dateOfWallTime(wallTime)), time: clock || offset ? { clock, offset } : {} };
}

const WEEKDAY = /^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\.?,?\s+(?:de[nr] )?/;
const THREE_PARTS =
  /^(\d{1,4}|[a-zä]{3,9})(?:st|nd|rd|th)?([-./ ]+)(?:of )?(\d\d?|[a-zä]{3,9})(?:st|nd|rd|th)?[-./, ]+'?(\d{4}|\d\d?)(?![\d:])\.?(?:t|[ ,_-]+(?:at |um )?|$)(.*)$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[t _](.*))?$/;

function meaningsOf(first: string, mark: string, second: string, third: string): WrittenDate['meanings'] {
  const [a, b, c] = [monthNamed(first), monthNamed(second), Number(third)];
  if (/^\d{4}$/.test(first)) return inAnyOrder(calendarDate(a, b, c));
  if (third.length === 1) return {};
  const [dmy, mdy] = [calendarDate(c, b, a), calendarDate(c, a, b)];
  if (/\D/.test(first)) return inAnyOrder(mdy);
  if (/\D/.test(second)) return inAnyOrder(dmy);
  // With dots the day comes first wherever it can.
  if (mark.includes('.') && dmy) return inAnyOrder(dmy);
  const mayBeYearFirst = mark === '-' && third.length === 2 && first.length === 2;
  return { dmy, mdy, ymd: mayBeYearFirst ? calendarDate(a, b, c) : undefined };
}

/** Undefined if it is no date in any order, or its time is none. Plain numbers count only when asked for. */
export function readDate(text: string, { numbers = false } = {}): WrittenDate | undefined {
  if (text.length > 60) return undefined;
  if (numbers && /^[2-7]\d{4}([.,]\d+)?$/.test(text))
    return fromWallTime(EXCEL_EPOCH + Number(text.replace(',', '.')) * DAY);
  if (numbers && /^1\d{9}(\d{3}|\.\d+)?$/.test(text))
    return fromWallTime(Number(text.slice(0, 10)) * 1000, 'utc');

  const plain = text.toLowerCase().replace(WEEKDAY, '').replace(COMPACT, '$1-$2-$3 $4');
  const [, first, mark = '', second = '', third = '', rest = ''] = THREE_PARTS.exec(plain) ?? [];
  if (first === undefined) return undefined;
  const meanings = meaningsOf(first, mark, second, third);
  const time = readTime(rest.trim());
  return time && (meanings.dmy ?? meanings.mdy ?? meanings.ymd) ? { meanings, time } : undefined;
}

/** These only order an entry within its day, and are never shown. */
const STAND_IN_CLOCK = { morning: 8 * HOUR, day: 12 * HOUR, evening: 20 * HOUR };

/** Without an offset, the time is that of this device's time zone. */
export function momentOfWritten(date: LocalDate, { clock, offset, part }: TimeOfDay): Moment {
  const precision = clock === undefined ? (part ?? 'day') : undefined;
  const wallTime = startOfDate(date) + (precision ? STAND_IN_CLOCK[precision] : (clock ?? 0));
  if (offset === 'utc' && !precision) return momentAt(wallTime);
  const localOffset = () =>
    momentAt(new Date(new Date(wallTime).toISOString().slice(0, 19)).getTime()).offset;
  const minutes = typeof offset === 'number' ? offset : localOffset();
  return { at: wallTime - minutes * MINUTE, offset: minutes, ...(precision && { precision }) };
}
