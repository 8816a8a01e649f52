import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLanguageName, listLanguageCodes } from '@/services/i18n/languageNames';
import { foldText } from '@/utils/foldText';

import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface LanguageListProps {
  /** Defaults to every language. */
  languageTags?: readonly string[];
  selectedTag: string | null;
  onSelect(tag: string): void;
}

/** Sorts by name, with `selectedTag` first. An option also matches its English name and its tag. */
function createOptions(tags: readonly string[], selectedTag: string | null, uiLanguage: string) {
  const collator = new Intl.Collator(uiLanguage);
  return tags
    .map((tag) => {
      const name = getLanguageName(tag, uiLanguage);
      const searchText = foldText(`${name} ${getLanguageName(tag, 'en')} ${tag}`);
      return { tag, name, searchText, isSelected: tag === selectedTag };
    })
    .sort(
      (first, second) =>
        Number(second.isSelected) - Number(first.isSelected) || collator.compare(first.name, second.name),
    );
}

function LanguageList({ languageTags, selectedTag, onSelect }: LanguageListProps) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const options = createOptions(languageTags ?? listLanguageCodes(), selectedTag, i18n.language);
  const foldedQuery = foldText(query.trim());
  return (
    <View className="flex-1 gap-2 px-5">
      <SearchField label={t('common.searchLanguages')} value={query} onChangeText={setQuery} />
      <FlashList
        data={options.filter(({ searchText }) => searchText.includes(foldedQuery))}
        keyExtractor={({ tag }) => tag}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <OptionRow label={item.name} isSelected={item.isSelected} onPress={() => onSelect(item.tag)} />
        )}
        ListEmptyComponent={
          <Text color="secondary" className="p-6 text-center">
            {t('common.noLanguages')}
          </Text>
        }
      />
    </View>
  );
}

/** A searchable list of languages. Selecting one calls `onSelect` and then `onClose`. */
export function LanguageSheet({
  title,
  onClose,
  onSelect,
  ...listProps
}: LanguageListProps & { title: string; onClose(): void }) {
  function selectLanguage(tag: string): void {
    onSelect(tag);
    onClose();
  }

  return (
    <Sheet title={title} height="full" onClose={onClose}>
      <LanguageList {...listProps} onSelect={selectLanguage} />
    </Sheet>
  );
}
