import pg from 'pg';
import type { Database, Query } from './database';

// Statements stay unnamed: named ones fail through pgbouncer before 1.21.
const queryOn =
  (client: pg.Pool | pg.PoolClient): Query =>
  async (sql, params) =>
    (await client.query(sql, params)).rows;

export function connectPostgres(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A lost connection fails its own query and is replaced. Unheard, its error event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));

  return {
    query: queryOn(pool),
    async transaction(work) {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await work({ query: queryOn(client), exec: (script) => client.query(script) });
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Closing the connection rolls back, whatever state it is in.
        client.release(true);
        throw error;
      }
    },
    flush: async () => {},
    close: () => pool.end(),
  };
}
