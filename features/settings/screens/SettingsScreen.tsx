import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { listContributions } from '@/services/features';

export function SettingsScreen() {
  const { t } = useTranslation();
  const groups = listContributions('settingsGroups');
  return (
    <Screen>
      <HeaderCard title={t('settings.tab')} />
      <ScrollView contentContainerClassName="w-full max-w-2xl gap-2.5 self-center p-2.5">
        {groups.map(({ Group }, index) => (
          <Group key={index} />
        ))}
      </ScrollView>
    </Screen>
  );
}
