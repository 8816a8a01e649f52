import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ToolbarButton } from '@/components/ToolbarButton';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { Book } from '@/services/library/books';

import { endSelection, selectBooks, useBookSelection } from '../store';
import { AssignCollectionsSheet } from './collections/AssignCollectionsSheet';
import { DeleteBooksDialog } from './DeleteBooksDialog';

export function SelectionBar({ visibleBooks }: { visibleBooks: readonly Book[] }) {
  const { t } = useTranslation();
  const selectedIds = useBookSelection((state) => state.selectedIds);
  const [openOverlay, setOpenOverlay] = useState<'assign' | 'delete' | null>(null);
  useBackHandler(endSelection, useIsFocused() && selectedIds !== null);
  if (!selectedIds) return null;

  const bookIds = [...selectedIds];
  const isAllSelected = bookIds.length > 0 && visibleBooks.every(({ id }) => selectedIds.has(id));
  const closeOverlay = () => setOpenOverlay(null);
  return (
    <View
      role="toolbar"
      className="flex-row items-center border-t border-divider bg-primary-container px-1.5"
    >
      <IconButton icon="close" label={t('library.selection.end')} onPress={endSelection} />
      <Text aria-live="polite" variant="item-title" maxFontSizeMultiplier={1.2} className="flex-1">
        {t('library.selection.count', { count: bookIds.length })}
      </Text>
      <View className="max-w-sm flex-[3] flex-row">
        <ToolbarButton
          icon={isAllSelected ? 'remove-circle-outline' : 'checkmark-done-outline'}
          label={t(isAllSelected ? 'library.selection.none' : 'library.selection.all')}
          onPress={() => selectBooks(isAllSelected ? [] : [...bookIds, ...visibleBooks.map(({ id }) => id)])}
        />
        <ToolbarButton
          icon="albums-outline"
          label={t('library.collections.assign')}
          disabled={bookIds.length === 0}
          onPress={() => setOpenOverlay('assign')}
        />
        <ToolbarButton
          icon="trash-outline"
          label={t('common.delete')}
          disabled={bookIds.length === 0}
          onPress={() => setOpenOverlay('delete')}
        />
      </View>
      {openOverlay === 'assign' && <AssignCollectionsSheet bookIds={bookIds} onClose={closeOverlay} />}
      {openOverlay === 'delete' && (
        <DeleteBooksDialog bookIds={bookIds} onConfirm={endSelection} onClose={closeOverlay} />
      )}
    </View>
  );
}
