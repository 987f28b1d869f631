import Fuse from 'fuse.js';
import {normalizeText} from '../text/normalizeText';

/** How well a name matches a query. Lower is better. */
export enum MatchTier {
  Exact,
  /** Equal but for a leading article, "and" or Roman numerals. */
  Equivalent,
  Prefix,
  WholeWords,
  NearMiss,
  None,
}

export interface NameMatch {
  tier: MatchTier;
  /** Orders near misses, lowest first. 0 in the other tiers. */
  distance: number;
}

/** The normalised forms in which a query and a name are compared. */
export interface NameForms {
  /** Without spaces, so that "spiderman" equals "Spider-Man". */
  compact: string;
  /** Without "and", and with Roman numerals as digits. */
  words: string[];
}

const ARTICLES = new Set(['the', 'a', 'an']);

/** I and X are omitted: in titles they are more often words than numerals. */
const DIGITS_BY_NUMERAL = new Map(
  ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'].map((numeral, index) => [
    numeral,
    String(index + 2),
  ]),
);

/** The largest share of a query's characters that may be wrong in a near miss. */
const NEAR_MISS_THRESHOLD = 0.4;

export function getNameForms(name: string): NameForms {
  const words = normalizeText(name).split(' ');
  return {
    compact: words.join(''),
    words: words
      .filter((word, index) => word !== 'and' || index === 0)
      .map(word => DIGITS_BY_NUMERAL.get(word) ?? word),
  };
}

function joinWithoutArticle(words: string[]): string {
  const [firstWord = '', ...otherWords] = words;
  const hasArticle = ARTICLES.has(firstWord) && otherWords.length > 0;
  return (hasArticle ? otherWords : words).join('');
}

function findLiteralTier(
  query: NameForms,
  name: NameForms,
): MatchTier | undefined {
  if (name.compact === query.compact) {
    return MatchTier.Exact;
  }
  if (joinWithoutArticle(name.words) === joinWithoutArticle(query.words)) {
    return MatchTier.Equivalent;
  }
  if (name.compact.startsWith(query.compact)) {
    return MatchTier.Prefix;
  }
  if (query.words.every(word => name.words.includes(word))) {
    return MatchTier.WholeWords;
  }
  return undefined;
}

/** Returns the share of the characters of `pattern` that differ from the closest substring of `text`. */
function getErrorRate(pattern: string, text: string): number {
  return Fuse.match(pattern, text, {ignoreLocation: true, threshold: 1}).score;
}

export function matchName(query: NameForms, name: NameForms): NameMatch {
  if (query.compact === '') {
    return {tier: MatchTier.None, distance: 0};
  }
  const literalTier = findLiteralTier(query, name);
  if (literalTier !== undefined) {
    return {tier: literalTier, distance: 0};
  }
  const queryErrorRate = getErrorRate(query.compact, name.compact);
  if (queryErrorRate > NEAR_MISS_THRESHOLD) {
    return {tier: MatchTier.None, distance: 0};
  }
  // Fuse matches substrings. The reverse match penalises the extra words of a sequel's name.
  const nameErrorRate = getErrorRate(name.compact, query.compact);
  return {
    tier: MatchTier.NearMiss,
    distance: Math.max(queryErrorRate, nameErrorRate),
  };
}
