import {z} from 'zod';
import type {VerifiedConnection} from '../../src/services/Connections';
import {ModelError} from '../../src/translation/engine/ModelError';
import {parseAddress} from '../address';
import {fetchJson} from '../http';
import {runVerificationRequest} from '../runVerificationRequest';

/** The exporter lists the hosted pairs in this file. */
const INDEX_FILE = 'models.json';
const indexSchema = z.object({pairs: z.array(z.string()).nonempty()});

/** Checks that `enteredAddress` hosts at least one pair. Rejects with AppError or AbortError. */
export async function verifyModelAddress(
  enteredAddress: string,
  signal?: AbortSignal,
): Promise<VerifiedConnection> {
  const connection = parseAddress(enteredAddress);
  const indexUrl = `${connection.address}/${INDEX_FILE}`;
  const index = await runVerificationRequest(
    requestSignal => fetchJson(indexUrl, requestSignal),
    signal,
  );
  if (!indexSchema.safeParse(index).success) {
    const message = `${INDEX_FILE} is missing or lists no pairs.`;
    throw new ModelError('index_not_found', message);
  }
  return connection;
}
