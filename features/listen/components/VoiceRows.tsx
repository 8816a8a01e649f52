import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { DownloadControl, DownloadFailureText } from '@/components/DownloadControl';
import { IconButton } from '@/components/IconButton';
import { CheckMark } from '@/components/OptionRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { showErrorToast } from '@/services/toasts';

import { playSample, stopSample, useSample } from '../services/samplePlayer';
import { VOICE_CATALOG, type CatalogVoice } from '../services/voiceCatalog';
import { deleteVoice } from '../services/voiceInstallation';
import type { NaturalVoice, Voice } from '../services/voices';

const ROW_CLASS = 'flex-row items-center rounded-row border';

function VoiceDescription({ voice, sizeLabel }: { voice: Voice | CatalogVoice; sizeLabel?: string }) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const license = VOICE_CATALOG.find(({ id }) => id === voice.id)?.license;
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="tile">{voice.name}</Text>
      <Text variant="caption" color="secondary">
        {formatLanguage(voice.language)}
      </Text>
      {sizeLabel && (
        <Text variant="caption" color="tertiary">
          {license ? `${sizeLabel} · ${t(`listen.voices.licenses.${license}`)}` : sizeLabel}
        </Text>
      )}
      <DownloadFailureText downloadId={voice.id} />
    </View>
  );
}

function DeleteVoiceButton({ voice }: { voice: NaturalVoice }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('listen.voices.delete', { name: voice.name });

  function confirmDeletion(): void {
    setIsConfirming(false);
    stopSample();
    deleteVoice(voice).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={label}
          message={t('listen.voices.deleteMessage', { size: formatBytes(voice.sizeBytes) })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function VoiceRow({
  voice,
  isSelected,
  onPress,
}: {
  voice: Voice;
  isSelected: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isSamplePlaying = useSample(({ sample }) => sample?.voiceId === voice.id);
  return (
    <View
      className={`${ROW_CLASS} pr-1 ${isSelected ? 'border-primary bg-primary-container' : 'border-divider bg-surface'}`}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 p-3"
      >
        <CheckMark isChecked={isSelected} />
        <VoiceDescription
          voice={voice}
          sizeLabel={voice.kind === 'natural' ? formatBytes(voice.sizeBytes) : undefined}
        />
      </Touchable>
      <IconButton
        icon={isSamplePlaying ? 'stop-circle' : 'volume-medium-outline'}
        color="primary"
        label={t(isSamplePlaying ? 'listen.voices.stopSample' : 'listen.voices.playSample', {
          name: voice.name,
        })}
        onPress={isSamplePlaying ? stopSample : () => playSample(voice).catch(showErrorToast)}
      />
      {voice.kind === 'natural' && <DeleteVoiceButton voice={voice} />}
    </View>
  );
}

export function CatalogVoiceRow({ voice, onDownload }: { voice: CatalogVoice; onDownload(): void }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <View className={`${ROW_CLASS} gap-3 border-divider bg-surface p-3`}>
      <VoiceDescription
        voice={voice}
        sizeLabel={t('listen.voices.approximateSize', { size: formatBytes(voice.sizeBytes) })}
      />
      <DownloadControl isCompact downloadId={voice.id} name={voice.name} onDownload={onDownload} />
    </View>
  );
}
