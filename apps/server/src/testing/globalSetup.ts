import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { POSTGRES_ADVICE, startPostgres } from '../../../../scripts/postgres.js';
import { skipForWantOf } from '../../../../scripts/prerequisites.js';

export default async function setup({ provide }) {
  const scratch = mkdtempSync(join(tmpdir(), 'asthma-diary-tests-'));
  // Loading this is several times quicker than initialising a database for each test file.
  const blank = await PGlite.create();
  writeFileSync(
    join(scratch, 'blank.tar'),
    Buffer.from(await (await blank.dumpDataDir('none')).arrayBuffer()),
  );
  await blank.close();

  const postgres = await startPostgres();
  if (postgres) {
    // Test files migrate their own databases at the same time, and the role belongs to the whole cluster.
    const pool = new pg.Pool({ connectionString: postgres.url });
    await pool.query('CREATE ROLE diary_user NOLOGIN').finally(() => pool.end());
  } else skipForWantOf('The server tests on real Postgres', POSTGRES_ADVICE);

  provide('scratch', scratch);
  provide('postgresUrl', postgres?.url);
  return () => {
    postgres?.stop();
    rmSync(scratch, { recursive: true });
  };
}
