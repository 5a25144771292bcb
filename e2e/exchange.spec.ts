import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { readPdf } from '@asthma-diary/report/testing/pdf';
import type { Page } from '@playwright/test';
import { signUp } from './support/account';
import { addReading, agree, button, choose, heading, openTab, startDiary, tap, text } from './support/steps';
import { expect, expectAccessible, test } from './support/test';

const samplePath = (name: string) => `packages/exchange/src/testing/samples/${name}`;
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);
const command = (...args: string[]) =>
  spawnSync(process.execPath, ['dist/bin/cli.js', ...args], {
    encoding: 'utf8',
    env: { TZ: 'Europe/Berlin' },
  });

async function pick(page: Page, label: string, file: string | { name: string; buffer: Buffer }) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (await chooser).setFiles(
    typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' },
  );
}

async function download(page: Page, label: string): Promise<string> {
  const started = page.waitForEvent('download');
  await tap(page, label);
  const file = await started;
  const path = test.info().outputPath(`${Date.now()}`, file.suggestedFilename());
  await file.saveAs(path);
  return path;
}

async function openSetting(page: Page, name: string) {
  await page.goto('/settings');
  await tap(page, name);
}

test('a spreadsheet is imported, seen in Trends and undone', async ({ page }) => {
  const rows = [
    'Mein Tagebuch',
    'Datum;Morgens;Gerät B;Notiz',
    `${daysAgo(3)};410;;`,
    `${daysAgo(2)};4100;455;wach`,
  ];
  const file = { name: 'tagebuch.csv', buffer: Buffer.from(rows.join('\r\n'), 'latin1') };
  await startDiary(page, 500);
  await openSetting(page, 'Import entries');
  await pick(page, 'Choose a file', file);
  await expect(text(page, '“4100” is not between 50 and 900 L/min.')).toBeVisible();
  await expect(button(page, 'Import 1 entry')).toBeVisible();
  await tap(page, /^Gerät B/);
  await choose(page, 'Peak flow');
  await choose(page, 'Evening');
  await expectAccessible(page);
  await tap(page, 'Import 2 entries');
  await expect(text(page, '2 entries imported')).toBeVisible();

  await pick(page, 'Choose a file', file);
  await expect(text(page, 'Nothing new')).toBeVisible();
  await tap(page, 'Cancel');

  await tap(page, 'Back');
  await openTab(page, 'Trends');
  await tap(page, /table/i);
  await expect(button(page, /455.*Evening.*Imported.*wach/s)).toBeVisible();
  await expect(button(page, /410.*Morning/s)).toBeVisible();

  await openSetting(page, 'Import entries');
  await tap(page, 'Undo the import of tagebuch.csv');
  await agree(page, 'Undo import');
  await expect(text(page, 'The import was undone')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Trends');
  await expect(text(page, 'Nothing recorded in this period')).toBeVisible();
});

test('an ambiguous date is asked about, a long export can be cancelled, and a wrong file is named', async ({
  page,
}) => {
  await startDiary(page);
  await page.goto('/import');
  await pick(page, 'Choose a file', samplePath('ambiguous-dates.csv'));
  await expect(text(page, 'Which date is “03/04/2026”?')).toBeVisible();
  await expect(button(page, /^Import \d/)).toBeHidden();
  await page.getByRole('radio', { name: /Month first/ }).click();
  await expect(text(page, /4 Mar 2026, 0?7:05/)).toBeVisible();
  await expect(text(page, 'Not taken (3)')).toBeVisible();
  await tap(page, 'Cancel');

  await pick(page, 'Choose a file', { name: 'letter.pdf', buffer: Buffer.from('%PDF-1.7') });
  await expect(page.getByRole('alert')).toContainText('not a CSV file');

  // Reading is held up until Cancel has been tapped.
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    const released = new Promise((release) => Object.assign(window, { release }));
    Blob.prototype.arrayBuffer = function () {
      return released.then(() => read.call(this));
    };
  });
  await pick(page, 'Choose a file', samplePath('apple-health.xml'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await tap(page, 'Cancel');
  await page.evaluate(() => window.release());
  await pick(page, 'Choose a file', samplePath('apple-health.xml'));
  await expect(button(page, 'Import 8 entries')).toBeVisible();
});

test('scenario 18: back up, wipe and restore give the same diary', async ({ page, otherDevice }) => {
  test.slow();
  const note = 'Tight, "very" tight;\n=better by noon';
  const csvOf = async (device: Page) => {
    await device.goto('/export-data');
    return readFileSync(await download(device, 'Export CSV'), 'utf8');
  };
  await startDiary(page, 500);
  await addReading(page, 420, { note });
  await addReading(page, '72,5', { type: 'Weight', date: daysAgo(2) });
  const before = await csvOf(page);
  expect(before).toContain('"Tight, ""very"" tight;\n=better by noon"');
  expect(JSON.parse(readFileSync(await download(page, 'Export FHIR'), 'utf8')).entry).toHaveLength(4);
  await openSetting(page, 'Backup');
  const backup = await download(page, 'Make a backup');

  await openSetting(page, /^Delete all/);
  await agree(page, /^Delete/);
  await tap(page, 'Restore a backup');
  await pick(page, 'Choose a backup', { name: 'cut.zip', buffer: readFileSync(backup).subarray(0, -40) });
  await expect(page.getByRole('alert')).toContainText('damaged');
  await pick(page, 'Choose a backup', backup);
  await expect(text(page, '2 entries')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Restore');
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(text(page, /84\s%/)).toBeVisible();
  expect(await csvOf(page)).toBe(before);

  const other = await otherDevice();
  await signUp(other);
  await openSetting(other, 'Backup');
  await tap(other, 'Restore a backup');
  await pick(other, 'Choose a backup', backup);
  await tap(other, 'Restore');
  await expect(heading(other, 'Today')).toBeVisible();
  expect(await csvOf(other)).toBe(before);

  expect(command('convert', backup, '--spreadsheet', 'en').stdout).toBe(before);
  const out = test.info().outputPath('backup.pdf');
  expect(command('report', backup, '--out', out).status).toBe(0);
  expect((await readPdf(readFileSync(out))).text).toContain('Personal best 500');
});

test('the command names what settles an ambiguous file, reports skipped rows, and makes the PDF', async () => {
  const file = samplePath('ambiguous-dates.csv');
  expect(command('convert', file)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/03\/04\/2026.*--date-order dmy/),
  });
  expect(command('convert', file, '--date-order', 'dmy')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^time,type,value,unit,.*\n2026-04-03T07:05:00,pef,420,L\/min,/),
    stderr: expect.stringMatching(/^Row 3: .*45.*\nRow 4: .*4200.*\nRow 5: .*\n$/),
  });
  const out = test.info().outputPath('diary.pdf');
  expect(command('report', samplePath('german-excel.csv'), '--out', out, '--language', 'de').status).toBe(0);
  expect((await readPdf(readFileSync(out))).text).toMatch(/3,05.*Erkältung/);
});
