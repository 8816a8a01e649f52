import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useReaderSession } from '@/services/reading/session';

import { usePositionLabels } from '../hooks/usePositionLabels';
import { useTimeLeftLabel } from '../hooks/useTimeLeftLabel';
import { toggleBars, useReaderState } from '../store';
import { PageTurnButton } from './PageTurnButton';
import { ReturnChip, useReturnPosition } from './ReturnChip';

function Caption(props: TextProps) {
  return <Text variant="caption" color="tertiary" numberOfLines={1} maxFontSizeMultiplier={1.3} {...props} />;
}

function PositionLabels({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const labels = usePositionLabels();
  const timeLeft = useTimeLeftLabel();
  if (!labels) return null;
  const { chapter, pageWithPrintedLabel, percent } = labels;
  return (
    <Touchable
      aria-label={t('reader.toggleBars')}
      accessibilityValue={{
        text: [chapter, timeLeft, pageWithPrintedLabel, percent].filter(Boolean).join(', '),
      }}
      onPress={toggleBars}
      className="h-11 flex-1 flex-row items-center justify-end gap-3 px-2.5"
    >
      {!isCompact && (
        <View className="flex-1 flex-row gap-1 overflow-hidden">
          {chapter !== '' && <Caption className="shrink">{chapter}</Caption>}
          {timeLeft && <Caption className="shrink-0">{chapter === '' ? timeLeft : `· ${timeLeft}`}</Caption>}
        </View>
      )}
      <Caption testID="reader-position" className="shrink">
        {isCompact ? pageWithPrintedLabel : `${pageWithPrintedLabel} · ${percent}`}
      </Caption>
    </Touchable>
  );
}

/** Has a fixed height, so that the page is not laid out again when its content changes. */
export function PositionLine() {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const areBarsVisible = useReaderState((state) => state.areBarsVisible);
  const hasPainted = useReaderSession(({ session }) => session?.hasPainted);
  const returnPosition = useReturnPosition();
  // The bottom bar covers this line and has its own chip.
  const showsReturnChip = returnPosition !== null && !areBarsVisible;
  return (
    <View className="h-11 flex-row justify-between px-3">
      {isScreenReaderEnabled && <PageTurnButton step={-1} />}
      {showsReturnChip && <ReturnChip position={returnPosition} />}
      {hasPainted && <PositionLabels isCompact={showsReturnChip} />}
      {isScreenReaderEnabled && <PageTurnButton step={1} />}
    </View>
  );
}
