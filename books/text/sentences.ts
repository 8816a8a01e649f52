import { collapseWhitespace } from '@/utils/strings';

import { NON_TERMINAL_ABBREVIATIONS, NUMBER_ABBREVIATIONS } from './abbreviations';
import { OBJECT_CHARACTER, type SectionText } from './types';

/** `start` and the exclusive `end` are offsets into the text that was split. */
export interface Sentence {
  readonly start: number;
  readonly end: number;
  /** The content of the range, without images and masked characters. */
  readonly text: string;
}

/** A block separator, or terminal punctuation with its closing quotes, brackets and masked note markers. */
const BOUNDARY_PATTERN =
  /\n|[.!?…。！？؟۔।॥።։](?: ?[.!?…。！？])*(?:["'’”)\]」』）》\uFFFC]|[^\S\n]?[»›](?!\p{L}))*/gu;
const UNSPACED_TERMINATOR_PATTERN = /[。！？]/;
const CLAUSE_BOUNDARY_PATTERN = /[,;:،]["'’”»)]*\s|[，；：、—]+|\s[–-]\s|--/g;
/** A capital letter that is alone in its block, before the rest of its word. */
const DROP_CAP_PATTERN = /^(["'‘“«]?\p{Lu})\n(?=\p{Ll})/gmu;
const CONTEXT_LENGTH = 24;

function isAbbreviation(precedingText: string, followingText: string): boolean {
  const word = /[\p{L}\p{N}'’.]*$/u.exec(precedingText)?.[0].replace(/^['’.]+/, '') ?? '';
  if (NON_TERMINAL_ABBREVIATIONS.has(word)) return true;
  if (NUMBER_ABBREVIATIONS.has(word.toLowerCase()) && /^\s\d/.test(followingText)) return true;
  // "I" is more often the pronoun or a numeral than an initial.
  if (word === 'I') return /^\s\p{Lu}\./u.test(followingText);
  const isInitial = /^(?:\p{Lu}\.)*\p{Lu}$/u.test(word);
  const isListNumber = /(?:^|\n)\d{1,3}$/.test(precedingText);
  return isInitial || isListNumber;
}

function isSentenceEnd(text: string, index: number, boundary: string): boolean {
  if (boundary === '\n' || UNSPACED_TERMINATOR_PATTERN.test(boundary)) return true;
  const end = index + boundary.length;
  const followingText = text.slice(end, end + CONTEXT_LENGTH);
  if (!/^\s/.test(followingText) || /^[\s—–(-]+[\p{Ll},;]/u.test(followingText)) return false;
  const precedingText = text.slice(Math.max(index - CONTEXT_LENGTH, 0), index);
  return boundary !== '.' || !isAbbreviation(precedingText, followingText);
}

/** Returns the end offset of each clause of `text` except the last. */
function findClauseEnds(text: string): number[] {
  return Array.from(text.matchAll(CLAUSE_BOUNDARY_PATTERN), (match) => match.index + match[0].length);
}

/** Returns where to divide `text`: after a late clause, else after a word, else between code points. */
export function findSplitOffset(text: string): number {
  const clauseEnd = findClauseEnds(text).pop() ?? 0;
  if (clauseEnd > text.length / 3) return clauseEnd;
  const wordEnd = text.lastIndexOf(' ') + 1;
  if (wordEnd > 0) return wordEnd;
  return /[\uD800-\uDBFF]$/.test(text) ? text.length + 1 : text.length;
}

/**
 * Splits `text` at sentence and block boundaries. Ranges without a letter or a digit are omitted, and a
 * sentence longer than `maxLength` is divided at clause boundaries.
 */
export function splitSentences(text: string, maxLength = Infinity): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;

  function addRange(end: number): void {
    const content = text.slice(start, end);
    if (/[\p{L}\p{N}]/u.test(content)) {
      const visibleContent = content.replaceAll(OBJECT_CHARACTER, ' ');
      sentences.push({
        start: end - visibleContent.trimStart().length,
        end: start + visibleContent.trimEnd().length,
        text: collapseWhitespace(content.replace(/[\uFFFC\u00AD]/g, '')),
      });
    }
    start = end;
  }

  function addSentence(end: number): void {
    while (end - start > maxLength) addRange(start + findSplitOffset(text.slice(start, start + maxLength)));
    addRange(end);
  }

  for (const { index, 0: boundary } of text.matchAll(BOUNDARY_PATTERN)) {
    if (isSentenceEnd(text, index, boundary)) addSentence(index + boundary.length);
  }
  addSentence(text.length);
  return sentences;
}

/** Replaces markers, ruby annotations and the break after a drop cap with `OBJECT_CHARACTER`, keeping offsets. */
function maskAnnotations({ text, spans }: SectionText): string {
  let maskedText = '';
  for (const { kind, start, end } of spans) {
    if (kind !== 'marker' && kind !== 'ruby') continue;
    maskedText += text.slice(maskedText.length, start);
    maskedText += text.slice(maskedText.length, end).replace(/[^\n]/g, OBJECT_CHARACTER);
  }
  return (maskedText + text.slice(maskedText.length)).replace(DROP_CAP_PATTERN, `$1${OBJECT_CHARACTER}`);
}

/** Returns the sentences of `section` without its note markers, page numbers, running heads and ruby. */
export function extractSentences(section: SectionText, maxLength?: number): Sentence[] {
  return splitSentences(maskAnnotations(section), maxLength);
}
