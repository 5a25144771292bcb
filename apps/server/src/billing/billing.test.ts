import { PREMIUM_GRACE_MS, premiumApi } from '@asthma-diary/core/api/premium';
import { DAY } from '@asthma-diary/core/time/dates';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { readSettings } from '../settings';
import { engines, startTestServer, type TestServer, type TestUser } from '../testing/server';
import { createChain, startStores } from '../testing/stores';
import { askStore } from './stores';

let stores: Awaited<ReturnType<typeof startStores>>;
let server: TestServer;
let user: TestUser;
beforeAll(async () => {
  stores = await startStores();
  server = await startTestServer(engines.at(-1), stores.env);
});
beforeEach(async () => {
  stores.failure = 0;
  user = await server.signUp();
});
afterAll(() => server.stop().then(stores.stop));

const check = (store?: string, proof?: string, as = user) =>
  as.call(premiumApi.check, { receipts: store ? [{ store, proof }] : [] });
const pass = (time: string) =>
  server.db.query('UPDATE purchases SET confirmed_at = confirmed_at - $1::interval', [time]);
const unlocked = { status: 200, validForMs: PREMIUM_GRACE_MS };
const refused = { status: 200, validForMs: 0, hindrance: 'refused' };

test('an Apple purchase unlocks until it is refunded, and its old receipt then unlocks nothing', async () => {
  expect(await check()).toEqual({ status: 200, validForMs: 0 });
  stores.apple.set('1', {});
  const receipt = stores.signTransaction('1');
  expect(await check('apple', receipt)).toEqual(unlocked);
  expect((await check()).validForMs).toBeGreaterThan(6 * DAY);
  stores.apple.set('1', { revocationDate: Date.now(), revocationReason: 0 });
  await pass('2 hours');
  expect(await check()).toEqual(refused);
  expect(await check('apple', receipt)).toEqual(refused);
});

test('forged Apple receipts, and those of another product, app or environment, are refused', async () => {
  stores.apple.set('2', {});
  const [header, , signature] = stores.signTransaction('2', { productId: 'tip' }).split('.');
  const receipts = [
    'nonsense',
    createChain().signTransaction('2'),
    [header, stores.signTransaction('2').split('.')[1], signature].join('.'),
    stores.signTransaction('2', { productId: 'tip' }),
    stores.signTransaction('2', { bundleId: 'org.example.other' }),
    ...['Sandbox', 'Xcode', 'LocalTesting'].map((environment) =>
      stores.signTransaction('2', { environment }),
    ),
    stores.signTransaction('404'),
  ];
  for (const receipt of receipts) expect(await check('apple', receipt)).toEqual(refused);
  expect(await check('apple', stores.signTransaction('2'))).toEqual(unlocked);
});

test('a Google purchase is acknowledged once it is paid, and ends with its refund', async () => {
  const purchase = { purchaseState: 2, acknowledgementState: 0 };
  stores.google.set('paid.later', purchase);
  expect(await check('google', 'paid.later')).toMatchObject({ validForMs: 0, hindrance: 'pending' });
  expect(purchase.acknowledgementState).toBe(0);
  purchase.purchaseState = 0;
  expect(await check('google', 'paid.later')).toEqual(unlocked);
  expect(purchase.acknowledgementState).toBe(1);
  purchase.purchaseState = 1;
  await pass('2 hours');
  expect(await check('google', 'paid.later')).toEqual(refused);
});

test('a made-up Google token, and one for another product, are refused', async () => {
  stores.google.set('tip', { purchaseState: 0, productId: 'tip' });
  for (const token of ['tip', 'made-up']) expect(await check('google', token)).toEqual(refused);
});

test.each([401, 429, 503])(
  'while the store answers %i, its last yes lasts 7 days, and a new receipt waits',
  async (failure) => {
    stores.google.set('kept', { purchaseState: 0 });
    await check('google', 'kept');
    stores.failure = failure;
    await pass('6 days');
    expect((await check()).validForMs / DAY).toBeCloseTo(1, 2);
    await pass('1 day');
    expect(await check('apple', stores.signTransaction('1'))).toMatchObject({
      validForMs: 0,
      hindrance: 'unreachable',
    });
    stores.failure = 0;
    expect(await check()).toEqual(unlocked);
  },
);

test('a purchase unlocks one account at a time', async () => {
  stores.google.set('moved', { purchaseState: 0 });
  await check('google', 'moved');
  expect(await check('google', 'moved', await server.signUp())).toEqual(unlocked);
  expect((await check()).validForMs).toBe(0);
});

test('only local mode takes the sandbox’s receipts, and it calls no real store', async () => {
  expect(await check('sandbox', 'any')).toEqual(unlocked);
  const deployed = readSettings({
    PUBLIC_URL: 'https://diary.example',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'a@diary.example',
    TRUST_PROXY: '1',
  });
  expect(await askStore(deployed, { store: 'sandbox', proof: 'any' })).toEqual({ state: 'refused' });
  expect(() => readSettings({ GOOGLE_KEY_FILE: 'key.json' })).toThrow('STORE_URL');
  expect(() => readSettings({ ...stores.env, APPLE_KEY_ID: '' })).toThrow('APPLE_KEY_ID');
});
