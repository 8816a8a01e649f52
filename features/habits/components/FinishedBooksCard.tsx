import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BookCover } from '@/components/Cover';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useBookStore } from '@/services/library/books';
import { getReadingStatus } from '@/services/library/readingStatus';
import { openBook } from '@/services/reading/openBook';

import { StatsCard } from './StatsCard';

const MAX_COVER_COUNT = 5;

export function FinishedBooksCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const finishedBooks = useBookStore(({ books }) => books)
    .filter((book) => getReadingStatus(book) === 'finished')
    .sort((first, second) => (second.locationUpdatedAt ?? 0) - (first.locationUpdatedAt ?? 0));
  return (
    <StatsCard
      title={t('habits.books.finishedTitle')}
      subtitle={finishedBooks.length === 0 ? t('habits.books.finishedEmpty') : undefined}
      accessory={
        <Text variant="heading" color="primary">
          {formatNumber(finishedBooks.length)}
        </Text>
      }
    >
      {finishedBooks.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-m-4"
          contentContainerClassName="gap-2.5 p-4"
        >
          {finishedBooks.slice(0, MAX_COVER_COUNT).map((book) => (
            <Touchable key={book.id} aria-label={book.title} onPress={() => openBook(book)}>
              <BookCover book={book} width={59} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </StatsCard>
  );
}
