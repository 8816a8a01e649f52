import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';

import { setOpenSheet, usePlayer, type Playback } from '../store';
import { PlayerSheet } from './PlayerSheet';
import { SpeedSlider } from './SpeedSlider';
import { VoiceSheet } from './VoiceSheet';

function closeSheet(): void {
  setOpenSheet(null);
}

export function PlayerSheets({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const openSheet = usePlayer((state) => state.openSheet);
  if (openSheet === null) return null;
  if (openSheet === 'player') return <PlayerSheet playback={playback} onClose={closeSheet} />;
  if (openSheet === 'voices') return <VoiceSheet playback={playback} onClose={closeSheet} />;
  return (
    <Sheet title={t('listen.listening')} hasScrim={false} onClose={closeSheet}>
      <SpeedSlider />
    </Sheet>
  );
}
