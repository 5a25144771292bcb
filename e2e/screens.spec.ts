/** Every route, found from the app's folder, so that a new screen is covered without being listed. */
import { readdirSync } from 'node:fs';
import { openSample } from './support/steps';
import { expect, expectAccessible, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const routes = readdirSync('apps/mobile/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|welcome/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index|\.tsx$/g, '')}`);

const looks = {
  'light, in English': { colorScheme: 'light', locale: 'en-GB' },
  'dark, in German, 320 points wide': {
    colorScheme: 'dark',
    locale: 'de-DE',
    viewport: { width: 320, height: 640 },
  },
} as const;

for (const [name, look] of Object.entries(looks)) {
  test.describe(name, () => {
    test.use(look);

    test('no screen has a serious axe finding, an error or an outside request', async ({ page }) => {
      test.slow();
      const check = async (route: string) => {
        await page.goto(route);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await test.step(route, () => expectAccessible(page));
      };
      await check('/welcome');
      await openSample(page, 40);
      for (const route of routes) await check(route);
    });
  });
}
