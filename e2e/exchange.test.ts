/** Import and backup against real diaries in SQLite. */
import { randomUUID } from 'node:crypto';
import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import { loadEntries } from '@asthma-diary/client/diary/entries';
import { backupContent } from '@asthma-diary/client/exchange/backupContent';
import { importEntries, newEntries, pastImports, undoImport } from '@asthma-diary/client/exchange/imports';
import { restoreBackup, suggestPlacements } from '@asthma-diary/client/exchange/restore';
import { addSampleFiles } from '@asthma-diary/client/files/sampleFiles';
import { openTestStore } from '@asthma-diary/client/testing/sqlite';
import { doseIdOf } from '@asthma-diary/core/medicines/occurrences';
import { parentIdOf } from '@asthma-diary/core/records/envelope';
import { kinds } from '@asthma-diary/core/records/registry';
import { sampleDiary } from '@asthma-diary/core/sample/sampleDiary';
import { MANIFEST, RECORDS } from '@asthma-diary/exchange/backup/format';
import { openBackup } from '@asthma-diary/exchange/backup/openBackup';
import { writeBackup } from '@asthma-diary/exchange/backup/writeBackup';
import { tidyCsv } from '@asthma-diary/exchange/export/tidyCsv';
import { causeOf, checksum, context, read, sample, sourceOf } from '@asthma-diary/exchange/testing/files';
import { PASSWORD, scratchFolder, startTestServer } from '@asthma-diary/server/testing/server';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createDevice } from './support/device';

async function filledDiary(days = 365) {
  const store = await openTestStore();
  await store.save(sampleDiary({ now: context.now, days, language: 'en' }));
  await addSampleFiles(store, 'en');
  return { store, personId: (await store.list('person'))[0].id };
}

describe('import', () => {
  async function begin() {
    const store = await openTestStore();
    const personId = await beginDiary(store, {});
    const add = async (file, onProgress?, into = personId) =>
      importEntries(store, into, { fileName: 'diary', entries: (await read(file)).entries }, onProgress);
    return { store, personId, add, entries: () => loadEntries(store, personId, {}) };
  }

  test('a second time adds nothing, also after an entry was corrected', async () => {
    const { store, add, entries } = await begin();
    const file = sample('german-excel.csv');
    expect((await add(file)).ids).toHaveLength(7);
    await store.save([{ ...(await entries())[0], value: 415 }]);
    expect((await add(file)).ids).toEqual([]);
    expect((await entries())[0].value).toBe(415);
  });

  test('the same weighing from another app, or written in another time zone, is not added', async () => {
    const { add } = await begin();
    const apple = sample('apple-health.xml').toString();
    await add(apple);
    expect((await add(sample('withings.csv'))).ids).toHaveLength(1);
    expect(
      (await add(apple.replaceAll('2026-04-08 22:30:00 -0400', '2026-04-09 04:30:00 +0200'))).ids,
    ).toEqual([]);
  });

  test("a diary's own CSV holds nothing new for it", async () => {
    const { store, personId } = await filledDiary(60);
    const { entries } = await read(tidyCsv(await loadEntries(store, personId, {}), { weightUnit: 'lb' }));
    expect([entries.length > 100, await newEntries(store, personId, entries)]).toEqual([true, []]);
  });

  test('undoing takes back that import alone, and it can be made again', async () => {
    const { store, personId, add, entries } = await begin();
    const file = sample('german-excel.csv');
    for (const _round of [1, 2]) await undoImport(store, personId, await add(file));
    const kept = await add(sample('withings.csv'));
    await undoImport(store, personId, await add(file));
    expect([(await entries()).map(({ id }) => id), await pastImports(store, personId)]).toEqual([
      kept.ids,
      [kept],
    ]);
    expect((await add(file)).ids).toHaveLength(7);
  });

  test('cancelling stores nothing, and one person’s entries do not count for another', async () => {
    const { store, add, entries } = await begin();
    await expect(add(sample('withings.csv'), () => Promise.reject('cancelled'))).rejects.toBe('cancelled');
    await add(sample('withings.csv'), undefined, await beginDiary(store, { name: 'Ben' }));
    expect(await entries()).toEqual([]);
    expect((await add(sample('withings.csv'))).ids).toHaveLength(2);
  });
});

