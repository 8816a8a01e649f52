import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SettingsGroup, SettingsTextRow, SettingsValueRow } from '@/components/SettingsGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useFormatters } from '@/hooks/useFormatters';
import { showErrorToast, showToast } from '@/services/toasts';
import { sumBy } from '@/utils/arrays';

import { clearCaches, measureStorageUsage, type StorageUsage } from '../services/storageUsage';
import { LoadingState } from './LoadingState';

function UsageDetails({ usage, onClose }: { usage: StorageUsage; onClose(): void }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <>
      <View accessible>
        <Text variant="display">{formatBytes(sumBy(usage.categories, ({ byteCount }) => byteCount))}</Text>
        <Text color="secondary">
          {t('settings.storage.free', { size: formatBytes(usage.freeByteCount) })}
        </Text>
      </View>
      <SettingsGroup icon="pie-chart-outline" title={t('settings.storage.usage')}>
        {usage.categories.map(({ labelKey, byteCount, openManager }) => {
          const rowProps = { title: t(labelKey), value: formatBytes(byteCount) };
          if (!openManager) return <SettingsTextRow key={labelKey} {...rowProps} />;
          const handlePress = () => {
            onClose();
            openManager();
          };
          return <SettingsValueRow key={labelKey} {...rowProps} onPress={handlePress} />;
        })}
      </SettingsGroup>
      <Text variant="caption" color="secondary">
        {t('settings.storage.clearDescription')}
      </Text>
    </>
  );
}

export function StorageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { value: usage, hasFailed, reload } = useAsyncValue(measureStorageUsage);
  const [isClearing, startClearing] = useTransition();
  const cacheByteCount = sumBy(usage?.categories ?? [], ({ clearCache, byteCount }) =>
    clearCache ? byteCount : 0,
  );

  function clearAndReload(): Promise<void> {
    return clearCaches()
      .then(() => showToast({ message: t('settings.storage.cleared') }), showErrorToast)
      .finally(reload);
  }

  return (
    <Sheet
      title={t('settings.storage.title')}
      onClose={onClose}
      footer={
        usage && (
          <Button
            label={t('settings.storage.clear', { size: formatBytes(cacheByteCount) })}
            disabled={isClearing || cacheByteCount === 0}
            onPress={() => startClearing(clearAndReload)}
          />
        )
      }
    >
      {usage ? (
        <UsageDetails usage={usage} onClose={onClose} />
      ) : (
        <LoadingState hasFailed={hasFailed} onRetry={reload} />
      )}
    </Sheet>
  );
}
