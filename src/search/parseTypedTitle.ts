import type {EpisodeRef} from '../types/title';

export interface ParsedTitle extends Partial<EpisodeRef> {
  /** What the title search is sent. */
  title: string;
  year?: number;
}

const FIRST_RELEASE_YEAR = 1888;
const MAX_YEARS_AHEAD = 2;

/** Each pattern captures the season, then the episode. It needs a separator before it, so "3x3 Eyes" is a title. */
const EPISODE_MARKERS = [
  /[\s([]s(?:eason\s*)?(\d{1,2})[\s,:.-]*e(?:p|pisode)?\s*(\d{1,4})/i,
  /[\s([](\d{1,2})[x×](\d{1,3})\b/i,
  /\ss(?:eason\s*)?(\d{1,2})(?:\s*e(?:p|pisode)?)?$/i,
];

const BRACKETED_YEAR = /[([](\d{4})[)\]]?$/;
/** Excludes a year that completes a name, as in "Class of 1984" and "Space: 1999". */
const BARE_YEAR = /(?<!\b(?:of|the)|:)\s(\d{4})$/i;
const TRAILING_SEPARATORS = /[\s,:–-]+$/;

function isReleaseYear(year: number): boolean {
  const lastYear = new Date().getFullYear() + MAX_YEARS_AHEAD;
  return year >= FIRST_RELEASE_YEAR && year <= lastYear;
}

function getTextBefore(match: RegExpExecArray): string {
  return match.input.slice(0, match.index).replace(TRAILING_SEPARATORS, '');
}

function splitEpisodeMarker(text: string): ParsedTitle {
  for (const pattern of EPISODE_MARKERS) {
    const match = pattern.exec(text);
    if (match) {
      return {
        title: getTextBefore(match),
        season: Number(match[1]),
        episode: match[2] ? Number(match[2]) : undefined,
      };
    }
  }
  return {title: text};
}

/** Splits off a final year, unless it is the whole title ("1917") or cannot be a release year ("Blade Runner 2049"). */
export function splitYear(text: string): ParsedTitle {
  const match = BRACKETED_YEAR.exec(text) ?? BARE_YEAR.exec(text);
  const title = match && getTextBefore(match);
  const year = Number(match?.[1]);
  return title && isReleaseYear(year) ? {title, year} : {title: text};
}

/** Parses `<title> [year] [episode marker]`. */
export function parseTypedTitle(text: string): ParsedTitle {
  const {title, ...episodeRef} = splitEpisodeMarker(text);
  return {...splitYear(title), ...episodeRef};
}
