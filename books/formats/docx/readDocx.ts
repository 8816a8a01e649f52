import { zipSync } from 'fflate';
import mammoth from 'mammoth';

import { BookError } from '@/books/errors';
import { buildChapters } from '@/books/formats/chapters';
import { NoteCollector } from '@/books/formats/notes';
import { mapEntriesToImages, parseXmlEntry, readTextEntry, type BookSource } from '@/books/formats/source';
import { normalizeLanguageTag, normalizeMetadataValue } from '@/books/metadata';
import type { BookDocument } from '@/books/writer/document';
import { decodeMarkup } from '@/books/xml/decodeMarkup';
import {
  getPlainText,
  isElement,
  listElements,
  parseMarkup,
  visitElements,
  type MarkupNode,
} from '@/books/xml/markupTree';
import { assertXmlDepth } from '@/books/xml/parseXml';
import { getErrorMessage } from '@/utils/codedError';

import { createStyleMap, nameAlignedParagraphs } from './styleMap';

const TEXT_PART_PATH =
  /\.rels$|^\[Content_Types\]\.xml$|^word\/(document|styles|numbering|footnotes|endnotes|comments)\d*\.xml$/;
/** Print layout and editing history. They are most of the markup, and mammoth would parse and then ignore them. */
const LAYOUT_MARKUP =
  /<w:(?:spacing|ind|bidi|lang|rFonts|sz|szCs|color|kern|widowControl|proofErr|noProof|lastRenderedPageBreak|lsdException|bookmarkEnd|jc w:val="(?:left|start|both)")(?: [^<>]*)?\/>| (?:w:rsid\w*|xml:space)="\w*"/g;
const EMPTY_PROPERTIES = /<w:rPr(?:\/|><\/w:rPr)>/g;
/** Consecutive text runs with the same properties, which editing and spell checking leave. Captures their start tags. */
const RUN_SEQUENCE = /(<w:r>(?:<w:rPr>(?:<[^<>]*\/>)*<\/w:rPr>)?<w:t>)[^<]*(?:<\/w:t><\/w:r>\1[^<]*)+/g;
const NOTE_ID = /^(foot|end)note--?\d+$/;
const BACKLINK_HREF = /^#(foot|end)note-ref-/;

/** The time that mammoth takes is proportional to the number of elements. */
function simplifyMarkup(xml: string): string {
  return xml
    .replace(LAYOUT_MARKUP, '')
    .replace(EMPTY_PROPERTIES, '')
    .replace(RUN_SEQUENCE, (runs, startTags: string) => runs.replaceAll(`</w:t></w:r>${startTags}`, ''));
}

/**
 * Returns a package in which every part other than text contains only its own path. mammoth then never loads an
 * image, and the "content" that it reports for one identifies the extracted file.
 */
async function createTextOnlyPackage(source: BookSource): Promise<Uint8Array> {
  const parts = await Promise.all(
    source.entries.map(async (entry) => {
      if (!TEXT_PART_PATH.test(entry.path))
        return [entry.path, new TextEncoder().encode(entry.path)] as const;
      const xml = simplifyMarkup(decodeMarkup(await readTextEntry(source, entry)));
      assertXmlDepth(xml);
      return [entry.path, new TextEncoder().encode(xml)] as const;
    }),
  );
  return zipSync(Object.fromEntries(parts), { level: 0 });
}

async function convertToHtml(docx: Uint8Array, styleMap: string[]): Promise<string> {
  // mammoth reads `arrayBuffer` in a browser and `buffer` in Node.
  const input = { arrayBuffer: docx.buffer as ArrayBuffer, buffer: docx };
  const convertImage = mammoth.images.imgElement(async (image) => ({
    src: new TextDecoder().decode(await image.readAsArrayBuffer()),
  }));
  try {
    const options = {
      styleMap,
      convertImage,
      includeEmbeddedStyleMap: false,
      transformDocument: nameAlignedParagraphs,
    };
    return (await mammoth.convertToHtml(input, options)).value;
  } catch (error) {
    throw new BookError('damagedBook', `mammoth cannot read the document: ${getErrorMessage(error)}`);
  }
}

/** Removes the list of notes that mammoth appends to `blocks`, and rewrites the references to them. */
function extractNotes(blocks: MarkupNode[]): NoteCollector {
  const notes = new NoteCollector();
  const lastBlock = blocks.at(-1);
  const items = isElement(lastBlock) ? lastBlock.children.filter(isElement) : [];
  if (!NOTE_ID.test(items[0]?.attributes.id ?? '')) return notes;
  blocks.pop();
  visitElements(items, (element) => {
    element.children = element.children.filter(
      (child) => !isElement(child) || !BACKLINK_HREF.test(child.attributes.href ?? ''),
    );
  });
  const itemsByHref = new Map(items.map((item) => [`#${item.attributes.id}`, item]));
  for (const link of listElements(blocks, 'a')) {
    const item = itemsByHref.get(link.attributes.href ?? '');
    // mammoth has already wrapped the link in `<sup>`.
    if (item) Object.assign(link, notes.addNote(item.children).children[0]);
  }
  return notes;
}

export async function readDocx(source: BookSource): Promise<BookDocument> {
  const [properties, styles, docx] = await Promise.all([
    parseXmlEntry(source, /^docProps\/core\.xml$/),
    parseXmlEntry(source, /^word\/styles\d*\.xml$/),
    createTextOnlyPackage(source),
  ]);
  const readProperty = (name: string) => getPlainText(listElements(properties, name)[0]);
  const blocks = parseMarkup(await convertToHtml(docx, createStyleMap(styles)), 'xml');
  const notes = extractNotes(blocks);
  return {
    metadata: {
      title: normalizeMetadataValue(readProperty('dc:title')),
      author: normalizeMetadataValue(readProperty('dc:creator')),
      language:
        normalizeLanguageTag(readProperty('dc:language')) ??
        normalizeLanguageTag(listElements(styles, 'w:lang')[0]?.attributes['w:val']),
    },
    chapters: buildChapters(blocks, notes),
    images: mapEntriesToImages(source),
  };
}
