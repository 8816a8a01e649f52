import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tileGradients } from '@/constants/tokens';

import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

interface TileProps {
  gradient: keyof typeof tileGradients;
  accessibilityLabel: string;
  /** Omit for a tile that only displays a value. */
  onPress?(): void;
  className?: string;
  children: ReactNode;
}

export function Tile({ gradient, accessibilityLabel, onPress, className = '', children }: TileProps) {
  const containerProps = {
    'aria-label': accessibilityLabel,
    className: `overflow-hidden rounded-row ${className}`,
  };
  const content = (
    <>
      <GradientFill colors={tileGradients[gradient]} />
      <View className="absolute -bottom-8 -right-6 h-24 w-24 rounded-full bg-white/10" />
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible role="group">
      {content}
    </View>
  );
}

export function TileGroup({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row gap-[9px] rounded-group border-[1.5px] border-divider p-2.5">{children}</View>
  );
}
