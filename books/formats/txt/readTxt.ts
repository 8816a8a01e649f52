import { splitChapters } from '@/books/formats/chapters';
import { findHeadings } from '@/books/formats/headings/findHeadings';
import type { BookSource } from '@/books/formats/source';
import { normalizeMetadataValue } from '@/books/metadata';
import type { BookDocument } from '@/books/writer/document';
import { createElement, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

import { decodeText, detectEncoding } from './decodeText';
import { unwrapLines, type TextLine } from './unwrapLines';

const MAX_VERSE_WIDTH = 76;
const MAX_VERSE_INDENT_EM = 3;
const MAX_SUBTITLE_WIDTH = 70;
const HEADER_LENGTH = 2000;

const SCENE_BREAK = /^[*#~=_•⁂·\s-]+$/;
const UNDERSCORE_EMPHASIS = /(?<![\p{L}\d_/])_([^_\s](?:[^_]{0,1000}[^_\s])?)_(?![\p{L}\d_])/u;

function parseEmphasis(text: string): MarkupNode[] {
  if (!text.includes('_')) return [text];
  return text
    .split(UNDERSCORE_EMPHASIS)
    .map((part, index) => (index % 2 === 1 ? createElement('em', {}, [part]) : part));
}

function createParagraph({ text }: TextLine): MarkupElement {
  if (/^[=_-]{4,}$/.test(text)) return createElement('hr');
  return createElement('p', SCENE_BREAK.test(text) ? { class: 'center' } : {}, parseEmphasis(text));
}

function createStanza(lines: readonly TextLine[]): MarkupElement {
  const minIndent = lines.reduce((minimum, { indent }) => Math.min(minimum, indent), Infinity);
  const verses = lines.map(({ text, indent }) => {
    const indentEm = Math.min((indent - minIndent) / 2, MAX_VERSE_INDENT_EM);
    const style = indentEm > 0 ? `margin-inline-start:${indentEm}em` : undefined;
    return createElement('p', { style }, parseEmphasis(text));
  });
  return createElement('div', { class: 'verse' }, verses);
}

/** Converts lines that have no blank line or heading between them. */
function convertLineGroup(lines: readonly TextLine[]): MarkupElement[] {
  const isVerse = lines.every(
    ({ width, indent, isJoined }) => !isJoined && width - indent <= MAX_VERSE_WIDTH,
  );
  return lines.length > 1 && isVerse ? [createStanza(lines)] : lines.map(createParagraph);
}

/** True when `line`, which follows a heading such as "Chapter 3", is the title of that chapter. */
function isChapterTitle({ text, width, indent }: TextLine, nextLine: TextLine | undefined): boolean {
  if (!nextLine || width - indent > MAX_SUBTITLE_WIDTH || !/^[¡¿]?[\p{Lu}\p{Lo}]/u.test(text)) return false;
  const isUpperCase = /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
  return isUpperCase || (nextLine.followsBlankLine && /[\p{L}\d]$/u.test(text));
}

function convertLines(lines: readonly TextLine[]): MarkupElement[] {
  const headings = findHeadings(
    lines.map(({ text, followsBlankLine }) => ({ text, isIsolated: followsBlankLine })),
  );
  const groups: (MarkupElement | TextLine[])[] = [];
  for (const [index, line] of lines.entries()) {
    const heading = headings.get(index);
    const lastGroup = groups.at(-1);
    if (heading) {
      groups.push(createElement(`h${heading.level}`, {}, parseEmphasis(line.text)));
    } else if (Array.isArray(lastGroup)) {
      if (line.followsBlankLine) groups.push([line]);
      else lastGroup.push(line);
    } else if (headings.get(index - 1)?.hasTitle === false && isChapterTitle(line, lines[index + 1])) {
      lastGroup?.children.push(createElement('br'), ...parseEmphasis(line.text));
    } else groups.push([line]);
  }
  return groups.flatMap((group) => (Array.isArray(group) ? convertLineGroup(group) : group));
}

export function parsePlainText(text: string): BookDocument {
  // Project Gutenberg and many archives start a text with such lines.
  const header = text.slice(0, HEADER_LENGTH);
  return {
    metadata: {
      title: normalizeMetadataValue(/^(?:Title: |[书書]名：)(.+)/m.exec(header)?.[1]),
      author: normalizeMetadataValue(/^(?:Author: |作者：)(.+)/m.exec(header)?.[1]),
      language: null,
    },
    chapters: splitChapters(convertLines(unwrapLines(text.replaceAll('\0', '')))),
  };
}

export async function readTxt({ path, encoding, readFile }: BookSource): Promise<BookDocument> {
  const bytes = await readFile(path);
  return parsePlainText(decodeText(bytes, encoding ?? detectEncoding(bytes)));
}
