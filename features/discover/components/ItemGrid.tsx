import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/collapsingHeader/ScreenList';
import { STICKY_ROW_HEIGHT } from '@/components/collapsingHeader/StickyRow';
import { useCoverGrid } from '@/hooks/useCoverGrid';

import type { CatalogueItem } from '../services/catalogue';
import { ItemCard } from './ItemCard';

/** A mounted cell requests its cover, so cells are mounted only just before they become visible. */
export const DRAW_DISTANCE = 70;

interface ItemGridProps {
  items: readonly CatalogueItem[];
  onSelectItem(item: CatalogueItem): void;
  emptyState: ReactElement;
}

export function ItemGrid({ items, onSelectItem, emptyState }: ItemGridProps) {
  const { columnCount, coverWidth, listPadding } = useCoverGrid();
  return (
    <ScreenList
      resetKey={items}
      drawDistance={DRAW_DISTANCE}
      data={items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemCard item={item} width={coverWidth} onPress={onSelectItem} />}
      contentContainerStyle={{ paddingHorizontal: listPadding }}
      ListHeaderComponent={<View style={{ height: STICKY_ROW_HEIGHT }} />}
      ListEmptyComponent={emptyState}
    />
  );
}
