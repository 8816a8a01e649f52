/** Both limits bound the key-value cache, which takes 25 KB for each token of a base-size model. */
const MAX_BATCH_ROWS = 32;
const MAX_BATCH_TOKENS = 768;

/** Groups `items` by token count, so that a batch has little padding and its rows end together. */
export function createBatches<Item extends { tokenIds: readonly number[] }>(
  items: readonly Item[],
): Item[][] {
  const batches: Item[][] = [];
  for (const item of [...items].sort((first, second) => first.tokenIds.length - second.tokenIds.length)) {
    const batch = batches.at(-1);
    const maxRowCount = Math.min(MAX_BATCH_ROWS, Math.floor(MAX_BATCH_TOKENS / item.tokenIds.length));
    if (batch && batch.length < maxRowCount) batch.push(item);
    else batches.push([item]);
  }
  return batches;
}
