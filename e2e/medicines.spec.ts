import { readFile } from 'node:fs/promises';
import { readPdf } from '@asthma-diary/report/testing/pdf';
import {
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

const stock = (page) => page.getByRole('region', { name: 'Stock' });

async function beginMedicine(page, name: string) {
  await openTab(page, 'Medicines');
  await tap(page, 'Add medicine');
  await tap(page, 'Enter manually');
  await field(page, 'Name').fill(name);
}

/** Two puffs at 08:00 and 20:00, as the form suggests. */
async function addController(page, units: number) {
  await beginMedicine(page, 'Budesonide');
  await field(page, 'In the pack now (puffs)').fill(String(units));
  await tap(page, 'Save');
  await expect(heading(page, 'Medicines')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  // A Monday.
  await page.clock.install({ time: '2027-03-01T07:50:00+01:00' });
  await startDiary(page);
});

test('check 4: Taken leaves 28 of 30 puffs and 7 days, with the low-stock warning', async ({ page }) => {
  await addController(page, 30);
  await tap(page, /^Budesonide/);
  await tap(page, /^Taken: .*08:00/);
  await expect(stock(page)).toContainText('28 puffs7 days left');
  await expectAccessible(page);
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await expect(text(page, 'Budesonide: 7 days left')).toBeVisible();

  await tap(page, 'Add pack');
  await field(page, 'In the new pack (puffs)').fill('120');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(text(page, 'days left')).toBeHidden();
  await tap(page, /^Budesonide · /);
  await tap(page, /^Undo: /);
  await tap(page, 'Correct counter');
  await field(page, 'The counter shows (puffs)').fill('12');
  await tap(page, 'Save');
  await expect(stock(page)).toContainText(/132\spuffs.*In use: 12\spuffs\sUnopened: 120/s);
});

test('check 5: an untouched 08:00 dose shows as missed at 10:01, and can still be marked taken', async ({
  page,
}) => {
  await addController(page, 120);
  await openTab(page, 'Home');
  await page.clock.fastForward('02:00:00');
  await expect(text(page, 'Due 08:00')).toBeVisible();
  await page.clock.pauseAt('2027-03-01T10:01:00+01:00');
  await page.clock.resume();
  await expect(text(page, 'Missed · 08:00')).toBeVisible();

  await page.clock.fastForward(3 * 24 * 60 * 60 * 1000);
  await tap(page, /^Budesonide · /);
  await tap(page, /^Mon,? 1 Mar, 08:00 Missed/);
  await field(page, 'Time').fill('08:15');
  await tap(page, 'Save');
  await expect(button(page, /1 Mar, 08:00 Taken 08:15/)).toBeVisible();
  await expect(stock(page)).toContainText('118 puffs');

  await page.goto('/export');
  const download = page.waitForEvent('download');
  await tap(page, 'Download PDF');
  const pdf = await readPdf(await readFile(await (await download).path()));
  expect(pdf.pages[0]).toMatch(/Budesonide 1 Mar 2027: 2 puffs at 08:00, 20:00 1 0 6/);
  expect(pdf.text).toContain('Taken as scheduled: Budesonide 08:15 (2)');
});

test('check 6: a reminder a minute ahead arrives, and its tap opens Add reading', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await page.addInitScript(`window.Notification = class extends Notification {
    constructor(...args) { super(...args); window.lastNotification = this; this.shownAt = new Date(); }
  }`);
  await page.goto('/reminders');
  await expect(text(page, 'reminders come only while this page is open')).toBeVisible();
  await tap(page, 'Add reminder');
  await field(page, 'Time').fill('07:51');
  await tap(page, 'Save');
  await expect(page.getByRole('switch', { name: 'Reminder: 07:51 · Peak flow' })).toBeChecked();
  await tap(page, 'Back');
  await expect(button(page, 'Measure peak flow 07:51')).toBeVisible();
  // In steps: one leap could pass the whole minute between two of the planner's reads.
  await expect(async () => {
    await page.clock.runFor(5000);
    expect(await page.evaluate('window.lastNotification?.title')).toBe('Measure peak flow');
  }).toPass({ intervals: [250], timeout: 30_000 });
  expect(await page.evaluate('lastNotification.shownAt.toTimeString()')).toMatch(/^07:51:00/);
  await page.evaluate(`lastNotification.dispatchEvent(new Event('click'))`);
  await expect(heading(page, 'Add reading')).toBeVisible();
});

test('scenario 4: without permission Home and Reminders say so; on the page a dose’s reminder still works', async ({
  page,
}) => {
  await addController(page, 120);
  await openTab(page, 'Home');
  await expect(text(page, /^(Reminders need your permission|Notifications are off)$/)).toBeVisible();
  await tap(page, 'Reminders');
  await expect(text(page, /^(Reminders need your permission|Notifications are off)$/)).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(page.getByRole('alert')).toContainText('Your 08:00 dose');
  await expect(page.getByRole('alert')).not.toContainText('Budesonide');
  await tap(page, 'Taken');
  await expect(button(page, /^Budesonide · 2\spuffs 08:00 · taken 08:00/)).toBeVisible();
});

test('a reliever from the catalog, found despite a typo; puffs come off the right inhaler', async ({
  page,
}) => {
  await openTab(page, 'Medicines');
  for (const [query, product] of [
    ['sultanoll', /^Sultanol Dosier/],
    ['PZN 00495906', /^Berotec N/],
  ]) {
    await tap(page, 'Add medicine');
    await field(page, 'Name, substance or PZN').fill(query);
    await tap(page, product);
    await expect(text(page, 'Check the strength and the pack size')).toBeVisible();
    await tap(page, 'Save');
  }
  await openTab(page, 'Home');
  await tap(page, /^Berotec N, 2/);
  await tap(page, 'Log symptoms');
  await tap(page, /^More Reliever/);
  await answer(page, 'Which reliever?', 'Sultanol Dosier-Aerosol');
  await tap(page, 'Save');
  await openTab(page, 'Medicines');
  await expect(button(page, /as needed/)).toHaveText([
    /^Berotec.*198\spuffs left/,
    /^Sultanol.*199\spuffs left/,
  ]);
});

test('scenario 14: a taper with halves typed three ways; then stopping and deleting', async ({ page }) => {
  await beginMedicine(page, 'Prednisolone');
  await choose(page, 'Tablet');
  await field(page, 'Amount 1 (tablets)').fill('0,5');
  await tap(page, 'Days, course and warnings');
  await field(page, 'Last day').fill('2027-03-10');
  for (const [index, amount] of ['0.5', '.5'].entries()) {
    await tap(page, 'Add a step down or up');
    await field(page, `Step ${index + 1} from`).fill(`2027-03-0${4 + index}`);
    await field(page, `Step ${index + 1} amount (tablets)`).fill(amount);
  }
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(
    page,
    /^Prednisolone 0.5\stablets at 08:00 · 0.5\stablets from 4 Mar · 0.5\stablets from 5 Mar · until 10 Mar$/,
  );

  await tap(page, 'Edit');
  await field(page, 'Time 1').fill('09:00');
  await tap(page, 'Save');
  await tap(page, /^Taken: .*09:00/);
  await tap(page, 'Stop taking it');
  await agree(page, 'Stop taking it');
  await expect(button(page, 'Start again')).toBeVisible();
  await tap(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('recorded doses (1)');
  await agree(page, 'Delete');
  await expect(text(page, 'No medicines yet')).toBeVisible();
});
