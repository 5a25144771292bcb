/** Draws the phones' icons from the web app's, so that there is one drawing. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';

const rounded = readFileSync('apps/mobile/public/icon.svg', 'utf8');
const lungs = rounded.replace(/<rect.*?>/, '');

const pictures = {
  // The system rounds the corners itself.
  icon: { size: 1024, svg: rounded.replace(/ rx="\d+"/, '') },
  // Android shows only the middle two thirds of this layer.
  foreground: { size: 1024, svg: lungs.replace('0 0 64 64', '-18 -18 100 100') },
  splash: { size: 512, svg: rounded },
  notification: { size: 96, svg: lungs.replace('0 0 64 64', '8 8 48 48') },
};

const browser = await chromium.launch(launchOptions);
for (const [name, { size, svg }] of Object.entries(pictures)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
