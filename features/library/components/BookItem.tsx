import { useTranslation } from 'react-i18next';
import { Keyboard, View, type PressableProps } from 'react-native';

import { BookCover, COVER_ASPECT_RATIO } from '@/components/Cover';
import { CoverCaption } from '@/components/CoverCaption';
import { FormatBadge } from '@/components/FormatBadge';
import { Icon } from '@/components/Icon';
import { CheckMark } from '@/components/OptionRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { shadows } from '@/constants/tokens';
import { useFormatters } from '@/hooks/useFormatters';
import { getAdapter } from '@/services/device';
import { getFormatters } from '@/services/i18n/formatters';
import type { Book } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';

import { openBookDetails, toggleBookSelection, useBookSelection } from '../store';

/** Returns undefined outside selection mode. */
function useIsSelected(bookId: string): boolean | undefined {
  return useBookSelection(({ selectedIds }) => selectedIds?.has(bookId));
}

/** Called once per cell, because each `useTranslation` call adds a subscription that every render checks. */
function useBookLabels({ title, author, progress }: Book) {
  const { t, i18n } = useTranslation();
  const labels = {
    author: author || t('common.unknownAuthor'),
    progress: getFormatters(i18n.language).formatPercent(progress),
  };
  return {
    ...labels,
    button: t('library.bookLabel', { title, ...labels }),
    detailsButton: t('library.details.open', { title }),
  };
}

function BookButton({
  book,
  isSelected,
  ...pressableProps
}: PressableProps & { book: Book; isSelected?: boolean }) {
  const isSelecting = isSelected !== undefined;

  function handlePress(): void {
    Keyboard.dismiss();
    if (isSelecting) toggleBookSelection(book.id);
    else openBook(book);
  }

  function handleLongPress(): void {
    getAdapter('haptics').playEffect('medium');
    openBookDetails(book.id);
  }

  return (
    <Touchable
      {...pressableProps}
      testID="book-item"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={handlePress}
      onLongPress={isSelecting ? undefined : handleLongPress}
    />
  );
}

function DetailsButton({ book, className, ...pressableProps }: PressableProps & { book: Book }) {
  return (
    <Touchable
      {...pressableProps}
      onPress={() => openBookDetails(book.id)}
      className={`absolute h-11 w-11 items-center justify-center rounded-full active:bg-black/10 ${className}`}
    >
      <Icon name="ellipsis-horizontal" size={18} color="secondary" />
    </Touchable>
  );
}

export function BookProgress({ book }: { book: Book }) {
  const { formatPercent } = useFormatters();
  return (
    <View className="flex-row items-center gap-2">
      <FormatBadge format={book.format} />
      <ProgressBar value={book.progress} className="flex-1" />
      <Text variant="caption" color="tertiary">
        {formatPercent(book.progress)}
      </Text>
    </View>
  );
}

export function BookCard({ book, width }: { book: Book; width: number }) {
  const labels = useBookLabels(book);
  const isSelected = useIsSelected(book.id);
  const coverHeight = width / COVER_ASPECT_RATIO;
  return (
    <>
      <BookButton
        book={book}
        aria-label={labels.button}
        isSelected={isSelected}
        className="self-center pb-2.5"
        style={{ width }}
      >
        <BookCover book={book} width={width} />
        {isSelected !== undefined && (
          <View
            className={`absolute items-end rounded-cover border-[3px] p-1 ${isSelected ? 'border-primary' : 'border-transparent'}`}
            style={{ width, height: coverHeight }}
          >
            <View className="rounded-full bg-surface p-0.5">
              <CheckMark isChecked={isSelected} />
            </View>
          </View>
        )}
        <View className="mt-1 min-h-5 flex-row items-center gap-1.5 pr-8">
          <ProgressBar value={book.progress} className="flex-1" />
          <Text variant="tab" color="tertiary" maxFontSizeMultiplier={1.4}>
            {labels.progress}
          </Text>
        </View>
        <CoverCaption title={book.title} author={labels.author} />
      </BookButton>
      {isSelected === undefined && (
        <DetailsButton
          book={book}
          aria-label={labels.detailsButton}
          className="right-0"
          style={{ top: coverHeight - 8 }}
        />
      )}
    </>
  );
}

export function BookRow({ book }: { book: Book }) {
  const labels = useBookLabels(book);
  const isSelected = useIsSelected(book.id);
  const selectionClass = isSelected
    ? 'border-2 border-primary bg-primary-container p-[11px]'
    : 'border border-divider bg-surface p-3';
  return (
    <View className="mb-2 justify-center">
      <BookButton
        book={book}
        aria-label={labels.button}
        isSelected={isSelected}
        className={`flex-row items-center gap-3 rounded-row ${selectionClass}`}
        style={{ boxShadow: shadows.row }}
      >
        <BookCover book={book} width={52} />
        <View className="flex-1 gap-1">
          <Text variant="item-title" numberOfLines={2}>
            {book.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {labels.author}
          </Text>
          <BookProgress book={book} />
        </View>
        <View className="w-6">{isSelected !== undefined && <CheckMark isChecked={isSelected} />}</View>
      </BookButton>
      {isSelected === undefined && (
        <DetailsButton book={book} aria-label={labels.detailsButton} className="right-1" />
      )}
    </View>
  );
}
