import type {VerifiedConnection} from '../src/services/Connections';
import {ConnectionError} from './ConnectionError';
import {parseHttpUrl} from './httpUrl';

/** Whitespace, invisible marks, quotes and angle brackets that a copied address is wrapped in. */
const SURROUNDING_CHARACTERS = /^[\s\p{Cf}"“<]+|[\s\p{Cf}"”>]+$/gu;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const MANIFEST_SUFFIX = /(\/manifest\.json)?\/*$/;

function toHttpScheme(address: string): string {
  return SCHEME.test(address)
    ? address.replace(/^stremio:/i, 'https:')
    : `https://${address}`;
}

/**
 * Converts a pasted address to a base address without a trailing slash. The
 * path is preserved byte for byte, since it may contain a personal key.
 * Throws ConnectionError.
 */
export function parseAddress(text: string): VerifiedConnection {
  const url = parseHttpUrl(
    toHttpScheme(text.replace(SURROUNDING_CHARACTERS, '')),
  );
  if (!url) {
    throw new ConnectionError('invalid_address', 'Address is not an HTTP URL.');
  }
  if (!url.isHttps && !url.isLoopback) {
    throw new ConnectionError(
      'insecure_address',
      'Address uses HTTP with a host that is not loopback.',
    );
  }
  if (url.query !== '') {
    throw new ConnectionError(
      'unsupported_query',
      'Address has a query string, so paths cannot be appended to it.',
    );
  }
  return {
    address: url.origin + url.path.replace(MANIFEST_SUFFIX, ''),
    host: url.host,
  };
}
