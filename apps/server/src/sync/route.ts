import { ApiError } from '@asthma-diary/core/api/errors';
import { SYNC_PROTOCOL, syncApi } from '@asthma-diary/core/api/sync';
import { runDueChecks } from '../files/checks';
import { JsonText, route } from '../http/route';
import { preparePush } from './push';

interface Outcome {
  /** Null if the account is gone. */
  recognised: boolean | null;
  storage_full: boolean;
  records: string;
  reached: number;
  head: number;
  head_token: string;
}

export const syncRoute = route(
  syncApi,
  async ({ body: { protocol, cursor, records }, caller, db, settings, files, request }) => {
    if (protocol !== SYNC_PROTOCOL)
      throw new ApiError('unsupportedProtocol', `This server speaks sync protocol ${SYNC_PROTOCOL}.`);
    const { refused, liveIndexes, upserts, removals, longest } = preparePush(records);
    const [outcome] = await db.query<Outcome>(
      `SELECT recognised, storage_full, records, reached::float8, head::float8, head_token
     FROM sync($1, $2, $3, $4, $5::text::jsonb, $6::text::jsonb, $7, $8, $9)`,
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
    // Postgres has written the page as JSON already.
    return new JsonText(
      `{"outcome":"synced","refused":${JSON.stringify(refused)},"cursor":${JSON.stringify(next)},"records":[${outcome.records}]}`,
    );
  },
);
