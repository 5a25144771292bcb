import { accountsApi } from '@asthma-diary/core/api/accounts';
import { pollenApi } from '@asthma-diary/core/api/pollen';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { dwdFile, openMeteoReply, startOutside } from '../testing/pollen';
import { sync } from '../testing/records';
import { engines, PASSWORD, startTestServer, type TestServer } from '../testing/server';
import { readDwd, readOpenMeteo } from './feeds';
import { runPollenJob } from './job';
import { outlookAt } from './outlook';

const BERLIN = { lat: 52.5, lon: 13.4, region: '50' };
const BRNO = { lat: 49.2, lon: 16.6 };

const outside = await startOutside();
vi.stubEnv('EXPO_BASE_URL', outside.env.EXPO_BASE_URL);
afterAll(() => outside.stop());

test('local mode has no feed and no push, and refuses an outside address', () => {
  expect(readSettings({ OPEN_METEO_KEY: 'key' })).toMatchObject({
    dwdUrl: undefined,
    openMeteo: undefined,
    push: undefined,
  });
  expect(() => readSettings({ DWD_URL: 'https://feed.example/x' })).toThrow(/DWD_URL: must be on loopback/);
  const deployed = {
    PUBLIC_URL: 'https://diary.example',
    SMTP_URL: 'smtp://mail.example',
    MAIL_FROM: 'a@b',
    TRUST_PROXY: '1',
  };
  expect(readSettings(deployed)).toMatchObject({
    dwdUrl: expect.stringContaining('dwd.de'),
    openMeteo: undefined,
    push: {},
  });
  expect(readSettings({ ...deployed, DWD_URL: 'off' }).dwdUrl).toBeUndefined();
});

test('the DWD’s "2-3" is 4, and "-1" is no value', () => {
  const feeds = readDwd(dwdFile('2027-04-10', '2-3', '1-2', '-1'));
  expect([...feeds.keys()]).toEqual(['50', '41']);
  expect(feeds.get('50').days.map(({ levels }) => levels.birch)).toEqual([4, 2, undefined]);
});

test('Open-Meteo’s hours are averaged by local day, and null is not 0', () => {
  const reply = openMeteoReply('2027-04-10', (hour) => (hour < 24 ? (hour % 2) * 140 : hour < 54 ? 0 : null));
  expect(readOpenMeteo(reply).days).toEqual([
    { date: '2027-04-10', levels: { birch: 5 } },
    { date: '2027-04-11', levels: { birch: 0 } },
  ]);
});

