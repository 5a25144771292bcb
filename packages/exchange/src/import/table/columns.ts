/** Guesses what each column holds, from its heading and from what stands in it. */
import { measures, readingTypes } from '@asthma-diary/core/readings/measures';
import { parseDecimal } from '@asthma-diary/core/readings/typedValue';
import { median } from 'd3-array';
import { readDate, readTime } from '../times';
import { contentOfCell, isQuantity, plainNumber, splitNumber, unitNamed, unitsOf } from '../values';
import { type Meaning, meaningOf, measureNamed, plainWords, relieverNamed } from './headings';
import type { Table } from './sheet';

export interface Column extends Meaning {
  /** The heading, or the column's letter. Columns of several sheets that share it are chosen for together. */
  name: string;
  index: number;
  /** Some of its cells, from all over the table. */
  samples: string[];
}

const SAMPLES = 200;

const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

function samplesOf({ rows }: Table, index: number): string[] {
  const filled = rows.map(({ cells }) => contentOfCell(cells[index])).filter(Boolean);
  const step = Math.ceil(filled.length / SAMPLES);
  return filled.filter((_, row) => row % step === 0);
}

const mostly = (samples: string[], fits: (cell: string) => unknown) =>
  samples.length > 0 && samples.filter(fits).length * 2 >= samples.length;

