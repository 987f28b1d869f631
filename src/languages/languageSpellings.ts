import {iso6392} from 'iso-639-2';
import {normalizeText} from '../text/normalizeText';
import type {LanguageTag} from '../types/language';
import {LANGUAGES, type Language} from './languages';

export interface LanguageSpellings {
  language: Language;
  codes: string[];
  names: string[];
}

/** Retired ISO codes, device locale codes and the subtitle sites' private codes. */
const CODE_ALIASES: Record<LanguageTag, string[]> = {
  es: ['spn', 'sp'],
  'es-419': ['spl', 'ea'],
  he: ['iw'],
  hr: ['scr'],
  id: ['in'],
  no: ['nb', 'nob'],
  'pt-BR': ['pob', 'pb', 'ptbr'],
  ro: ['mo', 'mol'],
  sr: ['scc'],
  tl: ['fil'],
  yi: ['ji'],
  zh: ['zhe', 'ze'],
  'zh-Hans': ['zhs', 'chs'],
  'zh-Hant': ['zht', 'zt', 'cht'],
};

/** Common names that neither ISO package lists. */
const NAME_ALIASES: Record<LanguageTag, string[]> = {
  az: ['Azərbaycanca'],
  be: ['Беларуская'],
  bg: ['Български'],
  bs: ['Bosanski'],
  'es-419': ['Latino'],
  fa: ['Farsi'],
  kk: ['Қазақша'],
  lt: ['Lietuvių'],
  lv: ['Latviešu'],
  mk: ['Македонски'],
  ms: ['Melayu'],
  no: ['Bokmål'],
  'pt-BR': ['Brazilian'],
  sl: ['Slovene'],
  sr: ['Српски', 'Srpski'],
  tl: ['Filipino'],
  zh: ['Mandarin'],
};

const isoEntriesByCode = new Map(iso6392.map(entry => [entry.iso6391, entry]));

function normalizeSpellings(spellings: (string | undefined)[]): string[] {
  return spellings.filter(text => text !== undefined).map(normalizeText);
}

function collectSpellings(language: Language): LanguageSpellings {
  const {tag, englishName, nativeName} = language;
  const isoEntry = isoEntriesByCode.get(tag);
  return {
    language,
    codes: normalizeSpellings([
      tag,
      isoEntry?.iso6392B,
      isoEntry?.iso6392T,
      ...(CODE_ALIASES[tag] ?? []),
    ]),
    names: normalizeSpellings([
      englishName,
      nativeName,
      ...(isoEntry?.name.split(';') ?? []),
      ...(NAME_ALIASES[tag] ?? []),
    ]),
  };
}

/** Every code and name of each language, after `normalizeText`, in the order of LANGUAGES. */
export const LANGUAGE_SPELLINGS: readonly LanguageSpellings[] =
  LANGUAGES.map(collectSpellings);
