import {throwIfAborted} from '../services/abort';

/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/** Calls `visit` for each item and yields to the event loop between time slices. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  let deadline = 0;
  for (const item of items) {
    if (Date.now() >= deadline) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      throwIfAborted(signal);
      deadline = Date.now() + SLICE_DURATION_MS;
    }
    visit(item);
  }
}
