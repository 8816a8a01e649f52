import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { headerGradients } from '@/constants/tokens';

import { GradientFill } from '../GradientFill';
import { HeaderRow, MAX_HEADER_FONT_SCALE, type HeaderProps } from '../HeaderCard';
import { layerStyles } from '../layerStyles';
import { SearchField } from '../SearchField';
import { useTheme } from '../theme';
import { useCollapsingHeader } from './CollapsingHeaderProvider';
import { expandHeader } from './scrollState';

interface SearchHeaderProps extends HeaderProps {
  searchLabel: string;
  searchInput: string;
  onSearchInputChange(text: string): void;
}

/** The tall header card. Its search row collapses on scroll, and moves beside the title in a short window. */
export function SearchHeader({
  searchLabel,
  searchInput,
  onSearchInputChange,
  actions,
  ...rowProps
}: SearchHeaderProps) {
  const { collapsibleHeight, scrollState } = useCollapsingHeader();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollState.get().collapsedHeight }],
  }));
  const isTall = collapsibleHeight > 0;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isTall ? 1 - scrollState.get().collapsedHeight / collapsibleHeight : 1,
  }));
  const searchField = (
    <SearchField
      isOnHeader
      label={searchLabel}
      value={searchInput}
      onChangeText={onSearchInputChange}
      onFocus={() => expandHeader(scrollState)}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    />
  );

  return (
    <View
      className="z-10 overflow-hidden"
      style={[layerStyles.boxNone, { marginBottom: -collapsibleHeight }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        <View className="flex-1 bg-background" />
      </Animated.View>
      <View className="mx-2.5 mt-2 overflow-hidden rounded-group px-5" style={layerStyles.boxNone}>
        <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
          <View className="flex-1 overflow-hidden rounded-group">
            <GradientFill colors={headerGradients[useTheme().name]} />
          </View>
        </Animated.View>
        <HeaderRow
          {...rowProps}
          actions={
            <>
              {!isTall && <View className="flex-[1.5]">{searchField}</View>}
              {actions}
            </>
          }
        />
        {isTall && (
          <View
            className="-mx-1 -mt-3 mb-3 overflow-hidden"
            style={[layerStyles.boxNone, { height: collapsibleHeight }]}
          >
            <Animated.View style={[slideStyle, fadeStyle]}>
              <View className="px-1 pt-2">{searchField}</View>
            </Animated.View>
          </View>
        )}
      </View>
    </View>
  );
}
