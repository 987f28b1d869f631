import type {z} from 'zod';

const FORMAT_VERSION = 1;

export function encodeRecord(record: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, record});
}

/** Returns undefined when `value` is damaged or has another format version. */
export function decodeRecord<Item>(
  value: string,
  schema: z.ZodType<Item>,
): Item | undefined {
  try {
    const envelope: {version?: unknown; record?: unknown} = JSON.parse(value);
    return envelope.version === FORMAT_VERSION
      ? schema.parse(envelope.record)
      : undefined;
  } catch {
    return undefined;
  }
}
