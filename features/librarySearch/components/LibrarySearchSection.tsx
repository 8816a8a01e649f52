import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BookCover } from '@/components/Cover';
import { ExcerptRow } from '@/components/ExcerptRow';
import { Text } from '@/components/Text';
import { trackEvent } from '@/services/analytics';
import { useBook } from '@/services/library/books';
import { openPassage, type PassageTarget } from '@/services/reading/openPassage';
import { showErrorToast } from '@/services/toasts';

import { useLibrarySearch } from '../hooks/useLibrarySearch';
import { useIndexStatus } from '../services/indexer';
import { isSearchableQuery, RESULT_PAGE_SIZE, type BookResult } from '../services/searchLibrary';

function BookResultCard({ result }: { result: BookResult }) {
  const { t } = useTranslation();
  const book = useBook(result.book.id);
  if (!book) return null;

  const openExcerpt = (target: PassageTarget) => {
    Keyboard.dismiss();
    trackEvent('book_searched');
    openPassage(book, target).catch(showErrorToast);
  };

  return (
    <View className="overflow-hidden rounded-row border border-divider bg-surface">
      <View className="flex-row items-center gap-3 border-b border-divider px-5 py-3">
        <BookCover book={book} width={32} />
        <View className="flex-1">
          <Text role="heading" variant="tile" numberOfLines={2}>
            {book.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {book.author || t('common.unknownAuthor')}
          </Text>
        </View>
      </View>
      <View className="-mb-px">
        {result.excerpts.map((item, index) => (
          <ExcerptRow key={index} {...item} onPress={() => openExcerpt(item)} />
        ))}
      </View>
    </View>
  );
}

function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const [maxBookCount, setMaxBookCount] = useState(RESULT_PAGE_SIZE);
  const { status, results } = useLibrarySearch(query, maxBookCount);
  const pendingBookCount = useIndexStatus((indexStatus) => indexStatus.pendingBookCount);
  return (
    <View className="gap-3 px-1.5 pb-4 pt-2">
      <Text role="heading" variant="sheet-title">
        {t('librarySearch.title')}
      </Text>
      {pendingBookCount > 0 && (
        <Banner variant="info" message={t('librarySearch.indexing', { bookCount: pendingBookCount })} />
      )}
      {results.map((result) => (
        <BookResultCard key={result.book.id} result={result} />
      ))}
      {status === 'searching' && <Text color="secondary">{t('search.searching')}</Text>}
      {status === 'done' && results.length === 0 && pendingBookCount === 0 && (
        <Text color="secondary">{t('librarySearch.noMatches')}</Text>
      )}
      {status === 'failed' && <Banner variant="error" message={t('common.actionFailed')} />}
      {status === 'hasMore' && (
        <Button
          variant="secondary"
          label={t('librarySearch.showMore')}
          onPress={() => setMaxBookCount(maxBookCount + RESULT_PAGE_SIZE)}
        />
      )}
    </View>
  );
}

export function LibrarySearchSection({ query }: { query: string }) {
  return isSearchableQuery(query) && <SearchResults key={query} query={query} />;
}
