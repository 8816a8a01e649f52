import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { layerStyles } from '@/components/layerStyles';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { durationsMs, fixedColors, shadows } from '@/constants/tokens';
import { clearSelection } from '@/features/reader';
import { useBackHandler } from '@/hooks/useBackHandler';
import { listContributions } from '@/services/features';
import { useSelection, type ReaderSelection, type SelectedPassage } from '@/services/reading/selection';
import { showErrorToast } from '@/services/toasts';

import { deleteWithUndo } from '../services/annotations';
import { findHighlight, highlightPassage } from '../services/highlights';
import { getToolbarGrid, getToolbarPosition } from '../services/toolbarLayout';
import { useAnnotationEntries } from '../store';
import { ColorSwatches } from './ColorSwatches';

const MAX_FONT_SCALE = 1.3;

function runAction(action: () => void | Promise<void>): void {
  clearSelection();
  Promise.resolve().then(action).catch(showErrorToast);
}

function HighlightControls({ passage }: { passage: SelectedPassage }) {
  const { t } = useTranslation();
  const highlight = findHighlight(useAnnotationEntries(), passage.range);
  return (
    <View className="border-b border-white/10">
      {highlight?.annotation.noteText ? (
        <Text
          variant="label"
          color="white"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="px-3 pt-3"
        >
          {highlight.annotation.noteText}
        </Text>
      ) : null}
      <View className="flex-row">
        <ColorSwatches
          label={t('annotations.highlightColor')}
          selectedColors={highlight ? [highlight.annotation.colour] : []}
          onPress={(color) => runAction(() => highlightPassage(passage, color))}
        />
        {highlight && (
          <Touchable
            aria-label={t('annotations.remove')}
            onPress={() => runAction(() => deleteWithUndo(highlight))}
            className="h-11 w-11 items-center justify-center rounded-input active:bg-white/10"
          >
            <Icon name="trash-outline" size={20} color="white" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

function ToolbarPanel({ selection, page }: { selection: ReaderSelection; page: LayoutRectangle }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const progress = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 8 }],
  }));
  useBackHandler(clearSelection);
  useEffect(() => {
    if (height > 0) progress.set(withTiming(1, { duration: durationsMs.popoverEnter }));
  }, [height, progress]);

  const { passage, bounds } = selection;
  const actions = listContributions('selectionActions').filter(
    (action) => action.isAvailable?.(passage) ?? true,
  );
  const { width, columnCount } = getToolbarGrid(
    actions.length,
    page.width,
    Math.min(fontScale, MAX_FONT_SCALE),
  );
  // The toolbar is measured off screen, where it cannot receive the tap that opened it.
  const position = height > 0 ? getToolbarPosition(bounds, { width, height }, page) : { left: -width };

  return (
    <Animated.View style={[{ position: 'absolute', width, ...position }, transitionStyle]}>
      <View
        role="toolbar"
        aria-label={t('annotations.selection')}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        className="rounded-input border border-white/20 px-1"
        style={{ backgroundColor: fixedColors.inverseSurface, boxShadow: shadows.floating }}
      >
        <HighlightControls passage={passage} />
        <View className="flex-row flex-wrap py-1">
          {actions.map(({ labelKey, icon, onPress }) => (
            <Touchable
              key={labelKey}
              onPress={() => runAction(() => onPress(passage))}
              className="min-h-12 items-center gap-1 rounded-input py-1.5 active:bg-white/10"
              style={{ width: `${Math.floor(100 / columnCount)}%` }}
            >
              <Icon name={icon} size={20} color="white" />
              <Text
                variant="tab"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-center"
                style={{ color: fixedColors.inverseSecondary }}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Animated.View>
  );
}

export function SelectionToolbar() {
  const selection = useSelection((state) => state.selection);
  const [page, setPage] = useState<LayoutRectangle | null>(null);
  return (
    <View
      className="absolute inset-0 z-10"
      style={layerStyles.boxNone}
      onLayout={({ nativeEvent }) => setPage(nativeEvent.layout)}
    >
      {selection && page && <ToolbarPanel selection={selection} page={page} />}
    </View>
  );
}
