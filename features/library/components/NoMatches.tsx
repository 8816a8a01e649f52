import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { useActiveFilter } from '../hooks/useVisibleBooks';
import { ALL_BOOKS_FILTER } from '../services/filterBooks';
import { updateLibraryView } from '../store';

export function NoMatches({ query }: { query: string }) {
  const { t } = useTranslation();
  const filter = useActiveFilter();
  const filterType = filter.type === 'collection' ? 'collection' : 'status';
  return (
    <View className="items-center gap-2 px-6 py-8">
      <Text role="heading" variant="sheet-title" className="max-w-full text-center" numberOfLines={3}>
        {query ? t('library.noMatches.searchTitle', { query }) : t('library.noMatches.filterTitle')}
      </Text>
      <Text color="secondary" className="max-w-sm text-center">
        {t(`library.noMatches.${query ? 'search' : filterType}`)}
      </Text>
      {!query && (
        <Button
          variant="secondary"
          label={t('library.noMatches.showAll')}
          onPress={() => updateLibraryView({ filter: ALL_BOOKS_FILTER })}
          className="mt-2"
        />
      )}
    </View>
  );
}
