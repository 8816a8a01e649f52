import { useTranslation } from 'react-i18next';

import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { navigation } from '@/services/navigation';

import { ReceiveSheet } from '../components/ReceiveSheet';
import { ScanPanel } from '../components/ScanPanel';
import { useReceiveSession } from '../hooks/useReceiveSession';

export function ReceiveScreen() {
  const { t } = useTranslation();
  const { state, connectToSender, acceptOffer, resetSession } = useReceiveSession();
  return (
    <Screen>
      <HeaderCard title={t('nearby.receive')} onBack={navigation.goBack} />
      <ScanPanel isActive={state.status === 'scanning'} onCode={connectToSender} />
      {state.status !== 'scanning' && (
        <ReceiveSheet state={state} onAccept={acceptOffer} onCancel={resetSession} />
      )}
    </Screen>
  );
}
