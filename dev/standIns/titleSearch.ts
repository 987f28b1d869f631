import Fuse from 'fuse.js';
import type {TitleSearch} from '../../src/services/TitleSearch';
import {normalizeText} from '../../src/text/normalizeText';
import {titleRefSchema} from '../../src/types/title';
import {scenarioStore, SLOW_DELAY_MS} from './scenario';
import {simulateRequest} from './simulateRequest';
import {
  CATALOG_TITLES,
  findCatalogTitle,
  type CatalogTitle,
} from './titleCatalog';

const nameIndex = new Fuse(CATALOG_TITLES, {
  keys: [
    {
      name: 'names',
      getFn: ({name, alternativeName = ''}) =>
        [name, alternativeName].map(normalizeText),
    },
  ],
  threshold: 0.24,
  ignoreLocation: true,
  // Catalog order stands for a service's popularity order, which the app must rank itself.
  shouldSort: false,
});

function findMatches(query: string): CatalogTitle[] {
  const idMatch = findCatalogTitle(query);
  if (idMatch) {
    return [idMatch];
  }
  const text = normalizeText(query);
  return text === '' ? [] : nameIndex.search(text).map(result => result.item);
}

export const titleSearchStandIn: TitleSearch = {
  async search(query, kind, signal) {
    const {titleSearch: mode, titleDelayMs} = scenarioStore.getState();
    await simulateRequest({
      delayMs: titleDelayMs,
      shouldFail: mode === 'fail',
      signal,
    });
    if (mode === 'empty') {
      return [];
    }
    return findMatches(query)
      .filter(title => kind === 'all' || title.kind === kind)
      .map(title => titleRefSchema.parse(title));
  },

  async listSeasons(titleId, signal) {
    const {seasons: mode, titleDelayMs} = scenarioStore.getState();
    await simulateRequest({
      delayMs: mode === 'slow' ? SLOW_DELAY_MS : titleDelayMs,
      shouldFail: false,
      signal,
    });
    const title = findCatalogTitle(titleId);
    if (
      mode === 'unknown' ||
      !title?.episodeCounts ||
      title.hasUnknownSeasons
    ) {
      return null;
    }
    return title.episodeCounts.map((episodeCount, index) => ({
      season: index + 1,
      episodeCount,
    }));
  },
};
