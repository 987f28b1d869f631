import type {SubtitleFormat} from '../../types/subtitle';
import {isSubStation} from '../document';
import {decodeEntities} from './entities';
import {trimLine, type MarkupLine} from './markupLine';
import {getDrawingState} from './tags';

const LINE_BREAK = String.raw`[\r\n]+|\\N|< ?[bB][rR] ?/?>`;
const SOFT_LINE_BREAK = String.raw`\\n`;

// No tag pattern continues past its own opening character, so unclosed tags cost linear time.
const TAG_END = String.raw`[^<>\r\n]*>`;
const ANY_HTML_TAG = String.raw`</?[a-zA-Z\d]${TAG_END}`;
const RUBY_TEXT = String.raw`<rt>[^<\r\n]*</rt>`;
const OVERRIDE_BLOCK = String.raw`\{(?:(?:\\|[a-zA-Z]:)[^{}\r\n]*|/?[ibu])\}`;
const OVERRIDE_OR_COMMENT_BLOCK = String.raw`\{[^{}]*\}`;

/** Tags that cannot be confused with text in angle brackets, such as `<sighs>`. */
const UNAMBIGUOUS_HTML_TAGS = Object.values({
  styleTag:
    '< ?/? ?(?:[ibuscpIBUS]|em|strong|font|FONT|span|div|center|big|small|su[bp]|ruby|rt) ?>',
  endTag: String.raw`</[a-zA-Z][\w.]*>`,
  tagWithAttribute: String.raw`< ?[a-zA-Z]+ +[\w-]+ ?=${TAG_END}`,
  tagWithAnnotation: `<(?:c|v|lang|font)[ .]${TAG_END}`,
  timestamp: String.raw`<\d+:[\d:.]+>`,
});

function createTokenPattern(...alternatives: string[]): RegExp {
  return new RegExp(`(${[LINE_BREAK, ...alternatives].join('|')})`);
}

const SUBSTATION_TOKEN = createTokenPattern(
  SOFT_LINE_BREAK,
  OVERRIDE_OR_COMMENT_BLOCK,
  ...UNAMBIGUOUS_HTML_TAGS,
);

/** Converters leave one format's tags in another. Only VTT escapes a literal `<`. */
const TOKEN_PATTERNS: Record<SubtitleFormat, RegExp> = {
  srt: createTokenPattern(OVERRIDE_BLOCK, ...UNAMBIGUOUS_HTML_TAGS),
  vtt: createTokenPattern(OVERRIDE_BLOCK, RUBY_TEXT, ANY_HTML_TAG),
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
      const source = removeControlCharacters(token);
      line.tags.push({source, offset: line.text.length});
      isDrawing = getDrawingState(token) ?? isDrawing;
    } else {
      line.text += unescapeText(token, format);
    }
  });
  return lines.map(trimLine);
}
