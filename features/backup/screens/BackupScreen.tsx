import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { SettingsGroup, SettingsRow, SettingsValueRow } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigation } from '@/services/navigation';

import { BackupJobSheet } from '../components/BackupJobSheet';
import { BackupStatusTile } from '../components/BackupStatusTile';
import { startExport, startRestore } from '../services/backupJob';

export function BackupScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <Screen>
      <HeaderCard title={t('backup.title')} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerClassName="w-full max-w-2xl gap-2.5 self-center p-2.5">
        <BackupStatusTile />
        <SettingsGroup icon="document-outline" title={t('backup.file.title')}>
          <SettingsValueRow
            title={t('backup.file.export')}
            description={t('backup.file.exportDescription')}
            onPress={() => startExport('file')}
          />
          <SettingsValueRow
            title={t('backup.file.restore')}
            description={t('backup.file.restoreDescription')}
            onPress={() => startRestore('file')}
          />
        </SettingsGroup>
        <SettingsGroup icon="cloud-outline" title={t('backup.cloud.title')}>
          {!isOnline && (
            <SettingsRow>
              <Banner icon="cloud-offline-outline" message={t('backup.cloud.offline')} />
            </SettingsRow>
          )}
          <SettingsValueRow
            title={t('backup.cloud.export')}
            description={t('backup.cloud.exportDescription')}
            disabled={!isOnline}
            onPress={() => startExport('cloud')}
          />
          <SettingsValueRow
            title={t('backup.cloud.restore')}
            disabled={!isOnline}
            onPress={() => startRestore('cloud')}
          />
        </SettingsGroup>
        <Text variant="caption" color="secondary" className="px-1.5" style={{ marginBottom: bottom }}>
          {t('backup.contents')}
        </Text>
      </ScrollView>
      <BackupJobSheet />
    </Screen>
  );
}
