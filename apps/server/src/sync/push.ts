/** Gives each pushed record its own verdict, so that one bad record never blocks the rest. */
import { envelopeSchema, type RefusalReason, SYNC_LIMITS } from '@asthma-diary/core/api/sync';
import { type Envelope, isKnownKind, replaces } from '@asthma-diary/core/records/envelope';
import { definitionOf, type Kind } from '@asthma-diary/core/records/registry';

const nestsDeeperThan = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, levels - 1)));

/** How JSON writes a NUL or half a surrogate pair, neither of which Postgres can store as text. */
const UNSTORABLE = /\\u(0000|d[89a-f])/;

function reasonToRefuse(record: unknown): RefusalReason | undefined {
  if (!envelopeSchema.safeParse(record).success) return 'invalid';
  const { kind, body } = record as Envelope;
  if (body === null) return undefined;
  if (!isKnownKind(kind)) return 'unknownKind';
  if (nestsDeeperThan(body, SYNC_LIMITS.nesting) || JSON.stringify(body).length > SYNC_LIMITS.recordLength)
    return 'tooLarge';
  return definitionOf(kind).schema.safeParse(body).success ? undefined : 'invalid';
}

/** The shape that `upsert_records` reads. Nothing is dropped or mended: what fits no column goes into `extra`. */
function rowOf({ kind, id, personId, version, body }: Envelope): Record<string, unknown> {
  const { shape } = definitionOf(kind as Kind).schema;
  const row: Record<string, unknown> = { _id: id, _person: personId, _version: version };
  const extra: [string, unknown][] = [];
  for (const field in body) {
    const value = body[field];
    if (Object.hasOwn(shape, field) && (typeof value === 'number' || !UNSTORABLE.test(JSON.stringify(value))))
      row[field] = value;
    else extra.push([field, value]);
  }
  if (extra.length > 0) row._extra = JSON.stringify(Object.fromEntries(extra));
  return row;
}

export function preparePush(records: unknown[]) {
  const refused: { index: number; reason: RefusalReason }[] = [];
  const winners = new Map<string, Envelope>();
  const liveIndexes: number[] = [];
  for (const [index, record] of records.entries()) {
    const reason = reasonToRefuse(record);
    if (reason) {
      refused.push({ index, reason });
      continue;
    }
    const envelope = record as Envelope;
    if (replaces(envelope, winners.get(envelope.id))) winners.set(envelope.id, envelope);
    if (envelope.body) liveIndexes.push(index);
  }

  const upserts: Record<string, unknown[]> = {};
  const removals: Omit<Envelope, 'body'>[] = [];
  for (const envelope of winners.values()) {
    const { kind, id, personId, version, body } = envelope;
    if (body === null) removals.push({ kind, id, personId, version });
    else if (upserts[kind]) upserts[kind].push(rowOf(envelope));
    else upserts[kind] = [rowOf(envelope)];
  }
  return {
    refused,
    liveIndexes,
    upserts: winners.size > removals.length ? JSON.stringify(upserts) : null,
    removals: removals.length > 0 ? JSON.stringify(removals) : null,
  };
}
