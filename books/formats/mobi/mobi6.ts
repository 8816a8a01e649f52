import { promoteHeadings } from '@/books/formats/chapters';
import { decodeText } from '@/books/formats/txt/decodeText';
import { normalizeLanguageTag, normalizeMetadataValue, type BookMetadata } from '@/books/metadata';
import type { BookDocument, DocumentTocEntry } from '@/books/writer/document';
import { BOOK_CSS } from '@/books/writer/stylesheets';
import {
  createElement,
  getPlainText,
  listElements,
  parseMarkup,
  visitElements,
  type MarkupElement,
} from '@/books/xml/markupTree';
import { clampNumber } from '@/utils/numbers';

import { AnchoredMarkup } from './anchoredMarkup';
import { getTagValue } from './indexRecords';
import type { MobiHeader } from './mobiHeader';
import { getResourceKey } from './resources';
import { readTocIndex } from './tocIndex';

const TOC_OFFSET_TAG = 1;
const DEFAULT_FONT_SIZE = 3;
/** The scale of `<font size>` 1 to 7. */
const FONT_SCALES = [0.75, 0.87, 1, 1.15, 1.3, 1.5, 1.8];
/** Mobipocket uses `<blockquote>` for any left margin. */
const MOBI_CSS = 'blockquote { margin: 0 0 0 1.3em; }';

/** Converts a length to `em`, so that it follows the reader's font size. Returns null for any other value. */
function convertLength(value: string | undefined): number | null {
  const [, amount, unit] = /^(-?\d+(?:\.\d+)?)(em|pt|px)?$/.exec(value?.trim() ?? '') ?? [];
  if (!amount) return null;
  const unitsPerEm = unit === 'em' ? 1 : unit === 'pt' ? 12 : 16;
  return Number(clampNumber(Number(amount) / unitsPerEm, -4, 6).toFixed(2));
}

function listStyleDeclarations({ name, attributes }: MarkupElement): string[] {
  const declarations: string[] = [];
  const { align = '', size = '' } = attributes;
  if (name !== 'img' && /^(center|right)$/i.test(align))
    declarations.push(`text-align:${align};text-indent:0`);
  if (name === 'font' && /^[+-]?\d$/.test(size)) {
    const absoluteSize = Number(size) + (/^\d/.test(size) ? 0 : DEFAULT_FONT_SIZE);
    declarations.push(`font-size:${FONT_SCALES[clampNumber(absoluteSize, 1, FONT_SCALES.length) - 1]}rem`);
  }
  if (name === 'p' || name === 'div' || name === 'blockquote') {
    // On a block, `height` is the space above and `width` is the first-line indent.
    const spaceAbove = convertLength(attributes.height);
    const indent = convertLength(attributes.width);
    if (spaceAbove !== null && spaceAbove > 0) declarations.push(`margin-top:${spaceAbove}em`);
    if (indent !== null) declarations.push(`text-indent:${indent}em`);
    if (indent !== null && indent < 0) declarations.push(`padding-left:${-indent}em`);
  }
  return declarations;
}

function convertElement(element: MarkupElement, idsByOffset: ReadonlyMap<number, string>): void {
  const { attributes } = element;
  const recordNumber = attributes.hirecindex ?? attributes.recindex;
  if (recordNumber) attributes.src = getResourceKey(Number(recordNumber) - 1);
  if (attributes.filepos) attributes.href = `#${idsByOffset.get(Number(attributes.filepos))}`;
  if (element.name === 'a') attributes.id ??= attributes.name;
  const declarations = listStyleDeclarations(element);
  if (declarations.length > 0) attributes.style = [...declarations, attributes.style ?? ''].join(';');
}

/** Reads the links on the contents page that the `<guide>` refers to. */
function readContentsPage(bodies: readonly MarkupElement[]): DocumentTocEntry[] {
  const reference = listElements(bodies, 'reference').find(({ attributes }) =>
    /^toc$/i.test(attributes.type ?? ''),
  );
  const entries: DocumentTocEntry[] = [];
  for (const body of reference ? bodies : []) {
    let isInContents = false;
    visitElements([body], (element) => {
      const { id, href } = element.attributes;
      isInContents ||= id !== undefined && `#${id}` === reference?.attributes.href;
      if (!isInContents || element.name !== 'a' || !href?.startsWith('#')) return;
      const label = normalizeMetadataValue(getPlainText(element));
      if (label) entries.push({ label, depth: 0, targetId: href.slice(1) });
    });
  }
  return entries;
}

/** Removes and returns the Dublin Core metadata that old books have in their markup. */
function extractMetadata(bodies: readonly MarkupElement[]): BookMetadata {
  const nodes = listElements(bodies.slice(0, 1), 'metadata').flatMap(({ children }) => children.splice(0));
  const readField = (name: string) => getPlainText(listElements(nodes, name)[0]);
  return {
    title: normalizeMetadataValue(readField('dc:title')),
    author: normalizeMetadataValue(readField('dc:creator')),
    language: normalizeLanguageTag(readField('dc:language')),
  };
}

/** Reads Mobipocket markup: one HTML 3 document whose links are byte offsets in `filepos` attributes. */
export function readMobi6(header: MobiHeader, text: Uint8Array, encoding: string): BookDocument {
  const markup = new AnchoredMarkup(text, encoding, 'offset');
  const idsByOffset = new Map<number, string>();
  for (const [, offset] of decodeText(text, encoding).matchAll(/\sfilepos=["']?(\d+)/gi)) {
    idsByOffset.set(Number(offset), markup.addAnchor(Number(offset)));
  }
  const toc = readTocIndex(header, (entry) => markup.addAnchor(getTagValue(entry, TOC_OFFSET_TAG)));

  const bodies = markup
    .decodeMarkup()
    .replaceAll('\0', '')
    // A paragraph closes the previous one, also when that one left inline elements open.
    .replace(/(?<!<\/p>\s?)<p(?=[\s>])/gi, '</p><p')
    .split(/(?=<mbp:pagebreak)/i)
    .map((chapterMarkup) => createElement('body', {}, parseMarkup(chapterMarkup, 'html')));
  visitElements(bodies, (element) => convertElement(element, idsByOffset));
  const contents = toc.length > 0 ? toc : readContentsPage(bodies);
  if (contents.length === 0)
    promoteHeadings(['h1', 'h2', 'h3', 'p'].flatMap((name) => listElements(bodies, name)));
  return {
    metadata: extractMetadata(bodies),
    chapters: bodies.map((body) => ({ body, stylesheets: [BOOK_CSS, MOBI_CSS] })),
    toc: contents,
  };
}
