/** Three real clients and the real server, under every fault that the sync contract names. */
import { randomUUID } from 'node:crypto';
import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import { selectEnvelopes } from '@asthma-diary/client/store/envelopes';
import { DAY } from '@asthma-diary/core/time/dates';
import { pullAll } from '@asthma-diary/server/testing/records';
import {
  engines,
  PASSWORD,
  scratchFolder,
  startTestServer,
  type TestServer,
} from '@asthma-diary/server/testing/server';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createDevice } from './support/device';

const who = fc.nat(2);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      do: fc.constantFrom('add', 'edit', 'edit', 'delete'),
      who,
      which: fc.nat(),
      duringSync: fc.boolean(),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      do: fc.constant('sync'),
      who,
      network: fc.constantFrom('fine', 'fine', 'fine', 'offline', 'losesReplies', 'repeats', 'captivePortal'),
    }),
  },
  fc.record({ do: fc.constant('setClock'), who, days: fc.integer({ min: -4000, max: 4000 }) }),
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constantFrom('restartDevice', 'restartServer', 'expireTokens', 'backUp', 'restore', 'restore'),
      who,
    }),
  },
);

describe.each(engines)('on %s', (engine) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
    // Devices sync only when a step says so, which keeps a run repeatable.
    const realTimeout = setTimeout;
    vi.stubGlobal('setTimeout', (callback, delay, ...rest) =>
      realTimeout(callback, callback.name === 'syncNow' ? 2 ** 30 : delay, ...rest),
    );
  });
  afterAll(() => server.stop());

  async function play(steps) {
    await server.forgetTries();
    const credentials = { email: `${randomUUID()}@example.org`, password: PASSWORD, device: 'Test' };
    const devices = [0, 1, 2].map(() => createDevice(server.url, scratchFolder()));
    await devices[0].accounts.signUp(credentials);
    const personId = await beginDiary(
      devices[0].diary.store,
      {},
      undefined,
      devices[0].diary.signIn.accountId,
    );
    for (const device of devices.slice(1)) await device.accounts.signIn(credentials, {});
    for (const device of devices) await device.diary.sync.syncNow();
    let backup = await server.dump();

    /** What must hold in the end: each record's greatest version, or null once anyone has deleted it. */
    const expected = new Map();
    const copyOn = async (device) =>
      Object.fromEntries(
        (await selectEnvelopes(device.diary.store.query, `kind = 'reading'`, [])).map(
          ({ id, version, body }) => [id, body && { version, body }],
        ),
      );

    async function change(device, { do: action, which }) {
      const { store } = device.diary;
      const readings = await store.list('reading');
      const target = action === 'add' ? undefined : readings[which % readings.length];
      const id = target?.id ?? randomUUID();
      if (target && action === 'delete') await store.remove([id]);
      else
        await store.save([
          {
            kind: 'reading',
            id,
            personId,
            type: 'pef',
            value: 100 + (which % 700),
            source: 'manual',
            at: target?.at ?? expected.size,
            offset: 0,
          },
        ]);
      const written = (await copyOn(device))[id];
      if (expected.get(id) !== null && (!written || written.version > (expected.get(id)?.version ?? '')))
        expected.set(id, written);
    }

    async function sync(device, network = 'fine') {
      device.network = network;
      await device.diary.sync.syncNow();
      device.network = 'fine';
      // A restore forgets tokens that are newer than the backup. The person signs in again.
      if (device.diary.signIn.ended) {
        await server.forgetTries();
        await device.accounts.signIn(credentials, {});
        await device.diary.sync.syncNow();
      }
    }

    for (const current of steps) {
      const device = devices[current.who];
      if (current.do === 'sync') await sync(device, current.network);
      else if (current.do === 'setClock') device.clockError = current.days * DAY;
      else if (current.do === 'restartDevice') await device.restart().then(() => sync(device));
      else if (current.do === 'restartServer') await server.restart();
      else if (current.do === 'expireTokens') await server.expireAccessTokens();
      else if (current.do === 'backUp') backup = await server.dump();
      else if (current.do === 'restore') await server.restore(backup);
      else if (!current.duringSync) await change(device, current);
      else {
        device.beforeReply = () => {
          device.beforeReply = undefined;
          return change(device, current);
        };
        await sync(device);
      }
    }

    for (const device of [...devices, ...devices]) await sync(device);
    for (const device of devices) {
      expect(await copyOn(device)).toEqual(Object.fromEntries(expected));
      expect(device.diary.sync.status.getState()).toMatchObject({ state: 'synced', unsent: 0, refused: 0 });
    }
    const onServer = (await pullAll(devices[0].diary.auth)).filter(({ kind }) => kind === 'reading');
    expect(
      Object.fromEntries(onServer.map(({ id, version, body }) => [id, body && { version, body }])),
    ).toEqual(Object.fromEntries(expected));
    for (const device of devices) await device.quit();
  }

  test('the copies agree, no saved entry vanishes, and no deleted one returns', async () => {
    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 45 }), play), {
      numRuns: Number(process.env.RUNS ?? 12),
      endOnFailure: true,
    });
  }, 600_000);
});
