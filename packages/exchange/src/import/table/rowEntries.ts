/** The entries of one row. A value that cannot be taken does not cost the row its others. */
import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import { isChildOn } from '@asthma-diary/core/people/person';
import { isBlown } from '@asthma-diary/core/readings/reading';
import { MAX_NOTE_LENGTH } from '@asthma-diary/core/records/fields';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { isFuture, type Moment } from '@asthma-diary/core/time/moment';
import { sort } from 'd3-array';
import { textFromCell } from '../../export/cells';
import { entryOf, setOfBlows } from '../entries';
import { type Fault, type ImportContext, isFault } from '../outcome';
import { isQuantity, type Quantity, rangeFault, readValue, splitBlows, unitNamed } from '../values';
import { isSymptom, readAnswer } from './answers';
import { type Column, ownTimeOf } from './columns';
import { offeredRoles, type Role, relieverNamed } from './headings';
import { cellIn, momentOfRow, type Row } from './rowTime';
import { readTypedRow, type ValueCell } from './typedRow';

type When = Pick<ValueCell, 'part' | 'time'>;

const keyOf = ({ part, time }: When) => `${part} ${time?.index}`;

export function rowReader(columns: Column[], { now, person }: ImportContext) {
  const having = (fits: (role: Role) => boolean) => columns.filter(({ role }) => fits(role));
  const timeColumns = having((role) => role === 'time');
  const noteColumns = having((role) => role === 'note');
  // The row's note goes with its first entry, which must not depend on the order of the columns.
  const valueColumns = sort(
    having((role) => isQuantity(role) || isSymptom(role)),
    ({ role }) => (offeredRoles as readonly Role[]).indexOf(role),
    ({ part }) => part === 'evening',
    ({ reliever }) => reliever === 'after',
  ).map((column) => ({ ...column, time: ownTimeOf(column, columns) }));
  const bareWeightUnit = having((role) => role === 'value')[0]?.unit;
  const isOurOwn = having((role) => role === 'offset').length > 0;

  function valueCells(row: Row): ValueCell[] {
    return valueColumns.flatMap((column) => {
      const { role, part, reliever, time } = column;
      const text = cellIn(row.cells, column);
      if (!text) return [];
      const rowsUnit = isQuantity(role) && row.text('unit') && unitNamed(role, row.text('unit'));
      return { role, part, reliever, time, text, unit: rowsUnit || column.unit };
    });
  }

  /** In our own CSV, a note such as "?" was typed as one. */
  function noteOf({ cells }: Row): string {
    const notes = noteColumns.map((column) => (isOurOwn || cellIn(cells, column)) && cells[column.index]);
    return textFromCell(notes.filter(Boolean).join('\n'));
  }

  return (row: Row, date: LocalDate): { entries: ImportedEntry[]; faults: Fault[] } => {
    const faults: Fault[] = [];
    /** Cells with the same key make one entry. */
    const entries = new Map<string, ImportedEntry>();
    const moments = new Map<string, Moment | undefined>();

    function accepted<T>(read: T | Fault): T | undefined {
      if (!isFault(read)) return read;
      if (!faults.some(({ reason, text }) => reason === read.reason && text === read.text)) faults.push(read);
      return undefined;
    }

    function momentOf(when: When): Moment | undefined {
      const key = keyOf(when);
      if (!moments.has(key)) {
        const read = momentOfRow(row, date, when.time ? [when.time] : timeColumns, when.part);
        const isAhead = !isFault(read) && isFuture(read, now);
        moments.set(key, accepted<Moment>(isAhead ? { reason: 'future', text: row.dateText } : read));
      }
      return moments.get(key);
    }

    function numberIn(quantity: Quantity, text: string, unit?: string): number | undefined {
      const value = accepted(readValue(quantity, text, unit));
      // No puffs is no dose, and scales write 0 for what they did not measure.
      if (value === undefined || (value === 0 && (quantity === 'puffs' || quantity === 'weight'))) return;
      return accepted(rangeFault(quantity, value, text, isChildOn(person, date)) ?? value);
    }

    function addValue(quantity: Quantity, cell: ValueCell): void {
      const { text, unit, reliever } = cell;
      const blown = quantity !== 'puffs' && isBlown(quantity);
      const values = (blown ? splitBlows(text) : [text]).flatMap(
        (each) => numberIn(quantity, each, unit) ?? [],
      );
      const moment = values.length > 0 && momentOf(cell);
      if (!moment) return;
      const entry = entryOf(quantity, values[0] ?? 0, moment);
      if (blown && entry.kind === 'reading') {
        const timing = reliever ?? relieverNamed(row.text('reliever'));
        const key = `${quantity} ${keyOf(cell)} ${timing}`;
        const held = entries.get(key);
        const earlier = held?.kind === 'reading' ? (held.blows ?? [held.value]) : [];
        entries.set(key, { ...entry, ...setOfBlows([...earlier, ...values]), reliever: timing });
      } else entries.set(`cell ${entries.size}`, entry);
    }

    function addAnswer(cell: ValueCell): void {
      const answer = accepted(readAnswer(cell.role, cell.text));
      const moment = answer && momentOf(cell);
      const key = `symptoms ${keyOf(cell)}`;
      if (moment) entries.set(key, { ...entries.get(key), ...answer, ...moment, kind: 'symptoms' });
    }

    const cells = valueCells(row);
    const typedAt = row.text('type') ? momentOf({}) : undefined;
    const typed = typedAt && accepted<ImportedEntry | ValueCell>(readTypedRow(row, typedAt, bareWeightUnit));
    if (typed && 'kind' in typed) entries.set(`${typed.kind} ${keyOf({})}`, typed);
    else if (typed) cells.unshift(typed);
    for (const cell of cells) {
      // A column of units speaks for a lone column of values. If it does not fit, the value is something else.
      const unit = valueColumns.length === 1 && !row.text('type') && row.text('unit');
      if (!isQuantity(cell.role)) addAnswer(cell);
      else if (unit && !unitNamed(cell.role, unit)) accepted({ reason: 'unknownUnit', text: unit });
      else addValue(cell.role, cell);
    }

    const note = noteOf(row);
    const found = [...entries.values()];
    const [first] = found;
    if (first && note) {
      first.note = note.slice(0, MAX_NOTE_LENGTH).replace(/[\ud800-\udbff]$/, '');
      if (first.note !== note) faults.push({ reason: 'noteCut', text: String(MAX_NOTE_LENGTH) });
    }
    if (first?.kind === 'reading' && row.text('source') === 'simulated') first.source = 'simulated';
    if (!first && faults.length === 0 && (note || cells.length === 0))
      faults.push({ reason: 'noValue', text: '' });
    return { entries: found, faults };
  };
}
