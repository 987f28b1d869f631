import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Tokenizer} from '@huggingface/tokenizers';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {
  getCacheDirectory,
  openNodeTranslator,
} from '../../dev/node/openNodeTranslator';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {MarianTokenizer} from '../../src/translation/engine/MarianTokenizer';
import {translateDocument} from '../../src/translation/translateDocument';

/** The test model is trained on these. The patterns also admit OPUS-MT's wording. */
const EXAMPLES = [
  ['Thank you.', /merci/i],
  ['The pilot sees the key.', /^Le pilote voit la cl(é|ef)\.$/],
  [
    'My sister is looking for the black cat in the garden.',
    /^Ma s.+ chat noir dans le jardin\.$/,
  ],
  ['The doctor wants a red car.', /veut une voiture rouge\.$/],
];

const EOS_ID = 0;

const modelsAddress = process.env.CUELIGHT_MODELS_URL;
let translator;
let steps;

const translateText = text => translator.translate(text, '', 'en', 'fr');

beforeAll(async () => {
  if (!modelsAddress) {
    throw new Error('CUELIGHT_MODELS_URL is not set. See docs/models.md.');
  }
  ({translator, steps} = await openNodeTranslator({
    modelsAddress,
    sourceLang: 'en',
    targetLang: 'fr',
  }));
});

afterAll(() => translator?.releaseModel());

test.each(EXAMPLES)('translates "%s"', async (text, expected) => {
  expect(await translateText(text)).toMatch(expected);
});

test('translates rows of different lengths in one batch', async () => {
  const outputs = await Promise.all(
    EXAMPLES.map(([text]) => translateText(text)),
  );
  expect(outputs).toEqual(
    EXAMPLES.map(([, expected]) => expect.stringMatching(expected)),
  );
});

test('keeps the French space before a question mark', async () => {
  expect(await translateText('Where are you?')).toMatch(/^Où .+ \?$/);
});

test('translates a sentence that spans two cues and keeps their timings', async () => {
  const document = parseSubtitle(
    '1\n00:00:01,000 --> 00:00:02,000\nMy sister is looking for\n\n' +
      '2\n00:00:02,100 --> 00:00:04,000\nthe black cat in the garden.\n',
  );
  const {cues} = await translateDocument(document, {translator, steps});
  expect(cues).toMatchObject([
    {startMs: 1000, endMs: 2000, text: expect.stringMatching(/^Ma s/)},
    {startMs: 2100, endMs: 4000, text: expect.stringMatching(/jardin\.$/)},
  ]);
});

describe('the exported tokenizer', () => {
  let definition;
  let tokenizer;

  beforeAll(async () => {
    const path = join(
      getCacheDirectory(modelsAddress),
      'models/en-fr/tokenizer.json',
    );
    definition = JSON.parse(await readFile(path, 'utf8'));
    tokenizer = new MarianTokenizer(definition, EOS_ID);
  });

  test.each([
    'Our neighbour is looking for an old map behind the station.',
    'Unheard-of words, 1984 and 日本語 🙂 too!',
  ])('encodes "%s" as the reference library does', text => {
    const expected = new Tokenizer(definition, {}).encode(text).ids;
    expect(tokenizer.encodeText(text)).toEqual(expected);
  });

  test.each([
    ['an ellipsis', 'Today…', 'Today...'],
    ['a curly apostrophe', 'the pilot’s key', "the pilot's key"],
    ['full-width punctuation', 'Where are you？', 'Where are you?'],
    ['whitespace', ' the\u00a0 key ', 'the key'],
    ['a direction mark', '\u200fthe key', 'the key'],
  ])('normalises %s', (_description, text, normalizedText) => {
    expect(tokenizer.encodeText(text)).toEqual(
      tokenizer.encodeText(normalizedText),
    );
  });
});
