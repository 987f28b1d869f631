import {utf8fromString} from '@exodus/bytes/utf8.js';
import uuid from 'react-native-uuid';
import {getLanguageTag} from '../languages/languages';
import type {SubtitleFile} from '../types/subtitle';

const MAX_DIRECTORY_LENGTH = 80;

/** File systems allow 255 bytes; the remainder is for the language tag and the extension. */
const MAX_BASE_NAME_BYTES = 230;

const SUBTITLE_EXTENSION = /\.(srt|vtt|ass|ssa|zip)$/i;
const RESERVED_CHARACTER = /[\p{C}<>:"/\\|?*#%]/gu;

type PathFields = 'titleId' | 'language' | 'variant' | 'format';

/** Returns a unique path. Its only external text is `titleId`, reduced to safe characters. */
export function createLocalPath(file: Pick<SubtitleFile, PathFields>): string {
  const directory = file.titleId
    .replace(/[^\w-]/g, '_')
    .slice(0, MAX_DIRECTORY_LENGTH);
  return `subtitles/${directory}/${uuid.v4()}.${getLanguageTag(file)}.${file.format}`;
}

export function stripExtension(fileName: string): string {
  return fileName.replace(SUBTITLE_EXTENSION, '');
}

export function getBaseName(path: string): string {
  return path.replace(/^.*[/\\]/s, '');
}

/** Returns `<release>.<language>.<format>`, the form that video players match to a video. */
export function buildSharedName(file: SubtitleFile): string {
  const suffix = `.${getLanguageTag(file)}`;
  const release = file.release.endsWith(suffix)
    ? file.release.slice(0, -suffix.length)
    : file.release;
  const baseName = truncateToBytes(
    release.replace(RESERVED_CHARACTER, '_').replace(/^[.\s]+/, ''),
    MAX_BASE_NAME_BYTES,
  );
  return `${baseName || 'subtitles'}${suffix}.${file.format}`;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const characters = [...text].slice(0, maxBytes);
  while (utf8fromString(characters.join('')).length > maxBytes) {
    characters.pop();
  }
  return characters.join('');
}
