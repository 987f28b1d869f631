import type {DocumentCue} from '../document';
import {
  AFTER_BLANK_LINE,
  createHeaderPattern,
  LINE_ENDING,
  parseCueBlocks,
} from './cueBlocks';

const HEADER = createHeaderPattern(`${AFTER_BLANK_LINE}.+${LINE_ENDING}`);

const METADATA_KEYWORDS = ['NOTE', 'STYLE', 'REGION'];

/** A keyword after a blank line. The body of an empty cue starts with that blank line. */
const METADATA_BLOCK = new RegExp(
  String.raw`(?:(?:^|\n)[ \t\r]*\n|(?:^|\r)\r)(?:${METADATA_KEYWORDS.join('|')})(?!\S)`,
);

export function parseVtt(source: string): DocumentCue[] {
  const hasMetadata = METADATA_KEYWORDS.some(word => source.includes(word));
  return parseCueBlocks(
    source,
    HEADER,
    hasMetadata ? METADATA_BLOCK : undefined,
  );
}
