/** Two instances as real processes, sharing Postgres (the second through pgbouncer) and S3. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { accountsApi } from '@asthma-diary/core/api/accounts';
import { pollenApi } from '@asthma-diary/core/api/pollen';
import { documentOf, download, pdfOf, upload } from '@asthma-diary/server/testing/files';
import { dwdFile } from '@asthma-diary/server/testing/pollen';
import { pullAll, reading, sync } from '@asthma-diary/server/testing/records';
import { expect, test } from '@playwright/test';
import pg from 'pg';
import { freePort } from '../scripts/postgres.js';
import { skipForWantOf } from '../scripts/prerequisites.js';
import { missingPrograms, startCluster } from './cluster/deployments';
import { runDrill } from './drill/drill';

if (missingPrograms) skipForWantOf('The tests of several instances', missingPrograms);
test.skip(Boolean(missingPrograms));
test.describe.configure({ mode: 'default' });

let cluster: Awaited<ReturnType<typeof startCluster>>;
test.beforeAll(async () => {
  cluster = await startCluster(2);
});
test.afterAll(() => cluster?.stop());

const PASSWORD = 'quiet harbour lantern';

/** The user as a client of one instance. */
const at = (index: number, user?) => ({
  async call({ method, path }, body?) {
    const response = await fetch(cluster.instances[index].url + path, {
      method,
      headers: {
        connection: 'close',
        'content-type': 'application/json',
        authorization: `Bearer ${user?.tokens.accessToken}`,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  },
});
const credentialsOf = (email: string) => ({ email, password: PASSWORD, device: 'Test', consentVersion: 1 });
const signUp = () => at(0).call(accountsApi.signUp, credentialsOf(`${randomUUID()}@example.org`));
const ready = async (index: number) => (await at(index).call({ method: 'GET', path: '/api/ready' })).status;

async function sql(statement: string) {
  const pool = new pg.Pool({ connectionString: cluster.databaseUrl });
  return (await pool.query(statement).finally(() => pool.end())).rows;
}

test('entries and files written through one instance are read through the other, by their owner alone', async () => {
  const users = await Promise.all([signUp(), signUp(), signUp()]);
  const written = await Promise.all(
    users.map((user) =>
      Promise.all(
        Array.from({ length: 20 }, async (_, index) => {
          const record = reading();
          await sync(at(index % 2, user), [record]);
          return record.id;
        }),
      ),
    ),
  );
  for (const [index, user] of users.entries())
    expect((await pullAll(at(1, user))).map(({ id }) => id).sort()).toEqual(written[index].sort());

  const bytes = pdfOf(100_000);
  const record = documentOf(bytes);
  const [one, other] = cluster.instances;
  await sync(at(0, users[0]), [record]);
  expect((await upload(other, users[0], record.id, bytes)).status).toBe(200);
  expect(bytes.equals(Buffer.from(await (await download(one, users[0], record.id)).arrayBuffer()))).toBe(
    true,
  );
  expect((await download(other, users[1], record.id)).status).toBe(404);
});

test('wrong passwords are counted across instances', async () => {
  const guess = { ...credentialsOf((await signUp()).email), password: 'not the password' };
  for (let count = 0; count < 10; count++) await at(count % 2).call(accountsApi.signIn, guess);
  expect((await at(0).call(accountsApi.signIn, guess)).error).toBe('tooManyRequests');
});

test('a deleted account is known to every instance, and does not return with a backup', async () => {
  const user = await signUp();
  await sync(at(0, user), [reading()]);
  await cluster.backUp();
  await at(0, user).call(accountsApi.deleteAccount, { password: PASSWORD });
  await cluster.restore();
  expect(await sql(`SELECT FROM reading_records WHERE user_id = '${user.accountId}'`)).toEqual([]);
  expect((await at(1).call(accountsApi.refresh, { ...user, ...user.tokens })).error).toBe('accountDeleted');
});

test('while Postgres is down, instances live but are not ready, and they recover by themselves', async () => {
  cluster.postgres.crash();
  expect(await ready(0)).toBe(503);
  expect((await at(0).call({ method: 'GET', path: '/api/health' })).status).toBe('ok');
  cluster.postgres.start();
  for (const index of [0, 1]) await expect.poll(() => ready(index)).toBe('ready');
});

test('on SIGTERM an instance answers the request under way, takes no new one, and exits with 0', async () => {
  const user = await signUp();
  const record = reading();
  const slow = request(`${cluster.instances[1].url}/api/sync`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${user.tokens.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const exit = cluster.instances[1].end('SIGTERM');
  await expect.poll(() => ready(1).catch(() => 'refused')).toBe('refused');
  const [response] = await once(
    slow.end(JSON.stringify({ protocol: 1, cursor: null, records: [record] })),
    'response',
  );
  expect(await json(response)).toMatchObject({ outcome: 'synced' });
  await exit;
  expect(await pullAll(at(0, user))).toEqual([record]);

  await expect(cluster.instances[1].start({ FILE_KEY: 'cd'.repeat(32) })).rejects.toThrow('another file key');
  await cluster.instances[1].start();
});

test('a small drill loses, doubles and revives nothing', async () => {
  const { counts, felt } = await runDrill(cluster, { clients: 6, kills: 1, pauseMs: 200 });
  expect(counts).toMatchObject({ lost: 0, doubled: 0, revived: 0 });
  expect(felt.startOvers).toBeGreaterThan(0);
});

test('two instances that start together send one pollen alert; metrics have a port of their own', async () => {
  const { outside, instances } = cluster;
  const user = await signUp();
  const id = user.accountId;
  const body = { pollenPlace: { lat: 52.5, lon: 13.4, region: '50' }, allergens: ['birch'] };
  await sync(at(0, user), [reading({}, { kind: 'person', id, personId: id, body })]);
  // Where it is midday on today's date in UTC, since alerts wait for daytime. These names count westwards.
  const hoursWest = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  const token = 'ExponentPushToken[one]';
  await at(1, user).call(pollenApi.setPushToken, { token, timeZone, language: 'en' });
  outside.dwd = dwdFile(new Date().toISOString().slice(0, 10), '3');

  await Promise.all(instances.map((instance) => instance.end('SIGTERM')));
  await sql('DELETE FROM job_slots');
  const METRICS_PORT = String(await freePort());
  const { DWD_URL } = outside.env;
  await Promise.all([instances[0].start({ DWD_URL, METRICS_PORT }), instances[1].start({ DWD_URL })]);

  await sync(at(0, user));
  for (const path of ['/metrics', `/api/marker-${id}`])
    expect((await at(0).call({ method: 'GET', path })).status).toBe(404);
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('http_request_duration_seconds_count{route="/api/sync",status="200"} 1');
  expect(metrics).not.toContain(id);

  // A shutdown waits for the job, so nothing more can come.
  await Promise.all(instances.map((instance) => instance.end('SIGTERM')));
  expect(outside.pushes.map(({ to }) => to)).toEqual([token]);
});
