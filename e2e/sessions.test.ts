/** The client's half of the sync contract, against the real server. */
import { randomUUID } from 'node:crypto';
import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import { selectEnvelopes } from '@asthma-diary/client/store/envelopes';
import { listRefused } from '@asthma-diary/client/sync/outbox';
import { sampleDiary } from '@asthma-diary/core/sample/sampleDiary';
import { reading as envelope } from '@asthma-diary/server/testing/records';
import {
  PASSWORD,
  scratchFolder,
  startTestServer,
  type TestServer,
} from '@asthma-diary/server/testing/server';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createDevice } from './support/device';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer('PGlite');
});
afterAll(() => server.stop());

const newCredentials = () => ({ email: `${randomUUID()}@example.org`, password: PASSWORD, device: 'Test' });
const values = async (device) => (await device.diary.store.list('reading')).map(({ value }) => value).sort();
const sync = (device) => device.diary.sync.syncNow();
const status = (device) => device.diary.sync.status.getState();

function newDevice() {
  const device = createDevice(server.url, scratchFolder());
  onTestFinished(() => device.quit());
  return device;
}

async function add(device, value: number, id = randomUUID()) {
  const [person] = await device.diary.store.list('person');
  await device.diary.store.save([
    { kind: 'reading', id, personId: person.id, type: 'pef', value, source: 'manual', at: 0, offset: 0 },
  ]);
  return id;
}

async function withoutAccount(person = {}) {
  const device = newDevice();
  await device.diaries.openLocal();
  await beginDiary(device.diary.store, person);
  return device;
}

async function signedUp(credentials = newCredentials(), person = {}) {
  const device = await withoutAccount(person);
  await device.accounts.signUp(credentials);
  await sync(device);
  return device;
}

async function signedIn(credentials) {
  const device = newDevice();
  await device.accounts.signIn(credentials, {});
  return device;
}

test('scenario 17: five years move into a new account, download with progress, and are all there offline', async () => {
  const credentials = newCredentials();
  const first = newDevice();
  await first.diaries.openLocal();
  const records = sampleDiary({ now: Date.now(), days: 5 * 365, language: 'en' });
  await first.diary.store.save(records);
  await first.accounts.signUp(credentials);
  await sync(first);

  const second = newDevice();
  const progress: number[] = [];
  await second.accounts.signIn(credentials, { onDownload: (share) => progress.push(share) });
  expect(progress[0]).toBeLessThan(1);
  second.network = 'offline';
  await second.restart();
  const everything = (device) => selectEnvelopes(device.diary.store.query, '1 ORDER BY id', []);
  expect(await everything(second)).toHaveLength(records.length);
  expect(await everything(second)).toEqual(await everything(first));
});

test.each([true, false])('signing in to an account with a diary asks first; joining: %s', async (join) => {
  const credentials = newCredentials();
  const home = await signedUp(credentials, { name: 'Kim' });
  await add(home, 400);
  await sync(home);
  const device = await withoutAccount({ name: 'kim', heightCm: 170 });
  await add(device, 410);

  await device.accounts.signIn(credentials, { askToJoin: async () => join });
  await sync(device);
  await sync(home);
  const people = await home.diary.store.list('person');
  expect(people.map(({ name, heightCm }) => [name, heightCm])).toEqual([['Kim', join ? 170 : undefined]]);
  expect(await home.diary.store.list('reading', { personId: people[0].id })).toHaveLength(join ? 2 : 1);
  await device.accounts.signOut(device.diary, async () => true);
  await device.diaries.openLocal();
  expect(await values(device)).toEqual(join ? [] : [410]);
});

test('rules 5 and 9: a refused record stays and is listed, and blocks nothing', async () => {
  const device = await signedUp();
  const unknown = envelope({}, { kind: 'inhalerSensor' });
  await device.diary.store.transact((transaction) => transaction.put([unknown], { dirty: true }));
  await add(device, 400);
  await sync(device);
  expect(status(device)).toMatchObject({ state: 'synced', unsent: 0, refused: 1 });
  expect(await listRefused(device.diary.store)).toEqual([
    { kind: 'inhalerSensor', id: unknown.id, reason: 'unknownKind' },
  ]);
});

