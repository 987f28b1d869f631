import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';

/** Limits the padded size of a batch, and so the memory of its cross-attention cache. */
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
 * Groups items of similar length, which minimises padding. The median batch is
 * first, then longer and shorter ones alternate, so the rate of progress predicts
 * the remaining time. The result is deterministic, since int8 output depends on
 * the other rows.
 */
export function planBatches<Item>(
  items: readonly Item[],
  getTokenCount: (item: Item) => number,
): Item[][] {
  const remainingItems = sortBy(items, getTokenCount);
  const batches: Item[][] = [];
  // Filling from the longest leaves the partial batch to the items that need the fewest steps.
  while (remainingItems.length > 0) {
    const paddedLength = getTokenCount(remainingItems.at(-1)!);
    const rowCount = Math.floor(MAX_BATCH_TOKENS / paddedLength);
    batches.unshift(remainingItems.splice(-clamp(rowCount, 1, MAX_BATCH_ROWS)));
  }
  return interleaveEnds(batches).reverse();
}
