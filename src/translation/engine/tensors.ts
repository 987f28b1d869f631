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

/** Copies row `sourceIndices[i]` of `data` to row `i`. `sourceIndices[i]` must be at least `i`. */
export function moveRows(
  data: Float32Array | BigInt64Array,
  rowSize: number,
  sourceIndices: readonly number[],
): void {
  sourceIndices.forEach((sourceIndex, index) => {
    if (sourceIndex !== index) {
      const start = sourceIndex * rowSize;
      data.copyWithin(index * rowSize, start, start + rowSize);
    }
  });
}

/** Returns a tensor of the rows `sourceIndices`. It applies `moveRows` to the buffer of `tensor`. */
export function selectRowsInPlace(
  tensor: Tensor,
  sourceIndices: readonly number[],
): Tensor {
  const data = tensor.data as Float32Array | BigInt64Array;
  const rowDims = tensor.dims.slice(1);
  const rowSize = rowDims.reduce((size, dim) => size * dim, 1);
  moveRows(data, rowSize, sourceIndices);
  const rowCount = sourceIndices.length;
  const selectedData = data.subarray(0, rowCount * rowSize);
  return new Tensor(tensor.type, selectedData, [rowCount, ...rowDims]);
}
