export interface HttpUrl {
  /** Lowercase scheme, host name and port. */
  origin: string;
  /** Lowercase host name and port. */
  host: string;
  port: number | undefined;
  /** Unchanged from the input. Empty, or starts with `/`. */
  path: string;
  /** Unchanged from the input, without the leading `?`. */
  query: string;
  isHttps: boolean;
  isLoopback: boolean;
}

const HTTP_URL =
  /^(https?):\/\/([a-z\d._-]+|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[^?#]*)?(?:\?([^#]*))?(?:#.*)?$/i;
const MAX_PORT = 65535;

const NUMERIC_HOSTNAME = /(^|\.)(\d+|0x[a-f\d]*)\.?$/;
const CANONICAL_IPV4 = /^[1-9]\d{0,2}(\.(0|[1-9]\d{0,2})){3}$/;
const CANONICAL_IPV6 = /^\[(::1\]|[1-9a-f])/;
const LOOPBACK_HOSTNAME = /^((.+\.)?localhost\.?|127(\.\d+){3}|\[::1\])$/;

/** Excludes IP notations such as `0x7f.1`, `0.0.0.0` and `[0::1]`, which LOOPBACK_HOSTNAME would miss. */
function isCanonicalHostname(hostname: string): boolean {
  if (hostname.startsWith('[')) {
    return CANONICAL_IPV6.test(hostname);
  }
  return !NUMERIC_HOSTNAME.test(hostname) || CANONICAL_IPV4.test(hostname);
}

/**
 * Parses an absolute HTTP or HTTPS URL without credentials. React Native's `URL`
 * is unsuitable: it validates nothing and reads the host after any `@` in the path.
 */
export function parseHttpUrl(text: string): HttpUrl | undefined {
  const [, scheme, rawHostname, rawPort, path = '', query = ''] =
    HTTP_URL.exec(text) ?? [];
  if (!scheme || !rawHostname || Number(rawPort) > MAX_PORT) {
    return undefined;
  }
  const hostname = rawHostname.toLowerCase();
  if (!isCanonicalHostname(hostname)) {
    return undefined;
  }
  const host = rawPort ? `${hostname}:${rawPort}` : hostname;
  return {
    origin: `${scheme.toLowerCase()}://${host}`,
    host,
    port: rawPort ? Number(rawPort) : undefined,
    path,
    query,
    isHttps: scheme.toLowerCase() === 'https',
    isLoopback: LOOPBACK_HOSTNAME.test(hostname),
  };
}

/** Like `decodeURIComponent`, but returns `text` unchanged when it has a malformed escape. */
export function decodeUrlComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
