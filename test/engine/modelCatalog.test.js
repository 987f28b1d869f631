import {expect, test} from 'vitest';
import releaseUrls from '../../dev/models/releases.json';
import {LANGUAGES} from '../../src/languages/languages';
import {opusMtCatalog} from '../../src/translation/engine/modelCatalog';

const findModelLangs = (sourceLang, targetLang) =>
  opusMtCatalog.findRoute(sourceLang, targetLang)?.map(step => step.model.lang);

test.each([
  ['en', 'he', ['en-he']],
  ['he', 'en', ['he-en']],
  ['en', 'ar', ['en-ar']],
  ['ar', 'he', ['ar-en', 'en-he']],
  ['en', 'pt-BR', ['en-pt']],
  ['es-419', 'zh-Hant', ['es-en', 'en-zh']],
])('routes %s to %s through %j', (sourceLang, targetLang, expected) => {
  expect(findModelLangs(sourceLang, targetLang)).toEqual(expected);
});

test.each([
  ['en', 'en'],
  ['pt', 'pt-BR'],
  ['und', 'en'],
  ['fr', 'ja'],
  ['zu', 'fr'],
])('has no route from %s to %s', (sourceLang, targetLang) => {
  expect(opusMtCatalog.findRoute(sourceLang, targetLang)).toBeUndefined();
});

test('keeps the target variant in the last step', () => {
  expect(opusMtCatalog.findRoute('fr', 'zh-Hant')).toMatchObject([
    {sourceLang: 'fr', targetLang: 'en'},
    {sourceLang: 'en', targetLang: 'zh-Hant'},
  ]);
});

test('names a model by its languages', () => {
  expect(opusMtCatalog.findModel('en-he').name).toBe('English → Hebrew');
});

test('offers exactly the pairs that the exporter has releases for', () => {
  const langs = LANGUAGES.flatMap(({tag}) => [
    ...(findModelLangs('en', tag) ?? []),
    ...(findModelLangs(tag, 'en') ?? []),
  ]);
  expect(new Set(langs)).toEqual(new Set(Object.keys(releaseUrls)));
});
