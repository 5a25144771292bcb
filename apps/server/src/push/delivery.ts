/** A failure is logged and its push dropped. A dead token is removed, whether its ticket or its receipt says so. */
import { range } from 'd3-array';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';
import { BATCH_SIZE, type Outcome, type Push, type Sender } from './sender';

interface Context {
  db: Database;
  log: Pick<FastifyBaseLogger, 'warn'>;
}

async function inBatches<Item>({ log }: Context, items: Item[], work: (batch: Item[]) => Promise<void>) {
  for (const start of range(0, items.length, BATCH_SIZE))
    await work(items.slice(start, start + BATCH_SIZE)).catch((err) =>
      log.warn({ err }, 'The push service failed'),
    );
}

async function settle({ db, log }: Context, token: string, outcome?: Outcome): Promise<void> {
  if (outcome?.status === 'failed') log.warn({ code: outcome.code }, 'A push was dropped');
  const ticket = outcome?.status === 'ok' ? outcome.ticket : undefined;
  if (outcome?.status === 'dead') await db.query('DELETE FROM push_tokens WHERE token = $1', [token]);
  else await db.query('UPDATE push_tokens SET ticket = $2 WHERE token = $1', [token, ticket ?? null]);
}

export const deliver = (context: Context, sender: Sender, pushes: Push[]) =>
  inBatches(context, pushes, async (batch) => {
    const outcomes = await sender.send(batch);
    for (const [index, { token }] of batch.entries()) await settle(context, token, outcomes[index]);
  });

/** Each ticket is asked about once, an hour after it was given. Expo advises waiting 15 minutes. */
export async function readReceipts(context: Context, sender: Sender): Promise<void> {
  const open = await context.db.query<{ token: string; ticket: string }>(
    'SELECT token, ticket FROM push_tokens WHERE ticket IS NOT NULL',
  );
  await inBatches(context, open, async (batch) => {
    const outcomes = await sender.receipts(batch.map(({ ticket }) => ticket));
    for (const { token, ticket } of batch) await settle(context, token, outcomes.get(ticket));
  });
}
