import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';

import { GuideTile } from '../components/GuideTile';

export function DiscoverScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <HeaderCard title={t('discover.tab')} subtitle={t('discover.subtitle')} />
      <ScrollView contentContainerClassName="p-2.5">
        <GuideTile />
      </ScrollView>
    </Screen>
  );
}
