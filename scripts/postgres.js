/** A throwaway Postgres cluster for tests and benchmarks, on loopback, from the programs that are installed. */
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import which from 'which';

export const POSTGRES_ADVICE =
  'Install Postgres 15 or later (Debian: apt-get install postgresql), with initdb on the PATH.';

const DEBIAN = '/usr/lib/postgresql';

export function findPrograms() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  const initdb = which.sync('initdb', { nothrow: true, path: [process.env.PATH, ...debian].join(delimiter) });
  return initdb && dirname(initdb);
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address());
  await once(server.close(), 'close');
  return port;
}

/** Postgres and pgbouncer refuse to run as root. Undefined for any other user. */
export const plainUser = () =>
  process.getuid?.() === 0 ? Number(execFileSync('id', ['-u', 'nobody'])) : undefined;

/** Undefined if Postgres is not installed. Its settings are the defaults, so commits are durable. */
export async function startPostgres() {
  const programs = findPrograms();
  if (!programs) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'asthma-diary-postgres-'));
  const uid = plainUser();
  if (uid) chownSync(folder, uid, -1);
  /** @param {string} program @param {string[]} args */
  const run = (program, args) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], {
      uid,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await freePort();
  run('initdb', ['--no-sync', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C']);
  const options = `-p ${port} -h 127.0.0.1 -c unix_socket_directories=`;
  const start = () => run('pg_ctl', ['start', '--wait', '--log', join(folder, 'log'), '-o', options]);
  /** With no checkpoint, so that the next start recovers as after a crash. */
  const crash = () => run('pg_ctl', ['stop', '--mode=immediate']);
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    programs,
    start,
    crash,
    stop() {
      if (existsSync(join(folder, 'postmaster.pid'))) crash();
      rmSync(folder, { recursive: true });
    },
  };
}
