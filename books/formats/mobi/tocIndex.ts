import { BookError } from '@/books/errors';
import { MAX_NESTING_DEPTH } from '@/books/limits';
import type { DocumentTocEntry } from '@/books/writer/document';

import { getTagValue, readIndex, type IndexEntry, type MobiIndex } from './indexRecords';
import type { MobiHeader } from './mobiHeader';

type TargetResolver = (entry: IndexEntry) => string;

const LABEL_TAG = 3;
const PARENT_TAG = 21;
const NO_PARENT = -1;

/** The index lists its entries level by level. This returns them in reading order. */
function flattenEntries(
  header: MobiHeader,
  index: MobiIndex,
  getTargetId: TargetResolver,
): DocumentTocEntry[] {
  const childrenByParent = new Map<number, [entryIndex: number, entry: IndexEntry][]>();
  for (const [entryIndex, entry] of index.entries.entries()) {
    const parentIndex = entry.valuesByTag.get(PARENT_TAG)?.[0] ?? NO_PARENT;
    if (!childrenByParent.has(parentIndex)) childrenByParent.set(parentIndex, []);
    childrenByParent.get(parentIndex)?.push([entryIndex, entry]);
  }
  const listDescendants = (parentIndex: number, depth: number): DocumentTocEntry[] =>
    (childrenByParent.get(parentIndex) ?? []).flatMap(([entryIndex, entry]) => {
      const label = header.decodeLabel(index.readString(getTagValue(entry, LABEL_TAG)));
      const descendants = depth < MAX_NESTING_DEPTH ? listDescendants(entryIndex, depth + 1) : [];
      return label ? [{ label, depth, targetId: getTargetId(entry) }, ...descendants] : descendants;
    });
  return listDescendants(NO_PARENT, 0);
}

/** Returns no entries when the NCX index is missing or damaged, because the text is still readable. */
export function readTocIndex(header: MobiHeader, getTargetId: TargetResolver): DocumentTocEntry[] {
  const recordIndex = header.getField('tocRecord');
  if (!recordIndex) return [];
  try {
    return flattenEntries(header, readIndex(header.records, recordIndex), getTargetId);
  } catch (error) {
    if (error instanceof RangeError || error instanceof BookError) return [];
    throw error;
  }
}
