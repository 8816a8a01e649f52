import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/components/theme';
import { readingThemes } from '@/constants/tokens';
import { useReadingPrefs } from '@/services/reading/readingPrefs';
import { useTranslatedText } from '@/services/reading/translatedText';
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
    function publishSettings(): void {
      const prefs = useReadingPrefs.getState();
      const translation = useTranslatedText.getState().translatedText?.display;
      const themeName = prefs.theme ?? interfaceThemeName;
      const themeSettings = { colors: readingThemes[themeName], overridesColors: themeName !== 'light' };
      // Parsing drops the preferences that do not affect the page.
      updateReaderState({
        displaySettings: displaySettingsSchema.parse({ ...prefs, ...themeSettings, labels, translation }),
      });
    }
    publishSettings();
    const subscriptions = [
      useReadingPrefs.subscribe(publishSettings),
      useTranslatedText.subscribe(publishSettings),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [t, interfaceThemeName]);
}
