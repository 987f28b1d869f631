import {z} from 'zod';
import type {Season, TitleRef} from '../../src/types/title';
import {HttpStatusError} from '../http';
import {
  createLenientArray,
  optionalCount,
  optionalText,
  parseResponse,
} from './lenientSchemas';
import {resolveResponseUrl} from './resolveResponseUrl';
import {contentTypeSchema, fetchResource, type ContentType} from './resource';

const videoSchema = z.object({
  season: optionalCount,
  episode: optionalCount,
  number: optionalCount,
  released: optionalText,
});

/** An entry of a catalog, or the complete meta object. */
export const metaSchema = z.object({
  id: z.string().min(1),
  imdb_id: optionalText,
  type: contentTypeSchema.optional().catch(undefined),
  name: z.string().trim().min(1),
  poster: optionalText,
  releaseInfo: optionalText,
  year: optionalText,
  released: optionalText,
  videos: createLenientArray(videoSchema),
});

export type Meta = z.infer<typeof metaSchema>;

const metaResponseSchema = z.object({
  meta: metaSchema.optional().catch(undefined),
});

/** Resolves to undefined for an unknown `id`, which add-ons report as HTTP 404 or an empty meta. */
export async function fetchMeta(
  address: string,
  type: ContentType,
  id: string,
  signal?: AbortSignal,
): Promise<Meta | undefined> {
  try {
    const body = await fetchResource(
      address,
      {resource: 'meta', type, id},
      signal,
    );
    return parseResponse(metaResponseSchema, body).meta;
  } catch (error) {
    if (error instanceof HttpStatusError && error.statusCode === 404) {
      return undefined;
    }
    throw error;
  }
}

function getYear({releaseInfo, year, released}: Meta): number | null {
  const firstYear = /\d{4}/.exec([releaseInfo, year, released].join(' '));
  return firstYear ? Number(firstYear[0]) : null;
}

/** `requestedType` applies when the meta states no type of its own. */
export function toTitleRef(
  meta: Meta,
  requestedType: ContentType,
  address: string,
): TitleRef {
  return {
    id: meta.imdb_id ?? meta.id,
    name: meta.name,
    year: getYear(meta),
    kind: (meta.type ?? requestedType) === 'series' ? 'show' : 'movie',
    posterUrl: resolveResponseUrl(meta.poster ?? '', address) ?? null,
  };
}

/** A season's `episodeCount` is its highest aired episode number. Returns null when no regular episode has aired. */
export function getSeasons({videos}: Meta): Season[] | null {
  const episodeCounts = new Map<number, number>();
  for (const {season, number, episode = number, released = ''} of videos) {
    const isUnaired = Date.parse(released) > Date.now();
    if (season !== undefined && episode && !isUnaired) {
      episodeCounts.set(
        season,
        Math.max(episode, episodeCounts.get(season) ?? 0),
      );
    }
  }
  const seasons = [...episodeCounts]
    .map(([season, episodeCount]) => ({season, episodeCount}))
    .sort((left, right) => left.season - right.season);
  return seasons.some(({season}) => season > 0) ? seasons : null;
}
