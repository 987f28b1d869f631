import {Tokenizer} from '@huggingface/tokenizers';

/** Converts between text and token ids. tokenizer.json defines the normalisation. */
export class MarianTokenizer {
  private readonly tokenizer: Tokenizer;

  constructor(definitionJson: string) {
    this.tokenizer = new Tokenizer(JSON.parse(definitionJson), {
      // The clean-up would remove the space that French puts before "?" and "!".
      clean_up_tokenization_spaces: false,
    });
  }

  /** Returns the ids of `targetToken`, of `text` and of the end-of-sentence token. */
  encodeText(text: string, targetToken?: string): number[] {
    const {ids} = this.tokenizer.encode(text);
    return targetToken ? [this.getTokenId(targetToken), ...ids] : ids;
  }

  decodeIds(ids: number[]): string {
    // The library throws for an empty array.
    return ids.length === 0 ? '' : this.tokenizer.decode(ids);
  }

  private getTokenId(token: string): number {
    const id = this.tokenizer.token_to_id(token);
    if (id === undefined) {
      throw new Error(`The vocabulary has no token "${token}".`);
    }
    return id;
  }
}
