import {runWithTimeout} from '../../src/services/abort';
import type {VerifiedConnection} from '../../src/services/Connections';
import {ServiceError} from '../../src/services/errors';
import {parseAddress} from '../address';
import {ConnectionError, type ConnectionErrorCode} from '../ConnectionError';
import {HttpStatusError} from '../http';
import {fetchManifest, type Manifest} from './manifest';

type AddonRole = 'titles' | 'subtitles';

const ERROR_CODES_BY_STATUS: Record<number, ConnectionErrorCode> = {
  401: 'access_denied',
  403: 'access_denied',
  404: 'invalid_manifest',
};

function toConnectionError(error: ServiceError): ConnectionError {
  const code =
    error instanceof HttpStatusError
      ? ERROR_CODES_BY_STATUS[error.statusCode]
      : undefined;
  return new ConnectionError(code ?? 'unreachable', error.message);
}

function validateManifest(
  manifest: Manifest | undefined,
  role: AddonRole,
): void {
  if (!manifest) {
    throw new ConnectionError(
      'invalid_manifest',
      'Response is not an add-on manifest.',
    );
  }
  if (manifest.requiresConfiguration) {
    throw new ConnectionError(
      'configuration_required',
      'Manifest sets behaviorHints.configurationRequired.',
    );
  }
  if (role === 'titles' && manifest.searchCatalogs.length === 0) {
    throw new ConnectionError(
      'title_search_unsupported',
      'Manifest has no searchable movie or series catalog.',
    );
  }
  if (role === 'subtitles' && !manifest.supportsSubtitles) {
    throw new ConnectionError(
      'subtitles_unsupported',
      'Manifest has no "subtitles" resource.',
    );
  }
}

/** Checks that the add-on at `enteredAddress` can serve `role`. Rejects with ConnectionError or AbortError. */
export async function verifyAddonAddress(
  enteredAddress: string,
  role: AddonRole,
  signal?: AbortSignal,
): Promise<VerifiedConnection> {
  const connection = parseAddress(enteredAddress);
  const manifest = await runWithTimeout(
    requestSignal => fetchManifest(connection.address, requestSignal),
    signal,
  ).catch((error: unknown) => {
    throw error instanceof ServiceError ? toConnectionError(error) : error;
  });
  validateManifest(manifest, role);
  return connection;
}
