import {
  endsWithTerminator,
  LEADING_ELLIPSIS,
  startsWithLowercase,
  TRAILING_ELLIPSIS,
} from './punctuation';

/** How a file marks its sentences. */
export interface WritingStyle {
  /** Statements end with a period, so a cue without one is unfinished. */
  usesPeriods: boolean;
  /** Sentences start with a capital, so a lowercase cue is a continuation. */
  usesCapitals: boolean;
  /** The words of the file, in their original case. */
  vocabulary: ReadonlySet<string>;
}

const SAMPLE_CUE_COUNT = 400;
const MIN_PERIOD_SHARE = 0.15;
const MIN_CAPITAL_SHARE = 0.05;

const WORD = /[^\s.…,:;!?"“”«»¿¡]+/g;

/** `cueTexts` holds the plain text of each cue. */
export function detectWritingStyle(cueTexts: readonly string[]): WritingStyle {
  const sample = cueTexts.slice(0, SAMPLE_CUE_COUNT);
  const calculateShare = (pattern: RegExp) =>
    sample.filter(text => pattern.test(text)).length / sample.length;
  return {
    usesPeriods: calculateShare(/[^.][.。۔।]$/) >= MIN_PERIOD_SHARE,
    usesCapitals: calculateShare(/^\p{Lu}/u) >= MIN_CAPITAL_SHARE,
    vocabulary: new Set(sample.join(' ').match(WORD)),
  };
}

/** A capitalised word that the file also has in lowercase starts a sentence; it is not a name. */
function startsWithCapitalizedCommonWord(
  text: string,
  {vocabulary}: WritingStyle,
): boolean {
  const firstWord = text.match(WORD)?.[0] ?? '';
  return (
    /^["“«¿¡]?\p{Lu} ?\p{Ll}/u.test(text) &&
    firstWord !== 'I' &&
    vocabulary.has(firstWord.toLowerCase())
  );
}

/** Decides from punctuation and letter case whether `next` continues the sentence in `previous`. */
export function continuesSentence(
  previous: string,
  next: string,
  style: WritingStyle,
): boolean {
  const isLowercase = style.usesCapitals && startsWithLowercase(next);
  if (TRAILING_ELLIPSIS.test(previous)) {
    return isLowercase || LEADING_ELLIPSIS.test(next);
  }
  if (endsWithTerminator(previous) || LEADING_ELLIPSIS.test(next)) {
    return false;
  }
  const isInterrupted = /[-–—]$/.test(previous);
  if (isInterrupted || !style.usesPeriods) {
    return isLowercase;
  }
  return !startsWithCapitalizedCommonWord(next, style);
}
