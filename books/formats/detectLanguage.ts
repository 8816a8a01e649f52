import { franc } from 'franc-min';

import type { DocumentChapter } from '@/books/writer/document';
import { getPlainText } from '@/books/xml/markupTree';

/** franc reads at most 2,048 characters, which these excerpts fill. */
const EXCERPT_COUNT = 10;
const EXCERPT_LENGTH = 200;
const SAMPLED_BLOCK_COUNT = 200;
/** Trigram statistics of a shorter text are often wrong. A script such as Han or Thai needs no statistics. */
const MIN_TEXT_LENGTH = 150;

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
  const sample = excerpts.join('');
  const minLength = /\p{Lo}{5}/u.test(sample) ? 0 : MIN_TEXT_LENGTH;
  // Canonicalization maps ISO 639-3 codes to their two-letter equivalents.
  return new Intl.Locale(franc(sample, { minLength })).toString();
}
