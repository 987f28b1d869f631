import {describe, expect, test} from 'vitest';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {BOM, createSrt, listCueTexts, listTimings} from './samples';

const TIMING = '00:00:01,000 --> 00:00:02,000';

describe('timing lines', () => {
  test.each([
    [
      'the standard form',
      '12:34:56,789 --> 12:34:57,891',
      45_296_789,
      45_297_891,
    ],
    ['dots', '00:00:01.250 --> 00:00:02.500', 1250, 2500],
    ['colons before the fraction', '00:00:01:250 --> 00:00:02:500', 1250, 2500],
    ['short fields', '0:0:1,25 --> 0:0:2,5', 1250, 2500],
    ['no fraction', '00:00:01 --> 00:00:02', 1000, 2000],
    ['no hours', '01:01,000 --> 01:02,000', 61_000, 62_000],
    ['a negative time', '-00:00:01,500 --> 00:00:02,000', -1500, 2000],
    ['negative fields', '00:00:-1,-500 --> 00:00:02,000', -1500, 2000],
    ['100 hours', '100:00:00,000 --> 100:00:01,000', 360_000_000, 360_001_000],
    ['a split arrow', '00:00:01,000 - > 00:00:02,000', 1000, 2000],
    ['an em dash arrow', '00:00:01,000 —> 00:00:02,000', 1000, 2000],
    ['no spaces', '00:00:01,000-->00:00:02,000', 1000, 2000],
    ['spaces after colons', '00: 00: 01,000 -> 00: 00: 02,000', 1000, 2000],
    ['coordinates', `${TIMING} X1:10 X2:90`, 1000, 2000],
  ])('reads %s', (_name, timingLine, startMs, endMs) => {
    const source = `${createSrt('A')}2\n${timingLine}\nB\n\n${createSrt('C')}`;
    expect(listTimings(source)[1]).toEqual([startMs, endMs]);
  });

  test('keeps cues in file order', () => {
    const source = createSrt({text: 'Later', startMs: 9000}, 'Earlier');
    expect(listCueTexts(source)).toEqual(['Later', 'Earlier']);
  });
});

describe('cue boundaries', () => {
  test.each([
    ['missing numbers', '@\nA\n\n@\nB', ['A', 'B']],
    ['repeated numbers', '7\n@\nA\n\n7\n@\nB', ['A', 'B']],
    ['irregular numbers', '#1\n@\nA\n\n1b\n@\nB', ['A', 'B']],
    ['numbers on the timing line', '1 @\nA\n\n2 @\nB', ['A', 'B']],
    ['numeric dialogue', '1\n@\n42\n\n@\n7\n', ['42', '7']],
    ['no blank lines', '1\n@\nA\n2\n@\nB', ['A', 'B']],
    ['a blank line in a cue', '1\n@\nA\n\nB\n\n2\n@\nC', ['A\n\nB', 'C']],
    ['empty cues', '1\n@\n\n2\n@\n@\nC\n\n4\n@', ['', '', 'C', '']],
    ['an arrow in the text', '1\n@\nA --> B\n\n2\n@\nC', ['A --> B', 'C']],
    ['CR', '1\r@\rA\r\r2\r@\rB\r', ['A', 'B']],
    ['CR LF', '1\r\n@\r\nA\r\n\r\n2\r\n@\r\nB\r\n\r\n@\r\nC', ['A', 'B', 'C']],
    ['CR CR LF', '1\r\r\n@\r\r\nA\r\r\n\r\r\n2\r\r\n@\r\r\nB', ['A', 'B']],
    ['double spacing', '1\n\n@\n\nA\n\n\n\n2\n\n@\n\nB\n', ['\nA', '\nB']],
    ['byte order marks', `${BOM}1\n@\nA\n\n${BOM}1\n@\nB`, ['A', 'B']],
  ])('handles %s', (_name, template, expectedTexts) => {
    expect(listCueTexts(template.replaceAll('@', TIMING))).toEqual(
      expectedTexts,
    );
  });
});

test('cue text does not decide the format', () => {
  const source = createSrt('Dialogue: take two', 'WEBVTT');
  expect(parseSubtitle(source).format).toBe('srt');
});
