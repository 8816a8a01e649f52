import { collapseDotLeaders, getBodyText } from '@/books/text/bodyText';
import type { OffsetRange } from '@/books/text/extractText';
import type { SectionText } from '@/books/text/types';

const LENGTH_BEFORE = 40;
const LENGTH_AFTER = 100;
/** CJK characters take twice the width, so fewer of them may precede a match that must stay visible. */
const WIDE_CHARACTER = /[\u3000-\u9fff\uac00-\ud7af]/;
/** A truncated word, or half of a surrogate pair in text without spaces. */
const LEADING_FRAGMENT = /^\S{0,20} |^[\udc00-\udfff]/;
const TRAILING_FRAGMENT = / \S{0,20}$|[\ud800-\udbff]$/;

export interface Excerpt {
  readonly before: string;
  readonly match: string;
  readonly after: string;
}

function getSingleLine(section: SectionText, start: number, end: number): string {
  return collapseDotLeaders(getBodyText(section, start, end)).replace(/\s+/g, ' ');
}

function getTextBefore(section: SectionText, offset: number): string {
  const isWide = WIDE_CHARACTER.test(section.text.charAt(offset));
  const start = Math.max(offset - (isWide ? LENGTH_BEFORE / 2 : LENGTH_BEFORE), 0);
  const text = getSingleLine(section, start, offset);
  return start === 0 ? text.trimStart() : `…${text.replace(LEADING_FRAGMENT, '')}`;
}

/** Returns the words that follow `offset`, with an ellipsis when the section continues. */
export function getTextAfter(section: SectionText, offset: number): string {
  const end = offset + LENGTH_AFTER;
  const text = getSingleLine(section, offset, end);
  return end >= section.text.length ? text : `${text.replace(TRAILING_FRAGMENT, '')}…`;
}

export function createExcerpt(section: SectionText, { start, end }: OffsetRange): Excerpt {
  return {
    before: getTextBefore(section, start),
    match: getSingleLine(section, start, end),
    after: getTextAfter(section, end),
  };
}
