import {SubtitleError, UnsupportedFormatError} from '../errors';

const SIGNATURE_LENGTH = 4096;

const WEB_PAGE =
  /^\s*(?:HTTP\/\d|(?:<[?!][^>]*>\s*)*<(?:!doctype html|html|head|body|title|h1|div|script)\b)/i;

const TEXT_SIGNATURES = Object.entries({
  MicroDVD: /^\{\d+\}\{\d*\}/m,
  MPL2: /^\[\d+\]\[\d*\]/m,
  SAMI: /<sami>/i,
  TTML: /<tt[\s:>]/,
  SubViewer: /^\d+:\d\d:\d\d\.\d+,\d+:\d\d:\d\d\.\d+/m,
});

export function throwIfWebPage(source: string): void {
  if (WEB_PAGE.test(source.slice(0, SIGNATURE_LENGTH))) {
    throw new SubtitleError('web_page', 'Content is HTML or an HTTP response.');
  }
}

export function throwIfUnsupportedFormat(source: string): void {
  const head = source.slice(0, SIGNATURE_LENGTH);
  for (const [formatName, signature] of TEXT_SIGNATURES) {
    if (signature.test(head)) {
      throw new UnsupportedFormatError(formatName);
    }
  }
}
