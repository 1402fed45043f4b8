import { test as base, expect } from '@playwright/test';

/** Playwright's test, which also fails on a console error, a crash or a request that leaves this machine. */
export const test = base.extend({
  page: async ({ page, context, baseURL }, use) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`crash: ${error.message}`));
    page.on('console', (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`));
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        faults.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
