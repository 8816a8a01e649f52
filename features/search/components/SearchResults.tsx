import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { groupByChapter } from '@/books/chapterGroups';
import type { BookManifest } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import { createExcerpt } from '@/books/search/excerpt';
import { Button } from '@/components/Button';
import { ChapterList } from '@/components/ChapterList';
import { EmptyState } from '@/components/EmptyState';
import { ExcerptRow } from '@/components/ExcerptRow';
import { Text } from '@/components/Text';
import { hideBars } from '@/features/reader';
import type { Book } from '@/services/library/books';

import { MAX_MATCH_COUNT, type SearchMatch } from '../services/searchBook';
import { runSearch, showMatch } from '../services/searchSession';
import { useSearchStore } from '../store';

function MatchRow({ match, manifest }: { match: SearchMatch; manifest: BookManifest }) {
  const { start, end } = match.range;
  const endOffset = end.sectionIndex === start.sectionIndex ? end.offset : match.section.text.length;
  const excerpt = createExcerpt(match.section, { start: start.offset, end: endOffset });

  function openMatch(): void {
    hideBars();
    showMatch(match);
  }

  return <ExcerptRow excerpt={excerpt} pageLabel={getPageLabel(manifest, start)} onPress={openMatch} />;
}

function MatchSummary({ matchCount, isSearching }: { matchCount: number; isSearching: boolean }) {
  const { t } = useTranslation();
  const countLabel =
    matchCount >= MAX_MATCH_COUNT
      ? t('search.truncated', { maximum: MAX_MATCH_COUNT })
      : t('search.matchCount', { count: matchCount });
  return (
    <View
      testID="search-summary"
      aria-live="polite"
      aria-busy={isSearching}
      className="min-h-6 flex-row items-center gap-2 px-5"
    >
      <Text variant="caption" color="tertiary" className="flex-1">
        {matchCount === 0 ? t('search.searching') : countLabel}
      </Text>
      {isSearching && <ActivityIndicator aria-label={t('search.searching')} className="text-primary" />}
    </View>
  );
}

export function SearchResults({ book, manifest }: { book: Book; manifest: BookManifest }) {
  const { t } = useTranslation();
  const { query, status, matches, activeMatch } = useSearchStore();
  if (status === 'idle')
    return (
      <EmptyState
        illustration="search-outline"
        title={t('search.hintTitle')}
        message={t('search.hintMessage')}
      />
    );
  if (status === 'done' && matches.length === 0)
    return (
      <EmptyState
        illustration="search-outline"
        title={t('search.noMatchTitle')}
        message={t('search.noMatchMessage')}
      />
    );
  if (status === 'failed')
    return (
      <EmptyState
        illustration="alert-circle-outline"
        title={t('search.failedTitle')}
        message={t('search.failedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => void runSearch(book, query)} />
      </EmptyState>
    );
  return (
    <>
      <MatchSummary matchCount={matches.length} isSearching={status === 'searching'} />
      {matches.length > 0 && (
        <ChapterList
          key={query}
          initialItem={activeMatch}
          groups={groupByChapter(manifest.toc, matches, (match) => match.range.start)}
          getItemKey={(match) => String(match.index)}
          renderItem={(match) => <MatchRow match={match} manifest={manifest} />}
        />
      )}
    </>
  );
}
