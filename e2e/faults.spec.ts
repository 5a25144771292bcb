/** The app in the middle of a save, and with its storage full. */
import { addReading, button, heading, startDiary, tap, text } from './support/steps';
import { expect, test } from './support/test';

const valuesOnHome = async (page) =>
  (await page.getByRole('button', { name: /^Peak flow \d+/ }).allInnerTexts()).map((row) =>
    Number(/\d+/.exec(row)),
  );

test('a crash at any step of a save leaves every earlier entry, and the new one whole or not at all', async ({
  page,
  context,
}) => {
  await startDiary(page, 500);
  await addReading(page, 400);
  const kept = [400];
  // The last message to SQLite's worker that gets through: after BEGIN, inside the insert, before COMMIT, and COMMIT.
  for (const [index, last] of ['BEGIN', 'INSERT', 'before COMMIT', 'COMMIT'].entries()) {
    await tap(page, 'Add reading');
    await page
      .getByRole('textbox')
      .first()
      .fill(String(410 + index));
    await page.evaluate((last) => {
      const post = Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message) {
        const source = message.data?.source ?? '';
        if (last === 'before COMMIT' && source === 'COMMIT') window.stopped = true;
        if (window.stopped || window.stopping) return;
        window.stopping = source.startsWith(last);
        if (window.stopping) this.addEventListener('message', () => Object.assign(window, { stopped: true }));
        post.call(this, message);
      };
    }, last);
    await tap(page, 'Save');
    await page.waitForFunction(() => window.stopped);
    const crashed = page.waitForEvent('crash');
    (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
    await crashed;
    await page.close();

    page = await context.newPage();
    await page.goto('/');
    if (last === 'COMMIT') kept.unshift(410 + index);
    await expect.poll(() => valuesOnHome(page)).toEqual(kept);
  }
});

test('with the storage full a save says so and keeps what was typed, and works once there is room', async ({
  page,
  context,
  baseURL,
}) => {
  await startDiary(page, 500);
  await addReading(page, 400);
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.reload();
  await tap(page, 'Add reading');
  await page.getByRole('textbox').first().fill('410');
  await tap(page, 'Save');
  await expect(text(page, 'Not saved. The device may be out of storage')).toBeVisible();
  await expect(page.getByRole('textbox').first()).toHaveValue('410');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await button(page, 'Save').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect.poll(() => valuesOnHome(page)).toEqual([410, 400]);
});
