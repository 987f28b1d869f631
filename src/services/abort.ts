import {ServiceError} from './errors';

export const REQUEST_TIMEOUT_MS = 8000;

export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('The operation was aborted by its signal.');
  }
}

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new AbortError();
  }
}

/**
 * Runs `request` with a signal that aborts after REQUEST_TIMEOUT_MS or with
 * `parentSignal`. Rejects at that moment even if `request` ignores the signal.
 */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  throwIfAborted(parentSignal);
  const controller = new AbortController();
  let interrupt: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    interrupt = error => {
      reject(error);
      controller.abort();
    };
  });
  const handleParentAbort = () => interrupt(new AbortError());
  const timer = setTimeout(() => {
    const message = `Request exceeded ${REQUEST_TIMEOUT_MS} ms.`;
    interrupt(new ServiceError('timeout', message));
  }, REQUEST_TIMEOUT_MS);

  parentSignal?.addEventListener('abort', handleParentAbort);
  try {
    return await Promise.race([interruption, request(controller.signal)]);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', handleParentAbort);
  }
}
