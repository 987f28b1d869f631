import {expect, test} from 'vitest';
import {MarianTokenizer} from '../../src/translation/engine/MarianTokenizer';

const SCORES = {
  '</s>': 0,
  '<unk>': 0,
  '>>ara<<': -9,
  '▁': -3,
  '▁a': -2,
  '▁ab': -3,
  bc: -2,
  c: -3,
  '?': -1,
};
const TOKENS = Object.keys(SCORES);
const NORMALIZERS = [
  {type: 'Replace', pattern: {Regex: '[xy]'}, content: 'c'},
  {type: 'NFKC'},
];

const tokenizer = new MarianTokenizer(
  {
    normalizer: {normalizers: NORMALIZERS},
    model: {unk_id: TOKENS.indexOf('<unk>'), vocab: Object.entries(SCORES)},
  },
  TOKENS.indexOf('</s>'),
);

const getIds = tokens => tokens.split(' ').map(token => TOKENS.indexOf(token));

test.each([
  ['prefers the best total score to the longest prefix', 'abc', '▁a bc </s>'],
  ['splits words at any whitespace', ' a \n ab ', '▁a ▁ab </s>'],
  ['merges consecutive unknown characters', 'a日本🙂c', '▁a <unk> c </s>'],
  ['applies every normalizer', 'xy？', '▁ c c ? </s>'],
  ['accepts empty text', '', '</s>'],
])('encodeText %s', (_description, text, expectedTokens) => {
  expect(tokenizer.encodeText(text)).toEqual(getIds(expectedTokens));
});

test('encodeText puts the target token first', () => {
  expect(tokenizer.encodeText('a', '>>ara<<')).toEqual(
    getIds('>>ara<< ▁a </s>'),
  );
});

test('decodeIds keeps a space before punctuation', () => {
  expect(tokenizer.decodeIds(getIds('▁a bc ▁ ?'))).toBe('abc ?');
});
