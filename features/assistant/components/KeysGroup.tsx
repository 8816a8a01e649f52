import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsValueRow } from '@/components/SettingsGroup';
import { REMOTE_PROVIDER_IDS, type RemoteProviderId } from '@/constants/aiProviders';
import { showErrorToast } from '@/services/toasts';

import { loadKeyHints, useKeyHints } from '../services/apiKeys';
import { PROVIDER_APIS } from '../services/providers';
import { KeySheet } from './KeySheet';

export function KeysGroup() {
  const { t } = useTranslation();
  const keyHints = useKeyHints();
  const [editedProviderId, setEditedProviderId] = useState<RemoteProviderId | null>(null);
  useEffect(() => void loadKeyHints().catch(showErrorToast), []);
  return (
    <SettingsGroup icon="key-outline" title={t('assistant.keys.title')}>
      {REMOTE_PROVIDER_IDS.map((providerId) => (
        <SettingsValueRow
          key={providerId}
          title={PROVIDER_APIS[providerId].name}
          value={keyHints[providerId] ?? t('assistant.keys.add')}
          onPress={() => setEditedProviderId(providerId)}
        />
      ))}
      {editedProviderId && (
        <KeySheet providerId={editedProviderId} onClose={() => setEditedProviderId(null)} />
      )}
    </SettingsGroup>
  );
}
