import { findFloorIndex, getItemAt } from '@/utils/arrays';

import type { TocEntry } from './manifest';
import { comparePositions, START_POSITION } from './text/positions';
import type { TextPosition } from './text/types';

export interface ChapterGroup<Item> {
  /** Empty for the items before the first chapter. */
  readonly label: string;
  readonly items: Item[];
}

/** Groups `items` by the entry of `toc` nearest before each, in reading order. Empty groups are omitted. */
export function groupByChapter<Item>(
  toc: readonly TocEntry[],
  items: readonly Item[],
  getPosition: (item: Item) => TextPosition,
): ChapterGroup<Item>[] {
  const groups = [{ label: '', position: START_POSITION }, ...toc]
    .flatMap(({ label, position }) => (position ? { label, position, items: [] as Item[] } : []))
    .sort((first, second) => comparePositions(first.position, second.position));
  for (const item of items) {
    const position = getPosition(item);
    const groupIndex = findFloorIndex(groups, (group) => comparePositions(group.position, position) <= 0);
    getItemAt(groups, groupIndex).items.push(item);
  }
  return groups.filter((group) => group.items.length > 0);
}
