import { Text as NativeText } from 'react-native';

import type { Excerpt } from '@/books/search/excerpt';
import { highlightColors } from '@/constants/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The two appended hexadecimal digits are an alpha value. */
const MATCH_STYLE = { fontWeight: '700', backgroundColor: `${highlightColors.yellow}4D` } as const;

interface ExcerptRowProps {
  excerpt: Excerpt;
  pageLabel: string;
  onPress(): void;
}

export function ExcerptRow({ excerpt, pageLabel, onPress }: ExcerptRowProps) {
  return (
    <Touchable
      testID="search-match"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 border-b border-divider px-5 py-3 active:bg-surface-variant"
    >
      <Text variant="item-title" numberOfLines={3} className="flex-1 font-normal">
        {excerpt.before}
        <NativeText style={MATCH_STYLE}>{excerpt.match}</NativeText>
        {excerpt.after}
      </Text>
      <Text variant="label" color="tertiary">
        {pageLabel}
      </Text>
    </Touchable>
  );
}
