import type {DocumentCue} from '../document';
import {
  AFTER_BLANK_LINE,
  createHeaderPattern,
  LINE_ENDING,
  parseCueBlocks,
} from './cueBlocks';

/** A number above the timing line or at its start. */
const CUE_NUMBER = String.raw`[ \t]*\d+(?:[ \t]*${LINE_ENDING}|[ \t])`;

/** A token with a digit, such as `#12` or `12a`, at the start of a block. */
const IRREGULAR_CUE_NUMBER = String.raw`${AFTER_BLANK_LINE}[^\s\d]{0,4}\d\S{0,8}[ \t]*${LINE_ENDING}`;

const HEADER = createHeaderPattern(`${CUE_NUMBER}|${IRREGULAR_CUE_NUMBER}`);

/** A double-spaced file has a blank line after every line, including cue numbers. */
const DOUBLE_SPACED_START = /^\s*\d+[ \t]*\r?\n[ \t]*\r?\n/;
const DETACHED_CUE_NUMBER = /\n\r?\n\d+\s*$/;

export function parseSrt(source: string): DocumentCue[] {
  const isDoubleSpaced = DOUBLE_SPACED_START.test(source);
  return parseCueBlocks(
    source,
    HEADER,
    isDoubleSpaced ? DETACHED_CUE_NUMBER : undefined,
  );
}
