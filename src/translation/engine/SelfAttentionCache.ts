import {Tensor} from 'onnxruntime-common';
import type {NamedTensors} from '../../services/InferenceRuntime';
import {listCacheNames, type ModelConfig} from './modelFiles';
import {moveRows} from './tensors';

const GROWTH_FACTOR = 2;

function ensureCapacity(buffer: Float32Array, length: number): Float32Array {
  if (buffer.length >= length) {
    return buffer;
  }
  const largerBuffer = new Float32Array(length * GROWTH_FACTOR);
  largerBuffer.set(buffer);
  return largerBuffer;
}

/**
 * The keys and values of the tokens that a batch has output, each of shape
 * [step, row, d_model]. A step appends to buffers that every batch reuses, so
 * the runtime never copies the whole cache to JavaScript.
 */
export class SelfAttentionCache {
  private readonly entries: {name: string; buffer: Float32Array}[];
  private readonly rowSize: number;
  private rowCount = 0;
  private stepCount = 0;

  constructor(config: ModelConfig) {
    const names = listCacheNames(config, 'decoder');
    this.entries = names.map(name => ({name, buffer: new Float32Array()}));
    this.rowSize = config.d_model;
  }

  /** Discards the previous batch. */
  startBatch(rowCount: number): void {
    this.rowCount = rowCount;
    this.stepCount = 0;
  }

  getInputs(): NamedTensors {
    const dims = [this.stepCount, this.rowCount, this.rowSize];
    const length = this.stepCount * this.getStepSize();
    return Object.fromEntries(
      this.entries.map(({name, buffer}) => [
        `past_key_values.${name}`,
        new Tensor('float32', buffer.subarray(0, length), dims),
      ]),
    );
  }

  /** `update` has the shape [entry, row, d_model], in the order of `listCacheNames`. */
  appendStep(update: Tensor): void {
    const data = update.data as Float32Array;
    const stepSize = this.getStepSize();
    const offset = this.stepCount * stepSize;
    this.entries.forEach((entry, index) => {
      const start = index * stepSize;
      entry.buffer = ensureCapacity(entry.buffer, offset + stepSize);
      entry.buffer.set(data.subarray(start, start + stepSize), offset);
    });
    this.stepCount += 1;
  }

  /** See `moveRows` for the constraint on `sourceIndices`. */
  selectRows(sourceIndices: readonly number[]): void {
    const newStepSize = sourceIndices.length * this.rowSize;
    for (const {buffer} of this.entries) {
      for (let step = 0; step < this.stepCount; step++) {
        const start = step * this.getStepSize();
        moveRows(buffer.subarray(start), this.rowSize, sourceIndices);
        buffer.copyWithin(step * newStepSize, start, start + newStepSize);
      }
    }
    this.rowCount = sourceIndices.length;
  }

  private getStepSize(): number {
    return this.rowCount * this.rowSize;
  }
}
