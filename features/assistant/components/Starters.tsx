import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SettingsSwitchRow, SettingsValueRow } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import type { Book } from '@/services/library/books';
import { useSettings } from '@/services/settings';

import { useProviderName } from '../hooks/useProviderName';
import { runTask } from '../services/conversation';
import { SUMMARY_SCOPES } from '../services/requests';
import { updateConversation, useConversation } from '../store';
import { ProviderSheet } from './ProviderSheet';

/** The selection, the starter chips and the options of the next task. */
export function Starters({ book, onAsk }: { book: Book; onAsk(question: string): void }) {
  const { t } = useTranslation();
  const { selection, isLimitedToReadText } = useConversation(book.id);
  const providerName = useProviderName(useSettings((settings) => settings.aiProvider));
  const [isChoosingProvider, setIsChoosingProvider] = useState(false);
  return (
    <View className="gap-2">
      {selection && (
        <View className="flex-row items-center rounded-row bg-primary-container py-2 pl-4 pr-1">
          <View className="flex-1 gap-0.5">
            <Text variant="label" color="primary">
              {t('assistant.selection')}
            </Text>
            <Text variant="item-title" numberOfLines={4} className="font-normal italic">
              {selection.text}
            </Text>
          </View>
          <IconButton
            icon="close"
            color="secondary"
            label={t('assistant.removeSelection')}
            onPress={() => updateConversation(book.id, { selection: null })}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {selection ? (
          <Chip
            icon="bulb-outline"
            label={t('assistant.explain')}
            onPress={() => onAsk(t('assistant.explain'))}
          />
        ) : (
          SUMMARY_SCOPES.map((scope) => (
            <Chip
              key={scope}
              icon="sparkles-outline"
              label={t(`assistant.summarize.${scope}`)}
              onPress={() => runTask(book, { type: 'summary', scope })}
            />
          ))
        )}
      </View>
      <View className="overflow-hidden rounded-row border border-divider bg-surface">
        <View className="-mt-px">
          <SettingsValueRow
            title={t('assistant.chooseProvider')}
            value={providerName}
            onPress={() => setIsChoosingProvider(true)}
          />
          <SettingsSwitchRow
            title={t('assistant.noSpoilers')}
            description={t('assistant.noSpoilersDescription')}
            value={isLimitedToReadText}
            onChange={(value) => updateConversation(book.id, { isLimitedToReadText: value })}
          />
        </View>
      </View>
      {isChoosingProvider && <ProviderSheet onClose={() => setIsChoosingProvider(false)} />}
    </View>
  );
}
