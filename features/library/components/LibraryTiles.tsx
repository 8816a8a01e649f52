import { useWindowDimensions, View } from 'react-native';

import { TileGroup } from '@/components/Tile';
import { listContributions } from '@/services/features';
import { findLastOpenedBook, type Book } from '@/services/library/books';
import { getReadingStatus } from '@/services/library/readingStatus';

import { ContinueTile } from './ContinueTile';

/** At a font scale of 1, the narrowest window that fits two tiles side by side. */
const MIN_ROW_WIDTH = 280;

export function LibraryTiles({ books }: { books: readonly Book[] }) {
  const { width, fontScale } = useWindowDimensions();
  const book = findLastOpenedBook(books.filter((candidate) => getReadingStatus(candidate) === 'reading'));
  const tiles = listContributions('libraryTiles').map((Tile, index) => <Tile key={index} />);
  const columns = book
    ? [<ContinueTile key="continue" book={book} />, ...(tiles.length > 0 ? [tiles] : [])]
    : tiles;
  if (columns.length === 0) return null;
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  return (
    <View className="pt-2.5">
      <TileGroup>
        <View className={`flex-1 gap-[9px] ${isRow ? 'flex-row' : ''}`}>
          {columns.map((column, index) => (
            <View key={index} className="gap-[9px]" style={isRow && { flex: book && index === 0 ? 1.5 : 1 }}>
              {column}
            </View>
          ))}
        </View>
      </TileGroup>
    </View>
  );
}
