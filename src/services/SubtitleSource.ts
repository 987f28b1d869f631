import type {LanguageTag} from '../types/language';
import type {SubtitleResult} from '../types/subtitle';

/** Both methods reject with ServiceError. The caller applies the timeout. */
export interface SubtitleSource {
  /** `languages` is a hint: a source may return results in other languages. */
  search(
    titleId: string,
    season: number | undefined,
    episode: number | undefined,
    languages: readonly LanguageTag[],
    signal?: AbortSignal,
  ): Promise<SubtitleResult[]>;
  /** Resolves to the bytes of a subtitle file or of a zip archive. */
  download(sourceFileId: string, signal?: AbortSignal): Promise<Uint8Array>;
}
