import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { durationsMs } from '@/constants/tokens';

/** Fails the test, without stopping it, if axe reports a serious or critical violation on the current screen. */
export async function expectAccessibleScreen(page, screenName) {
  // Contrast is measured incorrectly during a fade.
  await page.waitForTimeout(durationsMs.sheet);
  // Frames hold the content of books and block injected scripts.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  expect.soft(seriousViolations, screenName).toEqual([]);
}
