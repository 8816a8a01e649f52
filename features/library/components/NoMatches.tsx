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
  // Brief, because passages from inside the books can follow.
  if (query) {
    return (
      <Text color="secondary" numberOfLines={3} className="px-1.5 py-2">
        {t('library.noMatches.searchTitle', { query })}
      </Text>
    );
  }
  return (
    <View className="items-center gap-2 px-6 py-8">
      <Text role="heading" variant="sheet-title" className="text-center">
        {t('library.noMatches.filterTitle')}
      </Text>
      <Text color="secondary" className="max-w-sm text-center">
        {t(`library.noMatches.${filterType}`)}
      </Text>
      <Button
        variant="secondary"
        label={t('library.noMatches.showAll')}
        onPress={() => updateLibraryView({ filter: ALL_BOOKS_FILTER })}
        className="mt-2"
      />
    </View>
  );
}
