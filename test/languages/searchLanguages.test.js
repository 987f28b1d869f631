import {expect, test} from 'vitest';
import {LANGUAGES} from '../../src/languages/languages';
import {searchLanguages} from '../../src/languages/searchLanguages';

const searchTags = query => searchLanguages(query).map(({tag}) => tag);

test.each([
  ['hebr', 'he'],
  ['עבר', 'he'],
  ['iw', 'he'],
  ['FRANC', 'fr'],
  ['ger', 'de'],
  ['es', 'es'],
  ['braz', 'pt-BR'],
  ['traditional', 'zh-Hant'],
  ['日本', 'ja'],
])('"%s" finds %s first', (query, expectedTag) => {
  expect(searchTags(query)[0]).toBe(expectedTag);
});

test('lists variants directly after their language', () => {
  expect(searchTags('zh').slice(0, 3)).toEqual(['zh', 'zh-Hans', 'zh-Hant']);
});

test('lists a language once when several spellings match', () => {
  expect(searchTags('hebrew')).toEqual(['he']);
});

test('returns every language for a blank query', () => {
  expect(searchLanguages('  ')).toEqual(LANGUAGES);
});

test('returns nothing for an unknown name', () => {
  expect(searchTags('klingon')).toEqual([]);
});
