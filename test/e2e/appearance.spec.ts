import { findReaderFrame } from '@/dev/automation/visibleText';

import { createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';

async function getParagraphStyle(page) {
  const styles = findReaderFrame(page)
    .childFrames()
    .map((frame) =>
      frame
        .locator('p')
        .evaluateAll((paragraphs) =>
          paragraphs
            .map((paragraph) => getComputedStyle(paragraph))
            .map(({ color, fontSize }) => ({ color, fontSize })),
        ),
    );
  return (await Promise.all(styles)).flat()[0];
}

test('@check-4 the Sepia theme and font size 22 persist after reopening', async ({ app, page }) => {
  await app.importFiles([await createEpub()]);
  await app.openBook();
  await app.pressReaderButton('Appearance');
  await page.getByRole('radio', { name: 'Sepia' }).click();
  for (let fontSize = 17; fontSize < 22; fontSize++) await app.getButton('Increase: Font size').click();
  await app.closeSheet();
  await app.closeBook();
  await page.reload();
  await app.openBook();
  expect(await getParagraphStyle(page)).toEqual({ color: 'rgb(74, 59, 44)', fontSize: '22px' });
});

test('AMOLED overrides the black text of a book', async ({ app, page }) => {
  await app.importFiles([await createEpub({ chapters: ['<p style="color: black !important">Text</p>'] })]);
  await app.openBook();
  await app.pressReaderButton('Appearance');
  await page.getByRole('radio', { name: 'AMOLED' }).click();
  await expect.poll(() => getParagraphStyle(page)).toMatchObject({ color: 'rgb(207, 207, 207)' });
});

test('zoom scales a PDF page from its fitted width', async ({ app, page }) => {
  await app.importFiles([await createPdf()]);
  await app.openBook();
  await app.pressReaderButton('Appearance');
  await app.getButton('Increase: Zoom').click();
  await expect(findReaderFrame(page).locator('canvas:visible')).toHaveJSProperty('clientWidth', 429);
});
