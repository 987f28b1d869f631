import {normalizeText} from '../text/normalizeText';
import type {LanguageTag} from '../types/language';
import {getLanguage, UNKNOWN_LANGUAGE, type Language} from './languages';
import {LANGUAGE_SPELLINGS} from './languageSpellings';

/** Subtags and words that select a variant. The first match wins, so a script overrides a region. */
const VARIANT_QUALIFIERS: [LanguageTag, RegExp][] = [
  ['es-419', /\b(419|la|latam|latin\w*|mexic\w+)\b/],
  [
    'es-419',
    /\b(ar|bo|cl|co|cr|cu|do|ec|gt|hn|mx|ni|pa|pe|pr|py|sv|us|uy|ve)\b/,
  ],
  ['pt-BR', /\b(br|bra[sz]il\w*)\b/],
  ['zh-Hans', /\b(hans|simplified)\b|简体/],
  ['zh-Hant', /\b(hant|traditional)\b|繁[體体]/],
  ['zh-Hans', /\b(cn|sg)\b/],
  ['zh-Hant', /\b(tw|hk|mo)\b/],
];

/** A code followed by subtags (`en-US`, `pt_BR`) or by a bracketed note (`eng (SDH)`). */
const QUALIFIED_CODE = /^([a-z]{2,3})(?:[-_]\S+$|\s*[([])/i;

const languagesByCode = new Map(
  LANGUAGE_SPELLINGS.flatMap(({language, codes}) =>
    codes.map(code => [code, language] as const),
  ),
);

const languagesByName = new Map(
  LANGUAGE_SPELLINGS.flatMap(({language, names}) =>
    names.map(name => [name, language] as const),
  ),
);

/** Inside a phrase only names count, because many codes are also words ("no", "it", "in"). */
function findQualifiedLanguage(text: string): Language | undefined {
  const leadingCode = QUALIFIED_CODE.exec(text.trim())?.[1] ?? '';
  return (
    languagesByCode.get(leadingCode.toLowerCase()) ??
    normalizeText(text)
      .split(' ')
      // In a phrase, "Latin" names a region or a script.
      .filter(word => word !== 'latin')
      .map(word => languagesByName.get(word))
      .find(language => language !== undefined)
  );
}

function selectVariant(base: Language, normalizedText: string): Language {
  const qualifier = VARIANT_QUALIFIERS.find(
    ([tag, pattern]) =>
      getLanguage(tag).language === base.tag && pattern.test(normalizedText),
  );
  return qualifier ? getLanguage(qualifier[0]) : base;
}

/**
 * Resolves an ISO 639 code, a subtitle site's code, a locale, or an English or
 * native name. Returns UNKNOWN_LANGUAGE for any other `text`.
 */
export function parseLanguage(text: string): Language {
  const normalizedText = normalizeText(text);
  const exactMatch =
    languagesByCode.get(normalizedText) ?? languagesByName.get(normalizedText);
  if (exactMatch) {
    return exactMatch;
  }
  const base = findQualifiedLanguage(text);
  return base ? selectVariant(base, normalizedText) : UNKNOWN_LANGUAGE;
}
