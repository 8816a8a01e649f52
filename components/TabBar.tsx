import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { actionGradient } from '@/constants/tokens';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { TabDefinition } from '@/services/features';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ActiveIndicator() {
  const scale = useSharedValue(0.88);
  useEffect(() => scale.set(withSpring(1)), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <View className="flex-1 overflow-hidden rounded-full">
        <GradientFill colors={actionGradient} direction="horizontal" />
      </View>
    </Animated.View>
  );
}

interface TabBarProps {
  tabs: readonly TabDefinition[];
  activeIndex: number;
  onSelect(name: TabDefinition['name']): void;
}

export function TabBar({ tabs, activeIndex, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const layoutClass = useIsCompactHeight() ? 'flex-row justify-center gap-2 py-1.5' : 'gap-1 py-2';
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-tab-bar"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {tabs.map(({ name, labelKey, icon, activeIcon }, index) => {
        const isActive = index === activeIndex;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            className={`flex-1 items-center ${layoutClass}`}
          >
            <View className="h-8 w-[60px] items-center justify-center">
              {isActive && <ActiveIndicator />}
              <Icon name={isActive ? activeIcon : icon} color={isActive ? 'white' : 'tertiary'} />
            </View>
            <Text
              variant="tab"
              color={isActive ? 'primary' : 'tertiary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
