import { getPageCount, getProgress, type BookManifest } from '@/books/manifest';
import { comparePositions } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';

/** An amount of text and the time that it took to read. */
export interface PaceSample {
  readonly characterCount: number;
  readonly seconds: number;
}

export interface BookLength {
  readonly manifest: BookManifest;
  readonly charactersPerPage: number;
}

/** About 240 words a minute. The short duration lets the user's own pace outweigh it within a few pages. */
const DEFAULT_PACE: PaceSample = { characterCount: 1320, seconds: 60 };
const DEFAULT_CJK_PACE: PaceSample = { characterCount: 400, seconds: 60 };
/** A sample outside these limits is a pause or skimming. */
const MIN_CHARACTERS_PER_SECOND = 1.5;
const MAX_CHARACTERS_PER_SECOND = 90;
const MAX_SAMPLE_SECONDS = 600;
const MAX_HISTORY_SECONDS = 1800;

export function getDefaultPace(language: string | null): PaceSample {
  return /^(zh|ja|ko)\b/.test(language ?? '') ? DEFAULT_CJK_PACE : DEFAULT_PACE;
}

/** Returns the moving average of `pace` and `sample`, or `pace` itself when `sample` is not reading. */
export function addPaceSample(pace: PaceSample, sample: PaceSample): PaceSample {
  const speed = sample.characterCount / sample.seconds;
  if (
    speed < MIN_CHARACTERS_PER_SECOND ||
    speed > MAX_CHARACTERS_PER_SECOND ||
    sample.seconds > MAX_SAMPLE_SECONDS
  )
    return pace;
  const historyWeight = Math.min(MAX_HISTORY_SECONDS / pace.seconds, 1);
  return {
    characterCount: pace.characterCount * historyWeight + sample.characterCount,
    seconds: pace.seconds * historyWeight + sample.seconds,
  };
}

/** Estimates the number of characters in the book before `position`. */
export function countCharactersBefore(
  { manifest, charactersPerPage }: BookLength,
  position: TextPosition,
): number {
  return manifest.format === 'pdf'
    ? position.sectionIndex * charactersPerPage + Math.min(position.offset, charactersPerPage)
    : getProgress(manifest, position) * getPageCount(manifest) * charactersPerPage;
}

/** Estimates the time from `position` to the next contents entry, or to the end of the book. */
export function estimateSecondsLeft(length: BookLength, position: TextPosition, pace: PaceSample): number {
  let chapterEnd: TextPosition | null = null;
  for (const { position: entryPosition } of length.manifest.toc) {
    if (!entryPosition || comparePositions(entryPosition, position) <= 0) continue;
    if (!chapterEnd || comparePositions(entryPosition, chapterEnd) < 0) chapterEnd = entryPosition;
  }
  const endCount = chapterEnd
    ? countCharactersBefore(length, chapterEnd)
    : getPageCount(length.manifest) * length.charactersPerPage;
  return ((endCount - countCharactersBefore(length, position)) * pace.seconds) / pace.characterCount;
}
