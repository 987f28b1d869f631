import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {describe, expect, test} from 'vitest';
import {decodeText} from '../../src/subtitles/encoding/decodeText';
import {BOM, createSrt} from './samples';

const LEGACY_SAMPLES = [
  ['windows-1252', 'en', 'It’s a naïve café… isn’t it?'],
  ['windows-1252', 'es', '¿Qué pasó con el capitán? Mañana zarpará.'],
  ['windows-1250', 'pl', 'Proszę się śpieszyć, łódź już odpływa.'],
  ['iso-8859-2', 'pl', 'Proszę się śpieszyć, są już na łodzi.'],
  ['windows-1250', 'cs', 'Loď už odplouvá, přijďte včas, prosím.'],
  ['windows-1254', 'tr', 'Gemi yarın sabah kalkıyor, değil mi?'],
  ['windows-1257', 'lt', 'Laivas išplaukė, aš likau čia.'],
  ['windows-1253', 'el', 'Άκου, το πλοίο φεύγει το πρωί.'],
  ['iso-8859-7', 'el', 'Άκου, το πλοίο φεύγει το πρωί.'],
  ['windows-1251', 'ru', 'Корабль отходит завтра на рассвете.'],
  ['koi8-r', 'ru', 'Корабль отходит завтра на рассвете.'],
  ['windows-1255', 'he', 'הספינה יוצאת מחר עם הזריחה, אל תאחר.'],
  ['windows-1256', 'ar', 'السفينة تغادر الميناء غدا في الصباح.'],
  ['windows-874', 'th', 'เรือจะออกพรุ่งนี้ตอนเช้า'],
  ['gbk', 'zh', '我们的船明天就要开了，你知道吗？'],
  ['big5', 'zh-Hant', '我們的船明天就要開了，你知道嗎？'],
  ['shift_jis', 'ja', '船はあしたの朝に出るそうです。'],
  ['euc-jp', 'ja', '船はあしたの朝に出るそうです。'],
  ['euc-kr', 'ko', '배는 내일 아침에 떠나요.'],
];

const MULTIBYTE_ENCODINGS = ['gbk', 'big5', 'shift_jis', 'euc-jp', 'euc-kr'];

function encodeLegacy(text, encoding) {
  return MULTIBYTE_ENCODINGS.includes(encoding)
    ? createMultibyteEncoder(encoding)(text)
    : createSinglebyteEncoder(encoding)(text);
}

function encodeUtf32(text) {
  return Buffer.from(
    Uint32Array.from(text, character => character.codePointAt(0)).buffer,
  );
}

describe.each([
  ['UTF-8', text => Buffer.from(text)],
  ['UTF-16LE', text => Buffer.from(text, 'utf16le')],
  ['UTF-16BE', text => Buffer.from(text, 'utf16le').swap16()],
  ['UTF-32LE', encodeUtf32],
  ['UTF-32BE', text => encodeUtf32(text).swap32()],
])('%s', (_name, encodeText) => {
  const source = createSrt('Café, שלום, 你好 🎵');

  test('decodes without a byte order mark', () => {
    expect(decodeText(encodeText(source), 'en')).toBe(source);
  });

  test('decodes with a byte order mark', () => {
    expect(decodeText(encodeText(BOM + source), 'en').replace(BOM, '')).toBe(
      source,
    );
  });
});

describe('legacy code pages', () => {
  test.each(LEGACY_SAMPLES)(
    'detects %s with hint %s',
    (encoding, language, text) => {
      const source = createSrt(text);
      expect(decodeText(encodeLegacy(source, encoding), language)).toBe(source);
    },
  );

  const wrongHintCases = LEGACY_SAMPLES.filter(([encoding]) =>
    /125[156]/.test(encoding),
  ).flatMap(([encoding, , text]) =>
    ['und', 'en', 'he', 'ar', 'ru', 'el', 'zh'].map(hint => [
      encoding,
      hint,
      text,
    ]),
  );

  test.each(wrongHintCases)(
    'detects %s regardless of hint %s',
    (encoding, hint, text) => {
      expect(decodeText(encodeLegacy(text, encoding), hint)).toBe(text);
    },
  );
});

describe('mixed encodings', () => {
  test('decodes a legacy line in a UTF-8 file', () => {
    const bytes = Buffer.concat([
      Buffer.from('Déjà là ? Très tôt.\n'),
      encodeLegacy('Un café.', 'windows-1252'),
    ]);
    expect(decodeText(bytes, 'fr')).toBe('Déjà là ? Très tôt.\nUn café.');
  });

  test('decodes a UTF-8 line in a legacy file', () => {
    const bytes = Buffer.concat([
      encodeLegacy('Déjà là ? Très tôt.\n', 'windows-1252'),
      Buffer.from('♪ Un café ♪'),
    ]);
    expect(decodeText(bytes, 'fr')).toBe('Déjà là ? Très tôt.\n♪ Un café ♪');
  });

  test('loses only the truncated character of a UTF-8 line', () => {
    const bytes = Buffer.from('הספינה יוצאת').subarray(0, -1);
    expect(decodeText(bytes, 'he')).toBe('הספינה יוצא\ufffd');
  });

  test('decodes a legacy line that is also well-formed UTF-8', () => {
    const text = '我们的船明天就要开了\n什么';
    expect(decodeText(encodeLegacy(text, 'gbk'), 'zh')).toBe(text);
  });

  test('ignores a UTF-8 byte order mark before legacy text', () => {
    const bytes = Buffer.concat([
      Buffer.from(BOM),
      encodeLegacy('WEBVTT Été\n\nDéjà', 'windows-1252'),
    ]);
    expect(decodeText(bytes, 'fr')).toBe('WEBVTT Été\n\nDéjà');
  });
});
