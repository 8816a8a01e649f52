import { findSplitOffset } from '@/books/text/sentences';

/** A part of a sentence that is synthesized as one clip. The fractions locate it in the sentence. */
export interface Phrase {
  readonly text: string;
  readonly startFraction: number;
  readonly endFraction: number;
}

const CHARACTERS_PER_SECOND = 15;
const CJK_CHARACTERS_PER_SECOND = 4;
/** The memory of one inference grows with the square of its length. */
const MAX_PHRASE_SECONDS = 16;
const FIRST_PHRASE_SECONDS = 3;
/** A phrase may exceed its limit by this factor, so that no very short remainder is left. */
const LENGTH_TOLERANCE = 1.3;

function getCharactersPerSecond(text: string): number {
  return /[\u3040-\u9FFF]{2}/.test(text) ? CJK_CHARACTERS_PER_SECOND : CHARACTERS_PER_SECOND;
}

export function estimateSpeechSeconds(text: string): number {
  return text.length / getCharactersPerSecond(text);
}

/**
 * Divides `sentence` at clause boundaries. With `isLatencyCritical` the first phrase is short and each
 * later one twice as long, so that it is synthesized while the previous one plays.
 */
export function splitPhrases(sentence: string, isLatencyCritical: boolean): Phrase[] {
  const charactersPerSecond = getCharactersPerSecond(sentence);
  const phrases: Phrase[] = [];
  let maxSeconds = isLatencyCritical ? FIRST_PHRASE_SECONDS : MAX_PHRASE_SECONDS;
  let start = 0;
  while (start < sentence.length) {
    const maxLength = maxSeconds * charactersPerSecond;
    const isLast = sentence.length - start <= maxLength * LENGTH_TOLERANCE;
    const end = isLast ? sentence.length : start + findSplitOffset(sentence.slice(start, start + maxLength));
    phrases.push({
      text: sentence.slice(start, end).trim(),
      startFraction: start / sentence.length,
      endFraction: end / sentence.length,
    });
    start = end;
    maxSeconds = Math.min(maxSeconds * 2, MAX_PHRASE_SECONDS);
  }
  return phrases;
}
