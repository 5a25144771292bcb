import { Readable } from 'node:stream';
import { ApiError } from '@asthma-diary/core/api/errors';
import { SYNC_PROTOCOL, syncApi } from '@asthma-diary/core/api/sync';
import { range } from 'd3-array';
import type { Database } from '../db/database';
import { runDueChecks } from '../files/checks';
import { JsonText, route } from '../http/route';
import { preparePush, SEPARATOR } from './push';

interface Outcome {
  /** Null if the account is gone. */
  recognised: boolean | null;
  storage_full: boolean;
  /** Null if the page is long. */
  records: string | null;
  records_end: number;
  reached: number;
  head: number;
  head_token: string;
}

const PARTS = 4;

/** Writing JSON is most of a download's time, so several of Postgres's processes share a long page. */
function queryParts(db: Database, userId: string, seen: number, outcome: Outcome): Promise<string>[] {
  const edge = (part: number) => seen + Math.round(((outcome.records_end - seen) * part) / PARTS);
  return range(PARTS).map(async (part) => {
    const [row] = await db.query<{ text: string }>('SELECT page_part($1, $2, $3, $4) AS text', [
      userId,
      edge(part),
      edge(part + 1),
      part === PARTS - 1 ? outcome.reached : edge(part + 1),
    ]);
    return row?.text ?? '';
  });
}

/** Each part is compressed while the next arrives. If one fails, the reply breaks off, and is no JSON. */
async function* joined(opening: string, parts: Promise<string>[]): AsyncGenerator<string> {
  let before = opening;
  for await (const part of parts) {
    if (!part) continue;
    yield before;
    yield part;
    before = ',';
  }
  yield before === opening ? `${opening}]}` : ']}';
}

export const syncRoute = route(
  syncApi,
  async ({ body: { protocol, cursor, records }, caller, db, settings, files, request }) => {
    if (protocol !== SYNC_PROTOCOL)
      throw new ApiError('unsupportedProtocol', `This server speaks sync protocol ${SYNC_PROTOCOL}.`);
    const { refused, liveIndexes, upserts, removals, longest } = preparePush(records);
    const [outcome] = await db.query<Outcome>(
      `SELECT recognised, storage_full, records, records_end::float8, reached::float8, head::float8, head_token
     FROM sync($1, $2, $3, $4, jsonb_object(string_to_array($5, $10)), $6::text::jsonb, $7, $8, $9)`,
      [
        caller.userId,
        cursor?.position ?? 0,
        cursor?.commit ?? null,
        cursor?.token ?? null,
        upserts,
        removals,
        Buffer.byteLength(upserts ?? '') + (removals?.length ?? 0),
        longest,
        settings.bytesPerUser,
        SEPARATOR.kinds,
      ],
    );
    if (!outcome || outcome.recognised === null)
      throw new ApiError('tokenExpired', 'This sign-in has ended.');
    if (!outcome.recognised) return { outcome: 'startOver' as const };

    // If the storage is down, the entries are stored all the same, and a later sweep removes the files.
    if (removals)
      await runDueChecks({ db, files }, caller.userId).catch((err) =>
        request.log.error({ err }, 'removing files failed'),
      );
    if (outcome.storage_full)
      refused.push(...liveIndexes.map((index) => ({ index, reason: 'storageFull' as const })));
    const next = { position: outcome.reached, commit: outcome.head, token: outcome.head_token };
    // Postgres writes the page as JSON.
    const opening = `{"outcome":"synced","refused":${JSON.stringify(refused)},"cursor":${JSON.stringify(next)},"records":[`;
    if (outcome.records !== null) return new JsonText(`${opening}${outcome.records}]}`);
    const parts = queryParts(db, caller.userId, cursor?.position ?? 0, outcome);
    // A part may fail before its turn, or after the device has gone.
    Promise.all(parts).catch((err) => request.log.error({ err }, 'a page broke off'));
    await parts[0];
    return new JsonText(Readable.from(joined(opening, parts)));
  },
);
