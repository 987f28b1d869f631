import type {VerifiedConnection} from '../../src/services/Connections';
import {parseAddress} from '../address';
import {ConnectionError} from '../ConnectionError';
import {runVerificationRequest} from '../runVerificationRequest';
import {fetchManifest, type Manifest} from './manifest';

type AddonRole = 'titles' | 'subtitles';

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
  const manifest = await runVerificationRequest(
    requestSignal => fetchManifest(connection.address, requestSignal),
    signal,
  );
  validateManifest(manifest, role);
  return connection;
}
