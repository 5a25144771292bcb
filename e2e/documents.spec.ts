import { readdirSync } from 'node:fs';
import { sampleFiles } from '@asthma-diary/core/sample/documents';
import { signUp } from './support/account';
import {
  addReading,
  agree,
  appIsCached,
  button,
  field,
  heading,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, expectAccessible, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const PLAN = Buffer.from([...sampleFiles('en').values()][0]);

async function pick(page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/pdf' });
}

async function openForm(page) {
  await openTab(page, 'Settings');
  await tap(page, 'Documents');
  await expect(text(page, 'No documents yet')).toBeVisible();
  await tap(page, 'Add document');
}

test('check 11: a plan added offline opens from a red reading, uploads later, and is gone once deleted', async ({
  page,
  context,
  server,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  await signUp(page);
  await appIsCached(page);
  await context.setOffline(true);

  await openForm(page);
  await pick(page, 'My_plan.pdf', PLAN);
  await expect(field(page, 'Title')).toHaveValue('My plan');
  await tap(page, 'Save');
  await expect(text(page, 'waiting to upload')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await addReading(page, 200);
  await tap(page, 'Open my emergency plan');
  await expect(heading(page, 'My plan')).toBeVisible();
  const isDrawn = (canvas) =>
    canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some((value) => value > 0 && value < 100);
  await expect.poll(() => page.locator('canvas').evaluate(isDrawn)).toBe(true);
  await expectAccessible(page);
  const address = page.url();
  const id = new URL(address).searchParams.get('id');
  const isOnServer = () => readdirSync(server.dataDir, { recursive: true }).some((path) => path.endsWith(id));
  await page.goto('/emergency');
  await expect(button(page, 'Open my emergency plan')).toBeVisible();

  await context.setOffline(false);
  await page.goto('/documents');
  await expect.poll(isOnServer).toBe(true);
  await tap(page, 'Rename or delete My plan');
  await tap(page, 'Delete');
  await agree(page, 'Delete');
  await expect(text(page, 'No documents yet')).toBeVisible();
  await expect.poll(isOnServer).toBe(false);
  await page.goto(address);
  await expect(heading(page, 'Documents')).toBeVisible();
});

test('a bad file is refused with its cause, and a photo loses its metadata, is renamed and shown', async ({
  page,
}) => {
  await startDiary(page, 500);
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await openForm(page);
  for (const [name, bytes, message] of [
    ['a.pdf', Buffer.alloc(0), 'is empty'],
    ['a.pdf', Buffer.alloc(20 * 1024 * 1024 + 1), /too large: 20.1\sMB/],
    ['a.pdf', jpeg, 'named as a PDF but is a JPEG'],
    ['a.txt', Buffer.from('text'), 'not a PDF, JPEG or PNG'],
    ['a.jpg', jpeg.subarray(0, 20), 'damaged'],
  ]) {
    await pick(page, name, bytes);
    await expect(text(page, message)).toBeVisible();
  }
  const exif = Buffer.from('\xff\xe1\x00\x0eExif\0\0Vienna', 'latin1');
  await pick(page, 'Letter.JPG', Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]));
  await expect(field(page, 'Title')).toHaveValue('Letter');
  await tap(page, 'Save');
  await tap(page, 'Rename or delete Letter');
  await field(page, 'Title').fill('Clinic');
  await tap(page, 'Save');
  await tap(page, /^Clinic/);
  const shown = await page
    .locator('img[alt="Clinic"]')
    .evaluate(async ({ src }) => (await fetch(src)).text());
  expect([shown.includes('JFIF'), shown.includes('Vienna')]).toEqual([true, false]);
});
