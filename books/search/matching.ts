import { UNSPACED_CHARACTER } from '@/books/pdf/lineJoins';
import type { OffsetRange } from '@/books/text/extractText';
import { BLOCK_SEPARATOR, type SectionText } from '@/books/text/types';

import { foldPlainText, foldSection, getSourceOffset, type FoldedSection } from './foldSection';

export const MAX_QUERY_LENGTH = 200;

/** One character of a query, and the whitespace and dashes that follow it. */
const QUERY_TOKENS = /([^\s—-])([\s—-]*)/gu;
const SYNTAX_CHARACTER = /[\\^$.*+?()[\]{}|]/;
const COMBINING_MARK = /\p{Mn}/u;

const foldedSections = new WeakMap<SectionText, FoldedSection>();

/** Returns what the text may contain between two characters that the query separates by `separator`. */
function getGapPattern(separator: string, adjacentCharacters: string): string {
  if (UNSPACED_CHARACTER.test(adjacentCharacters)) return separator ? '[\\s—-]*' : ' *';
  // The text layer of a PDF may have dropped a hyphen at the end of a line, or kept one at the end of a column.
  if (separator === '-') return '[\\s—-]*';
  return separator ? '[\\s—-]+' : '(?:-\\s+)?';
}

/** Returns the pattern for `findMatches`, or null when `query` has nothing to search for. */
export function createSearchPattern(query: string): RegExp | null {
  const tokens = [...foldPlainText(query).matchAll(QUERY_TOKENS)];
  const parts = tokens.map(([, character = '', separator = ''], index) => {
    const nextCharacter = tokens[index + 1]?.[1];
    const gapPattern = nextCharacter ? getGapPattern(separator, character + nextCharacter) : '';
    return character.replace(SYNTAX_CHARACTER, '\\$&') + gapPattern;
  });
  return parts.length > 0 ? new RegExp(parts.join(''), 'g') : null;
}

/** The result is cached for as long as `section` is in memory. */
export function getFoldedSection(section: SectionText): FoldedSection {
  const folded = foldedSections.get(section) ?? foldSection(section);
  foldedSections.set(section, folded);
  return folded;
}

/** Maps the exclusive `foldedEnd` to the section, including the diacritics of the last character. */
function getSourceEnd(section: SectionText, foldedEnd: number): number {
  let end = getSourceOffset(getFoldedSection(section), foldedEnd - 1) + 1;
  while (COMBINING_MARK.test(section.text.charAt(end))) end++;
  return end;
}

/** Returns at most `maxCount` matches of `pattern`, as offsets into `section.text`. */
export function findMatches(section: SectionText, pattern: RegExp, maxCount = Infinity): OffsetRange[] {
  const folded = getFoldedSection(section);
  const matches: OffsetRange[] = [];
  for (const match of folded.text.matchAll(pattern)) {
    if (matches.length >= maxCount) break;
    const end = getSourceEnd(section, match.index + match[0].length);
    matches.push({ start: getSourceOffset(folded, match.index), end });
  }
  return matches;
}

/** Returns the match that starts at offset `start` of `page` and ends at offset `end` of `nextPage`. */
export function findPageBreakMatch(
  page: SectionText,
  nextPage: SectionText,
  pattern: RegExp,
): OffsetRange | null {
  const folded = getFoldedSection(page);
  const tailOffset = Math.max(folded.text.length - MAX_QUERY_LENGTH, 0);
  const tail = `${folded.text.slice(tailOffset)} `;
  const head = getFoldedSection(nextPage).text.slice(0, MAX_QUERY_LENGTH);
  // A skipped page number or running header leaves its block separator behind.
  for (const match of (tail + head).replaceAll(BLOCK_SEPARATOR, ' ').matchAll(pattern)) {
    const endInHead = match.index + match[0].length - tail.length;
    if (match.index < tail.length && endInHead > 0)
      return {
        start: getSourceOffset(folded, tailOffset + match.index),
        end: getSourceEnd(nextPage, endInHead),
      };
  }
  return null;
}
