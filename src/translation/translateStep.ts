import {AbortError, throwIfAborted} from '../services/abort';
import type {RouteStep} from '../services/ModelStore';
import type {Translator} from '../services/Translator';
import {cleanModelOutput} from './modelOutput';
import type {Sentence} from './sentences';
import {forEachInSlices} from './timeSlices';

export type TranslationStep = Pick<RouteStep, 'sourceLang' | 'targetLang'>;

/** A sentence and its context in one language of the route. */
export interface SentenceText {
  sentence: Sentence;
  text: string;
  context: string;
}

interface StepOptions {
  step: TranslationStep;
  translator: Translator;
  signal?: AbortSignal;
  onSentenceTranslated(): void;
}

/** Holds a whole film, so that the engine can sort and batch all of its sentences. */
export const MAX_PENDING_CALLS = 4000;

/** Issues all calls in one tick. An abort or the first failure cancels the remaining calls. */
async function translateConcurrently(
  inputs: readonly SentenceText[],
  {step, translator, signal, onSentenceTranslated}: StepOptions,
): Promise<{input: SentenceText; output: string}[]> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortCalls = () => controller.abort();
  const cancellation = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new AbortError()));
  });
  signal?.addEventListener('abort', abortCalls);

  const calls = inputs.map(async input => {
    const output = await translator.translate(
      input.text,
      input.context,
      step.sourceLang,
      step.targetLang,
      controller.signal,
    );
    throwIfAborted(controller.signal);
    onSentenceTranslated();
    return {input, output};
  });
  try {
    return await Promise.race([cancellation, Promise.all(calls)]);
  } catch (error) {
    abortCalls();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortCalls);
  }
}

/**
 * Translates `inputs` along one step and omits those with unusable output. The
 * context of each result is its neighbouring result, for use by the next step.
 */
export async function translateStep(
  inputs: readonly SentenceText[],
  options: StepOptions,
): Promise<SentenceText[]> {
  const results: {sentence: Sentence; text: string}[] = [];
  for (let start = 0; start < inputs.length; start += MAX_PENDING_CALLS) {
    const window = inputs.slice(start, start + MAX_PENDING_CALLS);
    await forEachInSlices(
      await translateConcurrently(window, options),
      ({input, output}) => {
        const text = cleanModelOutput(output, input.text);
        if (text !== undefined) {
          results.push({sentence: input.sentence, text});
        }
      },
      options.signal,
    );
  }
  return results.map(({sentence, text}, index) => {
    const neighbor = results[index - 1] ?? results[index + 1];
    return {sentence, text, context: neighbor?.text ?? ''};
  });
}
