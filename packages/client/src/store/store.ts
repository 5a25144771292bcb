/** One diary database. When a write's promise resolves, the write is on disk. */
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { queueConnection, type Sql, type SqlConnection } from './database';
import { migrate } from './migrations';
import { type Reader, readerOn } from './reader';
import { type Stamping, type Transaction, transactionOn } from './transaction';

/** Passed in, so that tests and benchmarks control time and ids. */
export interface Surroundings extends Stamping {
  newId(): string;
}

/** Told the kinds and note keys that a committed transaction wrote. */
export type ChangeListener = (changed: ReadonlySet<string>) => void;

export interface Store extends Reader, Pick<Surroundings, 'now' | 'newId'> {
  /** Inside `work`, use only the transaction: the store itself would wait for `work` to end. */
  transact<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  save(records: DiaryRecord[]): Promise<void>;
  remove(ids: string[]): Promise<void>;
  setNote(key: string, value: unknown): Promise<void>;
  /** For reads that `list` cannot express, such as sums. */
  query: Sql;
  /** Several reads with no write between them. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

export async function openStore(connection: SqlConnection, surroundings: Surroundings): Promise<Store> {
  try {
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const database = queueConnection(connection);
  const listeners = new Set<ChangeListener>();
  const query: Sql = (statement, params) => database.read((sql) => sql(statement, params));

  const transact: Store['transact'] = async (work) => {
    const changed = new Set<string>();
    const result = await database.transact((sql) => work(transactionOn(sql, surroundings, changed)));
    if (changed.size > 0) for (const listener of listeners) listener(changed);
    return result;
  };

  return {
    ...readerOn(query),
    now: surroundings.now,
    newId: surroundings.newId,
    query,
    snapshot: database.read,
    transact,
    save: (records) => transact((transaction) => transaction.save(records)),
    remove: (ids) => transact((transaction) => transaction.remove(ids)),
    setNote: (key, value) => transact((transaction) => transaction.setNote(key, value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: database.close,
  };
}
