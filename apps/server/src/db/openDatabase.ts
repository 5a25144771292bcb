import { mkdirSync } from 'node:fs';
import type { Settings } from '../settings';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (!databaseUrl) return openEmbedded(dataDir);
  const db = connectPostgres(databaseUrl);
  await migrate(db).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL cannot be used: ${error.message || error.code}`);
  });
  return db;
}
