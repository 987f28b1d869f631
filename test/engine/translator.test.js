import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {setUpModelServices} from './setUpModelServices';

async function setUpTranslator(langs = ['en-fr']) {
  const {modelStore, translator, runtime, server} = await setUpModelServices();
  for (const lang of langs) {
    await modelStore.download(lang, () => {});
  }
  // Translation must work offline.
  server.stopServer();
  runtime.stepRowCounts = [];
  const translateText = (text, signal) =>
    translator.translate(text, '', 'en', 'fr', signal);
  const translateAll = texts =>
    Promise.all(texts.map(text => translateText(text)));
  return {translator, runtime, translateText, translateAll};
}

describe('decoding', () => {
  test('resolves each concurrent call with its own translation', async () => {
    const {translateAll} = await setUpTranslator();
    const word = fc.constantFrom('one', 'two', 'three', 'four', 'five');
    const sentenceLists = fc.array(fc.array(word), {
      maxLength: 200,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(sentenceLists, async sentences => {
        const outputs = await translateAll(
          sentences.map(words => words.join(' ')),
        );
        expect(outputs).toEqual(
          sentences.map(words => words.toReversed().join(' ')),
        );
      }),
      {numRuns: 25},
    );
  });

  test('decodes a repeated sentence once', async () => {
    const {runtime, translateAll} = await setUpTranslator();
    await translateAll(['one', 'two', 'one', 'one']);
    expect(runtime.stepRowCounts).toEqual([2, 2]);
  });

  test('removes finished rows from the batch', async () => {
    const {runtime, translateAll} = await setUpTranslator();
    await translateAll(['one two three', 'one', 'one two']);
    expect(runtime.stepRowCounts).toEqual([3, 3, 2, 1]);
  });

  test('resolves a short sentence before its batch finishes', async () => {
    const {runtime, translateText} = await setUpTranslator();
    const longCall = translateText('one two three four five');
    await translateText('one');
    expect(runtime.stepRowCounts).toHaveLength(2);
    await longCall;
  });

  test('stops a looping row at twice its source length plus ten', async () => {
    const {runtime, translateText} = await setUpTranslator();
    await translateText('one loop');
    // One more step offers the end-of-sentence token.
    expect(runtime.stepRowCounts).toHaveLength(2 * 3 + 10 + 1);
  });

  test('discards an output that is truncated at the length limit', async () => {
    const {translateText} = await setUpTranslator();
    expect(await translateText('one loop')).toBe('');
  });

  test('starts the source with the token of the target language', async () => {
    const {translator} = await setUpTranslator(['en-ar']);
    expect(await translator.translate('one', '', 'en', 'ar')).toBe(
      'one>>ara<<',
    );
  });
});

describe('cancellation', () => {
  test('runs no step after the one during which it was aborted', async () => {
    const {translator, runtime, translateText} = await setUpTranslator();
    const controller = new AbortController();
    runtime.onStep = () => controller.abort();

    const call = translateText('one two three', controller.signal);

    await expect(call).rejects.toMatchObject({name: 'AbortError'});
    await translator.releaseModel();
    expect(runtime.stepRowCounts).toHaveLength(1);
  });

  test('loads no model for a call that is already aborted', async () => {
    const {runtime, translateText} = await setUpTranslator();
    const call = translateText('one', AbortSignal.abort());
    await expect(call).rejects.toMatchObject({name: 'AbortError'});
    expect(runtime.openSessionCount).toBe(0);
  });

  test('completes concurrent calls that have another signal', async () => {
    const {runtime, translateText} = await setUpTranslator();
    const controller = new AbortController();
    runtime.onStep = () => controller.abort();

    const results = await Promise.allSettled([
      translateText('one two', controller.signal),
      translateText('one two'),
    ]);

    expect(results).toMatchObject([{status: 'rejected'}, {value: 'two one'}]);
  });
});

describe('sessions', () => {
  test('keeps one model in memory when two pairs are requested at once', async () => {
    const {translator, runtime} = await setUpTranslator(['he-en', 'en-fr']);
    await Promise.all([
      translator.translate('one', '', 'he', 'en'),
      translator.translate('one', '', 'en', 'fr'),
    ]);
    expect(runtime.peakSessionCount).toBe(2);
  });

  test('releaseModel frees the encoder and the decoder', async () => {
    const {translator, runtime, translateText} = await setUpTranslator();
    await translateText('one');
    await translator.releaseModel();
    expect(runtime.openSessionCount).toBe(0);
  });
});

describe('errors', () => {
  test.each([
    ['model_not_downloaded', 'en', 'de'],
    ['unsupported_pair', 'fr', 'de'],
  ])('rejects with %s for %s to %s', async (code, sourceLang, targetLang) => {
    const {translator} = await setUpTranslator();
    const call = translator.translate('one', '', sourceLang, targetLang);
    await expect(call).rejects.toMatchObject({code});
  });

  test('converts a string rejection of the runtime to a ModelError', async () => {
    const {runtime, translateText} = await setUpTranslator();
    runtime.onStep = () => Promise.reject('Allocation failed.');
    await expect(translateText('one')).rejects.toMatchObject({
      code: 'inference_failed',
      message: expect.stringContaining('Allocation failed.'),
    });
  });

  test('translates again after a failure', async () => {
    const {runtime, translateText} = await setUpTranslator();
    runtime.onStep = () => Promise.reject('Allocation failed.');
    await Promise.allSettled([translateText('one')]);
    runtime.onStep = () => {};
    expect(await translateText('one two')).toBe('two one');
  });
});
