import { createZip } from '../books';

const WORD_NAMESPACES = [
  'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"',
  'xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"',
  'xmlns:v="urn:schemas-microsoft-com:vml"',
].join(' ');

export function createTxt(content, name = 'book.txt') {
  return { name, buffer: Buffer.from(content) };
}

export function createRtf(body) {
  return { name: 'book.rtf', buffer: Buffer.from(`{\\rtf1\\ansi ${body}}`, 'latin1') };
}

export function createFb2Xml(content, { titleInfo = '', encoding = 'UTF-8' } = {}) {
  return `<?xml version="1.0" encoding="${encoding}"?>
<FictionBook xmlns="http://www.gribuser.ru/xml/fictionbook/2.0" xmlns:l="http://www.w3.org/1999/xlink"><description><title-info>${titleInfo}</title-info></description>${content}</FictionBook>`;
}

export function createFb2(content, options = {}) {
  return { name: 'book.fb2', buffer: Buffer.from(createFb2Xml(content, options)) };
}

export function createDocxParagraph(text, styleId = 'Normal') {
  return `<w:p><w:pPr><w:pStyle w:val="${styleId}"/></w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

export async function createDocx(body, { styles = '', footnotes = '', properties = '', files = {} } = {}) {
  const buffer = await createZip({
    'word/document.xml': `<w:document ${WORD_NAMESPACES}><w:body>${body}</w:body></w:document>`,
    'word/styles.xml': `<w:styles ${WORD_NAMESPACES}>${styles}</w:styles>`,
    'word/footnotes.xml': `<w:footnotes ${WORD_NAMESPACES}>${footnotes}</w:footnotes>`,
    'docProps/core.xml': `<cp:coreProperties>${properties}</cp:coreProperties>`,
    ...files,
  });
  return { name: 'book.docx', buffer };
}

export async function createOdt(body, { styles = '', files = {} } = {}) {
  const buffer = await createZip({
    mimetype: 'application/vnd.oasis.opendocument.text',
    'content.xml': `<office:document-content><office:automatic-styles>${styles}</office:automatic-styles><office:body><office:text>${body}</office:text></office:body></office:document-content>`,
    ...files,
  });
  return { name: 'book.odt', buffer };
}

export async function createCbz(files) {
  return { name: 'comic.cbz', buffer: await createZip(files) };
}
