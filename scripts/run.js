import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));
export const appFolder = fileURLToPath(new URL('../apps/mobile', import.meta.url));

/** Expo's commands would otherwise call Expo's servers. */
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs npm. Its output goes to standard error, which leaves standard output to the command that was asked for.
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 */
export function npm(args, { cwd = root, env } = {}) {
  const { npm_execpath } = process.env;
  if (!npm_execpath) throw new Error('Run this through npm, for example "npm start".');
  const { status } = spawnSync(process.execPath, [npm_execpath, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) throw new Error(`"npm ${args.join(' ')}" failed`);
}

/** @param {string[]} args */
export const expo = (args, cwd = appFolder) =>
  npm(['exec', '--no', '--global=false', '--', 'expo', ...args], { cwd, env: expoEnv });
