import type { Viewport } from '@/books/manifest';
import { isRightToLeftLanguage } from '@/books/metadata';
import type { MarkupElement } from '@/books/xml/markupTree';
import { escapeXml, serializeMarkup } from '@/books/xml/serializeMarkup';

export interface PackageMetadata {
  readonly identifier: string;
  readonly title: string;
  readonly author: string | null;
  readonly language: string;
}

export interface PackageItem {
  readonly fileName: string;
  readonly mediaType: string;
  readonly properties?: string;
}

interface PackageLayout {
  readonly spineFileNames: readonly string[];
  readonly isFixedLayout: boolean;
  readonly direction: 'ltr' | 'rtl' | 'default';
}

interface XhtmlContent {
  readonly body: MarkupElement;
  readonly stylesheetFileNames?: readonly string[];
  readonly viewport?: Viewport;
}

export const XHTML_MEDIA_TYPE = 'application/xhtml+xml';

/** A constant timestamp makes the output a function of the content alone. */
const MODIFIED_DATE = '2020-01-01T00:00:00Z';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

export const CONTAINER_XML = `${XML_DECLARATION}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function createXhtml(
  { title, language }: PackageMetadata,
  { body, stylesheetFileNames = [], viewport }: XhtmlContent,
): string {
  const head = [
    `<title>${escapeXml(title)}</title>`,
    viewport ? `<meta name="viewport" content="width=${viewport.width}, height=${viewport.height}"/>` : '',
    ...stylesheetFileNames.map((fileName) => `<link rel="stylesheet" href="${fileName}"/>`),
  ];
  const direction = isRightToLeftLanguage(language) ? ' dir="rtl"' : '';
  return `${XML_DECLARATION}
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${escapeXml(language)}"${direction}>
<head>${head.join('')}</head>
${serializeMarkup(body)}
</html>`;
}

function formatManifestItem({ fileName, mediaType, properties }: PackageItem): string {
  const propertiesAttribute = properties ? ` properties="${properties}"` : '';
  return `<item id="${fileName}" href="${fileName}" media-type="${mediaType}"${propertiesAttribute}/>`;
}

export function createPackageDocument(
  { identifier, title, author, language }: PackageMetadata,
  items: readonly PackageItem[],
  { spineFileNames, isFixedLayout, direction }: PackageLayout,
): string {
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="identifier">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="identifier">${escapeXml(identifier)}</dc:identifier>
<dc:title>${escapeXml(title)}</dc:title>
${author ? `<dc:creator>${escapeXml(author)}</dc:creator>` : ''}
<dc:language>${escapeXml(language)}</dc:language>
<meta property="dcterms:modified">${MODIFIED_DATE}</meta>
${isFixedLayout ? '<meta property="rendition:layout">pre-paginated</meta>' : ''}
</metadata>
<manifest>
${items.map(formatManifestItem).join('\n')}
</manifest>
<spine page-progression-direction="${direction}">
${spineFileNames.map((fileName) => `<itemref idref="${fileName}"/>`).join('\n')}
</spine>
</package>`;
}
