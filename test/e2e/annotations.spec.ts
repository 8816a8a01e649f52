import { readFile } from 'node:fs/promises';

import { LANDSCAPE_SIZE } from '@/dev/automation/chromium';
import { longPressWord, readMarkedText, selectWords, tapWord } from '@/dev/automation/selection';
import { findReaderFrame } from '@/dev/automation/visibleText';

import { createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';

const FIRST_PAGE = 'The lighthouse keeper counted seventeen gulls above the harbour before breakfast.';
const PASSAGE = 'counted seventeen gulls above the harbour';
const BOOK_FACTORIES = {
  EPUB: () =>
    createEpub({ chapters: [`<p>${FIRST_PAGE.replace('gulls', '<i>gulls</i>')}</p>`, '<p>Second page</p>'] }),
  PDF: () => createPdf({ pages: [FIRST_PAGE, 'Second page'] }),
};

async function openTestBook(app, format = 'EPUB') {
  await app.importFiles([await BOOK_FACTORIES[format]()]);
  await app.openBook();
  await expect.poll(() => app.getVisibleText()).toContain('lighthouse');
}

function expectMarkedPassage(page) {
  return expect.poll(() => readMarkedText(page, 'annotations')).toBe(PASSAGE.replaceAll(' ', ''));
}

async function highlightPassage(page) {
  await selectWords(page, 'counted', 'harbour');
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await expectMarkedPassage(page);
}

for (const format of Object.keys(BOOK_FACTORIES)) {
  test(`@check-5 a yellow highlight with a note is listed and leads to its passage (${format})`, async ({
    app,
    page,
  }) => {
    await openTestBook(app, format);
    await highlightPassage(page);
    await tapWord(page, 'seventeen');
    await app.getButton('Note').click();
    await page.getByRole('textbox', { name: 'Your note' }).fill('Why so many?');
    await app.getButton('Save note').click();
    await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
    await app.turnPages(1);

    await app.pressReaderButton('Notes');
    await expect(page.getByTestId('annotation')).toContainText(`${PASSAGE}Why so many?Yellow`);
    await page.getByText('Why so many?').click();

    await expect.poll(() => app.getVisibleText()).toContain(PASSAGE);
  });

  test(`a long press selects a word to copy (${format})`, async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openTestBook(app, format);

    await longPressWord(page, 'lighthouse');
    await app.getButton('Copy').click();

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('lighthouse');
  });
}

test('a highlight covers the same characters after a change of size, font, layout and orientation', async ({
  app,
  page,
}) => {
  await openTestBook(app);
  await highlightPassage(page);
  await app.pressReaderButton('Appearance');
  const changes = [
    () => app.getButton('Increase: Font size').click({ clickCount: 5 }),
    () => page.getByRole('radio', { name: 'Sans' }).click(),
    () => page.getByRole('radio', { name: 'Vertical' }).click(),
    () => page.setViewportSize(LANDSCAPE_SIZE),
  ];

  for (const applyChange of changes) {
    await applyChange();
    // Without the delay, the assertion could pass on the previous layout.
    await page.waitForTimeout(500);
    await expectMarkedPassage(page);
  }
});

test('a highlight is redrawn after the WebView is terminated', async ({ app, page }) => {
  await openTestBook(app);
  await highlightPassage(page);
  const readerFrame = findReaderFrame(page);

  await readerFrame.evaluate(() => location.reload());
  await expect.poll(() => readerFrame.isDetached()).toBe(true);

  await expectMarkedPassage(page);
});

test('a dismissed draft is restored after a restart', async ({ app, page }) => {
  await openTestBook(app);
  await selectWords(page, 'counted', 'harbour');
  await app.getButton('Note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Unfinished');
  await app.closeSheet();
  await page.getByText('Kept as a draft').waitFor();

  await page.reload();
  await app.openBook();
  await app.pressReaderButton('Notes');
  await app.getButton('Add a note').click();

  await expect(page.getByRole('textbox', { name: 'Your note' })).toHaveValue('Unfinished');
});

test('Undo restores an annotation that a swipe deleted', async ({ app, page }) => {
  await openTestBook(app);
  await highlightPassage(page);
  await app.pressReaderButton('Notes');
  const card = page.getByTestId('annotation');
  await card.hover();
  const { y, height } = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByText('No notes yet').waitFor();

  await app.getButton('Undo').click();

  await expect(card).toContainText(PASSAGE);
});

test('the export is a Markdown file with the highlighted passage', async ({ app, page }) => {
  await openTestBook(app);
  await highlightPassage(page);
  await app.pressReaderButton('Notes');
  const download = page.waitForEvent('download');

  await app.getButton('Export as Markdown').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(`## Chapter 1\n\n> ${PASSAGE}`);
});
