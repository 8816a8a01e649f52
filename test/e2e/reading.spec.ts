import { findReaderFrame } from '@/dev/automation/visibleText';

import { createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';

for (const [format, createBook] of Object.entries({ EPUB: createEpub, PDF: createPdf })) {
  test.describe(format, () => {
    test.beforeEach(async ({ app }) => {
      await app.importFiles([await createBook()]);
      await app.openBook();
    });

    test('reopens at the last page after a restart', async ({ app, page }) => {
      await app.turnPages(1);
      await app.closeBook();
      await app.openBook();
      await app.turnPages(format === 'EPUB' ? 3 : 1);
      const expectedText = await app.getVisibleText();
      const expectedPercent = (await app.getPositionLabel().innerText()).match(/\d+%/)[0];
      await app.closeBook();
      await expect(app.getBookItems()).toContainText(expectedPercent);
      await page.reload();
      await app.openBook();
      await expect.poll(() => app.getVisibleText()).toBe(expectedText);
    });

    test('the left arrow key turns back', async ({ app, page }) => {
      const firstPageText = await app.getVisibleText();
      await app.turnPages(1);
      await page.keyboard.press('ArrowLeft');
      await expect.poll(() => app.getVisibleText()).toBe(firstPageText);
    });

    test('a swipe exposes the next page before the finger lifts', async ({ app, page }) => {
      const session = await page.context().newCDPSession(page);
      const dispatchTouch = (type, x) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
      await app.turnPages(1);
      const [secondPageWord] = (await app.getVisibleText()).split(' ');
      await app.waitForPageChange(() => app.tapPage(0.03));
      await dispatchTouch('touchStart', 340);
      for (const x of [300, 200, 100]) await dispatchTouch('touchMove', x);
      await expect.poll(() => app.getVisibleText()).toContain(secondPageWord);
    });

    test('a terminated WebView is remounted at the same position', async ({ app, page }) => {
      await app.turnPages(2);
      const expectedText = await app.getVisibleText();
      const terminatedFrame = findReaderFrame(page);
      await terminatedFrame.evaluate(() => void setTimeout(() => location.replace('about:blank')));
      await expect.poll(() => terminatedFrame.isDetached()).toBe(true);
      await expect.poll(() => app.getVisibleText()).toBe(expectedText);
    });
  });
}

test('a table of contents entry opens its chapter', async ({ app }) => {
  await app.importFiles([await createEpub()]);
  await app.openBook();
  await app.pressReaderButton('Contents');
  await app.getButton(/^Chapter 3/).click();
  await expect.poll(() => app.getVisibleText()).toMatch(/^Chapter 3 c3p0w0/);
});
