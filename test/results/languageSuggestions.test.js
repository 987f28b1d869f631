import {expect, test} from 'vitest';
import {
  findSiblingLanguage,
  suggestTranslation,
} from '../../src/search/languageSuggestions';
import {opusMtCatalog} from '../../src/translation/engine/modelCatalog';

test.each([
  ['pt-BR', ['en', 'pt'], 'pt'],
  ['zh-Hant', ['en', 'zh-Hans'], 'zh-Hans'],
  ['fr', ['en', 'pt'], undefined],
])('the sibling of %s among %j is %s', (tag, availableTags, expected) => {
  expect(findSiblingLanguage([tag], availableTags)).toBe(expected);
});

test.each([
  [['fr', 'en'], 'en'],
  [['und', 'zu', 'fr', 'de'], 'fr'],
  [['und'], undefined],
])('the best source for Hebrew among %j is %s', (availableTags, expected) => {
  const pair = suggestTranslation(opusMtCatalog, ['he'], availableTags);
  expect(pair?.sourceLang).toBe(expected);
});
