import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { endSearch, showAdjacentMatch } from '../services/searchSession';
import { openSearchSheet, useSearchStore } from '../store';

export function MatchBar() {
  const { t } = useTranslation();
  const { query, matches, activeMatch } = useSearchStore();
  if (!activeMatch) return null;
  return (
    <View className="flex-row items-center border-t border-divider bg-surface px-1.5">
      <IconButton icon="close" label={t('search.end')} onPress={endSearch} />
      <Touchable
        accessibilityHint={t('search.showResults')}
        onPress={openSearchSheet}
        className="min-h-11 flex-1 flex-row items-center gap-3 rounded-input px-2 active:bg-surface-variant"
      >
        <Text variant="item-title" numberOfLines={1} className="flex-1">
          {query}
        </Text>
        <Text aria-live="polite" variant="label" color="tertiary">
          {t('search.position', { matchNumber: activeMatch.index + 1, matchCount: matches.length })}
        </Text>
      </Touchable>
      <IconButton icon="chevron-up" label={t('search.previous')} onPress={() => showAdjacentMatch(-1)} />
      <IconButton icon="chevron-down" label={t('search.next')} onPress={() => showAdjacentMatch(1)} />
    </View>
  );
}
