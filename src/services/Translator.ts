import type {LanguageTag} from '../types/language';

export interface Translator {
  /**
   * Translates one sentence along one RouteStep. `context` is the neighbouring
   * cue. Callers may issue many calls concurrently, so that the implementation
   * can batch them. Resolves to an empty string when the model does not finish
   * the sentence. Rejects with AppError or AbortError.
   */
  translate(
    text: string,
    context: string,
    sourceLang: LanguageTag,
    targetLang: LanguageTag,
    signal?: AbortSignal,
  ): Promise<string>;
  /** Frees the loaded model. The next `translate` call loads it again. */
  releaseModel(): Promise<void>;
}
