import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/components/theme';
import { getAdapter } from '@/services/device';
import { useReadingPrefs } from '@/services/reading/readingPrefs';
import { getSession, useReaderSession } from '@/services/reading/session';
import { turnPage } from '@/services/reading/surface';

import { followLink } from '../services/links';
import { nativePdfRef, reportNativePage } from '../services/nativeSurface';
import { reportNativeFailure } from '../services/surfaceController';
import { toggleBars, useReaderState } from '../store';

function NativePdf({ zoom, backgroundColor }: { zoom: number; backgroundColor: string }) {
  const [NativePdfView] = useState(() => getAdapter('NativePdfView'));
  const [session] = useState(getSession);
  const { width } = useWindowDimensions();
  if (!NativePdfView || !session?.position) return null;
  const initialPageIndex = session.position.sectionIndex;

  function handleTap(x: number): void {
    if (x < width / 3) void turnPage(-1);
    else if (x > (width * 2) / 3) void turnPage(1);
    else toggleBars();
  }

  return (
    <View className="absolute inset-0 bg-background">
      <NativePdfView
        ref={nativePdfRef}
        uri={getAdapter('files').getUri(session.book.filePath)}
        initialPageIndex={initialPageIndex}
        layout="paged"
        scale={zoom / 100}
        backgroundColor={backgroundColor}
        onLoad={() => reportNativePage(getSession()?.position?.sectionIndex ?? initialPageIndex, 'restore')}
        onPageChange={(pageIndex) => reportNativePage(pageIndex, 'turn')}
        onTap={handleTap}
        onLinkPress={(url) => void followLink({ type: 'external', url })}
        onError={reportNativeFailure}
      />
    </View>
  );
}

/** The props of the native view are fixed at mount, so a settings change remounts it at the current page. */
export function NativePdfSurface() {
  const isNative = useReaderState(({ renderer }) => renderer === 'native');
  const sessionId = useReaderSession(({ session }) => session?.id);
  const zoom = useReadingPrefs((prefs) => prefs.zoom);
  const { background } = useTheme().colors;
  return isNative ? (
    <NativePdf key={`${sessionId} ${zoom} ${background}`} zoom={zoom} backgroundColor={background} />
  ) : null;
}
