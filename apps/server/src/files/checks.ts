/** Removes the bytes of deleted files and abandoned uploads, working from the table `file_checks`. */
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileFacts } from '@asthma-diary/core/files/file';
import type { FastifyInstance } from 'fastify';
import { type Database, withUser } from '../db/database';
import type { Services } from '../http/route';
import { unlessMissing } from './diskStorage';

type Keeper = Pick<Services, 'db' | 'files'>;

export interface Check {
  id: string;
  fileId: string;
}

const SWEEP_MS = 10 * 60_000;
/** Well over the time that the server gives a request. */
export const UPLOAD_MINUTES = 30;

/** Undefined unless the user has a live record with this id. */
export async function factsOfFile(db: Database, userId: string, id: string): Promise<FileFacts | undefined> {
  const [facts] = await withUser(db, userId, (query) =>
    query<FileFacts>(
      'SELECT mime, size_bytes::integer AS "sizeBytes", sha256 FROM file_records WHERE id = $1',
      [id],
    ),
  );
  return facts;
}

/** The row goes last, and doing it twice does no harm. */
export async function runCheck({ db, files }: Keeper, userId: string, { id, fileId }: Check): Promise<void> {
  await rm(join(files.incomingFolder, id), { force: true });
  if (!(await factsOfFile(db, userId, fileId))) await files.storage.remove(userId, fileId);
  await withUser(db, userId, (query) => query('DELETE FROM file_checks WHERE id = $1', [id]));
}

export async function runDueChecks(keeper: Keeper, userId: string): Promise<void> {
  const due = await withUser(keeper.db, userId, (query) =>
    query<Check>('SELECT id, file_id AS "fileId" FROM file_checks WHERE due_at <= now()'),
  );
  for (const check of due) await runCheck(keeper, userId, check);
}

/** An upload's row may be settled by another instance, which cannot reach this one's folder. */
async function removeAbandonedUploads(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const file = await unlessMissing(stat(join(folder, name)));
    if (file && file.mtimeMs < Date.now() - UPLOAD_MINUTES * 60_000)
      await rm(join(folder, name), { force: true });
  }
}

/** At start and from then on: finishes what a crash or an outage of the storage left undone. */
export function keepSweeping(app: FastifyInstance, keeper: Keeper): void {
  async function sweepAll(): Promise<void> {
    await removeAbandonedUploads(keeper.files.incomingFolder);
    const users = await keeper.db.query<{ user_id: string }>(
      'SELECT DISTINCT user_id FROM file_checks WHERE due_at <= now()',
    );
    for (const { user_id } of users) await runDueChecks(keeper, user_id);
  }
  const sweep = () => sweepAll().catch((err) => app.log.error({ err }, 'removing files failed'));
  let sweeping = sweep();
  const timer = setInterval(() => (sweeping = sweeping.then(sweep)), SWEEP_MS).unref();
  // Before the database closes.
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await sweeping;
  });
}
