import {z} from 'zod';

export const titleRefSchema = z.object({
  /** Source-neutral key, such as an IMDb id. */
  id: z.string().min(1),
  name: z.string().min(1),
  year: z.number().int().nullish(),
  kind: z.enum(['movie', 'show']),
  posterUrl: z.string().nullish(),
});

export type TitleRef = z.infer<typeof titleRefSchema>;
export type TitleKind = TitleRef['kind'];
export type TitleKindFilter = TitleKind | 'all';

export interface EpisodeRef {
  season: number;
  episode: number;
}

/** Schema fields of a record that belongs to an episode or, when absent, to a movie. */
export const episodeFields = {
  season: z.number().int().nonnegative().optional(),
  episode: z.number().int().nonnegative().optional(),
};

export interface Season {
  /** Season 0 holds specials. */
  season: number;
  episodeCount: number;
}

export const recentTitleSchema = z.object({
  titleId: z.string(),
  title: titleRefSchema,
  ...episodeFields,
  lastUsedAt: z.iso.datetime(),
});

export type RecentTitle = z.infer<typeof recentTitleSchema>;
