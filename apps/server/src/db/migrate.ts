import { readdirSync, readFileSync } from 'node:fs';
import { serverFolder } from '../folders';
import type { Database } from './database';

const folder = new URL('migrations/', serverFolder);
const namesIn = (url: URL) => readdirSync(url).sort();

/** Any number that no other user of the database locks. */
const MIGRATION_LOCK = 0x61737468;

/** Each folder in `migrations` is one migration. Instances that start together take turns. */
export const migrate = (db: Database): Promise<void> =>
  db.transaction(async ({ query, exec }) => {
    await query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await exec('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const applied = (await query<{ name: string }>('SELECT name FROM migrations')).map(({ name }) => name);
    const known = namesIn(folder);
    if (applied.some((name) => !known.includes(name)))
      throw new Error('The database was migrated by a newer version of the server.');
    for (const name of known.filter((migration) => !applied.includes(migration))) {
      const migration = new URL(`${name}/`, folder);
      for (const file of namesIn(migration)) await exec(readFileSync(new URL(file, migration), 'utf8'));
      await query('INSERT INTO migrations VALUES ($1)', [name]);
    }
  });
