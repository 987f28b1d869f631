import {
  shiftTags,
  trimLine,
  type MarkupLine,
} from '../subtitles/markup/markupLine';
import {endsWithTerminator} from './punctuation';
import {getSpeakerPrefix, splitSpeakers} from './segments';
import {getWordSeparator, measureWidth, splitEvenly} from './textBreaks';

const TARGET_LINE_COUNT = 2;
const TARGET_LINE_WIDTH = 42;

/** A cue gets more than two lines only when they would be wider than this. */
const MAX_LINE_WIDTH = 50;

/** How many columns a line break may move to reach the end of a clause. */
const MAX_CLAUSE_TOLERANCE = 8;

/** A sound description or a lyric line is complete without terminal punctuation. */
const NON_SPEECH_END = /[)\]♪♫]$/;

function joinLines(first: MarkupLine, second: MarkupLine): MarkupLine {
  const separator = second.text === '' ? '' : getWordSeparator(first.text);
  const prefix = first.text + separator;
  return {
    text: prefix + second.text,
    tags: [...first.tags, ...shiftTags(second.tags, prefix.length)],
  };
}

/** A line break is required between speakers and between separately styled lines. */
function requiresLineBreak(first: MarkupLine, second: MarkupLine): boolean {
  return (
    getSpeakerPrefix(second.text) !== '' ||
    first.tags.some(tag => tag.offset === first.text.length) ||
    second.tags.some(tag => tag.offset === 0)
  );
}

/** Joins lines, except at required line breaks and after lines for which `keepsBreak` is true. */
function mergeLines(
  lines: MarkupLine[],
  keepsBreak: (text: string) => boolean,
): MarkupLine[] {
  const mergedLines: MarkupLine[] = [];
  for (const line of lines) {
    const previous = mergedLines.pop() ?? {text: '', tags: []};
    const isSeparate =
      previous.text !== '' &&
      line.text !== '' &&
      (requiresLineBreak(previous, line) || keepsBreak(previous.text));
    if (isSeparate) {
      mergedLines.push(previous, line);
    } else {
      mergedLines.push(joinLines(previous, line));
    }
  }
  return mergedLines;
}

/** Splits `line` into `parts`, which concatenate to its text. */
function splitLine(line: MarkupLine, parts: string[]): MarkupLine[] {
  let end = 0;
  return parts.map((text, index) => {
    const start = end;
    end += text.length;
    const isLastPart = index === parts.length - 1;
    const tags = line.tags.filter(
      ({offset}) => offset >= start && (offset < end || isLastPart),
    );
    return trimLine({text, tags: shiftTags(tags, -start)});
  });
}

function isCompleteLine(text: string): boolean {
  return (
    endsWithTerminator(text) ||
    NON_SPEECH_END.test(text) ||
    getSpeakerPrefix(text) === text
  );
}

/** Removes the line breaks that only wrap a sentence, and gives each of two speakers a line. */
export function unwrapLines(lines: MarkupLine[]): MarkupLine[] {
  const mergedLines = mergeLines(lines, isCompleteLine);
  const speakerLines = mergedLines.flatMap(line =>
    splitLine(line, splitSpeakers(line.text)),
  );
  return speakerLines.length <= TARGET_LINE_COUNT ? speakerLines : mergedLines;
}

function balanceLine(line: MarkupLine): MarkupLine[] {
  const width = measureWidth(line.text);
  const lineCount = Math.max(
    TARGET_LINE_COUNT,
    Math.ceil(width / MAX_LINE_WIDTH),
  );
  const spareWidth = Math.max(0, TARGET_LINE_WIDTH - width / lineCount);
  const tolerance = Math.min(spareWidth, MAX_CLAUSE_TOLERANCE);
  return splitLine(line, splitEvenly(line.text, lineCount, tolerance));
}

/** Lays out translated lines. Lines that all fit keep their line breaks. */
export function wrapLines(lines: MarkupLine[]): MarkupLine[] {
  const doAllFit = lines.every(
    line => measureWidth(line.text) <= TARGET_LINE_WIDTH,
  );
  const mergedLines = mergeLines(lines, () => doAllFit);
  // Each of several speakers keeps one line, unless it is as wide as two.
  const maxWidth = TARGET_LINE_WIDTH * Math.min(mergedLines.length, 2);
  return mergedLines.flatMap(line =>
    measureWidth(line.text) > maxWidth ? balanceLine(line) : [line],
  );
}
