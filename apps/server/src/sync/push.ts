/** Gives each pushed record its own verdict, so that one bad record never blocks the rest. */
import { envelopeSchema, type RefusalReason, SYNC_LIMITS } from '@asthma-diary/core/api/sync';
import { type Envelope, replaces } from '@asthma-diary/core/records/envelope';
import { definitionOf } from '@asthma-diary/core/records/registry';
import { z } from 'zod';
import { recordTables } from './tables';

// Compiled, because an upload is checked record by record.
const envelopes = z.compile(envelopeSchema);
const knownKinds = new Map(
  recordTables.map(({ kind, columns }) => [
    kind as string,
    { bodies: z.compile(definitionOf(kind).schema), fields: columns.map(({ field }) => field) },
  ]),
);

const nestsDeeperThan = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, levels - 1)));

/** How JSON writes a NUL or half a surrogate pair, neither of which Postgres can store as text. */
const UNSTORABLE = /\\u(0000|d[89a-f])/;

/** One field of a row literal, which Postgres reads about as quickly as COPY. Nothing at all is NULL. */
function cellOf(value: unknown): string {
  if (value === undefined || value === null) return '';
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return `"${(typeof value === 'string' ? value : JSON.stringify(value)).replace(/["\\]/g, '$&$&')}"`;
}

interface Accepted extends Envelope {
  /** What `upsert_records` reads, which adds the user and the position. A deletion has none. */
  row?: string;
  length: number;
}

function judge(record: unknown): Accepted | RefusalReason {
  if (!envelopes.validate(record)) return 'invalid';
  const { kind, id, personId, version, body } = record;
  if (body === null) return { kind, id, personId, version, body, length: 0 };
  const known = knownKinds.get(kind);
  if (!known) return 'unknownKind';
  if (nestsDeeperThan(body, SYNC_LIMITS.nesting)) return 'tooLarge';
  const json = JSON.stringify(body);
  if (json.length > SYNC_LIMITS.recordLength) return 'tooLarge';
  if (!known.bodies.validate(body)) return 'invalid';

  // Nothing is dropped or mended: what fits no column goes into `extra`.
  const hasOddText = UNSTORABLE.test(json);
  const extra = Object.keys(body).filter(
    (field) => !known.fields.includes(field) || (hasOddText && UNSTORABLE.test(JSON.stringify(body[field]))),
  );
  const extraJson =
    extra.length > 0 ? JSON.stringify(Object.fromEntries(extra.map((field) => [field, body[field]]))) : null;
  const cells = known.fields.map((field) => (extra.includes(field) ? '' : cellOf(body[field])));
  return {
    kind,
    id,
    personId,
    version,
    body,
    row: `(,${id},,${personId},${version},${cells},${cellOf(extraJson)})`,
    length: json.length,
  };
}

export function preparePush(records: unknown[]) {
  const refused: { index: number; reason: RefusalReason }[] = [];
  const winners = new Map<string, Accepted>();
  const liveIndexes: number[] = [];
  for (const [index, record] of records.entries()) {
    const verdict = judge(record);
    if (typeof verdict === 'string') {
      refused.push({ index, reason: verdict });
      continue;
    }
    if (replaces(verdict, winners.get(verdict.id))) winners.set(verdict.id, verdict);
    if (verdict.row) liveIndexes.push(index);
  }

  const upserts: Record<string, unknown[]> = {};
  const removals: Omit<Envelope, 'body'>[] = [];
  let longest = 0;
  for (const { kind, id, personId, version, row, length } of winners.values()) {
    longest = Math.max(longest, length);
    if (!row) removals.push({ kind, id, personId, version });
    else if (upserts[kind]) upserts[kind].push(row);
    else upserts[kind] = [row];
  }
  return {
    refused,
    liveIndexes,
    longest,
    upserts: winners.size > removals.length ? JSON.stringify(upserts) : null,
    removals: removals.length > 0 ? JSON.stringify(removals) : null,
  };
}
