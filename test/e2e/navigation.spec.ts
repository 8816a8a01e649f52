import { createChapterBody, createEpub, createPdf, createPng } from '../support/books';
import { expect, test } from './fixtures';

/** Returns the element that matches `selector` in the frame of a section. */
async function findInBook(page, selector) {
  for (const frame of page.frames().filter((candidate) => candidate.url().startsWith('blob:'))) {
    if ((await frame.locator(selector).count()) > 0) return frame.locator(selector);
  }
  throw new Error(`No section contains ${selector}`);
}

async function submitPageNumber(app, input) {
  await app.showReaderBars();
  await app.getButton(/^Go to page/).click();
  await app.page.getByRole('dialog').getByRole('textbox').fill(input);
  await app.getButton('Go').click();
}

test.describe('EPUB', () => {
  test.beforeEach(async ({ app }) => {
    const firstChapter = `<p>A claim.<a id="reference" href="chapter3.xhtml#note">[1]</a></p>
      <p><a id="external" href="http://127.0.0.1/source">A source</a></p>
      <p style="text-align: center"><img src="map.png" alt="A map"/></p>${createChapterBody(1)}`;
    const chapters = [
      firstChapter,
      createChapterBody(2),
      `${createChapterBody(3)}<p id="note">[1] The evidence.</p>`,
    ];
    await app.importFiles([await createEpub({ chapters, files: { 'OEBPS/map.png': createPng() } })]);
    await app.openBook();
  });

  test('the scrubber jumps to the chapter that it previews', async ({ app, page }) => {
    await app.showReaderBars();
    const { x, y, width, height } = await page.getByRole('slider').boundingBox();
    await page.mouse.move(x + 10, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });
    await expect(page.getByTestId('scrubber-preview')).toContainText('Chapter 2');
    await page.mouse.up();
    await expect.poll(() => app.getVisibleText()).toMatch(/^c2p/);
  });

  test('a note reference shows its note in a sheet', async ({ page }) => {
    await (await findInBook(page, '#reference')).tap();
    await expect(page.getByRole('dialog', { name: 'Footnote' })).toContainText('The evidence.');
  });

  test('an external link asks for confirmation', async ({ page }) => {
    await (await findInBook(page, '#external')).tap();
    await expect(page.getByRole('dialog')).toContainText('http://127.0.0.1/source');
    expect(page.context().pages()).toHaveLength(1);
  });

  test('a tapped image opens in a viewer that zooms', async ({ app, page }) => {
    await (await findInBook(page, 'img')).tap();
    await app.getButton('Zoom in').click();
    await expect
      .poll(async () => (await page.getByTestId('enlarged-image').boundingBox()).width)
      .toBeCloseTo(page.viewportSize().width * 2);
  });
});

test.describe('PDF', () => {
  test.beforeEach(async ({ app }) => {
    await app.importFiles([await createPdf()]);
    await app.openBook();
  });

  test('the return chip undoes a page jump', async ({ app }) => {
    await submitPageNumber(app, '4');
    await expect.poll(() => app.getVisibleText()).toBe('Fourth page');
    await app.getButton('Back to page 1').click();
    await expect.poll(() => app.getVisibleText()).toBe('First page');
  });

  test('a page number outside the book shows the valid range', async ({ app, page }) => {
    await submitPageNumber(app, '5');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('from 1 to 4');
  });

  test('a thumbnail opens its page', async ({ app, page }) => {
    await app.pressReaderButton('Contents');
    await expect(page.getByRole('dialog').locator('img')).toHaveCount(4);
    await app.getButton('Page 3').click();
    await expect.poll(() => app.getVisibleText()).toBe('Third page');
  });
});
