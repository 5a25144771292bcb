import sqlite from 'node-sqlite3-wasm';
import type { SqlConnection } from './database';

/** SQLite for Node. Without a path the database is in memory. */
export function connectSqlite(path?: string): SqlConnection {
  const database = new sqlite.Database(path);
  return {
    exec: async (sql) => database.exec(sql),
    all: async (sql, params) => database.all(sql, params) as never,
    close: async () => database.close(),
  };
}