test('rule 6: an edit made while its record is on the way is sent too', async () => {
  const credentials = newCredentials();
  const device = await signedUp(credentials);
  const id = await add(device, 400);
  device.beforeReply = () => {
    device.beforeReply = undefined;
    return add(device, 410, id);
  };
  await sync(device);
  expect(await values(await signedIn(credentials))).toEqual([410]);
});

test('rule 8: a save syncs by itself, and is retried after a failure that signs no one out', async () => {
  const device = await signedUp();
  device.network = 'captivePortal';
  await add(device, 400);
  await vi.waitFor(() => expect(status(device)).toMatchObject({ state: 'offline', unsent: 1 }), 20_000);
  await server.expireAccessTokens();
  device.network = 'fine';
  await vi.waitFor(() => expect(status(device)).toMatchObject({ state: 'synced', unsent: 0 }), 20_000);
});

test('scenario 20: an expired sign-in keeps its unsent entries from the next person, for its own account', async () => {
  const [kim, sam] = [newCredentials(), newCredentials()];
  const samsOwn = await signedUp(sam);
  const phone = await signedUp(kim);
  await server.db.query('DELETE FROM sign_ins WHERE user_id = $1', [phone.diary.signIn.accountId]);
  await add(phone, 333);
  await sync(phone);
  expect(phone.diary.signIn.ended).toBe('signedOut');

  await phone.accounts.signIn(sam, { askToJoin: async () => true });
  await sync(phone);
  await sync(samsOwn);
  expect([await values(phone), await values(samsOwn)]).toEqual([[], []]);
  await phone.accounts.signOut(phone.diary, async () => true);
  await phone.accounts.signIn(kim, {});
  expect(await values(await signedIn(kim))).toEqual([333]);
});

test('rule 8: signing out says what is unsent, and keeps it', async () => {
  const credentials = newCredentials();
  const device = await signedUp(credentials);
  device.network = 'offline';
  await add(device, 400);
  const confirm = vi.fn(async () => true);
  await device.accounts.signOut(device.diary, confirm);
  expect(confirm).toHaveBeenCalledWith(1);
  device.network = 'fine';
  await device.accounts.signIn(credentials, {});
  expect(await values(device)).toEqual([400]);
});

test('rule 8: only the word that the account was deleted wipes a device', async () => {
  const beforeAnyone = await server.dump();
  const [deleted, forgotten] = [newCredentials(), newCredentials()];
  const [owner, survivor] = [await signedUp(deleted), await signedUp(forgotten)];
  const other = await signedIn(deleted);
  await Promise.all([add(other, 400), add(survivor, 410)]);
  await Promise.all([sync(other), sync(survivor)]);
  const { signIn } = other.diary;
  await owner.accounts.deleteAccount(owner.diary, PASSWORD);
  await server.restore(beforeAnyone);

  await sync(other);
  expect(other.diaries.state.getState()).toEqual({ status: 'closed', accountDeleted: true });
  expect(await (await other.diaries.connect(signIn)).list('reading')).toEqual([]);

  await sync(survivor);
  expect(survivor.diary.signIn.ended).toBe('accountUnknown');
  await survivor.accounts.signUp(forgotten);
  await sync(survivor);
  expect(await values(await signedIn(forgotten))).toEqual([410]);
});

test('a sync that is asked for while a request is failing gets a try of its own', async () => {
  const device = await signedUp();
  device.beforeReply = async () => {
    device.beforeReply = undefined;
    await add(device, 400);
    void sync(device);
    throw new TypeError('cut off');
  };
  await sync(device);
  expect(status(device)).toMatchObject({ state: 'synced', unsent: 0 });
});