describe.each(engines)('on %s', (engine) => {
  let server: TestServer;
  let warnings: string[];
  const at = (time) => ({
    db: server.db,
    settings: readSettings(outside.env),
    log: { warn: (...line) => warnings.push(line.at(-1)) },
    now: Date.parse(`2027-04-${time}+02:00`),
  });
  const sourcesAt = async (time, spot) =>
    (await outlookAt(at(time), spot, `2027-04-${time.slice(0, 2)}`)).map(({ source }) => source);

  async function follower(token, person = {}) {
    const user = await server.signUp();
    const body = { pollenPlace: BERLIN, allergens: ['birch'], ...person };
    const id = user.accountId;
    await sync(user, [{ kind: 'person', id, personId: id, version: '001800000000000-aaaaaaaaaaaa', body }]);
    const phone = { token: `ExpoPushToken[${token}]`, timeZone: 'Europe/Berlin', language: 'en' };
    expect(await user.call(pollenApi.setPushToken, phone)).toMatchObject({ pushes: true });
    return user;
  }

  beforeAll(async () => {
    server = await startTestServer(engine, outside.env);
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    for (const table of ['job_slots', 'pollen_days', 'pollen_cache', 'push_tokens'])
      await server.db.query(`DELETE FROM ${table}`);
    Object.assign(outside, {
      dwd: dwdFile('2027-04-10', '3'),
      openMeteo: undefined,
      pushIsDown: false,
      requests: [],
      pushes: [],
    });
    warnings = [];
  });

  test('the route answers from the table, blends the fourth day, and takes only a rounded place', async () => {
    await runPollenJob(at('10T12:10'));
    const user = await server.signUp();
    const { days } = await user.call(pollenApi.outlook, { spot: BERLIN, today: '2027-04-10' });
    expect(days.map(({ source, levels }) => `${source} ${levels.birch}`)).toEqual([
      'dwd 5',
      'dwd 5',
      'dwd 5',
      'blend 5',
    ]);
    expect(
      (await user.call(pollenApi.outlook, { spot: { lat: 52.52, lon: 13.4 }, today: '2027-04-10' })).status,
    ).toBe(400);
    expect(server.log.join()).not.toMatch(/"lat"|latitude/);
  });

  test.each([
    ['broken', undefined],
    ['garbled', { content: 'x' }],
    ['old', dwdFile('2027-04-07', '3')],
  ])('a %s feed falls back to the calendar, until a good one comes', async (_, dwd) => {
    outside.dwd = dwd;
    await runPollenJob(at('10T12:10'));
    expect(await sourcesAt('10T12:20', BERLIN)).toEqual(Array(4).fill('calendar'));
    expect(warnings).toHaveLength(1);
    outside.dwd = dwdFile('2027-04-10', '3');
    await runPollenJob(at('10T13:10'));
    outside.dwd = dwd;
    await runPollenJob(at('10T14:10'));
    expect(await sourcesAt('10T14:20', BERLIN)).toEqual(['dwd', 'dwd', 'dwd', 'blend']);
  });

  test('a place is cached for 3 h', async () => {
    outside.openMeteo = openMeteoReply('2027-04-10', () => 20);
    expect(await sourcesAt('10T09:00', BRNO)).toEqual(Array(4).fill('openMeteo'));
    await sourcesAt('10T11:59', BRNO);
    expect(outside.requests).toHaveLength(1);
    await sourcesAt('10T12:00', BRNO);
    expect(outside.requests).toHaveLength(2);
  });

  test.runIf(engine === 'PGlite')(
    'a feed that never answers falls back to the calendar',
    { timeout: 20_000 },
    async () => {
      outside.openMeteo = 'never';
      expect(await sourcesAt('10T09:00', { lat: 47.4, lon: 8.5, region: 'zurich' })).toEqual(
        Array(4).fill('calendar'),
      );
    },
  );

  test('two instances send one alert to each phone: not at night, and once per rise', async () => {
    const { email } = await follower('first');
    const { tokens } = await server.call(accountsApi.signIn, { email, password: PASSWORD, device: 'Test' });
    const second = { token: 'ExpoPushToken[second]', timeZone: 'Europe/Berlin', language: 'de' };
    await server.call(pollenApi.setPushToken, second, tokens.accessToken);
    await follower('off', { pollenAlerts: false });
    await follower('weeds', { allergens: ['weed'] });
    async function sentAt(time) {
      await Promise.all([runPollenJob(at(time)), runPollenJob(at(time))]);
      return outside.pushes
        .splice(0)
        .map(({ to, title }) => `${to} ${title}`)
        .sort();
    }
    expect(await sentAt('10T03:10')).toEqual([]);
    expect(outside.requests).toEqual(['/dwd']);
    expect(await sentAt('10T08:10')).toEqual([
      'ExpoPushToken[first] Pollen today: High',
      'ExpoPushToken[second] Pollen heute: Hoch',
    ]);
    expect(await sentAt('10T09:10')).toEqual([]);
    expect(await sentAt('11T08:10')).toEqual([]);
    outside.dwd = dwdFile('2027-04-12', '1', '2-3');
    expect(await sentAt('12T12:10')).toEqual([]);
    await server.call(accountsApi.signOut, undefined, tokens.accessToken);
    expect(await sentAt('13T08:10')).toEqual(['ExpoPushToken[first] Pollen today: Moderate to high']);
  });

  test('dead tokens are removed, by ticket and by receipt', async () => {
    for (const token of ['dead', 'dying', 'well']) await follower(token);
    const tokens = async () =>
      (await server.db.query('SELECT token FROM push_tokens ORDER BY 1')).map(({ token }) => token);
    await runPollenJob(at('10T08:10'));
    expect(await tokens()).toEqual(['ExpoPushToken[dying]', 'ExpoPushToken[well]']);
    await runPollenJob(at('10T09:10'));
    expect(await tokens()).toEqual(['ExpoPushToken[well]']);
  });

  test('a failed push is logged and dropped', async () => {
    await follower('first');
    outside.pushIsDown = true;
    await runPollenJob(at('10T08:10'));
    outside.pushIsDown = false;
    await runPollenJob(at('10T09:10'));
    expect([warnings, outside.pushes]).toEqual([['The push service failed'], []]);
  });
});
