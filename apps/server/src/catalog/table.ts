import { CsvError, parse } from 'csv-parse/sync';

/** Something wrong with a list, in words for whoever runs the import. */
export class ListError extends Error {}

interface TableLayout<Column extends string> {
  /** What to call the file in a message. */
  name: string;
  columns: readonly Column[];
  /** Read as empty where the header lacks them. */
  optional?: readonly Column[];
  quoted: boolean;
}

function decode(bytes: Uint8Array, name: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ListError(`${name} is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
}

/** Columns are found by name, in any order and case. Titles above the header and empty rows are passed over. */
export function readTable<Column extends string>(
  bytes: Uint8Array,
  { name, columns, optional = [], quoted }: TableLayout<Column>,
): Record<Column, string>[] {
  const text = decode(bytes, name);
  const required = columns.filter((column) => !optional.includes(column));
  const header = new RegExp(`^${required.map((column) => `(?=.*\\b${column}\\b)`).join('')}.*`, 'im').exec(
    text,
  );
  if (!header) throw new ListError(`${name} has no header row with the columns ${required.join(', ')}.`);

  try {
    const [names = [], ...rows] = parse(text.slice(header.index), {
      delimiter: /[|;,\t]/.exec(header[0])?.[0],
      record_delimiter: ['\r\n', '\n', '\r'],
      quote: quoted,
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
    const places = columns.map((column) =>
      names.findIndex((each) => each.toLowerCase() === column.toLowerCase()),
    );
    return rows.map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[places[index] ?? -1] ?? ''])),
    ) as Record<Column, string>[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ListError(`${name} cannot be read. Counting from its header: ${error.message}`);
  }
}
