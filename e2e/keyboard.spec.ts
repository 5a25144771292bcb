import { heading, startDiary, text } from './support/steps';
import { expect, test } from './support/test';

test('the keyboard alone logs a reading, and reaches nothing of a tab that is hidden', async ({ page }) => {
  async function tabTo(name: string): Promise<string[]> {
    const passed: string[] = [];
    while (passed.at(-1) !== name) {
      expect(passed.length).toBeLessThan(40);
      await page.keyboard.press('Tab');
      passed.push(await page.evaluate(() => document.activeElement.textContent));
    }
    await page.keyboard.press('Enter');
    return passed;
  }
  await startDiary(page, 500);
  await tabTo('Add reading');
  await expect(page.getByRole('textbox').first()).toBeFocused();
  await page.keyboard.type('420\n');
  await expect(text(page, 'Green zone · 84 %')).toBeVisible();
  await tabTo('Trends');
  await expect(heading(page, 'Trends')).toBeVisible();
  expect(await tabTo('Export')).not.toContain('Log symptoms');
});
