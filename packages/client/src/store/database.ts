/** One SQLite connection behind one queue: no statement ever runs inside someone else's transaction. */

export type SqlValue = string | number | Uint8Array | null;

/** The port that each platform fills. */
export interface SqlConnection {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, reading or writing, and returns its rows. */
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export type Sql = SqlConnection['all'];

export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** All of it is stored, or none. */
  transact<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export function queueConnection(connection: SqlConnection): Database {
  const sql: Sql = (statement, params) => connection.all(statement, params);
  let last: Promise<unknown> = Promise.resolve();

  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  return {
    read: (work) => enqueue(() => work(sql)),
    transact: (work) =>
      enqueue(async () => {
        await connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(sql);
          await connection.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite may have rolled back by itself, and then ROLLBACK fails.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => enqueue(() => connection.close()),
  };
}
