import {decodeUrlComponent, parseHttpUrl} from '../httpUrl';

/** The port of a desktop player's local proxy, which a phone does not have. */
const PLAYER_PROXY_PORT = 11470;

/** An unescaped inner URL extends to the end of the query; an escaped one ends at `&`. */
function getProxiedUrl(query: string): string {
  const value = /(?:^|&)from=(.*)/.exec(query)?.[1] ?? '';
  return parseHttpUrl(value)
    ? value
    : decodeUrlComponent(value.replace(/&.*/, ''));
}

/**
 * Returns the URL to request for `untrustedUrl`, which came from the add-on at
 * `address`, or undefined when it must not be requested.
 */
export function resolveResponseUrl(
  untrustedUrl: string,
  address: string,
): string | undefined {
  const url = parseHttpUrl(untrustedUrl);
  const base = parseHttpUrl(address);
  if (!url || !base) {
    return undefined;
  }
  if (url.isLoopback && url.port === PLAYER_PROXY_PORT) {
    return resolveResponseUrl(getProxiedUrl(url.query), address);
  }
  if (url.isLoopback) {
    return base.isLoopback ? untrustedUrl : undefined;
  }
  if (url.isHttps) {
    return untrustedUrl;
  }
  // An add-on behind a TLS proxy often links to itself with the wrong scheme.
  return url.host === base.host
    ? untrustedUrl.replace(/^http/i, 'https')
    : undefined;
}
