import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useReaderSession } from '@/services/reading/session';

import { getBookPace, useBookLength, usePaces } from '../services/paceTracker';
import { estimateSecondsLeft } from '../services/readingPace';

/** Returns the time left in the chapter, rounded up to whole minutes, or null when it is unknown. */
export function useTimeLeftLabel(): string | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const length = useBookLength((state) => state.length);
  const paces = usePaces();
  const minutes = useReaderSession(({ session }) => {
    if (!session?.report || session.report.isAtEnd || length?.manifest !== session.manifest) return null;
    const seconds = estimateSecondsLeft(length, session.report.position, getBookPace(paces, session.book));
    return Math.max(Math.ceil(seconds / 60), 1);
  });
  if (minutes === null) return null;
  return t('readerControls.timeLeft', { duration: formatDuration(minutes * 60) });
}
