import { test as baseTest, expect } from '@playwright/test';
import { serveDirectory } from './staticServer';

/** Every test fails on a console error or warning, or on a request to another origin. */
export const test = baseTest.extend<object, { serverUrl: string }>({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const { url, closeServer } = await serveDirectory('dev/dist');
      await provideFixture(url);
      closeServer();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ serverUrl }, provideFixture) => provideFixture(serverUrl),
  page: async ({ page, serverUrl }, provideFixture) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()))
        problems.push(`Console: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== serverUrl) problems.push(`Request: ${request.url()}`);
    });
    await provideFixture(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
