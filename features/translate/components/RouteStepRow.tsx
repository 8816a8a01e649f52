import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DownloadControl, DownloadFailureText } from '@/components/DownloadControl';
import { Icon } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';

import { usePairFormatter } from '../hooks/usePairFormatter';
import type { RouteStep } from '../services/catalog';
import { downloadPack, getPackDownloadId, useInstalledPacks } from '../services/packs';

/** The size and the download state of the model for one language pair. */
export function RouteStepRow({ step }: { step: RouteStep }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const name = usePairFormatter()(step);
  const { pack, isBasic } = step;
  const installedBytes = useInstalledPacks((sizes) => sizes[pack.id]);
  const downloadId = getPackDownloadId(pack.id);
  return (
    <SettingsRow>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="item-title">{name}</Text>
          <Text variant="caption" color="secondary">
            {installedBytes === undefined
              ? t('translate.modelMaxSize', { size: formatBytes(pack.maxSizeBytes) })
              : t('translate.modelInstalled', { size: formatBytes(installedBytes) })}
          </Text>
          {isBasic && (
            <Text variant="caption" color="warning">
              {t('translate.basicQuality')}
            </Text>
          )}
        </View>
        {installedBytes === undefined ? (
          <DownloadControl
            isCompact
            downloadId={downloadId}
            name={name}
            onDownload={() => void downloadPack(pack)}
          />
        ) : (
          <Icon name="checkmark-circle" size={22} color="success" />
        )}
      </View>
      <DownloadFailureText downloadId={downloadId} />
    </SettingsRow>
  );
}
