import sum from 'lodash/sum';
import type {DocumentCue} from '../subtitles/document';
import {
  continuesSentence,
  detectWritingStyle,
  type WritingStyle,
} from './continuation';
import {MAX_SENTENCE_LENGTH} from './punctuation';
import type {SegmentedCue} from './segmentCue';
import type {Segment} from './segments';
import {forEachInSlices} from './timeSlices';

/** The part of a sentence that is on one line of one cue. */
export interface Fragment {
  segment: Segment;
  cue: DocumentCue;
  speaker: string | undefined;
}

/** The unit of translation: a sentence or a sound description. */
export interface Sentence {
  fragments: Fragment[];
  /** Text of the previous cue, or of the next cue at the start of the file. */
  context: string;
}

const MAX_GAP_MS = 1200;
const MAX_OVERLAP_MS = 500;
const MAX_CUES_PER_SENTENCE = 4;

function areCuesContiguous(previous: DocumentCue, next: DocumentCue): boolean {
  const gapMs = next.startMs - previous.endMs;
  return (
    next.index === previous.index + 1 &&
    next.styleTag === previous.styleTag &&
    next.startMs > previous.startMs &&
    gapMs >= -MAX_OVERLAP_MS &&
    gapMs <= MAX_GAP_MS
  );
}

function isWithinLimits(fragments: Fragment[]): boolean {
  const cueCount = new Set(fragments.map(({cue}) => cue)).size;
  const length = sum(fragments.map(({segment}) => segment.text.length));
  return cueCount <= MAX_CUES_PER_SENTENCE && length <= MAX_SENTENCE_LENGTH;
}

function canAppendFragment(
  {fragments}: Sentence,
  next: Fragment,
  style: WritingStyle,
): boolean {
  const previous = fragments[fragments.length - 1];
  return (
    previous !== undefined &&
    previous.speaker === next.speaker &&
    (previous.cue === next.cue || areCuesContiguous(previous.cue, next.cue)) &&
    continuesSentence(previous.segment.text, next.segment.text, style) &&
    isWithinLimits([...fragments, next])
  );
}

function listFragments({cue, lines}: SegmentedCue): Fragment[] {
  return lines.flatMap(({segments, speaker}) =>
    segments.map(segment => ({segment, cue, speaker})),
  );
}

/** Assigns every speech and sound segment of `cues` to one sentence. */
export async function groupSentences(
  cues: readonly SegmentedCue[],
  signal?: AbortSignal,
): Promise<Sentence[]> {
  const style = detectWritingStyle(cues.map(cue => cue.text));
  const sentences: Sentence[] = [];
  let openSentence: Sentence | undefined;

  function addFragment(fragment: Fragment, context: string): void {
    switch (fragment.segment.kind) {
      case 'marker':
        openSentence = undefined;
        break;
      case 'sound':
        sentences.push({fragments: [fragment], context});
        break;
      case 'speech':
        if (openSentence && canAppendFragment(openSentence, fragment, style)) {
          openSentence.fragments.push(fragment);
        } else {
          openSentence = {fragments: [fragment], context};
          sentences.push(openSentence);
        }
        break;
    }
  }

  await forEachInSlices(
    cues.entries(),
    ([index, cue]) => {
      const context = (cues[index - 1] ?? cues[index + 1])?.text ?? '';
      listFragments(cue).forEach(fragment => addFragment(fragment, context));
    },
    signal,
  );
  return sentences;
}
