import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/OptionRow';
import { SettingsValueRow } from '@/components/SettingsGroup';
import { Sheet } from '@/components/Sheet';
import { UI_LANGUAGE_AUTONYMS, UI_LANGUAGES, type UiLanguage } from '@/constants/languages';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

export function UiLanguageRow() {
  const { t } = useTranslation();
  const uiLanguage = useSettings((settings) => settings.uiLanguage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLabel(language: UiLanguage | null): string {
    return language ? UI_LANGUAGE_AUTONYMS[language] : t('settings.deviceLanguage');
  }

  function selectLanguage(language: UiLanguage | null): void {
    setIsSheetOpen(false);
    saveSetting('uiLanguage', language).catch(showErrorToast);
  }

  return (
    <>
      <SettingsValueRow
        title={t('common.language')}
        value={getLabel(uiLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('common.language')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('common.language')}>
            {[null, ...UI_LANGUAGES].map((language) => (
              <OptionRow
                key={language}
                label={getLabel(language)}
                isSelected={language === uiLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
