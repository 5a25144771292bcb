import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addressPrintedBy } from '../../scripts/address.js';
import { root } from '../../scripts/run.js';

export const COMMAND = join(root, 'dist/bin/cli.js');

/** The built command, as users run it, on a free port and with a data folder of its own. */
export async function startServer(env: Record<string, string> = {}) {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'asthma-diary-'));
  const server = spawn(process.execPath, [COMMAND, 'serve'], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  async function end(signal: NodeJS.Signals) {
    if (server.kill(signal)) await once(server, 'exit');
  }
  return {
    end,
    pid: server.pid,
    url: await addressPrintedBy(server),
    dataDir,
    async stop() {
      await end('SIGTERM');
      rmSync(dataDir, { recursive: true });
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
