import { readMarkedText, selectWords } from '@/dev/automation/selection';
import { findReaderFrame } from '@/dev/automation/visibleText';
import { createUppercaseModel } from '@/dev/shared/uppercaseModel';

import { createEpub, createPdf, createPng } from '../support/books';
import { expect, test } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';

const ILLUSTRATED_BOOK = {
  chapters: [
    `<h1>The harbour</h1>
     <p>The keeper counted <i>seventeen</i> gulls. Then he slept.</p>
     <p><img src="gull.png" alt="A gull"/></p>
     <p>Nobody &lt;b&gt;came&lt;/b&gt;.</p>`,
  ],
  items: '<item id="gull" href="gull.png" media-type="image/png"/>',
  files: { 'OEBPS/gull.png': createPng('gray', 60, 40) },
};

const selectMode = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const expectVisibleText = (app) => expect.poll(() => app.getVisibleText());

/** Answers the requests to the download relay inside the browser, so that no request leaves the machine. */
test.beforeEach(async ({ page }) => {
  const body = await createUppercaseModel();
  await page.route(/\/download\?url=/, (route) => route.fulfill({ body }));
});

async function openTranslateScreen(app, file) {
  await app.importFiles([await file]);
  await app.getButton(/^Details of/).click();
  await app.getButton('Translate').click();
}

async function selectLanguage({ page }, rowName, language) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByPlaceholder('Search languages').fill(language);
  await page.getByRole('radio', { name: language, exact: true }).click();
}

async function installFrenchModel(app) {
  await selectLanguage(app, 'Translate into', 'French');
  await app.getButton('Download English to French').click();
}

async function translateAndRead(app) {
  await app.getButton('Start translating').click();
  await expect(app.page.getByTestId('translation-row')).toContainText('100%', { timeout: 40_000 });
  await app.getButton('Read').click();
  await app.getPositionLabel().waitFor();
}

async function openTranslatedBook(app, options = ILLUSTRATED_BOOK) {
  await openTranslateScreen(app, createEpub(options));
  await installFrenchModel(app);
  await translateAndRead(app);
}

async function deleteTranslation(app) {
  await app.getButton(/^Delete translation/).click();
  await app.getButton('Delete').click();
  await app.page.getByTestId('translation-row').waitFor({ state: 'detached' });
}

function getStoredTranslationBytes(page) {
  return page.evaluate(async () => {
    async function sumSizes(directory, path) {
      let size = 0;
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') size += await sumSizes(entry, `${path}/${entry.name}`);
        else if (path.includes('/translations/')) size += (await entry.getFile()).size;
      }
      return size;
    }
    return sumSizes(await navigator.storage.getDirectory(), '');
  });
}

test('@check-7 a model needs a connection, then translates a book whose deletion frees the listed size', async ({
  app,
  page,
  context,
}) => {
  await openTranslateScreen(app, createEpub(ILLUSTRATED_BOOK));
  await selectLanguage(app, 'Translate into', 'French');
  await context.setOffline(true);
  await expect(page.getByText('Downloading the model needs a connection')).toBeVisible();
  await expect(app.getButton('Download English to French')).toBeDisabled();
  await expectAccessibleScreen(page, 'Translate');

  await context.setOffline(false);
  await app.getButton('Download English to French').click();
  await translateAndRead(app);
  await expectVisibleText(app).toBe(
    'THE HARBOUR THE KEEPER COUNTED SEVENTEEN GULLS. THEN HE SLEPT. NOBODY <B>CAME</B>.',
  );
  await expect(page.getByText('Machine translation · French')).toBeVisible();

  await app.closeBook();
  await expect(page.getByTestId('translation-row')).toContainText(
    `${await getStoredTranslationBytes(page)} B`,
  );
  await deleteTranslation(app);
  expect(await getStoredTranslationBytes(page)).toBe(0);
});

test('the Both mode shows each translation below its paragraph and keeps headings and images', async ({
  app,
  page,
}) => {
  await openTranslatedBook(app);
  await selectMode(page, 'Both');
  await expectVisibleText(app).toContain(
    'Then he slept. THE KEEPER COUNTED SEVENTEEN GULLS. THEN HE SLEPT. Nobody',
  );
  const section = findReaderFrame(page).locator('iframe:visible').contentFrame();
  await expect(section.getByRole('heading')).toHaveText('The harbourTHE HARBOUR');
  await expect(section.getByRole('img', { name: 'A gull' })).toBeVisible();
});

test('switching the mode keeps the first visible paragraph on screen', async ({ app, page }) => {
  const paragraphs = Array.from({ length: 80 }, (_, index) => `<p>Line${index}.</p>`);
  await openTranslatedBook(app, { chapters: [paragraphs.join('')] });
  await expectVisibleText(app).toContain('LINE0.');
  await app.turnPages(2);
  const [translation] = (await app.getVisibleText()).split(' ');
  const original = translation.replace('LINE', 'Line');
  await selectMode(page, 'Both');
  await expectVisibleText(app).toContain(`${original} ${translation}`);
  await selectMode(page, 'Original');
  await expectVisibleText(app).not.toContain('LINE');
  expect(await app.getVisibleText()).toContain(original);
});

test('a highlight made in the translation marks its source after the translation is deleted', async ({
  app,
  page,
}) => {
  await openTranslatedBook(app);
  await expectVisibleText(app).toContain('SEVENTEEN');
  await selectWords(page, 'COUNTED', 'SEVENTEEN');
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await expect.poll(() => readMarkedText(page, 'annotations')).toBe('THEKEEPERCOUNTEDSEVENTEENGULLS.');
  await app.closeBook();
  await deleteTranslation(app);
  await app.getButton('Back').click();
  await app.openBook();
  await expect.poll(() => readMarkedText(page, 'annotations')).toBe('Thekeepercountedseventeengulls.');
});

test('a text PDF is translated into the reflowed view', async ({ app }) => {
  await openTranslateScreen(app, createPdf({ pages: ['It was late.', 'Nobody came.'] }));
  await selectLanguage(app, 'Translate from', 'English');
  await installFrenchModel(app);
  await translateAndRead(app);
  await expectVisibleText(app).toContain('IT WAS LATE.');
});

test('a PDF without a text layer cannot be translated', async ({ app, page }) => {
  await openTranslateScreen(app, createPdf({ pages: ['', ''] }));
  await expect(page.getByText('No text to translate')).toBeVisible();
});

test('a selection is translated over the page', async ({ app, page }) => {
  await app.importFiles([await createEpub(ILLUSTRATED_BOOK)]);
  await app.openBook();
  await expectVisibleText(app).toContain('keeper');
  await selectWords(page, 'keeper', 'counted');
  await app.getButton('Translate').click();
  await installFrenchModel(app);
  await expect(page.getByRole('dialog').getByText('KEEPER COUNTED', { exact: true })).toBeVisible({
    timeout: 30_000,
  });
});
