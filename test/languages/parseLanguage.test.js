import {describe, expect, test} from 'vitest';
import {LANGUAGES, UNKNOWN_LANGUAGE} from '../../src/languages/languages';
import {parseLanguage} from '../../src/languages/parseLanguage';

const SPELLINGS_BY_TAG = {
  he: 'he|heb|iw|Hebrew|עברית| HEB |he-IL|iw_IL',
  en: 'eng|en-US|en_GB|English (SDH)|eng [forced]|🇬🇧 English',
  fr: 'fre|fra|francais|fr-CA',
  de: 'ger|deu|Deutsch',
  el: 'ell|gre|Greek',
  id: 'in|ind',
  sr: 'scc|sr-Latn-RS',
  hr: 'scr',
  no: 'nor|nob|nb-NO|Norwegian Bokmål',
  fa: 'per|Farsi',
  tl: 'fil-PH',
  hi: 'hi',
  pt: 'por|pt-PT',
  'pt-BR': 'pob|pb|pt_br|Brazilian Portuguese|Portuguese (BR)',
  zh: 'chi|zhe|ze|Chinese bilingual',
  'zh-Hant': 'zht|zt|zh-tw|zh-HK|zh-Hant-TW|zh-Hant-CN|Traditional Chinese',
  'zh-Hans': 'zhs|zh-cn|zh-Hans-HK|中文 (简体)',
  es: 'spa|spn|sp|es-ES|Spanish (Spain)|Castilian',
  'es-419': 'spl|ea|es-MX|es-AR|Spanish (LA)|Latin American Spanish',
};

describe.each(Object.entries(SPELLINGS_BY_TAG))('%s', (tag, spellings) => {
  test.each(spellings.split('|'))('is parsed from "%s"', spelling => {
    expect(parseLanguage(spelling).tag).toBe(tag);
  });
});

test.each(['tag', 'englishName'])('parses the %s of every language', field => {
  expect(LANGUAGES.map(language => parseLanguage(language[field]))).toEqual(
    LANGUAGES,
  );
});

test('parses the native name of every language', () => {
  const nativeNames = LANGUAGES.map(language => language.nativeName);

  expect(nativeNames.map(name => parseLanguage(name).nativeName)).toEqual(
    nativeNames,
  );
});

test.each([
  '',
  'und',
  'xx',
  'xx-US',
  'Klingon',
  'no subtitles found',
  'constructor',
])('returns UNKNOWN_LANGUAGE for "%s"', text => {
  expect(parseLanguage(text)).toBe(UNKNOWN_LANGUAGE);
});
