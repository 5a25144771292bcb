/** Every test also fails on a console error, an uncaught error or a request to another host. */
import { AxeBuilder } from '@axe-core/playwright';
import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import { phone } from './browser';
import { type RunningServer, startServer } from './server';

interface Guard {
  watch(context: BrowserContext): void;
  /** For errors that the test causes on purpose. */
  allow(message: RegExp): void;
}

export const test = base.extend<{ guard: Guard; otherDevice(): Promise<Page> }, { server: RunningServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  guard: [
    async ({ context }, use) => {
      const problems: string[] = [];
      const allowed: RegExp[] = [];
      const watch = (watched: BrowserContext) => {
        watched.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
        watched.on('weberror', (error) => problems.push(String(error.error().stack)));
        watched.on('request', (request) => {
          const { protocol, hostname } = new URL(request.url());
          if (protocol.startsWith('http') && hostname !== 'localhost')
            problems.push(`outside request: ${request.url()}`);
        });
      };
      watch(context);
      await use({ watch, allow: (message) => allowed.push(message) });
      expect(problems.filter((problem) => !allowed.some((pattern) => pattern.test(problem)))).toEqual([]);
    },
    { auto: true },
  ],

  async otherDevice({ browser, baseURL, guard }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext({ ...phone, baseURL });
      contexts.push(context);
      guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`),
  ).toEqual([]);
}

export { expect };
