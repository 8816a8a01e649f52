import { franc } from 'franc-min';

import type { DocumentChapter } from '@/books/writer/document';
import { getPlainText } from '@/books/xml/markupTree';

/** franc reads at most 2,048 characters, which these excerpts fill. */
const EXCERPT_COUNT = 10;
const EXCERPT_LENGTH = 200;
const SAMPLED_BLOCK_COUNT = 200;
/** Trigram statistics of a shorter text are often wrong. A script such as Han or Thai needs no statistics. */
const MIN_TEXT_LENGTH = 150;
const KANA = /[\u3040-\u30ff]/g;
const MIN_JAPANESE_KANA_RATIO = 0.1;

/** franc takes Han text with a single kana for Japanese, and Chinese books quote Japanese names. */
function removeStrayKana(text: string): string {
  const kanaCount = text.match(KANA)?.length ?? 0;
  return kanaCount < text.length * MIN_JAPANESE_KANA_RATIO ? text.replace(KANA, '') : text;
}

/** Returns a BCP 47 tag, or `und`. It samples the whole book, because front matter is often in English. */
export function detectLanguage(chapters: readonly DocumentChapter[]): string {
  const blocks = chapters.flatMap(({ body }) => body.children);
  const blockStep = Math.ceil(blocks.length / SAMPLED_BLOCK_COUNT);
  const text = blocks
    .filter((_, index) => index % blockStep === 0)
    .map(getPlainText)
    .join(' ');
  const excerptStep = Math.max(Math.floor(text.length / EXCERPT_COUNT), EXCERPT_LENGTH);
  const excerpts = Array.from({ length: EXCERPT_COUNT }, (_, index) =>
    text.slice(index * excerptStep, index * excerptStep + EXCERPT_LENGTH),
  );
  const sample = removeStrayKana(excerpts.join(''));
  const minLength = /\p{Lo}{5}/u.test(sample) ? 0 : MIN_TEXT_LENGTH;
  // Canonicalization maps ISO 639-3 codes to their two-letter equivalents.
  return new Intl.Locale(franc(sample, { minLength })).toString();
}
