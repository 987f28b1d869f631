import {Tensor} from 'onnxruntime-common';

const WORDS = 'This is my house. one two three four five loop'.split(' ');
const TOKENS = [
  '</s>',
  '<unk>',
  '>>ara<<',
  ...WORDS.map(word => `▁${word}`),
  '<pad>',
];
const EOS_ID = TOKENS.indexOf('</s>');
const PAD_ID = TOKENS.indexOf('<pad>');
const LOOP_ID = TOKENS.indexOf('▁loop');

const TOKENIZER_DEFINITION = {
  normalizer: {normalizers: []},
  model: {unk_id: 1, vocab: TOKENS.map(token => [token, -1])},
};

/** The content of a fake decoder file selects one of these functions. */
const DECODERS = {
  /** Outputs the source in reverse order. A source with "loop" never ends. */
  reversing: (sourceIds, position) =>
    sourceIds.includes(LOOP_ID)
      ? LOOP_ID
      : (sourceIds.at(-2 - position) ?? EOS_ID),
  looping: () => LOOP_ID,
  empty: () => EOS_ID,
};

/** Returns the files of one fake model by name. */
export function createModelFiles(decoderName = 'reversing') {
  const files = {
    'tokenizer.json': JSON.stringify(TOKENIZER_DEFINITION),
    'onnx/encoder_model_quantized.onnx': 'encoder',
    'onnx/decoder_model_merged_quantized.onnx': decoderName,
  };
  const config = {
    model_type: 'marian',
    d_model: 1,
    decoder_layers: 1,
    decoder_attention_heads: 1,
    decoder_start_token_id: PAD_ID,
    eos_token_id: EOS_ID,
    pad_token_id: PAD_ID,
    file_sizes: Object.fromEntries(
      Object.entries(files).map(([name, text]) => [
        name,
        Buffer.byteLength(text),
      ]),
    ),
  };
  return {...files, 'config.json': JSON.stringify(config)};
}

/** Ignores `byteOffset`, as the phone's binding does. */
function readRows({data, dims}) {
  const values = Array.from(new data.constructor(data.buffer), Number);
  const rowSize = data.length / dims[0];
  return Array.from({length: dims[0]}, (_, row) =>
    values.slice(row * rowSize, (row + 1) * rowSize),
  );
}

function createCache(rows) {
  return new Tensor('float32', rows.flat(), [
    rows.length,
    1,
    rows[0].length,
    1,
  ]);
}

function runEncoder({input_ids: ids}) {
  const states = readRows(ids).flat();
  return {last_hidden_state: new Tensor('float32', states, [...ids.dims, 1])};
}

/** Reads the source and the position from the cache, so a misplaced cache row changes the output. */
function runDecoder(inputs, getNextId) {
  const usesCache = Boolean(inputs.use_cache_branch.data[0]);
  const sources = readRows(
    usesCache
      ? inputs['past_key_values.0.encoder.key']
      : inputs.encoder_hidden_states,
  );
  const masks = readRows(inputs.encoder_attention_mask);
  const latestIds = readRows(inputs.input_ids).flat();
  const pastSteps = readRows(inputs['past_key_values.0.decoder.key']);
  const histories = latestIds.map((latestId, row) => [
    ...pastSteps.map(step => step[row]),
    latestId,
  ]);
  const nextIds = histories.map(([, ...outputIds], row) => {
    const sourceIds = sources[row].filter((_, column) => masks[row][column]);
    if (
      outputIds.some((id, position) => id !== getNextId(sourceIds, position))
    ) {
      throw new Error(
        `The decoder cache of row ${row} belongs to another row.`,
      );
    }
    return getNextId(sourceIds, outputIds.length);
  });
  const encoderRows = usesCache ? [[]] : sources;
  const keysAndValues = [...latestIds, ...latestIds];
  return {
    next_token_ids: new Tensor('int64', nextIds, [nextIds.length, 1]),
    self_attention_update: new Tensor('float32', keysAndValues, [
      2,
      latestIds.length,
      1,
    ]),
    'present.0.encoder.key': createCache(encoderRows),
    'present.0.encoder.value': createCache(encoderRows),
  };
}

/** An InferenceRuntime for the files of `createModelFiles` that records its use. */
export function createFakeRuntime(fileSystem) {
  const runtime = {
    /** The batch size of every decoder step so far. */
    stepRowCounts: [],
    openSessionCount: 0,
    peakSessionCount: 0,
    onStep() {},

    async createSession(path) {
      const content = await fileSystem.readText(path);
      if (content !== 'encoder' && !DECODERS[content]) {
        // The phone's binding rejects with strings.
        return Promise.reject('Protobuf parsing failed.');
      }
      runtime.openSessionCount += 1;
      runtime.peakSessionCount = Math.max(
        runtime.peakSessionCount,
        runtime.openSessionCount,
      );
      return {
        async run(inputs) {
          await new Promise(resolve => setImmediate(resolve));
          if (content === 'encoder') {
            return runEncoder(inputs);
          }
          runtime.stepRowCounts.push(inputs.input_ids.dims[0]);
          await runtime.onStep();
          return runDecoder(inputs, DECODERS[content]);
        },
        async release() {
          runtime.openSessionCount -= 1;
        },
      };
    },
  };
  return runtime;
}
