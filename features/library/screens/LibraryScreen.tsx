import { useDeferredValue, useState } from 'react';

import { CollapsingHeaderProvider } from '@/components/collapsingHeader/CollapsingHeaderProvider';
import { Screen } from '@/components/Screen';
import { ImportStatusBanner } from '@/features/import';
import { useBooksWhileFocused } from '@/hooks/useBooksWhileFocused';

import { BookList } from '../components/BookList';
import { BookDetailsSheet } from '../components/details/BookDetailsSheet';
import { EmptyLibrary } from '../components/EmptyLibrary';
import { LibraryHeader } from '../components/LibraryHeader';
import { SelectionBar } from '../components/SelectionBar';
import { useVisibleBooks } from '../hooks/useVisibleBooks';

export function LibraryScreen() {
  const books = useBooksWhileFocused();
  const [searchInput, setSearchInput] = useState('');
  const query = useDeferredValue(searchInput.trim());
  const visibleBooks = useVisibleBooks(books, query);
  const hasBooks = books.length > 0;
  // The empty library has no search field, so a query must not outlive the last book.
  if (!hasBooks && searchInput !== '') setSearchInput('');
  return (
    <Screen>
      <CollapsingHeaderProvider>
        <LibraryHeader hasBooks={hasBooks} searchInput={searchInput} onSearchInputChange={setSearchInput} />
        {hasBooks ? <BookList books={books} visibleBooks={visibleBooks} query={query} /> : <EmptyLibrary />}
      </CollapsingHeaderProvider>
      <ImportStatusBanner />
      <SelectionBar visibleBooks={visibleBooks} />
      <BookDetailsSheet />
    </Screen>
  );
}
