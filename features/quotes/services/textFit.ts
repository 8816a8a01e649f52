import { findSplitOffset } from '@/books/text/sentences';

/** In pixels, like every other size of the card. */
export const CARD_SIZE = { width: 1080, height: 1350 };
export const MAX_PASSAGE_HEIGHT = 820;

const MAX_FONT_SIZE = 84;
const MIN_FONT_SIZE = 28;
/** More than fits at `MIN_FONT_SIZE` in any script. It bounds the cost of the first layout. */
const MAX_TEXT_LENGTH = 2000;
/** Guarantees progress when the overflow is small. */
const MAX_STEP_FACTOR = 0.96;
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

export interface TextFit {
  text: string;
  fontSize: number;
  isShortened: boolean;
  /** Null until a layout of `text` at `fontSize` is known to fit. */
  height: number | null;
}

function shortenText(text: string, maxLength: number): string {
  const head = text.slice(0, maxLength - 1);
  return `${head.slice(0, findSplitOffset(head)).trimEnd()}…`;
}

export function createInitialFit(text: string): TextFit {
  const isShortened = text.length > MAX_TEXT_LENGTH;
  return {
    text: isShortened ? shortenText(text, MAX_TEXT_LENGTH) : text,
    fontSize: MAX_FONT_SIZE,
    isShortened,
    height: null,
  };
}

/** Accepts `fit` if `measuredHeight` fits. Otherwise it reduces the font size, and at the minimum the text. */
export function refineFit(fit: TextFit, measuredHeight: number): TextFit {
  if (measuredHeight <= MAX_PASSAGE_HEIGHT) return { ...fit, height: measuredHeight };
  const ratio = MAX_PASSAGE_HEIGHT / measuredHeight;
  if (fit.fontSize > MIN_FONT_SIZE) {
    // The area of a text grows with the square of its font size.
    const fontSize = Math.floor(fit.fontSize * Math.min(Math.sqrt(ratio), MAX_STEP_FACTOR));
    return { ...fit, fontSize: Math.max(fontSize, MIN_FONT_SIZE), height: null };
  }
  const text = shortenText(fit.text, Math.floor(fit.text.length * Math.min(ratio, MAX_STEP_FACTOR)));
  return { ...fit, text, isShortened: true, height: null };
}

export function getTextDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_START.test(text) ? 'rtl' : 'ltr';
}
