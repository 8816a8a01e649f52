import { getBodyText } from '@/books/text/bodyText';
import { OBJECT_CHARACTER, type TextRange } from '@/books/text/types';
import type { Book } from '@/services/library/books';

import { loadRangeText } from './bookText';

/** Returns the words in `range` for display. Ruby and markers are kept only when there is nothing else. */
export async function loadPassageText(book: Book, range: TextRange): Promise<string> {
  const bodyText = (await loadRangeText(book, range, getBodyText)).trim();
  return bodyText || (await loadRangeText(book, range)).replaceAll(OBJECT_CHARACTER, '').trim();
}
