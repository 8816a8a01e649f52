import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/books/search/matching';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { useBook, type Book } from '@/services/library/books';
import { useReaderSession } from '@/services/reading/session';
import { logError } from '@/utils/logging';

import { preloadSearchText } from '../services/searchBook';
import { runSearch } from '../services/searchSession';
import { closeSearchSheet, useSearchStore } from '../store';
import { SearchResults } from './SearchResults';

const DEBOUNCE_MS = 300;

function QueryField({ book }: { book: Book }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(useSearchStore((state) => state.query));

  useEffect(() => {
    preloadSearchText(book).catch((error: unknown) => logError('preloadSearchText', error));
  }, [book]);

  useEffect(() => {
    const timeout = setTimeout(() => void runSearch(book, query), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [book, query]);

  return (
    <View className="px-5 pb-2">
      <SearchField
        label={t('search.field')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => void runSearch(book, query)}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={query === ''}
      />
    </View>
  );
}

export function SearchSheet() {
  const { t } = useTranslation();
  const book = useReaderSession(({ session }) => session?.book);
  const manifest = useReaderSession(({ session }) => session?.manifest);
  // Preparation can find text in a PDF after the session has started.
  const hasTextLayer = useBook(book?.id ?? null)?.hasTextLayer;
  if (!book || !manifest) return null;
  return (
    <Sheet title={t('search.title')} height="full" onClose={closeSearchSheet}>
      {hasTextLayer ? (
        <>
          <QueryField book={book} />
          <SearchResults book={book} manifest={manifest} />
        </>
      ) : (
        <EmptyState
          illustration="image-outline"
          title={t('search.noTextTitle')}
          message={t('search.noTextMessage')}
        />
      )}
    </Sheet>
  );
}
