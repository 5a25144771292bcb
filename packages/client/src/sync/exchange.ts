/** The device's half of the sync contract in docs/sync.md. */
import { type Cursor, SYNC_PROTOCOL, syncApi } from '@asthma-diary/core/api/sync';
import type { Call } from '../account/auth';
import { keepWinners } from '../store/envelopes';
import type { Store } from '../store/store';
import { applyVerdicts, nextPush } from './outbox';

export const CURSOR_NOTE = 'sync-cursor';

/** One request. Returns whether there is more to do, and how much of a long download is done. */
async function exchange(store: Store, call: Call): Promise<{ more: boolean; downloaded?: number }> {
  const cursor = (await store.note<Cursor>(CURSOR_NOTE)) ?? null;
  const sent = await nextPush(store.query);
  const reply = await call(syncApi, { protocol: SYNC_PROTOCOL, cursor, records: sent });

  // A page, its verdicts and its cursor are stored together or not at all.
  return store.transact(async (transaction) => {
    const { sql } = transaction;
    if (reply.outcome === 'startOver') {
      await sql('UPDATE records SET dirty = 1, refusal = NULL', []);
      await sql(`UPDATE files SET upload = 'waiting'`, []);
      await transaction.setNote(CURSOR_NOTE, undefined);
      return { more: true };
    }
    const { position, commit, token } = reply.cursor;
    if (sent.length > 0) await applyVerdicts(sql, sent, reply.refused);
    await transaction.put(await keepWinners(sql, reply.records), { dirty: false });
    if (position !== cursor?.position || token !== cursor.token)
      await transaction.setNote(CURSOR_NOTE, reply.cursor);
    const waiting = await sql('SELECT 1 FROM records WHERE dirty = 1 AND refusal IS NULL LIMIT 1', []);
    return position < commit ? { more: true, downloaded: position / commit } : { more: waiting.length > 0 };
  });
}

/** Resolves when the server has everything that it will take, and this device everything that the server has. */
export async function syncFully(
  store: Store,
  call: Call,
  onDownload?: (share: number) => void,
): Promise<void> {
  for (let more = true; more; ) {
    const result = await exchange(store, call);
    if (result.downloaded !== undefined) onDownload?.(result.downloaded);
    more = result.more;
  }
}
