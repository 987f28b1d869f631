/** Lower than the score of any token, so that only uncovered characters are unknown. */
const UNKNOWN_SCORE = -1e6;

/** SentencePiece's marker for the start of a word. */
const WORD_START = '▁';

type Normalizer =
  {type: 'Replace'; pattern: {Regex: string}; content: string} | {type: 'NFKC'};

/** The fields of tokenizer.json that the app reads. */
export interface TokenizerDefinition {
  normalizer: {normalizers: Normalizer[]};
  model: {unk_id: number; vocab: [token: string, score: number][]};
}

interface Segmentation {
  score: number;
  ids: number[];
}

function createNormalizer(normalizer: Normalizer): (text: string) => string {
  if (normalizer.type === 'NFKC') {
    return text => text.normalize('NFKC');
  }
  const pattern = new RegExp(normalizer.pattern.Regex, 'g');
  return text => text.replace(pattern, normalizer.content);
}

/**
 * A SentencePiece unigram tokenizer. It looks tokens up in a Map because the
 * trie that tokenizer libraries build blocks Hermes for hundreds of milliseconds.
 */
export class MarianTokenizer {
  private readonly model: TokenizerDefinition['model'];
  private readonly normalizers: ((text: string) => string)[];
  private readonly idsByToken = new Map<string, number>();
  private readonly idsByWord = new Map<string, number[]>();
  private readonly maxTokenLength: number = 0;

  constructor(
    {model, normalizer}: TokenizerDefinition,
    private readonly eosId: number,
  ) {
    this.model = model;
    this.normalizers = normalizer.normalizers.map(createNormalizer);
    for (let id = 0; id < model.vocab.length; id++) {
      const token = this.getToken(id);
      this.idsByToken.set(token, id);
      this.maxTokenLength = Math.max(this.maxTokenLength, token.length);
    }
  }

  /** Returns the ids of `targetToken`, of `text` and of the end-of-sentence token. */
  encodeText(text: string, targetToken?: string): number[] {
    const normalizedText = this.normalizers.reduce(
      (result, normalizeText) => normalizeText(result),
      text,
    );
    const words = normalizedText.match(/\S+/g) ?? [];
    const textIds = words.flatMap(word => this.encodeWord(word));
    const prefixIds = targetToken ? [this.getTokenId(targetToken)] : [];
    return [...prefixIds, ...textIds, this.eosId];
  }

  decodeIds(ids: readonly number[]): string {
    const text = ids.map(id => this.getToken(id)).join('');
    return text.replaceAll(WORD_START, ' ').trim();
  }

  private encodeWord(word: string): number[] {
    const ids = this.idsByWord.get(word) ?? this.segmentWord(WORD_START + word);
    this.idsByWord.set(word, ids);
    return ids;
  }

  /** Viterbi search: `best[end]` is the highest-scoring segmentation of `word.slice(0, end)`. */
  private segmentWord(word: string): number[] {
    const best: Segmentation[] = [{score: 0, ids: []}];
    for (let end = 1; end <= word.length; end++) {
      let segmentation = this.appendUnknown(best[end - 1]!);
      const firstStart = Math.max(0, end - this.maxTokenLength);
      for (let start = firstStart; start < end; start++) {
        const id = this.idsByToken.get(word.slice(start, end));
        if (id === undefined) {
          continue;
        }
        const prefix = best[start]!;
        const score = prefix.score + this.getScore(id);
        if (score > segmentation.score) {
          segmentation = {score, ids: [...prefix.ids, id]};
        }
      }
      best.push(segmentation);
    }
    return best[word.length]!.ids;
  }

  /** Consecutive unknown characters share one id. */
  private appendUnknown({score, ids}: Segmentation): Segmentation {
    const unknownId = this.model.unk_id;
    return {
      score: score + UNKNOWN_SCORE,
      ids: ids.at(-1) === unknownId ? ids : [...ids, unknownId],
    };
  }

  private getToken(id: number): string {
    return this.model.vocab[id]![0];
  }

  private getScore(id: number): number {
    return this.model.vocab[id]![1];
  }

  private getTokenId(token: string): number {
    const id = this.idsByToken.get(token);
    if (id === undefined) {
      throw new Error(`The vocabulary has no token "${token}".`);
    }
    return id;
  }
}
