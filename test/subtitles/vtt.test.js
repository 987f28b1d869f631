import {expect, test} from 'vitest';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {createVtt, listCueTexts} from './samples';

const SOURCE = `WEBVTT - Harbour

STYLE
::cue { color: yellow }

REGION
id:top

opening line
00:01.000 --> 00:02.000 align:start
Cast off.

NOTE Check the next line
against the script.

00:03.000 --> 00:04.000

NOTE The cue above is empty.

last line
00:00:05.000 --> 00:00:06.000
Full ahead.

NOTE End
`;

test('detects VTT from its signature', () => {
  expect(parseSubtitle(SOURCE).format).toBe('vtt');
});

test.each(['\n', '\r\n', '\r'])(
  'excludes metadata blocks and identifiers from cue text with line ending %j',
  lineEnding => {
    const source = SOURCE.replaceAll('\n', lineEnding);
    expect(listCueTexts(source)).toEqual(['Cast off.', '', 'Full ahead.']);
  },
);

test('treats a keyword inside a cue as text', () => {
  const text = 'NOTE THE TIME.\nSTYLE MATTERS.';
  expect(listCueTexts(createVtt(text))).toEqual([text]);
});
