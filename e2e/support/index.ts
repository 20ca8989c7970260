import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { offerFontScale } from './large-text';
import { recordMovements } from './motion';
import { startDemoServer, type DemoServer } from './server';

export { expect };
export { look, lookAtDialog } from './look';

export const desk = { viewport: { width: 1280, height: 800 } };

interface Fixtures {
  /** Uncaught errors, breaches of the content security policy, and requests to other hosts. */
  faults: string[];
  /** Another device, such as a handler's desk. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

async function watch(context: BrowserContext, faults: string[]) {
  await context.addInitScript(offerFontScale);
  await context.addInitScript(recordMovements);
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost')
      faults.push(`Contacted ${hostname}`);
  });
}

export const test = base.extend<Fixtures, { server: DemoServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find what a fixture needs.
    async ({}, provide) => {
      const server = await startDemoServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  faults: [
    async ({ context, server }, provide) => {
      const faults: string[] = [];
      await watch(context, faults);
      await server.forgetLimits();
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  newDevice: async ({ browser, faults }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watch(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
