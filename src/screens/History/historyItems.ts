import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {startOfDay} from 'date-fns/startOfDay';
import groupBy from 'lodash/groupBy';
import {getLanguageName, getLanguageTag} from '../../languages/languages';
import {
  formatEpisode,
  formatTitleWithEpisode,
  joinDetails,
  SOURCE_NAMES,
} from '../../text/format';
import type {
  DownloadHistoryEntry,
  SearchHistoryEntry,
} from '../../types/history';

export type HistoryEntry = SearchHistoryEntry | DownloadHistoryEntry;

/** A string is the heading of a day. */
export type HistoryItem = string | HistoryEntry;

function formatDay(day: string): string {
  if (isToday(day)) {
    return 'Today';
  }
  return isYesterday(day) ? 'Yesterday' : format(day, 'EEE d MMM yyyy');
}

export function groupByDay(entries: readonly HistoryEntry[]): HistoryItem[] {
  const entriesByDay = groupBy(entries, ({at}) => startOfDay(at).toISOString());
  return Object.entries(entriesByDay).flatMap(([day, dayEntries]) => [
    formatDay(day),
    ...dayEntries,
  ]);
}

export function describeEntry(entry: HistoryEntry) {
  const time = format(entry.at, 'HH:mm');
  if ('query' in entry) {
    const {query, title} = entry;
    const detail = title
      ? joinDetails(title.name, title.year, formatEpisode(entry))
      : 'No title picked';
    return {title: query, detail, time};
  }
  const detail = joinDetails(
    getLanguageName(getLanguageTag(entry)),
    SOURCE_NAMES[entry.sourceId],
  );
  return {title: formatTitleWithEpisode(entry), detail, time};
}
