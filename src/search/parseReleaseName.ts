import {parseTorrentTitle} from '@viren070/parse-torrent-title';
import {splitYear, type ParsedTitle} from './parseTypedTitle';

export interface ParsedReleaseName extends ParsedTitle {
  releaseGroup?: string;
}

/** Tokens that no title contains. Words such as "Web" and "French" are not among them. */
const RELEASE_NAME_PATTERNS = [
  /\.(mkv|mp4|m4v|avi|mov|wmv|webm|mpe?g|m2ts|ts|srt|vtt|ass|ssa)$/i,
  /[\s._[(](\d{3,4}p|[xh]\.?26[45]|hevc|xvid|blu-?ray|web-?dl|hdtv|(web|bd|br|dvd|hd)rip)(?![a-z])/i,
  /^\S+[._]((19|20)\d\d|s\d+(e\d+)*|\d+x\d+)([._-]\S*)?$/i,
];

const DIRECTORY_PREFIX = /^(\/|~\/|[a-z]:\\|[a-z]+:\/\/)(.*[/\\])?/i;

export function isReleaseName(text: string): boolean {
  return RELEASE_NAME_PATTERNS.some(pattern => pattern.test(text));
}

/** Parses the name or path of a video file. */
export function parseReleaseName(text: string): ParsedReleaseName {
  const fileName = text.replace(DIRECTORY_PREFIX, '');
  const parsed = parseTorrentTitle(fileName);
  // The library returns no title when the first word resembles a tag, as "X2" does.
  const title = parsed.title || fileName.replace(/[\s._].*/, '');
  const season = parsed.seasons?.[0];
  return {
    // The library accepts any year, including that of "Blade.Runner.2049".
    ...splitYear(parsed.year ? `${title} ${parsed.year}` : title),
    season,
    // Without a season, the library's episode is often a number from the title.
    episode: season === undefined ? undefined : parsed.episodes?.[0],
    releaseGroup: parsed.group ?? parsed.site,
  };
}
