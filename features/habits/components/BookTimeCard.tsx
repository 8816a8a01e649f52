import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { BookCover } from '@/components/Cover';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { listeningColors } from '@/constants/tokens';
import { useFormatters } from '@/hooks/useFormatters';
import { useBook } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';

import { useTotalsByBook } from '../hooks/useBookTotals';
import type { BookTotals } from '../services/queries';
import { StatsCard } from './StatsCard';

const PREVIEW_ROW_COUNT = 3;

interface BookTimeRowProps {
  totals: BookTotals;
  /** The time that fills the bar. */
  maxSeconds: number;
  onOpen?(): void;
}

function BookTimeRow({
  totals: { bookId, seconds, listeningSeconds, pagesRead },
  maxSeconds,
  onOpen,
}: BookTimeRowProps) {
  const { t } = useTranslation();
  const { name } = useTheme();
  const { formatDuration } = useFormatters();
  const book = useBook(bookId);
  if (!book) return null;
  const details = [t('habits.pageCount', { count: pagesRead })];
  if (listeningSeconds >= 60)
    details.push(t('habits.books.listened', { time: formatDuration(listeningSeconds) }));
  return (
    <Touchable
      testID="book-time-row"
      onPress={() => {
        onOpen?.();
        openBook(book);
      }}
      className="flex-row items-center gap-3 py-1.5"
    >
      <BookCover book={book} width={40} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <Text variant="item-title" numberOfLines={1} className="flex-1">
            {book.title}
          </Text>
          <Text variant="label">{formatDuration(seconds)}</Text>
        </View>
        <View className="h-1.5 flex-row overflow-hidden rounded-full bg-surface-variant">
          <View
            className="bg-primary"
            style={{ width: `${(100 * (seconds - listeningSeconds)) / maxSeconds}%` }}
          />
          <View
            style={{
              width: `${(100 * listeningSeconds) / maxSeconds}%`,
              backgroundColor: listeningColors[name],
            }}
          />
        </View>
        <Text variant="caption" color="secondary">
          {details.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

export function BookTimeCard() {
  const { t } = useTranslation();
  const totalsByBook = useTotalsByBook();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('habits.books.timeTitle');
  if (!totalsByBook?.[0])
    return <StatsCard title={title} subtitle={totalsByBook && t('habits.books.timeEmpty')} />;
  const maxSeconds = totalsByBook[0].seconds;
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <StatsCard
      title={title}
      accessory={
        totalsByBook.length > PREVIEW_ROW_COUNT && (
          <Button
            isCompact
            variant="text"
            label={t('habits.books.showAll')}
            onPress={() => setIsSheetOpen(true)}
            className="-my-2.5 -mr-4"
          />
        )
      }
    >
      <View className="-my-1.5">
        {totalsByBook.slice(0, PREVIEW_ROW_COUNT).map((totals) => (
          <BookTimeRow key={totals.bookId} totals={totals} maxSeconds={maxSeconds} />
        ))}
      </View>
      {isSheetOpen && (
        <Sheet title={title} height="full" onClose={closeSheet}>
          <FlashList
            data={totalsByBook}
            keyExtractor={({ bookId }) => bookId}
            contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 16 }}
            renderItem={({ item }) => (
              <BookTimeRow totals={item} maxSeconds={maxSeconds} onOpen={closeSheet} />
            )}
          />
        </Sheet>
      )}
    </StatsCard>
  );
}
