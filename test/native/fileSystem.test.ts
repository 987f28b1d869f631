import {beforeEach, expect, test, vi} from 'vitest';
import {fileSystem, resolveStoragePath} from '../../native/fileSystem';
import {
  DOCUMENT_DIRECTORY,
  files,
  reactNativeFs,
  resetFileSystem,
} from './mocks/reactNativeFs';

vi.mock('react-native-fs', () => import('./mocks/reactNativeFs'));

const PATH = 'subtitles/tt0133093/matrix.srt';

beforeEach(resetFileSystem);

test('resolves a path inside the document directory', () => {
  expect(resolveStoragePath(PATH)).toBe(`${DOCUMENT_DIRECTORY}/${PATH}`);
});

test('rejects a path with a parent segment', () => {
  expect(() => resolveStoragePath('subtitles/../../a.srt')).toThrow(
    '".." segment',
  );
});

test('round-trips text with a byte order mark and non-Latin characters', async () => {
  await fileSystem.writeText(PATH, '\uFEFFשלום 🎬');
  expect(await fileSystem.readText(PATH)).toBe('\uFEFFשלום 🎬');
});

test('writes a lone surrogate as a replacement character', async () => {
  await fileSystem.writeText(PATH, 'a\uD83C');
  expect(await fileSystem.readText(PATH)).toBe('a\uFFFD');
});

test('excludes the directory of a new file from iOS backups', async () => {
  await fileSystem.writeText(PATH, 'text');
  expect(reactNativeFs.mkdir).toHaveBeenCalledWith(
    `${DOCUMENT_DIRECTORY}/subtitles/tt0133093`,
    {NSURLIsExcludedFromBackupKey: true},
  );
});

test('moves a file into a new directory', async () => {
  await fileSystem.writeText('temp/download', 'text');
  await fileSystem.moveFile('temp/download', PATH);
  expect([...files.keys()]).toEqual([resolveStoragePath(PATH)]);
});

test('deletes a directory tree', async () => {
  await fileSystem.writeText(PATH, 'text');
  await fileSystem.deletePath('subtitles');
  expect(await fileSystem.hasFile(PATH)).toBe(false);
});

test('ignores the deletion of a missing path', async () => {
  await expect(fileSystem.deletePath(PATH)).resolves.toBeUndefined();
});

test('rejects when an existing path cannot be deleted', async () => {
  await fileSystem.writeText(PATH, 'text');
  reactNativeFs.unlink.mockRejectedValue(new Error('EPERM'));
  await expect(fileSystem.deletePath(PATH)).rejects.toThrow('EPERM');
});

test('returns the free space of internal storage', async () => {
  reactNativeFs.getFSInfo.mockResolvedValue({totalSpace: 900, freeSpace: 300});
  expect(await fileSystem.getFreeBytes()).toBe(300);
});
