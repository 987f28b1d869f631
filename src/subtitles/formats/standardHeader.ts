/**
 * Fast path for the cue header that almost all SRT and VTT files use. Hermes
 * interprets regular expressions, so this skips cue text with indexOf instead.
 */

/** The identifier and timing line of a cue. */
export interface CueHeader {
  start: number;
  /** Offset after the line ending of the timing line. */
  end: number;
  startMs: number;
  endMs: number;
}

/** A fixed-width timing line after a blank line and an optional cue number. */
const STANDARD_TIMING_LINE =
  /(?<=\n\r?\n(?:\d+\r?\n)?)\d\d:\d\d:\d\d[,.]\d\d\d --> \d\d:\d\d:\d\d[,.]\d\d\d[^\r\n]*\r?\n/y;

const ARROWHEAD_COLUMN = '00:00:00,000 --'.length;
const END_TIME_COLUMN = '00:00:00,000 --> '.length;

/** Converts the weighted sum of two or three character codes to the value of those digits. */
const TWO_DIGIT_BIAS = '0'.charCodeAt(0) * 11;
const THREE_DIGIT_BIAS = '0'.charCodeAt(0) * 111;

/** Reads `HH:MM:SS,mmm` at `offset` without allocating substrings. */
function readFixedWidthTimestamp(text: string, offset: number): number {
  const hours =
    text.charCodeAt(offset) * 10 + text.charCodeAt(offset + 1) - TWO_DIGIT_BIAS;
  const minutes =
    text.charCodeAt(offset + 3) * 10 +
    text.charCodeAt(offset + 4) -
    TWO_DIGIT_BIAS;
  const seconds =
    text.charCodeAt(offset + 6) * 10 +
    text.charCodeAt(offset + 7) -
    TWO_DIGIT_BIAS;
  const milliseconds =
    text.charCodeAt(offset + 9) * 100 +
    text.charCodeAt(offset + 10) * 10 +
    text.charCodeAt(offset + 11) -
    THREE_DIGIT_BIAS;
  return ((hours * 60 + minutes) * 60 + seconds) * 1000 + milliseconds;
}

/** Returns the offset of the next `>` that can end an arrow rather than a tag, or -1. */
function findArrowhead(source: string, fromOffset: number): number {
  let offset = source.indexOf('>', fromOffset);
  while (offset >= 0 && !'- –—'.includes(source.charAt(offset - 1))) {
    offset = source.indexOf('>', offset + 1);
  }
  return offset;
}

/** Returns the first header after `fromOffset`, or undefined unless it has the standard form. */
export function findStandardHeader(
  source: string,
  fromOffset: number,
): CueHeader | undefined {
  const lineStart = findArrowhead(source, fromOffset) - ARROWHEAD_COLUMN;
  STANDARD_TIMING_LINE.lastIndex = lineStart;
  if (lineStart < fromOffset || !STANDARD_TIMING_LINE.test(source)) {
    return undefined;
  }
  return {
    // The previous line is the cue number or the blank line.
    start: source.lastIndexOf('\n', lineStart - 2) + 1,
    end: STANDARD_TIMING_LINE.lastIndex,
    startMs: readFixedWidthTimestamp(source, lineStart),
    endMs: readFixedWidthTimestamp(source, lineStart + END_TIME_COLUMN),
  };
}
