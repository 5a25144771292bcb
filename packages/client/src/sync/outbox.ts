/** The records that the server does not have yet. A refused one stays among them, and is passed over. */
import { type RefusalReason, SYNC_LIMITS } from '@asthma-diary/core/api/sync';
import type { Envelope } from '@asthma-diary/core/records/envelope';
import type { Sql } from '../store/database';
import { selectEnvelopes } from '../store/envelopes';
import type { Store } from '../store/store';

/** Characters of JSON: well under the request limit even at three bytes each, and bearable on a slow network. */
const PUSH_LENGTH = 1024 * 1024;

export const nextPush = (sql: Sql): Promise<Envelope[]> =>
  selectEnvelopes(
    sql,
    `id IN (SELECT id FROM (
       SELECT id, total(size) OVER (ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS before
       FROM (SELECT id, length(body) AS size FROM records WHERE dirty = 1 AND refusal IS NULL LIMIT ?)
     ) WHERE before < ?)`,
    [SYNC_LIMITS.recordsPerPush, PUSH_LENGTH],
  );

/** Only a record that is unchanged since it was sent takes its verdict. */
export async function applyVerdicts(
  sql: Sql,
  sent: Envelope[],
  refused: { index: number; reason: RefusalReason }[],
): Promise<void> {
  const reasons = new Map(refused.map(({ index, reason }) => [index, reason]));
  const verdicts = sent.map(({ id, version }, index) => [id, version, reasons.get(index) ?? null]);
  await sql(
    `UPDATE records SET refusal = verdict.value ->> 2, dirty = verdict.value ->> 2 IS NOT NULL
     FROM json_each(?) AS verdict WHERE records.id = verdict.value ->> 0 AND records.version = verdict.value ->> 1`,
    [JSON.stringify(verdicts)],
  );
}

export interface OutboxCounts {
  unsent: number;
  refused: number;
}

export async function countOutbox(store: Store): Promise<OutboxCounts> {
  const [counts] = await store.query<OutboxCounts>(
    'SELECT count(*) - count(refusal) AS unsent, count(refusal) AS refused FROM records WHERE dirty = 1',
    [],
  );
  return counts ?? { unsent: 0, refused: 0 };
}

const REFUSALS_LISTED = 100;

export const listRefused = (store: Store) =>
  store.query<{ kind: string; id: string; reason: RefusalReason }>(
    'SELECT kind, id, refusal AS reason FROM records WHERE dirty = 1 AND refusal IS NOT NULL ORDER BY time DESC LIMIT ?',
    [REFUSALS_LISTED],
  );

export const retryRefused = (store: Store): Promise<unknown> =>
  store.transact(({ sql }) =>
    sql('UPDATE records SET refusal = NULL WHERE dirty = 1 AND refusal IS NOT NULL', []),
  );
