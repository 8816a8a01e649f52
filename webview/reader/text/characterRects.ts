import type { TextRun } from '@/books/text/textBuilder';
import { findFloorIndex, getItemAt } from '@/utils/arrays';

import { createDomRange } from './domText';

/** Returns the box of the first rendered character at or after `textOffset` in the first `runCount` runs. */
export function findCharacterRect(
  runs: readonly TextRun<Node>[],
  textOffset: number,
  runCount = runs.length,
): DOMRect | undefined {
  for (let index = findFloorIndex(runs, (run) => run.textOffset <= textOffset); index < runCount; index++) {
    const run = getItemAt(runs, index);
    const offset = Math.max(textOffset, run.textOffset);
    if (offset >= run.textOffset + run.length) continue;
    // After a hyphenated line break, the first box is the hyphen on the previous line.
    const rect = [...(createDomRange([run], offset, offset + 1)?.getClientRects() ?? [])].at(-1);
    if (rect) return rect;
  }
  return undefined;
}

/** Binary search for the first offset from `low` to `high` at which the monotonic `isReached` is true. */
export function findFirstOffset(low: number, high: number, isReached: (offset: number) => boolean): number {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
