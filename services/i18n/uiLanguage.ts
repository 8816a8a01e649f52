import { UI_LANGUAGES, type UiLanguage } from '@/constants/languages';
import { getAdapter } from '@/services/device';
import { useSettings } from '@/services/settings';
import { parseLanguageTag } from '@/utils/languageTags';

import { i18n } from '.';

/** Returns the first of `languageTags` that the interface supports, or English. */
export function matchUiLanguage(languageTags: readonly string[]): UiLanguage {
  const matches = languageTags.flatMap((tag) =>
    UI_LANGUAGES.filter((language) => language === parseLanguageTag(tag).languageCode),
  );
  return matches[0] ?? 'en';
}

function applyUiLanguage(): void {
  const language =
    useSettings.getState().uiLanguage ?? matchUiLanguage(getAdapter('localization').getLanguageTags());
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Applies the interface language now, and again when the setting or the device language changes. */
export function synchronizeUiLanguage(): void {
  applyUiLanguage();
  useSettings.subscribe(applyUiLanguage);
  // Android changes the device language without restarting the app.
  getAdapter('lifecycle').addListener(applyUiLanguage);
}
