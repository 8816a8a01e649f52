import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useCoverGrid } from '@/hooks/useCoverGrid';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { listContributions } from '@/services/features';
import type { Book } from '@/services/library/books';

import { useLibraryView } from '../store';
import { BookCard, BookRow } from './BookItem';
import { FilterChips } from './FilterChips';
import { LibraryTiles } from './LibraryTiles';
import { ListToolbar } from './ListToolbar';
import { NoMatches } from './NoMatches';

interface BookListProps {
  books: readonly Book[];
  visibleBooks: readonly Book[];
  query: string;
}

export function BookList({ books, visibleBooks, query }: BookListProps) {
  const viewMode = useLibraryView((state) => state.viewMode);
  const { columnCount, coverWidth, listPadding } = useCoverGrid();
  // In a short window the tiles would push every cover off the screen.
  const isCompactHeight = useIsCompactHeight();
  const listRef = useRef<FlashListRef<Book>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [query]);
  const isGrid = viewMode === 'grid';
  const isSearching = query !== '';
  return (
    <FlashList
      // FlashList keeps the measured heights of the other view mode unless it is remounted.
      key={viewMode}
      ref={listRef}
      data={visibleBooks}
      keyExtractor={({ id }) => id}
      numColumns={isGrid ? columnCount : 1}
      getItemType={() => viewMode}
      renderItem={({ item }) =>
        isGrid ? <BookCard book={item} width={coverWidth} /> : <BookRow book={item} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: listPadding, paddingBottom: 8 }}
      ListHeaderComponent={
        <View className="pb-1 pt-1.5">
          {!isSearching && !isCompactHeight && <LibraryTiles books={books} />}
          {!isSearching && <FilterChips books={books} />}
          {visibleBooks.length > 0 && <ListToolbar bookCount={visibleBooks.length} />}
        </View>
      }
      ListEmptyComponent={<NoMatches query={query} />}
      ListFooterComponent={
        <>
          {isSearching &&
            listContributions('librarySearchSections').map((Section, index) => (
              <Section key={index} query={query} />
            ))}
        </>
      }
    />
  );
}
