import {findImdbId} from './imdbId';
import {
  isReleaseName,
  parseReleaseName,
  type ParsedReleaseName,
} from './parseReleaseName';
import {parseTypedTitle} from './parseTypedTitle';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

/** Plain JSON. `season` can be present without `episode`. */
export interface TitleQuery extends ParsedReleaseName {
  /** The trimmed input. */
  text: string;
  /** When present, `title` holds the same id. */
  imdbId?: string;
}

export type TitleQueryError = 'too_short' | 'too_long';

/** Invisible marks that surround text copied from a right-to-left interface. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Parses a typed title with optional year and episode, a video file name, or an IMDb id or link. */
export function parseTitleQuery(input: string): TitleQuery {
  const text = input.trim();
  const cleanText = text
    .replace(DIRECTION_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim();
  const parsed = isReleaseName(cleanText)
    ? parseReleaseName(cleanText)
    : parseTypedTitle(cleanText);
  const imdbId = findImdbId(cleanText);
  return imdbId ? {...parsed, text, title: imdbId, imdbId} : {...parsed, text};
}

/** Checks the length of `query.title`. One character is enough with a year or a season, as in "M 1931". */
export function validateTitleQuery(
  query: TitleQuery,
): TitleQueryError | undefined {
  const characterCount = Array.from(query.title).length;
  const hasHint = query.year !== undefined || query.season !== undefined;
  if (characterCount < (hasHint ? 1 : MIN_QUERY_LENGTH)) {
    return 'too_short';
  }
  return characterCount > MAX_QUERY_LENGTH ? 'too_long' : undefined;
}
