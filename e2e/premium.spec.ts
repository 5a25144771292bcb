import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bwip from 'bwip-js';
import { signIn, signUp } from './support/account';
import { launchOptions } from './support/browser';
import { agree, button, field, heading, openSample, openTab, startDiary, tap, text } from './support/steps';
import { expect, expectAccessible, test } from './support/test';

const video = join(tmpdir(), `asthma-diary-camera-${process.pid}.y4m`);

/** One frame, which Chromium plays as its camera. It reads the file whenever the camera starts. */
function showToCamera(options) {
  const [{ pixs, pixx, pixy, sbs }] = bwip.raw(options);
  const bars = sbs?.flatMap((width, index) => Array(width).fill(index % 2 ? 0 : 1));
  const [columns, rows, scale] = bars ? [bars.length, 50, 3] : [pixx, pixy, 10];
  const frame = Buffer.alloc(640 * 480, 235);
  const [left, top] = [(640 - columns * scale) >> 1, (480 - rows * scale) >> 1];
  for (let y = 0; y < rows * scale; y++)
    for (let x = 0; x < columns * scale; x++) {
      const [column, row] = [Math.floor(x / scale), Math.floor(y / scale)];
      if (bars ? bars[column] : pixs[row * columns + column]) frame[(top + y) * 640 + left + x] = 16;
    }
  writeFileSync(
    video,
    Buffer.concat([
      Buffer.from('YUV4MPEG2 W640 H480 F10:1 Ip A1:1 C420jpeg\nFRAME\n'),
      frame,
      Buffer.alloc(640 * 240, 128),
    ]),
  );
}

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ],
  },
});
test.afterAll(() => rmSync(video, { force: true }));

async function scan(page) {
  await openTab(page, 'Medicines');
  await tap(page, 'Add medicine');
  await tap(page, 'Scan code');
}

async function buy(page) {
  await tap(page, /^Buy for 4.99/);
  await agree(page, 'Buy in the sandbox');
}

test('check 8: Scan code shows the paywall, and after the purchase reads a pack', async ({
  page,
  otherDevice,
}) => {
  showToCamera({ bcid: 'gs1datamatrix', text: '(01)04150093036304(21)1234567890AB(10)K77(17)290600' });
  const email = await signUp(page);
  await scan(page);
  await expect(text(page, 'Sandbox store')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Buy for/);
  await agree(page, 'Cancel');
  await expect(text(page, 'The purchase was cancelled')).toBeVisible();
  await page.waitForTimeout(500);
  await buy(page);
  await expect(field(page, 'Name')).toHaveValue(/Symbicort/);
  await expect(field(page, /^Expiry/)).toHaveValue('2029-06-30');
  await field(page, 'In the pack now (puffs)').fill('120');
  await tap(page, 'Save');

  showToCamera({ bcid: 'code39', text: '-09303630' });
  await scan(page);
  await tap(page, 'Record a new pack');
  await tap(page, 'Save');
  await expect(text(page, '240 puffs left')).toBeVisible();

  showToCamera({ bcid: 'ean13', text: '9088882444236' });
  await scan(page);
  await expect(text(page, 'This code is not known yet')).toBeVisible();
  await field(page, 'Name').fill('From Vienna');
  await tap(page, 'Save');
  await scan(page);
  await expect(text(page, 'This medicine is in your list')).toBeVisible();

  const second = await otherDevice();
  await signIn(second, email);
  await openTab(second, 'Settings');
  await tap(second, /^Premium/);
  await expect(text(second, 'Premium is unlocked')).toBeVisible();
});

test('a photo needs premium, and stays visible after a refund', async ({ page }) => {
  await startDiary(page);
  await openTab(page, 'Medicines');
  await tap(page, 'Add medicine');
  await tap(page, 'Enter manually');
  await field(page, 'Name').fill('Spray');
  await tap(page, 'Save');
  await tap(page, /^Spray/);
  await tap(page, 'Add a photo');
  await buy(page);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Pick a photo');
  await (await chooser).setFiles({
    name: 'spray.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect(page.getByRole('img', { name: 'Photo of Spray' })).toBeAttached();

  await page.evaluate(() => localStorage.removeItem('sandbox-store-purchase'));
  await page.goto('/medicines');
  await tap(page, 'At a glance');
  await tap(page, /Photo of Spray/);
  await expect(button(page, 'Change the photo')).toBeVisible();
  await tap(page, 'Delete photo');
  await agree(page, 'Delete');
  await expect(page.getByRole('img', { name: 'Photo of Spray' })).toHaveCount(0);
});

test('with the camera denied, scanning and new photos are hidden', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openSample(page, 10);
  await openTab(page, 'Medicines');
  await tap(page, 'Add medicine');
  await expect(text(page, 'The camera is not allowed')).toBeVisible();
  await expect(button(page, 'Scan code')).toHaveCount(0);
  await expect(button(page, 'Enter manually')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^Montelukast/);
  await expect(heading(page, 'Montelukast')).toBeVisible();
  await expect(button(page, 'Add a photo')).toHaveCount(0);
});

test('only the sandbox’s own chunk holds its store', async ({ request, server }) => {
  const folder = 'dist/web/_expo/static/js/web';
  const holders = readdirSync(folder).filter((name) =>
    readFileSync(join(folder, name), 'utf8').includes('sandbox-store-purchase'),
  );
  expect(holders).toEqual([expect.stringMatching(/^sandboxKit-/)]);
  const path = `/_expo/static/js/web/${holders[0]}`;
  expect((await request.get(server.url + path)).status()).toBe(200);
});
