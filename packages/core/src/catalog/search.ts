/** Offline search by brand or substance. Letters may be mistyped; numbers never, since they are strengths. */
import MiniSearch from 'minisearch';
import { languages, messagesIn } from '../wording/messages';
import type { Wording } from '../wording/wording';
import { type BundledRow, bundledRows, productOf } from './bundled';
import type { CatalogProduct } from './product';
import { searchWords } from './searchWords';

/** Shorter words are one typo away from too much. */
const SHORTEST_FORGIVEN = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;

const isNumber = (word: string): boolean => /^\d/.test(word);

function typosAllowedIn(word: string): number {
  if (isNumber(word) || word.length < SHORTEST_FORGIVEN) return 0;
  return word.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
}

/** MiniSearch forgives typos only in whole terms, so a word's beginnings are terms too. */
function beginningsOf(word: string): string[] {
  if (isNumber(word)) return [];
  return [...word].map((_, index) => word.slice(0, index + 1)).slice(SHORTEST_FORGIVEN - 1);
}

function documentOf(row: BundledRow, id: number) {
  const substanceNames = languages.map((language) => messagesIn(language).catalog.substance);
  const substances = row.substances.flatMap((substance) => substanceNames.map((names) => names[substance]));
  const name = `${row.name} ${row.strength}`;
  const substance = substances.join(' ');
  return {
    id,
    name,
    substance,
    beginnings: searchWords(`${name} ${substance}`).flatMap(beginningsOf).join(' '),
  };
}

let index: MiniSearch | undefined;

function buildIndex(): MiniSearch {
  const built = new MiniSearch({
    fields: ['name', 'substance', 'beginnings'],
    tokenize: searchWords,
    searchOptions: { combineWith: 'AND', prefix: true },
  });
  built.addAll(bundledRows.map(documentOf));
  return built;
}

function matchingRows(query: string): BundledRow[] {
  index ??= buildIndex();
  const exact = index.search(query, { fields: ['name', 'substance'] });
  if (exact.length === 0) {
    return index.search(query, { fuzzy: typosAllowedIn }).flatMap(({ id }) => bundledRows[id] ?? []);
  }
  // The table's own order keeps a brand's strengths together and rising, which a score would not.
  const [firstWord = ''] = searchWords(query);
  const rankOf = (row: BundledRow) => (searchWords(row.name)[0]?.startsWith(firstWord) ? 0 : 1);
  const ids = new Set(exact.map(({ id }) => id));
  return bundledRows.filter((_, id) => ids.has(id)).sort((a, b) => rankOf(a) - rankOf(b));
}

/** Best first. */
export const searchBundled = (query: string, wording: Wording): CatalogProduct[] =>
  matchingRows(query).map((row) => productOf(row, wording));
