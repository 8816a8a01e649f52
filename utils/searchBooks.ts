import { foldText } from './foldText';

interface SearchableBook {
  readonly title: string;
  readonly author: string;
}

/** A changed book is a new object, so an entry is never stale. */
const searchTextsByBook = new WeakMap<SearchableBook, string>();

function getSearchText(book: SearchableBook): string {
  const cachedText = searchTextsByBook.get(book);
  if (cachedText !== undefined) return cachedText;
  const searchText = foldText(`${book.title} ${book.author}`);
  searchTextsByBook.set(book, searchText);
  return searchText;
}

/** Returns the books whose title or author contains every word of `query`, ignoring case and diacritics. */
export function searchBooks<Book extends SearchableBook>(
  books: readonly Book[],
  query: string,
): readonly Book[] {
  const words = foldText(query).split(/\s+/);
  return words.reduce((matches, word) => matches.filter((book) => getSearchText(book).includes(word)), books);
}
