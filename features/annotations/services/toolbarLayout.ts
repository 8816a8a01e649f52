import { clampNumber } from '@/utils/numbers';
import type { Bounds } from '@/webview/reader/protocol';

const EDGE_MARGIN = 12;
/** Fits five colors and the remove button at 44 each. */
const MIN_WIDTH = 276;
const MAX_WIDTH = 380;
/** Fits a word of twelve letters at the default text size. */
const MIN_ACTION_WIDTH = 72;
const GAP_ABOVE = 12;
/** Android draws its selection handles below the text. */
const GAP_BELOW = 28;

interface Size {
  width: number;
  height: number;
}

/** Returns the toolbar width, and the column count that wraps `actionCount` actions into even rows. */
export function getToolbarGrid(actionCount: number, pageWidth: number, fontScale: number) {
  const maxWidth = Math.min(MAX_WIDTH, pageWidth - EDGE_MARGIN * 2);
  const actionWidth = MIN_ACTION_WIDTH * fontScale;
  const rowCount = Math.ceil(actionCount / Math.floor(maxWidth / actionWidth));
  return {
    width: clampNumber(actionCount * actionWidth, MIN_WIDTH, maxWidth),
    columnCount: Math.ceil(actionCount / rowCount),
  };
}

/** Positions the toolbar above `selection`, else below it, else in the middle of the page. */
export function getToolbarPosition(selection: Bounds, toolbar: Size, page: Size) {
  const centeredLeft = (selection.left + selection.right - toolbar.width) / 2;
  const fittingTop = [selection.top - GAP_ABOVE - toolbar.height, selection.bottom + GAP_BELOW].find(
    (top) => top >= 0 && top + toolbar.height <= page.height,
  );
  return {
    left: clampNumber(centeredLeft, EDGE_MARGIN, page.width - toolbar.width - EDGE_MARGIN),
    top: fittingTop ?? (page.height - toolbar.height) / 2,
  };
}
