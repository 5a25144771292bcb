import { v5 } from 'uuid';
import type { Sql } from '../store/database';

const deletedAmong = async (sql: Sql, ids: string[]): Promise<Set<string>> => {
  const rows = await sql<{ id: string }>(
    'SELECT id FROM records WHERE id IN (SELECT value FROM json_each(?)) AND body IS NULL',
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
};

/**
 * A deletion is final, so what comes back needs a new id. It follows from the old one, so that bringing it
 * back twice, or on two devices, still makes one record. Only the ids that change are returned.
 */
export async function revivedIds(sql: Sql, ids: string[]): Promise<Map<string, string>> {
  const revived = new Map<string, string>();
  const current = (id: string) => revived.get(id) ?? id;
  for (let open = ids; open.length > 0; ) {
    const deleted = await deletedAmong(sql, open.map(current));
    open = open.filter((id) => deleted.has(current(id)));
    for (const id of open) revived.set(id, v5('revived', current(id)));
  }
  return revived;
}
