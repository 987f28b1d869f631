import type {SubtitleFormat} from '../../types/subtitle';
import {isSubStation} from '../document';
import {decodeEntities} from './entities';
import {trimLine, type MarkupLine} from './markupLine';
import {getDrawingState} from './tags';

// No tag pattern continues past its own opening character, so unclosed tags cost linear time.
const LINE_BREAK = String.raw`[\r\n]+|\\N|< ?[bB][rR] ?/?>`;
const RUBY_TEXT = '<rt>[^<\r\n]*</rt>';
const ANY_HTML_TAG = String.raw`</?[a-zA-Z\d][^<>\r\n]*>`;
const HTML_TAG_NAMES = 'i|b|u|s|c|p|em|strong|font|span|ruby|lang|v';
const KNOWN_HTML_TAG = String.raw`< ?/? ?(?:${HTML_TAG_NAMES}|${HTML_TAG_NAMES.toUpperCase()}|Font)(?: ?|(?:\.| +[\w-]+ ?=)[^<>\r\n]*)>|<(?:v|lang|font) [^<>\r\n]*>|<\d+:[\d:.]+>`;
const OVERRIDE_BLOCK = String.raw`\{(?:(?:\\|[a-zA-Z]:)[^{}\r\n]*|/?[ibu])\}`;
const OVERRIDE_OR_COMMENT_BLOCK = String.raw`\{[^{}]*\}`;
const SOFT_LINE_BREAK = String.raw`\\n`;

function createTokenPattern(...alternatives: string[]): RegExp {
  return new RegExp(`(${[LINE_BREAK, ...alternatives].join('|')})`);
}

const SUBSTATION_TOKEN = createTokenPattern(
  SOFT_LINE_BREAK,
  OVERRIDE_OR_COMMENT_BLOCK,
  KNOWN_HTML_TAG,
);

/** Converters leave one format's tags in another. Only VTT escapes a literal `<`. */
const TOKEN_PATTERNS: Record<SubtitleFormat, RegExp> = {
  srt: createTokenPattern(KNOWN_HTML_TAG, OVERRIDE_BLOCK),
  vtt: createTokenPattern(RUBY_TEXT, ANY_HTML_TAG, OVERRIDE_BLOCK),
  ass: SUBSTATION_TOKEN,
  ssa: SUBSTATION_TOKEN,
};

const LINE_BREAK_TOKEN = new RegExp(`^(?:${LINE_BREAK}|${SOFT_LINE_BREAK})`);

const DIRECTION_MARK = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes direction marks and replaces control characters with spaces. */
export function removeControlCharacters(text: string): string {
  return text
    .replace(DIRECTION_MARK, '')
    .replace(/[\p{Cc}\u2028\u2029]/gu, ' ');
}

function unescapeText(text: string, format: SubtitleFormat): string {
  const decodedText = isSubStation(format) ? text : decodeEntities(text);
  return removeControlCharacters(decodedText.replaceAll('\\h', '\xa0'));
}

/** Splits the text of a cue into lines. A line that holds only tags has empty text. */
export function parseMarkup(
  cueText: string,
  format: SubtitleFormat,
): MarkupLine[] {
  let line: MarkupLine = {text: '', tags: []};
  const lines = [line];
  let isDrawing = false;

  cueText.split(TOKEN_PATTERNS[format]).forEach((token, index) => {
    // split() returns the captured separators at odd indexes.
    const isMarkup = index % 2 === 1;
    if (token === '') {
      return;
    }
    if (isMarkup && LINE_BREAK_TOKEN.test(token)) {
      line = {text: '', tags: []};
      lines.push(line);
    } else if (isMarkup || isDrawing) {
      line.tags.push({source: token, offset: line.text.length});
      isDrawing = getDrawingState(token) ?? isDrawing;
    } else {
      line.text += unescapeText(token, format);
    }
  });
  return lines.map(trimLine);
}
