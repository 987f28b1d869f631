import {z} from 'zod';
import {ServiceError} from '../../src/services/errors';
import type {TitleRef} from '../../src/types/title';
import {parseResponse, parseValidEntries} from './lenientSchemas';
import type {SearchCatalog} from './manifest';
import {metaSchema, toTitleRef} from './meta';
import {fetchResource} from './resource';

const MAX_PAGE_COUNT = 5;
/** No page is requested after this time, so that paging stays within the caller's timeout. */
const MAX_PAGING_MS = 2500;

const pageSchema = z.object({metas: z.array(z.unknown())});

/** Searches one catalog, page by page. A failure after the first page ends the list without an error. */
export async function searchCatalog(
  address: string,
  {type, id, supportsPaging}: SearchCatalog,
  query: string,
  signal?: AbortSignal,
): Promise<TitleRef[]> {
  async function fetchPage(skip: number): Promise<unknown[]> {
    const extra = {search: query, ...(skip > 0 && {skip})};
    try {
      const body = await fetchResource(
        address,
        {resource: 'catalog', type, id, extra},
        signal,
      );
      return parseResponse(pageSchema, body).metas;
    } catch (error) {
      if (skip > 0 && error instanceof ServiceError) {
        return [];
      }
      throw error;
    }
  }

  const titlesById = new Map<string, TitleRef>();
  const deadline = Date.now() + MAX_PAGING_MS;
  let entryCount = 0;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const entries = await fetchPage(entryCount);
    const previousTitleCount = titlesById.size;
    entryCount += entries.length;
    for (const meta of parseValidEntries(metaSchema, entries)) {
      titlesById.set(meta.id, toTitleRef(meta, type, address));
    }
    const hasNewTitles = titlesById.size > previousTitleCount;
    if (!supportsPaging || !hasNewTitles || Date.now() > deadline) {
      break;
    }
  }
  return [...titlesById.values()];
}
