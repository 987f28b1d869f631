import {describe, expect, test} from 'vitest';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {buildPreview} from '../../src/subtitles/preview';
import {createAss, createSrt, createVtt, listPreviewTexts} from './samples';

function getFirstCueLines(source, language = 'en') {
  return buildPreview(parseSubtitle(source), language)[0].lines;
}

/** Returns the lines of the first cue with italic spans between asterisks. */
function markItalics(source) {
  return getFirstCueLines(source).map(line =>
    line.spans.map(({text, italic}) => (italic ? `*${text}*` : text)).join(''),
  );
}

test('returns at most `limit` cues', () => {
  const document = parseSubtitle(createSrt('A', 'B', 'C'));
  expect(buildPreview(document, 'en', 2)).toMatchObject([
    {index: 0, startMs: 0, endMs: 1900},
    {index: 1, startMs: 2000, endMs: 3900},
  ]);
});

describe('text', () => {
  test.each([
    ['SRT tags', createSrt('{\\an8}<font color="red"><B>Go</B></font>'), 'Go'],
    ['tags with spaces', createSrt('< i >Go< / i >'), 'Go'],
    [
      'angle brackets in SRT',
      createSrt('<sighs> 1 < 2 > 0'),
      '<sighs> 1 < 2 > 0',
    ],
    ['break tags', createSrt('Go<br/>now'), 'Go\nnow'],
    ['blank lines', createSrt('\n Go \n\nnow'), 'Go\nnow'],
    ['VTT tags', createVtt('<v Ada>Go <00:01.000><c.red>now</c>'), 'Go now'],
    ['ruby text', createVtt('<ruby>船<rt>ふね</rt></ruby>'), '船'],
    [
      'entities',
      createVtt('&lt;i&gt; &amp;lt; &#39;&#xe0;&eacute; &x;'),
      "<i> &lt; 'àé &x;",
    ],
    ['ASS overrides and comments', createAss('{\\pos(1,2)}Go{check}'), 'Go'],
    ['ASS escapes', createAss('Go\\hon\\Nnow'), 'Go\xa0on\nnow'],
    ['a drawing', createAss('{\\p1}m 0 0 l 9 9{\\p0}Exit'), 'Exit'],
    ['direction marks', createSrt('\u200f\u202bשלום.\u202c'), 'שלום.'],
  ])('handles %s', (_name, source, expectedText) => {
    expect(listPreviewTexts(source)).toEqual([expectedText]);
  });
});

describe('italics', () => {
  test.each([
    ['a tag pair', createSrt('The <i>Aurora</i> sank'), ['The *Aurora* sank']],
    ['a pair across lines', createSrt('<i>Far\naway</i>'), ['*Far*', '*away*']],
    ['ASS overrides', createAss('{\\b1\\i1}Far{\\i0} away'), ['*Far* away']],
    ['an ASS reset', createAss('{\\i1}Far{\\r} away'), ['*Far* away']],
    ['an ASS style', createAss({style: 'Thought', text: 'Far'}), ['*Far*']],
    ['no other override', createAss('{\\iclip(0,0,1,1)}Far'), ['Far']],
  ])('follows %s', (_name, source, expectedLines) => {
    expect(markItalics(source)).toEqual(expectedLines);
  });
});

describe('direction', () => {
  test.each([
    ['שלום.', 'he', 'rtl'],
    ['שלום.', 'en', 'rtl'],
    ['GPS לא עובד.', 'he', 'rtl'],
    ['1984.', 'he', 'rtl'],
    ['Harbour Films.', 'he', 'ltr'],
    ['He said שלום.', 'en', 'ltr'],
    ['\u200f\u202bGPS.\u202c', 'he', 'rtl'],
  ])('%j in language %s is %s', (text, language, expectedDirection) => {
    const [line] = getFirstCueLines(createSrt(text), language);
    expect(line.direction).toBe(expectedDirection);
  });
});

describe('pre-flipped files', () => {
  test.each([
    ['.הספינה יצאה', 'הספינה יצאה.'],
    ['?אתה בא -', '- אתה בא?'],
    ['!?באמת', 'באמת?!'],
    ['...רגע', 'רגע...'],
    ['.ואז חזרנו...', '...ואז חזרנו.'],
    ['<i>,בבוקר</i>', 'בבוקר,'],
    ['."קראו לה "שחר', 'קראו לה "שחר".'],
    ['(צוחק)', '(צוחק)'],
    ['(הנמל (הישן', 'הנמל (הישן)'],
    ['هل أنت قادم؟-', '-هل أنت قادم؟'],
    ['،في الصباح', 'في الصباح،'],
    ['- כבר תקין.', '- כבר תקין.'],
    ['- Harbour Films', '- Harbour Films'],
  ])('restores %j', (flippedText, expectedText) => {
    const source = createSrt(flippedText, '.כן', '.לא', '.אולי');
    expect(listPreviewTexts(source, 'he')[0]).toBe(expectedText);
  });

  test('keeps italics on the same word', () => {
    expect(markItalics(createSrt('.זו <i>שחר</i> שלנו -'))).toEqual([
      '- זו *שחר* שלנו.',
    ]);
  });

  test('does not change a file in logical order', () => {
    const texts = ['...ואז חזרנו', 'רציתי רק-', '- אתה בא?'];
    expect(listPreviewTexts(createSrt(...texts), 'he')).toEqual(texts);
  });
});
