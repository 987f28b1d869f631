import sum from 'lodash/sum';
import type {LanguageTag} from '../types/language';
import {LEADING_ELLIPSIS, TRAILING_ELLIPSIS} from './punctuation';
import type {Segment} from './segments';
import type {Sentence} from './sentences';
import {
  countClauseBreaks,
  joinTexts,
  measureWidth,
  partitionWords,
  splitWords,
} from './textBreaks';

/** How far a cue boundary may move to reach the end of a clause, as a share of the mean part. */
const CLAUSE_TOLERANCE_SHARE = 0.3;

/** Separates each fragment from the ellipses that link it to its neighbours. */
function splitEllipses({fragments}: Sentence) {
  return fragments.map(({segment, cue}, index) => {
    const prefix = LEADING_ELLIPSIS.exec(segment.text)?.[0] ?? '';
    const remainder = segment.text.slice(prefix.length);
    const isLast = index === fragments.length - 1;
    const body = isLast ? remainder : remainder.replace(TRAILING_ELLIPSIS, '');
    return {segment, cue, prefix, body, suffix: remainder.slice(body.length)};
  });
}

function isUppercase({fragments}: Sentence): boolean {
  const text = fragments.map(({segment}) => segment.text).join(' ');
  return !/[\p{Ll}\p{Lo}]/u.test(text) && /\p{Lu}{2}/u.test(text);
}

function toSentenceCase(text: string, language: LanguageTag): string {
  const sentence = text
    .toLocaleLowerCase(language)
    .replace(/\p{Ll}/u, letter => letter.toLocaleUpperCase(language));
  return language === 'en' ? sentence.replace(/\bi\b/g, 'I') : sentence;
}

/** Returns `sentence` as the model receives it: on one line and not in capitals. */
export function joinSentence(
  sentence: Sentence,
  language: LanguageTag,
): string {
  const bodies = splitEllipses(sentence).map(({body}) => body);
  const text = joinTexts(bodies).replace(/\s+/g, ' ');
  return isUppercase(sentence) ? toSentenceCase(text, language) : text;
}

/** Splits `translation` into at most one part for each of `sourceParts`. */
function splitProportionally(
  translation: string,
  sourceParts: string[],
): string[] {
  if (sourceParts.length === 1) {
    return [translation];
  }
  // Punctuation that only mirrors punctuation inside the source parts marks no cue boundary.
  const hasBoundaryPunctuation =
    countClauseBreaks(translation) > sum(sourceParts.map(countClauseBreaks));
  const meanWidth = measureWidth(translation) / sourceParts.length;
  return partitionWords(
    splitWords(translation),
    sourceParts.map(measureWidth),
    hasBoundaryPunctuation ? meanWidth * CLAUSE_TOLERANCE_SHARE : 0,
  );
}

/** Distributes `translation` over the segments of `sentence`, in proportion to their widths. */
export function distributeTranslation(
  sentence: Sentence,
  translation: string,
  language: LanguageTag,
): [Segment, string][] {
  const fragments = splitEllipses(sentence);
  const text = isUppercase(sentence)
    ? translation.toLocaleUpperCase(language)
    : translation;
  const parts = splitProportionally(
    text,
    fragments.map(({body}) => body),
  );

  // With fewer parts than fragments, a part stays on screen for consecutive cues.
  const getPartIndex = (fragmentIndex: number) =>
    Math.floor((fragmentIndex * parts.length) / fragments.length);

  return fragments.map(({segment, cue, prefix, suffix}, index) => {
    const isRepeatedInCue =
      cue === fragments[index - 1]?.cue &&
      getPartIndex(index) === getPartIndex(index - 1);
    const part = isRepeatedInCue ? '' : (parts[getPartIndex(index)] ?? '');
    const body = suffix ? part.replace(/,? *$/, '') : part.trimEnd();
    return [segment, prefix + body + suffix];
  });
}
