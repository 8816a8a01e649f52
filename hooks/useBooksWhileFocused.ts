import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useBookStore, type Book } from '@/services/library/books';

/** Returns the books, and ignores changes while the screen is covered: reading saves progress every 2 s. */
export function useBooksWhileFocused(): readonly Book[] {
  const [books, setBooks] = useState(() => useBookStore.getState().books);
  useFocusEffect(
    useCallback(() => {
      setBooks(useBookStore.getState().books);
      return useBookStore.subscribe((state) => setBooks(state.books));
    }, []),
  );
  return books;
}
