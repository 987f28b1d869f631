import {
  shiftTags,
  trimLine,
  type MarkupLine,
  type Tag,
} from '../subtitles/markup/markupLine';
import {isClosingTag} from '../subtitles/markup/tags';
import {normalizeText} from '../text/normalizeText';
import type {SegmentedLine} from './segmentCue';
import type {Segment} from './segments';
import {getWordSeparator, splitWords} from './textBreaks';

/** Shorter words match across languages by coincidence. */
const MIN_SHARED_WORD_LENGTH = 3;

interface Word {
  key: string;
  start: number;
  end: number;
}

function locateWords(text: string): Word[] {
  let nextStart = 0;
  return splitWords(text).map(word => {
    const start = nextStart;
    nextStart += word.length;
    return {
      key: normalizeText(word),
      start,
      end: start + word.trimEnd().length,
    };
  });
}

/** Returns the same word, such as a name, or else the word at the same relative position. */
function findTargetWord(
  sourceWord: Word,
  sourceWords: Word[],
  targetWords: Word[],
): Word | undefined {
  const matches = targetWords.filter(({key}) => key === sourceWord.key);
  if (matches.length === 1 && sourceWord.key.length >= MIN_SHARED_WORD_LENGTH) {
    return matches[0];
  }
  const position = (sourceWords.indexOf(sourceWord) + 0.5) / sourceWords.length;
  return targetWords[Math.floor(position * targetWords.length)];
}

/** Moves `tags` from `source` to the word boundaries of its translation, `target`. */
function alignTags(tags: Tag[], source: string, target: string): Tag[] {
  if (source === target || tags.every(tag => tag.offset === 0)) {
    return tags;
  }
  const sourceWords = locateWords(source);
  const targetWords = locateWords(target);

  function findOffset(tag: Tag): number {
    // A closing tag belongs to the word before it, and any other tag to the word after it.
    const isClosing = isClosingTag(tag.source);
    const sourceWord = isClosing
      ? sourceWords.filter(({start}) => start < tag.offset).pop()
      : sourceWords.find(({end}) => end > tag.offset);
    const targetWord =
      sourceWord && findTargetWord(sourceWord, sourceWords, targetWords);
    if (tag.offset === 0 || !targetWord) {
      return 0;
    }
    return isClosing ? targetWord.end : targetWord.start;
  }

  let offset = 0;
  return tags.map(tag => {
    offset = Math.max(offset, findOffset(tag));
    return {source: tag.source, offset};
  });
}

/** Replaces the segments of `line` that have a translation, and puts every tag back. */
export function assembleLine(
  line: SegmentedLine,
  translations: ReadonlyMap<Segment, string>,
): MarkupLine {
  const tags: Tag[] = [];
  let text = '';
  /** Offsets are relative to the start of the current segment. */
  let pendingTags = line.tags;

  for (const segment of line.segments) {
    const source = segment.text;
    const target =
      segment.kind === 'separator'
        ? getWordSeparator(text)
        : (translations.get(segment) ?? source);
    const segmentTags = pendingTags.filter(tag => tag.offset < source.length);
    const alignedTags = alignTags(segmentTags, source, target);
    tags.push(...shiftTags(alignedTags, text.length));
    text += target;
    pendingTags = shiftTags(
      pendingTags.slice(segmentTags.length),
      -source.length,
    );
  }
  tags.push(...shiftTags(pendingTags, text.length));
  return trimLine({text, tags});
}
