import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { fontFamilies } from '@/constants/tokens';
import { showErrorToast } from '@/services/toasts';

import type { DictionaryEntry, Sense } from '../services/entries';
import { speakWord } from '../services/speakWord';

const COLLAPSED_SENSE_COUNT = 3;
const MAX_EXAMPLE_COUNT = 2;
const HEADWORD_STYLE = { fontFamily: fontFamilies.serif, fontWeight: '400' } as const;

function SenseView({ sense, senseNumber }: { sense: Sense; senseNumber: number | null }) {
  const { t } = useTranslation();
  return (
    <View testID="dictionary-sense" className="flex-row gap-2">
      {senseNumber !== null && (
        <Text color="primary" className="min-w-5">
          {senseNumber}
        </Text>
      )}
      <View className="flex-1 gap-1">
        <Text selectable className="font-normal">
          {sense.definition}
        </Text>
        {sense.examples.length > 0 && (
          <Text variant="item-title" color="secondary" className="font-normal italic">
            {sense.examples
              .slice(0, MAX_EXAMPLE_COUNT)
              .map((example) => `“${example}”`)
              .join('\n')}
          </Text>
        )}
        {sense.synonyms.length > 0 && (
          <Text variant="label" color="secondary">
            {t('dictionary.synonyms', { words: sense.synonyms.join(', ') })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function EntryView({ entry, bookLanguageCode }: { entry: DictionaryEntry; bookLanguageCode: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { headword, partOfSpeech, senses, dictionaryName, languageCode } = entry;
  const visibleSenses = isExpanded ? senses : senses.slice(0, COLLAPSED_SENSE_COUNT);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-3">
          <Text role="heading" variant="heading" className="shrink" style={HEADWORD_STYLE}>
            {headword}
          </Text>
          <Text variant="label" color="primary" className="shrink italic">
            {partOfSpeech ? t(`dictionary.partsOfSpeech.${partOfSpeech}`) : dictionaryName}
          </Text>
        </View>
        <IconButton
          icon="volume-high-outline"
          color="primary"
          label={t('dictionary.speak', { word: headword })}
          onPress={() => speakWord(headword, languageCode ?? bookLanguageCode).catch(showErrorToast)}
        />
      </View>
      {visibleSenses.map((sense, index) => (
        <SenseView key={index} sense={sense} senseNumber={senses.length > 1 ? index + 1 : null} />
      ))}
      {visibleSenses.length < senses.length && (
        <Button
          isCompact
          variant="text"
          label={t('dictionary.showAllSenses', { senseCount: senses.length })}
          onPress={() => setIsExpanded(true)}
          className="ml-3 self-start"
        />
      )}
    </View>
  );
}
