import sum from 'lodash/sum';

/** Chinese and Japanese characters and full-width forms. */
const CJK = String.raw`\u3001-\u30ff\u3400-\u9fff\uff01-\uff60`;

/** Scripts without spaces between words: CJK, Thai, Lao, Myanmar and Khmer. */
const UNSPACED = String.raw`${CJK}\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff`;

const CJK_CHARACTER = new RegExp(`[${CJK}]`);
const WIDE_CHARACTER = new RegExp(String.raw`[${CJK}\uac00-\ud7af]`, 'g');
const BREAK_CANDIDATE = new RegExp(` +|[${UNSPACED}](?! )`, 'g');

/** Closing punctuation, combining marks, small kana and Thai or Lao trailing vowels. */
const NO_BREAK_BEFORE =
  /[.…,:;!?%»”)\]♪♫،؟、。，：；！？）」』】》ー々っゃゅょッャュョァィゥェォะาำๆະາຳ\p{M}]/u;

/** A dialogue dash, opening punctuation, Thai or Lao leading vowels, and Myanmar or Khmer stacking signs. */
const NO_BREAK_AFTER = /(?:^[-–—]|[«“([¿¡♪♫（「『【《เ-ไເ-ໄ]|\u1039|\u17d2)$/;

/** In an unspaced script, a space separates clauses. */
const CLAUSE_END = new RegExp(
  `(?:[.…,:;!?،؟、。，：；！？]["”»]? *|[${UNSPACED}] +)$`,
);

/** Returns the display width of `text` in columns. A CJK or Hangul character takes two. */
export function measureWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

/** Returns what separates `text` from a word that follows it. */
export function getWordSeparator(text: string): string {
  return text === '' || CJK_CHARACTER.test(text.slice(-1)) ? '' : ' ';
}

export function joinTexts(texts: readonly string[]): string {
  return texts.reduce(
    (joined, text) => joined + getWordSeparator(joined) + text,
    '',
  );
}

/**
 * Splits `text` wherever a line or a cue may end. Each word keeps its trailing
 * spaces. In an unspaced script a word is one character cluster.
 */
export function splitWords(text: string): string[] {
  const words: string[] = [];
  let wordStart = 0;
  for (const match of text.matchAll(BREAK_CANDIDATE)) {
    const wordEnd = match.index + match[0].length;
    const word = text.slice(wordStart, wordEnd);
    if (
      wordEnd < text.length &&
      !NO_BREAK_BEFORE.test(text.charAt(wordEnd)) &&
      !NO_BREAK_AFTER.test(word.trimEnd().slice(-2))
    ) {
      words.push(word);
      wordStart = wordEnd;
    }
  }
  return [...words, text.slice(wordStart)];
}

/** Counts the clause ends inside `text`, excluding its own end. */
export function countClauseBreaks(text: string): number {
  const innerWords = splitWords(text).slice(0, -1);
  return innerWords.filter(word => CLAUSE_END.test(word)).length;
}

/**
 * Joins `words` into one part per weight, with lengths in proportion to
 * `weights`, or into one part per word when there are fewer words. A boundary
 * moves up to `clauseTolerance` columns to reach the end of a clause.
 */
export function partitionWords(
  words: readonly string[],
  weights: readonly number[],
  clauseTolerance: number,
): string[] {
  if (words.length <= weights.length) {
    return [...words];
  }
  let totalWidth = 0;
  const wordEnds = words.map(word => {
    totalWidth += measureWidth(word);
    const bonus = CLAUSE_END.test(word) ? clauseTolerance : 0;
    return {column: totalWidth, bonus};
  });
  const columnsPerWeight = totalWidth / sum(weights);

  let partStart = 0;
  let targetColumn = 0;
  return weights.map((weight, index) => {
    const remainingPartCount = weights.length - index - 1;
    if (remainingPartCount === 0) {
      return words.slice(partStart).join('');
    }
    targetColumn += weight * columnsPerWeight;
    const costs = wordEnds
      .slice(partStart, -remainingPartCount)
      .map(({column, bonus}) => Math.abs(column - targetColumn) - bonus);
    const wordCount = costs.indexOf(Math.min(...costs)) + 1;
    const part = words.slice(partStart, partStart + wordCount).join('');
    partStart += wordCount;
    return part;
  });
}

/** Splits `text` into at most `partCount` parts of similar width that concatenate to `text`. */
export function splitEvenly(
  text: string,
  partCount: number,
  clauseTolerance: number,
): string[] {
  if (partCount <= 1) {
    return [text];
  }
  const weights = new Array<number>(partCount).fill(1);
  return partitionWords(splitWords(text), weights, clauseTolerance);
}
