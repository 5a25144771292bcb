import {
  addReading,
  agree,
  appIsCached,
  button,
  choose,
  heading,
  onboard,
  openSample,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('the emergency screen needs nothing, and a diary needs the disclaimer', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Emergency');
  await expect(button(page, 'Call 112')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Continue without an account');
  await expect(page.getByRole('alert')).toHaveText('Confirm this first.');
});

test('after one visit the app loads and saves offline', async ({ page, context }) => {
  await startDiary(page);
  await appIsCached(page);
  await context.setOffline(true);
  await page.goto('/settings');
  await expect(text(page, 'This browser may clear your diary')).toBeVisible();
  await openTab(page, 'Home');
  await addReading(page, 410);
  await page.reload();
  await expect(button(page, /^Peak flow 410/)).toBeVisible();
});

test('a second tab says what it waits for, then takes over', async ({ page, context }) => {
  await startDiary(page);
  await addReading(page, 410);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'The diary is open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, /^Peak flow 410/)).toBeVisible();
});

test('the sample diary is labelled, and nothing of it reaches the person’s own', async ({ page }) => {
  await openSample(page, 60);
  await addReading(page, 411);
  await expect(text(page, 'Sample diary')).toBeVisible();
  await tap(page, 'Leave');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await tap(page, 'Continue without an account');
  await onboard(page);
  await tap(page, 'History');
  await expect(text(page, 'Nothing recorded yet')).toBeVisible();
});

test('deleting all data leaves an empty diary, and the language is kept', async ({ page }) => {
  await startDiary(page, 500);
  await addReading(page, 410);
  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await agree(page, 'Delete');
  await tap(page, 'Continue without an account');
  await onboard(page);
  await expect(text(page, 'No readings yet')).toBeVisible();
  await openTab(page, 'Settings');
  await choose(page, 'Deutsch');
  await page.reload();
  await expect(heading(page, 'Einstellungen')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('a database that cannot be read shows an error, never an empty diary', async ({ page, guard }) => {
  await startDiary(page);
  guard.allow(/404/); // This page has no favicon.
  await page.goto('/icon.svg');
  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of folder.values()) {
      if ((await file.getFile()).size <= 4096) continue;
      // The first 4096 bytes are the pool's own header; the database follows.
      const writer = await file.createWritable({ keepExistingData: true });
      await writer.write({ type: 'write', position: 4096, data: 'not a database' });
      await writer.close();
    }
  });
  await page.goto('/');
  await expect(text(page, 'Your diary could not be opened')).toBeVisible();
  await expect(button(page, 'Emergency')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('a start waits for files that the page before still holds', async ({ page, context, guard }) => {
    await startDiary(page);
    guard.allow(/404/);
    await page.goto('/icon.svg');
    await context.route('/holder.js', (route) =>
      route.fulfill({
        contentType: 'text/javascript',
        body: `(async () => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        const file = (await folder.values().next()).value;
        while (!(self.held = await file.createSyncAccessHandle().catch(() => {})));
        postMessage('held');
      })()`,
      }),
    );
    await page.evaluate(
      `new Promise((held) => ((window.holder = new Worker('/holder.js')).onmessage = () => held()))`,
    );
    const next = await context.newPage();
    await next.goto('/');
    await next.waitForEvent('load');
    await page.close();
    await expect(button(next, 'Add reading')).toBeVisible();
  });
});
