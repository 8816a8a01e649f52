import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover } from '@/components/Cover';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { useFormatters } from '@/hooks/useFormatters';
import type { Book } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';

export function ContinueTile({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <Tile
      gradient="teal"
      accessibilityLabel={t('library.continueLabel', { title: book.title })}
      onPress={() => openBook(book)}
      className="min-h-[124px] grow flex-row items-center gap-3 p-3"
    >
      <BookCover book={book} width={66} />
      <View className="flex-1 gap-1">
        <Text variant="caption" color="white">
          {t('library.continue')}
        </Text>
        <Text variant="tile" color="white" numberOfLines={2} className="mb-1">
          {book.title}
        </Text>
        <ProgressBar isInverse value={book.progress} />
        <Text variant="caption" color="white">
          {formatPercent(book.progress)}
        </Text>
      </View>
    </Tile>
  );
}
