import {Platform} from 'react-native';
import {listContents, unzip} from 'react-native-zip-archive';
import {beforeEach, expect, test, vi} from 'vitest';
import {zipReader} from '../../native/zipReader';
import {files, resetFileSystem} from './mocks/reactNativeFs';

vi.mock('react-native', () => ({Platform: {}}));
vi.mock('react-native-fs', () => import('./mocks/reactNativeFs'));
vi.mock('react-native-zip-archive', () => ({
  listContents: vi.fn(),
  unzip: vi.fn(),
}));

const ARCHIVE = Uint8Array.of(0x50, 0x4b, 3, 4);
const CONTENT = Uint8Array.of(0xf9, 0xec, 0xe5, 0xed);

function mockEntries(...entries) {
  listContents.mockResolvedValue(
    entries.map(entry => ({
      size: CONTENT.length,
      isDirectory: false,
      isEncrypted: false,
      ...entry,
    })),
  );
}

function mockExtractedFile(name) {
  unzip.mockImplementation(async (_archivePath, outputDirectory) => {
    files.set(`${outputDirectory}/${name}`, Buffer.from(CONTENT));
  });
}

beforeEach(() => {
  resetFileSystem();
  Platform.OS = 'android';
  mockEntries({path: 'a.srt'}, {path: 'b.srt'});
  mockExtractedFile('a.srt');
});

test('passes the archive to the library as a file', async () => {
  let savedArchive;
  listContents.mockImplementation(async archivePath => {
    savedArchive = files.get(archivePath);
    return [];
  });
  await zipReader.listEntries(ARCHIVE);
  expect(savedArchive).toEqual(Buffer.from(ARCHIVE));
});

test('lists files without directories', async () => {
  mockEntries(
    {path: 'subs/', isDirectory: true},
    {path: 'subs/a.srt', size: 9},
  );
  expect(await zipReader.listEntries(ARCHIVE)).toEqual([
    {path: 'subs/a.srt', sizeBytes: 9},
  ]);
});

test('rejects an encrypted archive', async () => {
  mockEntries({path: 'a.srt', isEncrypted: true});
  await expect(zipReader.listEntries(ARCHIVE)).rejects.toThrow('encrypted');
});

test('returns the bytes of an entry', async () => {
  expect(await zipReader.readEntry(ARCHIVE, 'a.srt')).toEqual(CONTENT);
});

test('extracts only the requested entry', async () => {
  await zipReader.readEntry(ARCHIVE, 'a.srt');
  expect(unzip).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('/temp/'),
    {entries: ['a.srt']},
  );
});

test.each([
  {platform: 'android', extractedName: 'subs/a.srt'},
  {platform: 'ios', extractedName: 'subs\\a.srt'},
])(
  'reads an entry with a backslash on $platform',
  async ({platform, extractedName}) => {
    Platform.OS = platform;
    mockEntries({path: 'subs\\a.srt'});
    mockExtractedFile(extractedName);
    expect(await zipReader.readEntry(ARCHIVE, 'subs\\a.srt')).toEqual(CONTENT);
  },
);

test('rejects a missing entry', async () => {
  await expect(zipReader.readEntry(ARCHIVE, 'c.srt')).rejects.toThrow(
    'matches 0 entries',
  );
});

test.each(['a.srt', 'a.srt/large.bin'])(
  'rejects an entry whose extraction would include %s',
  async otherPath => {
    mockEntries({path: 'a.srt'}, {path: otherPath});
    await expect(zipReader.readEntry(ARCHIVE, 'a.srt')).rejects.toThrow(
      'matches 2 entries',
    );
  },
);

test('rejects an entry that is larger than it declares', async () => {
  mockEntries({path: 'a.srt', size: 1});
  await expect(zipReader.readEntry(ARCHIVE, 'a.srt')).rejects.toThrow(
    'declares 1',
  );
});

test('deletes its temporary files after reading', async () => {
  await zipReader.readEntry(ARCHIVE, 'a.srt');
  expect(files.size).toBe(0);
});

test('deletes its temporary files after the library rejects an unsafe path', async () => {
  mockEntries({path: '../a.srt'});
  unzip.mockRejectedValue(new Error('ERR_UNSAFE_PATH'));
  await expect(zipReader.readEntry(ARCHIVE, '../a.srt')).rejects.toThrow(
    'ERR_UNSAFE_PATH',
  );
  expect(files.size).toBe(0);
});

test('isolates concurrent reads', async () => {
  await Promise.all([
    zipReader.readEntry(ARCHIVE, 'a.srt'),
    zipReader.readEntry(ARCHIVE, 'a.srt'),
  ]);
  const [[firstArchivePath], [secondArchivePath]] = unzip.mock.calls;
  expect(firstArchivePath).not.toBe(secondArchivePath);
});
