import type { TocEntry } from './manifest';
import { comparePositions } from './text/positions';
import type { TextPosition } from './text/types';

/** Returns the index of the entry nearest before `position`, or -1. Entries need not be in reading order. */
export function findTocIndex(toc: readonly TocEntry[], position: TextPosition): number {
  let nearestIndex = -1;
  let nearestPosition: TextPosition | null = null;
  for (const [index, { position: entryPosition }] of toc.entries()) {
    if (!entryPosition || comparePositions(entryPosition, position) > 0) continue;
    if (nearestPosition && comparePositions(entryPosition, nearestPosition) < 0) continue;
    nearestIndex = index;
    nearestPosition = entryPosition;
  }
  return nearestIndex;
}
