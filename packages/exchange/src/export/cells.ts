/** What the CSV's writer and its reader must agree on. */

/** Marks a value below the accepted range that the person said was real. */
export const CONFIRMED_LOW = 'confirmed low';

/** A spreadsheet would run it as a formula, or turn it into a number or a date. */
const WOULD_CHANGE = /^'*(\s*[=+\-@]|[\t\r]|[\d\s.,:/%-]+$)/;

export const cellFromText = (text: string): string => (WOULD_CHANGE.test(text) ? `'${text}` : text);

export const textFromCell = (cell: string): string =>
  cell.startsWith("'") && WOULD_CHANGE.test(cell) ? cell.slice(1) : cell;
