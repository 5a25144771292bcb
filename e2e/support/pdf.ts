import { readFile } from 'node:fs/promises';
import { readPdf } from '@asthma-diary/report/testing/pdf';
import { tap } from './steps';

export async function downloadPdf(page) {
  const download = page.waitForEvent('download');
  await tap(page, 'Download PDF');
  return readPdf(await readFile(await (await download).path()));
}
