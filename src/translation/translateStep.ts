import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import {AbortError, throwIfAborted} from '../services/abort';
import type {RouteStep} from '../services/ModelStore';
import type {Translator} from '../services/Translator';
import {cleanModelOutput} from './modelOutput';
import type {Sentence} from './sentences';
import {joinTexts, measureWidth, splitEvenly} from './textBreaks';

export type TranslationStep = Pick<RouteStep, 'sourceLang' | 'targetLang'>;

interface ModelInput {
  text: string;
  context: string;
}

interface Translation {
  text: string;
  /** False when part of `text` is still in an earlier language of the route. */
  isComplete: boolean;
}

/** A sentence and its context in one language of the route. */
export interface SentenceText extends ModelInput, Translation {
  sentence: Sentence;
}

/** The result of one call to the translator. */
interface Attempt {
  input: ModelInput;
  /** Undefined when the output is unusable. */
  text?: string;
  /** The inputs to retry after unusable output. */
  halves: ModelInput[];
}

interface CallOptions {
  step: TranslationStep;
  translator: Translator;
  signal?: AbortSignal;
}

interface AttemptOptions extends CallOptions {
  onAttempt(attempt: Attempt): void;
}

interface StepOptions extends CallOptions {
  /** `fraction` is the share of characters done. Retries add to the total. */
  onProgress(fraction: number): void;
}

/** Holds a whole film, so that the engine can sort and batch all of its sentences. */
export const MAX_PENDING_CALLS = 4000;

/** The halves of narrower text are too short to translate on their own. */
const MIN_RETRY_WIDTH = 40;

/** Returns no halves when `input` cannot be split. */
function splitInHalf({text, context}: ModelInput): ModelInput[] {
  const width = measureWidth(text);
  const halves = splitEvenly(text, 2, width / 4);
  return width >= MIN_RETRY_WIDTH && halves.length === 2
    ? halves.map(half => ({text: half.trim(), context}))
    : [];
}

function createAttempt(input: ModelInput, output: string): Attempt {
  const text = cleanModelOutput(output, input.text);
  return {input, text, halves: text === undefined ? splitInHalf(input) : []};
}

function sumTextLengths(inputs: readonly ModelInput[]): number {
  return sumBy(inputs, ({text}) => text.length);
}

/** Issues all calls in one tick. An abort or the first failure cancels the remaining calls. */
async function translateConcurrently(
  inputs: readonly ModelInput[],
  {step, translator, signal, onAttempt}: AttemptOptions,
): Promise<Attempt[]> {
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
    const attempt = createAttempt(input, output);
    onAttempt(attempt);
    return attempt;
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
 * Returns the usable translations of `inputs`. Models fail mostly on long input,
 * so unusable output is retried in halves. A half that still fails keeps its text.
 */
async function translateWithRetries(
  inputs: readonly ModelInput[],
  options: AttemptOptions,
): Promise<Map<ModelInput, Translation>> {
  const translations = new Map<ModelInput, Translation>();
  if (inputs.length === 0) {
    return translations;
  }

  const attempts: Attempt[] = [];
  for (const window of chunk(inputs, MAX_PENDING_CALLS)) {
    attempts.push(...(await translateConcurrently(window, options)));
  }
  const halfTranslations = await translateWithRetries(
    attempts.flatMap(({halves}) => halves),
    options,
  );
  for (const {input, text, halves} of attempts) {
    if (text !== undefined) {
      translations.set(input, {text, isComplete: true});
    } else if (halves.some(half => halfTranslations.has(half))) {
      const texts = halves.map(
        half => halfTranslations.get(half)?.text ?? half.text,
      );
      translations.set(input, {
        text: joinTexts(texts),
        isComplete: halves.every(
          half => halfTranslations.get(half)?.isComplete,
        ),
      });
    }
  }
  return translations;
}

/**
 * Translates `inputs` along one step and omits those with unusable output. The
 * context of each result is its neighbouring result, for use by the next step.
 */
export async function translateStep(
  inputs: readonly SentenceText[],
  options: StepOptions,
): Promise<SentenceText[]> {
  let doneLength = 0;
  let totalLength = sumTextLengths(inputs);
  const translations = await translateWithRetries(inputs, {
    ...options,
    onAttempt({input, halves}) {
      doneLength += input.text.length;
      totalLength += sumTextLengths(halves);
      options.onProgress(doneLength / totalLength);
    },
  });
  const results = inputs.flatMap(input => {
    const translation = translations.get(input);
    if (!translation) {
      return [];
    }
    const isComplete = input.isComplete && translation.isComplete;
    return {sentence: input.sentence, text: translation.text, isComplete};
  });
  return results.map((result, index) => {
    const neighbor = results[index - 1] ?? results[index + 1];
    return {...result, context: neighbor?.text ?? ''};
  });
}
