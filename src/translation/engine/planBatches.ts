/** Limits the padded size of a batch, and so the memory of its attention cache. */
export const MAX_BATCH_TOKENS = 512;
export const MAX_BATCH_ROWS = 64;

/** Returns the first, the last, the second, the second to last, and so on. */
function interleaveEnds<Item>(items: readonly Item[]): Item[] {
  return items.map((_, index) => {
    const offset = Math.floor(index / 2);
    return items[index % 2 === 0 ? offset : items.length - 1 - offset]!;
  });
}

/**
 * Groups items of similar length, which minimises padding. Short and long
 * batches alternate, so the rate of progress predicts the remaining time.
 * The result is deterministic, since int8 output depends on the other rows.
 */
export function planBatches<Item>(
  items: readonly Item[],
  getTokenCount: (item: Item) => number,
): Item[][] {
  const sortedItems = [...items].sort(
    (left, right) => getTokenCount(left) - getTokenCount(right),
  );
  const batches: Item[][] = [];
  for (const item of sortedItems) {
    const batch = batches.at(-1);
    const maxRows = Math.min(
      MAX_BATCH_ROWS,
      MAX_BATCH_TOKENS / getTokenCount(item),
    );
    if (batch && batch.length + 1 <= maxRows) {
      batch.push(item);
    } else {
      batches.push([item]);
    }
  }
  return interleaveEnds(batches);
}
