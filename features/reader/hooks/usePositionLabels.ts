import { useTranslation } from 'react-i18next';

import { getPageCount, getPageIndex } from '@/books/manifest';
import { findTocIndex } from '@/books/toc';
import { useFormatters } from '@/hooks/useFormatters';
import { useReaderSession } from '@/services/reading/session';

export function usePositionLabels() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const session = useReaderSession((state) => state.session);
  if (!session?.manifest || !session.report) return null;
  const { manifest, report, progress } = session;
  return {
    chapter: manifest.toc[findTocIndex(manifest.toc, report.position)]?.label ?? '',
    page: t('reader.pagePosition', {
      pageNumber: getPageIndex(manifest, report.position) + 1,
      pageCount: getPageCount(manifest),
    }),
    percent: formatPercent(progress),
  };
}
