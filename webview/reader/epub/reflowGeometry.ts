import { hasTwoPages } from '../layout/fixedPages';
import type { ViewLayout } from '../types';

const MARGINS = {
  narrow: { minimumPx: 12, maxLineLengthEm: 46 },
  normal: { minimumPx: 22, maxLineLengthEm: 38 },
  wide: { minimumPx: 42, maxLineLengthEm: 30 },
};
/** Two columns are used only when each is at least this wide. */
const MIN_COLUMN_WIDTH_EM = 16;
/** Vertical text scrolls in rows of this height, so that a whole line stays on screen while it is read. */
const SCROLLED_ROW_HEIGHT_EM = 20;
const ROW_GAP_EM = 2;

/** Columns advance in the inline direction, which is downwards in a vertical writing mode. */
export type ColumnFlow = 'ltr' | 'rtl' | 'vertical';

export interface ReflowGeometry {
  readonly sideMargin: number;
  readonly columnWidth: number;
  /** Null when the text is one continuous column. */
  readonly columns: { readonly count: number; readonly height: number; readonly gap: number } | null;
  /** The distance between the starts of two consecutive pages. */
  readonly pageStride: number;
}

export function computeGeometry(layout: ViewLayout, columnFlow: ColumnFlow): ReflowGeometry {
  const { width, height } = layout.size;
  const { fontSize, margins } = layout.settings;
  const { minimumPx, maxLineLengthEm } = MARGINS[margins];
  const isPaged = layout.settings.layout === 'paged';

  if (columnFlow === 'vertical') {
    const rowHeight = isPaged ? height : Math.min(height, fontSize * SCROLLED_ROW_HEIGHT_EM);
    const gap = fontSize * ROW_GAP_EM;
    return {
      sideMargin: minimumPx,
      columnWidth: width - minimumPx * 2,
      columns: { count: 1, height: rowHeight, gap },
      pageStride: rowHeight + gap,
    };
  }

  const count = hasTwoPages(layout) && width / 2 - minimumPx * 2 >= fontSize * MIN_COLUMN_WIDTH_EM ? 2 : 1;
  const sideMargin = Math.max(minimumPx, Math.floor((width / count - fontSize * maxLineLengthEm) / 2));
  return {
    sideMargin,
    columnWidth: width / count - sideMargin * 2,
    columns: isPaged ? { count, height, gap: sideMargin * 2 } : null,
    pageStride: width,
  };
}
