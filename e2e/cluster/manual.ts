import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { root } from '../../scripts/run.js';

/** Runs the commands under a heading of the deployment page, exactly as they stand there. */
export async function followSteps(heading: string, cwd: string, env: Record<string, string>): Promise<void> {
  const [, section = ''] = readFileSync(join(root, 'docs/deployment.md'), 'utf8').split(`# ${heading}\n`);
  const [, commands] = /```sh\n(.*?)```/s.exec(section) ?? [];
  if (!commands) throw new Error(`The manual has no commands under "${heading}"`);
  await promisify(execFile)('sh', ['-euc', commands], { cwd, env: { PATH: process.env.PATH, ...env } });
}
