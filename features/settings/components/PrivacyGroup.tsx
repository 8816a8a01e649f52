import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsSwitchRow } from '@/components/SettingsGroup';
import { getAdapter } from '@/services/device';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

export function PrivacyGroup() {
  const { t } = useTranslation();
  const analyticsEnabled = useSettings((settings) => settings.analyticsEnabled);
  const hasVendor = getAdapter('analytics') !== null;
  return (
    <SettingsGroup icon="lock-closed-outline" title={t('settings.privacy.title')}>
      <SettingsSwitchRow
        title={t('settings.privacy.analytics')}
        description={t(hasVendor ? 'settings.privacy.analyticsDescription' : 'settings.privacy.noVendor')}
        value={analyticsEnabled}
        onChange={(isEnabled) => void saveSetting('analyticsEnabled', isEnabled).catch(showErrorToast)}
      />
    </SettingsGroup>
  );
}
