import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { SettingsGroup, SettingsRow } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useDownloads } from '@/services/downloads';
import { showErrorToast } from '@/services/toasts';
import { getItemAt, sumBy } from '@/utils/arrays';

import { usePairFormatter } from '../hooks/usePairFormatter';
import { listPacks, type ModelPack, type Route } from '../services/catalog';
import { deletePack } from '../services/deletion';
import { getPackDownloadId, useInstalledPacks } from '../services/packs';
import { RouteStepRow } from './RouteStepRow';

function InstalledPackRow({ pack, sizeBytes }: { pack: ModelPack; sizeBytes: number }) {
  const { t } = useTranslation();
  const size = useFormatters().formatBytes(sizeBytes);
  const name = pack.pairs.map(usePairFormatter()).join(', ');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <SettingsRow>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="item-title">{name}</Text>
          <Text variant="caption" color="secondary">
            {size}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('translate.deleteModel', { name })}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </View>
      {isConfirmingDeletion && (
        <Dialog
          isDestructive
          title={t('translate.deleteModelTitle')}
          message={t('translate.deleteModelMessage', { name, size })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            deletePack(pack.id).catch(showErrorToast);
          }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </SettingsRow>
  );
}

/** Lists the installed packs, and the unfinished downloads that `visibleRoute` does not already show. */
export function ModelGroup({ visibleRoute }: { visibleRoute?: Route | null }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const sizesByPackId = useInstalledPacks();
  const downloads = useDownloads();
  const getSize = ({ id }: ModelPack) => sizesByPackId[id] ?? 0;
  const installedPacks = listPacks().filter((pack) => getSize(pack) > 0);
  const pendingPacks = listPacks()
    .filter((pack) => getSize(pack) === 0 && downloads[getPackDownloadId(pack.id)])
    .filter(({ id }) => !visibleRoute?.some(({ pack }) => pack.id === id));
  return (
    <SettingsGroup icon="cube-outline" title={t('translate.models')}>
      <SettingsRow>
        <Text variant="caption" color="secondary">
          {installedPacks.length === 0
            ? t('translate.noModels')
            : t('translate.modelUsage', {
                number: installedPacks.length,
                size: formatBytes(sumBy(installedPacks, getSize)),
              })}
        </Text>
      </SettingsRow>
      {installedPacks.map((pack) => (
        <InstalledPackRow key={pack.id} pack={pack} sizeBytes={getSize(pack)} />
      ))}
      {pendingPacks.map((pack) => (
        <RouteStepRow key={pack.id} step={{ ...getItemAt(pack.pairs, 0), pack }} />
      ))}
    </SettingsGroup>
  );
}
