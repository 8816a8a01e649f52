import type { PageRect } from '@/books/locators/locator';
import type { OffsetRange } from '@/books/text/extractText';
import { comparePositions } from '@/books/text/positions';
import { getTextOffset, type TextRun } from '@/books/text/textBuilder';
import type { TextRange } from '@/books/text/types';

import type { RenderedSection } from '../text/renderedSections';
import { listDisplayedSections, listRangeRects } from './geometry';

/** The words of a translation have no counterparts, so any part of one selects its whole source sentence. */
function getSelectedOffsets(run: TextRun<Node>, sourceStart: number, sourceEnd: number): OffsetRange {
  const { textOffset, length, translatedLength } = run;
  if (translatedLength === undefined)
    return { start: getTextOffset(run, sourceStart), end: getTextOffset(run, sourceEnd) };
  const isSelected = sourceStart < Math.min(sourceEnd, translatedLength);
  return { start: textOffset, end: isSelected ? textOffset + length : textOffset };
}

/** Returns the non-empty part of each run of `section` that is inside `domRange`. */
function listSelectedRuns({ sectionIndex, runs }: RenderedSection, domRange: Range): TextRange[] {
  const { startContainer, startOffset, endContainer, endOffset } = domRange;
  return runs
    .filter((run) => domRange.intersectsNode(run.source))
    .map((run) =>
      getSelectedOffsets(
        run,
        run.source === startContainer ? startOffset : 0,
        run.source === endContainer ? endOffset : Infinity,
      ),
    )
    .filter(({ start, end }) => start < end)
    .map(({ start, end }) => ({
      start: { sectionIndex, offset: start },
      end: { sectionIndex, offset: end },
    }));
}

/** Converts the selection of `ownerDocument` to a range of the text layer. It may span several PDF pages. */
export function readSelectedRange(ownerDocument: Document): TextRange | null {
  const selection = ownerDocument.getSelection();
  if (!selection || selection.isCollapsed) return null;
  const domRange = selection.getRangeAt(0);
  const parts = listDisplayedSections(ownerDocument).flatMap((section) =>
    listSelectedRuns(section, domRange),
  );
  const positions = parts.flatMap((part) => [part.start, part.end]).sort(comparePositions);
  const [start, end] = [positions.at(0), positions.at(-1)];
  return start && end ? { start, end } : null;
}

/** Returns the selected words when they include a translation, which the text layer does not hold. */
export function readSelectedTranslation(ownerDocument: Document): string | undefined {
  const selection = ownerDocument.getSelection();
  const includesTranslation = listDisplayedSections(ownerDocument).some(({ runs }) =>
    runs.some(({ source, translatedLength }) => translatedLength && selection?.containsNode(source, true)),
  );
  return includesTranslation ? selection?.toString().trim() || undefined : undefined;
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
