import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {utf16fromString} from '@exodus/bytes/utf16.js';
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {parseLanguage} from '../../src/languages/parseLanguage';
import {searchLanguages} from '../../src/languages/searchLanguages';
import {parseTitleQuery} from '../../src/search/parseTitleQuery';
import {rankTitles} from '../../src/search/rankTitles';
import {filterByLanguage, mergeResults} from '../../src/search/results';
import {serializeSubtitle} from '../../src/subtitles/document';
import {decodeText} from '../../src/subtitles/encoding/decodeText';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {buildPreview, getPreviewText} from '../../src/subtitles/preview';
import {MarianTokenizer} from '../../src/translation/engine/MarianTokenizer';
import {translateDocument} from '../../src/translation/translateDocument';

const HEBREW_TEXT = 'איפה היית כל הלילה?';

function createSrt(text) {
  return `1\n00:00:01,000 --> 00:00:02,500\n${text}\n`;
}

function createTokenizer() {
  const tokens = ['</s>', '<unk>', '▁Un', '▁caf', 'é', '.'];
  const definition = {
    normalizer: {normalizers: [{type: 'NFKC'}]},
    model: {unk_id: 1, vocab: tokens.map(token => [token, -1])},
  };
  return new MarianTokenizer(definition, tokens.indexOf('</s>'));
}

const encodingScenarios = [
  ['UTF-8', 'he', HEBREW_TEXT, utf8fromStringLoose],
  ['UTF-16', 'he', HEBREW_TEXT, text => utf16fromString(text, 'uint8-le')],
  ['Windows-1255', 'he', HEBREW_TEXT, createSinglebyteEncoder('windows-1255')],
  [
    'Windows-1256',
    'ar',
    'أين كنت طوال الليل؟',
    createSinglebyteEncoder('windows-1256'),
  ],
  [
    'Windows-1251',
    'ru',
    'Где ты был всю ночь?',
    createSinglebyteEncoder('windows-1251'),
  ],
].map(([encoding, language, text, encodeText]) => ({
  name: `decodes ${encoding}`,
  getActual: () => decodeText(encodeText(createSrt(text)), language),
  expected: createSrt(text),
}));

const formatScenarios = Object.entries({
  srt: createSrt('<i>Hello</i>\nthere.'),
  vtt: 'WEBVTT\n\n00:01.000 --> 00:02.500\n<v Ann>Hello\nthere.\n',
  ass: '[Script Info]\nScriptType: v4.00+\n[Events]\nDialogue: 0,0:00:01.00,0:00:02.50,Default,,0,0,0,,{\\i1}Hello\\Nthere.\n',
  ssa: '[Script Info]\nScriptType: v4.00\n[Events]\nDialogue: Marked=0,0:00:01.00,0:00:02.50,Default,,0,0,0,,Hello\\Nthere.\n',
}).map(([format, source]) => ({
  name: `previews ${format}`,
  getActual() {
    const document = parseSubtitle(source);
    const [cue] = buildPreview(document, 'en');
    return [document.format, cue.startMs, cue.endMs, getPreviewText(cue)];
  },
  expected: [format, 1000, 2500, 'Hello\nthere.'],
}));

export const SCENARIOS = [
  ...encodingScenarios,
  ...formatScenarios,
  {
    name: 'round-trips text through base64',
    getActual: () =>
      utf8toStringLoose(
        fromBase64(toBase64(utf8fromStringLoose('\uFEFFשלום 🎬'))),
      ),
    expected: '\uFEFFשלום 🎬',
  },
  {
    name: 'translates dialogue lines',
    async getActual() {
      const translations = {'Ready?': 'Prêt ?', 'Not yet.': 'Pas encore.'};
      const document = parseSubtitle(createSrt('- Ready?\n- Not yet.'));
      const translated = await translateDocument(document, {
        steps: [{sourceLang: 'en', targetLang: 'fr'}],
        translator: {
          translate: async text => translations[text],
          releaseModel: async () => {},
        },
      });
      return serializeSubtitle(translated);
    },
    expected: `\uFEFF${createSrt('- Prêt ?\n- Pas encore.')}`,
  },
  {
    name: 'normalises and tokenizes text',
    getActual: () => createTokenizer().encodeText('Un cafe\u0301…'),
    expected: [2, 3, 4, 5, 5, 5, 0],
  },
  {
    name: 'decodes token ids',
    getActual: () => createTokenizer().decodeIds([2, 3, 4, 5]),
    expected: 'Un café.',
  },
  {
    name: 'parses language codes and names',
    getActual: () =>
      ['heb', 'pob', 'Français', 'русский'].map(
        text => parseLanguage(text).tag,
      ),
    expected: ['he', 'pt-BR', 'fr', 'ru'],
  },
  {
    name: 'finds a language by native name',
    getActual: () => searchLanguages('espanol')[0].tag,
    expected: 'es',
  },
  {
    name: 'parses a release name',
    getActual() {
      const {title, season, episode} = parseTitleQuery(
        'Breaking.Bad.S02E05.720p.BluRay.x264-REWARD.mkv',
      );
      return {title, season, episode};
    },
    expected: {title: 'Breaking Bad', season: 2, episode: 5},
  },
  {
    name: 'ranks a misspelled title first',
    getActual() {
      const titles = ['Alien', 'Amadeus', 'Amélie'].map(name => ({
        id: name,
        name,
        kind: 'movie',
      }));
      return rankTitles(parseTitleQuery('amelei'), titles, new Set())[0].title
        .name;
    },
    expected: 'Amélie',
  },
  {
    name: 'merges and filters results',
    getActual() {
      const results = [
        {sourceId: 'general1', sourceFileId: 'a', language: 'en', downloads: 9},
        {sourceId: 'general1', sourceFileId: 'b', language: 'fr', downloads: 5},
        {sourceId: 'general2', sourceFileId: 'c', language: 'he', downloads: 1},
      ];
      const merged = mergeResults([results, results]);
      return filterByLanguage(merged, ['en', 'he'], ['he']).map(
        result => result.sourceFileId,
      );
    },
    expected: ['c', 'a'],
  },
];
