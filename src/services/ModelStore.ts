import type {LanguageTag} from '../types/language';

export interface ModelInfo {
  /** Identifier of the model: its language pair, such as `en-he`. */
  lang: string;
  /** Display name, such as "English → Hebrew". */
  name: string;
  /** Estimated download size. */
  sizeBytes: number;
}

export interface RouteStep {
  sourceLang: LanguageTag;
  targetLang: LanguageTag;
  model: ModelInfo;
}

export interface ModelCatalog {
  /** Returns one step, two steps through English, or undefined for an unsupported pair. */
  findRoute(
    sourceLang: LanguageTag,
    targetLang: LanguageTag,
  ): RouteStep[] | undefined;
  findModel(lang: string): ModelInfo | undefined;
}

export interface ModelStore {
  /**
   * Writes the model to app storage and resolves once it is verified to translate.
   * `onProgress` receives 0 to 100. Rejects with AppError or AbortError.
   */
  download(
    lang: string,
    onProgress: (percent: number) => void,
    signal?: AbortSignal,
  ): Promise<{sizeBytes: number}>;
  deleteModel(lang: string): Promise<void>;
}
