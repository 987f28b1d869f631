import type {ArchiveEntry, ZipReader} from '../services/Device';
import {ServiceError} from '../services/errors';
import type {LanguageTag} from '../types/language';
import {MAX_SUBTITLE_BYTES} from '../types/subtitle';
import {
  detectArchiveFormat,
  listSubtitleEntries,
  readArchiveEntry,
} from './archive';
import type {SubtitleDocument} from './document';
import {decodeText} from './encoding/decodeText';
import {SubtitleError, UnsupportedFormatError} from './errors';
import {parseSubtitle} from './parseSubtitle';

export interface ReadDownloadOptions {
  /** The language that the source claims. A hint for encoding detection. */
  language: LanguageTag;
  zipReader: ZipReader;
  /** The selected entry of an earlier `choice` result. */
  entryPath?: string;
}

export type DownloadContent =
  | {kind: 'subtitle'; document: SubtitleDocument}
  | {kind: 'choice'; entries: ArchiveEntry[]};

function throwIfTooLarge(sizeBytes: number): void {
  if (sizeBytes > MAX_SUBTITLE_BYTES) {
    throw new ServiceError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_SUBTITLE_BYTES}.`,
    );
  }
}

function readSubtitle(
  bytes: Uint8Array,
  language: LanguageTag,
): DownloadContent {
  const archiveFormat = detectArchiveFormat(bytes);
  if (archiveFormat) {
    throw new UnsupportedFormatError(
      archiveFormat === 'zip' ? 'nested zip' : archiveFormat,
    );
  }
  const document = parseSubtitle(decodeText(bytes, language));
  return {kind: 'subtitle', document};
}

/** Reads a subtitle file or a zip archive. Rejects with an AppError that names the cause. */
export async function readDownload(
  bytes: Uint8Array,
  {language, zipReader, entryPath}: ReadDownloadOptions,
): Promise<DownloadContent> {
  throwIfTooLarge(bytes.length);
  if (detectArchiveFormat(bytes) !== 'zip') {
    return readSubtitle(bytes, language);
  }

  const entries = await listSubtitleEntries(bytes, zipReader);
  if (entryPath === undefined && entries.length > 1) {
    return {kind: 'choice', entries};
  }
  const entry =
    entryPath === undefined
      ? entries[0]
      : entries.find(({path}) => path === entryPath);
  if (!entry) {
    throw new SubtitleError(
      'missing_entry',
      `Archive has no subtitle at entryPath "${entryPath}".`,
    );
  }

  throwIfTooLarge(entry.sizeBytes);
  const entryBytes = await readArchiveEntry(bytes, entry, zipReader);
  // The declared size is untrusted.
  throwIfTooLarge(entryBytes.length);
  return readSubtitle(entryBytes, language);
}
