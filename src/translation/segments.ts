import {hasLetters, splitSentences} from './punctuation';

/**
 * - `speech`: a sentence or part of one.
 * - `sound`: the text inside brackets.
 * - `marker`: a dialogue dash, speaker label or music note. No sentence continues past it.
 * - `separator`: the spaces, if any, between two sentences.
 * - `literal`: any other text without letters.
 */
export type SegmentKind =
  'speech' | 'sound' | 'marker' | 'separator' | 'literal';

export interface Segment {
  kind: SegmentKind;
  text: string;
}

const DIALOGUE_DASH = /^(?:[-‐–—－]{1,2}|>{2,3})\s*/;

/** The position of a second speaker's dash, as in `Ready? - Yes.` */
const INLINE_SPEAKER_CHANGE = /(?<=[.!?…؟)\]]"?\s)(?=[-–—] ?[^\s\d\p{Ll}-])/u;

/** `MAN:`, `DR. LEE:` or `GUARD 2 (on radio):`. */
const UPPERCASE_LABEL =
  /^\p{Lu}[\p{Lu}.'’-]+(?: [\p{Lu}\d#.'’-]+){0,2}(?: ?[([][^()[\]]*[)\]])?:(?:\s+|$)/u;

/** `Anna: Hello`, but neither `Remember: never` nor `Look: I`. */
const CAPITALIZED_LABEL =
  /^\p{Lu}\p{Ll}+(?:\.? \p{Lu}\p{Ll}+| \d+)?:\s+(?=\p{Lu})(?!I\b)/u;

const BRACKETED_SOUND = /(\[[^[\]]*\]|\([^()]*\)|（[^（）]*）|【[^【】]*】)/;

/** Code pages without a music note use `#`, `*` or `¶`. */
const MUSIC_NOTES = /([♩-♬¶]+|🎵|🎶|^[#*]+(?!\d)|(?<![A-G])[#*]+$)/;

/** Returns the dialogue dash and speaker label that start `text`, or an empty string. */
export function getSpeakerPrefix(text: string): string {
  const dash = DIALOGUE_DASH.exec(text)?.[0] ?? '';
  const remainder = text.slice(dash.length);
  const label =
    UPPERCASE_LABEL.exec(remainder) ?? CAPITALIZED_LABEL.exec(remainder);
  return dash + (label?.[0] ?? '');
}

/** Returns one part per speaker. The parts concatenate to `text`. */
export function splitSpeakers(text: string): string[] {
  return text.split(INLINE_SPEAKER_CHANGE);
}

/** Segments the matches of `pattern`, which has one capture group, and the text between them. */
function segmentByPattern(
  text: string,
  pattern: RegExp,
  segmentMatch: (match: string) => Segment[],
  segmentRemainder: (remainder: string) => Segment[],
): Segment[] {
  return text
    .split(pattern)
    .flatMap((part, index) =>
      index % 2 === 1 ? segmentMatch(part) : segmentRemainder(part),
    );
}

/** Passes the trimmed text to `segmentContent` if it has letters. The rest is literal. */
function segmentTrimmed(
  text: string,
  segmentContent: (content: string) => Segment[],
): Segment[] {
  if (!hasLetters(text)) {
    return [{kind: 'literal', text}];
  }
  const content = text.trim();
  const contentStart = text.indexOf(content);
  return [
    {kind: 'literal', text: text.slice(0, contentStart)},
    ...segmentContent(content),
    {kind: 'literal', text: text.slice(contentStart + content.length)},
  ];
}

function segmentSentences(text: string): Segment[] {
  const segments = splitSentences(text).flatMap((sentence): Segment[] => {
    const speech = sentence.trimEnd();
    return [
      {kind: 'speech', text: speech},
      {kind: 'separator', text: sentence.slice(speech.length)},
    ];
  });
  return segments.slice(0, -1);
}

function segmentSound(bracketedText: string): Segment[] {
  return [
    {kind: 'literal', text: bracketedText.charAt(0)},
    ...segmentTrimmed(bracketedText.slice(1, -1), text => [
      {kind: 'sound', text},
    ]),
    {kind: 'literal', text: bracketedText.slice(-1)},
  ];
}

function segmentSpeech(text: string): Segment[] {
  return segmentByPattern(
    text,
    MUSIC_NOTES,
    notes => [{kind: 'marker', text: notes}],
    speech => segmentTrimmed(speech, segmentSentences),
  );
}

function segmentUtterance(text: string): Segment[] {
  const prefix = getSpeakerPrefix(text);
  const segments = segmentByPattern(
    text.slice(prefix.length),
    BRACKETED_SOUND,
    segmentSound,
    segmentSpeech,
  );
  return prefix ? [{kind: 'marker', text: prefix}, ...segments] : segments;
}

/** Returns segments that concatenate to `text`, the plain text of one line. */
export function segmentText(text: string): Segment[] {
  return splitSpeakers(text).flatMap(segmentUtterance);
}
