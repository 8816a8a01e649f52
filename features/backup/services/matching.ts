/**
 * Pairs each incoming item with at most one local item, and the reverse. Each function of `keyGetters`,
 * in order, matches the items that the earlier ones left.
 */
export function matchItems<Item>(
  localItems: readonly Item[],
  incomingItems: readonly Item[],
  keyGetters: ((item: Item) => string)[],
): Map<Item, Item> {
  const localByIncoming = new Map<Item, Item>();
  for (const getKey of keyGetters) {
    const matchedItems = new Set(localByIncoming.values());
    const candidatesByKey = new Map<string, Item[]>();
    for (const item of localItems.filter((localItem) => !matchedItems.has(localItem))) {
      candidatesByKey.set(getKey(item), [...(candidatesByKey.get(getKey(item)) ?? []), item]);
    }
    for (const item of incomingItems.filter((incomingItem) => !localByIncoming.has(incomingItem))) {
      const candidate = candidatesByKey.get(getKey(item))?.shift();
      if (candidate) localByIncoming.set(item, candidate);
    }
  }
  return localByIncoming;
}

/** Omits the IDs that can differ between devices for the same item. */
function serializeContent(item: object): string {
  return JSON.stringify({ ...item, id: undefined, bookId: undefined });
}

/** Equal timestamps are ordered by content, so that every device selects the same item. */
export function selectNewer<Item extends object>(
  first: Item,
  second: Item,
  getTimestamp: (item: Item) => number,
): Item {
  const difference = getTimestamp(first) - getTimestamp(second);
  if (difference !== 0) return difference > 0 ? first : second;
  return serializeContent(first) >= serializeContent(second) ? first : second;
}
