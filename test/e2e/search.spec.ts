import { readMarkedText } from '@/dev/automation/selection';

import { createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';

const PAGES = ['Un café au lait.', 'Rien ici.', 'Encore un CAFÉ noir.'];
const BOOK_FACTORIES = {
  EPUB: () => createEpub({ chapters: PAGES.map((text) => `<p>${text}</p>`) }),
  PDF: () => createPdf({ pages: PAGES }),
};

async function openSearch(app, file) {
  await app.importFiles([await file]);
  await app.openBook();
  await app.pressReaderButton('Search in book');
}

for (const [format, createBook] of Object.entries(BOOK_FACTORIES)) {
  test(`Next match displays and marks the following match (${format})`, async ({ app, page }) => {
    await openSearch(app, createBook());
    await page.getByRole('searchbox', { name: 'Word or phrase' }).fill('cafe');
    await page.getByText('2 matches').waitFor();
    await page.getByTestId('search-match').first().click();

    await app.getButton('Next match').click();

    await expect.poll(() => readMarkedText(page, 'search')).toBe('CAFÉ');
  });
}

test('the search sheet reports a PDF without text', async ({ app, page }) => {
  await openSearch(app, createPdf({ pages: [''] }));

  await expect(page.getByText('No text to search')).toBeVisible();
});
