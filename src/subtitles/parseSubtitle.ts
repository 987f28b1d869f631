import type {SubtitleFormat} from '../types/subtitle';
import {BYTE_ORDER_MARK, type SubtitleDocument} from './document';
import {SubtitleError} from './errors';
import {TIME_RANGE} from './formats/cueBlocks';
import {parseSrt} from './formats/srt';
import {detectSubStationVersion, parseSubStation} from './formats/subStation';
import {throwIfUnsupportedFormat, throwIfWebPage} from './formats/unsupported';
import {parseVtt} from './formats/vtt';

const PARSERS = {
  srt: parseSrt,
  vtt: parseVtt,
  ass: parseSubStation,
  ssa: parseSubStation,
};

/** The first line that matches decides the format, so cue text never does. */
const FORMAT_SIGNATURE = new RegExp(
  String.raw`^(?:[ \t]*(?:(WEBVTT)|(\[Script Info\]|\[Events\]|Dialogue:))|${TIME_RANGE})`,
  'im',
);

function detectFormat(source: string): SubtitleFormat {
  const [, vttSignature, subStationSignature] =
    FORMAT_SIGNATURE.exec(source) ?? [];
  if (subStationSignature) {
    return detectSubStationVersion(source);
  }
  return vttSignature ? 'vtt' : 'srt';
}

/** Detects the format of `text` and parses it. Throws an AppError when it has no cues. */
export function parseSubtitle(text: string): SubtitleDocument {
  // Concatenated files have byte order marks in the middle.
  const source = text.replaceAll(BYTE_ORDER_MARK, '');
  throwIfWebPage(source);
  const format = detectFormat(source);
  const cues = PARSERS[format](source);
  if (cues.length === 0) {
    throwIfUnsupportedFormat(source);
    throw new SubtitleError(
      'no_cues',
      `No ${format} cue in ${source.length} characters of text.`,
    );
  }
  return {format, source, cues};
}
