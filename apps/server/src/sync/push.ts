/** Gives each pushed record its own verdict, so that one bad record never blocks the rest. */
import { envelopeSchema, type RefusalReason, SYNC_LIMITS } from '@asthma-diary/core/api/sync';
import { type Envelope, type RawBody, replaces } from '@asthma-diary/core/records/envelope';
import { definitionOf } from '@asthma-diary/core/records/registry';
import { z } from 'zod';
import { type Column, recordTables } from './tables';

// Compiled, because an upload is checked record by record.
const envelopes = z.compile(envelopeSchema);
const knownKinds = new Map(
  recordTables.map(({ kind, columns }) => [
    kind as string,
    {
      bodies: z.compile(definitionOf(kind).schema),
      columns,
      fields: new Set(columns.map(({ field }) => field)),
    },
  ]),
);

const nestsDeeperThan = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    (Array.isArray(value) ? value : Object.values(value)).some((inner) =>
      nestsDeeperThan(inner, levels - 1),
    ));

/** Postgres splits a push at these, several times quicker than it would read JSON. */
export const SEPARATOR = { kinds: '\x1d', rows: '\x1e' };

/** How JSON writes a separator, and a NUL or half a surrogate pair, neither of which Postgres can store as text. */
const UNSTORABLE = /\\u(001[de]|0000|d[89a-f])/;

/** As a field of a row literal, which Postgres reads about as quickly as COPY. Nothing at all is NULL. */
const quoted = (text: string): string => `"${text.replace(/["\\]/g, '$&$&')}"`;

/** A valid body's part of a row literal, and its length as JSON. What fits no column goes into `extra`, as it is. */
function cellsOf(body: RawBody, columns: Column[], fields: Set<string>): { cells: string; length: number } {
  const extra = Object.keys(body).filter((field) => !fields.has(field));
  let cells = '';
  let length = 1;
  for (const { field, isWord } of columns) {
    const value = body[field];
    cells += ',';
    if (value === undefined) continue;
    const isPlain = isWord || typeof value === 'number' || typeof value === 'boolean';
    const json = isPlain ? String(value) : JSON.stringify(value);
    if (!isPlain && UNSTORABLE.test(json)) {
      extra.push(field);
      continue;
    }
    cells += isPlain ? json : quoted(typeof value === 'string' ? value : json);
    length += field.length + json.length + (isWord ? '"":"",' : '"":,').length;
  }
  if (extra.length === 0) return { cells: `${cells},`, length };
  const json = JSON.stringify(Object.fromEntries(extra.map((field) => [field, body[field]])));
  return { cells: `${cells},${quoted(json)}`, length: length + json.length - 1 };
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
  if (!known.bodies.validate(body))
    return JSON.stringify(body).length > SYNC_LIMITS.recordLength ? 'tooLarge' : 'invalid';
  const { cells, length } = cellsOf(body, known.columns, known.fields);
  if (length > SYNC_LIMITS.recordLength) return 'tooLarge';
  return { kind, id, personId, version, body, row: `(,${id},,${personId},${version}${cells})`, length };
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
    upserts:
      winners.size > removals.length
        ? Object.entries(upserts)
            .flatMap(([kind, rows]) => [kind, rows.join(SEPARATOR.rows)])
            .join(SEPARATOR.kinds)
        : null,
    removals: removals.length > 0 ? JSON.stringify(removals) : null,
  };
}
