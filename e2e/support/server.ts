import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addressPrintedBy } from '../../scripts/address.js';
import { root } from '../../scripts/run.js';

/** The built command, as users run it, on a free port and with a data folder of its own. */
export async function startServer(env: Record<string, string> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'asthma-diary-'));
  const server = spawn(process.execPath, [join(root, 'dist/cli.js'), 'serve'], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return {
    url: await addressPrintedBy(server),
    dataDir,
    async stop() {
      if (server.kill()) await once(server, 'exit');
      rmSync(dataDir, { recursive: true });
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
