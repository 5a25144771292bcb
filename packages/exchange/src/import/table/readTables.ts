/** Turns tables into entries. It is run again whenever the person changes a guess or answers a question. */
import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import type { WeightUnit } from '@asthma-diary/core/readings/measures';
import { isBlown } from '@asthma-diary/core/readings/reading';
import { MAX_NOTE_LENGTH } from '@asthma-diary/core/records/fields';
import { type LocalDate, MINUTE } from '@asthma-diary/core/time/dates';
import { textFromCell } from '../../export/cells';
import { createCollector, setOfBlows } from '../entries';
import { type Fault, type ImportContext, isFault, type Outcome, type Place } from '../outcome';
import { type DateOrder, dateOrders } from '../times';
import { type Column, guessColumns, typicalNumber, unitByMagnitude } from './columns';
import { type Meaning, measureNamed } from './headings';
import { rowReader } from './rowEntries';
import { cellIn, datedRows, dateOfRow, type Row } from './rowTime';
import type { Table } from './sheet';

export interface Choices {
  dateOrder?: DateOrder;
  weightUnit?: WeightUnit;
  /** In a file that names several people: whose rows are wanted. */
  person?: string;
  /** By the column's name. */
  columns?: Record<string, Meaning>;
}

/** What the file leaves open. `about` names the choice that settles it. */
export type Question =
  | { about: 'dateOrder'; text: string; place: Place; meanings: [DateOrder, LocalDate][] }
  | { about: 'weightUnit'; text: string }
  | { about: 'person'; names: string[] };

export interface Preview extends Outcome {
  /** With the answered ones, so that an answer can be changed. While one is open there are no entries. */
  questions: Question[];
  columns: Column[];
  /** Whom the file says that the entries are about. */
  personName?: string;
}

/** Above this, a weight without a unit is as likely to be in pounds. */
const SURELY_KILOGRAMS = 110;
const ONE_SET_OF_BLOWS = 2 * MINUTE;

interface Part {
  table: Table;
  columns: Column[];
  rows: Row[];
}

const placeOf = ({ sheet, isTurned }: Table, row: Row): Place =>
  isTurned ? { label: [sheet, row.dateText].filter(Boolean).join(', ') } : { row: row.number, sheet };

function columnsOf(table: Table, { columns = {} }: Choices): Column[] {
  return guessColumns(table).map((guessed) => {
    const { name, index, samples } = guessed;
    const column = Object.hasOwn(columns, name) ? { ...guessed, ...columns[name] } : guessed;
    return { ...column, name, index, samples, unit: column.unit ?? unitByMagnitude(column) };
  });
}

/** An order is certain if every date can be read in it, and no other such order reads one differently. */
function settleDateOrder(parts: Part[]): DateOrder | Question {
  const dated = parts.flatMap(({ table, rows }) =>
    rows.flatMap((row) => (row.written ? { table, row, ...row.written } : [])),
  );
  const fitting = dateOrders.filter((order) => dated.every(({ meanings }) => meanings[order]));
  const candidates = fitting.length > 0 ? fitting : dateOrders.filter((order) => order !== 'ymd');
  const readings = ({ meanings }: (typeof dated)[number]) => candidates.map((order) => meanings[order]);
  const differing = dated.filter((date) => new Set(readings(date)).size > 1);
  const example = differing.find((date) => readings(date).every(Boolean)) ?? differing[0];
  if (!example) return candidates[0] ?? 'dmy';
  const { table, row, meanings } = example;
  return {
    about: 'dateOrder',
    text: row.dateText,
    place: placeOf(table, row),
    meanings: candidates.map((order) => [order, meanings[order] ?? '']),
  };
}

/** The weights whose unit stands neither in a heading nor in their row. */
function bareWeights({ columns, rows }: Part): string[] {
  const column = columns.find(({ role, unit }) => role === 'weight' && !unit);
  const types = new Set(rows.map(({ text }) => text('type')));
  const bareTypes = [...types].filter(
    (type) => measureNamed(type)?.role === 'weight' && !measureNamed(type)?.unit,
  );
  return rows
    .filter(({ text }) => !text('unit'))
    .map(({ cells, text }) => (bareTypes.includes(text('type')) ? text('value') : cellIn(cells, column)))
    .filter(Boolean);
}

