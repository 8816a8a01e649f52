import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useReaderSession } from '@/services/reading/session';

import { getBookPace, useBookLength, usePaces } from '../services/paceTracker';
import { estimateSecondsLeft } from '../services/readingPace';

/** Returns the time left in the chapter, rounded up to whole minutes, or null when it is unknown. */
export function useTimeLeftLabel(): string | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const session = useReaderSession((state) => state.session);
  const length = useBookLength((state) => state.length);
  const paces = usePaces();
  if (!session?.report || session.report.isAtEnd || !length) return null;
  const seconds = estimateSecondsLeft(length, session.report.position, getBookPace(paces, session.book));
  const minutes = Math.max(Math.ceil(seconds / 60), 1);
  return t('readerControls.timeLeft', { duration: formatDuration(minutes * 60) });
}
