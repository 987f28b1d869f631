import type {DocumentCue} from '../document';
import {findStandardHeader, type CueHeader} from './standardHeader';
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

function searchHeader(
  source: string,
  fromOffset: number,
  headerPattern: RegExp,
): CueHeader | undefined {
  headerPattern.lastIndex = fromOffset;
  const match = headerPattern.exec(source);
  if (!match) {
    return undefined;
  }
  return {
    start: match.index,
    end: headerPattern.lastIndex,
    startMs: readTimestamp(match, 1),
    endMs: readTimestamp(match, 1 + TIMESTAMP_GROUP_COUNT),
  };
}

/**
 * Parses the block structure that SRT and VTT share. The text of a cue ends at
 * the next header, or earlier at the first match of `textEndPattern`.
 */
export function parseCueBlocks(
  source: string,
  headerPattern: RegExp,
  textEndPattern: RegExp | undefined,
): DocumentCue[] {
  const cues: DocumentCue[] = [];
  let header = searchHeader(source, 0, headerPattern);
  while (header) {
    const {end: textStart, startMs, endMs} = header;
    header =
      findStandardHeader(source, textStart) ??
      searchHeader(source, textStart, headerPattern);
    const body = source.slice(textStart, header?.start);
    const textEndMatch = textEndPattern?.exec(body);
    const text = (
      textEndMatch ? body.slice(0, textEndMatch.index) : body
    ).trimEnd();
    const textEnd = textStart + text.length;
    cues.push({index: cues.length, startMs, endMs, text, textStart, textEnd});
  }
  return cues;
}
