import { toUint8Array } from 'js-base64';

import { isFb2Entry } from '@/books/detectFormat';
import { BookError } from '@/books/errors';
import { promoteHeadings, splitChapters } from '@/books/formats/chapters';
import { readEntry, type BookSource } from '@/books/formats/source';
import { assertWithinLimit, MAX_IN_MEMORY_FILE_BYTES, MAX_TEXT_BYTES } from '@/books/limits';
import { normalizeLanguageTag, normalizeMetadataValue, type BookMetadata } from '@/books/metadata';
import type { BookDocument, ImageSource } from '@/books/writer/document';
import { decodeMarkup } from '@/books/xml/decodeMarkup';
import {
  findElements,
  getChildElements,
  getTextContent,
  parseXml,
  type XmlElement,
} from '@/books/xml/parseXml';

import { convertBody } from './convertBody';

const BINARY_ELEMENT = /<binary\s([^<>]*)>([^<]*)<\/binary>/g;

async function readXml(source: BookSource): Promise<string> {
  const entry = source.entries.find(isFb2Entry);
  if (!entry) return decodeMarkup(await source.readFile(source.path));
  assertWithinLimit('unpackedTooLarge', entry.size, MAX_IN_MEMORY_FILE_BYTES);
  return decodeMarkup(await readEntry(source, entry));
}

function decodeBinary(content: string): Uint8Array {
  const base64 = content.replace(/[^A-Za-z0-9+/]/g, '');
  // One trailing character encodes no byte, and the decoder rejects it.
  return toUint8Array(base64.length % 4 === 1 ? base64.slice(0, -1) : base64);
}

/** Separates the images from the text, because the XML parser is slow on megabytes of base64. */
function extractImages(xml: string): { textXml: string; images: Map<string, ImageSource> } {
  const images = new Map<string, ImageSource>();
  const textXml = xml.replace(BINARY_ELEMENT, (_, attributes: string, content: string) => {
    const id = /\bid\s*=\s*(["'])(.*?)\1/.exec(attributes)?.[2];
    images.set(`#${id}`, { readBytes: async () => decodeBinary(content) });
    return '';
  });
  return { textXml, images };
}

function readMetadata(titleInfo: XmlElement | undefined): BookMetadata {
  const readField = (parent: XmlElement | undefined, name: string) =>
    getTextContent(getChildElements(parent, name)[0]);
  const [author] = getChildElements(titleInfo, 'author');
  const fullName = ['first-name', 'middle-name', 'last-name']
    .map((name) => readField(author, name))
    .join(' ');
  return {
    title: normalizeMetadataValue(readField(titleInfo, 'book-title')),
    author: normalizeMetadataValue(fullName) ?? normalizeMetadataValue(readField(author, 'nickname')),
    language: normalizeLanguageTag(readField(titleInfo, 'lang')),
  };
}

/** A note is an innermost section with an ID. An enclosing section groups the notes of one chapter. */
function listNoteIds(noteBodies: readonly XmlElement[]): string[] {
  return noteBodies
    .flatMap((body) => findElements(body, 'section'))
    .filter((section) => !getChildElements(section, 'section').some(({ attributes }) => attributes.id))
    .flatMap(({ attributes }) => attributes.id ?? []);
}

export async function readFb2(source: BookSource): Promise<BookDocument> {
  const { textXml, images } = extractImages(await readXml(source));
  assertWithinLimit('textTooLarge', textXml.length, MAX_TEXT_BYTES);
  if (!/<\/(\w+:)?FictionBook\s*>/.test(textXml)) {
    throw new BookError('damagedBook', 'The FictionBook element has no end tag');
  }
  const [root] = getChildElements(parseXml(textXml, 'damagedBook'), 'FictionBook');
  const [titleInfo] = getChildElements(getChildElements(root, 'description')[0], 'title-info');
  const bodies = getChildElements(root, 'body');
  const noteBodies = bodies
    .slice(1)
    .filter(({ attributes }) => /notes|comments/i.test(attributes.name ?? ''));
  const noteIds = new Set(listNoteIds(noteBodies));
  return {
    metadata: readMetadata(titleInfo),
    chapters: bodies.flatMap((body) => {
      const blocks = convertBody(body, noteIds, !noteBodies.includes(body));
      promoteHeadings(blocks);
      return splitChapters(blocks);
    }),
    images,
    coverKey: findElements(getChildElements(titleInfo, 'coverpage')[0], 'image')[0]?.attributes.href,
  };
}
