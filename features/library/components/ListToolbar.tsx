import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { endSelection, selectBooks, updateLibraryView, useBookSelection, useLibraryView } from '../store';
import { SortSheet } from './SortSheet';

export function ListToolbar({ bookCount }: { bookCount: number }) {
  const { t } = useTranslation();
  const { viewMode, sortOrder } = useLibraryView();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const isSelecting = useBookSelection(({ selectedIds }) => selectedIds !== null);
  const isGrid = viewMode === 'grid';
  const fieldLabel = t(`library.sort.fields.${sortOrder.field}`);
  return (
    <View className="flex-row flex-wrap items-center pl-1.5">
      <Text testID="book-count" variant="sheet-title" className="grow">
        {t('library.bookCount', { count: bookCount })}
      </Text>
      <View className="ml-auto flex-row flex-wrap items-center justify-end shrink">
        <Chip
          icon={sortOrder.direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
          label={fieldLabel}
          accessibilityLabel={t('library.sort.open', { field: fieldLabel })}
          onPress={() => setIsSortSheetOpen(true)}
        />
        <IconButton
          icon={isGrid ? 'list-outline' : 'grid-outline'}
          color="secondary"
          label={t(isGrid ? 'library.showList' : 'library.showGrid')}
          onPress={() => updateLibraryView({ viewMode: isGrid ? 'list' : 'grid' })}
        />
        <IconButton
          icon={isSelecting ? 'checkmark-circle' : 'checkmark-circle-outline'}
          color={isSelecting ? 'primary' : 'secondary'}
          label={t(isSelecting ? 'library.selection.end' : 'library.selection.start')}
          onPress={() => (isSelecting ? endSelection() : selectBooks([]))}
        />
      </View>
      {isSortSheetOpen && <SortSheet onClose={() => setIsSortSheetOpen(false)} />}
    </View>
  );
}
