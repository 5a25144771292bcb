import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { connectSqlite, openTestStore } from '../testing/sqlite';
import { envelopesById } from './envelopes';
import { NewerDatabaseError } from './migrations';
import { DeletedRecordError } from './transaction';

const personId = randomUUID();
const reading = (fields = {}) =>
  ({
    kind: 'reading',
    id: randomUUID(),
    personId,
    type: 'pef',
    value: 420,
    source: 'manual',
    at: Date.UTC(2027, 0, 6),
    offset: 60,
    ...fields,
  }) as const;
const temporaryFile = () => join(mkdtempSync(join(tmpdir(), 'store-')), 'diary.db');

test('what was saved is there after a restart, text as typed', async () => {
  const file = temporaryFile();
  const saved = reading({ note: 'Jiří "x\'; --\n µg 😮‍💨 \u0000 cut \ud83d' });
  const before = await openTestStore({}, connectSqlite(file));
  await before.save([saved]);
  await before.close();
  expect(await (await openTestStore({}, connectSqlite(file))).list('reading')).toEqual([saved]);
});

test('a range of dates runs to 23:59 of its last day, where each entry was made', async () => {
  const store = await openTestStore();
  const at = (iso: string, offset: number) => reading({ at: Date.parse(iso), offset, note: iso });
  await store.save([
    at('2027-01-06T23:59:59-05:00', -300),
    at('2027-01-07T00:00:00+01:00', 60),
    at('2027-01-05T00:00:00+01:00', 60),
    at('2027-01-04T23:59:00+01:00', 60),
  ]);
  const found = await store.list('reading', { personId, range: { from: '2027-01-05', to: '2027-01-06' } });
  expect(found.map(({ note }) => note)).toEqual(['2027-01-05T00:00:00+01:00', '2027-01-06T23:59:59-05:00']);
});

test('a failed transaction stores nothing, tells no one, and blocks nothing', async () => {
  const store = await openTestStore();
  const told: string[][] = [];
  store.subscribe((changed) => told.push([...changed]));
  const failing = store.transact(async (transaction) => {
    await transaction.save([reading()]);
    await transaction.save([reading({ value: 4200 })]);
  });
  const readMeanwhile = store.list('reading');
  await expect(failing).rejects.toThrow('out of range');
  expect(await readMeanwhile).toEqual([]);
  await store.save([reading()]);
  expect(told).toEqual([['reading']]);
});

test('a full disk fails the write and keeps what was there', async () => {
  const connection = connectSqlite();
  const store = await openTestStore({}, connection);
  await store.save([reading()]);
  await connection.exec('PRAGMA max_page_count = 1');
  await expect(store.save(Array.from({ length: 200 }, reading))).rejects.toThrow('full');
  expect(await store.list('reading')).toHaveLength(1);
});

test('a deletion is final, and leaves no health data in the file', async () => {
  const file = temporaryFile();
  const store = await openTestStore({}, connectSqlite(file));
  const entry = reading({ note: 'a private note' });
  await store.save([entry]);
  await store.remove([entry.id]);
  await expect(store.save([entry])).rejects.toThrow(DeletedRecordError);
  expect(await store.get('reading', entry.id)).toBeUndefined();
  expect(readFileSync(file, 'latin1')).not.toContain('a private note');
});

test('a person takes their records with them, and a parent its children', async () => {
  const store = await openTestStore();
  const [other, parent] = [reading({ personId: randomUUID() }), reading({ personId: randomUUID() })];
  const child = {
    ...parent,
    kind: 'dose',
    id: randomUUID(),
    medicineId: parent.id,
    purpose: 'relief',
    status: 'taken',
    amount: 2,
  } as const;
  await store.save([{ kind: 'person', id: personId, personId }, reading(), other, parent, child]);
  await store.remove([parent.id]);
  expect(await store.list('dose')).toEqual([]);
  await store.remove([personId]);
  expect(await store.list('reading')).toEqual([other]);
});

test('an edit keeps the fields that only a newer app knows, and can clear its own', async () => {
  const store = await openTestStore({ now: () => 5 });
  const { kind, id, personId: _, ...body } = reading({ note: 'old', altitude: 1800 });
  const version = '000000000009000-aaaaaaaaaaaa';
  await store.transact((transaction) =>
    transaction.put([{ kind, id, personId, version, body }], { dirty: false }),
  );
  await store.save([reading({ id, value: 430 })]);
  const edited = (await envelopesById(store.query, [id])).get(id);
  expect(edited?.body).toEqual({ ...body, value: 430, note: undefined });
  expect(String(edited?.version) > version).toBe(true);
});

test('a database from a newer app is refused', async () => {
  const connection = connectSqlite();
  await connection.exec('PRAGMA user_version = 99');
  await expect(openTestStore({}, connection)).rejects.toThrow(NewerDatabaseError);
});
