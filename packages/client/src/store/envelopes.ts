/** Rows of the records table as envelopes: the level at which saving, sync and backup meet. */
import { type Envelope, listingTimeOf, parentIdOf, replaces } from '@asthma-diary/core/records/envelope';
import type { Sql, SqlValue } from './database';

/** Bounds the size of one statement's JSON parameter. */
const ROWS_PER_STATEMENT = 2000;

/** `condition` is SQL written in our code; values go in `params`. */
export async function selectEnvelopes(sql: Sql, condition: string, params: SqlValue[]): Promise<Envelope[]> {
  const rows = await sql<Omit<Envelope, 'body'> & { body: string | null }>(
    `SELECT kind, id, person_id AS personId, version, body FROM records WHERE ${condition}`,
    params,
  );
  return rows.map((row) => ({ ...row, body: row.body === null ? null : JSON.parse(row.body) }));
}

export async function envelopesById(sql: Sql, ids: string[]): Promise<Map<string, Envelope>> {
  const found = await selectEnvelopes(sql, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
  return new Map(found.map((envelope) => [envelope.id, envelope]));
}

/** The live records that go when these do: their children and, for a person, all that is theirs. */
export function dependantsOf(sql: Sql, owners: Pick<Envelope, 'kind' | 'id'>[]): Promise<Envelope[]> {
  const ids = JSON.stringify(owners.map(({ id }) => id));
  // Only a person's deletion pays for a scan of the table.
  const column = owners.some(({ kind }) => kind === 'person')
    ? 'person_id IN owners OR parent_id'
    : 'parent_id';
  return selectEnvelopes(
    sql,
    `body IS NOT NULL AND id IN (
       WITH owners AS (SELECT value FROM json_each(?))
       SELECT id FROM records WHERE (${column} IN owners) AND id NOT IN owners)`,
    [ids],
  );
}

/** Writes them as they are. The caller has decided that they win. */
export async function putEnvelopes(sql: Sql, envelopes: Envelope[], dirty: boolean): Promise<void> {
  for (let start = 0; start < envelopes.length; start += ROWS_PER_STATEMENT) {
    const rows = envelopes.slice(start, start + ROWS_PER_STATEMENT).map((envelope) => {
      const { id, kind, personId, version, body } = envelope;
      return [
        id,
        kind,
        personId,
        parentIdOf(envelope),
        listingTimeOf(body),
        version,
        body && JSON.stringify(body),
      ];
    });
    await sql(
      `INSERT OR REPLACE INTO records (id, kind, person_id, parent_id, time, version, body, dirty)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, ?
       FROM json_each(?)`,
      [Number(dirty), JSON.stringify(rows)],
    );
  }
}

/** Those of `incoming` that beat what is stored. */
export async function keepWinners(sql: Sql, incoming: Envelope[]): Promise<Envelope[]> {
  if (incoming.length === 0) return [];
  const held = await envelopesById(
    sql,
    incoming.map(({ id }) => id),
  );
  return incoming.filter((envelope) => replaces(envelope, held.get(envelope.id)));
}
