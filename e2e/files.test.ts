/** The device's file queue, against the real server. */
import { randomUUID } from 'node:crypto';
import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import { addDocument } from '@asthma-diary/client/documents/documents';
import { countUnsentFiles, readFile } from '@asthma-diary/client/files/localFiles';
import { loadPhotos, setPhoto } from '@asthma-diary/client/medicines/photos';
import { inhalerPictures } from '@asthma-diary/core/sample/inhalerPictures';
import { documentOf, pdfOf } from '@asthma-diary/server/testing/files';
import { PASSWORD, scratchFolder, startTestServer } from '@asthma-diary/server/testing/server';
import { expect, test } from 'vitest';
import { checksum, createDevice } from './support/device';

test('files move into an account, plans reach every device, and a server that lost them gets them again', async () => {
  const server = await startTestServer('PGlite');
  const [first, second] = [0, 1].map(() => createDevice(server.url, scratchFolder()));
  const credentials = { email: `${randomUUID()}@example.org`, password: PASSWORD, device: 'Test' };
  const bytes = pdfOf(700_000);
  const {
    body: { mime, sizeBytes, sha256 },
  } = documentOf(bytes);
  async function add(category) {
    const [person] = await first.diary.store.list('person');
    const file = { bytes: new Uint8Array(bytes), facts: { mime, sizeBytes, sha256 } };
    return addDocument(first.diary.store, person.id, { title: 'A', category }, file);
  }
  const holds = async (device, id) => {
    const file = await readFile(device.diary.store.query, { id, sizeBytes });
    return file !== undefined && (await checksum(file)) === sha256;
  };

  await first.diaries.openLocal();
  await beginDiary(first.diary.store, {});
  const plan = await add('emergencyPlan');
  await first.accounts.signUp(credentials);
  await first.diary.files.sendNow();
  const backup = await server.dump();

  first.network = 'offline';
  const finding = await add('finding');
  let unsent = 0;
  await first.accounts.signOut(first.diary, async (count) => {
    unsent = count;
    return false;
  });
  expect(unsent).toBe(2);
  first.network = 'fine';
  await server.expireAccessTokens();
  await first.diary.files.sendNow();
  expect(await countUnsentFiles(first.diary.store)).toBe(0);

  const { accountId } = first.diary.signIn;
  await server.files.storage.removeAll(accountId);
  await server.restore({ ...backup, sign_ins: (await server.dump()).sign_ins });
  await first.diary.files.sendNow();
  expect(await server.files.storage.list(accountId)).toHaveLength(2);

  await second.accounts.signIn(credentials, { askToJoin: async () => false });
  await second.diary.files.sendNow();
  expect([await holds(second, plan), await holds(second, finding)]).toEqual([true, false]);
  await second.diary.files.download(await second.diary.store.get('document', finding));
  expect(await holds(second, finding)).toBe(true);

  await second.diary.store.remove([plan, finding]);
  for (const device of [second, first]) {
    await device.diary.files.sendNow();
    expect(await device.diary.store.query('SELECT id FROM file_parts', [])).toEqual([]);
    await device.quit();
  }
  await server.stop();
});

test('a medicine’s photo reaches every device, and its bytes go with the medicine', async () => {
  const server = await startTestServer('PGlite');
  const [first, second] = [0, 1].map(() => createDevice(server.url, scratchFolder()));
  const credentials = { email: `${randomUUID()}@example.org`, password: PASSWORD, device: 'Test' };
  await first.accounts.signUp(credentials);
  const { store, signIn } = first.diary;
  const medicine = {
    kind: 'medicine',
    id: randomUUID(),
    personId: await beginDiary(store, {}),
    name: 'A',
    form: 'inhaler',
  };
  await store.save([medicine]);
  const bytes = new Uint8Array(Buffer.from(inhalerPictures[0], 'base64'));
  await setPhoto(store, medicine, {
    bytes,
    facts: { mime: 'image/png', sizeBytes: bytes.length, sha256: await checksum(bytes) },
  });
  await first.diary.files.sendNow();

  await second.accounts.signIn(credentials, { askToJoin: async () => false });
  await second.diary.files.sendNow();
  const photo = (await loadPhotos(second.diary.store, medicine.personId)).get(medicine.id);
  expect(await readFile(second.diary.store.query, photo)).toEqual(bytes);

  await second.diary.store.remove([medicine.id]);
  await second.diary.files.sendNow();
  expect(await server.files.storage.list(signIn.accountId)).toEqual([]);
  for (const device of [first, second]) await device.quit();
  await server.stop();
});
