import { createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';

test('@check-1 a fresh installation shows the empty state with Import and Discover', async ({
  app,
  page,
}) => {
  await expect(page.getByText('No books yet')).toBeVisible();
  await expect(app.getButton('Import')).toBeVisible();
  await expect(app.getButton('Discover')).toBeVisible();
});

test('@check-2 three PDFs imported at once appear with covers and 0% progress', async ({ app }) => {
  await app.importFiles(
    await Promise.all(['A', 'B', 'C'].map((title) => createPdf({ name: `${title}.pdf`, title }))),
  );
  await expect(app.getBookItems()).toContainText(['0%', '0%', '0%']);
  const getLoadedCoverCount = () =>
    app
      .getBookItems()
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(getLoadedCoverCount).toBe(3);
});

test('a damaged file shows its reason and does not stop the batch', async ({ app, page }) => {
  const epub = await createEpub();
  await app.pickFiles([{ name: 'truncated.epub', buffer: epub.buffer.subarray(0, 500) }, epub]);
  await expect(page.getByTestId('import-row')).toContainText(['This file is damaged', 'Done']);
});

test('Keep both applies to every duplicate when requested', async ({ app, page }) => {
  const epub = await createEpub();
  await app.pickFiles([epub, epub, epub]);
  await expect(app.getButton('Keep both')).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Do this for all duplicates' }).click();
  await app.getButton('Keep both').first().click();
  await expect(app.getBookItems()).toHaveCount(3);
});

test('the sort order persists across a restart', async ({ app, page }) => {
  await app.importFiles(
    await Promise.all(['Book 2', 'Atlas', 'Book 10'].map((title) => createEpub({ title }))),
  );
  await app.getButton(/^Sort by/).click();
  await page.getByRole('radio', { name: 'Title' }).click();
  await page.reload();
  await expect(app.getBookItems()).toContainText(['Atlas', 'Book 2', 'Book 10']);
});

test('the bundled guide opens from Discover', async ({ app }) => {
  await app.getButton('Discover').click();
  await app.getButton('Read the guide').click();
  await expect.poll(() => app.getVisibleText()).toContain('Welcome');
});

test('scrolling collapses the search field and keeps the filter chips on screen', async ({
  app,
  page,
  appUrl,
}) => {
  await app.getButton('Import').waitFor();
  await page.goto(`${appUrl}/?generate=15`);
  await app.getBookItems().first().hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await expect(page.getByRole('checkbox', { name: 'All 15' })).toBeInViewport();
});

test('a library under the reader keeps only its visible books mounted', async ({ app, page, appUrl }) => {
  await app.getButton('Import').waitFor();
  await page.goto(`${appUrl}/?generate=120`);
  await app.openBook();
  await app.showReaderBars();
  await page.setViewportSize({ width: 360, height: 700 });
  await app.pressReaderButton('Contents');
  expect(await app.getBookItems().count()).toBeLessThan(60);
});
