/** Reads go through an index and touch only the rows that they return, however long the diary is. */

import type { DiaryRecord, Kind } from '@asthma-diary/core/records/registry';
import { DAY, type DateRange, startOfDate } from '@asthma-diary/core/time/dates';
import { batchReads, type ReadJson } from './batch';
import type { Sql, SqlValue } from './database';

export interface Selection {
  personId?: string;
  parentId?: string;
  /** Days as they were where each entry was made. An open end is unbounded. */
  range?: Partial<DateRange>;
  /** With `parentId`: the scheduled doses of these days, whenever they were taken. In no particular order. */
  due?: DateRange;
  /** Fields of the body that must have these values. */
  where?: Record<string, string | number>;
  /** Only this many, the newest. */
  newest?: number;
}

export interface Reader {
  get<K extends Kind>(kind: K, id: string): Promise<DiaryRecord<K> | undefined>;
  /** Oldest first by wall time. Kinds without a time come in no particular order. */
  list<K extends Kind>(kind: K, selection?: Selection): Promise<DiaryRecord<K>[]>;
  /** Something that this device remembers about this diary. Notes are not synced. */
  note<T>(key: string): Promise<T | undefined>;
  json: ReadJson;
}

/** A row as its record's JSON. */
const RECORD = `json_set(body, '$.kind', kind, '$.id', id, '$.personId', person_id)`;

function conditionsOf(kind: Kind, { personId, parentId, range, due, where = {} }: Selection) {
  const conditions: [string, ...SqlValue[]][] = [['body IS NOT NULL AND kind = ?', kind]];
  if (personId) conditions.push(['person_id = ?', personId]);
  if (parentId) conditions.push(['parent_id = ?', parentId]);
  if (range?.from) conditions.push(['time >= ?', startOfDate(range.from)]);
  if (range?.to) conditions.push(['time < ?', startOfDate(range.to) + DAY]);
  if (due) conditions.push(["body ->> 'dueDate' BETWEEN ? AND ?", due.from, due.to]);
  for (const [field, value] of Object.entries(where)) conditions.push(['body ->> ? = ?', field, value]);
  return conditions;
}

export function readerOn(sql: Sql): Reader {
  const json = batchReads(sql);
  return {
    json,
    get: (kind, id) =>
      json(`SELECT ${RECORD} FROM records WHERE id = ? AND kind = ? AND body IS NOT NULL`, [id, kind]),

    async list<K extends Kind>(kind: K, selection: Selection = {}) {
      const conditions = conditionsOf(kind, selection);
      // Asking for an order would lead SQLite to the index on time, and through all of a medicine's doses.
      const order = selection.due ? '' : 'ORDER BY time DESC, rowid DESC';
      const records = await json<DiaryRecord<K>[]>(
        `SELECT '[' || group_concat(record, ',' ORDER BY time, position) || ']' FROM (
           SELECT ${RECORD} AS record, time, rowid AS position FROM records
           WHERE ${conditions.map(([condition]) => condition).join(' AND ')} ${order} LIMIT ?)`,
        [...conditions.flatMap(([, ...params]) => params), selection.newest ?? -1],
      );
      return records ?? [];
    },

    note: (key) => json('SELECT value FROM notes WHERE key = ?', [key]),
  };
}
