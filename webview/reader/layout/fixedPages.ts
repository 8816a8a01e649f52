import type { OffsetRange } from '@/books/text/extractText';

import type { SectionSource, Size, ViewLayout } from '../types';

const MIN_SPREAD_WIDTH_PX = 640;

/** At 100% zoom a page fits the screen in the paged layout, and its width in the vertical layout. */
export function fitPage(pageSize: Size, { size, settings }: ViewLayout): Size {
  const heightScale = settings.layout === 'paged' ? size.height / pageSize.height : Infinity;
  const scale = (Math.min(size.width / pageSize.width, heightScale) * settings.zoom) / 100;
  return { width: Math.round(pageSize.width * scale), height: Math.round(pageSize.height * scale) };
}

/** A page without line positions counts as visible until half of it has scrolled past `top`. */
export function findWholePageOffsets(top: number, { height }: Size, textLength: number): OffsetRange | null {
  return top < height / 2 ? { start: 0, end: textLength } : null;
}

export function hasTwoPages({ size, settings }: ViewLayout): boolean {
  const isWide = size.width > size.height && size.width >= MIN_SPREAD_WIDTH_PX;
  return settings.layout === 'paged' && settings.allowsSpreads && isWide;
}

/** Returns the index of each fixed-size page that shares a spread with the page after it. */
export function findSpreadStarts(source: Omit<SectionSource, 'createView' | 'disposeSource'>): Set<number> {
  const [firstSide, secondSide] = source.direction === 'ltr' ? ['left', 'right'] : ['right', 'left'];
  function canTakeSide(sectionIndex: number, side: string): boolean {
    const shape = source.getSectionShape(sectionIndex);
    if (shape.type !== 'fixed') return false;
    // As in print, the cover has no facing page.
    return (shape.pageSpread ?? (sectionIndex === 0 ? secondSide : side)) === side;
  }
  const spreadStarts = new Set<number>();
  for (let index = 0; index < source.sectionCount - 1; index++) {
    if (!spreadStarts.has(index - 1) && canTakeSide(index, firstSide) && canTakeSide(index + 1, secondSide))
      spreadStarts.add(index);
  }
  return spreadStarts;
}
