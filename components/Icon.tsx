import Ionicons from '@expo/vector-icons/Ionicons';

import { fixedColors } from '@/constants/tokens';
import type { IconName } from '@/services/features';

import type { ContentColor } from './Text';
import { useTheme } from './theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Hidden from screen readers: the control that contains the icon carries the label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color === 'white' ? fixedColors.white : colors[color]}
    />
  );
}
