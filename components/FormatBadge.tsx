import { View } from 'react-native';

import { formatBadgeColors } from '@/constants/tokens';
import type { Book } from '@/services/library/books';

import { Text } from './Text';
import { useTheme } from './theme';

export function FormatBadge({ format }: { format: Book['format'] }) {
  const { text, fill } = formatBadgeColors[useTheme().isDark ? 'dark' : 'light'][format];
  return (
    <View className="rounded-cover px-1.5 py-0.5" style={{ backgroundColor: fill }}>
      <Text variant="tab" style={{ color: text }}>
        {format.toUpperCase()}
      </Text>
    </View>
  );
}
