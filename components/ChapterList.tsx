import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { ChapterGroup } from '@/books/chapterGroups';

import { Text } from './Text';

interface ChapterListProps<Item> {
  groups: readonly ChapterGroup<Item>[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** The item that is scrolled into view on mount. */
  initialItem?: Item | null;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list with a heading above the items of each chapter. */
export function ChapterList<Item extends object>({
  groups,
  getItemKey,
  renderItem,
  initialItem,
  header,
  emptyState,
}: ChapterListProps<Item>) {
  const rows = groups.flatMap<Item | string>(({ label, items }) => (label ? [label, ...items] : items));
  return (
    <FlashList
      data={rows}
      initialScrollIndex={initialItem ? Math.max(rows.indexOf(initialItem) - 1, 0) : undefined}
      getItemType={(row) => typeof row}
      keyExtractor={(row, index) => (typeof row === 'string' ? `heading-${index}` : getItemKey(row))}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 16 }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text role="heading" variant="label" color="primary" numberOfLines={2} className="px-5 pb-2 pt-3">
            {row}
          </Text>
        ) : (
          renderItem(row)
        )
      }
    />
  );
}
