/** Left out, since people type them in many ways and they tell no products apart. */
const UNITS = new Set(['ug', 'mcg', 'mg', 'microgram', 'mikrogramm']);

/**
 * A name or query as the words that are compared, on the phone and on the server: without case and accents,
 * with "ä", "ae" and "a" alike, and with "4,5" and "4.5" alike.
 */
export function searchWords(text: string): string[] {
  const folded = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\u03bc/g, 'u')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/,/g, '.');
  return (folded.match(/[a-z]+|\d+(\.\d+)?/g) ?? []).filter((word) => !UNITS.has(word));
}
