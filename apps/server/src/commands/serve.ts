import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { buildApp } from '../app';
import { openDatabase } from '../db/openDatabase';
import { openFiles, requireSharedKey } from '../files/openFiles';
import { serverFolder } from '../folders';
import { serveMetrics } from '../http/metrics';
import { createMailer } from '../mail/mailer';
import { schedulePollenJob } from '../pollen/job';
import { readSettings } from '../settings';

/** Orchestrators commonly kill after 30 seconds. A request that is cut off is one that its device repeats. */
const SHUTDOWN_MS = { requests: 20_000, all: 28_000 };

/** Starts each part, and adds to `stops` how it is stopped. Returns the address. */
async function start(stops: (() => unknown)[], apiOnly?: boolean): Promise<string> {
  const settings = readSettings(process.env);
  const { host, port, metricsPort, publicUrl } = settings;
  const files = await openFiles(settings);
  const db = await openDatabase(settings);
  stops.push(db.close);
  await requireSharedKey(db, files);
  const app = await buildApp(
    { settings, db, files, sendMail: createMailer(settings) },
    {
      webFolder: apiOnly ? undefined : fileURLToPath(new URL('web', serverFolder)),
      log: { level: publicUrl ? 'info' : 'warn' },
    },
  );
  stops.push(schedulePollenJob({ db, settings, log: app.log }), () => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_MS.requests).unref();
    return app.close();
  });
  if (metricsPort) {
    const metrics = await serveMetrics(app, host, metricsPort);
    stops.push(() => metrics.close());
  }

  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    // Browser storage belongs to one address, so quietly taking another port would show an empty diary.
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Stop what is using it, or set PORT.`)
      : error;
  });
  return publicUrl ?? `http://localhost:${(app.server.address() as AddressInfo).port}`;
}

async function serve({ apiOnly }: { apiOnly?: boolean }): Promise<void> {
  const stops: (() => unknown)[] = [];
  async function stopAll(): Promise<void> {
    setTimeout(() => {
      console.error('The server did not stop in time.');
      process.exit(1);
    }, SHUTDOWN_MS.all).unref();
    for (const stop of stops.toReversed()) await stop();
  }

  const address = await start(stops, apiOnly).catch(async (error) => {
    await stopAll();
    throw error;
  });
  // Under npm, Ctrl-C arrives twice, and the second must not cut the shutdown short.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => (stopping ??= stopAll()));
  console.log(`Asthma Diary is running at ${address}`);
}

export const serveCommand = new Command('serve')
  .description('serve the app and its API')
  .option('--api-only', 'leave out the web app')
  .addHelpText(
    'after',
    '\nSettings come from the environment: PORT (3000), DATA_DIR, DATABASE_URL, and for a deployment\nPUBLIC_URL, HOST, TRUST_PROXY, SMTP_URL, MAIL_FROM and METRICS_PORT.',
  )
  .action(serve);
