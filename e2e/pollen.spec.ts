import { dwdFile, startOutside } from '../apps/server/src/testing/pollen';
import { newAddress, submit, welcome } from './support/account';
import { startServer } from './support/server';
import {
  appIsCached,
  button,
  choose,
  field,
  heading,
  onboard,
  openSample,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, expectAccessible, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const HOUR = 3_600_000;
const cell = (page, name) => page.getByRole('img', { name });

async function openPlace(page) {
  await tap(page, /^Pollen/);
  await tap(page, 'Choose a place for pollen');
}

test('check 9: offline, after a restart, 30 h old values are shown as stale with their time', async ({
  page,
  context,
  guard,
}) => {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Berlin' });
  const outside = await startOutside();
  outside.dwd = dwdFile(today, '1', '2-3', '3');
  const server = await startServer({ DWD_URL: outside.env.DWD_URL });
  try {
    const morning = Date.parse(`${today}T06:00Z`);
    const time = new Date(morning).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/Berlin',
      timeStyle: 'short',
    });
    await page.clock.setFixedTime(morning);
    await welcome(page, server.url);
    await submit(page, 'Create account', newAddress());
    await onboard(page);
    await openPlace(page);
    await field(page, 'Postcode').fill('10115');
    await tap(page, 'Save');
    await expect(text(page, `Last updated: Today, ${time}`)).toBeVisible();
    await tap(page, /^Trees/);
    await expect(cell(page, 'Birch, Today: 1, Low')).toBeVisible();
    await appIsCached(page);

    guard.allow(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/);
    await context.setOffline(true);
    await page.clock.setFixedTime(morning + 30 * HOUR);
    await page.reload();
    await expect(text(page, 'Stale values')).toBeVisible();
    await expect(text(page, `Last updated: Yesterday, ${time}`)).toBeVisible();
    await tap(page, /^Trees/);
    await expect(cell(page, 'Birch, Today: 4, Moderate to high')).toBeVisible();
    await expect(text(page, /^Today, \w+ · Forecast: Deutscher Wetterdienst/)).toBeVisible();
    await expectAccessible(page);

    await context.setOffline(false);
    await expect(text(page, /Last updated: Today/)).toBeVisible();
  } finally {
    // An open page would go on syncing, and log the refused connection.
    await page.close();
    await server.stop();
    outside.stop();
  }
});

test('with location denied, a postcode gives values, and a high allergen a local alert', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.clock.install({ time: Date.parse('2027-06-10T10:00+02:00') });
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await tap(page, 'Continue without an account');
  await tap(page, 'Skip');
  await tap(page, 'Skip');
  await tap(page, 'Use my location');
  await expect(text(page, 'Location is not allowed')).toBeVisible();
  await field(page, 'Postcode').fill('00000');
  await tap(page, 'Continue');
  await expect(text(page, 'This postcode is not known')).toBeVisible();
  await field(page, 'Postcode').fill('10115');
  await tap(page, 'Continue');
  await page.getByRole('checkbox', { name: 'All grasses' }).click();
  await tap(page, 'Continue');
  await expect(
    button(page, /^Pollen\s*Grass.*high.*Trees.*10115 · Brandenburg and Berlin.*Seasonal estimate/is),
  ).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(text(page, /^Pollen today/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await tap(page, 'Open');
  await expect(heading(page, 'Pollen')).toBeVisible();

  await tap(page, /^10115/);
  await choose(page, 'Switzerland');
  await field(page, 'Postcode').fill('8001');
  await tap(page, 'Save');
  await expect(cell(page, 'Weeds, Today: No data')).toBeVisible();
  await expect(text(page, 'Source: MeteoSwiss')).toBeVisible();
});

test('the device’s location names its region, and a place without data says so', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.20849, longitude: 16.37208 });
  await startDiary(page);
  await openPlace(page);
  await tap(page, 'Use my location');
  await expect(text(page, 'Austria (approximate)')).toBeVisible();
  await tap(page, 'Save');
  await tap(page, /^Austria \(/);
  await tap(page, 'Another country');
  await choose(page, 'Spain');
  await field(page, 'Postcode').fill('28001');
  await tap(page, 'Save');
  await expect(text(page, 'No pollen data for this place')).toBeVisible();
});

test('pollen can be laid under a chart', async ({ page }) => {
  await openSample(page, 40);
  await openTab(page, 'Trends');
  await page.getByRole('checkbox', { name: 'Show pollen' }).click();
  await expect(text(page, 'Tree pollen')).toBeVisible();
});
