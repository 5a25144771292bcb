/** A throwaway pgbouncer in transaction mode, with fewer connections than its clients have. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { eventually } from '@asthma-diary/server/testing/eventually';
import pg from 'pg';
import which from 'which';
import { freePort, plainUser } from '../../scripts/postgres.js';

export const pgbouncer = which.sync('pgbouncer', {
  nothrow: true,
  path: [process.env.PATH, '/usr/sbin'].join(delimiter),
});
export const PGBOUNCER_ADVICE = 'Install pgbouncer (Debian: apt-get install pgbouncer).';

export async function startPgbouncer(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'asthma-diary-pgbouncer-'));
  chmodSync(folder, 0o755);
  writeFileSync(join(folder, 'users'), `"${url.username}" ""\n`);
  writeFileSync(
    join(folder, 'pgbouncer.ini'),
    `[databases]
* = host=127.0.0.1 port=${url.port}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = trust
auth_file = users
pool_mode = transaction
default_pool_size = 5
server_login_retry = 1
`,
  );
  const child = spawn(pgbouncer, ['pgbouncer.ini'], { cwd: folder, uid: plainUser(), stdio: 'ignore' });
  url.port = String(port);
  const pool = new pg.Pool({ connectionString: url.href });
  await eventually(() => pool.query('SELECT 1')).finally(() => pool.end());
  return {
    url: url.href,
    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
