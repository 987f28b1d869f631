import {describe, expect, test, vi} from 'vitest';
import {createAss, createSrt, createVtt} from '../subtitles/samples';
import {translateSource} from './translateSource';

async function listInputs(source, options) {
  return (await translateSource(source, options)).inputs;
}

describe('within a cue', () => {
  test.each([
    ['joins wrapped lines', 'We sail\nat dawn.', ['We sail at dawn.']],
    [
      'joins separately styled lines',
      '<i>We sail</i>\n<i>at dawn.</i>',
      ['We sail at dawn.'],
    ],
    [
      'splits sentences',
      'Stop! Who is "it?" Me.',
      ['Stop!', 'Who is "it?"', 'Me.'],
    ],
    ['splits speakers', '- If you\n- no way', ['If you', 'no way']],
    ['splits speakers on one line', '- Ready? - Yes.', ['Ready?', 'Yes.']],
    ['splits unspaced sentences', '船来了。快走！', ['船来了。', '快走！']],
    ['joins unspaced lines', '我们明天\n出发。', ['我们明天出发。']],
    ['omits speaker labels', 'GUARD 2: Halt.\nAda: Why?', ['Halt.', 'Why?']],
    ['omits music notes', '♪ Over the sea ♪', ['Over the sea']],
    [
      'separates sounds',
      'We sail [coughs] at dawn.',
      ['We sail at dawn.', 'coughs'],
    ],
    ['converts capitals', "NO, I'M STAYING.", ["No, I'm staying."]],
    ['omits text without letters', '3... 2... 1!', []],
  ])('%s', async (_name, text, expectedInputs) => {
    expect(await listInputs(createSrt(text))).toEqual(expectedInputs);
  });

  test.each([
    'Ask Mr. Okafor or Dr. Lind.',
    'J. K. Moss joined the U.S. Navy.',
    'Pier No. 4 costs 3.50 a day.',
    'Well... maybe not.',
    'Remember: never sail alone.',
  ])('does not split %j', async text => {
    expect(await listInputs(createSrt(text))).toEqual([text]);
  });

  test('decodes entities', async () => {
    expect(await listInputs(createVtt('Salt &amp; rope.'))).toEqual([
      'Salt & rope.',
    ]);
  });

  test('restores the logical order of a pre-flipped file', async () => {
    const inputs = await listInputs(createSrt('?אתה בא -\n.כן -'), {
      sourceLang: 'he',
    });
    expect(inputs).toEqual(['אתה בא?', 'כן.']);
  });

  test('splits long text without punctuation', async () => {
    const inputs = await listInputs(createSrt('row and row '.repeat(80)));
    expect(inputs).toHaveLength(3);
  });
});

describe('across cues', () => {
  test.each([
    ['an unfinished cue', ['We sail', 'at dawn.'], 'We sail at dawn.'],
    ['a name', ['We sail to', 'Lisbon.'], 'We sail to Lisbon.'],
    ['a title', ['Ask Mr.', 'Okafor.'], 'Ask Mr. Okafor.'],
    ['ellipses', ['We sail...', '...at dawn.'], 'We sail at dawn.'],
    ['capitals', ['WE SAIL', 'AT DAWN.'], 'We sail at dawn.'],
  ])('joins at %s', async (_name, texts, expectedInput) => {
    expect(await listInputs(createSrt(...texts))).toEqual([expectedInput]);
  });

  test.each([
    ['a finished sentence', createSrt('We sail.', 'at dawn.')],
    ['a final ellipsis', createSrt('We sail...', 'Or not.')],
    ['an interruption', createSrt('We sail--', 'No.')],
    ['a long gap', createSrt('We sail', {text: 'at dawn.', startMs: 5000})],
    ['simultaneous cues', createSrt('We sail', {text: 'at dawn.', startMs: 0})],
    ['a dialogue dash', createSrt('We sail', '- at dawn.')],
    ['a change of voice', createVtt('<v Ada>We sail', '<v Bo>at dawn.')],
    [
      'a change of style',
      createAss('We sail', {text: 'at dawn.', style: 'Thought'}),
    ],
    ['a change of actor', createAss('We sail', {text: 'at dawn.', name: 'Bo'})],
    ['a capitalised common word', createSrt('So we sail', 'We leave now.')],
    [
      'a file without punctuation or capitals',
      createSrt('we sail', 'you stay'),
    ],
    ['a caseless file without punctuation', createSrt('船来了', '快走')],
  ])('does not join in case of %s', async (_name, source) => {
    expect(await listInputs(source)).toHaveLength(2);
  });

  test('joins at most four cues', async () => {
    const source = createSrt('One', 'two', 'three', 'four', 'five', 'six.');
    expect(await listInputs(source)).toEqual([
      'One two three four',
      'five six.',
    ]);
  });

  test('passes the neighbouring cue as context', async () => {
    const translate = vi.fn(text => text);
    await translateSource(createSrt('One.', '<i>Two.</i>', 'Three.'), {
      translate,
    });
    const contexts = translate.mock.calls.map(([, context]) => context);
    expect(contexts).toEqual(['Two.', 'One.', 'Two.']);
  });
});
