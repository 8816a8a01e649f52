import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { tileGradients } from '@/constants/tokens';

/** At a font scale of 1, the narrowest window in which a tile has room for its icon. */
const MIN_ICON_WINDOW_WIDTH = 350;

interface ValueTileProps {
  gradient: keyof typeof tileGradients;
  icon: IconName | ReactElement;
  label: string;
  value: string;
  onPress?(): void;
  /** For the narrow column of the Library. */
  isCompact?: boolean;
  className?: string;
}

export function ValueTile({
  gradient,
  icon,
  label,
  value,
  onPress,
  isCompact,
  className = 'grow',
}: ValueTileProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const iconElement =
    typeof icon === 'string' ? (
      <View className="h-8 w-8 items-center justify-center rounded-[10px] bg-white/95">
        <Ionicons aria-hidden name={icon} size={18} color={tileGradients[gradient][0]} />
      </View>
    ) : (
      icon
    );
  return (
    <Tile
      gradient={gradient}
      accessibilityLabel={t('habits.labeledValue', { label, value })}
      onPress={onPress}
      className={`min-h-14 flex-row items-center ${isCompact ? 'gap-2 p-2' : 'gap-2.5 p-2.5'} ${className}`}
    >
      {width / fontScale >= MIN_ICON_WINDOW_WIDTH && iconElement}
      <View className="flex-1">
        <Text variant={isCompact ? 'tile' : 'screen-title'} color="white">
          {value}
        </Text>
        <Text variant={isCompact ? 'tab' : 'caption'} color="white">
          {label}
        </Text>
      </View>
    </Tile>
  );
}
