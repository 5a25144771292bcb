import { catalogApi } from '@asthma-diary/core/api/catalog';
import type { CatalogProduct } from '@asthma-diary/core/catalog/product';
import { searchWords } from '@asthma-diary/core/catalog/searchWords';
import type { Database } from '../db/database';
import { route } from '../http/route';
import type { OfficialList } from './lists';

const PACKS_PER_STATEMENT = 5000;
const MAX_FOUND = 30;
/** A short prefix matches thousands of packs. Only this many are sorted; more letters narrow it down. */
const MAX_CONSIDERED = 2000;

/** Replaces that country's packs, all or none. */
export async function storeList(db: Database, { country, packs }: OfficialList): Promise<void> {
  await db.transaction(async ({ query }) => {
    await query('DELETE FROM catalog WHERE country = $1', [country]);
    for (let start = 0; start < packs.length; start += PACKS_PER_STATEMENT) {
      const rows = packs
        .slice(start, start + PACKS_PER_STATEMENT)
        .map((pack) => ({ ...pack, words: searchWords(`${pack.name} ${pack.substance} ${pack.strength}`) }));
      await query(
        `INSERT INTO catalog SELECT $1, code, name, substance, strength, form, "packUnits", array_to_tsvector(words)
         FROM jsonb_to_recordset($2::text::jsonb) AS pack(code text, name text, substance text, strength text, form text, "packUnits" integer, words text[])`,
        [country, JSON.stringify(rows)],
      );
    }
    await query('ANALYZE catalog');
  });
}

const search = route(catalogApi.search, async ({ body, db }) => {
  // Words hold only letters, digits and points, so none can be read as an operator.
  const prefixes = searchWords(body.query).map((word) => `'${word}':*`);
  if (prefixes.length === 0) return { products: [] };
  const products = await db.query<CatalogProduct>(
    `SELECT name, substance, strength, form, array_remove(array_agg(DISTINCT pack_units), NULL) AS "packSizes"
     FROM (SELECT * FROM catalog WHERE words @@ $1::tsquery LIMIT ${MAX_CONSIDERED}) AS found
     GROUP BY name, substance, strength, form
     ORDER BY starts_with(lower(name), $2) DESC, length(name), name, strength LIMIT ${MAX_FOUND}`,
    [prefixes.join(' & '), searchWords(body.query)[0]],
  );
  return { products };
});

const byCode = route(catalogApi.byCode, async ({ body: code, db }) => {
  const found = await db.query<CatalogProduct>(
    'SELECT name, substance, strength, form, array_remove(ARRAY[pack_units], NULL) AS "packSizes" FROM catalog WHERE (country, code) = ($1, $2)',
    [code.country, code.code],
  );
  return { products: found.map((product) => ({ ...product, code })) };
});

export const catalogRoutes = [search, byCode];
