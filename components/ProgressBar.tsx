import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Omit when the enclosing control already announces the value. */
  accessibilityLabel?: string;
  /** Draws in white, for use on a gradient. */
  isInverse?: boolean;
  className?: string;
}

export function ProgressBar({ value, accessibilityLabel, isInverse, className = '' }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(value * 100)}
      className={`h-[3px] overflow-hidden rounded-full ${isInverse ? 'bg-white/30' : 'bg-divider'} ${className}`}
    >
      <View
        className={`h-full rounded-full ${isInverse ? 'bg-white' : 'bg-primary'}`}
        style={{ width: `${value * 100}%` }}
      />
    </View>
  );
}
