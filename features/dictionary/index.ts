import { containsLetter } from '@/books/text/characters';
import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';
import type { FeatureDescriptor } from '@/services/features';

import { DictionaryGroup } from './components/DictionaryGroup';
import { DictionaryOverlay } from './components/DictionaryOverlay';
import { MAX_WORD_LENGTH } from './services/entries';
import { DICTIONARIES_ROOT } from './services/importedDictionaries';
import { isPossibleName } from './services/mentions';
import { useDictionaryStore } from './store';

function isDefinable(text: string): boolean {
  return text.length <= MAX_WORD_LENGTH && containsLetter(text);
}

export const dictionaryFeature: FeatureDescriptor = {
  readerOverlays: [DictionaryOverlay],
  selectionActions: [
    {
      order: 20,
      icon: 'book-outline',
      labelKey: 'dictionary.define',
      isAvailable: ({ text, translatedText }) => isDefinable(translatedText ?? text),
      onPress(passage) {
        useDictionaryStore.setState({ sheet: { type: 'definition', passage } });
        trackEvent('word_looked_up');
      },
    },
    {
      order: 25,
      icon: 'person-outline',
      labelKey: 'dictionary.mentions.action',
      isAvailable: ({ text, translatedText }) => isPossibleName(translatedText ?? text),
      onPress: (passage) => useDictionaryStore.setState({ sheet: { type: 'mentions', passage } }),
    },
  ],
  settingsGroups: [{ order: 45, Group: DictionaryGroup }],
  storageCategories: [
    {
      labelKey: 'dictionary.manage.title',
      getByteCount: () => getAdapter('files').getSize(DICTIONARIES_ROOT),
    },
  ],
};
