import {splitEvenly} from './textBreaks';

/** Sentence-level models drop content from longer input. */
export const MAX_SENTENCE_LENGTH = 320;

/** Captures terminal punctuation, closing quotes and spaces. Greek writes `;` for a question. */
const SENTENCE_END =
  /(?:[.!?…؟۔।]|(?<=[ά-ώ]);)(?: ?»|["'”’“)])*(?:\s+|$)|[。！？]+[」』”]*\s*/g;

/** Abbreviations that precede a name, in the common source languages. */
const TITLE_ABBREVIATION =
  /(?:^|[\s"“¿¡])(?:mrs?|ms|dra?|prof|st|mt|sra?|srta|mme|mlle|sig|dott|hr|fr|capt|lt|sgt|col|cmdr|det|gov|rev|vs|e\.g|i\.e)\.$/i;

/** Capitalised only, because `gen` and `sen` are words in other languages. */
const INITIAL_OR_RANK = /(?:^|[\s.])(?:[A-HJ-Z]|Gen|Sen|Maj)\.$/;
const NUMBER_ABBREVIATION = /\b(?:No|Nr|Vol)\.$/;

export const LEADING_ELLIPSIS = /^(?:\.{2,}|…)\s*/;
export const TRAILING_ELLIPSIS = /\s?(?:\.{2,}|…)$/;

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function startsWithLowercase(text: string): boolean {
  return /^[\s.…"'“‘«¿¡]*\p{Ll}/u.test(text);
}

export function endsWithTerminator(text: string): boolean {
  const lastMatch = [...text.matchAll(SENTENCE_END)].pop();
  return (
    lastMatch !== undefined &&
    lastMatch.index + lastMatch[0].length === text.length &&
    !TITLE_ABBREVIATION.test(text)
  );
}

function isSentenceBoundary(before: string, after: string): boolean {
  return !(
    !hasLetters(before) ||
    !hasLetters(after) ||
    startsWithLowercase(after) ||
    TITLE_ABBREVIATION.test(before) ||
    INITIAL_OR_RANK.test(before) ||
    (NUMBER_ABBREVIATION.test(before) && /^\d/.test(after))
  );
}

function splitLongSentence(sentence: string): string[] {
  const partCount = Math.ceil(sentence.length / MAX_SENTENCE_LENGTH);
  return splitEvenly(sentence, partCount, MAX_SENTENCE_LENGTH / 8);
}

/** Returns sentences that concatenate to `text`. Each keeps its trailing spaces. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    const sentence = text.slice(start, end);
    if (isSentenceBoundary(sentence.trimEnd(), text.slice(end))) {
      sentences.push(sentence);
      start = end;
    }
  }
  return [...sentences, text.slice(start)].flatMap(splitLongSentence);
}
