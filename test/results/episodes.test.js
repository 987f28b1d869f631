import {expect, test} from 'vitest';
import {
  changeSeason,
  getNextEpisode,
  listEpisodeOptions,
  suggestNextSeason,
} from '../../src/search/episodes';

const SEASONS = [
  {season: 1, episodeCount: 3},
  {season: 2, episodeCount: 10},
];
const createRef = (season, episode) => ({season, episode});

test.each([
  ['within a season', createRef(1, 2), SEASONS, createRef(1, 3)],
  ['at the end of a season', createRef(1, 3), SEASONS, createRef(2, 1)],
  ['with unknown seasons', createRef(1, 3), null, createRef(1, 4)],
])('the next episode %s', (_description, current, seasons, expected) => {
  expect(getNextEpisode(current, seasons)).toEqual(expected);
});

test.each([
  ['is suggested for unknown seasons', createRef(1, 4), null, createRef(2, 1)],
  [
    'is not suggested within a known season',
    createRef(1, 2),
    SEASONS,
    undefined,
  ],
  ['is not suggested after the last one', createRef(3, 1), SEASONS, undefined],
])('the next season %s', (_description, current, seasons, expected) => {
  expect(suggestNextSeason(current, seasons)).toEqual(expected);
});

test('changing to a shorter season selects its last episode', () => {
  expect(changeSeason(createRef(2, 9), 1, SEASONS)).toEqual(createRef(1, 3));
});

test('options are bounded by the known seasons', () => {
  expect(listEpisodeOptions(createRef(1, 1), SEASONS)).toEqual({
    seasonNumbers: [1, 2],
    episodeNumbers: [1, 2, 3],
  });
});

test('a requested episode stays selectable when the title data lacks it', () => {
  const {episodeNumbers} = listEpisodeOptions(createRef(1, 7), SEASONS);
  expect(episodeNumbers).toEqual([1, 2, 3, 7]);
});

test('with unknown seasons, a high episode can step in both directions', () => {
  const {episodeNumbers} = listEpisodeOptions(createRef(1, 1000), null);
  expect(episodeNumbers.slice(-3)).toEqual([999, 1000, 1001]);
});
