import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPageCount, getPageIndex, getPagePosition, type BookManifest } from '@/books/manifest';
import type { TextPosition } from '@/books/text/types';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { shadows } from '@/constants/tokens';
import { goToPosition } from '@/services/reading/surface';

import { describePosition, usePositionLabels } from '../hooks/usePositionLabels';
import { openPanel } from '../services/panels';

interface PositionProps {
  manifest: BookManifest;
  position: TextPosition;
}

interface ScrubberProps extends PositionProps {
  /** Receives the position under the thumb during a drag, and null after it. */
  onPreview(position: TextPosition | null): void;
}

export function ScrubberPreview({ manifest, position }: PositionProps) {
  const { t } = useTranslation();
  const { chapter, pageWithPrintedLabel } = describePosition(t, manifest, position);
  return (
    <View
      testID="scrubber-preview"
      className="mb-1 w-72 max-w-full gap-0.5 self-center rounded-row border border-divider bg-surface px-4 py-2.5"
      style={{ boxShadow: shadows.menu }}
    >
      {chapter !== '' && (
        <Text variant="item-title" numberOfLines={2} className="text-center">
          {chapter}
        </Text>
      )}
      <Text variant="label" color="tertiary" className="text-center">
        {pageWithPrintedLabel}
      </Text>
    </View>
  );
}

export function Scrubber({ manifest, position, onPreview }: ScrubberProps) {
  const { t } = useTranslation();
  const labels = usePositionLabels();
  const isDragging = useRef(false);
  const currentPageIndex = getPageIndex(manifest, position);
  const lastPageIndex = getPageCount(manifest) - 1;

  function startDrag(): void {
    isDragging.current = true;
  }

  function commitPage(pageIndex: number): void {
    isDragging.current = false;
    onPreview(null);
    if (pageIndex !== currentPageIndex) void goToPosition(getPagePosition(manifest, pageIndex));
  }

  /** A screen reader or a keyboard changes the value without a drag, and so without a commit event. */
  function changePage(pageIndex: number): void {
    if (isDragging.current) onPreview(getPagePosition(manifest, pageIndex));
    else commitPage(pageIndex);
  }

  if (!labels) return null;
  return (
    <View className="flex-row items-center gap-2 pl-3 pr-4 pt-1">
      <Touchable
        aria-label={`${t('readerControls.goToPage')}, ${labels.page}`}
        onPress={() => openPanel({ type: 'goToPage' })}
        className="min-h-11 justify-center"
      >
        <View className="rounded-full bg-surface-variant px-3 py-1.5">
          <Text variant="label" color="secondary" maxFontSizeMultiplier={1.4}>
            {labels.page}
          </Text>
        </View>
      </Touchable>
      <View className="flex-1 flex-row">
        {lastPageIndex > 0 && (
          <Slider
            label={t('readerControls.scrubber')}
            range={{ minimum: 0, maximum: lastPageIndex, step: 1 }}
            value={currentPageIndex}
            valueLabel={labels.page}
            isInverted={manifest.direction === 'rtl'}
            onDragStart={startDrag}
            onChange={changePage}
            onCommit={commitPage}
          />
        )}
      </View>
      <Text variant="caption" color="tertiary" maxFontSizeMultiplier={1.4} className="min-w-8 text-right">
        {labels.percent}
      </Text>
    </View>
  );
}
