import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from '@/dev/automation/appDriver';
import { startStaticServer } from '@/dev/automation/staticServer';

export { expect };

export const test = baseTest.extend({
  appUrl: [
    async ({ browserName: _browserName }, provideFixture) => {
      const { url, stopServer } = await startStaticServer();
      await provideFixture(url);
      stopServer();
    },
    { scope: 'worker' },
  ],
  /** A fresh installation. The test fails if the app throws an uncaught error. */
  app: async ({ page, appUrl }, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await page.goto(appUrl);
    await provideFixture(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
