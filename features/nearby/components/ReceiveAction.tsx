import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/HeaderCard';
import { navigation } from '@/services/navigation';

export function ReceiveAction() {
  const { t } = useTranslation();
  return (
    <HeaderAction
      icon="qr-code-outline"
      label={t('nearby.receive')}
      onPress={() => navigation.navigate('ReceiveBook')}
    />
  );
}
