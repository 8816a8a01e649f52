import { View } from 'react-native';

import { Cover } from '@/components/Cover';
import { FormatBadge } from '@/components/FormatBadge';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';

interface SharedBookRowProps {
  book: Pick<Book, 'title' | 'author' | 'format'> & Partial<Pick<Book, 'thumbnailPath'>>;
  sizeBytes?: number;
}

export function SharedBookRow({
  book: { title, author, format, thumbnailPath },
  sizeBytes,
}: SharedBookRowProps) {
  const { formatBytes } = useFormatters();
  const imageUri = thumbnailPath ? getAdapter('files').getUri(thumbnailPath) : null;
  return (
    <View className="flex-row items-center gap-3 rounded-row border border-divider bg-surface p-3">
      <Cover title={title} author={author} imageUri={imageUri} width={52} />
      <View className="flex-1 gap-1">
        <Text variant="tile" numberOfLines={3}>
          {title}
        </Text>
        {author !== '' && (
          <Text variant="label" color="secondary" numberOfLines={1}>
            {author}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <FormatBadge format={format} />
          {sizeBytes !== undefined && (
            <Text variant="caption" color="secondary">
              {formatBytes(sizeBytes)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
