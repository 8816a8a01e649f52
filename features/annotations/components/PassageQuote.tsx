import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { fontFamilies, highlightColors } from '@/constants/tokens';

import type { Annotation } from '../services/annotationRows';

interface PassageQuoteProps {
  annotation: Annotation;
  numberOfLines?: number;
}

export function PassageQuote({
  annotation: { type, colour, selectedText },
  numberOfLines,
}: PassageQuoteProps) {
  const { colors } = useTheme();
  if (!selectedText) return null;
  return (
    <View className="flex-row gap-3">
      <View
        className="w-1 rounded-full"
        style={{ backgroundColor: type === 'bookmark' ? colors.divider : highlightColors[colour] }}
      />
      <Text
        variant="item-title"
        numberOfLines={numberOfLines}
        className="flex-1 font-normal leading-[22px]"
        style={{ fontFamily: fontFamilies.serif }}
      >
        {selectedText}
      </Text>
    </View>
  );
}
