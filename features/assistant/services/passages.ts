import type { BookManifest } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import { getBodyText } from '@/books/text/bodyText';
import { containsLetter } from '@/books/text/characters';
import { comparePositions, START_POSITION } from '@/books/text/positions';
import { findSplitOffset, splitSentences } from '@/books/text/sentences';
import { BLOCK_SEPARATOR, type TextPosition, type TextRange } from '@/books/text/types';
import { iterateSections } from '@/services/content/bookText';
import { loadManifest } from '@/services/content/preparedFiles';
import type { Book } from '@/services/library/books';

import type { Passage } from './types';

const MIN_PASSAGE_LENGTH = 250;
const MAX_PASSAGE_LENGTH = 700;
/** Stands in for a chapter in a PDF without an outline. */
const FALLBACK_CHAPTER_PAGE_COUNT = 10;
/** Project Gutenberg puts its header and its licence outside these two lines. */
const GUTENBERG_MARKER = /\*{3} ?(START|END) OF TH(?:E|IS) PROJECT GUTENBERG.*/;

export const WHOLE_BOOK_RANGE: TextRange = {
  start: START_POSITION,
  end: { sectionIndex: Infinity, offset: 0 },
};

/** Returns the length of the passage that starts `text`. It ends with a paragraph, else with a sentence. */
function getPassageLength(text: string): number {
  const paragraphEnd = text.indexOf(BLOCK_SEPARATOR, MIN_PASSAGE_LENGTH);
  if (paragraphEnd >= 0) return paragraphEnd + 1;
  if (text.length < MAX_PASSAGE_LENGTH) return text.length;
  return splitSentences(text).at(-1)?.start || findSplitOffset(text);
}

function removeGutenbergLicense(passages: Passage[]): Passage[] {
  let isLicense = false;
  return passages.flatMap((passage) => {
    const marker = GUTENBERG_MARKER.exec(passage.text);
    if (!marker) return isLicense ? [] : passage;
    isLicense = marker[1] === 'END';
    const text = isLicense
      ? passage.text.slice(0, marker.index)
      : passage.text.slice(marker.index + marker[0].length);
    return containsLetter(text) ? { ...passage, text: text.trim() } : [];
  });
}

/** Splits the text in `range` into passages, in reading order. */
export async function loadPassages(book: Book, { start, end }: TextRange): Promise<Passage[]> {
  const manifest = await loadManifest(book);
  const passages: Passage[] = [];
  for await (const section of iterateSections(book, start.sectionIndex)) {
    const { sectionIndex } = section;
    if (sectionIndex > end.sectionIndex) break;
    const endOffset = Math.min(
      sectionIndex === end.sectionIndex ? end.offset : Infinity,
      section.text.length,
    );
    let offset = sectionIndex === start.sectionIndex ? start.offset : 0;
    while (offset < endOffset) {
      const length = getPassageLength(
        section.text.slice(offset, Math.min(offset + MAX_PASSAGE_LENGTH, endOffset)),
      );
      const text = getBodyText(section, offset, offset + length).trim();
      const position = { sectionIndex, offset };
      if (containsLetter(text))
        passages.push({ position, length, pageLabel: getPageLabel(manifest, position), text });
      offset += length;
    }
  }
  return removeGutenbergLicense(passages);
}

function isDirectlyAfter(position: TextPosition, previousPosition?: TextPosition): boolean {
  return (
    position.sectionIndex === previousPosition?.sectionIndex &&
    position.offset - previousPosition.offset < MIN_PASSAGE_LENGTH
  );
}

/** Returns the range between the contents entries around `position`. Stacked headings count as one. */
export function getChapterRange({ toc, format }: BookManifest, position: TextPosition): TextRange {
  const starts = toc
    .flatMap((entry) => entry.position ?? [])
    .sort(comparePositions)
    .filter((start, index, positions) => !isDirectlyAfter(start, positions[index - 1]));
  if (starts.length === 0) {
    const sectionCount = format === 'pdf' ? FALLBACK_CHAPTER_PAGE_COUNT : 1;
    const sectionIndex = position.sectionIndex - (position.sectionIndex % sectionCount);
    return {
      start: { sectionIndex, offset: 0 },
      end: { sectionIndex: sectionIndex + sectionCount, offset: 0 },
    };
  }
  return {
    start: starts.filter((start) => comparePositions(start, position) <= 0).at(-1) ?? START_POSITION,
    end: starts.find((start) => comparePositions(start, position) > 0) ?? WHOLE_BOOK_RANGE.end,
  };
}
