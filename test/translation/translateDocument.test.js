import {afterEach, describe, expect, test, vi} from 'vitest';
import {AbortError} from '../../src/services/abort';
import {forEachInSlices} from '../../src/translation/timeSlices';
import {MAX_PENDING_CALLS} from '../../src/translation/translateStep';
import {createSrt} from '../subtitles/samples';
import {translateSource} from './translateSource';

const SOURCE = createSrt('Eins.', 'Zwei.', '♪', 'Drei.');

const waitForever = () => new Promise(() => {});

afterEach(() => {
  vi.restoreAllMocks();
});

describe('two steps', () => {
  const steps = [
    {sourceLang: 'de', targetLang: 'en'},
    {sourceLang: 'en', targetLang: 'fr'},
  ];
  const addLanguage = (text, _context, _sourceLang, targetLang) =>
    `${targetLang} ${text}`;

  test('finishes the first step before the second', async () => {
    const {inputs} = await translateSource(SOURCE, {
      steps,
      translate: addLanguage,
    });
    expect(inputs).toEqual([
      'Eins.',
      'Zwei.',
      'Drei.',
      'en Eins.',
      'en Zwei.',
      'en Drei.',
    ]);
  });

  test('passes English context to the second step', async () => {
    const translate = vi.fn(addLanguage);
    await translateSource(SOURCE, {steps, translate});
    expect(translate.mock.lastCall.slice(0, 4)).toEqual([
      'en Drei.',
      'en Zwei.',
      'en',
      'fr',
    ]);
  });

  test('skips the second step after unusable output', async () => {
    const {inputs} = await translateSource(SOURCE, {
      steps,
      translate: () => '',
    });
    expect(inputs).toEqual(['Eins.', 'Zwei.', 'Drei.']);
  });

  test('reports increasing progress that ends at the cue count', async () => {
    const onProgress = vi.fn();
    await translateSource(SOURCE, {steps, onProgress});
    expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3, 4]);
  });
});

describe('retries after unusable output', () => {
  const source = createSrt(
    'If the fog has lifted by noon,',
    'we sail for the islands.',
  );

  test('translates the halves of a long sentence', async () => {
    const outputs = {
      'If the fog has lifted by noon,': 'Si la brume se lève à midi,',
      'we sail for the islands.': 'on part vers les îles.',
    };
    const {texts} = await translateSource(source, {
      translate: text => outputs[text] ?? '',
    });
    expect(texts).toEqual(Object.values(outputs));
  });

  test('keeps the source text of a half that fails', async () => {
    const translate = text =>
      text.startsWith('we') ? 'on part vers les îles.' : '';
    const {texts} = await translateSource(source, {translate});
    expect(texts).toEqual([
      'If the fog has lifted by noon,',
      'on part vers les îles.',
    ]);
  });
});

describe('progress', () => {
  const longSentence =
    'If the fog has lifted by noon, we sail for the islands.';

  /** Cues without speech pad the file to 100 cues, so each value is a percentage. */
  async function listProgress(sentences, translate) {
    const padding = new Array(100 - sentences.length).fill('♪');
    const onProgress = vi.fn();
    await translateSource(createSrt(...sentences, ...padding), {
      translate,
      onProgress,
    });
    return onProgress.mock.calls.flat();
  }

  test('advances in proportion to sentence length', async () => {
    expect(await listProgress(['Wait.', longSentence])).toEqual([8, 99, 100]);
  });

  test('includes the retried halves of a sentence', async () => {
    const translate = text => (text === longSentence ? '' : text);
    expect(await listProgress([longSentence], translate)).toEqual([
      50, 77, 99, 100,
    ]);
  });
});

describe('scheduling', () => {
  test('issues calls in bounded windows, each in one tick', async () => {
    const batchSizes = [];
    const pendingCalls = [];
    function flushCalls() {
      batchSizes.push(pendingCalls.length);
      pendingCalls.splice(0).forEach(resolve => resolve('Oui.'));
    }
    const translate = () =>
      new Promise(resolve => {
        if (pendingCalls.push(resolve) === 1) {
          setTimeout(flushCalls);
        }
      });
    const texts = new Array(MAX_PENDING_CALLS + 5).fill('Yes.');
    await translateSource(createSrt(...texts), {translate});
    expect(batchSizes).toEqual([MAX_PENDING_CALLS, 5]);
  });

  test('yields to the event loop when a slice expires', async () => {
    let nowMs = 0;
    vi.spyOn(Date, 'now').mockImplementation(() => nowMs);
    const events = [];
    await forEachInSlices(['first', 'second'], item => {
      events.push(item);
      setTimeout(() => events.push('timer'));
      nowMs += 100;
    });
    expect(events).toEqual(['first', 'timer', 'second']);
  });
});

describe('cancellation and failure', () => {
  test('makes no call when the signal is already aborted', async () => {
    const translate = vi.fn();
    const result = translateSource(SOURCE, {
      translate,
      signal: AbortSignal.abort(),
    });
    await expect(result).rejects.toThrow(AbortError);
    expect(translate).not.toHaveBeenCalled();
  });

  test('rejects on abort even if the translator ignores the signal', async () => {
    const controller = new AbortController();
    const translate = vi.fn(waitForever);
    const result = translateSource(SOURCE, {
      translate,
      signal: controller.signal,
    });
    await vi.waitUntil(() => translate.mock.calls.length > 0, {
      timeout: 30_000,
    });
    controller.abort();
    await expect(result).rejects.toThrow(AbortError);
  });

  test('reports no progress after an abort', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn(() => controller.abort());
    const result = translateSource(SOURCE, {
      onProgress,
      signal: controller.signal,
    });
    await expect(result).rejects.toThrow(AbortError);
    expect(onProgress).toHaveBeenCalledOnce();
  });

  test('a failed call aborts the remaining calls', async () => {
    const error = new Error('Inference failed.');
    const translate = vi.fn(waitForever).mockRejectedValueOnce(error);
    await expect(translateSource(SOURCE, {translate})).rejects.toBe(error);
    expect(translate.mock.lastCall.at(-1).aborted).toBe(true);
  });
});
