import { UNSPACED_CHARACTER } from '@/books/pdf/lineJoins';

const UNSPACED_CHARACTERS = new RegExp(UNSPACED_CHARACTER.source, 'gu');
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const WORDS = new RegExp(`${WORD_CHARACTER.source}+`, 'gu');

/** Splits `foldedText` into words. Each character of a script without spaces is one term. */
export function splitTerms(foldedText: string): string[] {
  return foldedText.replace(UNSPACED_CHARACTERS, ' $& ').match(WORDS) ?? [];
}

/** False when the characters on both sides of `offset` belong to one term. */
export function isTermBoundary(text: string, offset: number): boolean {
  return [text.charAt(offset - 1), text.charAt(offset)].some(
    (character) => !WORD_CHARACTER.test(character) || UNSPACED_CHARACTER.test(character),
  );
}
