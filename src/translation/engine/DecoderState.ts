import {Tensor} from 'onnxruntime-common';
import type {
  NamedTensors,
  RuntimeSession,
} from '../../services/InferenceRuntime';
import type {ModelConfig} from './modelFiles';
import {
  createIntegerMatrix,
  getTensor,
  readIntegers,
  selectRowsInPlace,
} from './tensors';

/** The graph computes the argmax, so the logits are never copied to JavaScript. */
const NEXT_TOKEN_OUTPUT = 'next_token_ids';

function listCacheNames(
  config: ModelConfig,
  stack: 'encoder' | 'decoder',
): string[] {
  return Array.from({length: config.decoder_layers}, (_, layer) => [
    `${layer}.${stack}.key`,
    `${layer}.${stack}.value`,
  ]).flat();
}

/** The decoder inputs of one batch that persist between steps: the encoded source and the attention cache. */
export class DecoderState {
  private readonly tensors: NamedTensors;
  private isFirstStep = true;
  /** The cache entries that the next step outputs. */
  private cacheNames: string[];

  constructor(
    private readonly session: RuntimeSession,
    private readonly config: ModelConfig,
    source: {rowCount: number; hiddenStates: Tensor; attentionMask: Tensor},
  ) {
    const headCount = config.decoder_attention_heads;
    const dims = [source.rowCount, headCount, 0, config.d_model / headCount];
    const emptyCache = new Tensor('float32', [], dims);
    this.cacheNames = [
      ...listCacheNames(config, 'decoder'),
      ...listCacheNames(config, 'encoder'),
    ];
    this.tensors = {
      encoder_hidden_states: source.hiddenStates,
      encoder_attention_mask: source.attentionMask,
    };
    for (const name of this.cacheNames) {
      this.tensors[`past_key_values.${name}`] = emptyCache;
    }
  }

  /** Takes the latest token id of each row and returns the next. */
  async runStep(tokenIds: readonly number[]): Promise<number[]> {
    const outputs = await this.session.run(
      {
        ...this.tensors,
        input_ids: createIntegerMatrix(tokenIds.map(id => [id])),
        use_cache_branch: new Tensor('bool', [!this.isFirstStep]),
      },
      [NEXT_TOKEN_OUTPUT, ...this.cacheNames.map(name => `present.${name}`)],
    );
    for (const name of this.cacheNames) {
      const present = getTensor(outputs, `present.${name}`);
      this.tensors[`past_key_values.${name}`] = present;
    }
    if (this.isFirstStep) {
      // The encoder entries are constant, and later steps output them empty.
      this.cacheNames = listCacheNames(this.config, 'decoder');
      this.isFirstStep = false;
    }
    return readIntegers(getTensor(outputs, NEXT_TOKEN_OUTPUT));
  }

  /** See `selectRowsInPlace` for the constraint on `sourceIndices`. */
  selectRows(sourceIndices: readonly number[]): void {
    for (const [name, tensor] of Object.entries(this.tensors)) {
      this.tensors[name] = selectRowsInPlace(tensor, sourceIndices);
    }
  }
}
