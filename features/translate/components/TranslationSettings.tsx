import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsValueRow } from '@/components/SettingsGroup';
import { navigation } from '@/services/navigation';

export function TranslationSettings() {
  const { t } = useTranslation();
  return (
    <SettingsGroup icon="language-outline" title={t('translate.settingsTitle')}>
      <SettingsValueRow title={t('translate.manage')} onPress={() => navigation.navigate('Translate')} />
    </SettingsGroup>
  );
}
