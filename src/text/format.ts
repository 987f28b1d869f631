import prettyBytes from 'pretty-bytes';
import type {SourceId} from '../types/subtitle';
import type {EpisodeRef, TitleKind} from '../types/title';

export const SOURCE_NAMES: Record<SourceId, string> = {
  general1: 'General 1',
  general2: 'General 2',
  hebrew: 'Hebrew source',
};

export const KIND_NAMES: Record<TitleKind, string> = {
  movie: 'Movie',
  show: 'TV show',
};

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats a count with a regular English noun: "1 cue", "1,000 cues". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats as "980", "4.1K" or "58K". Hermes on iOS has no compact notation. */
export function formatCompactCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  const [value, unit] =
    count < 999_500 ? [count / 1000, 'K'] : [count / 1_000_000, 'M'];
  return `${Number(value.toFixed(value < 10 ? 1 : 0))}${unit}`;
}

export function formatBytes(byteCount: number): string {
  return prettyBytes(byteCount).toUpperCase();
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  return seconds < 90 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
}

/** Joins the present values with a middle dot. */
export function joinDetails(
  ...details: (string | number | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}

/** Formats as "A", "A or B" or "A, B or C". */
export function joinAlternatives(names: readonly string[]): string {
  return names.length > 1
    ? `${names.slice(0, -1).join(', ')} or ${names.at(-1)}`
    : names.join('');
}

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Formats as "S02E05". Returns an empty string for a movie. */
export function formatEpisode({
  season,
  episode,
}: Partial<EpisodeRef> = {}): string {
  return season === undefined || episode === undefined
    ? ''
    : `S${padNumber(season)}E${padNumber(episode)}`;
}

/** Formats as "S2E5". Returns an empty string for a movie. */
export function formatShortEpisode({
  season,
  episode,
}: Partial<EpisodeRef>): string {
  return season === undefined ? '' : `S${season}E${episode}`;
}

/** Formats as "Breaking Bad · S02E05". */
export function formatTitleWithEpisode(
  record: {titleName: string} & Partial<EpisodeRef>,
): string {
  return joinDetails(record.titleName, formatEpisode(record));
}

/** Formats as "00:01:02,345". */
export function formatTimestamp(timeMs: number): string {
  const absoluteMs = Math.abs(timeMs);
  const hours = padNumber(Math.floor(absoluteMs / 3_600_000));
  const minutes = padNumber(Math.floor(absoluteMs / 60_000) % 60);
  const seconds = padNumber(Math.floor(absoluteMs / 1000) % 60);
  const sign = timeMs < 0 ? '-' : '';
  return `${sign}${hours}:${minutes}:${seconds},${padNumber(absoluteMs % 1000, 3)}`;
}
