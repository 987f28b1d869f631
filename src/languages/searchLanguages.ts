import {normalizeText} from '../text/normalizeText';
import {LANGUAGES, type Language} from './languages';
import {LANGUAGE_SPELLINGS, type LanguageSpellings} from './languageSpellings';
import {parseLanguage} from './parseLanguage';

/** Finds languages by English name, native name or code, best match first. */
export function searchLanguages(query: string): readonly Language[] {
  const text = normalizeText(query);
  if (text === '') {
    return LANGUAGES;
  }
  const exactMatch = parseLanguage(query);
  const predicatesByRank: ((spellings: LanguageSpellings) => boolean)[] = [
    ({language}) => language === exactMatch,
    ({language}) => language.language === exactMatch.tag,
    ({names}) => names.some(name => name.startsWith(text)),
    ({codes}) => codes.some(code => code.startsWith(text)),
    ({names}) => names.some(name => name.includes(` ${text}`)),
    ({names}) => names.some(name => name.includes(text)),
  ];
  const matches = predicatesByRank.flatMap(predicate =>
    LANGUAGE_SPELLINGS.filter(predicate),
  );
  return [...new Set(matches.map(({language}) => language))];
}
