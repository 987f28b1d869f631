import {TextDecoder} from '@exodus/bytes/encoding.js';

export const REPLACEMENT_CHARACTER = '\ufffd';

const MAX_CODE_POINT = 0x10ffff;

/** The Encoding Standard, and therefore TextDecoder, excludes UTF-32. */
function decodeUtf32(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const characters: string[] = [];
  for (let offset = 0; offset + 4 <= bytes.length; offset += 4) {
    const codePoint = view.getUint32(offset, isLittleEndian);
    characters.push(
      codePoint > MAX_CODE_POINT
        ? REPLACEMENT_CHARACTER
        : String.fromCodePoint(codePoint),
    );
  }
  return characters.join('');
}

/** Malformed sequences decode to REPLACEMENT_CHARACTER. */
export function decodeBytes(bytes: Uint8Array, encoding: string): string {
  return encoding.startsWith('utf-32')
    ? decodeUtf32(bytes, encoding === 'utf-32le')
    : new TextDecoder(encoding).decode(bytes);
}
