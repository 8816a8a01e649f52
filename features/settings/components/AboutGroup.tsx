import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsGroup, SettingsTextRow, SettingsValueRow } from '@/components/SettingsGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { LicensesSheet } from './LicensesSheet';

const PRIVACY_TOPICS = ['device', 'network', 'assistant'] as const;

function PrivacySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.about.privacy')} onClose={onClose}>
      {PRIVACY_TOPICS.map((topic) => (
        <View key={topic} className="gap-1">
          <Text role="heading" variant="button">
            {t(`settings.privacy.topics.${topic}.title`)}
          </Text>
          <Text color="secondary">{t(`settings.privacy.topics.${topic}.text`)}</Text>
        </View>
      ))}
    </Sheet>
  );
}

export function AboutGroup() {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'privacy' | 'licenses' | null>(null);
  const version = Constants.expoConfig?.version;
  const closeSheet = () => setOpenSheet(null);
  return (
    <SettingsGroup icon="information-circle-outline" title={t('settings.about.title')}>
      <SettingsValueRow title={t('settings.about.privacy')} onPress={() => setOpenSheet('privacy')} />
      <SettingsValueRow title={t('settings.about.licenses')} onPress={() => setOpenSheet('licenses')} />
      {version ? <SettingsTextRow title={t('settings.about.version')} value={version} /> : null}
      {openSheet === 'privacy' && <PrivacySheet onClose={closeSheet} />}
      {openSheet === 'licenses' && <LicensesSheet onClose={closeSheet} />}
    </SettingsGroup>
  );
}
