import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCoverGrid } from '@/hooks/useCoverGrid';
import { useBookStore } from '@/services/library/books';

import { sortBooks } from '../services/sortBooks';
import { useLibraryView } from '../store';
import { BookCard, BookRow } from './BookItem';
import { ContinueTile } from './ContinueTile';
import { ListToolbar } from './ListToolbar';

export function BookList() {
  const { i18n } = useTranslation();
  const { viewMode, sortOrder } = useLibraryView();
  const { columnCount, coverWidth, listPadding } = useCoverGrid();
  const books = useBookStore((state) => state.books);
  const isGrid = viewMode === 'grid';
  return (
    <FlashList
      data={sortBooks(books, sortOrder, i18n.language)}
      keyExtractor={({ id }) => id}
      numColumns={isGrid ? columnCount : 1}
      getItemType={() => viewMode}
      renderItem={({ item }) =>
        isGrid ? <BookCard book={item} width={coverWidth} /> : <BookRow book={item} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: listPadding, paddingBottom: 8 }}
      ListHeaderComponent={
        <View className="gap-1 pb-2 pt-2.5">
          <ContinueTile />
          <ListToolbar bookCount={books.length} />
        </View>
      }
    />
  );
}
