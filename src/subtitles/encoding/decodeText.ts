import {
  isomorphicDecode,
  isomorphicEncode,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import type {LanguageTag} from '../../types/language';
import {decodeBytes, REPLACEMENT_CHARACTER} from './decodeBytes';
import {calculateTextCost, detectCodePage} from './detectCodePage';

const WIDE_ENCODINGS = ['utf-16le', 'utf-16be', 'utf-32le', 'utf-32be'];
const SAMPLE_BYTES = 2048;
const SAMPLE_LINE_COUNT = 500;

const ASCII_RUN = /[ -~]{6}/;
const NON_ASCII = /[\x80-\uffff]/;

/** Every supported code page encodes CR and LF as ASCII does, so all decodings split alike. */
function splitLines(text: string): string[] {
  return text.split(/([\r\n]+)/);
}

/** Headers and timestamps are ASCII, and only the right width and byte order preserve them. */
function detectWideEncoding(bytes: Uint8Array): string | undefined {
  const head = bytes.subarray(0, SAMPLE_BYTES);
  return WIDE_ENCODINGS.find(encoding =>
    ASCII_RUN.test(decodeBytes(head, encoding)),
  );
}

function isMalformed(utf8Text: string): boolean {
  return utf8Text.includes(REPLACEMENT_CHARACTER);
}

function isMostlyWellFormed(utf8Text: string): boolean {
  const validCount = utf8Text.replace(/[^\x80-\ufffc]+/g, '').length;
  const invalidCount = utf8Text.replace(/[^\ufffd]+/g, '').length;
  return validCount > 2 * invalidCount;
}

function removeUtf8ByteOrderMarks(bytes: Uint8Array): Uint8Array {
  return isomorphicEncode(
    isomorphicDecode(bytes).replaceAll('\xef\xbb\xbf', ''),
  );
}

/** Collects the non-ASCII words of the lines that are not UTF-8. */
function sampleLegacyWords(bytes: Uint8Array, utf8Lines: string[]): Uint8Array {
  const words = splitLines(isomorphicDecode(bytes))
    .filter((_line, index) => isMalformed(utf8Lines[index] ?? ''))
    .slice(0, SAMPLE_LINE_COUNT)
    .flatMap(line => line.split(' '))
    .filter(word => NON_ASCII.test(word));
  return isomorphicEncode(words.join(' ').slice(0, SAMPLE_BYTES));
}

/** Decodes each line as UTF-8 or in the file's legacy code page. */
function decodeMixedText(bytes: Uint8Array, language: LanguageTag): string {
  const utf8Text = decodeBytes(bytes, 'utf-8');
  const utf8Lines = splitLines(utf8Text);
  const sample = sampleLegacyWords(bytes, utf8Lines);
  const {encoding, alphabet} = detectCodePage(sample, language);
  const legacyLines = splitLines(decodeBytes(bytes, encoding));
  const isUtf8File = isMostlyWellFormed(utf8Text);

  function isUtf8Line(utf8Line: string, legacyLine: string): boolean {
    if (isMalformed(utf8Line)) {
      return isUtf8File && isMostlyWellFormed(utf8Line);
    }
    // A short legacy line can be well-formed UTF-8 by coincidence.
    return (
      isUtf8File ||
      utf8Line === legacyLine ||
      calculateTextCost(utf8Line, alphabet) <
        calculateTextCost(legacyLine, alphabet)
    );
  }

  return utf8Lines
    .map((utf8Line, index) => {
      const legacyLine = legacyLines[index] ?? utf8Line;
      return isUtf8Line(utf8Line, legacyLine) ? utf8Line : legacyLine;
    })
    .join('');
}

/** Decodes a subtitle file of unknown encoding. `language` is a hint that the content can override. */
export function decodeText(bytes: Uint8Array, language: LanguageTag): string {
  const wideEncoding = detectWideEncoding(bytes);
  if (wideEncoding) {
    return decodeBytes(bytes, wideEncoding);
  }
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return decodeMixedText(removeUtf8ByteOrderMarks(bytes), language);
  }
}
