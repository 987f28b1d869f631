import {beforeEach, expect, test} from 'vitest';
import {scenarioStore} from '../../dev/standIns/scenario';
import {CATALOG_TITLES} from '../../dev/standIns/titleCatalog';
import {titleSearchStandIn} from '../../dev/standIns/titleSearch';
import {parseTitleQuery} from '../../src/search/parseTitleQuery';
import {rankTitles} from '../../src/search/rankTitles';
import {resetScenario} from './resetScenario';

beforeEach(resetScenario);

async function searchNames(query, kind = 'all') {
  const titles = await titleSearchStandIn.search(query, kind);
  return titles.map(({name}) => name);
}

test('every title ranks first for its name and year', async () => {
  for (const {id, name, year} of CATALOG_TITLES) {
    const query = parseTitleQuery(`${name} ${year}`);
    const titles = await titleSearchStandIn.search(query.title, 'all');

    expect(rankTitles(query, titles, new Set())[0].title.id, name).toBe(id);
  }
});

test.each([
  ['amelie', 'Amélie'],
  ['spiderman', 'Spider-Man'],
  ['walle', 'WALL·E'],
  ['the matirx', 'The Matrix'],
  ['the office us', 'The Office'],
  ['Star Wars Episode 4', 'Star Wars: Episode IV - A New Hope'],
  ['parasite', '기생충'],
  ['tt0903747', 'Breaking Bad'],
])('"%s" finds %s', async (query, expectedName) => {
  expect(await searchNames(query)).toContain(expectedName);
});

test.each(['zzzzqq', '??'])('"%s" finds nothing', async query => {
  expect(await searchNames(query)).toEqual([]);
});

test('filters by kind', async () => {
  expect(await searchNames('office', 'movie')).toEqual(['Office Space']);
});

test('returns nothing in the empty mode', async () => {
  scenarioStore.setState({titleSearch: 'empty'});

  expect(await searchNames('dune')).toEqual([]);
});

test.each([{titleSearch: 'fail'}, {network: 'offline'}])(
  'rejects with %j',
  async scenario => {
    scenarioStore.setState(scenario);

    await expect(searchNames('dune')).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);

test('lists the seasons of a show', async () => {
  expect(await titleSearchStandIn.listSeasons('tt7366338')).toEqual([
    {season: 1, episodeCount: 5},
  ]);
});

test('withholds the seasons of Severance', async () => {
  expect(await titleSearchStandIn.listSeasons('tt11280740')).toBeNull();
});
