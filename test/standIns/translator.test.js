import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createTranslatorStandIn} from '../../dev/standIns/translator';
import {AbortError} from '../../src/services/abort';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function translateTexts(texts, delayMs, signal) {
  const translator = createTranslatorStandIn({getDelayMs: () => delayMs});
  return texts.map(text => translator.translate(text, '', 'en', 'fr', signal));
}

test('tags the text with the target language', async () => {
  expect(await translateTexts(['Hello.'], 0)[0]).toBe('[fr] Hello.');
});

test('runs one call at a time', async () => {
  const handleResult = vi.fn();
  translateTexts(['a', 'b', 'c'], 100).forEach(call => call.then(handleResult));
  await vi.advanceTimersByTimeAsync(250);

  expect(handleResult).toHaveBeenCalledTimes(2);
});

test('rejects running and queued calls on abort', async () => {
  const controller = new AbortController();
  const results = Promise.allSettled(
    translateTexts(['a', 'b'], 100, controller.signal),
  );
  await vi.advanceTimersByTimeAsync(50);
  controller.abort();

  expect((await results).map(({reason}) => reason)).toEqual([
    new AbortError(),
    new AbortError(),
  ]);
});
