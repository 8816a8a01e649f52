import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import { BookCover } from '@/components/Cover';
import { CoverCaption } from '@/components/CoverCaption';
import { FormatBadge } from '@/components/FormatBadge';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { shadows } from '@/constants/tokens';
import { useFormatters } from '@/hooks/useFormatters';
import type { Book } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';

function BookButton({ book, ...pressableProps }: PressableProps & { book: Book }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const label = t('library.bookLabel', {
    title: book.title,
    author: book.author || t('common.unknownAuthor'),
    progress: formatPercent(book.progress),
  });
  return (
    <Touchable {...pressableProps} testID="book-item" aria-label={label} onPress={() => openBook(book)} />
  );
}

export function BookCard({ book, width }: { book: Book; width: number }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <BookButton book={book} className="self-center pb-2.5" style={{ width }}>
      <BookCover book={book} width={width} />
      <View className="mt-1.5 flex-row items-center gap-1.5">
        <View className="flex-1">
          <ProgressBar value={book.progress} />
        </View>
        <Text variant="tab" color="tertiary">
          {formatPercent(book.progress)}
        </Text>
      </View>
      <CoverCaption title={book.title} author={book.author || t('common.unknownAuthor')} />
    </BookButton>
  );
}

export function BookRow({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <BookButton
      book={book}
      className="mb-2 flex-row items-center gap-3 rounded-row border border-divider bg-surface p-3"
      style={{ boxShadow: shadows.row }}
    >
      <BookCover book={book} width={52} />
      <View className="flex-1 gap-1">
        <Text variant="item-title" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {book.author || t('common.unknownAuthor')}
        </Text>
        <View className="flex-row items-center gap-2">
          <FormatBadge format={book.format} />
          <View className="flex-1">
            <ProgressBar value={book.progress} />
          </View>
          <Text variant="caption" color="tertiary">
            {formatPercent(book.progress)}
          </Text>
        </View>
      </View>
    </BookButton>
  );
}
