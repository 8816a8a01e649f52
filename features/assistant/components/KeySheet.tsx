import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { SettingsTextRow, SettingsValueRow } from '@/components/SettingsGroup';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { RemoteProviderId } from '@/constants/aiProviders';
import { useSettings } from '@/services/settings';
import { describeActionError, showErrorToast } from '@/services/toasts';

import { apiKeySchema, deleteApiKey, saveApiKey, useKeyHints } from '../services/apiKeys';
import { getModel, PROVIDER_APIS } from '../services/providers';
import { ModelSheet } from './ModelSheet';

interface KeySheetProps {
  providerId: RemoteProviderId;
  onClose(): void;
  /** Defaults to `onClose`. */
  onSaved?(): void;
}

export function KeySheet({ providerId, onClose, onSaved }: KeySheetProps) {
  const { t } = useTranslation();
  const keyHint = useKeyHints((hints) => hints[providerId]);
  const model = useSettings((settings) => getModel(settings, providerId));
  const [draft, setDraft] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [overlay, setOverlay] = useState<'model' | 'delete' | 'discard' | null>(null);
  const provider = PROVIDER_APIS[providerId].name;
  const closeOverlay = () => setOverlay(null);

  function saveDraft(): void {
    const { data: apiKey } = apiKeySchema.safeParse(draft);
    if (!apiKey) return setErrorMessage(t('assistant.keys.invalid'));
    saveApiKey(providerId, apiKey).then(onSaved ?? onClose, (error: unknown) =>
      setErrorMessage(describeActionError(error)),
    );
  }

  function changeDraft(text: string): void {
    setDraft(text);
    setErrorMessage(null);
  }

  return (
    <>
      <Sheet
        title={provider}
        onClose={draft === '' ? onClose : () => setOverlay('discard')}
        footer={<Button label={t('common.save')} disabled={draft === ''} onPress={saveDraft} />}
      >
        <TextField
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          label={t(keyHint ? 'assistant.keys.replace' : 'assistant.keys.field')}
          description={t('assistant.keys.hint', { provider })}
          error={errorMessage}
          value={draft}
          onChangeText={changeDraft}
          onSubmitEditing={saveDraft}
        />
        {keyHint && (
          <View className="-mx-4">
            <SettingsTextRow title={t('assistant.keys.saved')} value={keyHint} />
            <SettingsValueRow
              title={t('assistant.keys.model')}
              value={model}
              onPress={() => setOverlay('model')}
            />
            <SettingsValueRow
              isDestructive
              title={t('assistant.keys.delete')}
              onPress={() => setOverlay('delete')}
            />
          </View>
        )}
      </Sheet>
      {overlay === 'model' && <ModelSheet providerId={providerId} onClose={closeOverlay} />}
      {overlay === 'discard' && <DiscardDialog onDiscard={onClose} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <Dialog
          isDestructive
          title={t('assistant.keys.delete')}
          message={t('assistant.keys.deleteMessage', { provider })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteApiKey(providerId).then(onClose, showErrorToast)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
