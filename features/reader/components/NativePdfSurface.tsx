import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layerStyles } from '@/components/layerStyles';
import { useTheme } from '@/components/theme';
import { getAdapter } from '@/services/device';
import { useReadingPrefs } from '@/services/reading/readingPrefs';
import { getSession, useReaderSession } from '@/services/reading/session';
import { turnPage } from '@/services/reading/surface';

import { pauseAutoScroll } from '../services/autoScroll';
import { followLink } from '../services/links';
import { nativePdfRef, reportNativePage } from '../services/nativeSurface';
import { reportNativeFailure, reportNativeLoad } from '../services/surfaceController';
import { toggleBars, useReaderState } from '../store';

function NativePdf({ zoom }: { zoom: number }) {
  const [NativePdfView] = useState(() => getAdapter('NativePdfView'));
  const [initialSession] = useState(getSession);
  const [isLoaded, setIsLoaded] = useState(false);
  const layout = useReadingPrefs((prefs) => prefs.layout);
  const { background } = useTheme().colors;
  const { width } = useWindowDimensions();
  if (!NativePdfView || !initialSession?.position) return null;
  const initialPageIndex = initialSession.position.sectionIndex;
  // When this view takes over from pdf.js, the page below it stays visible while it loads.
  const isHidden = initialSession.status === 'ready' && !isLoaded;

  function handleLoad(): void {
    const pageIndex = getSession()?.position?.sectionIndex ?? initialPageIndex;
    if (pageIndex !== initialPageIndex) nativePdfRef.current?.goToPage(pageIndex);
    setIsLoaded(true);
    reportNativePage(pageIndex, 'restore');
    reportNativeLoad();
  }

  function handlePageChange(pageIndex: number): void {
    // A view that is loading can report its first page before it moves to the initial one.
    if (isLoaded) reportNativePage(pageIndex, 'turn');
  }

  function handleTap(x: number): void {
    if (x < width / 3) void turnPage(-1);
    else if (x > (width * 2) / 3) void turnPage(1);
    else toggleBars();
  }

  return (
    <View
      collapsable={false}
      onTouchStart={pauseAutoScroll}
      className="absolute inset-0 bg-background"
      style={isHidden && layerStyles.hidden}
    >
      <NativePdfView
        ref={nativePdfRef}
        uri={getAdapter('files').getUri(initialSession.book.filePath)}
        initialPageIndex={initialPageIndex}
        layout={layout}
        scale={zoom / 100}
        backgroundColor={background}
        onLoad={handleLoad}
        onPageChange={handlePageChange}
        onTap={handleTap}
        onLinkPress={(url) => void followLink({ type: 'external', url })}
        onError={reportNativeFailure}
      />
    </View>
  );
}

/** The props of the native view are fixed at mount, so a zoom change remounts it at the current page. */
export function NativePdfSurface() {
  const isNative = useReaderState(({ renderer }) => renderer === 'native');
  const sessionId = useReaderSession(({ session }) => isNative && session?.id);
  const zoom = useReadingPrefs((prefs) => prefs.zoom);
  return isNative ? <NativePdf key={`${sessionId} ${zoom}`} zoom={zoom} /> : null;
}
