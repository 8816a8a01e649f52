import { useEffect } from 'react';

import { getAdapter } from '@/services/device';
import { useReadingPrefs } from '@/services/reading/readingPrefs';
import { useReaderSession } from '@/services/reading/session';
import { turnPage } from '@/services/reading/surface';
import { logError } from '@/utils/logging';
import type { AutoScroll } from '@/webview/reader/protocol';

import { pauseAutoScroll, stopAutoScroll } from '../services/autoScroll';
import { getPageDurationMs, getPixelsPerSecond } from '../services/autoScrollPace';
import { readerPage } from '../services/webSurface';

function sendAutoScroll(autoScroll: AutoScroll): void {
  readerPage.setAutoScroll(autoScroll).catch((error: unknown) => logError('setAutoScroll', error));
}

/** While `isRunning`, scrolls the vertical layout or turns the pages of the paged layout. */
export function useAutoScrollDriver(isRunning: boolean): void {
  const prefs = useReadingPrefs();
  const { layout, autoScrollSpeed } = prefs;
  const isPdf = useReaderSession(({ session }) => session?.book.format === 'pdf');
  const pixelsPerSecond = layout === 'vertical' ? getPixelsPerSecond(prefs, isPdf) : 0;
  const report = useReaderSession(({ session }) => session?.report);

  useEffect(() => {
    if (!isRunning) return;
    const releaseLock = getAdapter('wakeLock').acquireLock('autoScroll');
    const removeListener = getAdapter('lifecycle').addListener((isForeground) => {
      if (!isForeground) pauseAutoScroll();
    });
    return () => {
      releaseLock();
      removeListener();
    };
  }, [isRunning]);

  useEffect(() => {
    if (!isRunning) return;
    sendAutoScroll({ pixelsPerSecond });
    return () => sendAutoScroll(null);
  }, [isRunning, pixelsPerSecond]);

  useEffect(() => {
    if (!isRunning || !report) return;
    if (report.isAtEnd) return stopAutoScroll();
    if (layout === 'vertical') return;
    const timeout = setTimeout(
      () => void turnPage(1),
      getPageDurationMs(autoScrollSpeed, report.visibleRange),
    );
    return () => clearTimeout(timeout);
  }, [isRunning, layout, autoScrollSpeed, report]);
}
