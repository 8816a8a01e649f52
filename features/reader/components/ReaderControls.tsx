import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useHasOpenOverlay } from '@/components/Overlay';
import { useTheme } from '@/components/theme';
import { useReaderSession } from '@/services/reading/session';
import { logError } from '@/utils/logging';

import { useScreenPrefs } from '../hooks/useScreenPrefs';
import { useVolumeKeyPaging } from '../hooks/useVolumeKeyPaging';
import { readerPage } from '../services/webSurface';
import { useReaderState } from '../store';
import { ReaderPanelHost } from './ReaderPanelHost';
import { TopBar } from './TopBar';

export function ReaderControls() {
  const { isDark } = useTheme();
  const status = useReaderSession(({ session }) => session?.status);
  const hasPainted = useReaderSession(({ session }) => session?.hasPainted);
  const areBarsVisible = useReaderState((state) => state.areBarsVisible);
  const hasOpenOverlay = useHasOpenOverlay();
  useScreenPrefs();
  useVolumeKeyPaging(status === 'ready' && !hasOpenOverlay);

  useEffect(() => {
    if (hasPainted && !hasOpenOverlay)
      readerPage.focusPage().catch((error: unknown) => logError('focusPage', error));
  }, [hasPainted, hasOpenOverlay, areBarsVisible]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {status === 'ready' && areBarsVisible && <TopBar />}
      <ReaderPanelHost />
    </>
  );
}
