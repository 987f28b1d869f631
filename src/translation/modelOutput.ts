import {removeControlCharacters} from '../subtitles/markup/parseMarkup';
import {measureWidth} from './textBreaks';

const MAX_WIDTH_RATIO = 3;
const WIDTH_ALLOWANCE = 30;

/** Shorter runs, such as `no, no, no` or `www`, are ordinary text. */
const MIN_LOOP_REPEATS = 4;
const MIN_LOOP_LENGTH = 30;

/** A translation may repeat a phrase this many more times than its source does. */
const REPEAT_ALLOWANCE = 2;

/** Three or more consecutive occurrences of a phrase. Digits repeat in ordinary numbers. */
const REPEATED_PHRASE = /(\D.{0,59}?)\1{2,}/g;

const LONE_SURROGATE = /\p{Cs}/gu;

/** OPUS-MT writes `9: 00` for `9:00`. */
const SPLIT_CLOCK_TIME = /\b\d{1,2} ?: \d\d\b/g;

function findRepeatedRuns(
  text: string,
): {length: number; repeatCount: number}[] {
  const words = `${text} `.toLowerCase().replace(/[\s,.!?，、。]+/g, ' ');
  return [...words.matchAll(REPEATED_PHRASE)].map(([run, phrase = run]) => ({
    length: run.length,
    repeatCount: run.length / phrase.length,
  }));
}

function isLooping(text: string, source: string): boolean {
  const hasSimilarSourceRun = (repeatCount: number) =>
    findRepeatedRuns(source).some(
      run => run.repeatCount + REPEAT_ALLOWANCE >= repeatCount,
    );
  return findRepeatedRuns(text).some(
    ({length, repeatCount}) =>
      (repeatCount >= MIN_LOOP_REPEATS || length >= MIN_LOOP_LENGTH) &&
      !hasSimilarSourceRun(repeatCount),
  );
}

function repairClockTimes(text: string, source: string): string {
  return text.replace(SPLIT_CLOCK_TIME, splitTime => {
    const time = splitTime.replaceAll(' ', '');
    return source.includes(time) ? time : splitTime;
  });
}

/**
 * Returns `output`, the model's translation of `source`, as one line of plain
 * text. Returns undefined when it is empty, implausibly long or looping.
 */
export function cleanModelOutput(
  output: string,
  source: string,
): string | undefined {
  const text = removeControlCharacters(output)
    .replace(LONE_SURROGATE, '')
    .replace(/[^\S\xa0\u202f]\s*/g, ' ')
    .trim();
  const maxWidth = measureWidth(source) * MAX_WIDTH_RATIO + WIDTH_ALLOWANCE;
  const isUsable =
    /[\p{L}\p{N}]/u.test(text) &&
    measureWidth(text) <= maxWidth &&
    !isLooping(text, source);
  return isUsable ? repairClockTimes(text, source) : undefined;
}