function weightQuestion(part: Part, usual: WeightUnit): Question | undefined {
  const weights = bareWeights(part);
  const typical = typicalNumber(weights);
  const isOpen = typical !== undefined && (usual === 'lb' || typical > SURELY_KILOGRAMS);
  return isOpen ? { about: 'weightUnit', text: weights[0] ?? '' } : undefined;
}

/** A meter's log has a row for each blow. */
function joinBlows(entries: ImportedEntry[]): ImportedEntry[] {
  const open = new Map<string, ImportedEntry & { kind: 'reading' }>();
  return entries.filter((entry) => {
    if (entry.kind === 'dose') open.clear();
    if (entry.kind !== 'reading' || !isBlown(entry.type) || entry.precision || entry.blows) return true;
    const set = open.get(entry.type);
    const note = [...new Set([set?.note, entry.note])].filter(Boolean).join('\n');
    const belongs = set && set.reliever === entry.reliever && Math.abs(entry.at - set.at) <= ONE_SET_OF_BLOWS;
    if (!belongs || note.length > MAX_NOTE_LENGTH) return open.set(entry.type, entry);
    Object.assign(set, setOfBlows([...(set.blows ?? [set.value]), entry.value]), note && { note });
    return false;
  });
}

/** A comma that was not quoted splits a note, which can be mended, or a number, which shifts every cell after it. */
function mendOverflow({ cells }: Row, columns: Column[]): Fault | undefined {
  const beyond = cells.slice(columns.length).filter(Boolean);
  if (beyond.length === 0) return undefined;
  const last = cells[columns.length - 1] ?? '';
  if (columns.at(-1)?.role !== 'note' || /^\d*$/.test(last))
    return { reason: 'extraCells', text: beyond.join(' ') };
  cells.splice(columns.length - 1, cells.length, [last, ...beyond].join(', '));
  return undefined;
}

const nameIn = (row: Row) => textFromCell(row.text('person'));

function collect(
  parts: Part[],
  order: DateOrder,
  person: string | undefined,
  context: ImportContext,
): Outcome {
  const has = (role: string) => parts.some(({ columns }) => columns.some((column) => column.role === role));
  // Our own CSV holds a diary as it was, in which two equal entries are two.
  const collector = createCollector({ keepsRepeats: has('offset') && has('type') });
  for (const { table, columns, rows } of parts) {
    const { sheet } = table;
    if (parts.length > 1 && !rows.some(({ written }) => written)) {
      collector.skip({ reason: 'noTable', text: '', place: { label: sheet ?? '' } });
      continue;
    }
    const read = rowReader(columns, context);
    for (const row of rows) {
      if (nameIn(row) && nameIn(row) !== person) continue;
      const place = placeOf(table, row);
      const date = mendOverflow(row, columns) ?? dateOfRow(row, order);
      const { entries, faults } = isFault(date) ? { entries: [], faults: [date] } : read(row, date);
      for (const fault of faults) collector.skip({ ...fault, place });
      for (const entry of entries) collector.add(entry, place);
    }
  }
  const outcome = collector.outcome();
  return has('type') ? outcome : { ...outcome, entries: joinBlows(outcome.entries) };
}

export function readTables(tables: Table[], choices: Choices, context: ImportContext): Preview {
  const parts = tables.map((table): Part => {
    const columns = columnsOf(table, choices);
    return { table, columns, rows: datedRows(table, columns) };
  });
  const order = settleDateOrder(parts);
  const weight = parts.map((part) => weightQuestion(part, context.weightUnit)).find(Boolean);
  const names = [
    ...new Set(parts.flatMap(({ rows }) => rows.filter(({ written }) => written).map(nameIn))),
  ].filter(Boolean);
  const questions = [
    typeof order === 'object' && order,
    weight,
    names.length > 1 && { about: 'person' as const, names },
  ].filter((question) => typeof question === 'object');

  const all = parts.flatMap(({ columns }) => columns);
  for (const column of all)
    if (column.role === 'weight' || column.role === 'value')
      column.unit ??= choices.weightUnit ?? (weight ? undefined : 'kg');
  const columns = [...new Map(all.map((column) => [column.name, column])).values()];
  const personName = names.length > 1 ? choices.person : names[0];
  if (questions.some(({ about }) => !choices[about])) return { entries: [], skipped: [], questions, columns };
  const dateOrder = choices.dateOrder ?? (typeof order === 'string' ? order : 'dmy');
  return { ...collect(parts, dateOrder, personName, context), questions, columns, personName };
}
