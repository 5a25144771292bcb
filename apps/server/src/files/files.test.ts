import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { accountsApi } from '@asthma-diary/core/api/accounts';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { skipForWantOf } from '../../../../scripts/prerequisites.js';
import { documentOf, download, pdfOf, SECRET, upload } from '../testing/files';
import { sync } from '../testing/records';
import { SEAWEED_ADVICE, startS3, weed } from '../testing/seaweed';
import { engines, PASSWORD, scratchFolder, startTestServer, type TestServer } from '../testing/server';

if (!weed) skipForWantOf('The storage tests on S3', SEAWEED_ADVICE);

describe.each([['disk', engines[0]], ...(weed ? [['S3', engines.at(-1)]] : [])])('on %s', (place, engine) => {
  let server: TestServer;
  let s3: Awaited<ReturnType<typeof startS3>> | undefined;
  beforeAll(async () => {
    s3 = place === 'S3' ? await startS3() : undefined;
    server = await startTestServer(engine, { STORAGE_MB_PER_USER: '1', ...s3?.env });
  });
  afterAll(async () => {
    await server?.stop();
    await s3?.stop();
  });

  async function announced(bytes = pdfOf(200_000)) {
    const user = await server.signUp();
    const record = documentOf(bytes);
    await sync(user, [record]);
    const held = () => server.files.storage.list(user.accountId);
    return { user, record, id: record.id, bytes, held };
  }
  async function stored() {
    const file = await announced();
    expect((await upload(server, file.user, file.id, file.bytes)).status).toBe(200);
    return file;
  }

  test('a file comes back to its owner alone, and is not readable as it lies', async () => {
    const { user, record, id, bytes } = await stored();
    const reply = await download(server, user, id);
    expect(Buffer.from(await reply.arrayBuffer()).equals(bytes)).toBe(true);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    const lying = await buffer(await server.files.storage.get(user.accountId, id));
    expect(lying.includes(SECRET)).toBe(false);

    const other = await server.signUp();
    expect((await upload(server, other, id, bytes)).status).toBe(404);
    await sync(other, [record]);
    expect((await download(server, other, id)).status).toBe(404);
    // Not even a copy in their own folder opens with their key.
    const copy = join(scratchFolder(), 'copy');
    writeFileSync(copy, lying);
    await server.files.storage.put(other.accountId, id, copy);
    await expect(download(server, other, id).then((got) => got.arrayBuffer())).rejects.toThrow();
  });

  test('what is not the described file, or passes the limit, is refused and leaves nothing', async () => {
    const { user, id, held } = await announced();
    const refusal = async (...args) => (await (await upload(server, ...args)).json()).error;
    expect(await refusal(user, id, pdfOf(200_000))).toBe('invalidRequest');
    expect(await refusal(user, id, pdfOf(300_000))).toBe('tooLarge');
    expect(await refusal(user, '../x', pdfOf(100))).toBe('invalidRequest');
    const page = await announced(Buffer.from('<html>%PDF-1.4'));
    expect(await refusal(page.user, page.id, page.bytes)).toBe('unsupportedMediaType');
    const large = await announced(pdfOf(1_100_000));
    expect(await refusal(large.user, large.id, large.bytes)).toBe('storageFull');
    expect([await held(), readdirSync(server.files.incomingFolder)]).toEqual([[], []]);
  });

  const deletions = {
    document: ({ user, record }) => sync(user, [{ ...record, body: null }]),
    account: ({ user }) => user.call(accountsApi.deleteAccount, { password: PASSWORD }),
  };
  test.each(Object.keys(deletions))(
    'deleting the %s removes the bytes, also when it is cut short',
    async (what) => {
      const [whole, cut] = [await stored(), await stored()];
      await deletions[what](whole);
      expect([await whole.held(), (await cut.held()).length]).toEqual([[], 1]);

      vi.spyOn(server.files.storage, what === 'account' ? 'removeAll' : 'remove').mockRejectedValueOnce(
        new Error('cut'),
      );
      await deletions[what](cut);
      expect(await cut.held()).toHaveLength(1);
      await server.restart();
      await vi.waitFor(async () => expect(await cut.held()).toEqual([]), 10_000);
    },
  );
});