/** Of the numbers that bring no unit of their own. */
export const typicalNumber = (samples: string[]): number | undefined =>
  median(
    samples,
    (cell) => parseDecimal(plainNumber(cell).replace(/(\d)[ \u00a0\u202f'’](?=\d{3})/, '$1')) || undefined,
  );

const isClock = (cell: string) => /[:a-z]/i.test(cell) && readTime(cell);
const isRelieverWord = (cell: string) => cell.length < 25 && !/\d/.test(cell) && relieverNamed(cell);

const looksLikePeakFlow = (samples: string[], lowest: number): boolean =>
  mostly(samples, (cell) => {
    const number = parseDecimal(splitNumber(cell).digits) ?? 0;
    return number >= lowest && number <= measures.pef.max;
  });

function guess(heading: string, samples: string[], hasHeadings: boolean): Meaning {
  const { unnamed, ...named } = meaningOf(heading) ?? { role: undefined };
  const { role } = named;
  const holdsDates = mostly(samples, (cell) =>
    readDate(cell, { numbers: role === 'time' || role === 'day' }),
  );
  if (holdsDates && (!role || unnamed || role === 'time' || role === 'day')) return { role: 'date' };
  if ((!role || unnamed || role === 'puffs' || role === 'type') && mostly(samples, isRelieverWord))
    return { role: 'reliever' };
  if ((!role || unnamed || role === 'date') && !holdsDates && mostly(samples, isClock))
    return { role: 'time', part: named.role && named.part };
  if (named.role && !unnamed) return named;
  if (named.role)
    return named.unit || looksLikePeakFlow(samples, measures.pef.childMin) ? named : { role: 'ignore' };
  if (hasHeadings || mostly(samples, measureNamed)) return { role: 'ignore' };
  // Without a heading, only values that can be nothing else are taken for peak flow.
  if (looksLikePeakFlow(samples, 200)) return { role: 'pef' };
  return { role: mostly(samples, (cell) => /[a-z]{4}/i.test(cell)) ? 'note' : 'ignore' };
}

/** Weight has none by itself: 160 may be kilograms or pounds. */
export function unitByMagnitude({ role, samples }: Pick<Column, 'role' | 'samples'>): string | undefined {
  const typical = typicalNumber(samples);
  if (role === 'pef' && typical !== undefined && typical < 15) return 'L/s';
  if (role === 'fev1' && typical !== undefined && typical > 100) return 'mL';
  return isQuantity(role) && role !== 'weight' ? unitsOf(role)[0] : undefined;
}

/**
 * In "Time, PEF, Time, PEF" each value has a time of its own: the one before it, or the one after it if the
 * table begins with a value.
 */
export function ownTimeOf(value: Column, columns: Column[]): Column | undefined {
  const clocks = columns.filter(
    ({ role, part, samples }) => role === 'time' && !part && mostly(samples, (cell) => /\d/.test(cell)),
  );
  if (clocks.length < 2) return undefined;
  const first = columns.find(({ role }) => role === 'time' || isQuantity(role));
  return first?.role === 'time'
    ? clocks.findLast(({ index }) => index < value.index)
    : clocks.find(({ index }) => index > value.index);
}

const MAX_TYPE_LENGTH = 60;

/** Where no heading names a measure, a column's cells may: then each row holds one value, whatever the headings say. */
function findTypesByContent(columns: Column[]): void {
  if (
    columns.some(
      ({ name, role, part, reliever }) => measureNamed(name) || (role === 'pef' && (part ?? reliever)),
    )
  )
    return;
  const open = columns.filter(({ role }) =>
    ['ignore', 'pef', 'reliever', 'type', 'value', 'person'].includes(role),
  );
  // A remark that mentions a spray, or now and then a measure, does not make its column one of types.
  const namesReading = (cell: string) =>
    cell.length < MAX_TYPE_LENGTH && readingTypes.some((type) => type === measureNamed(cell)?.role);
  const fullest = Math.max(0, ...open.map(({ samples }) => samples.length));
  const type = open.find(({ samples }) => samples.length * 2 > fullest && samples.some(namesReading));
  const numbers = open.filter(({ samples }) => mostly(samples, (cell) => splitNumber(cell).digits));
  const value =
    open.find(({ role }) => role === 'value') ??
    numbers.find(({ index }) => type && index > type.index) ??
    numbers[0];
  if (!type || !value) return;
  const isUnit = (cell: string) => readingTypes.some((measure) => unitNamed(measure, cell));
  for (const column of open) {
    if (column === type || column === value) column.role = column === type ? 'type' : 'value';
    else if (column.role === 'ignore' && column.samples.some(isUnit)) column.role = 'unit';
    else if (column.role !== 'reliever' && column.role !== 'person') column.role = 'ignore';
  }
}

const DATE_PARTS = ['year', 'month', 'day'];

/** Settles what depends on the other columns. */
function reconcile(columns: Column[]): void {
  const all = (role: string) => columns.filter((column) => column.role === role);
  const ignore = (unwanted: Column[]) => {
    for (const column of unwanted) column.role = 'ignore';
  };

  // A named date beats one that was found by its content, such as a data frame's index.
  const dates = all('date').sort((a, b) => Number(!meaningOf(a.name)) - Number(!meaningOf(b.name)));
  ignore(dates.slice(1));
  if (dates.length > 0 || DATE_PARTS.some((part) => all(part).length === 0)) ignore(DATE_PARTS.flatMap(all));

  if (all('type').length === 0 || all('value').length === 0) {
    ignore(['type', 'blows', 'detail', 'source'].flatMap(all));
    for (const column of all('value'))
      column.role = looksLikePeakFlow(column.samples, 150) ? 'pef' : 'ignore';
  }

  // "Best" beside the blows repeats one of them.
  const isSummary = ({ name }: Column) => /\b(best|max|highest|hoechst)/.test(plainWords(name));
  for (const column of [...all('pef'), ...all('fev1')].filter(isSummary)) {
    const { role, part, reliever } = column;
    if (all(role).some((other) => !isSummary(other) && other.part === part && other.reliever === reliever))
      column.role = 'ignore';
  }

  // openScale names no unit, and always exports kilograms.
  if (columns.some(({ name }) => /^(caliper ?_?1|visceral_?fat)$/i.test(name)))
    for (const column of all('weight')) column.unit ??= 'kg';
}

export function guessColumns(table: Table): Column[] {
  const hasHeadings = table.headings.some(Boolean);
  const columns = table.headings.map((heading, index): Column => {
    const samples = samplesOf(table, index);
    const isUnique = heading && table.headings.indexOf(heading) === index;
    const name = isUnique ? heading : heading ? `${heading} (${letterOf(index)})` : letterOf(index);
    return { ...guess(heading, samples, hasHeadings), name, index, samples };
  });
  findTypesByContent(columns);
  reconcile(columns);
  return columns;
}
