import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { Book } from '@/services/library/books';
import { READING_STATUSES } from '@/services/library/readingStatus';

import { COLLECTION_ICONS, useSortedCollections } from '../hooks/useSortedCollections';
import { useActiveFilter } from '../hooks/useVisibleBooks';
import { ALL_BOOKS_FILTER, countBooksByStatus, type BookFilter } from '../services/filterBooks';
import { updateLibraryView } from '../store';
import { CollectionsSheet } from './collections/CollectionsSheet';

/** Leaves part of the previous chip visible. */
const REVEAL_OFFSET = 96;

interface FilterOption {
  filter: BookFilter;
  label: string;
  count: number;
  icon?: IconName;
}

function useFilterOptions(books: readonly Book[]): FilterOption[] {
  const { t } = useTranslation();
  const collections = useSortedCollections();
  const statusCounts = countBooksByStatus(books);
  return [
    { filter: ALL_BOOKS_FILTER, label: t('library.filters.all'), count: books.length },
    ...READING_STATUSES.map((status): FilterOption => ({
      filter: { type: 'status', status },
      label: t(`library.filters.${status}`),
      count: statusCounts[status],
    })),
    ...collections.map(({ id, name, kind, bookIds }): FilterOption => ({
      filter: { type: 'collection', collectionId: id },
      label: name,
      count: bookIds.size,
      icon: COLLECTION_ICONS[kind],
    })),
  ];
}

export function FilterChips({ books }: { books: readonly Book[] }) {
  const { t } = useTranslation();
  const options = useFilterOptions(books);
  const activeFilter = useActiveFilter();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** A restored filter can be beyond the edge of the screen, where the user would not see that it is on. */
  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(nativeEvent.layout.x - REVEAL_OFFSET, 0), animated: false });
  }

  return (
    <View className="flex-row items-center gap-1 pl-2.5">
      <IconButton
        icon="albums-outline"
        color="primary"
        label={t('library.collections.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 pr-4"
      >
        {options.map(({ filter, ...chipProps }) => {
          const isSelected = shallow(filter, activeFilter);
          return (
            <View key={JSON.stringify(filter)} onLayout={(event) => isSelected && revealChip(event)}>
              <Chip
                {...chipProps}
                isSelected={isSelected}
                onPress={() => updateLibraryView({ filter: isSelected ? ALL_BOOKS_FILTER : filter })}
              />
            </View>
          );
        })}
      </ScrollView>
      {isSheetOpen && <CollectionsSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
