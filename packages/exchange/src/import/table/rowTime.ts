/** When the values of a row were taken. */
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { type Moment, partOfDay } from '@asthma-diary/core/time/moment';
import { type Fault, isFault } from '../outcome';
import {
  calendarDate,
  type DateOrder,
  type DayPart,
  momentOfWritten,
  monthNamed,
  readDate,
  readOffset,
  readTime,
  type TimeOfDay,
  type WrittenDate,
} from '../times';
import { contentOfCell, plainNumber } from '../values';
import type { Column } from './columns';
import type { Role } from './headings';
import type { Table } from './sheet';

export interface Row {
  number: number;
  cells: string[];
  /** Empty for a blank cell, and where the table has no such column. */
  text(role: Role): string;
  dateText: string;
  written?: WrittenDate;
}

export const cellIn = (cells: string[], column?: Column): string =>
  column ? contentOfCell(cells[column.index]) : '';

function dateFromParts(text: Row['text']): string {
  const [year = '', month = '', day = ''] = [text('year'), text('month'), text('day')].map(plainNumber);
  const date = year && calendarDate(Number(year), monthNamed(month), Number(day));
  return date || [year, month, day].filter(Boolean).join('/');
}

export function datedRows(table: Table, columns: Column[]): Row[] {
  const firstOf = new Map([...columns].reverse().map((column) => [column.role, column]));
  const rows: Row[] = [];
  for (const { number, cells } of table.rows) {
    const text: Row['text'] = (role) => cellIn(cells, firstOf.get(role));
    const own = firstOf.has('date') ? text('date') : dateFromParts(text);
    const above = rows.at(-1);
    // A day's date is often written once, beside the first of its rows. Each row then tells its own time.
    const continues = !own && above?.number === number - 1 && !above.written?.time.clock && text('time');
    const dateText = continues ? above.dateText : own;
    const written = dateText === above?.dateText ? above.written : readDate(dateText, { numbers: true });
    rows.push({ number, cells, text, dateText, written });
  }
  // Spreadsheets and data frames write a plain date as its midnight.
  if (!firstOf.has('offset') && rows.every(({ written }) => !written?.time.clock))
    for (const { written } of rows) if (written?.time.clock === 0) written.time = {};
  return rows;
}

export function dateOfRow({ dateText, written }: Row, order: DateOrder): LocalDate | Fault {
  if (!dateText) return { reason: 'noDate', text: '' };
  return written?.meanings[order] ?? { reason: 'badDate', text: dateText };
}

function timeOfRow(row: Row, timeColumns: Column[], part?: DayPart): TimeOfDay | Fault {
  const { text, cells, written } = row;
  const texts = timeColumns
    .filter((column) => !column.part || column.part === part)
    .map((column) => cellIn(cells, column));
  const [hour, minute] = [text('hour'), text('minute')].map(plainNumber);
  if (hour) texts.push(minute ? `${hour}:${minute.padStart(2, '0')}` : hour);
  // "7:05" beside "PM" is one time.
  const half = texts.find((each) => /^[ap]\.?m\.?$/i.test(each));

  const time: TimeOfDay = { ...written?.time };
  for (const each of texts.filter(Boolean)) {
    const read = readTime(half && /^[\d:.]+$/.test(each) ? `${each} ${half}` : each) ?? readDate(each)?.time;
    if (!read) return { reason: 'badTime', text: each };
    time.clock = read.clock ?? time.clock;
    time.part ??= read.part;
    time.offset ??= read.offset;
  }
  time.offset ??= text('offset') ? readOffset(text('offset')) : undefined;
  return time;
}

/** `part` is that of the value's column. A row's clock time counts for it only if it lies in that part of the day. */
export function momentOfRow(
  row: Row,
  date: LocalDate,
  timeColumns: Column[],
  part?: DayPart,
): Moment | Fault {
  const time = timeOfRow(row, timeColumns, part);
  if (isFault(time)) return time;
  const stated = part ?? time.part;
  const moment = momentOfWritten(date, { ...time, part: stated });
  const disagree = stated && partOfDay(moment) !== stated;
  return disagree ? momentOfWritten(date, { part: stated, offset: time.offset }) : moment;
}
