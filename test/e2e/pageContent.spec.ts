import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

import { findReaderFrame } from '@/dev/automation/visibleText';

import { createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';

/** Returns a PDF whose first page is covered by one link annotation with `linkEntries`. */
async function createLinkedPdf(createLinkEntries) {
  const pdf = await PDFDocument.load((await createPdf()).buffer);
  const link = pdf.context.obj({ Subtype: 'Link', Rect: [0, 0, 420, 595], ...createLinkEntries(pdf) });
  pdf.getPage(0).node.addAnnot(pdf.context.register(link));
  return { name: 'links.pdf', buffer: Buffer.from(await pdf.save()) };
}

async function findSectionFrame(page, text) {
  const frames = findReaderFrame(page).childFrames();
  const counts = await Promise.all(frames.map((frame) => frame.getByText(text).count()));
  return frames[counts.findIndex((count) => count > 0)];
}

test('an internal PDF link goes to its page', async ({ app }) => {
  await app.importFiles([
    await createLinkedPdf((pdf) => ({ Dest: [pdf.getPage(2).ref, PDFName.of('Fit')] })),
  ]);
  await app.openBook();
  await findReaderFrame(app.page).getByRole('link').tap();
  await expect.poll(() => app.getVisibleText()).toBe('Third page');
});

test('an external PDF link asks for confirmation', async ({ app, page }) => {
  const url = 'http://127.0.0.1/article';
  await app.importFiles([await createLinkedPdf(() => ({ A: { S: 'URI', URI: PDFString.of(url) } }))]);
  await app.openBook();
  await findReaderFrame(page).getByRole('link').tap();
  await expect(page.getByText(url)).toBeVisible();
});

test('justification overrides left alignment and keeps centered text', async ({ app, page }) => {
  const chapters = ['<p style="text-align: left">Left</p><p style="text-align: center">Center</p>'];
  await app.importFiles([await createEpub({ chapters })]);
  await app.openBook();
  await app.pressReaderButton('Appearance');
  await page.getByRole('switch', { name: 'Justify text' }).click();
  const paragraphs = (await findSectionFrame(page, 'Left')).locator('p');
  await expect(paragraphs.first()).toHaveCSS('text-align', 'justify');
  await expect(paragraphs.last()).toHaveCSS('text-align', 'center');
});

test('scrolling to off-screen text, as a screen reader does, updates the position', async ({ app, page }) => {
  await app.importFiles([await createEpub()]);
  await app.openBook();
  const frame = await findSectionFrame(page, 'c1p30w0');
  await frame.getByText('c1p30w0').evaluate((element) => element.scrollIntoView());
  await expect(app.getPositionLabel()).not.toContainText(/^1 of/);
  expect(await app.getVisibleText()).toContain('c1p30w');
});

test('a section that cannot be read shows an error whose button retries', async ({ app, page }) => {
  await app.importFiles([await createEpub()]);
  await app.openBook();
  const readerFrame = findReaderFrame(page);
  await readerFrame.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function failRequest() {
      this.dispatchEvent(new ProgressEvent('error'));
    };
    window.restoreRequests = () => void (XMLHttpRequest.prototype.send = send);
  });
  await app.pressReaderButton('Contents');
  await app.getButton(/^Chapter 3/).click();
  await expect.poll(() => app.getVisibleText()).toContain('could not be shown');
  await readerFrame.evaluate(() => window.restoreRequests());
  await readerFrame.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => app.getVisibleText()).toContain('c3p0w0');
});
