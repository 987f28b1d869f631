import {describe, expect, test} from 'vitest';
import {BOM, createAss, createSrt, createVtt} from '../subtitles/samples';
import {translateSource} from './translateSource';

/** Returns the cue texts when the translator answers its calls with `outputs`, in order. */
async function applyOutputs(source, outputs, targetLang = 'fr') {
  const remainingOutputs = [outputs].flat();
  const translate = () => remainingOutputs.shift();
  return (await translateSource(source, {translate, targetLang})).texts;
}

describe('distribution over cues', () => {
  test.each([
    [
      'follows source proportions',
      ['We will all be sailing', 'soon.'],
      'un deux trois quatre cinq',
      ['un deux trois quatre', 'cinq'],
    ],
    [
      'prefers punctuation',
      ['If the fog lifts', 'we sail at dawn.'],
      'Si le brouillard se lève, nous partons tôt.',
      ['Si le brouillard se lève,', 'nous partons tôt.'],
    ],
    [
      'ignores a comma from inside a cue',
      ['We will sail, Ada...', '...when the tide turns.'],
      'Nous partirons, Ada quand la marée tournera.',
      ['Nous partirons, Ada...', '...quand la marée tournera.'],
    ],
    [
      'restores ellipses',
      ['We sail...', '...at dawn.'],
      'Nous partons demain matin.',
      ['Nous partons...', '...demain matin.'],
    ],
    [
      'repeats a single word',
      ['Of', 'course.'],
      'Évidemment !',
      ['Évidemment !', 'Évidemment !'],
    ],
    [
      'splits an unspaced script',
      ['If it is calm', 'we sail early.'],
      '如果没有风，我们就早点出发。',
      ['如果没有风，', '我们就早点出发。'],
    ],
    [
      'restores capitals',
      ['WE SAIL.'],
      'On lève l’ancre.',
      ['ON LÈVE L’ANCRE.'],
    ],
  ])('%s', async (_name, texts, output, expectedTexts) => {
    expect(await applyOutputs(createSrt(...texts), output)).toEqual(
      expectedTexts,
    );
  });
});

describe('layout and tags', () => {
  const longLine = 'Nous devons rester une nuit de plus dans ce vieux port.';

  test.each([
    [
      'adds no line for a third speaker',
      'One! - Two!\n- Three!',
      ['Un !', 'Deux !', 'Trois !'],
      'Un ! - Deux !\n- Trois !',
    ],
    [
      'fits short text on one line',
      'We sail\nat dawn.',
      'On part tôt.',
      'On part tôt.',
    ],
    [
      'balances two lines',
      'We must stay another night.',
      longLine,
      'Nous devons rester une nuit\nde plus dans ce vieux port.',
    ],
    [
      'keeps one line per speaker',
      '- We must stay here.\n- No.',
      [longLine, 'Non.'],
      `- ${longLine}\n- Non.`,
    ],
    [
      'keeps a break between sentences',
      'Yes.\nNo.',
      ['Oui.', 'Non.'],
      'Oui.\nNon.',
    ],
    [
      'counts wide characters twice',
      'We must stay in this harbour for another night.',
      '因为外面的雾实在太大了，我们必须在港口再住一晚。',
      '因为外面的雾实在太大了，\n我们必须在港口再住一晚。',
    ],
    [
      'adds a space between sentences',
      '船来了。快走！',
      ['Le voilà.', 'Vite !'],
      'Le voilà. Vite !',
    ],
    [
      'drops the space between unspaced sentences',
      'Look. Run!',
      ['看。', '快走！'],
      '看。快走！',
    ],
    [
      'keeps labels, sounds and notes',
      'ADA: [hums] ♪ Hello ♪',
      ['fredonne', 'Salut'],
      'ADA: [fredonne] ♪ Salut ♪',
    ],
    [
      'keeps tags at the edges',
      '{\\an8}- <i>Hello.</i>',
      'Salut.',
      '{\\an8}- <i>Salut.</i>',
    ],
    [
      'keeps a tag pair on a name',
      'The <i>Aurora</i> crew is here',
      'Voici les marins du Aurora',
      'Voici les marins du <i>Aurora</i>',
    ],
    [
      'places other tags by position',
      'I <b>never</b> lie',
      'Ich lüge nie',
      'Ich <b>lüge</b> nie',
    ],
    [
      'does not repeat a word within a cue',
      '<i>Of</i>\n<i>course.</i>',
      'Oui.',
      '<i>Oui.</i><i></i>',
    ],
  ])('%s', async (_name, text, outputs, expectedText) => {
    expect(await applyOutputs(createSrt(text), outputs)).toEqual([
      expectedText,
    ]);
  });

  test('uses the line ending of the file', async () => {
    const source = createSrt('- Yes.\n- No.').replaceAll('\n', '\r\n');
    expect((await translateSource(source)).output).toBe(BOM + source);
  });

  test.each([
    ['a drawing', '{\\p1}m 0 0 l 9 9'],
    ['karaoke', '{\\k20}sa{\\kf30}il'],
    ['a generated karaoke syllable', {text: '{\\pos(1,2)}sa', effect: 'fx'}],
    ['an oversized cue', 'row '.repeat(600)],
    ['an inline comment', '{check this line}'],
  ])('leaves %s unchanged', async (_name, cue) => {
    const source = createAss(cue);
    const {output} = await translateSource(source, {translate: () => 'Non'});
    expect(output).toBe(BOM + source);
  });
});

