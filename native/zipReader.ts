import {Platform} from 'react-native';
import uuid from 'react-native-uuid';
import {listContents, unzip} from 'react-native-zip-archive';
import type {ArchiveEntry, ZipReader} from '../src/services/Device';
import {TEMP_DIRECTORY} from '../src/services/FileSystem';
import {
  fileSystem,
  readFile,
  resolveStoragePath,
  writeFile,
} from './fileSystem';

/** The library reads only from disk, so `archive` is saved for the duration of `operation`. */
async function runWithArchiveFile<Result>(
  archive: Uint8Array,
  operation: (archivePath: string, outputDirectory: string) => Promise<Result>,
): Promise<Result> {
  const workingDirectory = `${TEMP_DIRECTORY}/zip/${uuid.v4()}`;
  const archivePath = `${workingDirectory}/archive.zip`;
  try {
    await writeFile(archivePath, archive);
    return await operation(archivePath, `${workingDirectory}/output`);
  } finally {
    await fileSystem.deletePath(workingDirectory);
  }
}

async function listFiles(archivePath: string): Promise<ArchiveEntry[]> {
  const entries = await listContents(resolveStoragePath(archivePath));
  if (entries.some(entry => entry.isEncrypted)) {
    throw new Error('Archive has an encrypted entry.');
  }
  return entries
    .filter(entry => !entry.isDirectory)
    .map(entry => ({path: entry.path, sizeBytes: entry.size}));
}

function normalizeSeparators(entryPath: string): string {
  return entryPath.replace(/\\/g, '/');
}

/** `unzip` extracts every entry at or below `entryPath`, so exactly one may match. */
function findUniqueEntry(
  entries: ArchiveEntry[],
  entryPath: string,
): ArchiveEntry {
  const prefix = `${normalizeSeparators(entryPath)}/`;
  const matches = entries.filter(({path}) =>
    `${normalizeSeparators(path)}/`.startsWith(prefix),
  );
  const [entry] = matches;
  if (!entry || matches.length > 1) {
    throw new Error(
      `entryPath "${entryPath}" matches ${matches.length} entries, expected 1.`,
    );
  }
  return entry;
}

async function extractEntry(
  archivePath: string,
  outputDirectory: string,
  entry: ArchiveEntry,
): Promise<Uint8Array> {
  // Android extracts a backslash as a separator, and iOS as part of the file name.
  const extractedName =
    Platform.OS === 'android' ? normalizeSeparators(entry.path) : entry.path;
  const outputPath = `${outputDirectory}/${extractedName}`;

  // Rejects an entry that resolves outside outputDirectory, and skips symbolic links.
  await unzip(
    resolveStoragePath(archivePath),
    resolveStoragePath(outputDirectory),
    {entries: [entry.path]},
  );

  const sizeBytes = await fileSystem.getFileSize(outputPath);
  if (sizeBytes !== entry.sizeBytes) {
    throw new Error(
      `Entry "${entry.path}" has ${sizeBytes} bytes, but declares ${entry.sizeBytes}.`,
    );
  }
  return readFile(outputPath);
}

export const zipReader: ZipReader = {
  listEntries: archive => runWithArchiveFile(archive, listFiles),
  readEntry: (archive, entryPath) =>
    runWithArchiveFile(archive, async (archivePath, outputDirectory) => {
      const entry = findUniqueEntry(await listFiles(archivePath), entryPath);
      return extractEntry(archivePath, outputDirectory, entry);
    }),
};
