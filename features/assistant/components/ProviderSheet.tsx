import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { PROVIDER_IDS, type ProviderId, type RemoteProviderId } from '@/constants/aiProviders';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

import { useProviderName } from '../hooks/useProviderName';
import { readApiKey } from '../services/apiKeys';
import { KeySheet } from './KeySheet';

function ProviderOption({ providerId, onPress }: { providerId: ProviderId; onPress(): void }) {
  const isSelected = useSettings(({ aiProvider }) => aiProvider === providerId);
  return <OptionRow label={useProviderName(providerId)} isSelected={isSelected} onPress={onPress} />;
}

export function ProviderSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [keylessProviderId, setKeylessProviderId] = useState<RemoteProviderId | null>(null);

  function saveProvider(providerId: ProviderId): void {
    saveSetting('aiProvider', providerId).then(onClose, showErrorToast);
  }

  async function selectProvider(providerId: ProviderId): Promise<void> {
    if (providerId === 'default' || (await readApiKey(providerId))) saveProvider(providerId);
    else setKeylessProviderId(providerId);
  }

  if (keylessProviderId)
    return (
      <KeySheet
        providerId={keylessProviderId}
        onSaved={() => saveProvider(keylessProviderId)}
        onClose={() => setKeylessProviderId(null)}
      />
    );
  return (
    <Sheet title={t('assistant.chooseProvider')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('assistant.chooseProvider')}>
        {PROVIDER_IDS.map((providerId) => (
          <ProviderOption
            key={providerId}
            providerId={providerId}
            onPress={() => selectProvider(providerId).catch(showErrorToast)}
          />
        ))}
      </View>
      <Text variant="caption" color="secondary">
        {t('assistant.providerHint')}
      </Text>
    </Sheet>
  );
}
