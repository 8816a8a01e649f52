import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

import { CatalogueBrowser } from '../components/CatalogueBrowser';
import { ItemSheet } from '../components/ItemSheet';
import { loadAddedBooks } from '../services/addedBooks';
import { bundledSource } from '../services/bundledSource';
import type { CatalogueItem } from '../services/catalogue';

async function loadCatalogue(): Promise<readonly CatalogueItem[]> {
  await loadAddedBooks();
  return bundledSource.listItems();
}

export function DiscoverScreen() {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const { value: items, hasFailed, reload } = useAsyncValue(loadCatalogue);
  const [searchInput, setSearchInput] = useState('');
  const query = useDeferredValue(searchInput.trim());
  const [selectedItem, setSelectedItem] = useState<CatalogueItem | null>(null);
  const searchField = (
    <SearchField isOnHeader label={t('discover.search')} value={searchInput} onChangeText={setSearchInput} />
  );

  function selectItem(item: CatalogueItem): void {
    Keyboard.dismiss();
    setSelectedItem(item);
  }

  return (
    <Screen>
      <HeaderCard
        title={t('discover.tab')}
        subtitle={t('discover.subtitle')}
        actions={isCompactHeight && <View className="flex-1">{searchField}</View>}
      >
        {!isCompactHeight && <View className="pb-1">{searchField}</View>}
      </HeaderCard>
      {items && <CatalogueBrowser items={items} query={query} onSelectItem={selectItem} />}
      {hasFailed && (
        <EmptyState
          illustration="alert-circle-outline"
          title={t('discover.loadFailed')}
          message={t('common.actionFailed')}
        >
          <Button label={t('common.retry')} onPress={reload} />
        </EmptyState>
      )}
      {selectedItem && <ItemSheet item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </Screen>
  );
}
