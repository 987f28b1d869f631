import type {DocumentCue} from '../document';
import {
  AFTER_BLANK_LINE,
  createHeaderPattern,
  LINE_ENDING,
  parseCueBlocks,
} from './cueBlocks';

const HEADER = createHeaderPattern(`${AFTER_BLANK_LINE}.+${LINE_ENDING}`);

/** A keyword after a blank line. The body of an empty cue starts with that blank line. */
const METADATA_BLOCK =
  /(?:(?:^|\n)[ \t\r]*\n|(?:^|\r)\r)(?:NOTE|STYLE|REGION)(?!\S)/;

function extractText(body: string): string {
  return body.slice(0, METADATA_BLOCK.exec(body)?.index).trimEnd();
}

export function parseVtt(source: string): DocumentCue[] {
  return parseCueBlocks(source, HEADER, extractText);
}
