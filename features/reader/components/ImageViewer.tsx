import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Overlay, useOverlayProgress } from '@/components/Overlay';
import { createTheme, ThemedView } from '@/components/theme';
import { durationsMs, fixedColors } from '@/constants/tokens';
import { showErrorToast } from '@/services/toasts';

import { useZoomGestures } from '../hooks/useZoomGestures';

const ZOOM_STEP = 2;
const EDGE_MARGIN = 10;
const VIEWER_THEME = createTheme('amoled');

interface ImageViewerProps {
  uri: string;
  /** The alternative text of the image. May be empty. */
  description: string;
  onClose(): void;
}

function ViewerPanel({ uri, description, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const { top, right } = useSafeAreaInsets();
  const viewport = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const width = Math.min(viewport.width, viewport.height * (aspectRatio ?? 1));
  const imageSize = { width, height: width / (aspectRatio ?? 1) };
  const { gesture, zoomStyle, zoomCenter } = useZoomGestures(viewport, imageSize);
  const progress = useOverlayProgress();
  const transitionStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, transitionStyle]}>
      <StatusBar style="light" />
      <ThemedView
        theme={VIEWER_THEME}
        role="dialog"
        aria-label={t('readerControls.picture')}
        className="flex-1 bg-background"
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
            <Animated.View testID="enlarged-image" style={[imageSize, zoomStyle]}>
              <Image
                accessible
                accessibilityLabel={description || t('readerControls.picture')}
                source={uri}
                contentFit="contain"
                allowDownscaling={false}
                draggable={false}
                onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
                onError={({ error }) => {
                  onClose();
                  showErrorToast(new Error(error));
                }}
                // Line art is often black on a transparent background.
                style={{ flex: 1, backgroundColor: aspectRatio === null ? undefined : fixedColors.white }}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          className="absolute flex-row rounded-full border border-divider bg-surface"
          style={{ top: top + EDGE_MARGIN, right: right + EDGE_MARGIN }}
        >
          <IconButton
            icon="remove"
            label={t('readerControls.zoomOut')}
            onPress={() => zoomCenter(1 / ZOOM_STEP)}
          />
          <IconButton icon="add" label={t('readerControls.zoomIn')} onPress={() => zoomCenter(ZOOM_STEP)} />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </ThemedView>
    </Animated.View>
  );
}

export function ImageViewer(props: ImageViewerProps) {
  return (
    <Overlay onClose={props.onClose} hasScrim={false} enterDurationMs={durationsMs.popoverEnter}>
      <ViewerPanel {...props} />
    </Overlay>
  );
}
