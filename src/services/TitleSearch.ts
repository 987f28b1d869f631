import type {Season, TitleKindFilter, TitleRef} from '../types/title';

export interface TitleSearch {
  /** `query` is a title or an IMDb id. Rejects with ServiceError. */
  search(
    query: string,
    kind: TitleKindFilter,
    signal?: AbortSignal,
  ): Promise<TitleRef[]>;
  /** Resolves to the seasons in ascending order, or null when they are unknown. */
  listSeasons(titleId: string, signal?: AbortSignal): Promise<Season[] | null>;
}
