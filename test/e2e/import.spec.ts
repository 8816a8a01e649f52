import { mkdir, writeFile } from 'node:fs/promises';

import { createChapterBody } from '@/test/support/books';
import { createDocx, createDocxParagraph, createRtf, createTxt } from '@/test/support/formats/documents';

import { expect, test } from './fixtures';

/** The browser's stand-in for "Open with". */
function dropFile(page, { name, buffer }) {
  return page.evaluate(
    ([fileName, bytes]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([Uint8Array.from(bytes)], fileName));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [name, [...buffer]],
  );
}

test('a DOCX becomes an EPUB that opens in the paged layout @check-3', async ({ app, page }) => {
  const paragraphs = createChapterBody(1).match(/(?<=<p>).*(?=<\/p>)/g);
  await app.importFiles([await createDocx(paragraphs.map((text) => createDocxParagraph(text)).join(''))]);
  await app.getButton('Details of book').click();
  await expect(page.getByRole('dialog').getByText('EPUB', { exact: true })).toBeVisible();
  await app.closeSheet();
  await app.openBook();
  expect(await app.getVisibleText()).toContain('c1p0w0');
  await app.turnPages(1);
  expect(await app.getVisibleText()).not.toContain('c1p0w0');
});

test('a failed conversion shows its reason and adds no book', async ({ app, page }) => {
  await app.pickFiles([createRtf('{'.repeat(300))]);
  await expect(page.getByTestId('import-row')).toContainText('The limit is 200 levels.');
  await expect(app.getBookItems()).toHaveCount(0);
});

test('a directory import includes subdirectories and skips other files', async ({ app, page }, testInfo) => {
  const directory = testInfo.outputPath('books');
  await mkdir(`${directory}/nested`, { recursive: true });
  for (const path of ['One.txt', 'nested/Two.txt', 'metadata.opf'])
    await writeFile(`${directory}/${path}`, path);
  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton('Add a folder of books').click();
  await (await fileChooser).setFiles(directory);
  await expect(page.getByTestId('import-row')).toHaveText([/Done/, /Done/]);
});

test('"Open with" on an imported file opens the existing book', async ({ app, page }) => {
  const file = createTxt('The ferry left at six.');
  await app.importFiles([file]);
  await dropFile(page, file);
  await app.getPositionLabel().waitFor();
  await app.closeBook();
  await expect(app.getBookItems()).toHaveCount(1);
});

test('the queue continues after a restart', async ({ app, page }) => {
  await app.pickFiles(
    [1, 2, 3, 4, 5, 6].map((number) => createTxt(`Text ${number}.\n`.repeat(20_000), `${number}.txt`)),
  );
  await expect(page.getByTestId('import-row').first()).toContainText('Done');
  await page.reload();
  await expect(app.getBookItems()).toHaveCount(6, { timeout: 60_000 });
});

test('an encoding picked from the previews changes the text of the book', async ({ app, page }) => {
  await app.importFiles([createTxt(Buffer.from('8fe0a8a2a5e2', 'hex'))]);
  await app.openBook();
  await app.closeBook();
  await app.getButton('Details of book').click();
  await app.getButton(/Text encoding/).click();
  await page.getByRole('radio', { name: 'Привет' }).click();
  await app.getButton('Use this encoding').click();
  await page.getByRole('dialog', { name: 'Text encoding' }).waitFor({ state: 'detached' });
  await app.closeSheet();
  await app.openBook();
  expect(await app.getVisibleText()).toBe('Привет');
});

test('a chapter that shares its file starts a page and names it', async ({ app }) => {
  const chapters = Array.from({ length: 501 }, (_, index) => `Chapter ${index + 1}\n\nThe tide came in.`);
  await app.importFiles([createTxt(chapters.join('\n\n'))]);
  await app.openBook();
  await app.turnPages(1);
  await expect(app.getButton('Show or hide the toolbars')).toContainText('Chapter 2');
});
