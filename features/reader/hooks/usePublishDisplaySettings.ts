import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/components/theme';
import { readingThemes } from '@/constants/tokens';
import { useReadingPrefs, type ReadingPrefs } from '@/services/reading/readingPrefs';
import { displaySettingsSchema } from '@/webview/reader/protocol';

import { updateReaderState } from '../store';

/** Keeps `displaySettings` current. A subscription lets the page start its layout before React renders. */
export function usePublishDisplaySettings(): void {
  const { t } = useTranslation();
  const interfaceThemeName = useTheme().name;

  useEffect(() => {
    const labels = {
      page: t('reader.page'),
      sectionFailed: t('layout.sectionFailed'),
      retry: t('common.retry'),
    };
    function publishSettings(prefs: ReadingPrefs): void {
      const themeName = prefs.theme ?? interfaceThemeName;
      const themeSettings = { colors: readingThemes[themeName], overridesColors: themeName !== 'light' };
      // Parsing drops the preferences that do not affect the page.
      updateReaderState({
        displaySettings: displaySettingsSchema.parse({ ...prefs, ...themeSettings, labels }),
      });
    }
    publishSettings(useReadingPrefs.getState());
    return useReadingPrefs.subscribe(publishSettings);
  }, [t, interfaceThemeName]);
}
