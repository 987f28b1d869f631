import {z} from 'zod';
import {runWithTimeout} from '../../src/services/abort';
import type {VerifiedConnection} from '../../src/services/Connections';
import {ServiceError, type AppError} from '../../src/services/errors';
import {ModelError} from '../../src/translation/engine/ModelError';
import {parseAddress} from '../address';
import {ConnectionError} from '../ConnectionError';
import {fetchJson, HttpStatusError} from '../http';

/** The exporter lists the hosted pairs in this file. */
const INDEX_FILE = 'models.json';
const indexSchema = z.object({pairs: z.array(z.string()).nonempty()});

function toAddressError(error: ServiceError): AppError {
  switch (error instanceof HttpStatusError ? error.statusCode : undefined) {
    case 401:
    case 403:
      return new ConnectionError('access_denied', error.message);
    case 404:
      return new ModelError('index_not_found', error.message);
    default:
      return new ConnectionError('unreachable', error.message);
  }
}

/** Checks that `enteredAddress` hosts at least one pair. Rejects with AppError or AbortError. */
export async function verifyModelAddress(
  enteredAddress: string,
  signal?: AbortSignal,
): Promise<VerifiedConnection> {
  const connection = parseAddress(enteredAddress);
  const indexUrl = `${connection.address}/${INDEX_FILE}`;
  const index = await runWithTimeout(
    requestSignal => fetchJson(indexUrl, requestSignal),
    signal,
  ).catch((error: unknown) => {
    throw error instanceof ServiceError ? toAddressError(error) : error;
  });
  if (!indexSchema.safeParse(index).success) {
    throw new ModelError('index_not_found', `${INDEX_FILE} lists no pairs.`);
  }
  return connection;
}
