import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { openSearchSheet } from '../store';

export function SearchButton() {
  const { t } = useTranslation();
  return <IconButton icon="search-outline" label={t('search.title')} onPress={openSearchSheet} />;
}
