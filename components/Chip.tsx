import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { getAdapter } from '@/services/device';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** At a larger scale a chip would not fit a sticky row. */
const MAX_FONT_SCALE = 2;

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  count?: number;
  /** Omit for a chip that performs an action instead of toggling. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, icon, count, isSelected, accessibilityLabel }: ChipProps) {
  const { formatNumber } = useFormatters();
  const color = isSelected ? 'on-primary' : 'secondary';

  function handlePress(): void {
    getAdapter('haptics').playEffect('selection');
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className="min-h-11 max-w-full justify-center"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isSelected ? 'bg-primary' : 'bg-surface-variant'}`}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatNumber(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
