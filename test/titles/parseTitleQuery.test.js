import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  parseTitleQuery,
  validateTitleQuery,
} from '../../src/search/parseTitleQuery';

describe('parseTitleQuery', () => {
  test.each([
    "Charlotte's Web",
    'The French Connection',
    'Se7en',
    'Star Wars Episode 4',
    'Blade Runner 2049',
    '1917',
    '2012',
    '2001: A Space Odyssey',
    'Class of 1984',
    'Space: 1999',
    '3x3 Eyes',
    'S.W.A.T.',
    '11.22.63',
    'Face/Off',
    "Ocean's 11",
    'פאודה',
  ])('leaves the title "%s" unchanged', text => {
    expect(parseTitleQuery(text)).toEqual({text, title: text});
  });

  test.each([
    ['dune 1984', 'dune', 1984],
    ['Dune (2021)', 'Dune', 2021],
    ['Dune, 2021', 'Dune', 2021],
    ['2012 2009', '2012', 2009],
    ['Blade Runner 2049 (2017)', 'Blade Runner 2049', 2017],
    ['the.matrix.1999', 'the matrix', 1999],
  ])('reads the year of "%s"', (text, title, year) => {
    expect(parseTitleQuery(text)).toEqual({text, title, year});
  });

  test.each([
    's2e3',
    'S02E03',
    's02 e03',
    '2x03',
    '- 2x3',
    'season 2 episode 3',
    'Season 2, Ep 3',
    'S02E03 Bit by a Dead Bee',
  ])('reads the episode marker "%s"', marker => {
    expect(parseTitleQuery(`breaking bad ${marker}`)).toMatchObject({
      title: 'breaking bad',
      season: 2,
      episode: 3,
    });
  });

  test.each(['fargo s2', 'fargo s2e', 'fargo season 2'])(
    'reads only a season from "%s"',
    text => {
      expect(parseTitleQuery(text)).toEqual({text, title: 'fargo', season: 2});
    },
  );

  test('reads a year before an episode marker', () => {
    expect(parseTitleQuery('the office 2005 s4e1')).toMatchObject({
      title: 'the office',
      year: 2005,
      season: 4,
    });
  });

  test.each([
    [
      'The.Office.US.S04E01.720p.WEB-DL-NTb.mkv',
      {title: 'The Office', season: 4, episode: 1, releaseGroup: 'NTb'},
    ],
    [
      'Charlottes.Web.2006.1080p.BluRay.x264-AMIABLE',
      {title: 'Charlottes Web', year: 2006, releaseGroup: 'AMIABLE'},
    ],
    [
      'Dune (2021) [1080p] [YTS.MX].mp4',
      {title: 'Dune', year: 2021, releaseGroup: 'YTS.MX'},
    ],
    ['Wonder.Woman.1984.2020.mkv', {title: 'Wonder Woman 1984', year: 2020}],
    ['Blade.Runner.2049.1080p.mkv', {title: 'Blade Runner 2049'}],
    ['1917.1080p.mkv', {title: '1917'}],
    ['M.1931.720p.mkv', {title: 'M', year: 1931}],
    ['X2.2003.720p.mkv', {title: 'X2', year: 2003}],
    ['/storage/Movies/Up.2009.mp4', {title: 'Up', year: 2009}],
    ['D:\\Films\\Up.2009.mp4', {title: 'Up', year: 2009}],
    ['Сталкер.1979.BDRip.avi', {title: 'Сталкер', year: 1979}],
    ['פאודה.S01E02.720p.mkv', {title: 'פאודה', season: 1, episode: 2}],
  ])('parses the file name "%s"', (text, expected) => {
    expect(parseTitleQuery(text)).toEqual({text, ...expected});
  });

  test.each([
    'tt0133093',
    'TT0133093',
    'https://m.imdb.com/title/tt0133093/?ref_=fn_1',
  ])('reads the IMDb id of "%s"', text => {
    expect(parseTitleQuery(text)).toEqual({
      text,
      title: 'tt0133093',
      imdbId: 'tt0133093',
    });
  });

  test('ignores direction marks and repeated whitespace', () => {
    expect(parseTitleQuery(' \u202bואלס  עם באשיר 2008\u202c')).toMatchObject({
      title: 'ואלס עם באשיר',
      year: 2008,
    });
  });

  test('returns plain JSON for any input', () => {
    fc.assert(
      fc.property(
        fc.string({unit: 'grapheme'}),
        fc.constantFrom('', ' 1999', ' s1e2', '.720p.mkv'),
        (name, suffix) => {
          const query = parseTitleQuery(name + suffix);
          expect(JSON.parse(JSON.stringify(query))).toEqual(query);
        },
      ),
      {seed: 1},
    );
  });
});

describe('validateTitleQuery', () => {
  const validateInput = input => validateTitleQuery(parseTitleQuery(input));

  test.each(['', ' M ', '🎬'])('rejects "%s" as too short', input => {
    expect(validateInput(input)).toBe('too_short');
  });

  test('rejects a title of 101 characters', () => {
    expect(validateInput('a'.repeat(101))).toBe('too_long');
  });

  test('applies the maximum length to the parsed title', () => {
    expect(validateInput(`${'a'.repeat(100)} (1999)`)).toBeUndefined();
  });

  test.each(['Up', 'X 2022', 'M (1931)', 'V s1e1'])('accepts "%s"', input => {
    expect(validateInput(input)).toBeUndefined();
  });
});
