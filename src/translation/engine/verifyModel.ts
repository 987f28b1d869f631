import {hasLetters} from '../punctuation';
import type {Translation} from './MarianModel';
import type {ModelCache} from './ModelCache';
import type {OpusMtModel} from './modelCatalog';
import {ModelError} from './ModelError';

/**
 * Loads a downloaded model, translates its sample sentence and frees it.
 * Rejects with ModelError or AbortError.
 */
export async function verifyModel(
  {lang, targetLang, sampleSentence}: OpusMtModel,
  modelCache: ModelCache,
  signal?: AbortSignal,
): Promise<void> {
  let output: Translation | undefined;
  const request = {
    text: sampleSentence,
    onTranslated(translation: Translation) {
      output = translation;
    },
  };
  await Promise.all([
    modelCache.runWithModel(
      lang,
      model => model.translateSentences([request], targetLang, signal),
      signal,
    ),
    // Queued behind the translation, so it also runs after a failure or an abort.
    modelCache.releaseModel(),
  ]);

  if (!output || output.isTruncated || !hasLetters(output.text)) {
    throw new ModelError(
      'verification_failed',
      `Model "${lang}" translated its sample as ${JSON.stringify(output)}.`,
    );
  }
}
