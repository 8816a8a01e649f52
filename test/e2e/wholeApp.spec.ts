import { expect, test } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';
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
  await visitOfflineScreens(app, (screenName) => expectAccessibleScreen(page, screenName));
});
