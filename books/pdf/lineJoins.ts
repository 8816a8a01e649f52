import { getItemAt } from '@/utils/arrays';

import type { TextLine } from './textLines';

/** How two lines of a paragraph are joined. `dehyphenate` removes the hyphen that ends the first. */
type LineJoin = 'space' | 'concatenate' | 'dehyphenate';

/** A character of a script that has no spaces between words, or full-width punctuation. */
export const UNSPACED_CHARACTER = /[\p{sc=Han}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\u3001-\u30FF\uFF01-\uFF9F]/u;

const HYPHENATED_END = /[\p{L}\p{M}][-\u2010\u00AD]$/u;
const ATTACHED_DASH_END = /\S[-\u2010–—]$/u;
const ATTACHED_DASH_START = /^—\S/u;
const WORD = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)*/gu;

const MIN_SAMPLE_LINE_COUNT = 20;
const MIN_HYPHENATED_LINE_RATIO = 0.08;
const MIN_ALIGNED_LINE_RATIO = 0.1;
const ALIGNMENT_TOLERANCE_EM = 0.02;

export function startsWithLowercase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

export function isDropCap(line: TextLine, nextLine: TextLine): boolean {
  return (
    line.fontSize > nextLine.fontSize * 1.5 &&
    nextLine.baseline >= line.baseline &&
    /^\p{P}?\p{Lu}$/u.test(line.text)
  );
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

/** False for a full page of unjustified text in which few lines end with a hyphen. */
function hasAutomaticHyphenation(lines: readonly TextLine[]): boolean {
  const hyphenatedLines = lines.filter(({ text }) => HYPHENATED_END.test(text));
  const alignedLines = lines
    .slice(1)
    .filter(
      ({ end, fontSize }, index) =>
        Math.abs(end - getItemAt(lines, index).end) < fontSize * ALIGNMENT_TOLERANCE_EM,
    );
  return (
    lines.length < MIN_SAMPLE_LINE_COUNT ||
    hyphenatedLines.length >= lines.length * MIN_HYPHENATED_LINE_RATIO ||
    alignedLines.length >= lines.length * MIN_ALIGNED_LINE_RATIO
  );
}

/** True when the hyphen that ends `line` is part of the spelling, as in "well-known". */
function isCompoundHyphen(line: TextLine, nextLine: TextLine, pageLines: readonly TextLine[]): boolean {
  const prefix = listWords(line.text).at(-1) ?? '';
  const suffix = listWords(nextLine.text)[0] ?? '';
  const pageWords = new Set(pageLines.flatMap(({ text }) => listWords(text)));
  if (pageWords.has(prefix + suffix)) return false;
  return (
    !startsWithLowercase(nextLine.text) ||
    (prefix + suffix).includes('-') ||
    pageWords.has(`${prefix}-${suffix}`) ||
    !hasAutomaticHyphenation(pageLines.filter(({ text }) => text.length > line.text.length / 2))
  );
}

export function selectLineJoin(line: TextLine, nextLine: TextLine, pageLines: readonly TextLine[]): LineJoin {
  if (HYPHENATED_END.test(line.text))
    return isCompoundHyphen(line, nextLine, pageLines) ? 'concatenate' : 'dehyphenate';
  // Two code units on each side, so that a quotation mark or a surrogate pair does not hide the script.
  const isUnspaced = UNSPACED_CHARACTER.test(line.text.slice(-2) + nextLine.text.slice(0, 2));
  const isAtDash = ATTACHED_DASH_END.test(line.text) || ATTACHED_DASH_START.test(nextLine.text);
  return isUnspaced || isAtDash || isDropCap(line, nextLine) ? 'concatenate' : 'space';
}
