import {AbortError, throwIfAborted} from '../../src/services/abort';

/**
 * Resolves after `delayMs`, or rejects with AbortError when `signal` aborts.
 * A delay of 0 starts no timer, and a delay of Infinity never resolves.
 */
export async function waitForDelay(
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  if (delayMs === 0) {
    return;
  }
  await new Promise<void>((resolve, reject) => {
    const timer = Number.isFinite(delayMs)
      ? setTimeout(handleTimeout, delayMs)
      : undefined;
    signal?.addEventListener('abort', handleAbort);

    function handleTimeout() {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }

    function handleAbort() {
      clearTimeout(timer);
      reject(new AbortError());
    }
  });
}
