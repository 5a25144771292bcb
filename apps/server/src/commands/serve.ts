import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { buildApp } from '../app';
import { readSettings } from '../settings';

async function serve({ apiOnly }: { apiOnly?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  const app = await buildApp({
    webFolder: apiOnly ? undefined : fileURLToPath(new URL('web', import.meta.url)),
  });
  await app.listen({ host: '127.0.0.1', port: settings.port }).catch((error: NodeJS.ErrnoException) => {
    // Browser storage belongs to one address, so quietly taking another port would show an empty diary.
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${settings.port} is in use. Stop what is using it, or set PORT.`)
      : error;
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  console.log(`Asthma Diary is running at http://localhost:${(app.server.address() as AddressInfo).port}`);
}

export const serveCommand = new Command('serve')
  .description('serve the app and its API')
  .option('--api-only', 'leave out the web app')
  .action(serve);
