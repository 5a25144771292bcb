/** The real server on a loopback port, in this process. */

import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { inject } from 'vitest';
import { buildApp } from '../app';
import { databaseOn } from '../db/embedded';
import { migrate } from '../db/migrate';
import { connectPostgres } from '../db/postgres';
import { openFiles } from '../files/openFiles';
import { createMailer } from '../mail/mailer';
import { readSettings } from '../settings';

export const engines = inject('postgresUrl') ? ['PGlite', 'Postgres'] : ['PGlite'];
export const PASSWORD = 'quiet harbour lantern';
export const scratchFolder = () => mkdtempSync(join(inject('scratch'), 'data-'));

async function emptyDatabase(engine: string) {
  if (engine === 'PGlite')
    return databaseOn(
      await PGlite.create({ loadDataDir: new Blob([readFileSync(join(inject('scratch'), 'blank.tar'))]) }),
    );
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = connectPostgres(inject('postgresUrl'));
  // An owner who may create roles but is no superuser, as hosted databases give.
  await admin.query(`CREATE ROLE ${name} LOGIN CREATEROLE`);
  await admin.query(`GRANT diary_user TO ${name} WITH ADMIN OPTION`);
  await admin.query(`CREATE DATABASE ${name} OWNER ${name}`);
  await admin.close();
  return connectPostgres(
    inject('postgresUrl')
      .replace('postgres@', `${name}@`)
      .replace(/postgres$/, name),
  );
}

export async function startTestServer(engine: string, env = {}) {
  const db = await emptyDatabase(engine);
  await migrate(db);
  const settings = readSettings({ DATA_DIR: scratchFolder(), ...env });
  const files = await openFiles(settings);
  const log: string[] = [];
  const build = () =>
    buildApp(
      { db, settings, files, sendMail: createMailer(settings) },
      { log: { level: 'info', stream: { write: (line) => log.push(line) } } },
    );
  let app = await build();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const tables = (
    await db.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename <> 'accounts'`,
    )
  ).map((row) => row.tablename);

  async function call(endpoint, body?, token?: string) {
    const response = await fetch(url + endpoint.path, {
      method: endpoint.method,
      headers: {
        connection: 'close',
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }

  /** Every table's rows, as JSON. */
  async function dump(): Promise<Record<string, string>> {
    const rows = {};
    for (const table of tables)
      rows[table] = (
        await db.query(`SELECT coalesce(json_agg(t), '[]')::text AS rows FROM ${table} t`)
      )[0].rows;
    return rows;
  }

  async function restart() {
    await app.close();
    app = await build();
    await app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
  }

  return {
    url,
    db,
    files,
    log,
    tables,
    call,
    dump,
    restart,
    inject: (request) => app.inject(request),
    async signUp(email = `${randomUUID()}@example.org`) {
      const session = await call(
        { method: 'POST', path: '/api/auth/sign-up' },
        { email, password: PASSWORD, device: 'Test', consentVersion: 1 },
      );
      return { ...session, call: (endpoint, body?) => call(endpoint, body, session.tokens.accessToken) };
    },
    async restore(backup: Record<string, string>) {
      for (const table of tables) await db.query(`DELETE FROM ${table}`);
      for (const table of tables)
        await db.query(
          `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1::text::json)`,
          [backup[table]],
        );
      await restart();
    },
    expireAccessTokens: () => db.query(`UPDATE sign_ins SET refreshed_at = now() - interval '16 minutes'`),
    forgetTries: () => db.query('DELETE FROM throttles'),
    async stop() {
      await app.close();
      await db.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;
