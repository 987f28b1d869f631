import {AbortError} from '../../services/abort';
import type {LanguageTag} from '../../types/language';
import {forEachInSlices} from '../timeSlices';
import {decodeBatch, type BatchRow, type Network} from './decodeBatch';
import type {MarianTokenizer} from './MarianTokenizer';
import {ModelError} from './ModelError';
import {TARGET_TOKENS} from './modelLanguages';
import {planBatches} from './planBatches';

export interface Translation {
  text: string;
  /** The output reached its length limit before the model ended the sentence. */
  isTruncated: boolean;
}

export interface SentenceRequest {
  text: string;
  onTranslated(translation: Translation): void;
}

/** A model in memory. */
export class MarianModel {
  constructor(
    private readonly network: Network,
    private readonly tokenizer: MarianTokenizer,
  ) {}

  /** Reports each result as soon as it is decoded. Rejects with ModelError or AbortError. */
  async translateSentences(
    requests: readonly SentenceRequest[],
    targetLang: LanguageTag,
    signal?: AbortSignal,
  ): Promise<void> {
    try {
      const rows: BatchRow[] = [];
      await forEachInSlices(
        requests,
        request => rows.push(this.createRow(request, targetLang)),
        signal,
      );
      for (const batch of planBatches(rows, row => row.sourceIds.length)) {
        await decodeBatch(this.network, batch, signal);
      }
    } catch (error) {
      throw error instanceof AbortError
        ? error
        : new ModelError('inference_failed', `Inference failed: ${error}`);
    }
  }

  async releaseSessions(): Promise<void> {
    const {encoder, decoder} = this.network;
    await Promise.all([encoder.release(), decoder.release()]);
  }

  private createRow(
    {text, onTranslated}: SentenceRequest,
    targetLang: LanguageTag,
  ): BatchRow {
    return {
      sourceIds: this.tokenizer.encodeText(text, TARGET_TOKENS[targetLang]),
      onFinish: (outputIds, isTruncated) =>
        onTranslated({text: this.tokenizer.decodeIds(outputIds), isTruncated}),
    };
  }
}
