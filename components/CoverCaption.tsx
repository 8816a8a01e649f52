import { useWindowDimensions, View } from 'react-native';

import { typography } from '@/constants/tokens';

import { Text } from './Text';

const CAPTION_HEIGHT = typography['item-title'].lineHeight * 2 + typography.caption.lineHeight;

/** Always reserves two title lines, so that every cell of a grid has the same height. */
export function CoverCaption({ title, author }: { title: string; author: string }) {
  return (
    <View style={{ minHeight: CAPTION_HEIGHT * useWindowDimensions().fontScale }}>
      <Text variant="item-title" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {author}
      </Text>
    </View>
  );
}
