import { randomUUID } from 'node:crypto';
import sqlite from 'node-sqlite3-wasm';
import type { SqlConnection } from '../store/database';
import { openStore, type Surroundings } from '../store/store';

/** Real SQLite for Node. Without a path the database is in memory. */
export function connectSqlite(path?: string): SqlConnection {
  const database = new sqlite.Database(path);
  return {
    exec: async (sql) => database.exec(sql),
    all: async (sql, params) => database.all(sql, params) as never,
    close: async () => database.close(),
  };
}

export const openTestStore = (surroundings: Partial<Surroundings> = {}, connection = connectSqlite()) =>
  openStore(connection, { now: Date.now, newId: randomUUID, installationId: randomUUID(), ...surroundings });
