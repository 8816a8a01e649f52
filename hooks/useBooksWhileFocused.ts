import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

import { useBookStore, type Book } from '@/services/library/books';

/** Returns the books, and ignores changes while the screen is covered: reading saves progress every 2 s. */
export function useBooksWhileFocused(): readonly Book[] {
  const navigation = useNavigation();
  const [books, setBooks] = useState(() => useBookStore.getState().books);
  useFocusEffect(
    useCallback(() => {
      setBooks(useBookStore.getState().books);
      return useBookStore.subscribe((state, previousState) => {
        // The effect is cleaned up only after the covering screen has rendered.
        if (!navigation.isFocused()) return;
        // Rendering an imported book yields to the import sheet and to input.
        if (state.books.length > previousState.books.length) startTransition(() => setBooks(state.books));
        else setBooks(state.books);
      });
    }, [navigation]),
  );
  return books;
}
