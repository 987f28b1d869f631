import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildSharedName, createLocalPath} from '../../src/library/fileNames';

const FILE = {language: 'fr', format: 'srt'};
const SAFE_PATH = /^subtitles\/[\w-]{1,80}\/[\da-f-]{36}\.fr\.srt$/;

test('a file is stored under its title id', () => {
  expect(createLocalPath({...FILE, titleId: 'tt0133093'})).toMatch(
    /^subtitles\/tt0133093\//,
  );
});

test('no title id leads outside its directory', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', minLength: 1}), titleId => {
      expect(createLocalPath({...FILE, titleId})).toMatch(SAFE_PATH);
    }),
    {
      seed: 1,
      examples: [['..'], ['../../models'], ['/etc'], ['a'.repeat(999)]],
    },
  );
});

test.each([
  ['Movie.2020.WEB-NTb', 'Movie.2020.WEB-NTb.fr.srt'],
  ['Movie.2020.WEB-NTb.fr', 'Movie.2020.WEB-NTb.fr.srt'],
  ['../../Face/Off: 100%?', '_.._Face_Off_ 100__.fr.srt'],
  ['פאודה', 'פאודה.fr.srt'],
  ['...', 'subtitles.fr.srt'],
])('release "%s" is shared as "%s"', (release, expected) => {
  expect(buildSharedName({...FILE, release})).toBe(expected);
});

test('the shared name keeps the variant', () => {
  const file = {
    release: 'Movie',
    language: 'pt',
    variant: 'pt-BR',
    format: 'ass',
  };
  expect(buildSharedName(file)).toBe('Movie.pt-BR.ass');
});

test('the shared name fits the 255-byte limit of file systems', () => {
  const name = buildSharedName({...FILE, release: '千'.repeat(300)});
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
