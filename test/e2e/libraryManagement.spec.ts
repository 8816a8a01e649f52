import { createCanvas } from '@napi-rs/canvas';

import { expect, test } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';

const FIRST_TITLE = 'Atlas of Ávila, Book 1';

test.beforeEach(async ({ app, page, appUrl }) => {
  await app.getButton('Import').waitFor();
  await page.goto(`${appUrl}/?generate=6`);
});

test('a title edited after a long press is found without its accents', async ({ app, page }) => {
  await app.getBookItems(FIRST_TITLE).click({ delay: 800 });
  await expectAccessibleScreen(page, 'Book details');
  await app.getButton('Edit title and author').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Akụkọ Ọhụrụ');
  await app.getButton('Save').click();
  await page.getByRole('dialog', { name: 'Book details' }).getByRole('button', { name: 'Close' }).click();
  await page.getByRole('searchbox').fill('AKUKO');
  await expect(app.getBookItems()).toHaveText([/Akụkọ Ọhụrụ/]);
});

test('a picked cover is scaled down', async ({ app, page }) => {
  await app.getButton(`Details of ${FIRST_TITLE}`).click();
  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton('Change cover').click();
  const buffer = createCanvas(1000, 1500).toBuffer('image/png');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(app.getBookItems(FIRST_TITLE).locator('img')).toHaveJSProperty('naturalHeight', 510);
});

test('a collection made from a selection filters the library after a restart', async ({ app, page }) => {
  await app.getButton('Select books').click();
  await app.getBookItems(FIRST_TITLE).click();
  await app.getBookItems('Maps of Lagos').click();
  await app.getButton('Add to…').click();
  await app.getButton('New collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Summer');
  await app.getButton('Save').click();
  await expect(page.getByRole('checkbox', { name: 'Summer' })).toBeChecked();
  await expectAccessibleScreen(page, 'Collections');
  await app.closeSheet();
  await page.getByRole('checkbox', { name: 'Summer 2' }).click();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Summer 2', checked: true })).toBeInViewport();
  await expect(app.getBookItems()).toHaveCount(2);
});

test('deleting every book asks first and then shows the empty state', async ({ app, page }) => {
  await app.getButton('Select books').click();
  await app.getButton('Select all').click();
  await app.getButton('Delete').click();
  await page.getByRole('dialog', { name: 'Delete 6 books?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No books yet')).toBeVisible();
});

test('a book reopens after the caches are cleared', async ({ app, page }) => {
  await app.openBook(FIRST_TITLE);
  await app.closeBook();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await app.getButton(/^Manage storage/).click();
  await app.getButton(/^Clear caches/).click();
  await page.getByText('Caches cleared').waitFor();
  await app.closeSheet();
  await page.getByRole('tab', { name: 'Library' }).click();
  await app.openBook(FIRST_TITLE);
  await expect.poll(() => app.getVisibleText()).toContain('generated book');
});
