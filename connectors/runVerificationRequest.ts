import {runWithTimeout} from '../src/services/abort';
import {ServiceError} from '../src/services/errors';
import {ConnectionError} from './ConnectionError';
import {HttpStatusError} from './http';

/**
 * Runs the `request` that checks an entered address, with the timeout. Resolves
 * to undefined for HTTP 404. Rejects with ConnectionError or AbortError.
 */
export async function runVerificationRequest<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result | undefined> {
  try {
    return await runWithTimeout(request, signal);
  } catch (error) {
    if (!(error instanceof ServiceError)) {
      throw error;
    }
    const statusCode =
      error instanceof HttpStatusError ? error.statusCode : undefined;
    if (statusCode === 404) {
      return undefined;
    }
    const isDenied = statusCode === 401 || statusCode === 403;
    throw new ConnectionError(
      isDenied ? 'access_denied' : 'unreachable',
      error.message,
    );
  }
}
