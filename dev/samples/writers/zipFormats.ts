import { escapeUTF8 as escapeXml } from 'entities';
import JSZip from 'jszip';

import { writeEpub } from '@/books/writer/writeEpub';

import type { SampleBook } from '../sampleBooks';
import { drawIllustration } from './illustration';
import { formatChapterHtml, formatElements, XML_DECLARATION } from './markup';

const OOXML_URL = 'http://schemas.openxmlformats.org';
const ODF_URN = 'urn:oasis:names:tc:opendocument:xmlns';
const ODT_MIME_TYPE = 'application/vnd.oasis.opendocument.text';
const DUBLIN_CORE_NAMESPACE = 'xmlns:dc="http://purl.org/dc/elements/1.1/"';

/** A constant date keeps the bytes stable, so that a second import is detected as a duplicate. */
function writeZip(contentsByPath: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, content, { date: new Date('2020-01-01'), createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array' });
}

function formatDublinCore({ title, author, language }: SampleBook): string {
  return (
    formatElements('dc:title', title) +
    formatElements('dc:creator', author) +
    formatElements('dc:language', language)
  );
}

export function writeSampleEpub({ title, author, language, chapters }: SampleBook): Promise<Uint8Array> {
  return writeEpub({
    identifier: `urn:leafkeep:sample:${encodeURIComponent(title)}`,
    title,
    author,
    language,
    css: '',
    chapters: chapters.map((chapter) => ({ title: chapter.title, bodyMarkup: formatChapterHtml(chapter) })),
  });
}

export function writeDocx(book: SampleBook): Promise<Uint8Array> {
  const formatParagraph = (text: string, style: string) =>
    `<w:p><w:pPr><w:pStyle w:val="${style}"/></w:pPr><w:r>${formatElements('w:t', text)}</w:r></w:p>`;
  const body = book.chapters.flatMap(({ title, paragraphs }) => [
    formatParagraph(title, 'Heading1'),
    ...paragraphs.map((text) => formatParagraph(text, 'Normal')),
  ]);
  return writeZip({
    '[Content_Types].xml': `${XML_DECLARATION}<Types xmlns="${OOXML_URL}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
<Override PartName="/docProps/core.xml" ContentType="application/vnd.openxmlformats-package.core-properties+xml"/></Types>`,
    '_rels/.rels': `${XML_DECLARATION}<Relationships xmlns="${OOXML_URL}/package/2006/relationships">
<Relationship Id="rId1" Type="${OOXML_URL}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
<Relationship Id="rId2" Type="${OOXML_URL}/package/2006/relationships/metadata/core-properties" Target="docProps/core.xml"/></Relationships>`,
    'docProps/core.xml': `${XML_DECLARATION}<cp:coreProperties xmlns:cp="${OOXML_URL}/package/2006/metadata/core-properties" ${DUBLIN_CORE_NAMESPACE}>${formatDublinCore(book)}</cp:coreProperties>`,
    'word/document.xml': `${XML_DECLARATION}<w:document xmlns:w="${OOXML_URL}/wordprocessingml/2006/main"><w:body>${body.join('')}</w:body></w:document>`,
  });
}

export function writeOdt(book: SampleBook): Promise<Uint8Array> {
  const body = book.chapters.map(
    ({ title, paragraphs }) =>
      `<text:h text:outline-level="1">${escapeXml(title)}</text:h>${formatElements('text:p', ...paragraphs)}`,
  );
  return writeZip({
    mimetype: ODT_MIME_TYPE,
    'META-INF/manifest.xml': `${XML_DECLARATION}<manifest:manifest xmlns:manifest="${ODF_URN}:manifest:1.0">
<manifest:file-entry manifest:full-path="/" manifest:media-type="${ODT_MIME_TYPE}"/>
<manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/>
<manifest:file-entry manifest:full-path="meta.xml" manifest:media-type="text/xml"/></manifest:manifest>`,
    'meta.xml': `${XML_DECLARATION}<office:document-meta xmlns:office="${ODF_URN}:office:1.0" ${DUBLIN_CORE_NAMESPACE}><office:meta>${formatDublinCore(book)}</office:meta></office:document-meta>`,
    'content.xml': `${XML_DECLARATION}<office:document-content xmlns:office="${ODF_URN}:office:1.0" xmlns:text="${ODF_URN}:text:1.0"><office:body><office:text>${body.join('')}</office:text></office:body></office:document-content>`,
  });
}

export function writeCbz(book: SampleBook): Promise<Uint8Array> {
  const pages = book.chapters.map(({ title }, index) =>
    drawIllustration(book, title, index / (book.chapters.length - 1)),
  );
  return writeZip({
    'ComicInfo.xml': `${XML_DECLARATION}<ComicInfo>${formatElements('Title', book.title)}${formatElements('Writer', book.author)}</ComicInfo>`,
    ...Object.fromEntries([drawIllustration(book), ...pages].map((image, index) => [`${index}.jpg`, image])),
  });
}
