import { useTranslation } from 'react-i18next';

import { getProgress } from '@/books/manifest';
import { useFormatters } from '@/hooks/useFormatters';
import { useReaderSession } from '@/services/reading/session';
import { useSettings } from '@/services/settings';

import { getChapterLabel, usePlayer, type Playback } from '../store';

/** Returns the playback only when its book is the one that is open in the reader. */
export function useOpenBookPlayback(): Playback | null {
  const openBookId = useReaderSession(({ session }) => session?.book.id);
  return usePlayer(({ playback }) => (playback?.book.id === openBookId ? playback : null));
}

export function usePlaybackProgress(playback: Playback) {
  const { formatPercent } = useFormatters();
  const progress = getProgress(playback.manifest, playback.utterance.range.start);
  return { progress, percentLabel: formatPercent(progress), chapterLabel: getChapterLabel(playback) };
}

export function useSpeedLabel(): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return t('listen.speedValue', { value: formatNumber(useSettings((settings) => settings.speechSpeed)) });
}
