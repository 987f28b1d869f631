import {Tensor} from 'onnxruntime-common';
import {beforeEach, expect, test} from 'vitest';
import {SelfAttentionCache} from '../../src/translation/engine/SelfAttentionCache';

const ROW_SIZE = 2;
let cache;

const createRows = rowIds => rowIds.flatMap(id => [id, -id]);
const getKeys = () => cache.getInputs()['past_key_values.0.decoder.key'];

function appendStep(keyIds, valueIds = keyIds) {
  const data = createRows([...keyIds, ...valueIds]);
  cache.appendStep(new Tensor('float32', data, [2, keyIds.length, ROW_SIZE]));
}

function expectSteps(steps) {
  const {data, dims} = getKeys();
  expect(dims).toEqual([steps.length, steps[0].length, ROW_SIZE]);
  expect([...data]).toEqual(createRows(steps.flat()));
}

beforeEach(() => {
  cache = new SelfAttentionCache({decoder_layers: 1, d_model: ROW_SIZE});
  cache.startBatch(3);
  appendStep([11, 12, 13]);
  appendStep([21, 22, 23]);
});

test('keeps earlier steps when its buffers grow', () => {
  appendStep([31, 32, 33]);
  expectSteps([
    [11, 12, 13],
    [21, 22, 23],
    [31, 32, 33],
  ]);
});

test('selects the same rows in every step', () => {
  cache.selectRows([2, 1]);
  expectSteps([
    [13, 12],
    [23, 22],
  ]);
});

test('appends a step after rows are removed', () => {
  cache.selectRows([1]);
  appendStep([32]);
  expectSteps([[12], [22], [32]]);
});

test('stores keys and values separately', () => {
  cache.startBatch(1);
  appendStep([41], [51]);
  const entries = Object.values(cache.getInputs()).map(({data}) => [...data]);
  expect(entries).toEqual([createRows([41]), createRows([51])]);
});

test('discards the previous batch', () => {
  cache.startBatch(2);
  appendStep([41, 42]);
  expectSteps([[41, 42]]);
});

test('reuses its buffers for the next batch', () => {
  const {buffer} = getKeys().data;
  cache.startBatch(2);
  appendStep([41, 42]);
  expect(getKeys().data.buffer).toBe(buffer);
});
