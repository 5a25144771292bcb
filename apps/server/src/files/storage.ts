import type { Readable } from 'node:stream';

/** A set of names that only grows, shared by all instances and untouched by a restore of the database. */
export interface Ledger {
  /** Durably. */
  add(name: string): Promise<void>;
  has(name: string): Promise<boolean>;
  list(): Promise<string[]>;
}

/** Where encrypted files lie. Both ids are UUIDs that the server has checked, so no caller shapes a path. */
export interface Storage {
  /** Takes a finished local file. It appears whole or not at all, and durably. */
  put(userId: string, id: string, path: string): Promise<void>;
  /** Undefined if there is no such file. */
  get(userId: string, id: string): Promise<Readable | undefined>;
  list(userId: string): Promise<{ id: string; size: number }[]>;
  /** Succeeds also if there is no such file. */
  remove(userId: string, id: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
  deletedAccounts: Ledger;
}