describe('backup', () => {
  async function backUp(store, files?) {
    const pieces = [];
    const missing = await writeBackup(await backupContent(store, files), {
      write: (piece) => pieces.push(piece),
      checksum,
    });
    return Object.assign(Buffer.concat(pieces), { missing });
  }
  const open = (bytes) => openBackup(sourceOf(bytes), checksum);
  async function restore(store, bytes, accountId?) {
    const backup = await open(bytes);
    return restoreBackup(store, backup, { placements: await suggestPlacements(store, backup), accountId });
  }
  const recordsIn = async (store) =>
    (await backupContent(store)).records.sort((a, b) => (a.id < b.id ? -1 : 1));
  const filesIn = (store) =>
    store.query('SELECT id, start, hex(bytes) FROM file_parts ORDER BY id, start', []);
  const countsIn = async (store) => Promise.all(kinds.map(async (kind) => (await store.list(kind)).length));

  test('every kind of record, every person and every file comes back, also what only a newer app knows', async () => {
    const { store, personId } = await filledDiary();
    await beginDiary(store, { name: 'Ben' }, 200);
    const unknown = {
      kind: 'sleep',
      id: randomUUID(),
      personId,
      version: '000000000000001-000000000001',
      body: { hours: 7 },
    };
    await store.transact(({ put }) => put([unknown], { dirty: false }));
    expect((await countsIn(store)).filter(Boolean).length).toBeGreaterThan(12);

    const other = await openTestStore();
    const bytes = await backUp(store);
    await restore(other, bytes);
    expect(await recordsIn(other)).toEqual(await recordsIn(store));
    expect((await filesIn(other)).length).toBeGreaterThan(0);
    expect(await filesIn(other)).toEqual(await filesIn(store));
    expect([bytes.missing, await restore(other, bytes)]).toEqual([0, 0]);
  });

  test("in an empty account the person gets the account's id, and is recognised the next time", async () => {
    const { store } = await filledDiary(20);
    const [account, accountId, bytes] = [await openTestStore(), randomUUID(), await backUp(store)];
    await restore(account, bytes, accountId);
    await account.save([{ ...(await account.get('person', accountId)), name: 'Renamed' }]);
    await restore(account, bytes, accountId);
    expect(new Set((await recordsIn(account)).map(({ personId }) => personId))).toEqual(new Set([accountId]));
    expect([await countsIn(account), (await account.get('person', accountId)).name]).toEqual([
      await countsIn(store),
      'Renamed',
    ]);
  });

  test('someone of another name is added, and not mixed in', async () => {
    const [source, target] = [await openTestStore(), await openTestStore()];
    await beginDiary(source, { name: 'Mia' }, 300);
    const ben = await beginDiary(target, { name: 'Ben' });
    await restore(target, await backUp(source));
    expect([
      (await target.list('person')).length,
      await target.list('personalBest', { personId: ben }),
    ]).toEqual([2, []]);
  });

  test.each(['person', 'medicine'])('a deleted %s comes back once, whole and under new ids', async (kind) => {
    const { store } = await filledDiary(20);
    const [bytes, counts, files] = [await backUp(store), await countsIn(store), await filesIn(store)];
    for (const _round of [1, 2]) {
      await store.remove((await store.list(kind)).map(({ id }) => id));
      await restore(store, bytes);
      expect(await restore(store, bytes)).toBe(0);
    }
    expect([await countsIn(store), (await filesIn(store)).length]).toEqual([counts, files.length]);
    const records = await recordsIn(store);
    const ids = new Set(records.map(({ id }) => id));
    expect(
      records.filter((record) => !ids.has(record.personId) || !ids.has(parentIdOf(record) ?? record.id)),
    ).toEqual([]);
    const dose = (await store.list('dose')).find(({ slotId }) => slotId);
    expect(dose.id).toBe(doseIdOf({ ...dose, date: dose.dueDate }));
  });

  test('restored into an account it reaches another device, whose backup fetches the files first', async ({
    onTestFinished,
  }) => {
    const { store } = await filledDiary(10);
    // Unlike a plan, this is not fetched until someone asks for it.
    await store.save([{ ...(await store.list('document'))[0], category: 'finding' }]);
    const server = await startTestServer('PGlite');
    const [first, second] = [0, 1].map(() => createDevice(server.url, scratchFolder()));
    onTestFinished(async () => {
      await Promise.all([first.quit(), second.quit()]);
      await server.stop();
    });
    const credentials = { email: `${randomUUID()}@example.org`, password: PASSWORD, device: 'Test' };
    await first.accounts.signUp(credentials);
    await restore(first.diary.store, await backUp(store), first.diary.signIn.accountId);
    await first.diary.files.sendNow();
    await second.accounts.signIn(credentials, { askToJoin: async () => true });
    await second.diary.files.sendNow();

    expect(await countsIn(second.diary.store)).toEqual(await countsIn(store));
    expect((await backUp(second.diary.store)).missing).toBe(1);
    expect((await backUp(second.diary.store, second.diary.files)).missing).toBe(0);
  });

  test('a change made since the backup stays', async () => {
    const { store } = await filledDiary(20);
    const bytes = await backUp(store);
    const edited = { ...(await store.list('reading'))[0], note: 'later' };
    await store.save([edited]);
    await restore(store, bytes);
    expect(await store.get('reading', edited.id)).toEqual(edited);
  });

  test('a file that is not on the device is counted as missing, and the rest is usable', async () => {
    const { store } = await filledDiary(20);
    await store.query('DELETE FROM file_parts WHERE id = ?', [(await store.list('document'))[0].id]);
    const bytes = await backUp(store);
    expect([bytes.missing, await causeOf(open(bytes))]).toEqual([1, 'accepted']);
  });

  test('a backup that is cut, altered, incomplete or newer is refused', async () => {
    const bytes = await backUp((await filledDiary(5)).store);
    const members = unzipSync(bytes);
    const file = Object.keys(members).find((name) => name.startsWith('files/'));
    const { [file]: _, ...withoutFile } = members;
    const edited = (name, from, to) =>
      zipSync({ ...members, [name]: strToU8(strFromU8(members[name]).replace(from, to)) });
    const causes = [
      bytes.subarray(0, -30),
      edited(RECORDS, '"value":4', '"value":5'),
      zipSync({ ...members, [file]: members[file].subarray(1) }),
      zipSync(withoutFile),
      edited(MANIFEST, '"version":1', '"version":2'),
      sample('withings.csv'),
    ].map((each) => causeOf(open(each)));
    expect(await Promise.all(causes)).toEqual([
      ...Array(4).fill('damagedBackup'),
      'newerBackup',
      'notBackup',
    ]);
    expect(await causeOf(read(bytes))).toBe('isBackup');
  });

  test('no flipped bit changes what is restored', async () => {
    const bytes = await backUp((await filledDiary(2)).store);
    const contentOf = async ({ records, files }) => [
      records,
      await Promise.all([...files.values()].map(async (file) => checksum(await file()))),
    ];
    const whole = await contentOf(await open(bytes));
    const anywhere = fc.oneof(
      fc.nat(bytes.length - 1),
      fc.integer({ min: bytes.length - 800, max: bytes.length - 1 }),
    );
    await fc.assert(
      fc.asyncProperty(anywhere, fc.nat(7), async (at, bit) => {
        const flipped = Buffer.from(bytes);
        flipped[at] ^= 1 << bit;
        if ((await causeOf(open(flipped))) === 'accepted')
          expect(await contentOf(await open(flipped))).toEqual(whole);
      }),
    );
  });
});
