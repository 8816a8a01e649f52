import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/SettingsGroup';

import { ThemePicker } from './ThemePicker';
import { UiLanguageRow } from './UiLanguageRow';

export function AppearanceGroup() {
  const { t } = useTranslation();
  return (
    <SettingsGroup icon="color-palette-outline" title={t('settings.appearance')}>
      <UiLanguageRow />
      <SettingsRow title={t('settings.theme')}>
        <ThemePicker />
      </SettingsRow>
    </SettingsGroup>
  );
}
