import {describe, expect, test} from 'vitest';
import {createAddonServices} from '../../connectors/addon/createAddonServices';
import {AbortError} from '../../src/services/abort';
import {connectAddon, respondWithJson, respondWithStatus} from './connectAddon';

const movie = {id: 'tt0087182', type: 'movie', name: 'Dune'};
const show = {id: 'tt0142032', type: 'series', name: 'Dune'};
const MOVIE_SEARCH_PATH = '/catalog/movie/top/search=dune.json';

const createMovies = count =>
  Array.from({length: count}, (_, index) => ({...movie, id: `tmdb:${index}`}));

async function searchAddon(serverOptions, query = 'dune', kind = 'all') {
  const {titleSearch, requests} = await connectAddon(serverOptions);
  const titles = await titleSearch.search(query, kind);
  return {titles, requests};
}

describe('search', () => {
  test('returns movies and shows', async () => {
    const poster = 'https://images.example/dune.jpg';
    const {titles} = await searchAddon({
      titles: [{...movie, releaseInfo: '1984', poster}, show],
    });

    expect(titles).toEqual([
      {
        id: movie.id,
        name: 'Dune',
        year: 1984,
        kind: 'movie',
        posterUrl: poster,
      },
      {id: show.id, name: 'Dune', year: null, kind: 'show', posterUrl: null},
    ]);
  });

  test('returns only the requested kind', async () => {
    const {titles} = await searchAddon({titles: [movie, show]}, 'dune', 'show');

    expect(titles).toMatchObject([{id: show.id}]);
  });

  test('escapes the query', async () => {
    const name = 'Face/Off & 100% = שלום?';
    const {titles} = await searchAddon({titles: [{...movie, name}]}, name);

    expect(titles).toMatchObject([{name}]);
  });

  test.each([
    {releaseInfo: '2000-2014', year: 1990},
    {releaseInfo: '2000–'},
    {releaseInfo: null, year: 2000},
    {released: '2000-12-03T00:00:00.000Z'},
  ])('reads the year from %j', async fields => {
    const {titles} = await searchAddon({titles: [{...show, ...fields}]});

    expect(titles[0].year).toBe(2000);
  });

  test('omits a poster whose URL is not permitted', async () => {
    const {titles} = await searchAddon({
      titles: [{...movie, poster: 'file:///poster.jpg'}],
    });

    expect(titles[0].posterUrl).toBeNull();
  });

  test('skips malformed entries', async () => {
    const metas = [null, {id: 'tt1'}, 7, movie];
    const {titles} = await searchAddon({
      routes: {[MOVIE_SEARCH_PATH]: respondWithJson({metas})},
    });

    expect(titles).toMatchObject([{id: movie.id}]);
  });

  test('returns the titles of one catalog when another fails', async () => {
    const {titles} = await searchAddon({
      titles: [show],
      routes: {[MOVIE_SEARCH_PATH]: respondWithStatus(500)},
    });

    expect(titles).toMatchObject([{id: show.id}]);
  });

  test('rejects when one catalog fails and the others are empty', async () => {
    const routes = {[MOVIE_SEARCH_PATH]: respondWithStatus(500)};

    await expect(searchAddon({routes})).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('rejects with AbortError when aborted during a request', async () => {
    const controller = new AbortController();
    const {titleSearch} = await connectAddon({
      titles: [show],
      routes: {[MOVIE_SEARCH_PATH]: () => controller.abort()},
    });

    await expect(
      titleSearch.search('dune', 'all', controller.signal),
    ).rejects.toThrow(AbortError);
  });

  test('rejects without an address', async () => {
    const {titleSearch} = createAddonServices(() => undefined);

    await expect(titleSearch.search('dune', 'all')).rejects.toMatchObject({
      code: 'not_connected',
    });
  });
});

describe('manifest', () => {
  const searchWithCatalog = fields =>
    searchAddon({
      titles: [movie],
      manifest: {catalogs: [{type: 'movie', id: 'top', ...fields}]},
    });

  test('searches a catalog that declares extraSupported', async () => {
    const {titles} = await searchWithCatalog({extraSupported: ['search']});

    expect(titles).toHaveLength(1);
  });

  test('requests one page when skip is not declared', async () => {
    const {requests} = await searchWithCatalog({extra: [{name: 'search'}]});

    expect(requests).toEqual(['/manifest.json', MOVIE_SEARCH_PATH]);
  });

  test('is requested once for several searches', async () => {
    const {titleSearch, requests} = await connectAddon();
    await titleSearch.search('dune', 'all');
    await titleSearch.search('fargo', 'all');

    expect(requests.filter(url => url === '/manifest.json')).toHaveLength(1);
  });

  test('is requested again after the address changes', async () => {
    const oldAddon = await connectAddon();
    const newAddon = await connectAddon();
    let address = oldAddon.address;
    const {titleSearch} = createAddonServices(() => address);
    await titleSearch.search('dune', 'all');
    address = newAddon.address;
    await titleSearch.search('dune', 'all');

    expect(newAddon.requests).toContain('/manifest.json');
  });
});

describe('paging', () => {
  const getPagePath = skip =>
    `/catalog/movie/top/search=dune&skip=${skip}.json`;
  const searchPages = (titleCount, routes) =>
    searchAddon(
      {titles: createMovies(titleCount), pageSize: 2, routes},
      'dune',
      'movie',
    );

  test('sends the count so far until a page is empty', async () => {
    const {requests} = await searchPages(3);

    expect(requests.slice(1)).toEqual([
      MOVIE_SEARCH_PATH,
      getPagePath(2),
      getPagePath(3),
    ]);
  });

  test('stops when a page repeats earlier titles', async () => {
    const {requests} = await searchPages(6, {
      [getPagePath(2)]: respondWithJson({metas: createMovies(2)}),
    });

    expect(requests.at(-1)).toBe(getPagePath(2));
  });

  test('stops after five pages', async () => {
    const {titles} = await searchPages(30);

    expect(titles).toHaveLength(10);
  });

  test('keeps earlier pages when a later one fails', async () => {
    const {titles} = await searchPages(6, {
      [getPagePath(2)]: respondWithStatus(500),
    });

    expect(titles).toHaveLength(2);
  });
});

describe('IMDb lookup', () => {
  test('finds the title through meta', async () => {
    const {titles} = await searchAddon({titles: [movie, show]}, show.id);

    expect(titles).toMatchObject([{id: show.id, kind: 'show'}]);
  });

  test('treats HTTP 404 as no match', async () => {
    const routes = {[`/meta/movie/${movie.id}.json`]: respondWithStatus(404)};
    const {titles} = await searchAddon({routes}, movie.id);

    expect(titles).toEqual([]);
  });
});

describe('listSeasons', () => {
  async function listSeasons(videos) {
    const {titleSearch} = await connectAddon({titles: [{...show, videos}]});
    return titleSearch.listSeasons(show.id);
  }

  test('reads unsorted videos with episode or number', async () => {
    const seasons = await listSeasons([
      {season: 2, number: 4},
      {season: 1, episode: 3},
      {season: 0, episode: 1},
      {season: 1, episode: 1},
      null,
    ]);

    expect(seasons).toEqual([
      {season: 0, episodeCount: 1},
      {season: 1, episodeCount: 3},
      {season: 2, episodeCount: 4},
    ]);
  });

  test('excludes unaired episodes', async () => {
    const seasons = await listSeasons([
      {season: 1, episode: 1, released: '2000-01-01T00:00:00Z'},
      {season: 1, episode: 2, released: '2999-01-01T00:00:00Z'},
    ]);

    expect(seasons).toEqual([{season: 1, episodeCount: 1}]);
  });

  test('returns null without videos', async () => {
    expect(await listSeasons(undefined)).toBeNull();
  });
});
