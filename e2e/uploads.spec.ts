import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { MAX_FILE_BYTES, MEGABYTE } from '@asthma-diary/core/files/file';
import { documentOf, pdfOf, upload } from '@asthma-diary/server/testing/files';
import { expect, test } from './support/test';

test('the server’s memory stays flat under twenty 20 MB uploads at once', async ({ request, server }) => {
  test.skip(!existsSync('/proc/self/status'), 'Memory is read from /proc.');
  const megabytes = (name: string) =>
    Number(new RegExp(`${name}:\\s+(\\d+)`).exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))[1]) /
    1024;
  const data = {
    email: `${randomUUID()}@example.org`,
    password: 'quiet harbour lantern',
    device: 'Test',
    consentVersion: 1,
  };
  const user = await (await request.post('/api/auth/sign-up', { data })).json();
  const bytes = pdfOf(MAX_FILE_BYTES);
  const document = documentOf(bytes);
  const records = Array.from({ length: 20 }, () => ({ ...document, id: randomUUID() }));
  await request.post('/api/sync', {
    headers: { authorization: `Bearer ${user.tokens.accessToken}` },
    data: { protocol: 1, cursor: null, records },
  });

  const before = megabytes('VmRSS');
  let peak = before;
  const sampling = setInterval(() => (peak = Math.max(peak, megabytes('VmRSS'))), 10);
  const replies = await Promise.all(records.map(({ id }) => upload(server, user, id, bytes)));
  clearInterval(sampling);
  const growth = Math.round(peak - before);
  console.log(`The server grew by ${growth} MB.`);
  expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
  expect(growth).toBeLessThan((20 * MAX_FILE_BYTES) / MEGABYTE / 4);
});
