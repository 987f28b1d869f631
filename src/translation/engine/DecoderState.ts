import {Tensor} from 'onnxruntime-common';
import type {
  NamedTensors,
  RuntimeSession,
} from '../../services/InferenceRuntime';
import {listCacheNames, type ModelConfig} from './modelFiles';
import type {SelfAttentionCache} from './SelfAttentionCache';
import {
  createIntegerMatrix,
  getTensor,
  readIntegers,
  selectRowsInPlace,
} from './tensors';

/** The graph computes the argmax, so the logits are never copied to JavaScript. */
const NEXT_TOKEN_OUTPUT = 'next_token_ids';
const CACHE_UPDATE_OUTPUT = 'self_attention_update';

/** The decoder inputs of one batch that persist between steps: the encoded source and the attention caches. */
export class DecoderState {
  /** The encoder's output and mask, and the cross-attention cache. */
  private readonly sourceTensors: NamedTensors;
  private readonly crossAttentionNames: string[];
  private isFirstStep = true;

  constructor(
    private readonly session: RuntimeSession,
    private readonly selfAttentionCache: SelfAttentionCache,
    config: ModelConfig,
    source: {rowCount: number; hiddenStates: Tensor; attentionMask: Tensor},
  ) {
    const headCount = config.decoder_attention_heads;
    const dims = [source.rowCount, headCount, 0, config.d_model / headCount];
    const emptyCache = new Tensor('float32', [], dims);
    selfAttentionCache.startBatch(source.rowCount);
    this.crossAttentionNames = listCacheNames(config, 'encoder');
    this.sourceTensors = {
      encoder_hidden_states: source.hiddenStates,
      encoder_attention_mask: source.attentionMask,
    };
    for (const name of this.crossAttentionNames) {
      this.sourceTensors[`past_key_values.${name}`] = emptyCache;
    }
  }

  /** Takes the latest token id of each row and returns the next. */
  async runStep(tokenIds: readonly number[]): Promise<number[]> {
    // The cross-attention cache is constant, and only the first step outputs it.
    const cacheNames = this.isFirstStep ? this.crossAttentionNames : [];
    const outputs = await this.session.run(
      {
        ...this.sourceTensors,
        ...this.selfAttentionCache.getInputs(),
        input_ids: createIntegerMatrix(tokenIds.map(id => [id])),
        use_cache_branch: new Tensor('bool', [!this.isFirstStep]),
      },
      [
        NEXT_TOKEN_OUTPUT,
        CACHE_UPDATE_OUTPUT,
        ...cacheNames.map(name => `present.${name}`),
      ],
    );
    for (const name of cacheNames) {
      const present = getTensor(outputs, `present.${name}`);
      this.sourceTensors[`past_key_values.${name}`] = present;
    }
    this.selfAttentionCache.appendStep(getTensor(outputs, CACHE_UPDATE_OUTPUT));
    this.isFirstStep = false;
    return readIntegers(getTensor(outputs, NEXT_TOKEN_OUTPUT));
  }

  /** See `moveRows` for the constraint on `sourceIndices`. */
  selectRows(sourceIndices: readonly number[]): void {
    this.selfAttentionCache.selectRows(sourceIndices);
    for (const [name, tensor] of Object.entries(this.sourceTensors)) {
      this.sourceTensors[name] = selectRowsInPlace(tensor, sourceIndices);
    }
  }
}
