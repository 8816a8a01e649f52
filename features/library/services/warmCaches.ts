import { i18n } from '@/services/i18n';
import { useBookStore } from '@/services/library/books';
import { searchBooks } from '@/utils/searchBooks';

import { getTextRanks } from './sortBooks';

const STEP_INTERVAL_MS = 200;

/** Fills the search and collation caches in separate tasks, so that the first keystroke or sort is quick. */
export function warmLibraryCaches(): void {
  const { books } = useBookStore.getState();
  const steps = [
    () => searchBooks(books, ''),
    () => getTextRanks(books, 'title', i18n.language),
    () => getTextRanks(books, 'author', i18n.language),
  ];
  if (books.length > 0) steps.forEach((step, index) => setTimeout(step, (index + 1) * STEP_INTERVAL_MS));
}
