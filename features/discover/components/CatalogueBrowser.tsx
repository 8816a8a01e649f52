import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { StickyRow } from '@/components/collapsingHeader/StickyRow';
import { EmptyState } from '@/components/EmptyState';

import type { CatalogueItem, Subject } from '../services/catalogue';
import { filterItems, getDefaultLanguage } from '../services/filterItems';
import { FilterBar } from './FilterBar';
import { ItemGrid } from './ItemGrid';
import { Overview } from './Overview';

/** A language with fewer items cannot fill the rows of the overview, so it is shown as a grid. */
const MIN_OVERVIEW_ITEM_COUNT = 20;

interface CatalogueBrowserProps {
  items: readonly CatalogueItem[];
  query: string;
  onSelectItem(item: CatalogueItem): void;
}

export function CatalogueBrowser({ items, query, onSelectItem }: CatalogueBrowserProps) {
  const { t, i18n } = useTranslation();
  const [subject, setSubject] = useState<Subject | null>(null);
  // Undefined follows the language of the interface.
  const [selectedLanguage, setLanguage] = useState<string | null>();
  const language =
    selectedLanguage === undefined ? getDefaultLanguage(items, i18n.language) : selectedLanguage;
  const matches = filterItems(items, { query, language, subject });
  const isOverview = query === '' && subject === null && matches.length >= MIN_OVERVIEW_ITEM_COUNT;

  function clearFilters(): void {
    setLanguage(null);
    setSubject(null);
  }

  return (
    <View className="flex-1">
      <StickyRow>
        <FilterBar
          items={items}
          language={language}
          subject={subject}
          onLanguageChange={setLanguage}
          onSubjectChange={setSubject}
        />
      </StickyRow>
      {isOverview ? (
        <Overview key={language} items={matches} onSelectItem={onSelectItem} onSelectSubject={setSubject} />
      ) : (
        <ItemGrid
          items={matches}
          onSelectItem={onSelectItem}
          emptyState={
            <EmptyState
              illustration="search-outline"
              title={t('discover.noMatchesTitle')}
              message={t('discover.noMatchesMessage')}
            >
              {(language !== null || subject !== null) && (
                <Button label={t('discover.clearFilters')} onPress={clearFilters} />
              )}
            </EmptyState>
          }
        />
      )}
    </View>
  );
}
