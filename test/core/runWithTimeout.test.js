import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {runWithTimeout} from '../../src/services/abort';

const createPendingRequest = () => vi.fn(() => new Promise(() => {}));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a request is aborted with a timeout error after 8 seconds', async () => {
  const request = createPendingRequest();
  const outcome = runWithTimeout(request).catch(error => error);
  const [signal] = request.mock.lastCall;

  vi.advanceTimersByTime(7999);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
  expect(await outcome).toMatchObject({code: 'timeout'});
});

test('aborting the parent signal aborts the request', async () => {
  const request = createPendingRequest();
  const controller = new AbortController();
  const outcome = runWithTimeout(request, controller.signal);
  controller.abort();

  await expect(outcome).rejects.toMatchObject({name: 'AbortError'});
  expect(request.mock.lastCall[0].aborted).toBe(true);
});
