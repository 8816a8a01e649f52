import AxeBuilder from '@axe-core/playwright';

import { durationsMs } from '@/constants/tokens';

import { expect, test } from './fixtures';
import { visitOfflineScreens } from './support/tour';

test.describe.configure({ timeout: 300_000 });

test('@privacy the offline features request nothing from another origin', async ({
  app,
  context,
  appUrl,
}) => {
  const requestedOrigins = new Set([appUrl]);
  context.on('request', (request) => {
    if (/^(http|ws)/.test(request.url())) requestedOrigins.add(new URL(request.url()).origin);
  });
  await visitOfflineScreens(app, () => undefined);
  expect([...requestedOrigins]).toEqual([appUrl]);
});

test('axe reports no serious violation on the offline screens', async ({ app, page }) => {
  const seriousViolations = [];
  await visitOfflineScreens(app, async (screenName) => {
    // Contrast is measured incorrectly during a fade.
    await page.waitForTimeout(durationsMs.sheet);
    // Frames hold the content of books and block injected scripts.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false })
      .analyze();
    for (const { id, impact, nodes } of violations) {
      if (['serious', 'critical'].includes(impact))
        seriousViolations.push(`${screenName}: ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
    }
  });
  expect(seriousViolations).toEqual([]);
});
