import type {DocumentCue} from '../subtitles/document';
import type {MarkupLine, Tag} from '../subtitles/markup/markupLine';
import {getVoiceName} from '../subtitles/markup/tags';
import {unwrapLines} from './lineLayout';
import {segmentText, type Segment} from './segments';

export interface SegmentedLine {
  segments: Segment[];
  /** Offsets refer to the concatenated text of `segments`. */
  tags: Tag[];
  speaker: string | undefined;
}

export interface SegmentedCue {
  cue: DocumentCue;
  lines: SegmentedLine[];
  /** The speech and sound descriptions of the cue. Empty when it has nothing to translate. */
  text: string;
}

/** Longer text is not a displayable cue. The limit bounds the work in one time slice. */
const MAX_CUE_LENGTH = 2000;

/** Karaoke is timed by syllable, and syllables have no translation. */
const KARAOKE_OVERRIDE = /\\(?:k[fot]?|K)\d/;
const KARAOKE_EFFECT = /^\s*(?:fx|karaoke|template|code)\b/i;

export function isTranslatable({text, effect = ''}: DocumentCue): boolean {
  return (
    text.length <= MAX_CUE_LENGTH &&
    !KARAOKE_OVERRIDE.test(text) &&
    !KARAOKE_EFFECT.test(effect)
  );
}

export function segmentCue(
  cue: DocumentCue,
  markupLines: MarkupLine[],
): SegmentedCue {
  let speaker = cue.speaker;
  const lines = unwrapLines(markupLines).map(({text, tags}) => {
    speaker =
      tags.map(tag => getVoiceName(tag.source)).find(Boolean) ?? speaker;
    return {segments: segmentText(text), tags, speaker};
  });
  const text = lines
    .flatMap(line => line.segments)
    .filter(({kind}) => kind === 'speech' || kind === 'sound')
    .map(segment => segment.text)
    .join(' ');
  return {cue, lines, text};
}
