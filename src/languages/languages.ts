import ISO6391 from 'iso-639-1';
import type {LanguageRef, LanguageTag, TextDirection} from '../types/language';

export interface Language extends LanguageRef {
  tag: LanguageTag;
  englishName: string;
  nativeName: string;
  direction: TextDirection;
}

export const UNKNOWN_LANGUAGE: Language = {
  tag: 'und',
  language: 'und',
  englishName: 'Other',
  nativeName: 'Other',
  direction: 'ltr',
};

const RTL_CODES = ['ar', 'dv', 'fa', 'he', 'ps', 'sd', 'ug', 'ur', 'yi'];

const VARIANT_NAMES = [
  ['es-419', 'Spanish (Latin America)', 'Español (Latinoamérica)'],
  ['pt-BR', 'Portuguese (Brazil)', 'Português (Brasil)'],
  ['zh-Hans', 'Chinese (Simplified)', '简体中文'],
  ['zh-Hant', 'Chinese (Traditional)', '繁體中文'],
] as const;

/** Subtitle sources list Bokmål (`nb`) as Norwegian (`no`), so `nb` is only an alias. */
const baseCodes = ISO6391.getAllCodes().filter(code => code !== 'nb');

const baseLanguages = baseCodes.map((code): Language => ({
  tag: code,
  language: code,
  englishName: ISO6391.getName(code),
  nativeName: ISO6391.getNativeName(code),
  direction: RTL_CODES.includes(code) ? 'rtl' : 'ltr',
}));

const variants = VARIANT_NAMES.map(
  ([tag, englishName, nativeName]): Language => ({
    tag,
    language: tag.slice(0, 2),
    variant: tag,
    englishName,
    nativeName,
    direction: 'ltr',
  }),
);

/** Every language and variant, sorted by English name. Excludes UNKNOWN_LANGUAGE. */
export const LANGUAGES: readonly Language[] = [
  ...baseLanguages,
  ...variants,
].sort((left, right) => (left.englishName < right.englishName ? -1 : 1));

const languagesByTag = new Map(
  LANGUAGES.map(language => [language.tag, language]),
);

export function getLanguage(tag: LanguageTag): Language {
  return languagesByTag.get(tag) ?? UNKNOWN_LANGUAGE;
}

export function getLanguageName(tag: LanguageTag): string {
  return getLanguage(tag).englishName;
}

export function getLanguageTag(ref: LanguageRef): LanguageTag {
  return ref.variant ?? ref.language;
}

export function toLanguageRef(tag: LanguageTag): LanguageRef {
  const {language, variant} = getLanguage(tag);
  return {language, variant};
}

/** A base language includes its variants; a variant includes only itself. */
export function includesLanguage(tag: LanguageTag, ref: LanguageRef): boolean {
  return tag === ref.language || tag === ref.variant;
}
