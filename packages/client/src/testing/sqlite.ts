import { randomUUID } from 'node:crypto';
import { openStore, type Surroundings } from '../store/store';
import { connectSqlite } from '../store/wasmSqlite';

export { connectSqlite };

export const openTestStore = (surroundings: Partial<Surroundings> = {}, connection = connectSqlite()) =>
  openStore(connection, { now: Date.now, newId: randomUUID, installationId: randomUUID(), ...surroundings });
