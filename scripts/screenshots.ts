/** Takes the manual's pictures from the sample diary. */

import { chromium } from '@playwright/test';
import { launchOptions, phone } from '../e2e/support/browser';
import { pairAndMeasure } from '../e2e/support/devices';
import { startServer } from '../e2e/support/server';
import { field, openSample, openTab, tap, text } from '../e2e/support/steps';

const server = await startServer();
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ ...phone, baseURL: server.url, deviceScaleFactor: 1.5 });
await page.clock.install({ time: '2027-01-06T18:50:00+01:00' });
await openSample(page);

async function take(name: string, shown: string) {
  await text(page, shown).waitFor();
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await take('home', 'Next up');
await openTab(page, 'Trends');
await take('trends', 'in the green zone');
await page.emulateMedia({ colorScheme: 'dark' });
await openTab(page, 'Medicines');
await take('medicines', 'as needed');
await page.emulateMedia({ colorScheme: 'light' });
await page.goto('/reading');
await page.getByRole('textbox').first().fill('420');
await take('reading', 'Measure with device');
await page.goto('/');
await pairAndMeasure(page, 'Sim Spirometer');
await take('measure', 'Blow again');
await page.goto('/family/add');
await field(page, 'Name').fill('Mia');
await page.getByRole('checkbox', { name: 'Symptoms only' }).click();
await tap(page, 'Save');
await take('family', 'Due for Alex');
await browser.close();
await server.stop();
