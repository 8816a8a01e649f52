/** Returns `items[index]`, or throws a RangeError when `index` is out of bounds. */
export function getItemAt<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is out of bounds for length ${items.length}`);
  return item;
}

/**
 * Binary search. Returns the last index for which `isAtOrBefore` is true, or 0 when there is none.
 * `isAtOrBefore` must be true for a prefix of `items` and false for the remainder.
 */
export function findFloorIndex<Item>(items: readonly Item[], isAtOrBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isAtOrBefore(getItemAt(items, middle))) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
