import type {TextDirection} from '../../types/language';
import type {SubtitleFormat} from '../../types/subtitle';
import {
  isSubStation,
  type DocumentCue,
  type SubtitleDocument,
} from '../document';
import {escapeEntities} from './entities';
import type {MarkupLine, Tag} from './markupLine';
import {isClosingTag} from './tags';

const RIGHT_TO_LEFT_MARK = '\u200f';
export const RIGHT_TO_LEFT_EMBEDDING = '\u202b';
const POP_DIRECTIONAL_FORMATTING = '\u202c';

const VTT_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

/** Players share no escape for these characters, so similar characters replace them. */
const SUBSTITUTES: Record<string, string> = {
  '<': '‹',
  '>': '›',
  '{': '(',
  '}': ')',
  '\\': '/',
};

/** The first alternative has no substitute, which keeps the speaker mark of closed captions. */
const RESERVED_CHARACTER = /^>{2,}|[<>{}\\]/g;

const ENDS_WITH_NUMERIC_LINE = /(?:^|[\r\n])\d+$/;
const BLANK_LINE_OR_END = /[ \t]*(?:\r?\n|\r(?!\n))[ \t]*[\r\n]|\s*$/y;

function escapeText(text: string, format: SubtitleFormat): string {
  let escapedText = text;
  if (format === 'vtt') {
    escapedText = text.replace(/[&<>]/g, match => VTT_ESCAPES[match] ?? match);
  } else if (format === 'srt') {
    escapedText = escapeEntities(text);
  }
  return escapedText.replace(
    RESERVED_CHARACTER,
    match => SUBSTITUTES[match] ?? match,
  );
}

/**
 * Wraps the text in direction marks. libass reorders each run between two tags
 * separately, so tags inside the text move to the edges of the line.
 */
function embedRightToLeft(line: MarkupLine): MarkupLine {
  const text =
    RIGHT_TO_LEFT_MARK +
    RIGHT_TO_LEFT_EMBEDDING +
    line.text +
    POP_DIRECTIONAL_FORMATTING;
  const leadingTags: Tag[] = [];
  const trailingTags: Tag[] = [];
  for (const {source, offset} of line.tags) {
    if (offset === line.text.length || (offset > 0 && isClosingTag(source))) {
      trailingTags.push({source, offset: text.length});
    } else {
      leadingTags.push({source, offset: 0});
    }
  }
  return {text, tags: [...leadingTags, ...trailingTags]};
}

/** Returns the markup of one line. Its text can form neither a tag nor a timing line. */
function serializeLine(
  line: MarkupLine,
  format: SubtitleFormat,
  direction: TextDirection,
): string {
  const {text, tags} = direction === 'rtl' ? embedRightToLeft(line) : line;
  let markup = '';
  let textOffset = 0;
  for (const {source, offset} of tags) {
    markup += escapeText(text.slice(textOffset, offset), format) + source;
    textOffset = offset;
  }
  return markup + escapeText(text.slice(textOffset), format);
}

/** Returns the separator between the lines of a cue in `document`. */
function detectLineBreak({format, source}: SubtitleDocument): string {
  if (isSubStation(format)) {
    return '\\N';
  }
  return /\r?\n/.exec(source)?.[0] ?? '\r';
}

/** In SRT, a numeric last line needs a blank line after it, or it reads as the next cue's number. */
function isAmbiguousNumber(
  text: string,
  cue: DocumentCue,
  {format, source}: SubtitleDocument,
): boolean {
  BLANK_LINE_OR_END.lastIndex = cue.textEnd;
  return (
    format === 'srt' &&
    ENDS_WITH_NUMERIC_LINE.test(text) &&
    !BLANK_LINE_OR_END.test(source)
  );
}

/** Returns a function that serializes the lines of a cue of `document` to its new text. */
export function createLineWriter(
  document: SubtitleDocument,
  direction: TextDirection,
): (cue: DocumentCue, lines: MarkupLine[]) => string {
  const lineBreak = detectLineBreak(document);
  return (cue, lines) => {
    const text = lines
      .map(line => serializeLine(line, document.format, direction))
      .join(lineBreak);
    return isAmbiguousNumber(text, cue, document) ? text + lineBreak : text;
  };
}
