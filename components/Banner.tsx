import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  warning: { borderClass: 'border-warning', color: 'warning', defaultIcon: 'warning-outline' },
  error: { borderClass: 'border-error', color: 'error', defaultIcon: 'alert-circle-outline' },
  info: { borderClass: 'border-divider', color: 'primary', defaultIcon: 'information-circle-outline' },
} as const;

interface BannerProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline notice, shown beside the control that it concerns. */
export function Banner({ message, variant = 'warning', icon, action }: BannerProps) {
  const { borderClass, color, defaultIcon } = VARIANTS[variant];
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end rounded-input border bg-surface-variant ${borderClass}`}
    >
      <View className="shrink grow basis-52 flex-row items-center gap-2.5 p-3">
        <Icon name={icon ?? defaultIcon} size={20} color={color} />
        <Text
          role={variant === 'info' ? undefined : 'alert'}
          aria-live="polite"
          variant="label"
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {action && <Button isCompact variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}
