import { createCanvas } from '@napi-rs/canvas';
import JSZip from 'jszip';
import { PDFDocument } from 'pdf-lib';

export function createXhtml(body, head = '') {
  return `<?xml version="1.0" encoding="UTF-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title>Test</title>${head}</head><body>${body}</body></html>`;
}

/** Every word is unique, such as `c2p7w3`, so that visible text identifies a position. */
export function createChapterBody(chapterNumber, paragraphCount = 40) {
  const paragraphs = Array.from({ length: paragraphCount }, (_, paragraphIndex) => {
    const words = Array.from(
      { length: 30 },
      (_, wordIndex) => `c${chapterNumber}p${paragraphIndex}w${wordIndex}`,
    );
    return `<p>${words.join(' ')}</p>`;
  });
  return `<h1>Chapter ${chapterNumber}</h1>\n${paragraphs.join('\n')}`;
}

export function createPng(color = 'red', width = 200, height = 300) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  return canvas.toBuffer('image/png');
}

export async function createZip(files) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files))
    zip.file(path, content, { date: new Date('2020-01-01'), createFolders: false });
  return zip.generateAsync({ type: 'nodebuffer' });
}

/** Returns the entries of an EPUB by path. `files` adds or replaces entries; `items` is extra manifest XML. */
export function createEpubFiles({
  title = 'Test Book',
  author = 'Test Author',
  language = 'en',
  chapters = [1, 2, 3].map((chapterNumber) => createChapterBody(chapterNumber)),
  head = '',
  metadata = '',
  items = '',
  spineAttributes = '',
  navPath = 'nav.xhtml',
  navItems = chapters
    .map((_, index) => `<li><a href="chapter${index + 1}.xhtml">Chapter ${index + 1}</a></li>`)
    .join(''),
  files = {},
} = {}) {
  const chapterIds = chapters.map((_, index) => `chapter${index + 1}`);
  return {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml':
      '<container><rootfiles><rootfile full-path="OEBPS/content.opf"/></rootfiles></container>',
    'OEBPS/content.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
      <metadata xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:identifier id="id">test</dc:identifier>
      <dc:title>${title}</dc:title><dc:creator>${author}</dc:creator><dc:language>${language}</dc:language>${metadata}</metadata>
      <manifest><item id="nav" href="${navPath}" media-type="application/xhtml+xml" properties="nav"/>${items}
      ${chapterIds.map((id) => `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml"/>`).join('')}</manifest>
      <spine ${spineAttributes}>${chapterIds.map((id) => `<itemref idref="${id}"/>`).join('')}</spine></package>`,
    [`OEBPS/${navPath}`]: createXhtml(`<nav epub:type="toc"><ol>${navItems}</ol></nav>`),
    ...Object.fromEntries(
      chapterIds.map((id, index) => [`OEBPS/${id}.xhtml`, createXhtml(chapters[index], head)]),
    ),
    ...files,
  };
}

export async function createEpub({ name = 'book.epub', ...options } = {}) {
  return { name, buffer: await createZip(createEpubFiles(options)) };
}

/** Each element of `pages` is the text of one page. */
export async function createPdf({
  name = 'book.pdf',
  title = 'Test PDF',
  pages = ['First page', 'Second page', 'Third page', 'Fourth page'],
} = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  for (const text of pages)
    pdf.addPage([420, 595]).drawText(text, { x: 40, y: 530, size: 14, lineHeight: 18, maxWidth: 340 });
  return { name, buffer: Buffer.from(await pdf.save()) };
}
