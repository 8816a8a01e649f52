import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { HeaderAction, HeaderCard, MAX_HEADER_FONT_SCALE } from '@/components/HeaderCard';
import { SearchField } from '@/components/SearchField';
import { pickAndImportFiles } from '@/features/import';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { listContributions } from '@/services/features';

/** Widths at a font scale of 1, each with its gap. They decide which optional parts fit. */
const WIDTHS = { padding: 60, title: 100, action: 52, logo: 40, importLabel: 68 };

interface LibraryHeaderProps {
  hasBooks: boolean;
  searchInput: string;
  onSearchInputChange(text: string): void;
}

export function LibraryHeader({ hasBooks, searchInput, onSearchInputChange }: LibraryHeaderProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompactHeight = useIsCompactHeight();
  const actions = listContributions('libraryHeaderActions');
  const textScale = Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const freeWidth = width - WIDTHS.padding - WIDTHS.title * textScale - WIDTHS.action * (actions.length + 1);
  const searchField = hasBooks && (
    <SearchField
      isOnHeader
      label={t('library.search')}
      value={searchInput}
      onChangeText={onSearchInputChange}
    />
  );
  return (
    <HeaderCard
      title={t('common.appName')}
      logo={freeWidth >= WIDTHS.logo && <BrandMark size={32} />}
      actions={
        <>
          {isCompactHeight && <View className="flex-[2]">{searchField}</View>}
          {actions.map((Action, index) => (
            <Action key={index} />
          ))}
          {hasBooks && (
            <HeaderAction
              showsLabel={freeWidth >= WIDTHS.logo + WIDTHS.importLabel * fontScale}
              icon="add"
              label={t('import.action')}
              onPress={pickAndImportFiles}
            />
          )}
        </>
      }
    >
      {!isCompactHeight && hasBooks && <View className="pb-1">{searchField}</View>}
    </HeaderCard>
  );
}
