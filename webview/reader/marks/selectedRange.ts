import type { PageRect } from '@/books/locators/locator';
import { getTextOffset } from '@/books/text/textBuilder';
import type { TextRange } from '@/books/text/types';

import type { RenderedSection } from '../text/renderedSections';
import { listDisplayedSections, listRangeRects } from './geometry';

/** Returns the non-empty part of each run of `section` that is inside `domRange`. */
function listSelectedRuns({ sectionIndex, runs }: RenderedSection, domRange: Range): TextRange[] {
  const { startContainer, startOffset, endContainer, endOffset } = domRange;
  return runs
    .filter((run) => domRange.intersectsNode(run.source))
    .map((run) => ({
      start: { sectionIndex, offset: getTextOffset(run, run.source === startContainer ? startOffset : 0) },
      end: { sectionIndex, offset: getTextOffset(run, run.source === endContainer ? endOffset : Infinity) },
    }))
    .filter(({ start, end }) => start.offset < end.offset);
}

/** Converts the selection of `ownerDocument` to a range of the text layer. It may span several PDF pages. */
export function readSelectedRange(ownerDocument: Document): TextRange | null {
  const selection = ownerDocument.getSelection();
  if (!selection || selection.isCollapsed) return null;
  const domRange = selection.getRangeAt(0);
  const parts = listDisplayedSections(ownerDocument).flatMap((section) =>
    listSelectedRuns(section, domRange),
  );
  const [firstPart, lastPart] = [parts.at(0), parts.at(-1)];
  return firstPart && lastPart ? { start: firstPart.start, end: lastPart.end } : null;
}

function getFraction(length: number, totalLength: number): number {
  return Number((length / totalLength).toFixed(4));
}

/** Returns the rectangles of `range` in fractions of a PDF page. An EPUB section has none. */
export function listPageRects(section: RenderedSection, range: TextRange): PageRect[] {
  const page = section.markContainer.parentElement?.getBoundingClientRect();
  if (!page || section.document !== document) return [];
  return listRangeRects(section, range).map(({ left, top, width, height }) => ({
    pageIndex: section.sectionIndex,
    x: getFraction(left - page.left, page.width),
    y: getFraction(top - page.top, page.height),
    width: getFraction(width, page.width),
    height: getFraction(height, page.height),
  }));
}
