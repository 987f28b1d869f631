import {expect, test} from 'vitest';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {createAss, listCueTexts, listTimings} from './samples';

const EVENT = '0:00:01.50,0:00:02.75,Default,,0,0,0,,Ahoy';

test.each([
  ['ass', `[Script Info]\n[V4+ Styles]\n[Events]\nDialogue: 0,${EVENT}`],
  ['ssa', `[Script Info]\n[V4 Styles]\n[Events]\nDialogue: 0,${EVENT}`],
  ['ssa', `[Script Info]\nScriptType: v4.00\nDialogue: 0,${EVENT}`],
  ['ssa', `Dialogue: Marked=0,${EVENT}`],
  ['ass', `Dialogue: 0,${EVENT}`],
])('detects %s in %j', (format, source) => {
  expect(parseSubtitle(source).format).toBe(format);
});

test('reads centiseconds', () => {
  expect(listTimings(`Dialogue: 0,${EVENT}`)).toEqual([[1500, 2750]]);
});

test('keeps commas in the text', () => {
  expect(listCueTexts(createAss('Port, then, starboard,'))).toEqual([
    'Port, then, starboard,',
  ]);
});

test.each([
  ['End, Style, Start, Text', '0:00:02.00,Sign,0:00:01.00,Yes, now'],
  ['Start, Text, Style, End', '0:00:01.00,Yes, now,Sign,0:00:02.00'],
])('follows the Format line "%s"', (format, dialogue) => {
  const {cues} = parseSubtitle(
    `[Events]\nFormat: ${format}\nDialogue: ${dialogue}\n`,
  );
  expect(cues).toMatchObject([
    {startMs: 1000, endMs: 2000, styleTag: 'Sign', text: 'Yes, now'},
  ]);
});

test('ignores comments and attachments', () => {
  const source = `${createAss('Spoken')}Comment: 0,${EVENT}\n\n[Fonts]\nfontname: a.ttf\n[!#%-->+]\n`;
  expect(listCueTexts(source)).toEqual(['Spoken']);
});
