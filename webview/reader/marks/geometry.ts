import type { TextRange } from '@/books/text/types';

import type { Bounds } from '../protocol';
import { createDomRanges } from '../text/domText';
import { listRenderedSections, type RenderedSection } from '../text/renderedSections';

/** Returns the sections of `ownerDocument` in reading order, without hidden neighbors. */
export function listDisplayedSections(ownerDocument: Document): RenderedSection[] {
  return listRenderedSections()
    .filter((section) => section.document === ownerDocument)
    .filter((section) => getComputedStyle(section.markContainer).visibility === 'visible')
    .sort((first, second) => first.sectionIndex - second.sectionIndex);
}

/** Returns the boxes of the text in `range`. `Range.getClientRects` also includes each enclosed element. */
function listTextRects(ownerDocument: Document, range: Range): DOMRect[] {
  const rects: DOMRect[] = [];
  const nodeRange = ownerDocument.createRange();
  const walker = ownerDocument.createTreeWalker(range.commonAncestorContainer, NodeFilter.SHOW_TEXT);
  walker.currentNode = range.startContainer;
  for (let node: Node | null = walker.currentNode; node; node = walker.nextNode()) {
    if (node.nodeType !== Node.TEXT_NODE || !range.intersectsNode(node)) continue;
    nodeRange.selectNodeContents(node);
    if (node === range.startContainer) nodeRange.setStart(node, range.startOffset);
    if (node === range.endContainer) nodeRange.setEnd(node, range.endOffset);
    rects.push(...nodeRange.getClientRects());
    if (node === range.endContainer) break;
  }
  return rects.filter(({ width, height }) => width > 0 && height > 0);
}

/** Returns the client rectangles of the part of `range` that is in `section`. */
export function listRangeRects(section: RenderedSection, { start, end }: TextRange): DOMRect[] {
  const { sectionIndex, runs } = section;
  if (sectionIndex < start.sectionIndex || sectionIndex > end.sectionIndex) return [];
  const domRanges = createDomRanges(
    runs,
    sectionIndex === start.sectionIndex ? start.offset : 0,
    sectionIndex === end.sectionIndex ? end.offset : Infinity,
  );
  return domRanges.flatMap((domRange) => listTextRects(section.document, domRange));
}

/**
 * Returns the bounds, in the coordinates of the reader page, of those `rects` that are on screen, or null
 * when none is. `rects` are client rectangles of `ownerDocument`, whose frame may be scaled.
 */
export function getVisibleBounds(ownerDocument: Document, rects: readonly DOMRect[]): Bounds | null {
  const frame = ownerDocument === document ? null : ownerDocument.defaultView?.frameElement;
  const origin = frame?.getBoundingClientRect() ?? new DOMRect();
  const scale = frame ? origin.width / frame.clientWidth : 1;
  const visibleRects = rects
    .map(({ left, top, right, bottom }) => ({
      left: origin.left + left * scale,
      top: origin.top + top * scale,
      right: origin.left + right * scale,
      bottom: origin.top + bottom * scale,
    }))
    .filter(
      ({ left, top, right, bottom }) => right > 0 && left < innerWidth && bottom > 0 && top < innerHeight,
    );
  if (visibleRects.length === 0) return null;
  return visibleRects.reduce((bounds, rect) => ({
    left: Math.min(bounds.left, rect.left),
    top: Math.min(bounds.top, rect.top),
    right: Math.max(bounds.right, rect.right),
    bottom: Math.max(bounds.bottom, rect.bottom),
  }));
}
