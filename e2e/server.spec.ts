/** The built command, as a process. */
import { spawnSync } from 'node:child_process';
import { accountsApi } from '@asthma-diary/core/api/accounts';
import { reading } from '@asthma-diary/server/testing/records';
import { expect, test } from '@playwright/test';
import { COMMAND, startServer } from './support/server';

const run = (args: string[], env = {}) =>
  spawnSync(process.execPath, [COMMAND, ...args], { env, encoding: 'utf8', timeout: 60_000 });

test('the command has help', () => {
  expect(run(['--help']).stdout).toMatch(/Usage: asthma-diary.*serve/s);
});

test('a data folder takes one process, and after a kill keeps its accounts and has devices push again', async ({
  request,
}) => {
  const first = await startServer();
  expect(run(['serve'], { DATA_DIR: first.dataDir, PORT: '0' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('is in use by process'),
  });

  const account = {
    email: 'kim@example.org',
    password: 'quiet harbour lantern',
    device: 'Test',
    consentVersion: 1,
  };
  const { tokens } = await (
    await request.post(first.url + accountsApi.signUp.path, { data: account })
  ).json();
  const sync = async (url: string, cursor, records = []) =>
    (
      await request.post(`${url}/api/sync`, {
        data: { protocol: 1, cursor, records },
        headers: { authorization: `Bearer ${tokens.accessToken}` },
      })
    ).json();
  const { cursor } = await sync(first.url, null, [reading()]);
  await first.end('SIGTERM');

  const second = await startServer({ DATA_DIR: first.dataDir });
  expect((await sync(second.url, cursor)).outcome).toBe('synced');
  await second.end('SIGKILL');

  const third = await startServer({ DATA_DIR: first.dataDir });
  expect((await sync(third.url, cursor)).outcome).toBe('startOver');
  expect((await sync(third.url, null)).records).toHaveLength(1);
  await third.stop();
});
