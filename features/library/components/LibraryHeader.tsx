import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { SearchHeader } from '@/components/collapsingHeader/SearchHeader';
import { HeaderAction, HeaderCard, MAX_HEADER_FONT_SCALE } from '@/components/HeaderCard';
import { pickAndImportFiles } from '@/features/import';
import { listContributions } from '@/services/features';

/** Widths at a font scale of 1, each with its gap. They decide which optional parts fit. */
const WIDTHS = { padding: 60, title: 100, action: 52, logo: 40, importLabel: 68 };

interface LibraryHeaderProps {
  hasBooks: boolean;
  searchInput: string;
  onSearchInputChange(text: string): void;
}

export function LibraryHeader({ hasBooks, ...searchProps }: LibraryHeaderProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const actions = listContributions('libraryHeaderActions');
  const textScale = Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const freeWidth = width - WIDTHS.padding - WIDTHS.title * textScale - WIDTHS.action * (actions.length + 1);
  const headerProps = {
    title: t('common.appName'),
    logo: freeWidth >= WIDTHS.logo && <BrandMark size={32} />,
    actions: (
      <>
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
    ),
  };
  if (!hasBooks) return <HeaderCard {...headerProps} />;
  return <SearchHeader {...headerProps} {...searchProps} searchLabel={t('library.search')} />;
}
