import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/Sheet';
import { showErrorToast } from '@/services/toasts';

import { switchVoice } from '../services/player';
import { getLanguageCode, type Voice } from '../services/voices';
import { usePlayer, type Playback } from '../store';
import { VoiceList } from './VoiceList';

export function VoiceSheet({ playback, onClose }: { playback: Playback; onClose(): void }) {
  const { t } = useTranslation();
  const [languageCode, setLanguageCode] = useState(getLanguageCode(playback.language));
  const voiceId = usePlayer((state) => state.voice?.id);

  function selectVoice(voice: Voice): void {
    if (!voiceId) onClose();
    switchVoice(voice).catch(showErrorToast);
  }

  return (
    <Sheet title={t('listen.voice')} height="full" onClose={onClose}>
      <VoiceList
        languageCode={languageCode}
        onLanguageChange={setLanguageCode}
        selectedVoiceId={voiceId}
        onSelect={selectVoice}
        notice={!voiceId && <Banner variant="info" message={t('listen.voices.chooseFirst')} />}
      />
    </Sheet>
  );
}
