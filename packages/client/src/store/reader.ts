/** Reads go through an index and touch only the rows that they return, however long the diary is. */
import type { Envelope } from '@asthma-diary/core/records/envelope';
import type { DiaryRecord, Kind } from '@asthma-diary/core/records/registry';
import { DAY, type DateRange, startOfDate } from '@asthma-diary/core/time/dates';
import type { Sql, SqlValue } from './database';
import { selectEnvelopes } from './envelopes';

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
}

const recordOf = <K extends Kind>({ kind, id, personId, body }: Envelope) =>
  Object.assign(body as object, { kind, id, personId }) as DiaryRecord<K>;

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

export const readerOn = (sql: Sql): Reader => ({
  async get<K extends Kind>(kind: K, id: string) {
    const [found] = await selectEnvelopes(sql, 'id = ? AND kind = ? AND body IS NOT NULL', [id, kind]);
    return found && recordOf<K>(found);
  },

  async list<K extends Kind>(kind: K, selection: Selection = {}) {
    const conditions = conditionsOf(kind, selection);
    // Asking for an order would lead SQLite to the index on time, and through all of a medicine's doses.
    const order = selection.due ? '' : 'ORDER BY time DESC, rowid DESC';
    const newestFirst = await selectEnvelopes(
      sql,
      `${conditions.map(([condition]) => condition).join(' AND ')} ${order} LIMIT ?`,
      [...conditions.flatMap(([, ...params]) => params), selection.newest ?? -1],
    );
    return newestFirst.reverse().map((envelope) => recordOf<K>(envelope));
  },

  async note<T>(key: string) {
    const [row] = await sql<{ value: string }>('SELECT value FROM notes WHERE key = ?', [key]);
    return row && (JSON.parse(row.value) as T);
  },
});
