import { randomBytes } from 'node:crypto';

import { PDFDocument } from 'pdf-lib';

import { readMarkedText, selectWords } from '@/dev/automation/selection';

import { createPdf } from '../support/books';
import { expect, test } from './fixtures';

/** Each page has words of its own, because the neighboring pages are rendered too. */
const PAGES = [
  ['twelve', 'gulls', 'beyond'],
  ['seventeen', 'terns', 'above'],
  ['thirty', 'skuas', 'around'],
].map(
  ([count, birds, preposition]) =>
    `Seabirds\nThe keeper of the northern light with the ${birds} coun-\nted ${count} ${birds} ${preposition} the harbour before his\nbreakfast, and wrote all of the ${birds} in his logbook.`,
);

async function toggleReflow(app) {
  await app.pressReaderButton('Appearance');
  await app.waitForPageChange(() => app.page.getByRole('switch', { name: 'Reflow' }).click());
  await app.closeSheet();
  await app.page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  await app.tapPage(0.5);
  await app.getButton('Contents').waitFor({ state: 'detached' });
}

async function highlightWords(page, firstWord, lastWord) {
  await selectWords(page, firstWord, lastWord);
  await page.getByRole('radio', { name: 'Yellow' }).click();
}

test.describe('reflow', () => {
  test.beforeEach(async ({ app }) => {
    await app.importFiles([await createPdf({ pages: PAGES })]);
    await app.openBook();
    await app.turnPages(1);
  });

  test('shows the current page without its running header and line-break hyphens', async ({ app }) => {
    await toggleReflow(app);
    await expect.poll(() => app.getVisibleText()).toMatch(/^The keeper .* counted seventeen terns/);
  });

  test('shows a highlight that was created on the original page', async ({ app, page }) => {
    await highlightWords(page, 'seventeen', 'above');
    await toggleReflow(app);
    await expect.poll(() => readMarkedText(page, 'annotations')).toBe('seventeenternsabove');
  });

  test('creates a highlight that the original page shows', async ({ app, page }) => {
    await toggleReflow(app);
    await highlightWords(page, 'seventeen', 'above');
    await toggleReflow(app);
    await expect.poll(() => readMarkedText(page, 'annotations')).toBe('seventeenternsabove');
  });
});

test('a PDF above 12 MB is imported and read by ranges only', async ({ app, page }) => {
  const pdf = await PDFDocument.load((await createPdf()).buffer);
  pdf.context.register(pdf.context.stream(randomBytes(13 * 1024 * 1024)));
  const requestedExtensions = new Set();
  page.on('request', (request) => requestedExtensions.add(request.url().split('.').at(-1)));

  await app.importFiles([{ name: 'large.pdf', buffer: Buffer.from(await pdf.save()) }]);
  await app.openBook();
  await app.turnPages(1);

  await expect.poll(() => app.getVisibleText()).toBe('Second page');
  expect(requestedExtensions).toContain('range');
  expect(requestedExtensions).not.toContain('pdf');
});
