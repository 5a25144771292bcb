import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { handOverFile, handOverPdf, removeHandedOverFiles } from './handOver';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = new Uint8Array([37, 80, 68, 70]);

test('check 10: the share sheet opens with the PDF, which is removed afterwards', async () => {
  await handOverPdf('share', 'diary.pdf', bytes);
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri, options.mimeType]).toEqual([expect.stringMatching(/diary\.pdf$/), 'application/pdf']);
  expect(await new File(uri).bytes()).toEqual(bytes);
  removeHandedOverFiles();
  expect(new File(uri).exists).toBe(false);
});

test('closing the print dialog is no error, but a failure is', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(handOverPdf('print', 'diary.pdf', bytes)).resolves.toBeUndefined();
  await expect(handOverPdf('print', 'diary.pdf', bytes)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('a file is written in pieces and shared, and one that fails half way is not', async () => {
  await handOverFile('backup.zip', 'application/zip', async (write) => [bytes, bytes].forEach(write));
  const [uri] = shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([...bytes, ...bytes]);

  shareAsync.mockClear();
  await expect(handOverFile('backup.zip', 'application/zip', () => Promise.reject('full'))).rejects.toBe(
    'full',
  );
  expect([new File(uri).exists, shareAsync.mock.calls]).toEqual([false, []]);
});
