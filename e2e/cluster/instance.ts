/** The built command as a deployed server, on a port that it keeps through restarts. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { freePort } from '../../scripts/postgres.js';
import { COMMAND } from '../support/server';

/** Each device then has an address of its own, as behind a proxy. The caller points push at a stand-in. */
const DEPLOYED = {
  PUBLIC_URL: 'https://diary.example',
  TRUST_PROXY: '1',
  MAIL_FROM: 'diary@diary.example',
  DWD_URL: 'off',
};

export async function createInstance(settings: Record<string, string> & { EXPO_BASE_URL: string }) {
  const port = await freePort();
  // There is no mail server: a test that needs one names it.
  const env = { SMTP_URL: settings.EXPO_BASE_URL.replace('http', 'smtp'), ...DEPLOYED, ...settings };
  let child: ChildProcess | undefined;
  let errors = '';

  return {
    url: `http://127.0.0.1:${port}`,
    async start(changed: Record<string, string> = {}): Promise<void> {
      const started = spawn(process.execPath, [COMMAND, 'serve', '--api-only'], {
        env: { PATH: process.env.PATH, PORT: String(port), ...env, ...changed },
      });
      child = started;
      errors = '';
      started.stderr.on('data', (text) => (errors += text));
      await new Promise<void>((resolve, reject) => {
        createInterface(started.stdout).on('line', (line) => line.includes('is running at') && resolve());
        started.once('close', () => reject(new Error(`The server stopped: ${errors}`)));
      });
    },
    /** Rejects unless SIGTERM ends it cleanly. */
    async end(signal: 'SIGTERM' | 'SIGKILL'): Promise<void> {
      if (!child?.kill(signal)) return;
      const [code] = await once(child, 'close');
      if (signal === 'SIGTERM' && code !== 0) throw new Error(`The server did not stop cleanly: ${errors}`);
    },
    isRunning: () => child?.exitCode === null && child.signalCode === null,
  };
}

export type Instance = Awaited<ReturnType<typeof createInstance>>;
