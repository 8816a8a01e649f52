import { LANDSCAPE_SIZE, PORTRAIT_SIZE } from '@/dev/automation/chromium';
import { findReaderFrame } from '@/dev/automation/visibleText';

import { createChapterBody, createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';
import { getSettledWords, pinchPage, scrollUntilVisible, selectLayout } from './support/layout';

function createShortChapters(chapterCount) {
  return Array.from({ length: chapterCount }, (_, index) => createChapterBody(index + 1, 6));
}

async function openEpub(app, options = {}) {
  await app.importFiles([await createEpub(options)]);
  await app.openBook();
}

async function openPdf(app, options = {}) {
  await app.importFiles([await createPdf(options)]);
  await app.openBook();
}

test('ten rotations leave the same words on screen', async ({ app, page }) => {
  await openEpub(app);
  await app.turnPages(3);
  const expectedWords = await getSettledWords(app);
  for (let rotationCount = 0; rotationCount < 10; rotationCount++) {
    await page.setViewportSize(LANDSCAPE_SIZE);
    await expect.poll(() => app.getVisibleText()).toContain(expectedWords[0]);
    await page.setViewportSize(PORTRAIT_SIZE);
  }
  await expect.poll(() => getSettledWords(app)).toEqual(expectedWords);
});

test('raising and restoring the font size leaves the same words on screen', async ({ app }) => {
  await openEpub(app);
  await app.turnPages(3);
  const expectedWords = await getSettledWords(app);
  await app.pressReaderButton('Appearance');
  await app.getButton('Increase: Font size').click({ clickCount: 15 });
  expect(await getSettledWords(app)).toContain(expectedWords[0]);
  await app.getButton('Decrease: Font size').click({ clickCount: 15 });
  await expect.poll(() => getSettledWords(app)).toEqual(expectedWords);
});

test('a preloaded font size shows the same words as a new layout at that size', async ({ app, page }) => {
  const hasLargerLayout = () =>
    [...document.querySelectorAll('iframe')].some(
      (frame) => frame.contentDocument.documentElement.style.fontSize === '18px',
    );
  await openEpub(app);
  await app.turnPages(2);
  await app.pressReaderButton('Appearance');
  await findReaderFrame(page).waitForFunction(hasLargerLayout);
  await app.waitForPageChange(() => app.getButton('Increase: Font size').click());
  const preloadedWords = await getSettledWords(app);
  await app.closeSheet();
  await app.closeBook();
  await app.openBook();
  expect(await getSettledWords(app)).toEqual(preloadedWords);
});

test('turns right after opening continue through the whole chapter', async ({ app, page }) => {
  await openEpub(app, { chapters: [createChapterBody(1, 200), createChapterBody(2)] });
  await findReaderFrame(page).evaluate(() => {
    for (let turnCount = 0; turnCount < 8; turnCount++)
      document.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowRight' }));
  });
  await expect.poll(async () => (await getSettledWords(app))[0]).toMatch(/^c1p\d\d/);
});

test('the position after scrolling into the next chapter survives a switch to paged', async ({ app }) => {
  await openEpub(app, { chapters: createShortChapters(4) });
  await selectLayout(app, 'Vertical');
  await scrollUntilVisible(app, /^c2p[3-5]/, 400);
  const [expectedWord] = await getSettledWords(app);
  await selectLayout(app, 'Paged');
  expect(await getSettledWords(app)).toContain(expectedWord);
});

test('loading the previous chapter does not move the text of the vertical layout', async ({ app, page }) => {
  await openEpub(app, { chapters: createShortChapters(6) });
  await selectLayout(app, 'Vertical');
  await app.pressReaderButton('Contents');
  await app.getButton(/^Chapter 5/).click();
  await expect.poll(() => app.getVisibleText()).toMatch(/^Chapter 5/);
  const expectedWords = await getSettledWords(app);
  await page.mouse.move(195, 400);
  for (const distance of [-700, -700, -700, 700, 700, 700])
    await app.waitForPageChange(() => page.mouse.wheel(0, distance)).then(() => getSettledWords(app));
  expect(await getSettledWords(app)).toEqual(expectedWords);
});

test('the vertical layout renders only the PDF pages near the screen', async ({ app, page }) => {
  await openPdf(app, { pages: Array.from({ length: 40 }, (_, index) => `Page${index + 1}`) });
  await selectLayout(app, 'Vertical');
  await scrollUntilVisible(app, /Page40/, 4000);
  expect(await findReaderFrame(page).locator('canvas').count()).toBeLessThanOrEqual(6);
});

test('a wide window shows facing PDF pages after the cover', async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE_SIZE);
  await openPdf(app);
  await app.turnPages(1);
  expect((await getSettledWords(app)).sort()).toEqual(['Second', 'Third', 'page', 'page']);
});

test('a tap on the left advances vertical right-to-left text without skipping words', async ({ app }) => {
  await openEpub(app, {
    head: '<style>body { writing-mode: vertical-rl }</style>',
    spineAttributes: 'page-progression-direction="rtl"',
  });
  const firstPageWords = await getSettledWords(app);
  await app.waitForPageChange(() => app.tapPage(0.05));
  const visibleText = [...firstPageWords, ...(await getSettledWords(app))].join(' ');
  expect(createChapterBody(1).replace(/<.*?>/g, '').replace(/\s+/g, ' ')).toContain(visibleText);
});

test('a pinch renders a PDF page again at the new scale', async ({ app, page }) => {
  await openPdf(app);
  await pinchPage(page, { x: 195, y: 400 }, 100, 200);
  await expect(findReaderFrame(page).locator('canvas:visible')).toHaveJSProperty('width', 780);
});

test('a double tap zooms a PDF page to 250%', async ({ app, page }) => {
  await openPdf(app);
  await Promise.all([app.tapPage(0.5), app.tapPage(0.5)]);
  await expect(findReaderFrame(page).locator('canvas:visible')).toHaveJSProperty('width', 975);
});

test('auto-scroll advances the vertical layout until a touch pauses it', async ({ app }) => {
  await openEpub(app);
  await selectLayout(app, 'Vertical');
  await app.pressReaderButton('Auto-scroll');
  await app.getButton('Increase: Speed').click({ clickCount: 6 });
  await expect.poll(() => app.getVisibleText()).not.toContain('Chapter 1');
  await app.tapPage(0.5);
  await expect(app.getButton('Resume auto-scroll')).toBeVisible();
});

test('auto-scroll turns the pages of the paged layout', async ({ app }) => {
  await openPdf(app);
  await app.pressReaderButton('Auto-scroll');
  await app.getButton('Increase: Speed').click({ clickCount: 6 });
  await expect.poll(() => app.getVisibleText()).toBe('Second page');
});
