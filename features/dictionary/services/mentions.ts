import { createLocatedExcerpt, type LocatedExcerpt, type SectionMatch } from '@/books/search/locatedExcerpt';
import { createSearchPattern, findMatches } from '@/books/search/matching';
import { isTermBoundary } from '@/books/search/terms';
import type { TextPosition } from '@/books/text/types';
import { iterateSections } from '@/services/content/bookText';
import { loadManifest } from '@/services/content/preparedFiles';
import type { Book } from '@/services/library/books';

import { MAX_WORD_LENGTH } from './entries';
import { cleanWord } from './wordForms';

const MAX_NAME_WORD_COUNT = 4;
const FIRST_MENTION_COUNT = 2;
const LATEST_MENTION_COUNT = 3;
/** A capital, or a letter of a script without case. */
const NAME_LETTER = /[\p{Lu}\p{Lo}]/u;

interface Mentions {
  totalCount: number;
  first: LocatedExcerpt[];
  /** The most recent comes first. It repeats nothing in `first`. */
  latest: LocatedExcerpt[];
}

export function isPossibleName(text: string): boolean {
  return (
    text.length <= MAX_WORD_LENGTH &&
    NAME_LETTER.test(text) &&
    cleanWord(text).split(' ').length <= MAX_NAME_WORD_COUNT
  );
}

/** Finds `name` before `endPosition`. The excerpts contain no text after `endPosition` either. */
export async function findMentions(book: Book, name: string, endPosition: TextPosition): Promise<Mentions> {
  const pattern = createSearchPattern(name);
  const matches: SectionMatch[] = [];
  for await (const { sectionIndex, spans, text: fullText } of iterateSections(book)) {
    if (!pattern || sectionIndex > endPosition.sectionIndex) break;
    const text = sectionIndex === endPosition.sectionIndex ? fullText.slice(0, endPosition.offset) : fullText;
    const section = { text, spans };
    for (const { start, end } of findMatches(section, pattern)) {
      const isWholeWord = isTermBoundary(fullText, start) && isTermBoundary(fullText, end);
      if (isWholeWord && NAME_LETTER.test(text.slice(start, end)))
        matches.push({ section, sectionIndex, start, end });
    }
  }
  const manifest = await loadManifest(book);
  const locateMatch = (match: SectionMatch) => createLocatedExcerpt(manifest, match);
  return {
    totalCount: matches.length,
    first: matches.slice(0, FIRST_MENTION_COUNT).map(locateMatch),
    latest: matches.slice(FIRST_MENTION_COUNT).slice(-LATEST_MENTION_COUNT).reverse().map(locateMatch),
  };
}
