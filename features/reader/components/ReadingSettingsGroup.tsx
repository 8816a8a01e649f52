import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow, SettingsSwitchRow } from '@/components/SettingsGroup';
import { useTheme } from '@/components/theme';
import { saveDefaultPrefs, usePrefsStore, type ReadingPrefs } from '@/services/reading/readingPrefs';
import { showErrorToast } from '@/services/toasts';

import { ChoiceRow, ScreenRows, TypographyRows } from './PrefsRows';
import { ThemeSwatches } from './ThemeSwatches';
import { VolumeKeysRow } from './VolumeKeysRow';

function changeDefaults(changes: Partial<ReadingPrefs>): void {
  saveDefaultPrefs(changes).catch(showErrorToast);
}

export function ReadingSettingsGroup() {
  const { t } = useTranslation();
  const interfaceThemeName = useTheme().name;
  const prefs = usePrefsStore((state) => state.defaults);
  return (
    <SettingsGroup icon="book-outline" title={t('layout.settingsTitle')}>
      <SettingsSwitchRow
        title={t('layout.followsAppTheme')}
        value={prefs.theme === null}
        onChange={(followsApp) => changeDefaults({ theme: followsApp ? null : interfaceThemeName })}
      />
      {prefs.theme !== null && (
        <SettingsRow>
          <ThemeSwatches value={prefs.theme} onChange={(theme) => changeDefaults({ theme })} />
        </SettingsRow>
      )}
      <ChoiceRow name="layout" value={prefs.layout} onChange={changeDefaults} />
      <TypographyRows prefs={prefs} onChange={changeDefaults} />
      <ScreenRows prefs={prefs} onChange={changeDefaults} />
      <VolumeKeysRow />
    </SettingsGroup>
  );
}
