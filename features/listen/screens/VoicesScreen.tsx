import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { HeaderAction, HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getAdapter } from '@/services/device';
import { navigation } from '@/services/navigation';
import { useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';
import { sumBy } from '@/utils/arrays';

import { VoiceList } from '../components/VoiceList';
import { importVoice, MAX_VOICE_BYTES, type VoiceImportFailure } from '../services/voiceInstallation';
import { getLanguageCode, savePreferredVoice, selectVoice, useVoices } from '../services/voices';

export function VoicesScreen() {
  const { t, i18n } = useTranslation();
  const { formatBytes } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const [languageCode, setLanguageCode] = useState(getLanguageCode(i18n.language));
  const [importStatus, setImportStatus] = useState<VoiceImportFailure | 'running' | null>(null);
  const voices = useVoices();
  const installedVoices = voices.naturalVoices ?? [];
  const preferredVoiceId = useSettings((settings) => settings.preferredVoiceIds[languageCode]);

  async function pickVoiceFiles(): Promise<void> {
    const filePicker = getAdapter('filePicker');
    const pickedFiles = await filePicker.pickFiles({ multiple: true });
    if (pickedFiles.length === 0) return;
    setImportStatus('running');
    const result = await importVoice(pickedFiles);
    setImportStatus('failure' in result ? result.failure : null);
    if ('language' in result) setLanguageCode(getLanguageCode(result.language));
    await Promise.all(pickedFiles.map((file) => filePicker.releaseFile(file)));
  }

  return (
    <Screen>
      <HeaderCard
        title={t('listen.voices.title')}
        subtitle={
          installedVoices.length === 0
            ? t('listen.voices.noneInstalled')
            : t('listen.voices.usage', {
                voiceCount: installedVoices.length,
                size: formatBytes(sumBy(installedVoices, (voice) => voice.sizeBytes)),
              })
        }
        onBack={() => navigation.goBack()}
        actions={
          <HeaderAction
            icon="add"
            label={t('listen.voices.add')}
            onPress={() => pickVoiceFiles().catch(showErrorToast)}
          />
        }
      />
      <View className="w-full max-w-2xl flex-1 self-center pt-1" style={{ paddingBottom: bottom }}>
        <VoiceList
          languageCode={languageCode}
          onLanguageChange={setLanguageCode}
          selectedVoiceId={selectVoice(voices, languageCode, preferredVoiceId)?.id}
          onSelect={(voice) => savePreferredVoice(voice).catch(showErrorToast)}
          notice={
            importStatus && (
              <Banner
                variant={importStatus === 'running' ? 'info' : 'error'}
                message={t(`listen.voices.import.${importStatus}`, { size: formatBytes(MAX_VOICE_BYTES) })}
              />
            )
          }
          footer={
            <Text variant="caption" color="tertiary" className="pt-3">
              {t('listen.voices.addHint')}
            </Text>
          }
        />
      </View>
    </Screen>
  );
}
