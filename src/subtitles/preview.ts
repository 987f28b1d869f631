import {getLanguage} from '../languages/languages';
import type {LanguageTag, TextDirection} from '../types/language';
import type {DocumentCue, SubtitleDocument} from './document';
import {findItalicStyles, normalizeStyleName} from './formats/subStation';
import {createLineReader, RTL_CHARACTER} from './logicalOrder';
import type {MarkupLine} from './markup/markupLine';
import {RIGHT_TO_LEFT_EMBEDDING} from './markup/serializeMarkup';
import {getItalicState} from './markup/tags';

export interface PreviewSpan {
  text: string;
  italic: boolean;
}

export interface PreviewLine {
  direction: TextDirection;
  /** In logical order, without tags, drawings or direction marks. */
  spans: PreviewSpan[];
}

export interface PreviewCue {
  index: number;
  startMs: number;
  endMs: number;
  /** Empty for a cue without visible text. */
  lines: PreviewLine[];
}

/** `defaultDirection` applies to a line without letters and to a line that mixes scripts. */
function detectDirection(
  text: string,
  defaultDirection: TextDirection,
): TextDirection {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (firstLetter === undefined) {
    return defaultDirection;
  }
  if (RTL_CHARACTER.test(firstLetter)) {
    return 'rtl';
  }
  return RTL_CHARACTER.test(text) ? defaultDirection : 'ltr';
}

function appendSpan(spans: PreviewSpan[], text: string, italic: boolean): void {
  const lastSpan = spans[spans.length - 1];
  if (lastSpan?.italic === italic) {
    lastSpan.text += text;
  } else if (text !== '') {
    spans.push({text, italic});
  }
}

/** Returns a function that splits consecutive lines of `cue`. Italics carry over line breaks. */
function createSpanSplitter(cue: DocumentCue, italicStyles: Set<string>) {
  const isStyleItalic = (styleName: string) =>
    italicStyles.has(normalizeStyleName(styleName || (cue.styleTag ?? '')));
  let isItalic = isStyleItalic('');

  return ({text, tags}: MarkupLine): PreviewSpan[] => {
    const spans: PreviewSpan[] = [];
    let spanStart = 0;
    for (const {source, offset} of tags) {
      appendSpan(spans, text.slice(spanStart, offset), isItalic);
      isItalic = getItalicState(source, isStyleItalic) ?? isItalic;
      spanStart = offset;
    }
    appendSpan(spans, text.slice(spanStart), isItalic);
    return spans;
  };
}

/** Returns the first `limit` cues as the preview displays them. */
export function buildPreview(
  document: SubtitleDocument,
  language: LanguageTag,
  limit = Infinity,
): PreviewCue[] {
  const readLines = createLineReader(document);
  const header = document.source.slice(0, document.cues[0]?.textStart);
  const italicStyles = findItalicStyles(header);
  const {direction} = getLanguage(language);

  return document.cues.slice(0, limit).map(cue => {
    const splitSpans = createSpanSplitter(cue, italicStyles);
    const isMarkedRtl = cue.text.includes(RIGHT_TO_LEFT_EMBEDDING);
    const lines = readLines(cue)
      .map((line): PreviewLine => ({
        direction: isMarkedRtl ? 'rtl' : detectDirection(line.text, direction),
        spans: splitSpans(line),
      }))
      .filter(line => line.spans.length > 0);
    return {index: cue.index, startMs: cue.startMs, endMs: cue.endMs, lines};
  });
}

/** Returns the visible text of `cue`, with LF between its lines. */
export function getPreviewText(cue: PreviewCue): string {
  return cue.lines
    .map(line => line.spans.map(span => span.text).join(''))
    .join('\n');
}
