import type {DocumentCue} from '../document';
import {readTimestamp, TIMESTAMP, TIMESTAMP_GROUP_COUNT} from './timestamp';

/** Pattern source of one line ending. CR CR LF results from converting a file to CR LF twice. */
export const LINE_ENDING = String.raw`(?:\r{0,2}\n|\r)`;

/** Pattern source of an assertion that the previous line is blank. */
export const AFTER_BLANK_LINE = String.raw`(?<=\n[ \t\r]*\n|\r\r)`;

const SPACES = String.raw`[ \t\xa0]*`;

/** Pattern source of the start and end time of an SRT or VTT cue. */
export const TIME_RANGE = `${SPACES}${TIMESTAMP}${SPACES}[-–—]{1,3} ?>${SPACES}${TIMESTAMP}`;

/**
 * Builds the pattern of a cue header: an optional identifier, then a timing
 * line. `identifier` is a pattern source without capture groups.
 */
export function createHeaderPattern(identifier: string): RegExp {
  // The identifier is lazy so that it never consumes the timing line of an empty cue.
  return new RegExp(
    String.raw`^(?:${identifier})??${TIME_RANGE}[^\r\n]*${LINE_ENDING}?`,
    'gm',
  );
}

/**
 * Parses the block structure that SRT and VTT share. `extractText` receives
 * everything between two headers and returns the prefix that is cue text.
 */
export function parseCueBlocks(
  source: string,
  headerPattern: RegExp,
  extractText: (body: string) => string,
): DocumentCue[] {
  const cues: DocumentCue[] = [];
  headerPattern.lastIndex = 0;
  let header = headerPattern.exec(source);
  while (header) {
    const textStart = headerPattern.lastIndex;
    const nextHeader = headerPattern.exec(source);
    const text = extractText(source.slice(textStart, nextHeader?.index));
    cues.push({
      index: cues.length,
      startMs: readTimestamp(header, 1),
      endMs: readTimestamp(header, 1 + TIMESTAMP_GROUP_COUNT),
      text,
      textStart,
      textEnd: textStart + text.length,
    });
    header = nextHeader;
  }
  return cues;
}
