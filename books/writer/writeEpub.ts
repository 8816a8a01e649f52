import { escapeUTF8 as escapeXml } from 'entities';
import JSZip from 'jszip';

export interface EpubChapter {
  readonly title: string;
  /** Well-formed XHTML for the inside of `<body>`. */
  readonly bodyMarkup: string;
}

export interface EpubContent {
  readonly identifier: string;
  readonly title: string;
  readonly author: string;
  readonly language: string;
  readonly css: string;
  readonly chapters: readonly EpubChapter[];
}

/** A constant timestamp makes the output a function of the content alone. */
const MODIFIED_DATE = '2020-01-01T00:00:00Z';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const CONTAINER_XML = `${XML_DECLARATION}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

function createXhtml(language: string, { title, bodyMarkup }: EpubChapter): string {
  return `${XML_DECLARATION}
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${escapeXml(language)}">
<head><title>${escapeXml(title)}</title><link rel="stylesheet" href="style.css"/></head>
<body>${bodyMarkup}</body>
</html>`;
}

function createNavigation({ title, language, chapters }: EpubContent): string {
  const items = chapters.map(
    (chapter, index) => `<li><a href="chapter-${index}.xhtml">${escapeXml(chapter.title)}</a></li>`,
  );
  return createXhtml(language, {
    title,
    bodyMarkup: `<nav epub:type="toc"><ol>${items.join('')}</ol></nav>`,
  });
}

function createPackageDocument({ identifier, title, author, language, chapters }: EpubContent): string {
  const chapterIds = chapters.map((_, index) => `chapter-${index}`);
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="identifier">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="identifier">${escapeXml(identifier)}</dc:identifier>
<dc:title>${escapeXml(title)}</dc:title>
<dc:creator>${escapeXml(author)}</dc:creator>
<dc:language>${escapeXml(language)}</dc:language>
<meta property="dcterms:modified">${MODIFIED_DATE}</meta>
</metadata>
<manifest>
<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
<item id="style" href="style.css" media-type="text/css"/>
${chapterIds.map((id) => `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml"/>`).join('\n')}
</manifest>
<spine>${chapterIds.map((id) => `<itemref idref="${id}"/>`).join('')}</spine>
</package>`;
}

export function writeEpub(content: EpubContent): Promise<Uint8Array> {
  const zip = new JSZip();
  const options = { date: new Date(MODIFIED_DATE), createFolders: false };
  // The container format requires `mimetype` to be the first entry and uncompressed.
  zip.file('mimetype', 'application/epub+zip', { ...options, compression: 'STORE' });
  zip.file('META-INF/container.xml', CONTAINER_XML, options);
  zip.file('EPUB/package.opf', createPackageDocument(content), options);
  zip.file('EPUB/nav.xhtml', createNavigation(content), options);
  zip.file('EPUB/style.css', content.css, options);
  content.chapters.forEach((chapter, index) =>
    zip.file(`EPUB/chapter-${index}.xhtml`, createXhtml(content.language, chapter), options),
  );
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
