import {throwIfAborted} from '../../services/abort';
import type {RuntimeSession} from '../../services/InferenceRuntime';
import {DecoderState} from './DecoderState';
import type {ModelConfig} from './modelFiles';
import type {SelfAttentionCache} from './SelfAttentionCache';
import {createIntegerMatrix, getTensor} from './tensors';

const MAX_LENGTH_RATIO = 2;
const LENGTH_ALLOWANCE = 10;

export interface Network {
  config: ModelConfig;
  encoder: RuntimeSession;
  decoder: RuntimeSession;
  /** Shared by all batches, so a network decodes one batch at a time. */
  selfAttentionCache: SelfAttentionCache;
}

export interface BatchRow {
  sourceIds: readonly number[];
  /** `isTruncated` is true when the row reached its length limit without an end-of-sentence token. */
  onFinish(outputIds: number[], isTruncated: boolean): void;
}

interface ActiveRow extends BatchRow {
  outputIds: number[];
}

/** Returns the token count beyond which an output is taken to be looping. */
export function getMaxOutputLength(sourceLength: number): number {
  return sourceLength * MAX_LENGTH_RATIO + LENGTH_ALLOWANCE;
}

async function encodeRows(
  {config, encoder, decoder, selfAttentionCache}: Network,
  rows: readonly BatchRow[],
): Promise<DecoderState> {
  const sourceIds = rows.map(row => row.sourceIds);
  const inputIds = createIntegerMatrix(sourceIds, config.pad_token_id);
  const attentionMask = createIntegerMatrix(
    sourceIds.map(ids => ids.map(() => 1)),
  );
  const outputs = await encoder.run(
    {input_ids: inputIds, attention_mask: attentionMask},
    ['last_hidden_state'],
  );
  return new DecoderState(decoder, selfAttentionCache, config, {
    rowCount: rows.length,
    hiddenStates: getTensor(outputs, 'last_hidden_state'),
    attentionMask,
  });
}

/** Appends `tokenId` to the row or finishes it. Returns whether it is still active. */
function advanceRow(row: ActiveRow, tokenId: number, eosId: number): boolean {
  const maxLength = getMaxOutputLength(row.sourceIds.length);
  if (tokenId === eosId || row.outputIds.length === maxLength) {
    row.onFinish(row.outputIds, tokenId !== eosId);
    return false;
  }
  row.outputIds.push(tokenId);
  return true;
}

/**
 * Returns the indices of the active rows. The last ones fill the gaps that
 * finished rows leave, so that the cache of every other row stays in place.
 */
function compactIndices(activeFlags: readonly boolean[]): number[] {
  const indices = [...activeFlags.keys()];
  for (let index = indices.length - 1; index >= 0; index--) {
    if (!activeFlags[index]) {
      indices.copyWithin(index, -1);
      indices.pop();
    }
  }
  return indices;
}

/** Decodes `rows` greedily. A row leaves the batch as soon as it finishes. */
export async function decodeBatch(
  network: Network,
  rows: readonly BatchRow[],
  signal?: AbortSignal,
): Promise<void> {
  const {decoder_start_token_id: startId, eos_token_id: eosId} = network.config;
  throwIfAborted(signal);
  const state = await encodeRows(network, rows);
  let activeRows = rows.map((row): ActiveRow => ({...row, outputIds: []}));

  while (activeRows.length > 0) {
    throwIfAborted(signal);
    const tokenIds = await state.runStep(
      activeRows.map(row => row.outputIds.at(-1) ?? startId),
    );
    const activeFlags = activeRows.map((row, index) =>
      advanceRow(row, tokenIds[index]!, eosId),
    );
    if (activeFlags.includes(false)) {
      const indices = compactIndices(activeFlags);
      activeRows = indices.map(index => activeRows[index]!);
      state.selectRows(indices);
    }
  }
}
