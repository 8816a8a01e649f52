import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getPageCount, getPageIndex, type BookManifest } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import type { TextPosition } from '@/books/text/types';
import { findTocIndex } from '@/books/toc';
import { useFormatters } from '@/hooks/useFormatters';
import { useReaderSession } from '@/services/reading/session';

export function describePosition(t: TFunction, manifest: BookManifest, position: TextPosition) {
  const pageNumber = getPageIndex(manifest, position) + 1;
  const label = getPageLabel(manifest, position);
  const page = t('reader.pagePosition', { pageNumber, pageCount: getPageCount(manifest) });
  return {
    chapter: manifest.toc[findTocIndex(manifest.toc, position)]?.label ?? '',
    page,
    pageWithPrintedLabel:
      label === String(pageNumber) ? page : `${t('readerControls.printedPage', { label })} · ${page}`,
  };
}

export function usePositionLabels() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const manifest = useReaderSession(({ session }) => (session?.report ? session.manifest : null));
  const position = useReaderSession(({ session }) => (session?.report ? session.position : null));
  const progress = useReaderSession(({ session }) => (session?.report ? session.progress : 0));
  if (!manifest || !position) return null;
  return { ...describePosition(t, manifest, position), percent: formatPercent(progress) };
}
