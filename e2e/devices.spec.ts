import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readPdf } from '../packages/report/src/testing/pdf';
import { pairAndMeasure } from './support/devices';
import {
  addReading,
  agree,
  answer,
  button,
  choose,
  field,
  heading,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, expectAccessible, test } from './support/test';

/** Lets the simulated devices get on, until that text shows. */
const hurryTo = (page: Page, content: string | RegExp) =>
  expect(async () => {
    if (!(await text(page, content).isVisible())) await page.clock.runFor(500);
    expect(await text(page, content).isVisible()).toBe(true);
  }).toPass({ intervals: [0] });

/** From here on the page's time passes only when the test says so. */
async function holdClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
}

test('check 7: with Bluetooth denied, measuring explains why and offers to enter the value', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const query = navigator.permissions.query.bind(navigator.permissions);
    navigator.permissions.query = (asked) =>
      asked.name === 'bluetooth' ? Promise.resolve({ state: 'denied' }) : query(asked);
  });
  await startDiary(page);
  await tap(page, 'Add reading');
  await tap(page, 'Measure with device');
  await expect(text(page, 'Bluetooth permission is denied')).toBeVisible();
  await expect(text(page, 'Allow Bluetooth for it in the settings')).toBeVisible();
  await tap(page, 'Enter manually');
  await page.getByRole('textbox').first().fill('420');
  await tap(page, 'Save');
  await expect(text(page, /^420 L\/min/)).toBeVisible();
});

test('three blows with a cough in the second: drawn live, the best kept, its curve shown and printed', async ({
  page,
}) => {
  await page.clock.install();
  await startDiary(page, 500);
  await pairAndMeasure(page, 'Sim Spirometer');
  await holdClock(page);
  await hurryTo(page, 'Keep blowing');
  const livePoints = async () => (await page.getByTestId('live-curve').getAttribute('d')).split('L').length;
  const early = await livePoints();
  await page.clock.runFor(300);
  await expect.poll(livePoints).toBeGreaterThan(early);

  await hurryTo(page, 'Blow again');
  await expect(text(page, 'There was a cough in the first second.')).toBeVisible();
  for (const name of ['Enter manually', 'Emergency help']) await expect(button(page, name)).toBeVisible();
  await hurryTo(page, 'The best of your blows counts.');
  await page.clock.resume();
  await expectAccessible(page);
  const blows = await page.getByText(/^\d+\sL\/min · /).allInnerTexts();
  expect(blows).toHaveLength(2);
  const best = Math.max(...blows.map((blow) => Number.parseInt(blow, 10)));
  await tap(page, 'Save');
  await expect(page.getByRole('region', { name: 'Today’s readings' })).toContainText(
    new RegExp(`Simulated device${best} L/min`),
  );

  await page.goto('/history');
  await tap(page, /^FEV1.*Simulated device/);
  await expect(page.getByRole('img', { name: 'Flow-volume curve' }).locator('path')).toHaveCount(3);
  await page.goto('/export');
  const download = page.waitForEvent('download');
  await tap(page, 'Download PDF');
  const pdf = await readPdf(await readFile(await (await download).path()));
  expect(pdf.text).toContain('They are not real measurements.');
  expect(pdf.text).toMatch(
    new RegExp(`Flow-volume curves.*${best} L/min · FEV1 3\\.\\d\\d L Simulated device`),
  );
});

test('a link lost in mid-blow explains itself, and entering by hand keeps the good blow', async ({
  page,
}) => {
  await page.clock.install();
  await startDiary(page);
  await pairAndMeasure(page, 'Sim Spirometer (drops the link)');
  await hurryTo(page, 'The connection was lost');
  await tap(page, 'Enter manually');
  await expect(heading(page, 'Add reading')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, /^4\d\d L\/min/)).toBeVisible();

  await openTab(page, 'Settings');
  await tap(page, 'Devices');
  await tap(page, /^Forget/);
  await agree(page, 'Forget');
  await expect(text(page, 'No device paired yet')).toBeVisible();
});

test("scenario 19: a scale whose clock says 2000 gets the phone's time; a far weight asks whose it is", async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-06T08:00+01:00') });
  await startDiary(page);
  await addReading(page, 72, { type: 'Weight' });
  await pairAndMeasure(page, 'Sim Scale (clock unset)');
  await hurryTo(page, /Weight · Today, 08:0/);
  await tap(page, 'Save');

  await openTab(page, 'Settings');
  await tap(page, /^Add a person/);
  await field(page, 'Name').fill('Mia');
  await field(page, 'Name for the diary so far').fill('Kim');
  await tap(page, 'Save');
  await choose(page, 'Kim');
  await pairAndMeasure(page, 'MIBFS Sim');
  await hurryTo(page, 'Whose weight is this?');
  await tap(page, 'Save');
  await expect(text(page, 'Choose whose weight this is.')).toBeVisible();
  await answer(page, 'Whose weight is this?', 'Mia');
  await tap(page, 'Save');
  await expect(heading(page, 'Today')).toBeVisible();
  await choose(page, 'Mia');
  await expect(text(page, /^Weight 31\.2\skg/)).toBeVisible();
  await choose(page, 'Kim');

  // The weight that was typed a moment before has been updated.
  await page.goto('/history');
  await expect(button(page, /^Weight/)).toHaveText([/72\.5\skg08:0\dSimulated device/]);
  await tap(page, /^Weight/);
  await expect(field(page, 'Date')).toHaveValue('2027-01-06');
});

test('an oximeter is paired and read through Web Bluetooth, and a value under the range leads to help', async ({
  page,
}) => {
  // Chromium's own emulation cannot send notifications.
  await page.addInitScript(() => {
    const sig = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
    const service = { uuid: sig('1822'), getCharacteristics: async () => [spotCheck] };
    const spotCheck = Object.assign(new EventTarget(), {
      service,
      uuid: sig('2a5e'),
      async startNotifications() {
        window.send = (spo2: number) => {
          spotCheck.value = new DataView(Uint8Array.of(0, spo2, 0, 72, 0).buffer);
          spotCheck.dispatchEvent(new Event('characteristicvaluechanged'));
        };
      },
    });
    const gatt = { connect: async () => ({ getPrimaryServices: async () => [service] }), disconnect() {} };
    const device = Object.assign(new EventTarget(), { id: 'one', name: 'Clip', gatt });
    Object.defineProperty(navigator, 'bluetooth', {
      value: { getAvailability: async () => true, requestDevice: async () => device },
    });
  });
  await startDiary(page);
  await pairAndMeasure(page, 'Clip');
  await expect(text(page, 'Put a warm finger in the clip')).toBeVisible();
  await page.evaluate('send(65)');
  await expect(text(page, /Did the meter really show 65\s%/)).toBeVisible();
  await page.evaluate('send(96)');
  await expect(text(page, 'Pulse 72')).toBeVisible();
  await tap(page, 'Save');
  await expect(text(page, /^SpO₂ 96\s%$/)).toBeVisible();
});
