import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Book } from '@/services/library/books';

import { useBookTotals } from '../hooks/useBookTotals';
import { MetricRow } from './StatsCard';

export function BookTimeSection({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const totals = useBookTotals(book.id);
  if (!totals) return null;
  return (
    <MetricRow
      metrics={[
        { label: t('habits.reading'), value: formatDuration(totals.seconds - totals.listeningSeconds) },
        { label: t('habits.listening'), value: formatDuration(totals.listeningSeconds) },
        { label: t('habits.pages'), value: formatNumber(totals.pagesRead) },
      ]}
    />
  );
}
