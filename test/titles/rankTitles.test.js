import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseTitleQuery} from '../../src/search/parseTitleQuery';
import {rankTitles} from '../../src/search/rankTitles';

const createTitle = (name, year = null, kind = 'movie') => ({
  id: `${kind}:${name}:${year}`,
  name,
  year,
  kind,
});

const rankInput = (input, titles, pickedIds = []) =>
  rankTitles(parseTitleQuery(input), titles, new Set(pickedIds));

const findFirstTitle = (...args) => rankInput(...args)[0].title;

function rankNames(input, names) {
  const titles = names.map(name => createTitle(name));
  return rankInput(input, titles).map(({title}) => title.name);
}

const dune2021 = createTitle('Dune', 2021);
const dune1984 = createTitle('Dune', 1984);
const duneShow = createTitle('Dune', 2000, 'show');
const duneSequel = createTitle('Dune: Part Two', 2024);
const duneTitles = [duneSequel, dune2021, dune1984, duneShow];

test('orders exact name, prefix, whole word, near miss, then the rest', () => {
  const expectedNames = [
    'Dune',
    'Dune: Part Two',
    'Children of Dune',
    'June',
    'Arrakis',
  ];

  expect(rankNames('dune', [...expectedNames].reverse())).toEqual(
    expectedNames,
  );
});

test.each([
  ['amelie', 'Amélie'],
  ['spiderman', 'Spider-Man'],
  ['wall e', 'WALL·E'],
  ['charlottes web', "Charlotte's Web"],
  ['thelma and louise', 'Thelma & Louise'],
  ['matrix', 'The Matrix'],
  ['rocky 2', 'Rocky II'],
  ['שטיסל', 'שְׁטִיסֶל'],
  ['وجده', 'وَجْدة'],
  ['елки', 'Ёлки'],
  ['오징어게임', '오징어 게임'],
  ['ｱｷﾗ', 'アキラ'],
])('"%s" matches "%s" exactly', (input, name) => {
  expect(rankInput(input, [createTitle(name)])[0].isExact).toBe(true);
});

test('marks every namesake as exact, whatever its year', () => {
  const ranked = rankInput('dune 1984', duneTitles);

  expect(ranked.map(({isExact}) => isExact)).toEqual([true, true, true, false]);
});

test('prefers the namesake of the queried year', () => {
  expect(findFirstTitle('dune 1984', duneTitles)).toBe(dune1984);
});

test('prefers the namesake of an adjacent year', () => {
  expect(findFirstTitle('dune 1985', duneTitles)).toBe(dune1984);
});

test('prefers a show when the query has an episode', () => {
  expect(findFirstTitle('dune s1e2', duneTitles)).toBe(duneShow);
});

test('prefers a namesake that was picked before', () => {
  expect(findFirstTitle('dune', duneTitles, [dune1984.id])).toBe(dune1984);
});

test('does not move a picked title to a better tier', () => {
  expect(findFirstTitle('dune', duneTitles, [duneSequel.id])).toBe(dune2021);
});

test('prefers the queried year to a picked title', () => {
  expect(findFirstTitle('dune 1984', duneTitles, [dune2021.id])).toBe(dune1984);
});

test('prefers the queried year to a name without the article', () => {
  const titles = [createTitle('Batman', 1989), createTitle('The Batman', 2022)];

  expect(findFirstTitle('batman 2022', titles).name).toBe('The Batman');
});

test("keeps the service's order within a tier", () => {
  const names = ['Dune: Prophecy', 'Dune Drifter', 'Dune: Part Two'];

  expect(rankNames('dune', names)).toEqual(names);
});

test.each([
  ['Wonder Woman 1984', 'Wonder Woman 1984', 'Wonder Woman'],
  ['Open Season 2', 'Open Season 2', 'Open Season'],
  [
    'Star Wars Episode 4',
    'Star Wars: Episode IV - A New Hope',
    'Star Wars Episode IX',
  ],
  ['the matirx', 'The Matrix', 'The Matrix Reloaded'],
  ['despicable men 3', 'Despicable Me 3', 'Despicable Me'],
])('"%s" ranks "%s" above "%s"', (input, expectedName, otherName) => {
  expect(rankNames(input, [otherName, expectedName])[0]).toBe(expectedName);
});

test('ranks the title with the queried IMDb id first, as exact', () => {
  const title = {...createTitle('The Matrix'), id: 'tt0133093'};

  expect(rankInput('tt0133093', [dune2021, title])[0]).toEqual({
    title,
    isExact: true,
  });
});

test('does not match two different punctuation-only names', () => {
  expect(rankInput('??', [createTitle('...')])[0].isExact).toBe(false);
});

test('returns every title that the service returned', () => {
  fc.assert(
    fc.property(fc.string(), fc.array(fc.string()), (input, names) => {
      expect(rankNames(input, names).sort()).toEqual([...names].sort());
    }),
    {seed: 1},
  );
});
