import { once } from 'node:events';
import { accountsApi } from '@asthma-diary/core/api/accounts';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { reading, sampleEnvelopes, sync } from '../testing/records';
import { engines, PASSWORD, startTestServer, type TestServer, type TestUser } from '../testing/server';

const NEW_PASSWORD = 'seven green umbrellas';

describe.each(engines)('on %s', (engine) => {
  const mails: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _session, done) =>
      done(address.includes('bounces') ? new Error(`no such user ${address}`) : undefined),
    async onData(stream, _session, done) {
      // Undoes quoted-printable's line breaks and its escape of "=".
      mails.push((await stream.toArray()).join('').replaceAll('=\r\n', '').replaceAll('=3D', '='));
      done();
    },
  });
  let server: TestServer;
  let user: TestUser;
  const signIn = (password = PASSWORD, email = user.email) =>
    server.call(accountsApi.signIn, { email, password, device: 'Tablet' });
  const refresh = (refreshToken: string) =>
    server.call(accountsApi.refresh, { accountId: user.accountId, refreshToken });
  const statusWith = async (token: string) =>
    (await server.call(accountsApi.listSignIns, undefined, token)).status;

  async function mailedToken() {
    mails.length = 0;
    await server.call(accountsApi.requestReset, { email: user.email, language: 'en' });
    await vi.waitFor(() => expect(mails).toHaveLength(1), 20_000);
    expect(mails[0]).toContain(`To: ${user.email}`);
    return /\/reset-password#token=([\w-]+)/.exec(mails[0])[1];
  }

  beforeAll(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    server = await startTestServer(engine, { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  });
  beforeEach(async () => {
    await server.forgetTries();
    user = await server.signUp();
  });
  afterAll(async () => {
    await server.stop();
    smtp.close();
  });

  test('sign-up needs consent and a long, uncommon password, and stores only hashes', async () => {
    const signUp = async (changes) =>
      (
        await server.call(accountsApi.signUp, {
          email: 'new@example.org',
          password: PASSWORD,
          device: 'Phone',
          consentVersion: 1,
          ...changes,
        })
      ).error;
    expect(await signUp({ consentVersion: undefined })).toBe('invalidRequest');
    expect(await signUp({ password: 'elevenchars' })).toBe('invalidRequest');
    for (const password of ['Password1234!', '123456789012', 'aaaaaaaaaaaa', 'qwertyuiop123'])
      expect(await signUp({ password })).toBe('passwordTooCommon');
    expect(await signUp({ email: ` ${user.email.toUpperCase()} ` })).toBe('emailTaken');

    const { accounts, sign_ins } = await server.dump();
    expect(JSON.parse(accounts)[0]).toMatchObject({
      consent_version: 1,
      consent_at: expect.any(String),
      password_hash: expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2/),
    });
    for (const token of Object.values(user.tokens)) expect(sign_ins).not.toContain(token);
  });

  test('a wrong password and an unknown address get the same reply; guessing is throttled, but not for good', async () => {
    expect(await signIn('a wrong guess here')).toEqual(await signIn(PASSWORD, 'nobody@example.org'));
    for (let tries = 1; tries < 10; tries++) await signIn('a wrong guess here');
    await server.restart();
    expect(await signIn()).toMatchObject({ status: 429, error: 'tooManyRequests' });
    await server.db.query(`UPDATE throttles SET resets_at = resets_at - interval '15 minutes'`);
    expect((await signIn()).accountId).toBe(user.accountId);
  });

  test('a refresh survives a lost reply, and the old token ends once the new ones are used', async () => {
    await server.expireAccessTokens();
    expect(await statusWith(user.tokens.accessToken)).toBe(401);
    await refresh(user.tokens.refreshToken);
    const tokens = await refresh(user.tokens.refreshToken);
    expect(await statusWith(tokens.accessToken)).toBe(200);
    expect((await refresh(user.tokens.refreshToken)).error).toBe('signedOut');
  });

  test('sign-ins can be listed and ended, and a new password ends the others', async () => {
    const [second, third] = [await signIn(), await signIn()];
    const { signIns } = await user.call(accountsApi.listSignIns);
    expect(signIns.map(({ device, current }) => [device, current])).toEqual([
      ['Test', true],
      ['Tablet', false],
      ['Tablet', false],
    ]);
    await user.call(accountsApi.endSignIn, { id: signIns[1].id });
    expect([await statusWith(second.tokens.accessToken), await statusWith(third.tokens.accessToken)]).toEqual(
      [200, 401],
    );

    expect(
      (await user.call(accountsApi.changePassword, { current: 'not the password', password: NEW_PASSWORD }))
        .error,
    ).toBe('wrongPassword');
    await user.call(accountsApi.changePassword, { current: PASSWORD, password: NEW_PASSWORD });
    expect([await statusWith(user.tokens.accessToken), await statusWith(second.tokens.accessToken)]).toEqual([
      200, 401,
    ]);
    await user.call(accountsApi.signOut);
    expect((await refresh(user.tokens.refreshToken)).error).toBe('signedOut');
  });

  test('a reset goes over SMTP, works once, ends all sign-ins, and expires', async () => {
    expect(
      await server.call(accountsApi.requestReset, { email: 'nobody@example.org', language: 'de' }),
    ).toEqual({ status: 200 });
    const token = await mailedToken();
    expect((await server.dump()).password_resets).not.toContain(token);
    expect(await server.call(accountsApi.reset, { token, password: NEW_PASSWORD })).toEqual({ status: 200 });
    expect((await server.call(accountsApi.reset, { token, password: PASSWORD })).error).toBe('resetExpired');
    expect([
      await statusWith(user.tokens.accessToken),
      (await signIn()).status,
      (await signIn(NEW_PASSWORD)).status,
    ]).toEqual([401, 400, 200]);

    const late = await mailedToken();
    await server.db.query(`UPDATE password_resets SET expires_at = expires_at - interval '30 minutes'`);
    expect((await server.call(accountsApi.reset, { token: late, password: PASSWORD })).error).toBe(
      'resetExpired',
    );
  });

  test('after deletion no table holds the user, also once an older backup is restored', async () => {
    const empty = await server.dump();
    await sync(user, [...sampleEnvelopes(60), { ...reading(), body: null }]);
    await mailedToken();
    const backup = await server.dump();
    const traces = async () =>
      Object.entries(await server.dump()).filter(
        ([, rows]) => rows.includes(user.accountId) || rows.includes(user.email),
      );

    expect((await user.call(accountsApi.deleteAccount, { password: 'not the password' })).error).toBe(
      'wrongPassword',
    );
    expect(await user.call(accountsApi.deleteAccount, { password: PASSWORD })).toEqual({ status: 200 });
    expect(await traces()).toEqual([]);
    await server.restore(backup);
    expect(await traces()).toEqual([]);
    expect(await refresh(user.tokens.refreshToken)).toMatchObject({ status: 410, error: 'accountDeleted' });

    user = await server.signUp();
    await server.restore(empty);
    expect(await refresh(user.tokens.refreshToken)).toMatchObject({ status: 401, error: 'accountUnknown' });
  });

  test('no note, address or token reaches the log, also when the database or the mail fails', async () => {
    user = await server.signUp('marker-bounces@example.org');
    await server.call(accountsApi.requestReset, { email: user.email, language: 'en' });
    await server.call({ method: 'GET', path: '/api/marker?marker' });
    await server.call(accountsApi.signIn, '{"marker');
    await server.call(accountsApi.listSignIns, undefined, 'marker-token');
    await server.db.query(
      'ALTER TABLE reading_records ADD CONSTRAINT broken CHECK (note::int > 0) NOT VALID',
    );
    expect(await sync(user, [reading({ note: 'marker' })])).toMatchObject({
      status: 503,
      error: 'unavailable',
    });
    await server.db.query('ALTER TABLE reading_records DROP CONSTRAINT broken');

    await vi.waitFor(() => expect(server.log.join('')).toMatch(/reset mail could not be sent/), 20_000);
    expect(server.log.join('')).toContain('request failed');
    expect(
      server.log.filter((line) =>
        new RegExp(`marker|${Object.values(user.tokens).join('|')}|${PASSWORD}`).test(line),
      ),
    ).toEqual([]);
  });
});