describe('right-to-left output', () => {
  const addMarks = text => `\u200f\u202b${text}\u202c`;

  test.each([
    [
      'puts the dash inside the marks',
      '- Yes.\n- No.',
      ['כן.', 'לא.'],
      `${addMarks('- כן.')}\n${addMarks('- לא.')}`,
    ],
    [
      'puts the marks inside the tags',
      '<i>Yes.</i>',
      'כן.',
      `<i>${addMarks('כן.')}</i>`,
    ],
    [
      'moves inner tags to the edges',
      'It is <i>our</i> old boat.',
      'זו הסירה הישנה שלנו.',
      `<i>${addMarks('זו הסירה הישנה שלנו.')}</i>`,
    ],
    [
      'replaces existing marks',
      '\u200eYes.',
      '\u202bכן.\u202c',
      addMarks('כן.'),
    ],
  ])('%s', async (_name, text, outputs, expectedText) => {
    expect(await applyOutputs(createSrt(text), outputs, 'he')).toEqual([
      expectedText,
    ]);
  });
});

describe('model output', () => {
  const text = 'We leave the harbour at 9:00.';

  test.each([
    ['empty', ' \n'],
    ['only punctuation', '...'],
    ['a looping word', 'On part, non, non, non, non, non.'],
    ['a looping phrase', 'On quitte le port, '.repeat(3)],
    ['a looping character', '我们走走走走走走'],
    [
      'too long',
      Array.from({length: 40}, (_, index) => `mot${index}`).join(' '),
    ],
  ])('keeps the source text when the output is %s', async (_name, output) => {
    expect(await applyOutputs(createSrt(text), output)).toEqual([text]);
  });

  test('accepts repetition that the source has', async () => {
    const output = 'Non, non, non, non, non.';
    expect(
      await applyOutputs(createSrt('No, no, no, no, no.'), output),
    ).toEqual([output]);
  });

  test('cannot form the number of the next cue', async () => {
    const source =
      '00:01,000 --> 00:02,000\nForty-two!\n00:03,000 --> 00:04,000\nYes.';
    expect(await applyOutputs(source, ['42', 'Oui.'])).toEqual(['42', 'Oui.']);
  });

  test('repairs a split clock time', async () => {
    expect(await applyOutputs(createSrt(text), 'Départ à 9: 00.')).toEqual([
      'Départ à 9:00.',
    ]);
  });

  test.each([
    ['SRT', createSrt, 'a --› ‹i› (/b1) /N & b'],
    ['VTT', createVtt, 'a --&gt; &lt;i&gt; (/b1) /N &amp; b'],
    ['ASS', createAss, 'a --› ‹i› (/b1) /N & b'],
  ])('cannot form %s markup', async (_name, createSource, expectedText) => {
    const output = 'a\n\n--> <i> {\\b1} \\N & b';
    expect(await applyOutputs(createSource(text), output)).toEqual([
      expectedText,
    ]);
  });
});
