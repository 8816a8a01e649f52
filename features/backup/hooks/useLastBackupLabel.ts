import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/services/settings';

export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const timestamp = useSettings((settings) => settings.lastCloudBackupAt);
  return timestamp === null
    ? t('backup.never')
    : t('backup.lastBackup', { date: formatDate(timestamp), time: formatTime(timestamp) });
}
