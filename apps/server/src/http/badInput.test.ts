/** Generated input for every route in `routes`, so that a new one is covered too. SEED and RUNS explore further. */
import { errorStatuses } from '@asthma-diary/core/api/errors';
import { FILE_ID_HEADER, UPLOAD_TYPE } from '@asthma-diary/core/api/files';
import { definitionOf, kinds } from '@asthma-diary/core/records/registry';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { routes } from '../app';
import { documentOf, pdfOf } from '../testing/files';
import { nearly, odd } from '../testing/generate';
import { startOutside } from '../testing/pollen';
import { pullAll, reading, sync } from '../testing/records';
import { engines, PASSWORD, startTestServer, type TestServer, type TestUser } from '../testing/server';

const numRuns = Number(process.env.RUNS ?? 30);

const record = fc.oneof(
  ...kinds.map((kind) =>
    fc
      .tuple(
        nearly(definitionOf(kind).schema),
        fc.dictionary(fc.constantFrom('newField', '__proto__', '"', '\u0000'), odd, { maxKeys: 1 }),
      )
      .map(([body, unknown]) => reading({}, { kind, body: { ...unknown, ...body } })),
  ),
);
const spoiledRecord = fc
  .tuple(record, fc.constantFrom(...Object.keys(reading())), odd)
  .map(([whole, field, value]) => ({ ...whole, [field]: value }));

const tenths = (limit: number) =>
  fc.integer({ min: -limit * 10, max: limit * 10 }).map((count) => count / 10);
const headerText = fc.stringMatching(/^[ -~]{0,40}$/);
const notAsAgreed = {
  payload: fc.oneof(
    fc.uint8Array().map(Buffer.from),
    fc.json(),
    fc.constantFrom('{"__proto__":{"a":1}}', '{"a":1e999}', '['.repeat(8000) + ']'.repeat(8000), '{"a":'),
  ),
  type: fc.oneof(fc.constantFrom('application/json', UPLOAD_TYPE, 'multipart/form-data'), headerText),
  other: fc.dictionary(
    fc.constantFrom('authorization', 'accept-encoding', 'content-encoding', 'range', FILE_ID_HEADER),
    headerText,
    { maxKeys: 1 },
  ),
};

describe.each(process.env.RUNS ? engines : engines.slice(-1))('on %s', (engine) => {
  let server: TestServer;
  let outside: Awaited<ReturnType<typeof startOutside>>;
  beforeAll(async () => {
    outside = await startOutside();
    server = await startTestServer(engine, outside.env);
  });
  afterAll(async () => {
    await server.stop();
    outside.stop();
  });

  test.for(routes.map(({ endpoint }) => [endpoint.path, endpoint]))(
    '%s answers as agreed or names what is wrong, and never fails',
    async ([path, endpoint]) => {
      let user: TestUser;
      const document = documentOf(pdfOf(30));
      async function newUser() {
        await server.forgetTries();
        user = await server.signUp();
        await sync(user, [document]);
      }
      await newUser();
      const own = (read: () => unknown) => fc.constant(null).map(read);
      const hints = {
        email: fc.oneof(
          own(() => user.email),
          fc.emailAddress(),
        ),
        accountId: own(() => user.accountId),
        refreshToken: own(() => user.tokens.refreshToken),
        password: fc.constant(PASSWORD),
        current: fc.constant(PASSWORD),
        id: fc.constant(document.id),
        device: fc.string({ unit: 'binary', minLength: 1 }),
        today: fc.constant('2027-04-10'),
        timeZone: fc.constant('Europe/Berlin'),
        country: fc.constant('DE'),
        code: fc.constant('01417699'),
        lat: tenths(90),
        lon: tenths(180),
        protocol: fc.constant(1),
        records: fc.array(fc.oneof(record, spoiledRecord)),
      };
      const asAgreed = {
        payload: endpoint.body
          ? nearly(endpoint.body, hints).map((body) => JSON.stringify(body))
          : fc.constant(undefined),
        type: fc.constant(endpoint.body && 'application/json'),
        other: fc.constant({}),
      };

      let reachedHandler = false;
      async function send({ payload, type, other }) {
        await server.forgetTries();
        const headers = {
          authorization: `Bearer ${user.tokens.accessToken}`,
          [FILE_ID_HEADER]: document.id,
          ...(type && { 'content-type': type }),
          ...other,
        };
        // An address for each route, or the limit on requests would answer in the routes' place.
        const remoteAddress = `10.0.0.${routes.findIndex((each) => each.endpoint === endpoint)}`;
        const response = await server.inject({
          method: endpoint.method,
          url: path,
          headers,
          payload,
          remoteAddress,
        });
        const reply = response.json();
        expect(response.statusCode, response.body).toBeLessThan(500);
        if (response.statusCode === 200) endpoint.reply.parse(reply);
        else
          expect([errorStatuses[reply.error], reply.message]).toEqual([
            response.statusCode,
            expect.any(String),
          ]);
        reachedHandler ||= !/^body/.test(reply.message ?? '');
        if (reply.error === 'tokenExpired' && !('authorization' in other)) await newUser();
      }
      await fc.assert(fc.asyncProperty(fc.record(asAgreed), send), { numRuns });
      expect(reachedHandler, 'no generated body was valid: add a hint').toBe(true);
      await fc.assert(fc.asyncProperty(fc.record(notAsAgreed), send), { numRuns });
    },
  );

  test('a generated record of any kind is refused, or comes back as it was sent', async () => {
    await server.forgetTries();
    const user = await server.signUp();
    let cursor = null;
    const kept = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(record, { minLength: 20, maxLength: 30 }), async (generated) => {
        const records = JSON.parse(JSON.stringify(generated));
        const reply = await sync(user, records, cursor);
        const accepted = records.filter((_, at) => !reply.refused.some(({ index }) => index === at));
        const byId = (list) => Object.fromEntries(list.map((each) => [each.id, each]));
        const pulled = await pullAll(user, cursor);
        cursor = reply.cursor;
        expect(byId(pulled)).toEqual(byId(accepted));
        for (const { kind } of accepted) kept.add(kind);
      }),
      { numRuns, endOnFailure: true },
    );
    expect(kept.size).toBeGreaterThan(kinds.length / 2);
  });
});
