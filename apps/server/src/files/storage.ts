import type { Readable } from 'node:stream';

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
}
