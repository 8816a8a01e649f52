import NativeSlider from '@react-native-community/slider';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { getAdapter } from '@/services/device';
import { clampNumber } from '@/utils/numbers';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTheme } from './theme';

export interface SliderRange {
  minimum: number;
  maximum: number;
  step: number;
}

interface SliderProps {
  label: string;
  range: SliderRange;
  value: number;
  valueLabel: string;
  onChange(value: number): void;
}

interface TrackProps extends SliderProps {
  /** Puts the minimum at the right. */
  isInverted?: boolean;
  onDragStart?(): void;
  onCommit?(value: number): void;
}

export function Slider({
  label,
  range,
  value,
  valueLabel,
  onChange,
  isInverted,
  onDragStart,
  onCommit,
}: TrackProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueLabel}
      minimumValue={range.minimum}
      maximumValue={range.maximum}
      step={range.step}
      value={value}
      onValueChange={onChange}
      inverted={isInverted}
      onSlidingStart={onDragStart}
      onSlidingComplete={onCommit}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      // The library sizes its content to the last measured width, which would not shrink after a rotation.
      style={{ flex: 1, height: 44 }}
    />
  );
}

/** A labelled slider between decrement and increment buttons. */
export function StepperSlider({ label, range, value, valueLabel, onChange }: SliderProps) {
  const { t } = useTranslation();

  // The track is slow to render, so it follows the label instead of delaying the effect of a step.
  const trackValue = useDeferredValue(value);
  const trackValueLabel = useDeferredValue(valueLabel);

  const changeValue = useLatestCallback((requestedValue: number) => {
    const newValue = clampNumber(Number(requestedValue.toFixed(4)), range.minimum, range.maximum);
    if (newValue === value) return;
    getAdapter('haptics').playEffect('selection');
    onChange(newValue);
  });
  const changeBySteps = useLatestCallback((stepCount: number) => changeValue(value + stepCount * range.step));

  return (
    <View>
      <View className="flex-row justify-between">
        <Text variant="label" color="secondary">
          {label}
        </Text>
        <Text variant="label">{valueLabel}</Text>
      </View>
      <View className="-mx-2 flex-row items-center gap-1">
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value <= range.minimum}
          onPress={() => changeBySteps(-1)}
        />
        <Slider
          label={label}
          range={range}
          value={trackValue}
          valueLabel={trackValueLabel}
          onChange={changeValue}
        />
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={value >= range.maximum}
          onPress={() => changeBySteps(1)}
        />
      </View>
    </View>
  );
}
