import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { buildApp } from '../app';
import { openDatabase } from '../db/openDatabase';
import { openFiles } from '../files/openFiles';
import { serverFolder } from '../folders';
import { createMailer } from '../mail/mailer';
import { schedulePollenJob } from '../pollen/job';
import { readSettings } from '../settings';

async function serve({ apiOnly }: { apiOnly?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  const { host, port, publicUrl } = settings;
  const files = await openFiles(settings);
  const db = await openDatabase(settings);
  const app = await buildApp(
    { settings, db, files, sendMail: createMailer(settings) },
    {
      webFolder: apiOnly ? undefined : fileURLToPath(new URL('web', serverFolder)),
      log: { level: publicUrl ? 'info' : 'warn' },
    },
  );
  const stopPollenJob = schedulePollenJob({ db, settings, log: app.log });
  app.addHook('onClose', () => stopPollenJob().then(db.close));

  await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    // Browser storage belongs to one address, so quietly taking another port would show an empty diary.
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Stop what is using it, or set PORT.`)
      : error;
  });
  // Under npm, Ctrl-C arrives twice, and the second must not cut the shutdown short.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => (closing ??= app.close()));
  console.log(
    `Asthma Diary is running at ${publicUrl ?? `http://localhost:${(app.server.address() as AddressInfo).port}`}`,
  );
}

export const serveCommand = new Command('serve')
  .description('serve the app and its API')
  .option('--api-only', 'leave out the web app')
  .addHelpText(
    'after',
    '\nSettings come from the environment: PORT (3000), DATA_DIR, DATABASE_URL, and for a deployment\nPUBLIC_URL, HOST, TRUST_PROXY, SMTP_URL and MAIL_FROM.',
  )
  .action(serve);
