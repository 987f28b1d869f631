import {z} from 'zod';
import {fetchJson} from '../http';

export const contentTypeSchema = z.enum(['movie', 'series']);
export type ContentType = z.infer<typeof contentTypeSchema>;

export interface ResourceRequest {
  resource: 'catalog' | 'meta' | 'subtitles';
  type: ContentType;
  id: string;
  extra?: Record<string, string | number>;
}

/** Requests `address/resource/type/id[/extra].json`. The protocol allows no query string. */
export function fetchResource(
  address: string,
  {resource, type, id, extra}: ResourceRequest,
  signal?: AbortSignal,
): Promise<unknown> {
  const segments = [address, resource, type, encodeURIComponent(id)];
  if (extra) {
    const pairs = Object.entries(extra).map(
      ([name, value]) => `${name}=${encodeURIComponent(value)}`,
    );
    segments.push(pairs.join('&'));
  }
  return fetchJson(`${segments.join('/')}.json`, signal);
}
