import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '@/components/ToolbarButton';
import { hideBars } from '@/features/reader';
import { getSession } from '@/services/reading/session';
import { showErrorToast } from '@/services/toasts';

import { setPlaying, startReading } from '../services/player';
import { usePlayer } from '../store';

/** Resumes the current sentence if it is on the displayed page, and otherwise starts at that page. */
export function listenToDisplayedPage(): void {
  const session = getSession();
  if (!session?.position) return;
  hideBars();
  const { playback, isFollowing } = usePlayer.getState();
  if (playback?.book.id === session.book.id && isFollowing) setPlaying(true);
  else startReading(session.book, session.position).catch(showErrorToast);
}

export function ListenButton() {
  const { t } = useTranslation();
  return <ToolbarButton icon="headset-outline" label={t('listen.listen')} onPress={listenToDisplayedPage} />;
}
