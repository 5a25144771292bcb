import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { syncApi } from '@asthma-diary/core/api/sync';
import { kinds } from '@asthma-diary/core/records/registry';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { pullAll, reading, sampleEnvelopes, sync, versionAt } from '../testing/records';
import { engines, startTestServer, type TestServer, type TestUser } from '../testing/server';
import { RECORDS_SQL_FILE, recordsSql } from './recordsSql';
import { recordTables } from './tables';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const deleted = (record) => ({ ...record, body: null });

test('the migration is what "npm run generate" makes of the registry', () => {
  expect(readFileSync(RECORDS_SQL_FILE, 'utf8')).toBe(recordsSql());
});

describe.each(engines)('on %s', (engine) => {
  let server: TestServer;
  let user: TestUser;
  beforeAll(async () => {
    server = await startTestServer(engine, { STORAGE_MB_PER_USER: '8' });
  });
  beforeEach(async () => {
    user = await server.signUp();
  });
  afterAll(() => server.stop());

  test('every kind has a table with real columns, and comes back as it was sent, over several pages', async () => {
    expect(server.tables.filter((name) => name.endsWith('_records')).sort()).toEqual(
      recordTables.map(({ name }) => name).sort(),
    );
    const lowReading = {
      ...reading(),
      kind: 'lowReading',
      body: { type: 'pef', value: 40, at: 0, offset: 0 },
    };
    const zoneLimits = {
      ...reading(),
      kind: 'zoneLimits',
      body: { green: 85, yellow: 60, at: 0, offset: 0 },
    };
    const records = [...sampleEnvelopes(800), lowReading, zoneLimits];
    expect(new Set(records.map(({ kind }) => kind))).toEqual(new Set(kinds));
    for (let start = 0; start < records.length; start += 2000)
      expect((await sync(user, records.slice(start, start + 2000))).refused).toEqual([]);

    const firstPage = syncApi.reply.parse(await sync(user));
    expect(firstPage.records.length).toBeLessThan(records.length);
    expect(byId(await pullAll(user))).toEqual(byId(records));
    expect(
      await server.db.query('SELECT name, height_cm::int, extra FROM person_records WHERE user_id = $1', [
        user.accountId,
      ]),
    ).toEqual([{ name: 'Alex Sample', height_cm: 172, extra: null }]);
  });

  test('rule 1: a repeated push changes nothing, and a push is not echoed', async () => {
    const records = [reading(), deleted(reading())];
    const first = await sync(user, records);
    expect(first.records.filter(({ body }) => body)).toEqual([]);
    expect(await sync(user, records, first.cursor)).toMatchObject({ cursor: first.cursor, records: [] });
  });

  test('rule 2: a large push of new records, an edit and a stale one comes back whole in a long page', async () => {
    const [edited, newer, deleted] = [reading(), reading({}, { version: versionAt(3000) }), reading()];
    const first = Array.from({ length: 700 }, () => reading());
    await sync(user, [...first, edited, newer, deleted]);
    const later = [
      { ...edited, version: versionAt(2000), body: { ...edited.body, note: 'a\x1d\x1eb' } },
      { ...deleted, version: versionAt(2000), body: null },
    ];
    const second = Array.from({ length: 700 }, () => reading());
    await sync(user, [...second, ...later, { ...newer, version: versionAt(2000) }]);
    expect(byId(await pullAll(user))).toEqual(byId([...first, ...second, ...later, newer]));
  });

  test('rule 2: the later version wins in either order, and the loser gets the winner back', async () => {
    const older = reading({ note: 'to be cleared' });
    const newer = reading({ value: 430 }, { id: older.id, version: versionAt(2000) });
    const { cursor } = await sync(user, [older]);
    await sync(user, [newer], cursor);
    expect((await sync(user, [{ ...older, version: versionAt(1500) }], cursor)).records).toEqual([newer]);
    expect(await pullAll(user)).toEqual([newer]);
  });

  test('rule 3: a deletion beats any edit, holds no health data, and takes late children along', async () => {
    const person = { ...reading(), kind: 'person', body: {} };
    const [entry, early, late] = [
      reading({ note: 'private' }),
      reading({}, { personId: person.id }),
      reading({}, { personId: person.id }),
    ];
    const medicineId = randomUUID();
    const dose = {
      ...reading(),
      kind: 'dose',
      body: { medicineId, purpose: 'relief', status: 'taken', amount: 2, at: 0, offset: 0 },
    };
    await sync(user, [person, entry, early]);
    const { cursor } = await sync(user, [
      deleted({ ...entry, version: versionAt(1) }),
      deleted(person),
      deleted({ ...person, kind: 'medicine', id: medicineId }),
    ]);
    const afterwards = await sync(user, [{ ...entry, version: versionAt(9000) }, late, dose], cursor);
    expect(byId(afterwards.records)).toEqual(byId([deleted(late), deleted(dose)]));
    expect((await pullAll(user)).map(({ body }) => body)).toEqual(Array(6).fill(null));
    expect(JSON.stringify(await server.dump())).not.toContain('private');
  });

  test('rule 3: a parent takes along the children that the deleting device never saw, and no others', async () => {
    const [gone, kept] = [reading(), reading()];
    const [goneCurve, keptCurve] = [gone, kept].map(({ id }) =>
      reading({}, { kind: 'curve', body: { readingId: id, interval: 0.01, samples: [1, 2] } }),
    );
    await sync(user, [gone, kept, goneCurve, keptCurve]);
    await sync(user, [deleted(gone)]);
    expect(byId(await pullAll(user))).toEqual(byId([deleted(gone), deleted(goneCurve), kept, keptCurve]));
  });

  test('rule 4: a puller misses nothing while eight writers commit at once', async () => {
    const written = Array.from({ length: 8 }, () =>
      Array.from({ length: engine === 'Postgres' ? 100 : 10 }, () => reading()),
    );
    let writing = true;
    const writers = Promise.all(
      written.map(async (records) => {
        let cursor = null;
        for (const record of records) ({ cursor } = await sync(user, [record], cursor));
      }),
    ).finally(() => {
      writing = false;
    });
    const pulled = [];
    let cursor = null;
    for (let pulls = 0; writing && pulls < 350; pulls++) {
      const page = await sync(user, [], cursor);
      pulled.push(...page.records);
      cursor = page.cursor;
    }
    await writers;
    pulled.push(...(await pullAll(user, cursor)));
    expect(pulled.map(({ id }) => id).sort()).toEqual(
      written
        .flat()
        .map(({ id }) => id)
        .sort(),
    );
  });

  test('rule 5: each record gets its own verdict, and odd text is stored as it is', async () => {
    const odd = reading({ note: 'cut \ud83d and \u0000, "\\u0000" \'); --' });
    const twice = reading();
    const again = { ...twice, version: versionAt(2000), body: { ...twice.body, value: 30 } };
    const deep = `${'['.repeat(20_000)}${']'.repeat(20_000)}`;
    const records = [
      odd,
      reading({ value: 4200 }),
      again,
      twice,
      reading({}, { kind: 'toString' }),
      7,
      reading({ big: 'x'.repeat(200_000) }),
      reading({ deep: 'DEEP' }),
    ];
    const { refused } = await user.call(
      syncApi,
      JSON.stringify({ protocol: 1, cursor: null, records }).replace('"DEEP"', deep),
    );
    expect(refused.map(({ index, reason }) => `${index} ${reason}`)).toEqual([
      '1 invalid',
      '4 unknownKind',
      '5 invalid',
      '6 tooLarge',
      '7 tooLarge',
    ]);
    expect(byId(await pullAll(user))).toEqual(byId([odd, again]));
  });

  test('rule 7: a cursor from before a restore is not recognised, even once the counter has passed it', async () => {
    const before = await sync(user, [reading()]);
    const backup = await server.dump();
    const lost = await sync(user, [reading()], before.cursor);
    await server.restore(backup);
    await sync(user, [reading()], before.cursor);
    await sync(user, [reading()], before.cursor);
    expect(await sync(user, [reading()], lost.cursor)).toEqual({ status: 200, outcome: 'startOver' });
    expect(await pullAll(user)).toHaveLength(3);
  });

  test('rule 9: unknown fields survive, and another protocol is refused', async () => {
    const newer = reading({ altitude: 1800, _id: 'not ours', weather: { wind: [1, null] } });
    await sync(user, [newer]);
    expect(await pullAll(user)).toEqual([newer]);
    expect(await user.call(syncApi, { protocol: 2, cursor: null, records: [] })).toMatchObject({
      status: 400,
      error: 'unsupportedProtocol',
    });
  });

  test('a full account refuses new records, and has room again after a deletion', async () => {
    const large = () => Array.from({ length: 2000 }, () => reading({ note: 'x'.repeat(1500) }));
    const [first, second, third] = [large(), large(), large()];
    await sync(user, first);
    await sync(user, second);
    expect((await sync(user, third)).refused).toEqual(
      third.map((_, index) => ({ index, reason: 'storageFull' })),
    );
    await sync(user, first.map(deleted));
    expect((await sync(user, third)).refused).toEqual([]);
  });
});
