import { createRef } from 'react';

import { createCollapsedRange } from '@/books/text/positions';
import type { NativePdfViewHandle } from '@/services/device/views';
import { getSession, reportLocation } from '@/services/reading/session';
import type { ReadingSurface } from '@/services/reading/surface';
import { clampNumber } from '@/utils/numbers';
import type { LocationReport } from '@/webview/reader/protocol';

export const nativePdfRef = createRef<NativePdfViewHandle>();

/** Reports `requestedPageIndex`, clamped to the book, and returns the reported index. */
export function reportNativePage(requestedPageIndex: number, cause: LocationReport['cause']): number {
  const session = getSession();
  if (!session?.position || session.manifest?.format !== 'pdf') return requestedPageIndex;
  const lastPageIndex = session.manifest.pageCount - 1;
  const pageIndex = clampNumber(requestedPageIndex, 0, lastPageIndex);
  const isSamePage = pageIndex === session.position.sectionIndex;
  // The view also emits a page change for each page that the app requested.
  if (isSamePage && cause === 'turn') return pageIndex;
  const position = isSamePage ? session.position : { sectionIndex: pageIndex, offset: 0 };
  reportLocation(session.id, {
    position,
    visibleRange: createCollapsedRange(position),
    isAtEnd: pageIndex === lastPageIndex,
    cause,
  });
  return pageIndex;
}

export const nativeSurface: ReadingSurface = {
  goToPosition: async ({ sectionIndex }) =>
    nativePdfRef.current?.goToPage(reportNativePage(sectionIndex, 'jump')),
  turnPage: async (step) =>
    nativePdfRef.current?.goToPage(
      reportNativePage((getSession()?.position?.sectionIndex ?? 0) + step, 'turn'),
    ),
};
