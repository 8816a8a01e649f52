import { useTranslation } from 'react-i18next';

import { SettingsSwitchRow } from '@/components/SettingsGroup';
import { getAdapter } from '@/services/device';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

export function VolumeKeysRow() {
  const { t } = useTranslation();
  const isEnabled = useSettings((settings) => settings.volumeKeysPaging);
  if (!getAdapter('volumeKeys')) return null;
  return (
    <SettingsSwitchRow
      title={t('readerControls.volumeKeys')}
      description={t('readerControls.volumeKeysDescription')}
      value={isEnabled}
      onChange={(value) => void saveSetting('volumeKeysPaging', value).catch(showErrorToast)}
    />
  );
}
