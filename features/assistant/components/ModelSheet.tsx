import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import type { RemoteProviderId } from '@/constants/aiProviders';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

import { getModel, listModels } from '../services/providers';
import { AiError, type AiErrorCode } from '../services/types';

export function ModelSheet({ providerId, onClose }: { providerId: RemoteProviderId; onClose(): void }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const [result, setResult] = useState<{ models?: string[]; errorCode?: AiErrorCode } | null>(null);
  const isLoading = result === null;
  useEffect(() => {
    if (!isLoading) return;
    listModels(providerId).then(
      (models) => setResult({ models }),
      (error: unknown) => setResult({ errorCode: error instanceof AiError ? error.code : 'failed' }),
    );
  }, [providerId, isLoading]);

  return (
    <Sheet title={t('assistant.keys.model')} onClose={onClose}>
      {isLoading && <ActivityIndicator aria-label={t('assistant.working')} className="py-6 text-primary" />}
      {result?.errorCode && (
        <Banner
          variant="error"
          message={t(`assistant.errors.${result.errorCode}`)}
          action={{ label: t('common.retry'), onPress: () => setResult(null) }}
        />
      )}
      <View role="radiogroup" aria-label={t('assistant.keys.model')}>
        {result?.models?.map((model) => (
          <OptionRow
            key={model}
            label={model}
            isSelected={model === getModel(settings, providerId)}
            onPress={() =>
              saveSetting('aiModels', { ...settings.aiModels, [providerId]: model }).then(
                onClose,
                showErrorToast,
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
