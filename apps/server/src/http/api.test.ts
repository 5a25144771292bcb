import { accountsApi } from '@asthma-diary/core/api/accounts';
import { syncApi } from '@asthma-diary/core/api/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { routes } from '../app';
import { withUser } from '../db/database';
import { sampleEnvelopes, sync } from '../testing/records';
import { engines, PASSWORD, startTestServer, type TestServer } from '../testing/server';

const endpoints = routes.map(({ endpoint }) => endpoint);

describe.each(engines)('on %s', (engine) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
  });
  afterAll(() => server.stop());

  test('every table has a policy, or is closed to the plain role', async () => {
    const unguarded = await server.db.query(
      `SELECT tablename, has_table_privilege('diary_user', quote_ident(tablename), 'SELECT, INSERT, UPDATE, DELETE') AS open
       FROM pg_tables t WHERE schemaname = 'public' AND NOT (rowsecurity AND EXISTS (SELECT FROM pg_policies p WHERE p.tablename = t.tablename))`,
    );
    expect(unguarded.filter(({ open }) => open)).toEqual([]);
    const withUsers = await server.db.query(
      `SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'`,
    );
    expect(
      withUsers.filter(({ table_name }) => unguarded.some(({ tablename }) => tablename === table_name)),
    ).toEqual([]);
  });

  test('no route gives one user anything of another’s, or changes it', async () => {
    const victim = await server.signUp();
    const records = sampleEnvelopes(20);
    const { cursor } = await sync(victim, records);
    const [signIn] = (await victim.call(accountsApi.listSignIns)).signIns;
    const victimsRows = async () =>
      Object.values(await server.dump()).flatMap((rows) =>
        JSON.parse(rows).filter((row) => row.user_id === victim.accountId),
      );
    const before = await victimsRows();

    // One body that names the victim in every field that any route reads.
    const secrets = {
      accountId: victim.accountId,
      id: signIn.id,
      userId: victim.accountId,
      refreshToken: 'guess',
      token: 'guess',
    };
    const overwrites = records.slice(1, 9).map((record, index) => ({
      ...record,
      version: '999999999999999-ffffffffffff',
      body: index % 2 ? null : record.body,
    }));
    for (const endpoint of endpoints) {
      for (const seen of [cursor, null]) {
        const intruder = await server.signUp();
        const body = {
          ...secrets,
          ...intruder.tokens,
          email: intruder.email,
          current: PASSWORD,
          password: PASSWORD,
          device: 'x',
          language: 'en',
          protocol: 1,
          cursor: seen,
          records: overwrites,
        };
        const reply = JSON.stringify(await intruder.call(endpoint, endpoint.body && body));
        for (const secret of [victim.email, signIn.id, 'Alex Sample', 'accessToken'].slice(
          0,
          endpoint === accountsApi.signIn ? 3 : 4,
        ))
          expect(reply).not.toContain(secret);
      }
      if (endpoint.signedIn) expect((await server.call(endpoint, endpoint.body && {})).status).toBe(401);
    }
    expect(await victimsRows()).toEqual(before);

    const { accountId } = await server.signUp();
    expect(await withUser(server.db, accountId, (query) => query('SELECT * FROM reading_records'))).toEqual(
      [],
    );
    await expect(
      withUser(server.db, accountId, (query) =>
        query('UPDATE sync_heads SET user_id = $1', [victim.accountId]),
      ),
    ).rejects.toThrow('row-level security');
  });
});

describe('refusals name their cause', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer('PGlite');
  });
  afterAll(() => server.stop());

  test('malformed, oversized and unknown requests', async () => {
    const user = await server.signUp();
    expect(await server.call(accountsApi.signIn, '{"email":')).toMatchObject({
      status: 400,
      message: expect.stringContaining('JSON'),
    });
    expect(await server.call(accountsApi.signIn, { password: 'x', device: 'x' })).toMatchObject({
      status: 400,
      message: expect.stringContaining('email'),
    });
    expect(await server.call(accountsApi.signIn, { email: 'x'.repeat(20_000) })).toMatchObject({
      status: 413,
      message: 'The body is over 16384 bytes.',
    });
    expect(await sync(user, Array(2001).fill(0))).toMatchObject({
      status: 400,
      message: expect.stringContaining('2000'),
    });
    expect(
      (
        await server.inject({
          method: 'POST',
          url: accountsApi.signIn.path,
          payload: 'x',
          headers: { 'content-type': 'text/plain' },
        })
      ).statusCode,
    ).toBe(415);
    expect((await server.inject('/api/%zz')).json().error).toBe('invalidRequest');
    expect((await server.inject('/api/nothing')).json().error).toBe('notFound');
  });

  test('too many requests', async () => {
    const { tokens } = await server.signUp();
    const request = {
      method: 'POST',
      url: syncApi.path,
      payload: {},
      headers: { authorization: `Bearer ${tokens.accessToken}` },
    };
    for (let count = 0; count < 1200; count++) await server.inject(request);
    const { statusCode, headers } = await server.inject(request);
    expect([statusCode, Number(headers['retry-after']) > 0]).toEqual([429, true]);
  });

  test('a foreign host or a proxy, in local mode', async () => {
    for (const headers of [
      { host: 'diary.example' },
      { host: 'localhost.example' },
      { 'x-forwarded-for': '127.0.0.1' },
    ]) {
      expect((await server.inject({ url: '/api/health', headers })).json().error).toBe('foreignHost');
    }
  });

  test('the OpenAPI document lists every endpoint', async () => {
    const { paths } = (await server.inject('/api/openapi.json')).json();
    expect(Object.keys(paths).sort()).toEqual(
      [...endpoints.map(({ path }) => path), '/api/health', '/api/ready'].sort(),
    );
    expect(paths['/api/sync'].post.requestBody.content['application/json'].schema.required).toEqual([
      'protocol',
      'cursor',
      'records',
    ]);
  });
});
