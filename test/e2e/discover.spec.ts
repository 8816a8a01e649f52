import { AppDriver } from '@/dev/automation/appDriver';
import { startStaticServer, WEB_BUILD_DIRECTORY } from '@/dev/automation/staticServer';
import { listManifestOrigins } from '@/dev/helper/manifestOrigins';

import { createEpub, createPng } from '../support/books';
import { sendRange, startFileMirror } from '../support/fileMirror';
import { expect, test as baseTest } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';

const TITLE = 'Frankenstein; Or, The Modern Prometheus';

const test = baseTest.extend({
  /** Serves covers, and passes each request for a book to the next element of `bookHandlers`. */
  mirror: async ({ browserName: _browserName }, provideFixture) => {
    const bookHandlers = [];
    const coverPaths = [];
    const { url, stopServer } = await startFileMirror((request, response) => {
      if (request.url.endsWith('.epub')) return bookHandlers.shift()(request, response);
      coverPaths.push(request.url);
      response.end(createPng());
    });
    await provideFixture({ url, bookHandlers, coverPaths });
    stopServer();
  },
  /** The Discover tab of a fresh installation whose downloads are relayed to `mirror`. */
  app: async ({ page, mirror }, provideFixture) => {
    const { url, stopServer } = await startStaticServer(WEB_BUILD_DIRECTORY, {
      allowedOrigins: listManifestOrigins(),
      fetchUpstream: ({ pathname }, options) => fetch(mirror.url + pathname, options),
    });
    await page.goto(url);
    const app = new AppDriver(page);
    await app.getButton('Discover').click();
    await provideFixture(app);
    stopServer();
  },
});

async function openItem(app) {
  await app.page.getByRole('searchbox', { name: 'Search free books' }).fill('shelley frankenstein');
  await app
    .getButton(new RegExp(`^${TITLE}, `))
    .first()
    .click();
}

test('@discover a download can be canceled, refused, retried and read', async ({ app, page, mirror }) => {
  const { buffer } = await createEpub();
  mirror.bookHandlers.push(
    (_request, response) => response.writeHead(200).write(buffer.subarray(0, 100)),
    (_request, response) => response.writeHead(403).end(),
    (request, response) => sendRange(request, response, buffer),
  );
  await openItem(app);

  await app.getButton(`Download ${TITLE}`).click();
  await expect(page.getByRole('progressbar', { name: `Downloading ${TITLE}` })).toBeVisible();
  await expect.poll(() => mirror.bookHandlers.length).toBe(2);
  await app.getButton(`Cancel downloading ${TITLE}`).click();

  await app.getButton(`Download ${TITLE}`).click();
  await expect(page.getByRole('alert')).toContainText('The server refused the download');
  await expect(app.getButton('See it on Project Gutenberg')).toBeVisible();

  await app.getButton(`Retry downloading ${TITLE}`).click();
  await app.getButton('Read').click();
  await expect.poll(() => app.getVisibleText()).toContain('Chapter 1');
});

test('@discover Download is disabled offline', async ({ app, page, context }) => {
  await app.getButton('Start with a classic').waitFor();
  await expectAccessibleScreen(page, 'Discover');
  await context.setOffline(true);
  await openItem(app);
  await expect(page.getByRole('alert')).toContainText('Needs a connection');
  await expect(app.getButton(`Download ${TITLE}`)).toBeDisabled();
  await expectAccessibleScreen(page, 'Catalogue item');
});

test('@discover only the covers near the viewport are requested', async ({ app, page, mirror }) => {
  await expect(app.getButton('Start with a classic').locator('img')).toHaveCount(3);
  await expect(page.getByTestId('catalogue-item').last().locator('img')).toBeAttached();
  expect(mirror.coverPaths.length).toBeLessThan(25);
});

test('@discover the guide is no longer offered once it is added, also after a restart', async ({
  app,
  page,
}) => {
  await app.getButton('Read the guide').click();
  await app.getPositionLabel().waitFor();
  await app.closeBook();
  await page.reload();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await app.getButton('Start with a classic').waitFor();
  await expect(app.getButton('Read the guide')).toBeHidden();
});
