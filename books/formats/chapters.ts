import { getHeadingLevel, hasName, hasVisibleContent } from '@/books/writer/contentModel';
import type { DocumentChapter } from '@/books/writer/document';
import {
  createElement,
  getPlainText,
  getTextLength,
  isElement,
  type MarkupNode,
} from '@/books/xml/markupTree';
import { sumBy } from '@/utils/arrays';

import { findHeadings } from './headings/findHeadings';
import type { NoteCollector } from './notes';

/** A heading level below the highest starts chapters only if they average this many characters. */
const MIN_AVERAGE_CHAPTER_LENGTH = 4000;
const MAX_CHAPTER_COUNT = 10_000;
/** A longer chapter continues in another file, which bounds the memory needed to prepare it. */
const MAX_CHAPTER_LENGTH = 280_000;

/** Returns the deepest heading level that starts a chapter, or 0 when none does. */
function selectChapterLevel(blocks: readonly MarkupNode[]): number {
  const levels = blocks.map(getHeadingLevel).filter((level) => level > 0);
  const textLength = sumBy(blocks, getTextLength);
  const chapterLevels = [...new Set(levels)].sort().filter((level, index) => {
    const chapterCount = levels.filter((otherLevel) => otherLevel <= level).length;
    const hasLongChapters = textLength / chapterCount >= MIN_AVERAGE_CHAPTER_LENGTH;
    return chapterCount <= MAX_CHAPTER_COUNT && (index === 0 || hasLongChapters);
  });
  return chapterLevels.at(-1) ?? 0;
}

/** Divides a continuous text into chapters at its headings. */
export function splitChapters(blocks: readonly MarkupNode[]): DocumentChapter[] {
  const chapterLevel = selectChapterLevel(blocks);
  let body = createElement('body');
  const chapters = [{ body }];
  let textLength = 0;
  for (const block of blocks) {
    const level = getHeadingLevel(block);
    const isChapterTitle = level > 0 && level <= chapterLevel && hasVisibleContent(block);
    if (isChapterTitle && isElement(block)) block.attributes.class = 'chapter-title';
    if (isChapterTitle || textLength > MAX_CHAPTER_LENGTH) {
      // Bookmarks just before a heading belong to its chapter.
      const trailingAnchors = body.children.splice(body.children.findLastIndex(hasVisibleContent) + 1);
      body = createElement('body', {}, trailingAnchors);
      chapters.push({ body });
      textLength = 0;
    }
    body.children.push(block);
    textLength += getTextLength(block);
  }
  return chapters;
}

/** Turns paragraphs such as "Chapter 3" into headings, unless `blocks` already has a heading. */
export function promoteHeadings(blocks: readonly MarkupNode[]): void {
  if (blocks.some((block) => getHeadingLevel(block) > 0)) return;
  const elements = blocks.filter(isElement).filter(hasVisibleContent);
  const headings = findHeadings(
    elements.map((element) => ({
      text: hasName(element, 'p') ? getPlainText(element).trim() : '',
      isIsolated: true,
    })),
  );
  for (const [index, element] of elements.entries()) {
    const heading = headings.get(index);
    if (heading) element.name = `h${heading.level}`;
  }
}

/** Builds the chapters of a word processor document. Each ends with its footnotes. */
export function buildChapters(blocks: readonly MarkupNode[], notes: NoteCollector): DocumentChapter[] {
  promoteHeadings(blocks);
  const chapters = splitChapters(blocks);
  for (const { body } of chapters) notes.appendNotes(body);
  return chapters;
}
