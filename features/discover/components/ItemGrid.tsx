import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { useCoverGrid } from '@/hooks/useCoverGrid';

import type { CatalogueItem } from '../services/catalogue';
import { ItemCard } from './ItemCard';

export const COVER_LIST_PROPS = {
  // A mounted cell requests its cover, so cells are mounted only just before they become visible.
  drawDistance: 100,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
} as const;

interface ItemGridProps {
  items: readonly CatalogueItem[];
  onSelectItem(item: CatalogueItem): void;
}

export function ItemGrid({ items, onSelectItem }: ItemGridProps) {
  const { columnCount, coverWidth, listPadding } = useCoverGrid();
  const listRef = useRef<FlashListRef<CatalogueItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [items]);
  return (
    <FlashList
      {...COVER_LIST_PROPS}
      ref={listRef}
      data={items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemCard item={item} width={coverWidth} onPress={onSelectItem} />}
      contentContainerStyle={{ paddingHorizontal: listPadding }}
    />
  );
}
