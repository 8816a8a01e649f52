import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getAdapter } from '@/services/device';
import { showErrorToast } from '@/services/toasts';

import { parseShareCode, type ShareCode } from '../services/shareCode';
import { CodeLayout } from './CodeLayout';
import { PasteCodeSheet } from './PasteCodeSheet';

/** Returns undefined until the user has answered. A return from the system's settings updates the value. */
function useCameraPermission(): boolean | undefined {
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    const scanner = getAdapter('qrScanner');
    scanner.requestPermission().then(setIsGranted, showErrorToast);
    return getAdapter('lifecycle').addListener((isForeground) => {
      if (isForeground) scanner.hasPermission().then(setIsGranted, showErrorToast);
    });
  }, []);
  return isGranted;
}

export function ScanPanel({ isActive, onCode }: { isActive: boolean; onCode(code: ShareCode): void }) {
  const { t } = useTranslation();
  const { Viewfinder, openSystemSettings } = getAdapter('qrScanner');
  const isGranted = useCameraPermission();
  const isDenied = isGranted === false;
  const [isPasting, setIsPasting] = useState(false);
  const [hasInvalidScan, setHasInvalidScan] = useState(false);

  function handleScan(text: string): void {
    const code = parseShareCode(text);
    setHasInvalidScan(code === null);
    if (code) onCode(code);
  }

  const figure = (
    <View className="h-[264px] w-[264px] items-center justify-center overflow-hidden rounded-sheet border-4 border-primary bg-primary-container">
      {isGranted && isActive && !isPasting ? (
        <Viewfinder onScan={handleScan} />
      ) : (
        <Icon name={isDenied ? 'videocam-off-outline' : 'scan-outline'} size={72} color="primary" />
      )}
    </View>
  );

  return (
    <>
      <CodeLayout figure={figure}>
        <Text role="heading" variant="sheet-title" className="text-center">
          {t(isDenied ? 'nearby.cameraDeniedTitle' : 'nearby.scanTitle')}
        </Text>
        <Text variant="label" color="secondary" className="text-center">
          {t(isDenied ? 'nearby.cameraDeniedMessage' : 'nearby.scanHint')}
        </Text>
        {hasInvalidScan && <Banner message={t('nearby.invalidCode')} />}
        {isDenied && (
          <Button
            label={t('nearby.openSettings')}
            onPress={() => openSystemSettings().catch(showErrorToast)}
          />
        )}
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('nearby.pasteCode')}
          onPress={() => setIsPasting(true)}
        />
      </CodeLayout>
      {isPasting && <PasteCodeSheet onCode={onCode} onClose={() => setIsPasting(false)} />}
    </>
  );
}
