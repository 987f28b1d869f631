import {getLanguage} from '../../languages/languages';
import type {LanguageTag} from '../../types/language';
import {ALPHABETS, DEFAULT_CODE_PAGE, type Alphabet} from './alphabets';
import {decodeBytes} from './decodeBytes';

export interface CodePage {
  encoding: string;
  alphabet: Alphabet;
}

/** Approximate negative log probabilities. */
const COSTS = {
  punctuation: 4,
  unlistedLetter: 10,
  symbol: 12,
  invalidCharacter: 20,
  uppercase: 1,
  uppercaseAfterLowercase: 6,
  consecutiveAccents: 2,
  mixedScripts: 5,
  unexpectedDefaultCodePage: 4,
  unexpectedCodePage: 8,
};

/** The least frequent letter of an alphabet costs this much more than the most frequent. */
const RANK_COST_RANGE = 4;

const NON_ASCII = /[\x80-\uffff]/g;
const ASCII_LETTER = /[a-z]/i;
const ACCENTED_LETTER = /[\xc0-\u036f]/;
const PUNCTUATION = /[\xa0‘’“”„…«»¡¿–—°´£€♪،؟！？：（）「」]/;
const INVALID_CHARACTER = /[\x80-\x9f\ue000-\uf8ff\ufffd]/;

function calculateFrequencyCost(character: string, letters: string): number {
  const rank = Math.max(
    letters.indexOf(character),
    letters.indexOf(character.toLowerCase()),
  );
  if (rank >= 0) {
    const minimumCost = Math.log(1 + letters.length / RANK_COST_RANGE);
    return minimumCost + (RANK_COST_RANGE * rank) / letters.length;
  }
  if (INVALID_CHARACTER.test(character)) {
    return COSTS.invalidCharacter;
  }
  return /\p{L}/u.test(character) ? COSTS.unlistedLetter : COSTS.symbol;
}

function calculateCaseCost(previous: string, character: string): number {
  if (character === character.toLowerCase()) {
    return 0;
  }
  return previous === previous.toUpperCase()
    ? COSTS.uppercase
    : COSTS.uppercaseAfterLowercase;
}

/** Accented letters occur among ASCII letters; the letters of other scripts do not. */
function calculateScriptCost(character: string, neighbors: string): number {
  if (ACCENTED_LETTER.test(character)) {
    return ACCENTED_LETTER.test(neighbors) ? COSTS.consecutiveAccents : 0;
  }
  return ASCII_LETTER.test(neighbors) ? COSTS.mixedScripts : 0;
}

/** ISO-8859-7 has an apostrophe where Windows-1253 has `Ά`, which starts a word. */
function calculatePunctuationCost(previous: string, character: string): number {
  const isLeadingApostrophe = character === '’' && previous.trim() === '';
  return isLeadingApostrophe ? COSTS.unlistedLetter : COSTS.punctuation;
}

/** Scores how improbable the non-ASCII characters of `text` are in `alphabet`. */
export function calculateTextCost(text: string, {letters}: Alphabet): number {
  let cost = 0;
  for (const {0: character, index} of text.matchAll(NON_ASCII)) {
    const previous = text.charAt(index - 1);
    cost += PUNCTUATION.test(character)
      ? calculatePunctuationCost(previous, character)
      : calculateFrequencyCost(character, letters) +
        calculateCaseCost(previous, character) +
        calculateScriptCost(character, previous + text.charAt(index + 1));
  }
  return cost;
}

function calculatePriorCost(encoding: string, tag: LanguageTag): number {
  const {language} = getLanguage(tag);
  const isExpected = ALPHABETS.some(
    ({languages, encodings}) =>
      languages.includes(language) && encodings.includes(encoding),
  );
  if (isExpected) {
    return 0;
  }
  return encoding === DEFAULT_CODE_PAGE
    ? COSTS.unexpectedDefaultCodePage
    : COSTS.unexpectedCodePage;
}

/** Returns the code page that decodes `sample` to the most probable text in any language. */
export function detectCodePage(
  sample: Uint8Array,
  language: LanguageTag,
): CodePage {
  const candidates = ALPHABETS.flatMap(alphabet =>
    alphabet.encodings.map(encoding => {
      const cost =
        calculatePriorCost(encoding, language) +
        calculateTextCost(decodeBytes(sample, encoding), alphabet);
      return {encoding, alphabet, cost};
    }),
  );
  return candidates.reduce((best, candidate) =>
    candidate.cost < best.cost ? candidate : best,
  );
}
