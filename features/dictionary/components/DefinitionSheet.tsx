import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { SelectedPassage } from '@/services/reading/selection';
import { useTranslatedText } from '@/services/reading/translatedText';
import { parseLanguageTag } from '@/utils/languageTags';

import { MAX_WORD_LENGTH } from '../services/entries';
import { lookUpWord } from '../services/lookUp';
import { isPossibleName } from '../services/mentions';
import { cleanWord, removeClitic } from '../services/wordForms';
import { wordnetDatabase } from '../services/wordnetDatabase';
import { closeDictionarySheet, useDictionaryStore } from '../store';
import { DictionariesSheet } from './DictionariesSheet';
import { EntryView } from './EntryView';

interface NoEntryProps {
  word: string;
  suggestions: string[];
  onLookUp(word: string): void;
  onAddDictionary(): void;
}

function NoEntry({ word, suggestions, onLookUp, onAddDictionary }: NoEntryProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(word);
  return (
    <View className="gap-3">
      <Text role="alert" color="secondary">
        {t('dictionary.noEntry', { word })}
      </Text>
      <SearchField
        label={t('dictionary.field')}
        value={draft}
        maxLength={MAX_WORD_LENGTH}
        onChangeText={setDraft}
        onSubmitEditing={() => onLookUp(cleanWord(draft) || word)}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onLookUp(suggestion)} />
        ))}
      </View>
      <Button isCompact variant="secondary" label={t('dictionary.manage.title')} onPress={onAddDictionary} />
    </View>
  );
}

export function DefinitionSheet({ passage }: { passage: SelectedPassage }) {
  const { t } = useTranslation();
  const selectedWord = cleanWord(passage.translatedText ?? passage.text);
  const [word, setWord] = useState(selectedWord);
  const [isManaging, setIsManaging] = useState(false);
  const translationLanguage = useTranslatedText(({ translatedText }) => translatedText?.display.language);
  const language = passage.translatedText ? translationLanguage : passage.book.language;
  const { languageCode } = parseLanguageTag(language ?? 'en');
  const {
    value: result,
    hasFailed,
    reload,
  } = useAsyncValue(
    useCallback(
      async () => ({ word, ...(await lookUpWord(await wordnetDatabase.getDatabase(), word, languageCode)) }),
      [word, languageCode],
    ),
  );

  function closeManager(): void {
    setIsManaging(false);
    reload();
  }

  if (isManaging) return <DictionariesSheet onClose={closeManager} />;
  return (
    <Sheet height="short" title={t('dictionary.title')} onClose={closeDictionarySheet}>
      {hasFailed && (
        <Banner
          variant="error"
          message={t('dictionary.failed')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {!result && !hasFailed && <Text color="secondary">{t('search.searching')}</Text>}
      {result?.entries.map((entry, index) => (
        <EntryView key={`${result.word}:${index}`} entry={entry} bookLanguageCode={languageCode} />
      ))}
      {result?.entries.length === 0 && (
        <NoEntry
          key={result.word}
          word={removeClitic(result.word)}
          suggestions={result.suggestions}
          onLookUp={setWord}
          onAddDictionary={() => setIsManaging(true)}
        />
      )}
      {result?.entries.length === 0 && isPossibleName(selectedWord) && (
        <Button
          isCompact
          label={t('dictionary.mentions.title', { name: removeClitic(selectedWord) })}
          onPress={() => useDictionaryStore.setState({ sheet: { type: 'mentions', passage } })}
        />
      )}
    </Sheet>
  );
}
