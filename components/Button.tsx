import { View } from 'react-native';

import { actionGradient, shadows } from '@/constants/tokens';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text, type ContentColor } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fillClass: '', color: 'white' },
  secondary: { fillClass: 'bg-primary-container', color: 'primary' },
  text: { fillClass: '', color: 'primary' },
  destructive: { fillClass: 'bg-error', color: 'on-primary' },
  'destructive-outline': { fillClass: 'border border-error', color: 'error' },
} satisfies Record<string, { fillClass: string; color: ContentColor }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  className = '',
  ...touchableProps
}: ButtonProps) {
  const { fillClass, color } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-4' : 'min-h-12 px-6';
  return (
    <Touchable
      {...touchableProps}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button py-2 ${sizeClass} ${fillClass} ${className}`}
      style={variant === 'primary' ? { boxShadow: shadows.button } : undefined}
    >
      {variant === 'primary' && (
        <View className="absolute inset-0 overflow-hidden rounded-button">
          <GradientFill colors={actionGradient} direction="horizontal" />
        </View>
      )}
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text variant={isCompact ? 'item-title' : 'button'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
