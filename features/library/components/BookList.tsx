import { useState } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/collapsingHeader/ScreenList';
import { STICKY_ROW_HEIGHT, StickyRow } from '@/components/collapsingHeader/StickyRow';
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

/** Keeps one row of covers ready beyond the screen. Each sort or search renders every mounted cell. */
const DRAW_DISTANCE = 120;

interface BookListProps {
  books: readonly Book[];
  visibleBooks: readonly Book[];
  query: string;
}

export function BookList({ books, visibleBooks, query }: BookListProps) {
  const viewMode = useLibraryView((state) => state.viewMode);
  const filter = useLibraryView((state) => state.filter);
  const { columnCount, coverWidth, listPadding } = useCoverGrid();
  // In a short window the tiles would push every cover off the screen.
  const isCompactHeight = useIsCompactHeight();
  const [tilesHeight, setTilesHeight] = useState<number | null>(null);
  const isGrid = viewMode === 'grid';
  const isSearching = query !== '';
  return (
    <View className="flex-1">
      {!isSearching && tilesHeight !== null && (
        <StickyRow offset={tilesHeight}>
          <FilterChips books={books} />
        </StickyRow>
      )}
      <ScreenList
        // FlashList keeps the measured heights of the other view mode unless it is remounted.
        key={viewMode}
        resetKey={JSON.stringify([query, filter])}
        data={visibleBooks}
        keyExtractor={({ id }) => id}
        numColumns={isGrid ? columnCount : 1}
        drawDistance={DRAW_DISTANCE}
        renderItem={({ item }) =>
          isGrid ? <BookCard book={item} width={coverWidth} /> : <BookRow book={item} />
        }
        contentContainerStyle={{ paddingHorizontal: listPadding, paddingBottom: 8 }}
        ListHeaderComponent={
          <View className={`pb-1 ${isSearching ? 'pt-1.5' : ''}`}>
            {!isSearching && (
              <View
                onLayout={({ nativeEvent }) => setTilesHeight(nativeEvent.layout.height - STICKY_ROW_HEIGHT)}
                style={{ paddingBottom: STICKY_ROW_HEIGHT }}
              >
                {!isCompactHeight && <LibraryTiles books={books} />}
              </View>
            )}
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
    </View>
  );
}
