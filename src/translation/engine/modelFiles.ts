import {z} from 'zod';

/** Stored last, so its presence means that the other files are complete. */
export const CONFIG_FILE = 'config.json';
export const TOKENIZER_FILE = 'tokenizer.json';
export const ENCODER_FILE = 'onnx/encoder_model_quantized.onnx';
export const DECODER_FILE = 'onnx/decoder_model_merged_quantized.onnx';
export const DATA_FILES = [TOKENIZER_FILE, ENCODER_FILE, DECODER_FILE] as const;

export const modelConfigSchema = z.looseObject({
  model_type: z.literal('marian'),
  d_model: z.int().positive(),
  decoder_layers: z.int().positive(),
  decoder_attention_heads: z.int().positive(),
  decoder_start_token_id: z.int().nonnegative(),
  eos_token_id: z.int().nonnegative(),
  pad_token_id: z.int().nonnegative(),
  file_sizes: z.record(z.enum(DATA_FILES), z.int().positive()),
});

export type ModelConfig = z.infer<typeof modelConfigSchema>;

/** Returns the FileSystem directory of the model `lang`. */
export function getModelDirectory(lang: string): string {
  return `models/${lang}`;
}

/** Returns the suffixes of the decoder's cache inputs and outputs for one attention type. */
export function listCacheNames(
  config: ModelConfig,
  stack: 'encoder' | 'decoder',
): string[] {
  return Array.from({length: config.decoder_layers}, (_, layer) => [
    `${layer}.${stack}.key`,
    `${layer}.${stack}.value`,
  ]).flat();
}
