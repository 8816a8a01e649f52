import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { CollapsingHeaderProvider } from '@/components/collapsingHeader/CollapsingHeaderProvider';
import { SearchHeader } from '@/components/collapsingHeader/SearchHeader';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAsyncValue } from '@/hooks/useAsyncValue';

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
  const { value: items, hasFailed, reload } = useAsyncValue(loadCatalogue);
  const [searchInput, setSearchInput] = useState('');
  const query = useDeferredValue(searchInput.trim());
  const [selectedItem, setSelectedItem] = useState<CatalogueItem | null>(null);

  function selectItem(item: CatalogueItem): void {
    Keyboard.dismiss();
    setSelectedItem(item);
  }

  return (
    <Screen>
      <CollapsingHeaderProvider>
        <SearchHeader
          title={t('discover.tab')}
          subtitle={t('discover.subtitle')}
          searchLabel={t('discover.search')}
          searchInput={searchInput}
          onSearchInputChange={setSearchInput}
        />
        {items && <CatalogueBrowser items={items} query={query} onSelectItem={selectItem} />}
      </CollapsingHeaderProvider>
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
