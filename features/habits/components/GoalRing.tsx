import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { fixedColors } from '@/constants/tokens';

interface GoalRingProps {
  /** The ring is full from 1 on. */
  fraction: number;
  size: number;
  strokeWidth: number;
  children?: ReactNode;
}

/** Drawn in white, for use on a tile whose label announces the value. */
export function GoalRing({ fraction, size, strokeWidth, children }: GoalRingProps) {
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    stroke: fixedColors.white,
    fill: 'none',
  };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size, padding: strokeWidth }}>
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={0.22} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              strokeDashoffset={circumference * Math.max(1 - fraction, 0)}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
