import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useLoadedVoices } from '../hooks/useLoadedVoices';
import { stopSample } from '../services/samplePlayer';
import { VOICE_CATALOG, type CatalogVoice } from '../services/voiceCatalog';
import { downloadVoice } from '../services/voiceInstallation';
import { filterByLanguage, findNaturalVoice, type Voice } from '../services/voices';
import { LanguageChips } from './LanguageChips';
import { CatalogVoiceRow, VoiceRow } from './VoiceRows';

interface VoiceListProps {
  languageCode: string;
  onLanguageChange(languageCode: string): void;
  selectedVoiceId: string | undefined;
  /** Also called with a voice that has just been downloaded. */
  onSelect(voice: Voice): void;
  notice?: ReactNode;
  footer?: ReactNode;
}

function SectionHeading({ title, emptyMessage }: { title: string; emptyMessage: string | false }) {
  return (
    <>
      <Text role="heading" variant="tile" className="pt-2">
        {title}
      </Text>
      {emptyMessage && (
        <Text variant="label" color="secondary">
          {emptyMessage}
        </Text>
      )}
    </>
  );
}

export function VoiceList({
  languageCode,
  onLanguageChange,
  selectedVoiceId,
  onSelect,
  notice,
  footer,
}: VoiceListProps) {
  const { t } = useTranslation();
  const language = useFormatters().formatLanguage(languageCode);
  const isOnline = useIsOnline();
  const voices = useLoadedVoices();
  const installedVoices = filterByLanguage(voices.naturalVoices, languageCode);
  const deviceVoices = filterByLanguage(voices.deviceVoices, languageCode);
  const downloadableVoices = filterByLanguage(VOICE_CATALOG, languageCode).filter(
    (voice) => !installedVoices.some(({ id }) => id === voice.id),
  );

  useEffect(() => stopSample, []);

  async function downloadAndSelect(catalogVoice: CatalogVoice): Promise<void> {
    await downloadVoice(catalogVoice);
    const voice = findNaturalVoice(catalogVoice.id);
    if (voice) onSelect(voice);
  }

  function renderVoice(voice: Voice) {
    return (
      <VoiceRow
        key={voice.id}
        voice={voice}
        isSelected={voice.id === selectedVoiceId}
        onPress={() => onSelect(voice)}
      />
    );
  }

  return (
    <>
      <LanguageChips value={languageCode} onChange={onLanguageChange} />
      <ScrollView contentContainerClassName="gap-2 px-4 pb-5 pt-1">
        {notice}
        {!isOnline && downloadableVoices.length > 0 && (
          <Banner icon="cloud-offline-outline" message={t('listen.voices.offline')} />
        )}
        <SectionHeading
          title={t('listen.voices.natural')}
          emptyMessage={
            installedVoices.length + downloadableVoices.length === 0 &&
            t('listen.voices.noNatural', { language })
          }
        />
        {installedVoices.map(renderVoice)}
        {downloadableVoices.map((voice) => (
          <CatalogVoiceRow key={voice.id} voice={voice} onDownload={() => downloadAndSelect(voice)} />
        ))}
        <SectionHeading
          title={t('listen.voices.device')}
          emptyMessage={
            deviceVoices.length === 0 &&
            (voices.deviceVoices ? t('listen.voices.noDevice', { language }) : t('listen.voices.loading'))
          }
        />
        {deviceVoices.map(renderVoice)}
        {footer}
      </ScrollView>
    </>
  );
}
