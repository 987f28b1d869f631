import {Tensor} from 'onnxruntime-common';
import type {NamedTensors} from '../../services/InferenceRuntime';

/** Returns an int64 matrix. Short rows are padded on the right with `padValue`. */
export function createIntegerMatrix(
  rows: readonly (readonly number[])[],
  padValue = 0,
): Tensor {
  const columnCount = Math.max(...rows.map(row => row.length));
  const data = new BigInt64Array(rows.length * columnCount);
  data.fill(BigInt(padValue));
  rows.forEach((row, index) => data.set(row.map(BigInt), index * columnCount));
  return new Tensor('int64', data, [rows.length, columnCount]);
}

export function readIntegers(tensor: Tensor): number[] {
  return Array.from(tensor.data as BigInt64Array, Number);
}

export function getTensor(tensors: NamedTensors, name: string): Tensor {
  const tensor = tensors[name];
  if (!tensor) {
    throw new Error(`The model has no output "${name}".`);
  }
  return tensor;
}

/**
 * Returns a tensor whose row `i` is row `sourceIndices[i]` of `tensor`. It
 * overwrites the buffer of `tensor`, so `sourceIndices[i]` must be at least `i`.
 */
export function selectRowsInPlace(
  tensor: Tensor,
  sourceIndices: readonly number[],
): Tensor {
  const data = tensor.data as Float32Array | BigInt64Array;
  const rowDims = tensor.dims.slice(1);
  const rowSize = rowDims.reduce((size, dim) => size * dim, 1);
  sourceIndices.forEach((sourceIndex, index) => {
    if (sourceIndex !== index) {
      const start = sourceIndex * rowSize;
      data.copyWithin(index * rowSize, start, start + rowSize);
    }
  });
  const rowCount = sourceIndices.length;
  const selectedData = data.subarray(0, rowCount * rowSize);
  return new Tensor(tensor.type, selectedData, [rowCount, ...rowDims]);
}
