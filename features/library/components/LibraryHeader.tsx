import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { HeaderAction, HeaderCard } from '@/components/HeaderCard';
import { SearchField } from '@/components/SearchField';
import { pickAndImportFiles } from '@/features/import';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { listContributions } from '@/services/features';

/** At a font scale of 1, the narrowest window that fits the title, two actions and the Import label. */
const MIN_LABELED_WIDTH = 384;

interface LibraryHeaderProps {
  hasBooks: boolean;
  searchInput: string;
  onSearchInputChange(text: string): void;
}

export function LibraryHeader({ hasBooks, searchInput, onSearchInputChange }: LibraryHeaderProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompactHeight = useIsCompactHeight();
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
      logo={<BrandMark size={32} />}
      actions={
        <>
          {isCompactHeight && <View className="flex-[2]">{searchField}</View>}
          {listContributions('libraryHeaderActions').map((Action, index) => (
            <Action key={index} />
          ))}
          {hasBooks && (
            <HeaderAction
              showsLabel={width / fontScale >= MIN_LABELED_WIDTH}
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
