import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsValueRow } from '@/components/SettingsGroup';
import { navigation } from '@/services/navigation';
import { useSettings } from '@/services/settings';
import { logError } from '@/utils/logging';

import { useLastBackupLabel } from '../hooks/useLastBackupLabel';
import { isBackupDue } from '../services/reminder';

export function BackupSettingsGroup() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const lastBackupLabel = useLastBackupLabel();
  const lastBackupAt = useSettings((settings) => settings.lastCloudBackupAt);
  const [showsReminder, setShowsReminder] = useState(false);

  useEffect(() => {
    if (isFocused)
      isBackupDue(lastBackupAt).then(setShowsReminder, (error: unknown) => logError('isBackupDue', error));
  }, [isFocused, lastBackupAt]);

  return (
    <SettingsGroup icon="shield-checkmark-outline" title={t('backup.title')}>
      <SettingsValueRow
        title={t('backup.open')}
        description={showsReminder ? t('backup.reminder') : lastBackupLabel}
        onPress={() => navigation.navigate('Backup')}
      />
    </SettingsGroup>
  );
}
