import {z} from 'zod';
import {ServiceError} from '../../src/services/errors';

/** Non-empty text, also from a number. Any other value becomes undefined. */
export const optionalText = z
  .union([z.string().trim().min(1), z.number().transform(String)])
  .optional()
  .catch(undefined);

/** A non-negative integer, also from its digits. Any other value becomes undefined. */
export const optionalCount = z
  .union([z.int().nonnegative(), z.string().regex(/^\d+$/).transform(Number)])
  .optional()
  .catch(undefined);

export function parseValidEntries<Entry>(
  entrySchema: z.ZodType<Entry>,
  entries: unknown[],
): Entry[] {
  return entries.flatMap(entry => {
    const result = entrySchema.safeParse(entry);
    return result.success ? [result.data] : [];
  });
}

/** An array without its malformed entries. Any other value becomes an empty array. */
export function createLenientArray<Entry>(entrySchema: z.ZodType<Entry>) {
  return z
    .array(z.unknown())
    .catch([])
    .transform(entries => parseValidEntries(entrySchema, entries));
}

/** Throws ServiceError when `body` does not match `schema`, as an HTML error page does not. */
export function parseResponse<Body>(
  schema: z.ZodType<Body>,
  body: unknown,
): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ServiceError(
      'unavailable',
      `Malformed response body: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
