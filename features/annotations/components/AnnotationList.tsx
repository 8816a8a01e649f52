import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { ChapterList } from '@/components/ChapterList';
import { EmptyState } from '@/components/EmptyState';
import { useReaderSession } from '@/services/reading/session';
import { showErrorToast } from '@/services/toasts';

import { EMPTY_FILTER, filterEntries, groupEntries } from '../services/annotationList';
import { loadAnnotations } from '../services/annotations';
import { exportMarkdown } from '../services/exportMarkdown';
import { useAnnotationEntries, useAnnotationStore } from '../store';
import { AnnotationCard } from './AnnotationCard';
import { AnnotationFilters } from './AnnotationFilters';

export function AnnotationList() {
  const { t } = useTranslation();
  const book = useReaderSession(({ session }) => session?.book);
  const manifest = useReaderSession(({ session }) => session?.manifest);
  const status = useAnnotationStore((state) => state.status);
  const entries = useAnnotationEntries();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  if (!book || !manifest || status === 'loading')
    return <ActivityIndicator aria-label={t('annotations.title')} className="flex-1 text-primary" />;
  if (status === 'failed')
    return (
      <EmptyState
        illustration="alert-circle-outline"
        title={t('annotations.failedTitle')}
        message={t('annotations.failedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => void loadAnnotations(book)} />
      </EmptyState>
    );
  if (entries.length === 0)
    return (
      <EmptyState
        illustration="create-outline"
        title={t('annotations.emptyTitle')}
        message={t('annotations.emptyMessage')}
      />
    );
  return (
    <ChapterList
      groups={groupEntries(manifest, filterEntries(entries, filter))}
      getItemKey={(entry) => entry.annotation.id}
      renderItem={(entry) => <AnnotationCard entry={entry} manifest={manifest} />}
      header={
        <AnnotationFilters
          filter={filter}
          onChange={setFilter}
          onExport={() => void exportMarkdown(book, manifest, entries).catch(showErrorToast)}
        />
      }
      emptyState={
        <EmptyState
          illustration="funnel-outline"
          title={t('annotations.noMatchTitle')}
          message={t('annotations.noMatchMessage')}
        >
          <Button
            variant="secondary"
            label={t('annotations.clearFilters')}
            onPress={() => setFilter(EMPTY_FILTER)}
          />
        </EmptyState>
      }
    />
  );
}
