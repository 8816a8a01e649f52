import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow, SettingsValueRow } from '@/components/SettingsGroup';
import { navigation } from '@/services/navigation';

import { SpeedSlider } from './SpeedSlider';

export function ListeningGroup() {
  const { t } = useTranslation();
  return (
    <SettingsGroup icon="headset-outline" title={t('listen.listening')}>
      <SettingsValueRow
        title={t('listen.voices.title')}
        description={t('listen.voices.description')}
        onPress={() => navigation.navigate('Voices')}
      />
      <SettingsRow>
        <SpeedSlider />
      </SettingsRow>
    </SettingsGroup>
  );
}
