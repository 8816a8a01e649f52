import type { TextRange } from '@/books/text/types';
import type { ReadingPrefs } from '@/services/reading/readingPrefs';

/** Each speed is this much faster than the previous one. Speed 4 is about 220 words a minute. */
const SPEED_STEP_FACTOR = 1.35;
const SLOWEST_EM_PER_SECOND = 0.35;
/** The size of typical print when its page fits the width of a phone. */
const FITTED_PDF_FONT_SIZE = 7;
const SLOWEST_CHARACTERS_PER_SECOND = 8;
/** A page with less text, such as a picture or a scan, is shown for as long as this many characters. */
const MIN_PAGE_CHARACTER_COUNT = 300;

function getSpeedFactor(speed: number): number {
  return SPEED_STEP_FACTOR ** (speed - 1);
}

export function getPixelsPerSecond(prefs: ReadingPrefs, isPdf: boolean): number {
  const fontSize = isPdf && !prefs.isPdfReflowed ? (FITTED_PDF_FONT_SIZE * prefs.zoom) / 100 : prefs.fontSize;
  return SLOWEST_EM_PER_SECOND * fontSize * getSpeedFactor(prefs.autoScrollSpeed);
}

/** The two pages of a spread are assumed to have the same length. */
export function getPageDurationMs(speed: number, { start, end }: TextRange): number {
  const isSpread = start.sectionIndex !== end.sectionIndex;
  const characterCount = Math.max(end.offset - start.offset, MIN_PAGE_CHARACTER_COUNT) * (isSpread ? 2 : 1);
  return (characterCount / (SLOWEST_CHARACTERS_PER_SECOND * getSpeedFactor(speed))) * 1000;
}
