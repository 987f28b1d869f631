import axios, {type AxiosRequestConfig} from 'axios';
import {AbortError, throwIfAborted} from '../src/services/abort';
import {ServiceError} from '../src/services/errors';

/** A response whose status is outside 2xx. */
export class HttpStatusError extends ServiceError {
  readonly statusCode: number;

  constructor(statusCode: number) {
    super(
      statusCode === 429 ? 'quota_exceeded' : 'unavailable',
      `Server responded with HTTP ${statusCode}.`,
    );
    this.statusCode = statusCode;
  }
}

/** Replaces an Axios error, which holds the request URL, with one that does not. */
function toRequestError(error: unknown): Error {
  if (axios.isCancel(error)) {
    return new AbortError();
  }
  const axiosError = axios.isAxiosError(error) ? error : undefined;
  if (axiosError?.response && axiosError.response.status >= 300) {
    return new HttpStatusError(axiosError.response.status);
  }
  return new ServiceError(
    'unavailable',
    `Request failed with code ${axiosError?.code ?? 'unknown'}.`,
  );
}

async function fetchBody<Body>(
  url: string,
  config: AxiosRequestConfig,
): Promise<Body> {
  try {
    // React Native sends and stores cookies unless withCredentials is false.
    const response = await axios.get<Body>(url, {
      ...config,
      withCredentials: false,
    });
    return response.data;
  } catch (error) {
    throw toRequestError(error);
  }
}

/**
 * Resolves to the parsed body, or to its text when that is not JSON; the caller
 * validates it and applies the timeout. Rejects with ServiceError or AbortError.
 */
export function fetchJson(url: string, signal?: AbortSignal): Promise<unknown> {
  return fetchBody(url, {signal});
}

/**
 * Aborts the transfer once its declared or received size exceeds `maxBytes`.
 * Axios's `maxContentLength` does not apply to XMLHttpRequest, which phones use.
 */
export async function fetchBytes(
  url: string,
  maxBytes: number,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const sizeError = new ServiceError(
    'file_too_large',
    `Response exceeds maxBytes ${maxBytes}.`,
  );
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  throwIfAborted(signal);
  signal?.addEventListener('abort', abortRequest);
  try {
    const body = await fetchBody<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      signal: controller.signal,
      onDownloadProgress({loaded, total = 0}) {
        if (Math.max(loaded, total) > maxBytes) {
          abortRequest();
        }
      },
    });
    // Progress events are throttled, so a fast transfer can finish between two.
    if (body.byteLength > maxBytes) {
      throw sizeError;
    }
    return new Uint8Array(body);
  } catch (error) {
    throw error instanceof AbortError && !signal?.aborted ? sizeError : error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}
