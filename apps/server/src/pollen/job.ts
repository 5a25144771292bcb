/** Every hour, on one instance: fill the pollen table, then send the alerts that are due. */
import { HOUR } from '@asthma-diary/core/time/dates';
import { Cron } from 'croner';
import { deliver, readReceipts } from '../push/delivery';
import { BATCH_SIZE, createExpoSender, type Push } from '../push/sender';
import { claimAlerts } from './alerts';
import { fillPollenTable, type PollenContext } from './outlook';

export async function runPollenJob(context: PollenContext): Promise<void> {
  const { db, settings, log, now } = context;
  const claimed = await db.query(
    `INSERT INTO job_slots VALUES ('pollen', $1)
     ON CONFLICT (job) DO UPDATE SET slot = $1 WHERE job_slots.slot < $1 RETURNING job`,
    [Math.floor(now / HOUR)],
  );
  if (claimed.length === 0) return;
  await fillPollenTable(context);
  if (!settings.push) return;

  const sender = await createExpoSender(settings.push);
  await readReceipts(context, sender);
  const waiting: Push[] = [];
  for (const { id } of await db.query<{ id: string }>('SELECT DISTINCT user_id AS id FROM push_tokens')) {
    const due = await claimAlerts(context, id).catch(
      (err) => void log.warn({ err }, 'A user’s alerts failed'),
    );
    waiting.push(...(due ?? []));
    if (waiting.length >= BATCH_SIZE) await deliver(context, sender, waiting.splice(0));
  }
  await deliver(context, sender, waiting);
}

/** Runs at once too. Returns the function that stops it, and waits for a run that is under way. */
export function schedulePollenJob(context: Omit<PollenContext, 'now'>): () => Promise<void> {
  const run = () =>
    runPollenJob({ ...context, now: Date.now() }).catch((err) =>
      context.log.warn({ err }, 'The pollen job failed'),
    );
  let running = run();
  // The DWD publishes on the hour.
  const cron = new Cron('10 * * * *', { unref: true }, () => {
    running = running.then(run);
  });
  return () => {
    cron.stop();
    return running;
  };
}
