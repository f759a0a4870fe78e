import { test as baseTest, expect } from '@playwright/test';

import { PreviewPage } from './previewPage';

const LOCAL_URL_PATTERN = /^(blob:|data:|https?:\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Every test fails on a console error, and on a request that would leave localhost. */
export const test = baseTest.extend<{ preview: PreviewPage }>({
  async preview({ page }, runTest) {
    const faults: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
    });
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.message}`));
    await page.route(
      (url) => !LOCAL_URL_PATTERN.test(url.href),
      (route) => {
        faults.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(await PreviewPage.create(page));

    expect(faults).toEqual([]);
  },
});

export { expect };
