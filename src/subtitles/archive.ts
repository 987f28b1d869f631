import type {ArchiveEntry, ZipReader} from '../services/Device';
import {AppError} from '../services/errors';
import {SUBTITLE_FORMATS} from '../types/subtitle';
import {SubtitleError} from './errors';

const SIGNATURE_BYTES = 4;

const ARCHIVE_SIGNATURES = [
  ['zip', 'PK\x03\x04'],
  ['zip', 'PK\x05\x06'],
  ['RAR', 'Rar!'],
  ['gzip', '\x1f\x8b'],
  ['7-Zip', '7z\xbc\xaf'],
] as const;

type ArchiveFormat = (typeof ARCHIVE_SIGNATURES)[number][0];

const MACOS_METADATA_PATH = /(?:^|[\\/])(?:__MACOSX[\\/]|\._)/;

export function detectArchiveFormat(
  bytes: Uint8Array,
): ArchiveFormat | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return ARCHIVE_SIGNATURES.find(([, prefix]) => head.startsWith(prefix))?.[0];
}

function isSubtitleEntry({path, sizeBytes}: ArchiveEntry): boolean {
  const name = path.trimEnd().toLowerCase();
  return (
    sizeBytes > 0 &&
    SUBTITLE_FORMATS.some(format => name.endsWith(`.${format}`)) &&
    !MACOS_METADATA_PATH.test(path)
  );
}

function rethrowAsAppError(error: unknown): never {
  throw error instanceof AppError
    ? error
    : new SubtitleError('corrupt_archive', `ZipReader failed: ${error}`);
}

export async function listSubtitleEntries(
  archive: Uint8Array,
  zipReader: ZipReader,
): Promise<ArchiveEntry[]> {
  const entries = await zipReader.listEntries(archive).catch(rethrowAsAppError);
  const subtitleEntries = entries.filter(isSubtitleEntry);
  if (subtitleEntries.length === 0) {
    throw new SubtitleError(
      'empty_archive',
      `None of the archive's ${entries.length} entries is a subtitle.`,
    );
  }
  return subtitleEntries;
}

export function readArchiveEntry(
  archive: Uint8Array,
  entry: ArchiveEntry,
  zipReader: ZipReader,
): Promise<Uint8Array> {
  return zipReader.readEntry(archive, entry.path).catch(rethrowAsAppError);
}
