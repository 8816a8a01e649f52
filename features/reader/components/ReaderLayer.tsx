import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layerStyles } from '@/components/layerStyles';
import { PageWebView } from '@/components/PageWebView';
import { ThemedView } from '@/components/theme';
import { useIsReaderFocused } from '@/services/reading/readerFocus';
import { useReaderSession } from '@/services/reading/session';

import { usePublishDisplaySettings } from '../hooks/usePublishDisplaySettings';
import { useReadingTheme } from '../hooks/useReadingTheme';
import { readerConnection } from '../services/webSurface';
import { useReaderState } from '../store';
import { BottomBar } from './BottomBar';
import { ContributedViews } from './Contributions';
import { NativePdfSurface } from './NativePdfSurface';
import { PositionLine } from './PositionLine';
import { ReaderControls } from './ReaderControls';
import { ReaderFailure, ReaderLoading } from './ReaderStatus';

const MIN_TOP_MARGIN = 16;

export function ReaderLayer() {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsReaderFocused();
  const areBarsVisible = useReaderState((state) => state.areBarsVisible);
  // The render that reveals the first page does not also mount the controls.
  const showsControls = useDeferredValue(isFocused) && isFocused;
  // Undefined while the layer is hidden, so that starting a session does not render it.
  const status = useReaderSession(({ session }) => (isFocused ? session?.status : undefined));
  const isBookDisplayed = status === 'ready';
  const showsContributions = useReaderSession(({ session }) => session?.hasPainted) && isBookDisplayed;
  const { interfaceTheme } = useReadingTheme();
  usePublishDisplaySettings();

  return (
    <ThemedView
      testID="reader"
      theme={interfaceTheme}
      aria-hidden={!isFocused}
      aria-busy={status === 'loading'}
      collapsable={false}
      className="absolute inset-0 bg-background"
      style={!isFocused && layerStyles.hidden}
    >
      <View collapsable={false} className="flex-1">
        <View
          className="flex-1"
          style={{ marginTop: Math.max(top, MIN_TOP_MARGIN), marginRight: right, marginLeft: left }}
        >
          <View collapsable={false} className="flex-1">
            <PageWebView connection={readerConnection} accessibilityLabel={t('reader.page')} />
            <NativePdfSurface />
            {showsContributions && <ContributedViews extensionPoint="readerOverlays" />}
          </View>
          <PositionLine />
        </View>
        {isBookDisplayed && areBarsVisible && <BottomBar />}
      </View>
      <View
        className={areBarsVisible ? 'bg-surface' : 'bg-background'}
        style={{ paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {showsContributions && <ContributedViews extensionPoint="readerDockedBars" />}
      </View>
      {status === 'loading' && <ReaderLoading />}
      {status === 'failed' && <ReaderFailure />}
      {showsControls && <ReaderControls />}
    </ThemedView>
  );
}
